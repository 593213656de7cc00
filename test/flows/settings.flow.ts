import {readFile} from 'node:fs/promises';
import {unzipped} from '../operation/support/exported';
import {codeMailedTo} from '../support/apiUser';
import {anEntry} from '../support/records';
import {expect, test} from './support/fixtures';

test('Acceptance check 12: Account deletion', async ({app, newFiler, openPhone}) => {
  const user = await newFiler();
  const {email} = user.session.user;
  await user.save('entries', anEntry());
  const phone = await openPhone(user);
  await phone.tab('Settings');
  await phone.tap('Delete account');
  await phone.sees('You must keep your books');
  await phone.tap('Send a deletion code');
  await phone.sees('Code');
  await phone.audit('delete-account');
  await phone.type('Code', codeMailedTo(app.mailbox, email));
  await phone.tap('Delete everything');

  await phone.signIn(email);
  await phone.sees('Welcome to Choba');
  await expect(phone.role('textbox', 'Full name')).toHaveValue('');
  expect((await (await app.signIn(email)).http.get('/sync')).data.changes).toEqual([]);
});

test('Export data saves one ZIP that holds the books', async ({newFiler, openPhone}) => {
  const user = await newFiler();
  await user.save('entries', anEntry({description: 'インク'}));
  const phone = await openPhone(user);
  await phone.tab('Settings');
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(/^Export data/),
  ]);
  await phone.sees('Exported');
  expect(download.suggestedFilename()).toBe('choba-2027-02-20.zip');
  const files = unzipped(await readFile(await download.path()));
  expect(String(files['2026/journal.csv'])).toContain('インク');
});

test('mode and language are changed in Settings and outlast a restart', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  await phone.tab('Settings');
  await phone.choose('Language', '日本語');
  await phone.tap('モードとプロフィール 事業');
  await phone.audit('profile');
  await phone.choose('モード', /^かんたん副業/);
  await phone.tap('保存');
  await expect
    .poll(() => user.list('profiles'))
    .toMatchObject([{mode: 'sideJob', returnType: 'white'}]);
  await phone.page.reload();
  await phone.tab('設定');
  await expect(phone.role('button', 'モードとプロフィール かんたん副業')).toBeVisible();
  await phone.audit('settings');
});

test('Settings leads to the address, and the pre-check to My Numbers', async ({
  newFiler,
  openPhone,
}) => {
  const phone = await openPhone(await newFiler({mode: 'deductionsOnly', taxOffice: '09101'}));
  await phone.tab('Settings');
  await phone.tap('Address, tax office and refund account 高松税務署');
  await phone.group('About you').sees('Postcode');
  await phone.tap('Back');
  await phone.tab('Return');
  await phone.tap('Filing');
  await phone.tap('Enter your My Number');
  await expect(phone.role('textbox')).toBeVisible();
  await phone.audit('my-numbers');
});
