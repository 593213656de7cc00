import {addDays} from '@choba/core/dates';
import {entryStore} from '@choba/server/journal/entryStore';
import {putRecords, withWrite} from '@choba/server/sync/write';
import sharp from 'sharp';
import {designerBooks} from '../../dev/filers/books/designer';
import type {ApiUser} from '../support/apiUser';
import {anEntry, credit, debit} from '../support/records';
import {expect, test} from './support/fixtures';
import {
  addExpense,
  addIncome,
  entryRow,
  fillLine,
  pickAccount,
  saveEntry,
  swipeLeft,
} from './support/journal';

const onServer = (user: ApiUser) =>
  expect.poll(async () =>
    (await user.list('entries')).sort((a, b) => a.date.localeCompare(b.date)),
  );

async function aPhoto() {
  const picture = sharp({create: {width: 60, height: 90, channels: 3, background: 'tan'}});
  return {name: 'receipt.png', mimeType: 'image/png', buffer: await picture.png().toBuffer()};
}

test('Acceptance check 2: Unbalanced entry', async ({newFiler, openPhone}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.sees('No records yet');
  await phone.audit('empty');
  await phone.tap('Add entry');
  await phone.tap('Debit and credit');
  await fillLine(phone, 'Debit', 'Supplies', 3300);
  await fillLine(phone, 'Credit', 'Cash', 3000);
  await phone.group('Difference').sees('¥300');
  await phone.tap('Save as 31 Dec');
  await phone.sees('Debits and credits must match');
  expect(await user.list('entries')).toEqual([]);

  await phone.group('Credit').tap('Add line');
  await phone.group('Credit').select('Account 2', 'E-money', {search: true});
  await phone.group('Difference').sees('¥0');
  await phone.audit('lines');
  await saveEntry(phone);
  await phone.sees('Supplies / Cash, E-money', '−¥3,300');
  await onServer(user).toMatchObject([
    {lines: [debit('supplies', 3300), credit('cash', 3000), credit('emoney', 300)]},
  ]);
});

test('an expense is saved once, offline with its receipt, then corrected, copied and deleted', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.setOffline(true);
  await phone.tap('Add entry');
  await expect(phone.role('textbox', 'Amount')).toBeFocused();
  await phone.page.keyboard.insertText('１，２００円');
  await phone.choose('Category', 'Travel');
  await phone.choose('Paid with', 'Private money');
  await phone.seesNo('Consumption tax');
  await phone.audit('entry');
  await phone.tap('Attach a document');
  await phone.pick('Gallery', await aPhoto());
  await phone.role('button', 'Save as 31 Dec').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await phone.sees('−¥1,200', 'not synced');
  await phone.setOffline(false);
  await phone.seesNo('not synced');
  await onServer(user).toMatchObject([
    {documentId: expect.any(String), lines: [debit('travel', 1200), credit('ownerFunds', 1200)]},
  ]);
  expect(await user.list('documents')).toHaveLength(1);

  await entryRow(phone, 'Travel').click();
  await phone.type('Amount', 1500);
  await phone.tap('Debit and credit');
  await expect(phone.group('Credit').role('textbox', 'Amount 1')).toHaveValue('1,500');
  await phone.tap('Simple form');
  await saveEntry(phone);
  await onServer(user).toMatchObject([{lines: [{amountYen: 1500}, {amountYen: 1500}]}]);

  await entryRow(phone, 'Travel').click();
  await phone.tap('Copy');
  await phone.type('Description', 'Taxi');
  await saveEntry(phone);
  await swipeLeft(entryRow(phone, 'Travel'));
  await phone.tap('Delete');
  await phone.dialog('Delete this entry?').tap('Delete');
  await onServer(user).toMatchObject([{description: 'Taxi', documentId: null}]);

  await swipeLeft(entryRow(phone, 'Taxi'));
  await phone.tap('Attach a document');
  await phone.pick('Gallery', await aPhoto());
  await expect(phone.role('img', 'Has a document')).toBeVisible();

  await phone.tap('Books');
  await phone.tap(/^History/);
  await phone.sees('Changed', 'receipt.png', /Travel · ¥1,200/, /Travel · ¥1,500/);
  await phone.audit('history');
});

