import {designer} from '../../dev/filers/people/designer';
import {shop} from '../../dev/filers/people/shop';
import {enterPapers} from '../../dev/filers/sampleYear';
import {anAsset} from '../support/books';
import {anEntry, aProfile, credit, debit} from '../support/records';
import {expect, test} from './support/fixtures';
import {entryRow, pickAccount, saveEntry} from './support/journal';

const moved = (to, from, yen, facts = {}) =>
  anEntry({description: '', lines: [debit(to, yen), credit(from, yen)], ...facts});

async function openBooks(phone, page, [tab, pill] = ['Journal', 'Books']) {
  await phone.tab(tab);
  await phone.tap(pill);
  await phone.dialog(pill).tap(new RegExp(`^${page}`));
  await expect(phone.dialog(pill).root).toHaveCount(0);
}

async function withSample(app, sample) {
  const user = await app.signIn();
  await enterPapers(user, sample);
  return user;
}

const onServer = user =>
  expect.poll(async () => (await user.http.get('/years/2026/statements')).data);

test('a new blue filer takes the equipment offer and closes the year', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  await user.save('entries', moved('bank', 'sales', 5_055_000, {counterparty: 'Aoba Design'}));
  await user.save('entries', moved('fees', 'bank', 55_000, {counterparty: 'Sato Office'}));
  await user.save('entries', moved('rent', 'bank', 1_200_000, {counterparty: 'Keyaki Estate'}));
  const phone = await openPhone(user);
  const seesProfit = yen => phone.group('Profit').sees(yen);
  const finish = async (button, done, profit) => {
    await phone.tap(button);
    await phone.sees(`${done} of 7 steps done`);
    await seesProfit(profit);
  };

  await phone.tab('Journal');
  await phone.tap('Add entry');
  await phone.type('Amount', 180_000);
  await phone.type('Date', '2026/7/1');
  await phone.type('Description', 'Laptop');
  await pickAccount(phone, 'Category', 'Supplies');
  await pickAccount(phone, 'Paid with', 'Bank account');
  await phone.tap('Save');
  await phone.tap('Compare ways');
  await phone.select('What is it?', 'Computer');
  await phone.sees('¥180,000 in 2026', '¥60,000 in 2026', '¥22,500 in 2026', '¥45,000 in 2026');
  await phone.audit('asset');
  await phone.choose('How to expense it', /^One third a year.*Then ¥120,000 by 2028/);
  await phone.text(/^Saving moves it from Supplies to Equipment/).scrollIntoViewIfNeeded();
  await phone.audit('asset-ways');
  await phone.tap('Save');

  await openBooks(phone, 'Year end');
  await seesProfit('¥3,740,000');
  await phone.audit('year-end');
  await phone.group('Opening balances').tap('Fill in');
  await phone.type('Bank account', '８００，０００');
  await phone.audit('opening');
  await phone.type('Loans', 300_000);
  await phone.group("Owner's capital").sees('¥500,000');
  await finish('Save', 1, '¥3,740,000');

  await phone.tap('Fill in');
  await phone.tap('Add an unpaid sale');
  await phone.type('Amount', 330_000);
  await phone.type('Client', 'Aoba Design');
  await phone.audit('preset-entry');
  await saveEntry(phone);
  await phone.group('Unpaid sales').sees('¥330,000');
  await phone.audit('unpaid');
  await finish('Done', 2, '¥4,070,000');
  await finish("Doesn't apply", 3, '¥4,070,000');

  await phone.tap('Fill in');
  await phone.type('Rent', 130);
  await phone.tap('Save');
  await phone.sees('Enter 100 or less');
  await phone.type('Rent', 30);
  await phone.sees('¥360,000 of the ¥1,200,000 paid is an expense', '+¥840,000');
  await phone.audit('home-office');
  await finish('Save', 4, '¥4,910,000');

  await phone.tap('Go over it');
  await phone.tap('Add an asset or start-up costs');
  await phone.select('What is it?', 'Start-up costs');
  await phone.type('Total spent before opening', 150_000);
  await phone.type('Opening date', '2026/2/1');
  await phone.type('Amount to expense in 2026', 50_000);
  await phone.choose('How does it enter the books?', /^Record the payment now/);
  await pickAccount(phone, 'Paid with', 'Private money');
  await phone.tap('Save');
  await phone.group('Effect on profit').sees('−¥110,000');
  await phone.audit('register');
  await finish('Done', 5, '¥4,860,000');
  await finish("Doesn't apply", 6, '¥4,860,000');

  await phone.tap('Go over it');
  await phone.tap(/^Keyaki Estate/);
  await phone.type('Address', '東京都杉並区高円寺北9-3-3');
  await phone.tap(/^Choose who is listed/);
  await phone.root.getByRole('checkbox', {name: /^Sato Office/}).click();
  await phone.root.getByRole('button', {name: /^Sato Office/}).click();
  await phone.type('Tax that you withheld', 5105);
  await phone.audit('year-end-details');
  await phone.tap('I opened or closed the business this year');
  await phone.type('Opening date', '2026/2/1');
  await finish('Save', 7, '¥4,860,000');
  await phone.sees('Go on to the return');
  await phone.audit('closed');

  await onServer(user).toMatchObject({
    period: {from: '2026-02-01'},
    blue: {profitYen: 4_860_000, expenses: {supplies: 0, depreciation: 110_000, rent: 360_000}},
    landlords: [{address: '東京都杉並区高円寺北9-3-3'}],
    feePayees: [{listed: true, paidYen: 55_000, withheldYen: 5105}],
    findings: [{id: 'emptyMonths'}],
  });
});

