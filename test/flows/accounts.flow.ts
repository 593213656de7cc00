import {sortBy} from '@choba/core/lists';
import {importCsv, link} from '../support/importing';
import {accountCard, csvFile, linkAccount, openAccounts} from './support/accounts';
import {expect, test} from './support/fixtures';

test('Acceptance check 4: Duplicate import', async ({app, newFiler, openPhone}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  await openAccounts(phone);
  await phone.sees('No accounts yet');
  await phone.audit('accounts-empty');
  const [account] = (await linkAccount(phone, app, 'bank')).accounts;
  const card = accountCard(phone, 'bank');
  await card.sees('9 new lines', '¥517,971', /^Last sync 20 Feb 2027/);

  const fee = account.add({date: '2026-09-01', amount: -440, description: '振込手数料'});
  await card.tap('Sync now');
  await card.sees('1 new line');
  account.update(fee);
  await card.tap('Sync now');
  await card.sees('Nothing new', 'Agrees with the statement on 1 Sep');
  await phone.sees('10 entries are in To review');
  const entries = await user.list('entries');
  expect(entries.filter(entry => entry.description === '振込手数料')).toMatchObject([
    {status: 'toReview', externalTxnId: fee.id},
  ]);
});

test('an expired link is renewed from Home, a lost line is restored, and unlinking keeps the entries', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const {feed} = await link(app.standIn, user, 'bank');
  const entries = await user.list('entries');
  await user.remove(
    'entries',
    entries.find(entry => entry.description === 'ATM手数料'),
  );
  feed.consent.ended = true;
  const phone = await openPhone(user);
  await openAccounts(phone);
  const card = accountCard(phone, 'bank');
  await card.tap('Sync now');
  await card.sees('Needs re-linking', 'The balances differ from 20 Feb', 'ATM手数料');
  await phone.audit('accounts-expired');
  await card.tap('Re-link');
  await phone.consent(/Cancel/);
  await phone.sees('Linking was cancelled');
  await phone.page.route('**/link/finish', route => route.fulfill({status: 502}), {times: 1});
  await card.tap('Re-link');
  await phone.consent('こもれび銀行');
  await card.sees(/^The server cannot be reached/, 'Retry', 'Needs re-linking');

  await phone.tap('Back');
  await phone.tab('Home');
  await phone.sees('The link to こもれび銀行 has expired');
  await phone.tap('Re-link');
  await phone.consent('こもれび銀行');
  await phone.sees('Linked again');
  await phone.seesNo(/has expired/);
  expect(await user.list('entries')).toHaveLength(8);

  await openAccounts(phone);
  await card.tap('See removed lines');
  await phone.sees('ATM手数料');
  await phone.audit('removed-lines');
  await phone.tap('Restore');
  await phone.sees('Nothing has been removed');
  await phone.tap('Back');
  await card.sees('Agrees with the statement on 31 Aug');
  await card.tap('Unlink');
  await phone.dialog('Unlink こもれび銀行?').tap('Unlink');
  await card.sees('Unlinked');
  expect(await user.list('entries')).toHaveLength(9);
});

test('a Shift_JIS file asks once, an overlapping one adds only what is new, and an import is undone', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler({mode: 'sideJob'});
  const phone = await openPhone(user);
  const [heading, fee] = ['日付,摘要,出金,入金', '05/03/2026,振込手数料,220,'];
  await openAccounts(phone);
  await phone.tap('Import files');
  await phone.tap('Choose files');
  await phone.sees('Fill this in');
  await phone.type('Name', 'Minato Bank');
  await phone.pick(
    'Choose files',
    csvFile('march.csv', heading, '02/03/2026,ｱｵﾊﾞｼﾖﾎﾞｳ,,55000', fee),
  );
  await phone.sees('In which order is the date 02/03/2026 written?');
  await phone.audit('import-question');
  await phone.tap('Day, month, year');
  await phone
    .group('march.csv')
    .sees('2 Mar 2026 – 5 Mar 2026', '¥55,000', '¥220', 'アオバシヨボウ');
  await phone.tap('Import');
  await phone.tap('Import more');

  await phone.choose('Account', 'Minato Bank');
  await phone.pick(
    'Choose files',
    csvFile('april.csv', heading, fee, fee, '01/04/2026,ﾄﾞｺﾓ,3300,'),
  );
  await phone.sees('Read with your earlier answers');
  await phone.group('Already imported').sees('1');
  await phone.tap('Import');
  await phone.sees('Imported');
  await phone.group('New').sees('2');
  await phone.tap('Done');
  await phone.group('Minato Bank').sees(/No lines for Jan–Feb, May–Dec 2026/);
  await phone.sees('4 entries are in To review');
  await phone.seesNo(/debit|credit|balance/i);

  await phone.tap('Past imports');
  await phone.audit('past-imports');
  await phone.group('march.csv').tap('Undo');
  await phone.dialog('Undo this import?').tap('Undo');
  await phone.sees(/^Took out 1 line\. Kept 1 /);
  const left = (await user.list('entries')).map(entry => entry.description);
  expect(left.sort()).toEqual(['ドコモ', '振込手数料', '振込手数料']);
});

