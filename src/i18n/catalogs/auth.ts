import {text} from '@choba/core/text';

export const authWords = {
  tagline: text(
    '日々の記帳から確定申告まで、スマホひとつで。',
    'From daily books to a filed tax return, on your phone.',
  ),
  signInTitle: text('サインイン・新規登録', 'Sign in or sign up'),
  email: text('メールアドレス', 'Email address'),
  emailHelp: text(
    '確認コードをお送りします。パスワードは要りません。',
    "We'll email you a code. There is no password.",
  ),
  sendCode: text('コードを送る', 'Send code'),
  codeTitle: text('メールを確認してください', 'Check your email'),
  codeSent: text('{{email}} に6桁のコードを送りました。', 'We sent a 6-digit code to {{email}}.'),
  code: text('確認コード', 'Code'),
  codeHelp: text(
    '届かないときは、迷惑メールのフォルダも確認してください。',
    'If it does not arrive, look in your spam folder.',
  ),
  signIn: text('サインイン', 'Sign in'),
  resend: text('コードを再送', 'Send a new code'),
  resent: text('新しいコードを送りました', 'A new code is on its way'),
  otherEmail: text('アドレスを変更', 'Change address'),
  ended: text(
    'サインインの期限が切れたか、別の端末からサインアウトされました。未送信の変更は、同じアドレスでサインインすると送られます。',
    'Your sign-in ran out or was ended from another device. Any unsent changes go out when you sign in with the same address.',
  ),

  server: text('接続先サーバー', 'Server'),
  serverAddress: text('サーバーのアドレス', 'Server address'),
  serverHelp: text(
    '通常は変更の必要はありません。別の帳場サーバーを使うときだけ変更します。',
    'Change this only to use another Choba server.',
  ),
  connect: text('接続して保存', 'Connect and save'),
  useDefault: text('標準のサーバーに戻す', 'Use the standard server'),
  changeSignsOut: text(
    'サーバーを変更するとサインアウトします。',
    'Changing the server signs you out.',
  ),

  signOut: text('サインアウト', 'Sign out'),
  unsentTitle: text('未送信の変更があります', 'You have unsent changes'),
  unsentMessage: text(
    '{{n, digits}}件の変更がまだサーバーに届いていません。いまサインアウトすると失われます。',
    '{{n, counted(one: change has; other: changes have)}} not reached the server, and will be lost if you sign out now.',
  ),
  signOutAnyway: text('破棄してサインアウト', 'Discard and sign out'),
};
