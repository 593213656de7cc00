import {codeMailedTo} from '../support/apiUser';
import {expect, test} from './support/fixtures';

test('a new user signs up in Japanese, overrides the recommendation and starts a second year', async ({
  app,
  openPhone,
}) => {
  const phone = await openPhone(undefined, {locale: 'ja-JP'});
  await phone.type('メールアドレス', 'hanako');
  await phone.tap('コードを送る');
  await phone.sees('メールアドレスを確認してください');
  await phone.audit('sign-in');
  await phone.type('メールアドレス', 'Hanako@example.com');
  await phone.tap('コードを送る');
  await phone.sees('メールを確認してください');
  await phone.audit('code');
  await phone.type('確認コード', codeMailedTo(app.mailbox, 'hanako@example.com'));
  await phone.tap('サインイン');

  await phone.tap('はじめる');
  await phone.sees('すべての質問に答えてください');
  await phone.type('氏名', '山田 花子');
  await phone.audit('welcome');
  await phone.choose('事業の収入はありますか？', 'いいえ');
  await phone.choose('給与の収入はありますか？', 'はい');
  await phone.choose('副業の収入はありますか？', 'いいえ');
  await phone.sees('おすすめは「控除のみ」モードです');
  await phone.choose('モード', /^かんたん副業/);
  await phone.audit('recommendation');
  await phone.tap('はじめる');

  await phone.tap('2026年分（令和8年分） かんたん副業');
  await phone.audit('years');
  await phone.role('radio', /^2027年分/).click();
  await expect(phone.role('textbox', '氏名')).toHaveValue('山田 花子');
  await phone.audit('mode-finder');
  await phone.tap('保存');
  await expect(phone.role('button', '2027年分（令和9年分） かんたん副業')).toBeVisible();
});

test('the server address is saved only once a server has answered there', async ({
  app,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.tap('Server');
  await phone.type('Server address', `${app.pageUrl}/elsewhere`);
  await phone.tap('Connect and save');
  await phone.sees('No Choba server answered at this address');
  await phone.audit('server');
  await phone.tap('Back');
  await phone.sees('Discard your changes?');
  await phone.audit('leave-question');
  await phone.tap('Keep editing');
  await phone.type('Server address', `${app.pageUrl}/api/`);
  await phone.tap('Connect and save');
  await phone.signIn();
  await phone.sees('Welcome to Choba');
});