test("a year of a card's monthly files goes in at once over a line that drops, in Japanese", async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  await link(app.standIn, user, 'bank');
  const extras = {
    1: ['2025/12/28,ことのは書店,1回,2640,0,2640'],
    2: ['2026/02/14,みなと電機,分割2回,88000,1320,44660'],
    3: ['2026/02/14,みなと電機,分割2回,88000,1320,44660'],
  };
  const files = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12].map(month =>
    csvFile(
      `2026${String(month).padStart(2, '0')}.csv`,
      month === 7 ? '%PDF-1.7' : '利用日,利用店名,支払区分,利用金額,手数料,当月支払金額',
      `2026/${month}/3,ソライロクラウド,1回,7780,0,7780`,
      `2026/${month}/25,カフェ しおさい,1回,1580,0,1580`,
      ...(extras[month] ?? []),
    ),
  );
  const phone = await openPhone(user, {locale: 'ja-JP'});
  await phone.tab('設定');
  await phone.tap(/^口座/);
  await phone.tap('CSVを取り込む');
  await phone.choose('口座の種類', 'カード');
  await phone.type('名前', '仕事用カード');
  await phone.audit('statement-import');
  await phone.pick('ファイルを選ぶ', ...files);
  await phone.group('202607.csv').sees(/^CSVファイルではありません/);
  await phone.audit('import-preview');
  await phone.group('202602.csv').tap('確認');
  await phone
    .dialog('取り込まない行')
    .sees(/^4行目：分割・リボなどの手数料/, '2026/02/14 みなと電機 ¥1,320');
  await phone.audit('import-left-out');
  await phone.tap('閉じる');
  let sent = 0;
  await phone.page.route('**/api/imports', route =>
    ++sent === 5 ? route.abort() : route.continue(),
  );
  await phone.tap('取り込む');
  await phone.tap('再試行');
  await phone.sees('取り込みました', '23件', '取り込まなかったファイル：202607.csv');
  await phone.audit('import-result');

  await phone.tap('保留中の明細を見る');
  await phone.group('ことのは書店').sees('この年分はまだ開いていません');
  await phone.audit('set-aside-lines');
  await phone.tap('2025年分を開始して登録');
  await phone.sees('保留中の明細はありません');
  await phone.tap('戻る');
  await phone.tap('完了');
  await phone.group('仕事用カード').sees(/2026年の明細がない月：7月/, '23件');
  await phone.audit('accounts');
  const entries = await user.list('entries');
  expect(entries.filter(entry => entry.description === 'みなと電機')).toHaveLength(1);
  expect(entries.filter(entry => entry.taxYear === 2025)).toMatchObject([{status: 'toReview'}]);
});

