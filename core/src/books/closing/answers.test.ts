import {expect, test} from 'vitest';
import {anAsset, aYearEnd, booksFrom, closed} from '../../../../test/support/books';
import {anEntry, aProfile, credit, debit} from '../../../../test/support/records';
import {BUILT_IN_ACCOUNTS} from '../builtInAccounts';
import {chartOf} from '../chart';
import {likelyAccounts} from '../entryForm/accountUses';
import {answerStep, findingsAt, previewStep, skipStep} from './answers';
import {mayHoldLastYearsSales} from './checklist';
import {openingRows, partyRows} from './stepRows';

const moved = (to, from, yen, facts = {}) =>
  anEntry({lines: [debit(to, yen), credit(from, yen)], ...facts});
const severityOf = (id, entries, answers = {}) =>
  closed({entries, yearEnds: [aYearEnd(answers)]}).findings.find(finding => finding.id === id)
    ?.severity;

test("a preview is what saving gives, also after “doesn't apply”", () => {
  const entries = [moved('rent', 'bank', 1_200_000)];
  const record = skipStep(aYearEnd(), 'homeOffice');
  const now = {books: booksFrom({entries, yearEnds: [record]}), record, today: '2027-02-20'};
  const shares = percent => ({
    businessShares: [
      {accountId: 'utilities', percent: 100},
      {accountId: 'rent', percent},
    ],
  });
  const saved = answerStep(record, 'homeOffice', shares(30));
  const preview = previewStep(now, 'homeOffice', shares(30));
  expect(saved.businessShares).toEqual([{accountId: 'rent', percent: 30}]);
  expect(preview).toEqual(closed({entries, yearEnds: [saved]}));
  expect(preview.checklist[3]).toMatchObject({
    step: 'homeOffice',
    state: 'done',
    effectYen: 840_000,
  });
  expect(previewStep(now, 'homeOffice', shares(101))).toBeNull();
});

test("typing one's own opening balances starts from last year's, by client and without the register", () => {
  const last = {date: '2025-12-01', counterparty: '青空'};
  const records = {
    profiles: [aProfile({taxYear: 2025}), aProfile()],
    entries: [
      moved('receivable', 'sales', 50_000, last),
      moved('equipment', 'card', 480_000, last),
    ],
    assets: [anAsset({acquiredOn: last.date})],
  };
  const rows = openingRows(aYearEnd(), closed(records), booksFrom(records).chart);
  expect(rows.filter(row => row.amountYen)).toEqual([
    {accountId: 'receivable', counterparty: '青空', amountYen: 50_000},
    {accountId: 'card', counterparty: '', amountYen: 480_000},
  ]);
});

test("the user's own bank takes the place of the general one, before any of its lines is confirmed", () => {
  const own = {id: 'minato', name: 'みなと銀行', parentId: 'bank', builtIn: false, archived: false};
  const chart = chartOf([{...BUILT_IN_ACCOUNTS.bank, ...own}]);
  const opening = openingRows(aYearEnd(), closed({}), chart).map(row => row.accountId);
  for (const ids of [opening, likelyAccounts('paidFrom', chart, []).map(({id}) => id)]) {
    expect(ids.filter(id => ['minato', 'bank', 'card'].includes(id))).toEqual(['minato', 'card']);
  }
});

test("a fee unpaid at the close raises the question of last December's, until that is given", () => {
  const entries = [moved('receivable', 'sales', 50_000)];
  const asks = answers => mayHoldLastYearsSales(closed({entries, yearEnds: [aYearEnd(answers)]}));
  expect(asks({})).toBe(true);
  expect(asks({openedOn: '2026-02-01'})).toBe(false);
  expect(asks({openingBalances: [{accountId: 'receivable', amountYen: 1}]})).toBe(false);
});

test("a bank's spelling is printed under the client's own name, in one row that can be parted again", () => {
  const party = {name: 'カ)アオゾラ', printedName: '株式会社青空'};
  const record = answerStep(aYearEnd(), 'details', {parties: [party]});
  const entries = [
    moved('bank', 'sales', 500_000, {counterparty: 'カ)アオゾラ'}),
    moved('receivable', 'sales', 50_000, {counterparty: '青空'}),
  ];
  const year = closed({entries, yearEnds: [record]});
  expect(year.clients).toMatchObject([{name: '株式会社青空', salesYen: 550_000}]);
  expect(partyRows(record, year)).toMatchObject({
    parties: [party],
    rows: {clients: [{index: 0}]},
  });
});