test('equipment bought in the new year opens that year and offers the lawful treatments', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.tap('Add entry');
  await phone.type('Amount', 180_000);
  await phone.tap('Save as today');
  await phone.sees('Choose a category', 'Choose how you paid');
  await expect(phone.role('textbox', 'Date')).toHaveValue('2027/2/20');
  await pickAccount(phone, 'Category', 'Equipment');
  await phone.choose('Paid with', 'Credit card');
  await phone.tap('Save');
  await phone.tap('Open 2027');
  await phone.dialog('One item of ¥100,000 or more?').tap('Not now');
  await phone.sees('Tax year 2027', 'Equipment / Credit card');

  await phone.tap('Add entry');
  await phone.type('Amount', 180_000);
  await phone.type('Date', '3/27');
  await phone.choose('Kind of entry', 'Transfer');
  await phone.choose('From', 'Bank account');
  await phone.choose('To', 'Credit card');
  await saveEntry(phone);
  await onServer(user).toMatchObject([
    {taxYear: 2027, lines: [debit('equipment', 180_000), credit('card', 180_000)]},
    {taxYear: 2027, lines: [debit('card', 180_000), credit('bank', 180_000)]},
  ]);
});

test('Side Job mode never speaks of debits and credits, even for a split receipt', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({mode: 'sideJob'});
  const split = [
    debit('supplies', 300),
    debit('meetings', 540, {taxRate: 8}),
    credit('ownerFunds', 840),
  ];
  await user.save(
    'entries',
    anEntry({description: 'Corner shop', status: 'toReview', lines: split}),
  );
  const phone = await openPhone(user, {viewport: {width: 320, height: 640}});
  const jargon = /debit|credit/i;
  await phone.tab('Journal');
  await phone.sees('To review 1');
  await entryRow(phone, 'Corner shop').click();
  await phone.sees('Went to', 'Came from');
  await phone.seesNo(jargon);
  await phone.audit('side-lines');
  await saveEntry(phone, 'Save and confirm');

  await addIncome(phone, {amount: 50_000, date: '2026/3/6', payer: 'Minato Press', withheld: 5105});
  await addExpense(phone, {amount: 1980, date: '2026/3/7', category: 'Books and news'});
  await phone.audit('side-journal');
  await phone.tap('Show calendar');
  await phone.group('Profit').sees('¥47,180');
  await entryRow(phone, 'Minato Press').click();
  await phone.sees('You receive ¥44,895');
  await phone.seesNo(jargon);
  await phone.audit('side-income');
  await onServer(user).toMatchObject([
    {status: 'confirmed', lines: split},
    {lines: [debit('ownerDrawings', 44_895), debit('withheldTax', 5105), credit('sales', 50_000)]},
    {lines: [debit('books', 1980), credit('ownerFunds', 1980)]},
  ]);
});

test('a designer browses, searches and bills a client in Japanese', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({consumptionTaxLiable: true});
  await user.save('yearEnds', designerBooks.yearEnd);
  await Promise.all(designerBooks.entries.map(entry => user.save('entries', entry)));
  const phone = await openPhone(user, {locale: 'ja-JP'});
  await phone.tab('帳簿');
  await phone.sees('2026年のすべて');
  await phone.audit('journal');
  await phone.tap('2026年12月');
  await phone.choose('月', '3月');
  await phone.role('radio', /^2026年3月8日/).click();
  await phone.sees('ペンタブレット', '経費 ¥43,780');

  await swipeLeft(entryRow(phone, 'ペンタブレット'));
  await expect(phone.role('button', '削除')).toBeVisible();
  await phone.type('検索', 'ひかり いんく');
  // The swiped row is reused for a match, and must close.
  for (const n of [0, 1]) {
    await expect(entryRow(phone, 'プリンターのインク').nth(n)).toBeInViewport({ratio: 0.99});
  }
  await phone.group('該当する取引').sees('2件', '経費 ¥26,380');
  await phone.tap('検索をやめる');
  await phone.tap('絞り込み');
  await phone.select('科目・口座', '地代家賃', {search: true});
  await phone.audit('filter');
  await phone.tap('絞り込む');
  await phone.sees('自動計算', '13件', '合計 ¥360,000');
  await phone.audit('filtered');

  await phone.tap('地代家賃');
  await phone.tap('絞り込み');
  await phone.tap('取引先・金額・期間');
  await phone.type('取引先', 'ひかり電機');
  await phone.type('金額（以上）', '20,000');
  await phone.type('金額（以下）', '5000');
  await phone.tap('絞り込む');
  await phone.sees('下限より大きい金額にしてください');
  await phone.type('金額（以下）', '60000');
  await phone.type('開始日', '2026/4/1');
  await phone.tap('絞り込む');
  await phone.sees('2件', '外付けSSD', 'モニター');

  await phone.tap('取引を追加');
  await phone.choose('取引の種類', '売上');
  await phone.type('金額', 110_000);
  await phone.tap('みなと出版株式会社');
  await phone.tap('計算する');
  await phone.role('radio', /^¥10,210/).click();
  await phone.choose('受け取り方法', 'まだ入金されていない');
  await phone.audit('sale');
  await phone.tap('消費税 10%');
  await phone.select('事業区分（簡易課税）', '第1種（卸売業）');
  await phone.audit('tax');
  await phone.tap('完了');
  await phone.type('日付', '12/31');
  await phone.tap('保存');
  const lines = [
    debit('receivable', 99_790),
    debit('withheldTax', 10_210),
    credit('sales', 110_000, {businessType: 1}),
  ];
  await onServer(user).toContainEqual(
    expect.objectContaining({counterparty: 'みなと出版株式会社', lines}),
  );
});

