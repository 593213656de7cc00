import {newAccount} from '@choba/server/imports/newAccount';
import {expect, test} from 'vitest';
import {designer} from '../../dev/filers/people/designer';
import {shop} from '../../dev/filers/people/shop';
import {enterPapers} from '../../dev/filers/sampleYear';
import {accepted} from '../support/apiUser';
import {anAsset, aYearEnd} from '../support/books';
import {importCsv} from '../support/importing';
import {anEntry, aProfile, credit, debit} from '../support/records';
import {serverForFile} from '../support/serverForFile';
import {exportOf} from './support/exported';

const server = await serverForFile();

/** Every figure of the statements. Ids are left out, since added accounts get new ones. */
async function statementsOf(user, taxYear) {
  const year = await accepted(user.http.get(`/years/${taxYear}/statements`));
  const {trialBalance, profitAndLoss, balanceSheet, monthly, blue, white, reducedRate} = year;
  const amountsOf = row =>
    Object.entries(row)
      .filter(([field]) => /Yen$|^name$/.test(field))
      .sort();
  const parties = [year.clients, year.suppliers, year.landlords].map(rows => rows.map(amountsOf));
  const figures = {
    trialBalance,
    profitAndLoss,
    balanceSheet,
    monthly,
    blue,
    white,
    reducedRate,
    parties,
  };
  return JSON.parse(JSON.stringify(figures).replace(/[0-9a-f-]{36}/g, 'added'));
}

/** Imports the user's journals into an empty account, and compares each year's statements. */
async function expectRoundTrip(user) {
  const [files, copy] = [await exportOf(user), await server.signIn()];
  const profiles = await user.list('profiles');
  for (const profile of profiles) {
    await copy.save('profiles', {...profile, version: 0});
    await importCsv(copy, String(files[`${profile.taxYear}/journal.csv`]), {type: 'journal'});
  }
  for (const {taxYear} of profiles) {
    expect(await statementsOf(copy, taxYear)).toEqual(await statementsOf(user, taxYear));
  }
  return copy;
}

test.each([designer, shop])(
  'the $id’s journal gives an empty account the same statements',
  async sample => {
    const user = await server.signIn();
    await enterPapers(user, sample);
    await expectRoundTrip(await expectRoundTrip(user));
  },
);

test('so do two years, with every kind of adjustment and balances carried between them', async () => {
  const user = await server.signIn();
  await user.save('profiles', aProfile({taxYear: 2025, returnType: 'white'}));
  await user.save('profiles', aProfile());
  const {id: bank} = await user.save('accounts', newAccount('こもれび銀行', 'bank'));
  const {id: studio} = await user.save('accounts', newAccount('アトリエ', 'rent'));
  for (const [date, counterparty, debited, credited, yen, status = 'confirmed'] of [
    ['2025-01-10', '電器店', 'equipment', bank, 480_000],
    ['2025-04-01', '大家', studio, bank, 600_001],
    ['2025-05-01', '問屋', 'purchases', bank, 300_000],
    ['2025-06-30', '月あかり社', bank, 'sales', 4_000_000],
    ['2025-12-20', '月あかり社', 'receivable', 'sales', 550_000],
    ['2026-01-30', '月あかり社', bank, 'receivable', 550_000],
    ['2026-03-10', '', 'travel', 'cash', 210],
    ['2026-03-10', '', 'travel', 'cash', 210],
    ['2026-04-01', '大家', studio, bank, 600_001],
    ['2026-08-01', 'わかば商会', 'receivable', 'sales', 3_300_000],
    ['2026-09-01', '', 'supplies', 'cash', 9_999, 'toReview'],
  ]) {
    const lines = [debit(debited, yen), credit(credited, yen)];
    await user.save('entries', anEntry({date, counterparty, status, lines}));
  }
  const retirement = {date: '2026-09-30', how: 'scrapped', priceYen: 0};
  await user.save('assets', anAsset({acquiredOn: '2025-01-10', businessPercent: 80, retirement}));
  const broughtIn = {taxYear: 2026, bookValueYen: null};
  await user.save('assets', anAsset({accountId: 'vehicles', acquiredOn: '2024-04-01', broughtIn}));
  const businessShares = [{accountId: studio, percent: 35}];
  const spouse = {
    name: '帳場 太郎',
    birthDate: '1985-04-01',
    months: 12,
    spouse: true,
    relation: '夫',
  };
  const openingBalances = [
    {accountId: bank, amountYen: 2_000_000},
    {accountId: 'cash', amountYen: 50_000},
    {accountId: 'stock', amountYen: 40_000},
  ];
  await user.save(
    'yearEnds',
    aYearEnd({
      taxYear: 2025,
      openingBalances,
      closingStockYen: 70_000,
      businessShares,
      familyWorkers: [spouse],
    }),
  );
  await user.save('yearEnds', aYearEnd({closingStockYen: 0, businessShares}));

  const entries = await (await expectRoundTrip(user)).list('entries');
  expect(new Set(entries.map(entry => entry.adjustment))).toEqual(
    new Set([null, 'opening', 'stock', 'depreciation', 'homeOffice', 'family']),
  );
  expect(entries.filter(entry => entry.status === 'toReview')).toHaveLength(1);
});