test('a journal kept without tax and with an unknown account is brought over', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const phone = await openPhone(user);
  await openAccounts(phone);
  await phone.tap(/^Import a journal/);
  await phone.pick(
    'Choose files',
    csvFile(
      '仕訳帳.csv',
      '取引No,取引日,借方勘定科目,借方金額(円),貸方勘定科目,貸方金額(円),摘要',
      '1,2026/01/01,現金,50000,元入金,50000,開始残高',
      '2,2026/03/01,撮影小道具費,1000,現金,1100,造花',
      '2,2026/03/01,仮払消費税,100,,,造花',
    ),
  );
  await phone.tap('Next');
  await phone.sees('1 account is new to Choba', 'Choose one');
  await phone.select('撮影小道具費', 'Supplies', {search: true});
  await phone.audit('journal-accounts');
  await phone.tap('Next');
  await phone.sees('¥51,100', /^The file has its own opening balances/, /so Choba adds it in/);
  await phone.audit('journal-import');
  await phone.tap('Back');
  await phone.dialog('Leave without importing?').tap('Stay');
  await phone.tap('Import');
  await phone.sees('Imported');
  const [account] = await user.list('accounts');
  expect(account).toMatchObject({name: '撮影小道具費', parentId: 'supplies'});
  expect(sortBy(await user.list('entries'), entry => entry.date)).toMatchObject([
    {adjustment: 'opening'},
    {
      status: 'confirmed',
      lines: [{accountId: account.id, amountYen: 1100, taxRate: 10}, {accountId: 'cash'}],
    },
  ]);
});

test('a preview shows a gap against the total, a settled purchase, and what a list of deals lacks', async ({
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  const heading = '利用日,利用店名,利用金額,確定情報';
  await importCsv(user, `${heading}\n2026/3/10,港石油,5000,未確定`, {
    type: 'card',
    newAccountName: 'Work card',
  });
  const phone = await openPhone(user);
  await openAccounts(phone);
  await phone.tap('Import a file');
  await phone.pick(
    'Choose files',
    csvFile('bill.csv', 'ご請求額,5585', heading, '2026/3/10,港石油,4210,確定'),
  );
  await phone.sees(/^The transactions are ¥1,375 off the total on line 1/);
  await phone.group('Changed').sees('1');
  await phone.tap('Import');
  await phone.tap('Done');
  expect(await user.list('entries')).toMatchObject([
    {lines: [{amountYen: 4210}, {amountYen: 4210}]},
  ]);

  await phone.tap(/^Import a journal/);
  await phone.pick(
    'Choose files',
    csvFile(
      'deals.csv',
      '収支区分,発生日,勘定科目,金額,決済日,決済口座,決済金額',
      '支出,2026/5/6,通信費,1200,2026/5/6,港銀行,1200',
    ),
  );
  await phone.sees(/^This is a list of deals/, '1 account is new to Choba');
  await phone.tap('Next');
  await phone.sees('通信費 / 港銀行', /^This is a list of deals/);
});

test('offline nothing can be linked or imported, and a server that cannot link leads to files', async ({
  app,
  newFiler,
  openPhone,
}) => {
  const user = await newFiler();
  await link(app.standIn, user, 'card');
  const lines = ['日付,摘要,出金,入金', '2026/3/2,A,100,', '2026/3/3,B,200,', '2026/3/4,C,300,'];
  await importCsv(user, lines.join('\n'), {type: 'bank', newAccountName: 'Minato Bank'});
  const phone = await openPhone(user);
  await openAccounts(phone);
  await phone.setOffline(true);
  await phone.sees('Connect to the internet to continue');
  for (const name of ['Link', 'Import files', 'Sync now', 'Unlink']) {
    await expect(phone.role('button', name)).toBeDisabled();
  }
  await accountCard(phone, 'card').sees('Linked', '¥15,320');
  await phone.audit('accounts-offline');
  await phone.setOffline(false);

  const {aggregator} = app.services;
  try {
    app.services.aggregator = null;
    await phone.tap('Link');
    await phone.sees('This server cannot link accounts. Import a statement file instead');
  } finally {
    app.services.aggregator = aggregator;
  }
  await phone.tap('Import files');
  await phone.choose('Account', 'New account');
  await phone.type('Name', 'Main bank');
  await phone.pick('Choose files', csvFile('again.csv', ...lines));
  await phone.sees(/^Minato Bank already has these lines/);
  await phone.tap('Use that account');
  await phone.sees('All of this has been imported already');
  await expect(phone.role('button', 'Import')).toBeDisabled();
});
