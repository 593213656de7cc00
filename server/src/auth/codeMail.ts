import {type Language, text} from '@choba/core/text';
import type {Mail} from '../support/mailer';

const PURPOSES = {
  signIn: text('サインイン', 'sign in'),
  deleteAccount: text('アカウントの削除', 'delete your account'),
};
export type CodePurpose = keyof typeof PURPOSES;

export function codeMail(
  purpose: CodePurpose,
  code: string,
  minutes: number,
  language: Language,
): Omit<Mail, 'to'> {
  const {ja, en} = PURPOSES[purpose];
  const subject = text(`【帳場】${ja}の確認コード`, `Your Choba code to ${en}`);
  const body = text(
    `${ja}の確認コードです。\n\n${code}\n\n${minutes}分以内に帳場のアプリに入力してください。このコードは誰にも教えないでください。\nお心当たりがなければ、このメールは破棄してください。\n`,
    `Here is your code to ${en}.\n\n${code}\n\nEnter it in the Choba app within ${minutes} minutes, and tell it to no one.\nIf you did not ask for it, you can ignore this email.\n`,
  );
  return {subject: subject[language], text: body[language]};
}
