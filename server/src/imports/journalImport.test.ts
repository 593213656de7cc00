import {chartOf} from '@choba/core/books/chart';
import {expect, test} from 'vitest';
import {importCsv, importedLines, link} from '../../../test/support/importing';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';
import {journalCsv} from './files/writeJournal';
import {newAccount} from './newAccount';

const server = await serverForFile();
const JOURNAL = {type: 'journal'};

const fileOf = (...rows) =>
  [
    '取引No,取引日,借方勘定科目,借方金額(円),貸方勘定科目,貸方金額(円),摘要',
    ...rows.map((row, place) => `${place + 1},${row}`),
  ].join('\n');

async function newUser() {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  return user;
}

test('unknown accounts are asked about once, and can keep their name', async () => {
  const user = await newUser();
  const csv = fileOf('2026/03/01,撮影小道具費,1100,現金,1100,造花');
  const preview = await user.upload('/imports/preview', JOURNAL, Buffer.from(csv));
  expect(preview.data).toMatchObject({count: 1, journal: {unknownAccounts: ['撮影小道具費']}});
  await expect(importCsv(user, csv, JOURNAL)).rejects.toThrow(
    'Choose the account for “撮影小道具費”',
  );
  await importCsv(user, csv, {
    ...JOURNAL,
    accounts: {撮影小道具費: {accountId: 'supplies', keepName: true}},
  });
  const more = fileOf(
    '2026/03/01,撮影小道具費,1100,現金,1100,造花',
    '2026/04/01,撮影小道具費,1100,現金,1100,布',
  );
  expect((await importCsv(user, more, JOURNAL)).tally).toMatchObject({added: 1, known: 1});
  const accounts = await user.list('accounts');
  expect(accounts).toMatchObject([{name: '撮影小道具費', parentId: 'supplies'}]);
  const booked = {
    status: 'confirmed',
    source: 'journalFile',
    lines: [debit(accounts[0].id, 1100, {taxRate: 10}), credit('cash', 1100)],
  };
  expect(await user.list('entries')).toMatchObject([booked, booked]);
});

test("a second year's opening entry replaces the balances carried forward", async () => {
  const user = await newUser();
  const csv = fileOf(
    '2025/01/01,普通預金,300000,元入金,300000,',
    '2026/01/01,普通預金,300000,元入金,300000,',
    '2026/12/31,機材の目減り,20000,工具器具備品,20000,',
  );
  const accounts = {機材の目減り: {accountId: 'depreciation'}};
  expect((await importCsv(user, csv, {...JOURNAL, accounts})).tally).toMatchObject({
    added: 2,
    setAside: 1,
  });
  await user.save('profiles', aProfile({taxYear: 2025}));
  await user.http.post('/imported-lines/book', {taxYear: 2025});
  expect((await user.list('entries')).map(entry => entry.adjustment)).toEqual([
    'opening',
    'opening',
    'depreciation',
  ]);
  await importCsv(user, '日付,摘要,出金,入金,残高\n2026/2/2,ﾄﾞｺﾓ,3000,,297000', {
    type: 'bank',
    accountId: 'bank',
  });
  const {checks} = (await user.http.get('/account-checks?taxYear=2026')).data;
  expect(checks).toMatchObject([{balance: {status: 'agrees', booksYen: 297_000}}]);
});

test("Choba's own journal fills an empty account, and adds nothing to the one it came from", async () => {
  const [user, fresh] = [await newUser(), await newUser()];
  const own = await user.save('accounts', newAccount('画材費', 'supplies'));
  const entry = await user.save(
    'entries',
    anEntry({lines: [debit(own.id, 1100), credit('cash', 1100)]}),
  );
  const csv = [...journalCsv([entry], chartOf([own]))].join('');
  expect((await importCsv(user, csv, JOURNAL)).tally).toMatchObject({added: 0, known: 1});
  await importCsv(fresh, csv, JOURNAL);
  const [copy] = await fresh.list('accounts');
  expect(copy).toMatchObject({name: '画材費', parentId: 'supplies'});
  expect(await fresh.list('entries')).toMatchObject([
    {lines: [debit(copy.id, 1100), credit('cash', 1100)]},
  ]);
});

