import type {Locator} from '@playwright/test';
import {blankReturn} from '@choba/core/records/taxReturn';
import {newMember, NO_INCOME} from '@choba/core/return/inputs/familyMember';
import {PHOTO_BYTES} from '../support/photo';
import {anEntry, aProfile, credit, debit} from '../support/records';
import {addItem} from './support/deductions';
import {expect, test} from './support/fixtures';
import {addExpense, entryRow, saveEntry} from './support/journal';
import type {Area, Phone} from './support/phone';

const OFFLINE = 'Connect to the internet to continue';
const TAXI = {amount: 1200, description: 'Taxi', category: 'Travel', paidWith: 'Cash'};
const API = '**/api/**';

async function openSync(phone: Phone) {
  await phone.tab('Settings');
  await phone.tap(/^Sync/);
}

async function changeAmount(phone: Phone, row: Locator, amount: number) {
  await row.click();
  await phone.type('Amount', amount);
  await saveEntry(phone);
}

async function declarePension(phone: Phone) {
  await phone.tab('Return');
  await phone.tap(/^Income \d+ left/);
  await phone.choose('Did you receive a public pension?', 'Yes');
  await phone.sees('Add public pension');
}

async function seesBoth(card: Area, label: string, mine: string, theirs: string) {
  await expect(card.group(label).role('group')).toHaveText([mine, theirs]);
}

test('Acceptance check 9: Offline entry', async ({app, newFiler, openPhone}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.setOffline(true);
  await addExpense(phone, TAXI);
  await phone.sees('Taxi', 'not synced');
  expect(await user.list('entries')).toEqual([]);

  await phone.setOffline(false);
  await phone.seesNo('not synced');
  const second = await openPhone(await app.signIn(user.session.user.email));
  await second.tab('Journal');
  await second.sees('Taxi', '−¥1,200');

  await changeAmount(second, entryRow(second, 'Taxi'), 1500);
  await expect.poll(async () => (await user.list('entries'))[0]?.lines[0]?.amountYen).toBe(1500);
  await phone.page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await phone.sees('−¥1,500');
});

test('an entry, its photo, a bill and an answer outlast a restart with no signal', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.page.route(API, route => route.abort());
  await addExpense(phone, TAXI);
  await entryRow(phone, 'Taxi').click();
  await phone.tap('Attach a document');
  await phone.pick('Gallery', {name: 'taxi.png', mimeType: 'image/png', buffer: PHOTO_BYTES});
  await saveEntry(phone);
  await phone.tab('Deductions');
  await addItem(phone, {kind: 'medical', payee: 'Aoba Clinic', amountYen: 180_000});
  await declarePension(phone);

  await phone.page.reload();
  await phone.tab('Journal');
  await phone.sees('Taxi', 'not synced', /^Offline\. /);
  await openSync(phone);
  await phone.group('Waiting').sees('4');
  await phone.sees(
    'Taxi',
    'taxi.png',
    'Aoba Clinic',
    'Income tax answers',
    OFFLINE,
    /^Last synced /,
  );
  await expect(phone.role('button', 'Sync now')).toBeDisabled();
  await phone.audit('sync-waiting');

  await phone.page.unroute(API);
  await phone.sees('Everything is synced');
  await phone.group('Synced').sees('5');
  await phone.audit('sync-done');
  const [entry] = await user.list('entries');
  const photo = await user.http.get(`/documents/${entry?.documentId}/file`, {
    responseType: 'arraybuffer',
  });
  expect(photo.data).toEqual(PHOTO_BYTES);
  expect(await user.list('deductionItems')).toMatchObject([{amountYen: 180_000}]);
  expect(await user.list('returns')).toMatchObject([{answers: {pension: true}}]);
});

