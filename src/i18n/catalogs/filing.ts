import {text} from '@choba/core/text';
import {afterwardsWords} from './filing/afterwards';
import {documentWords} from './filing/documents';
import {ownWayWords} from './filing/ownWays';

export const filingWords = {
  ...documentWords,
  ...ownWayWords,
  ...afterwardsWords,

  whichTax: text('税金の種類', 'Tax'),
  taxOfYear: text('{{year}}年分の{{tax}}', '{{tax}} {{year}}'),
  correctedTaxOfYear: text('{{year}}年分の{{tax}}（訂正）', '{{tax}} {{year}}, corrected'),
  estimated: text('{{label}}（見込み）', '{{label}} (estimate)'),
  refund: text('戻る税金', 'Refund'),
  toPay: text('納める税金', 'Tax to pay'),
  deadline: text('申告期限', 'Deadline'),
  office: text('提出先', 'Goes to'),

  toFix: text('提出の前に必要なこと', 'To do before you file'),
  toCheck: text('念のため確認してください', 'Worth a second look'),
  allClear: text('提出前のチェックは済んでいます', 'The pre-check has passed'),
  allClearHelp: text(
    '入力もれや未確認の項目はありません',
    'Nothing is missing or waiting for review',
  ),
  haveReady: text('手元に用意するもの', 'Have ready'),
  card: text('マイナンバーカード', 'Your My Number card'),
  cardPassword: text('署名用パスワード', 'Its signing password'),
  cardPasswordHelp: text('英数字6〜16文字のものです', 'The one of 6 to 16 letters and digits'),
  previewFirst: text(
    '送信する内容は、次の画面で確認できます。',
    'The next screen shows what will be sent.',
  ),
  submit: text('提出する', 'Submit'),
  submitAgain: text('もう一度提出する', 'Submit again'),
  submitCorrection: text('訂正した申告を提出する', 'Submit the corrected return'),
  blocked: text('まだ提出できません。{{reason}}', 'You cannot file yet. {{reason}}'),
  checkDetails: text('住所や番号を確認する', 'Check your details'),
  checkDetailsHelp: text(
    '利用者識別番号、住所、提出先の税務署など',
    'Your e-Tax user ID, address and tax office',
  ),
  correctFirst: text(
    '税額は提出した申告と同じです。まだ直していなければ、先に取引や回答を直してください。',
    'The tax is the same as you filed. If you have not yet put the entry or answer right, do that first.',
  ),
  openReview: text('確認する', 'Review'),
  goOnTo_incomeTax: text('所得税の提出へ進む', 'Go on to income tax'),
  goOnTo_consumptionTax: text('消費税の提出へ進む', 'Go on to consumption tax'),

  whichDocument: text('表示する書類', 'Document shown'),
  preparing: text('書類を作成しています', 'Preparing your documents'),
  sendsThis: text('この内容をそのまま税務署に送信します', 'This is what goes to the tax office'),
  replacesFiled: text(
    '前の申告をこの内容に置き換えます',
    'This replaces the return that you filed',
  ),
  send: text('マイナンバーカードで送信', 'Send with My Number card'),
  cardTitle: text('マイナンバーカード認証', 'My Number card'),
  cardCancelled: text(
    '認証をキャンセルしました。何も送信していません',
    'You cancelled the authentication. Nothing was sent',
  ),
  previewAgain: text('もう一度確認する', 'Check it again'),
  noGateway: text(
    'このサーバーからはe-Taxに直接送信できません。ファイルを保存して、e-Taxソフトから送信できます。',
    'This server cannot send to e-Tax. You can save the file and send it with e-Tax’s own software.',
  ),
  useFile: text('ファイルを保存して送信する', 'Send it as a saved file'),

  state_authenticating: text('カードの認証を待っています', 'Waiting for your card'),
  state_sending: text('送信しています', 'Sending'),
  state_received: text('e-Taxが内容を確認しています', 'e-Tax is checking it'),
  state_accepted: text('申告が受け付けられました', 'Your return was accepted'),
  state_rejected: text('受け付けられませんでした', 'It was not accepted'),
  state_undelivered: text('e-Taxに届きませんでした', 'It did not reach e-Tax'),
  state_unconfirmed: text('結果を確認できませんでした', 'The result is unknown'),
  state_marked: text('提出済みとして記録しました', 'Marked as filed'),
  about_authenticating: text(
    'まだ何も送信していません。認証を途中でやめたときは、取り消してやり直せます。',
    'Nothing has been sent yet. If you left the authentication, cancel it and start again.',
  ),
  about_sending: text(
    '届いたかどうかをe-Taxに問い合わせています。二重に提出されることはありません。アプリを閉じてもかまいません。',
    'Choba is asking e-Tax whether it arrived, and will not file it twice. You can close the app.',
  ),
  about_received: text(
    '受付番号が出ました。提出が完了するのは、受信通知が届いたときです。アプリを閉じてもかまいません。',
    'It has a receipt number, but is filed only once the final notice comes. You can close the app.',
  ),
  about_accepted: text(
    'おつかれさまでした。控えはいつでも開けます。',
    'It is filed. You can open your copies at any time.',
  ),
  about_rejected: text(
    'この送信は提出になっていません。次の理由を直して、もう一度送信してください。',
    'This attempt does not count as filed. Put right what e-Tax says below, and send it again.',
  ),
  about_undelivered: text(
    'この送信は提出になっていません。もう一度送信してください。',
    'This attempt does not count as filed. Send it again.',
  ),
  about_unconfirmed: text(
    '帳場は問い合わせを続けています。e-Taxのメッセージボックスを確認して、「ほかの方法で提出する」に進んでください。受付済みなら提出済みにし、なければそこから提出できます。',
    'Choba is still asking. Look in your e-Tax message box, then open “File another way”: mark it as filed if it was accepted, and otherwise file it from there.',
  ),
  about_marked: text(
    'ご自身で提出した申告です。帳場からは何も送信していません。',
    'You filed this yourself. Choba sent nothing.',
  ),
  receiptNo: text('受付番号', 'Receipt number'),
  receivedAt: text('受付日時', 'Received'),
  sentAt: text('送信日時', 'Sent'),
  filedOn: text('提出した日', 'Filed on'),
  cancelCard: text('認証を取り消す', 'Cancel the authentication'),
  earlierStands: text(
    '前に提出した申告が、いまも有効です。',
    'The return that you filed earlier still stands.',
  ),
  earlier: text('これまでの提出', 'Earlier attempts'),
  submissions: text('提出の状況', 'Your filing'),
};