test('in Japanese, the shop recounts its stock, adds a spouse and scraps the fridge', async ({
  app,
  openPhone,
}) => {
  const user = await withSample(app, shop);
  const phone = await openPhone(user, {locale: 'ja-JP'});
  const effect = phone.group('もうけの増減');
  await openBooks(phone, '決算', ['帳簿', '集計・決算']);
  await phone.group('もうけ').sees('¥4,679,800');

  await phone.tap(/^年末の在庫/);
  await phone.type('12月31日の在庫', '600000円');
  await effect.sees('+¥200,000');
  await phone.audit('ja-stock');
  await phone.tap('保存');

  await phone.tap(/^家族従業員/);
  await phone.tap('家族を追加');
  await phone.type('氏名', '田中 恵');
  await phone.type('続柄', '妻');
  await phone.choose('配偶者ですか？', 'はい');
  await phone.type('生年月日', 'S53.4.2');
  await effect.sees('−¥860,000');
  await phone.audit('ja-family');
  await phone.tap('保存');

  await phone.tap(/^固定資産/);
  await phone.tap(/^業務用冷蔵庫/);
  await phone.tap('手放した・使うのをやめた');
  await phone.choose('どうしましたか？', /^廃棄した/);
  await phone.type('その日付', '2026/12/20');
  await phone.group('各年の経費').sees('¥1,200,000');
  await phone.audit('ja-asset');
  await phone.tap('保存');
  await effect.sees('−¥1,200,000');
  await phone.tap('完了');
  await phone.sees('7項目のうち7項目が完了', '¥2,800,000');
  await phone.audit('ja-checklist');

  await phone.tap('レポートを見る');
  await phone.group('専従者控除').sees('¥860,000');
  await phone.audit('ja-reports');
  await phone.choose('レポートの種類', '試算表');
  await phone.audit('ja-trial-balance');
  await onServer(user).toMatchObject({white: {profitYen: 2_800_000}});
});

test("the designer's reports reach ¥5,320,000 and tap through to entries and steps", async ({
  app,
  openPhone,
}) => {
  const phone = await openPhone(await withSample(app, designer));
  await openBooks(phone, 'Reports');
  await phone.group('Profit').sees('¥5,320,000');
  await phone.audit('reports');
  await phone.tap('Depreciation ¥330,000');
  await entryRow(phone, 'Depreciation: ノートパソコン').click();
  await phone.group('Register').sees('ノートパソコン');
  await phone.tap('Back');
  await phone.sees('Balance ¥330,000');
  await phone.tap('Back');

  await phone.choose('Report', 'Balance sheet');
  await phone.group('Liabilities and capital').sees('¥1,698,950', '¥5,320,000');
  await phone.audit('balance-sheet');
  await phone.tap(/^Bank account/);
  await phone.sees('Balance ¥1,200,000', 'Balance ¥1,175,000', 'Balance ¥965,000');
  await phone.audit('ledger');
  await entryRow(phone, 'Balance ¥1,175,000').click();
  await expect(phone.role('textbox', 'Description')).toHaveValue('電気代');
});

