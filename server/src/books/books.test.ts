import {chartOf} from '@choba/core/books/chart';
import {totalEntries} from '@choba/core/books/totals';
import {ADJUSTMENT_KINDS} from '@choba/core/records/entry';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {shopBooks} from '../../../dev/filers/books/shop';
import {anAsset, aYearEnd, closed} from '../../../test/support/books';
import {twoYears} from '../../../test/support/generatedBooks';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';
import {loadTotals} from '../journal/postedLines';
import {STORES} from '../sync/stores';
import {putRecords, withSnapshot, withWrite} from '../sync/write';

const server = await serverForFile();

async function userWith(records) {
  const user = await server.signIn();
  await withWrite(server.services, user.session.user.id, async write => {
    for (const collection of ['profiles', 'accounts', 'entries', 'assets', 'yearEnds']) {
      await putRecords(write, STORES[collection], records[collection] ?? []);
    }
  });
  return user;
}

const sorted = rows => rows.map(row => JSON.stringify(Object.entries(row).sort())).sort();
const inAnyOrder = totals =>
  Object.fromEntries(Object.entries(totals).map(([name, rows]) => [name, sorted(rows)]));

test('the server and a device agree on the totals and the statements', async () => {
  const cutDates = fc.constantFrom(null, '2026-07-15');
  const agree = async (generated, cutDate) => {
    const entries = generated.entries.map((entry, n) => ({
      ...entry,
      adjustment: ADJUSTMENT_KINDS[n % 23] ?? null,
    }));
    const records = {...generated, entries};
    const user = await userWith(records);
    const chart = chartOf(records.accounts);
    const loaded = await withSnapshot(server.services, user.session.user.id, scope =>
      loadTotals(scope, 2026, chart, cutDate),
    );
    const ofYear = entries.filter(entry => entry.taxYear === 2026);
    expect(inAnyOrder(loaded)).toEqual(inAnyOrder(totalEntries(ofYear, chart, cutDate)));
    const {data} = await user.http.get('/years/2026/statements');
    expect(data).toEqual(JSON.parse(JSON.stringify(closed(records))));
  };
  await fc.assert(fc.asyncProperty(twoYears, cutDates, agree), {numRuns: 20, endOnFailure: true});
});

test("an edit shows at once in its year's adjustments and in the next year's opening", async () => {
  const user = await userWith({
    profiles: [aProfile(), aProfile({taxYear: 2027})],
    yearEnds: [aYearEnd({businessShares: [{accountId: 'rent', percent: 30}]})],
  });
  const rent = yen => [debit('rent', yen), credit('accrued', yen)];
  const blue = async year => (await user.http.get(`/years/${year}/statements`)).data.blue;
  const figures = async () => [
    (await blue(2026)).expenses.rent,
    (await blue(2027)).balanceSheet.liabilities.accrued.openingYen,
  ];
  const saved = await user.save('entries', anEntry({lines: rent(1000)}));
  expect(await figures()).toEqual([300, 1000]);
  const edited = await user.save('entries', {...saved, lines: rent(2000)});
  expect(await figures()).toEqual([600, 2000]);
  await user.save('entries', {...edited, status: 'toReview'});
  expect(await figures()).toEqual([0, 0]);
});

test.each([
  ['2025', 404],
  ['next', 422],
])('the statements of year %s answer %i', async (year, status) => {
  const user = await userWith({profiles: [aProfile()]});
  expect((await user.http.get(`/years/${year}/statements`)).status).toBe(status);
});

test.each([
  ['openingBalances', {accountId: 'sales', amountYen: 1}],
  ['openingBalances', {accountId: 'nowhere', amountYen: 1}],
  ['businessShares', {accountId: 'bank', percent: 30}],
])('%s cannot hold %j', async (field, row) => {
  const user = await userWith({profiles: [aProfile()]});
  const {status, data} = await user.http.post('/year-ends', aYearEnd({[field]: [row]}));
  expect([status, Object.keys(data.fields)]).toEqual([422, [field]]);
});

describe('once 2026 is locked', () => {
  async function filedShop() {
    const user = await userWith({...shopBooks, profiles: [aProfile()]});
    const [profile] = await user.list('profiles');
    await user.save('profiles', {...profile, locked: true});
    const [[fridge], [packaging]] = [await user.list('assets'), await user.list('accounts')];
    return {user, fridge, packaging};
  }
  const scrapped = date => ({retirement: {date, how: 'scrapped', priceYen: 0}});

  test('nothing that would alter it is taken', async () => {
    const {user, fridge, packaging} = await filedShop();
    const refused = 'This would change the figures of 2026';
    for (const changes of [{lifeYears: 5}, {businessPercent: 90}, scrapped('2026-12-31')]) {
      await expect(user.save('assets', {...fridge, ...changes})).rejects.toThrow(refused);
    }
    await expect(user.remove('assets', fridge)).rejects.toThrow(refused);
    await expect(user.save('assets', anAsset())).rejects.toThrow(refused);
    await expect(user.save('accounts', {...packaging, parentId: 'supplies'})).rejects.toThrow(
      'filed and locked',
    );
    await expect(
      user.save('accounts', {...packaging, parentId: 'bank', kind: 'asset'}),
    ).rejects.toThrow('kind cannot change');
  });

  test('what concerns only names or later years is', async () => {
    const {user, fridge, packaging} = await filedShop();
    await user.save('assets', {
      ...fridge,
      ...scrapped('2027-01-20'),
      name: '冷蔵庫',
      laterShares: [{fromYear: 2027, percent: 50}],
    });
    await user.save('assets', anAsset({broughtIn: {taxYear: 2027, bookValueYen: null}}));
    await user.save('accounts', {...packaging, name: '箱と袋', archived: true});
    const {data} = await user.http.get('/years/2026/statements');
    expect(data.depreciation).toMatchObject([{asset: {name: '冷蔵庫'}, expenseYen: 100_200}]);
  });
});