test('a feed or a file that reaches back over the journal books only what it lacks', async () => {
  const user = await newUser();
  const journal = fileOf(
    '2026/01/30,普通預金,330000,売上高,330000,月あかりデザイン',
    '2026/03/10,旅費交通費,210,事業主借,210,電車',
  );
  const {importId} = await importCsv(user, journal, JOURNAL);
  const [{connection, tally}] = (await link(server.standIn, user, 'bank')).linked;
  expect(tally).toMatchObject({added: 8, setAside: 1});
  await user.http.post(`/connections/${connection.id}/sync`);

  const fares = n => `日付,内容,支払,チャージ${'\n2026/3/10,運賃,210,'.repeat(n)}`;
  const transit = {type: 'emoney', newAccountName: 'IC'};
  expect((await importCsv(user, fares(1), transit)).tally).toMatchObject({added: 0, setAside: 1});
  expect((await importCsv(user, fares(2), transit)).tally).toMatchObject({added: 1, setAside: 1});
  const waiting = {reason: 'inJournal', canBook: true};
  expect(await importedLines(user, 'setAside')).toMatchObject([waiting, waiting]);
  expect(await user.list('entries')).toHaveLength(11);

  const waitingYears = async () =>
    (await user.http.get('/imported-lines?list=setAside')).data.waitingYears;
  expect(await waitingYears()).toEqual([]);
  await user.http.delete(`/imports/${importId}`);
  expect(await waitingYears()).toEqual([{taxYear: 2026, lineCount: 2}]);
});

test("the balance check counts the journal's entry for a line that it stands for", async () => {
  const user = await newUser();
  await importCsv(user, fileOf('2026/01/30,普通預金,5000,売上高,5000,原稿料'), JOURNAL);
  const csv = '日付,摘要,出金,入金,残高\n2026/1/30,振込,,5000,5000\n2026/2/2,ﾄﾞｺﾓ,3000,,2000';
  await importCsv(user, csv, {type: 'bank', accountId: 'bank'});
  expect((await user.http.get('/account-checks?taxYear=2026')).data).toMatchObject({
    checks: [{balance: {status: 'agrees', booksYen: 2000}}],
    setAsideCount: 1,
  });
});

test('a journal that comes after a statement books each payment once', async () => {
  const user = await newUser();
  const csv = '日付,摘要,出金,入金\n2026/1/30,振込,,5000\n2026/2/2,ﾔﾏﾈｺ,3000,\n2026/2/9,ﾄﾞｺﾓ,700,';
  await importCsv(user, csv, {type: 'bank', newAccountName: 'みなと銀行'});
  const [sale] = await user.list('entries');
  await user.save('entries', {...sale, status: 'confirmed'});
  const journal = fileOf(
    '2026/01/30,普通預金,5000,売上高,5000,原稿料',
    '2026/02/02,広告宣伝費,3000,普通預金,3000,チラシ',
    '2026/02/09,消耗品費,700,現金,700,封筒',
  );
  expect((await importCsv(user, journal, JOURNAL)).tally).toMatchObject({added: 2, setAside: 1});
  expect((await importCsv(user, journal, JOURNAL)).tally).toMatchObject({added: 0});

  const booked = (await user.list('entries')).map(entry => entry.description);
  expect(booked.sort()).toEqual(['チラシ', 'ドコモ', '封筒', '振込']);
  expect(await importedLines(user, 'setAside')).toMatchObject([
    {description: 'ヤマネコ', reason: 'inJournal'},
    {description: '原稿料', reason: 'inStatement'},
  ]);
});