test('a receivable is settled in part, and the rest next year less a bank charge', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({mode: 'sideJob'});
  const facts = {
    counterparty: 'Minato Press',
    date: '2026-11-30',
    description: 'November articles',
  };
  const lines = [
    debit('receivable', 99_790),
    debit('withheldTax', 10_210),
    credit('sales', 110_000),
  ];
  await user.save('entries', anEntry({...facts, lines}));
  await user.save('entries', moved('receivable', 'sales', 22_000, {counterparty: 'Aoba Design'}));
  const phone = await openPhone(user);
  const owed = phone.group('Still owed to you');
  await openBooks(phone, 'Receivables');
  await owed.sees('¥121,790');
  await phone.setOffline(true);

  await phone.tap(/^30 Nov 2026/);
  await phone.type('Arrived on', '2026/12/25');
  await phone.type('Amount that arrived', 110_000);
  await phone.tap('Save');
  await phone.sees('With what was taken off, this is more than the ¥99,790 owed');
  await phone.type('Amount that arrived', 50_000);
  await phone.tap('Save');
  await owed.sees('¥71,790');
  await phone.audit('receivables');

  await phone.tap('Minato Press ¥49,790');
  await phone.type('Arrived on', '2027/1/5');
  await phone.type('Amount that arrived', 49_350);
  await phone.sees("It goes in 2027's books. The sale stays in 2026.");
  await phone.audit('deposit');
  await phone.tap('Set as charge');
  await phone.tap('Save');
  await owed.sees('¥22,000');
  await phone.setOffline(false);
  await onServer(user).toMatchObject({
    unpaidSales: [{counterparty: 'Aoba Design'}],
    figures: {profit: {amountYen: 132_000}, unpaidWithheld: {amountYen: 0}},
  });
  const entries = await user.list('entries');
  expect(entries.find(entry => entry.taxYear === 2027).lines).toEqual([
    debit('ownerDrawings', 49_350),
    debit('fees', 440),
    credit('receivable', 49_790),
  ]);

  await phone.tap('Back');
  await openBooks(phone, 'Reports');
  await phone.choose('Report', 'Trial balance');
  await phone.sees('Went to');
  await phone.seesNo(/debit|credit/i);
});

test('a year opens from a filed one, which an asset cannot change', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const last = await user.save('profiles', aProfile({taxYear: 2025}));
  const date = '2025-01-10';
  await user.save('entries', moved('bank', 'sales', 1_000_000, {date}));
  await user.save('entries', moved('equipment', 'bank', 480_000, {date}));
  await user.save('assets', anAsset({acquiredOn: date}));
  await user.save('profiles', {...last, locked: true});
  const phone = await openPhone(user);
  await openBooks(phone, 'Year end');
  await phone.tap("Opening balances Owner's capital ¥880,000");
  await phone.sees(/^Carried from the end of 2025/, '¥520,000', '¥360,000');
  await phone.audit('carried');
  await phone.tap('Done');

  await phone.tap(/^Fixed assets/);
  await phone.tap(/^パソコン/);
  await phone.type('Useful life (years)', 5);
  await phone.tap('Save');
  await phone.sees(/^This would change the figures of 2025/);
  await phone.type('Useful life (years)', 4);
  await phone.type('Business use (%)', 50);
  await phone.tap('Save');
  await phone.group('Effect on profit').sees('−¥60,000');

  await phone.tap('Add an asset or start-up costs');
  await phone.select('What is it?', 'Car');
  await phone.type('Cost, with tax', 1_200_000);
  await phone.type('Bought on', '2024/1/15');
  await phone.tap(/^Second-hand/);
  await phone.type(/^Age in months/, 24);
  await phone.sees('Its useful life becomes 4 years.');
  await phone.choose('How to expense it', /^Straight line/);
  await phone.choose('How does it enter the books?', /^Take it over/);
  await phone.type('Value on 1 January 2026', 600_000);
  await phone.audit('asset-origin');
  await phone.tap('Save');
  await onServer(user).toMatchObject({blue: {profitYen: -360_000}});
});

test('blue family wages must agree with the books', async ({newFiler, openPhone}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  const differs = /^Family wages come to ¥0 in the books, but to ¥960,000/;
  await openBooks(phone, 'Year end');
  await phone.tap(/^Family workers/);
  await phone.tap('Add a family member');
  await phone.type('Name', '帳場 太郎');
  await phone.type('Relation', '夫');
  await phone.choose('Is this your spouse?', 'Yes');
  await phone.type('Date of birth', '1988/6/1');
  await phone.type('Pay for the year', 960_000);
  await phone.sees(differs);

  await phone.tap('Record a wage payment');
  await phone.type('Amount', 960_000);
  await pickAccount(phone, 'Paid with', 'Private money');
  await saveEntry(phone);
  await phone.group('Effect on profit').sees('−¥960,000');
  await phone.seesNo(differs);
  await phone.tap('Save');
  await onServer(user).toMatchObject({familyWorkers: [{spouse: true, deductedYen: 960_000}]});
});