test('two edits, and an edit against a delete, wait for the user to choose', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const paper = await user.save('entries', anEntry({description: 'Paper'}));
  const ink = await user.save('entries', anEntry({description: 'Ink'}));
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.setOffline(true);
  await changeAmount(phone, entryRow(phone, 'Paper'), 1650);
  await changeAmount(phone, entryRow(phone, 'Ink'), 4400);
  await user.save('entries', {
    ...paper,
    date: '2026-03-06',
    lines: [debit('supplies', 2200), credit('card', 2200)],
  });
  await user.remove('entries', ink);

  await phone.setOffline(false);
  await phone.sees('2 changes need your attention', 'needs attention');
  await phone.tap('View');
  const edited = phone.group('Paper');
  await seesBoth(edited, 'Date', '5 Mar 2026', '6 Mar 2026');
  await seesBoth(edited, 'Amount › Credit', 'Cash · ¥1,650', 'Credit card · ¥2,200');
  await edited.seesNo('Description');
  await phone.audit('sync-conflict');
  await edited.tap('Keep the other');
  await phone.dialog('Keep the other device’s version?').tap('Keep');
  await expect(edited.root).toHaveCount(0);

  const deleted = phone.group('Ink');
  await deleted.sees(
    'You changed this here, and it was deleted on another device.',
    'Cash · ¥4,400',
  );
  await phone.audit('sync-deleted');
  await deleted.tap('Keep it');
  await phone.dialog('Keep this device’s version?').tap('Keep');
  await phone.sees('Everything is synced');
  await phone.tap('Back');
  await phone.sees('−¥2,200', '−¥4,400');
  expect((await user.list('entries')).map(({lines}) => lines[0]?.amountYen).sort()).toEqual([
    2200, 4400,
  ]);
});

test('answers and family that differ between two devices are compared in Japanese', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const phone = await openPhone(user, {locale: 'ja-JP'});
  await phone.tab('設定');
  await phone.choose('言語', 'English');
  await phone.setOffline(true);
  await declarePension(phone);
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.choose('Language', '日本語');
  const child = {
    name: '帳場 太郎',
    relation: 'child',
    birthDate: '2015-04-02',
    income: NO_INCOME,
  } as const;
  await user.save('returns', {
    ...blankReturn(2026),
    answers: {pension: false, dependants: true},
    relatives: [newMember('taro', child)],
  });

  await phone.setOffline(false);
  await phone.tap('確認');
  const card = phone.group('所得税の申告の回答');
  await seesBoth(card, '公的年金を受け取りましたか？', 'はい', 'いいえ');
  await seesBoth(card, '養っている子どもや親族はいますか？', '未回答', 'はい');
  await card.group('養っている家族').sees(/生年月日：2015年4月2日/);
  await card.role('button', '別の端末の内容').scrollIntoViewIfNeeded();
  await phone.audit('sync-answers');
  await card.tap('別の端末の内容');
  await phone.dialog('別の端末の内容を残しますか？').tap('残す');
  await phone.sees('すべて同期済みです');
});

test('changes to a year that was filed elsewhere wait with the reason, and hold up nothing', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const lastYear = await user.save('profiles', aProfile({taxYear: 2025}));
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.setOffline(true);
  await addExpense(phone, {...TAXI, date: '2025/12/20'});
  await addExpense(phone, {...TAXI, date: '2025/12/21', description: 'Bus'});
  await phone.tap(/^Tax year 2025/);
  await phone
    .dialog()
    .role('radio', /^Tax year 2026/)
    .click();
  await addExpense(phone, {...TAXI, date: '2026/1/5', description: 'Train'});
  await user.save('profiles', {...lastYear, locked: true});
  const arrived = async () => (await user.list('entries')).map(entry => entry.description).sort();

  await phone.setOffline(false);
  await phone.tap('View');
  const [taxi, bus] = [phone.group('Taxi'), phone.group('Bus')];
  await taxi.sees('This year is filed and locked. Unlock it to make changes');
  await phone.group('Needs attention').sees('2');
  await expect.poll(arrived).toEqual(['Train']);
  await phone.audit('sync-refused');
  await bus.tap('Discard');
  await phone.dialog('Discard this change?').tap('Discard');
  await taxi.tap('Fix');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.sees('Tax year 2025', 'needs attention');
  await phone.tap('View');
  await taxi.tap('Retry');
  await phone.sees('The server still does not take it');

  await taxi.tap('Unlock');
  await phone.tap(/^Unlock/);
  await phone.dialog().tap(/^Unlock/);
  await phone.tap('Back');
  await phone.tap('Sync now');
  await phone.sees('Sync finished');
  await taxi.tap('Fix');
  await phone.type('Description', 'Taxi home');
  await saveEntry(phone);
  await phone.sees('Everything is synced');
  expect(await arrived()).toEqual(['Taxi home', 'Train']);
});