test('a client who is also the landlord has one address, and key money cannot pass the rent', () => {
  const party = {name: '青空', keyMoneyYen: 80_001, registrationNo: '７０００-０１２０-５０００２'};
  const record = aYearEnd({parties: [party]});
  const entries = [
    moved('bank', 'sales', 500_000, {counterparty: '株式会社青空'}),
    moved('rent', 'bank', 80_000, {counterparty: '㈱青空'}),
  ];
  const year = closed({entries, yearEnds: [record]});
  expect(partyRows(record, year)).toMatchObject({
    parties: [{name: '青空', registrationNo: 'T7000012050002'}],
    rows: {clients: [{index: 0, amountYen: 500_000}], landlords: [{index: 0, amountYen: 80_000}]},
  });
  expect(findingsAt('details', year)).toMatchObject([{id: 'feesOverRent:0', severity: 'blocking'}]);
});

test("adding to the bad-debt reserve blocks filing, and so does keeping last year's", () => {
  const added = [moved('reserveAdded', 'badDebtReserve', 5_500)];
  const opened = {openingBalances: [{accountId: 'badDebtReserve', amountYen: 3_000}]};
  expect(severityOf('reserveAdded', added)).toBe('blocking');
  expect(severityOf('reserveKept', added)).toBeUndefined();
  expect(severityOf('reserveKept', [], opened)).toBe('blocking');
  expect(
    severityOf('reserveKept', [moved('badDebtReserve', 'reserveReleased', 3_000)], opened),
  ).toBeUndefined();
});

test.each([
  ['advisers', 'fees', '山田税理士事務所', true],
  ['advisers', 'outsourcing', 'ｻｸﾗﾎｳﾘﾂｼﾞﾑｼﾖ', true],
  ['advisers', 'fees', 'Stripe', false],
  ['lenders', 'interest', '山田 太郎', true],
  ['lenders', 'interest', '日本政策金融公庫', false],
  ['lenders', 'interest', 'ﾆﾂﾎﾟﾝｾｲｻｸｷﾝﾕｳｺｳｺ', false],
])(
  'among %s, %s paid to %s is listed: %s, until the user says otherwise',
  (kind, account, name, listed) => {
    const entries = [moved(account, 'bank', 55_000, {counterparty: name})];
    const rowsOf = record => partyRows(record, closed({entries, yearEnds: [record]})).rows[kind];
    const parties = [{name, [kind === 'advisers' ? 'adviser' : 'privateLender']: !listed}];
    expect(rowsOf(aYearEnd())).toEqual([{index: 0, amountYen: 55_000, listed}]);
    expect(rowsOf(answerStep(aYearEnd(), 'details', {parties}))).toMatchObject([{listed: !listed}]);
  },
);

test('a fee that may be an adviser’s cannot be skipped unseen', () => {
  const entries = [moved('fees', 'bank', 330_000, {counterparty: '山田 太郎'})];
  expect(closed({entries}).checklist.at(-1)).toMatchObject({step: 'details', inBooks: true});
});

test('fees and interest that name nobody are kept to point out, but not a few bank charges', () => {
  const year = yen => closed({entries: ['fees', 'interest'].map(to => moved(to, 'bank', yen))});
  const unnamed = [{name: '', paidYen: 330_000, listed: false}];
  expect(year(330_000)).toMatchObject({feePayees: unnamed, lenders: unnamed});
  expect(year(440).feePayees).toEqual([]);
});

test('an adviser who only paid money back is not listed', () => {
  const entries = [moved('bank', 'fees', 11_000, {counterparty: '山田税理士事務所'})];
  expect(closed({entries}).feePayees).toEqual([]);
});

test('cash that is drawn all year and never spent is questioned', () => {
  const drawn = moved('cash', 'bank', 1_800_000);
  expect(severityOf('idleCash:cash', [drawn])).toBe('warning');
  expect(
    severityOf('idleCash:cash', [drawn, moved('purchases', 'cash', 1_400_000)]),
  ).toBeUndefined();
});