test('a long journal scrolls to its first entry, and a search starts from the top', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const entries = Array.from({length: 300}, (_, n) =>
    anEntry({date: addDays('2026-01-01', n), description: `Order ${n + 1}`}),
  );
  await withWrite(app.services, user.session.user.id, write =>
    putRecords(write, entryStore, entries),
  );
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.text('300 entries').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 100_000);
    await expect(phone.text('Order 1')).toBeInViewport({timeout: 500});
  }).toPass({timeout: 60_000});
  await phone.sees('Thu, 1 Jan');

  await phone.type('Search', 'order');
  await expect(phone.text('Order 300')).toBeInViewport();
});

test('an own account is added, used, renamed and archived', async ({newFiler, openPhone}) => {
  const phone = await openPhone(await newFiler());
  const openChart = () => phone.tap('Books').then(() => phone.tap(/^Chart of accounts/));
  await phone.tab('Journal');
  await openChart();
  await phone.tap('Add account');
  await phone.type('Name', 'Hosting');
  await phone.select('Part of', 'Communication', {search: true});
  await phone.sees('Blue statement: Communication');
  await phone.audit('ledger-account');
  await phone.tap('Save');
  await phone.sees('Your own');
  await phone.tap('Back');
  await addExpense(phone, {amount: 990, category: 'Hosting', paidWith: 'Cash'});

  await openChart();
  await phone.tap(/^Hosting/);
  await phone.type('Name', 'Old hosting');
  await phone.role('checkbox', /^Archived/).click();
  await phone.tap('Save');
  await phone.sees('Old hosting', 'Archived');
  await phone.audit('chart');
  await phone.type('Search', 'coins');
  await phone.tap(/^Cash/);
  await phone.sees('Old hosting', 'Total −¥990');
  await phone.audit('entries');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Add entry');
  await phone.sees('Supplies');
  await phone.seesNo('Old hosting');
});

test('Deductions Only mode needs no books, yet shows those that exist', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({mode: 'deductionsOnly'});
  await user.save('entries', anEntry({description: 'Paper'}));
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await phone.sees('Change mode');
  await entryRow(phone, 'Paper').click();
  await phone.tap('Delete entry');
  await phone.tap('Delete');
  await phone.sees('No books needed');
});

test('a filed year refuses changes, and its history reaches back past the first page', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  let entry = await user.save('entries', anEntry({description: 'First wording'}));
  for (let n = 1; n <= 51; n++) {
    entry = await user.save('entries', {...entry, description: `Wording ${n}`});
  }
  const [profile] = await user.list('profiles');
  await user.save('profiles', {...profile!, locked: true});
  const phone = await openPhone(user);
  await phone.tab('Journal');
  await swipeLeft(entryRow(phone, 'Wording 51'));
  await phone.tap('Delete');
  await phone.dialog('Delete this entry?').tap('Delete');
  await phone.sees('This year is filed and locked. Unlock it to make changes');
  await phone.audit('locked');

  await entryRow(phone, 'Wording 51').click();
  await phone.setOffline(true);
  await phone.tap('History');
  await phone.sees('Connect to the internet to continue');
  await phone.setOffline(false);
  await phone.text('Changed').first().hover();
  const scrollTo = (words: string) =>
    expect(async () => {
      await phone.page.mouse.wheel(0, 20_000);
      await expect(phone.text(words)).toBeInViewport({timeout: 500});
    }).toPass({timeout: 20_000});
  await scrollTo('Show older changes');
  await phone.tap('Show older changes');
  await scrollTo('First wording');
});