test('a 401 refreshes once, and an ended sign-in keeps unsent work for its owner', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const {email} = user.session.user;
  const phone = await openPhone(await app.signIn(email));
  const {page} = phone;
  await phone.tab('Journal');
  const posts: string[] = [];
  page.on('response', reply => {
    if (reply.request().method() === 'POST') {
      posts.push(`${reply.url().split('/api')[1]} ${reply.status()}`);
    }
  });
  await page.route(
    '**/api/entries',
    route =>
      route.continue({headers: {...route.request().headers(), authorization: 'Bearer expired'}}),
    {times: 1},
  );
  await addExpense(phone, TAXI);
  await expect.poll(() => posts).toEqual(['/entries 401', '/auth/refresh 200', '/entries 201']);

  await phone.setOffline(true);
  await addExpense(phone, {...TAXI, description: 'Bus'});
  await user.http.post('/auth/signout', {everywhere: true});
  await phone.setOffline(false);
  await phone.sees(/^Your sign-in ran out or was ended from another device/);
  await expect.poll(() => posts.slice(3)).toEqual(['/entries 401', '/auth/refresh 401']);

  await phone.signIn(email);
  await phone.tab('Journal');
  await phone.sees('Taxi', 'Bus');
  await phone.seesNo('not synced');
  expect(await (await app.signIn(email)).list('entries')).toHaveLength(2);
});

test('signing out asks about unsent work only if it cannot be sent', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const phone = await openPhone(await app.signIn(user.session.user.email));
  await phone.tab('Journal');
  await phone.page.route('**/api/entries', route => route.abort());
  await addExpense(phone, TAXI);
  await phone.tab('Settings');
  await phone.tap(/^Sign out Clears/);
  const question = phone.dialog('You have unsent changes');
  await question.sees(/^1 change has not reached the server/);
  await phone.audit('sign-out-question');
  await question.tap('Cancel');

  await phone.page.unroute('**/api/entries');
  const signedOut = phone.text('Sign in or sign up');
  // It waits only seconds for the sending, so on a busy machine it may ask once more.
  await expect(async () => {
    if (await question.root.isVisible()) {
      await question.tap('Cancel');
    }
    await phone.tap(/^Sign out Clears/);
    await expect(signedOut.or(question.root)).toBeVisible();
    expect(await signedOut.count()).toBe(1);
  }).toPass({timeout: 25_000});
  expect(await user.list('entries')).toMatchObject([{description: 'Taxi'}]);
});

test('a request gives up after 20 seconds, with Retry and what was typed', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.page.route('**/api/auth/code', () => {}, {times: 1});
  await phone.type('Email address', 'slow@example.com');
  const started = Date.now();
  await phone.tap('Send code');
  await expect(phone.text('The server took too long to answer. Try again')).toBeVisible({
    timeout: 40_000,
  });
  expect(Date.now() - started).toBeGreaterThanOrEqual(20_000);
  await expect(phone.role('textbox', 'Email address')).toHaveValue('slow@example.com');

  await phone.tap('Retry');
  await phone.sees('We sent a 6-digit code to slow@example.com.');
});
