import {expect, test} from 'vitest';
import {anAsset, booksFrom, closed} from '../../../../test/support/books';
import {anEntry, aProfile, credit, debit} from '../../../../test/support/records';
import {expensedYen, scheduleOf} from '../closing/register';
import {nowAndLater} from '../treatments';
import {BLANK_ASSET, finishedAsset, formOfAsset, outlookOf} from './assetForm';
import {protectFiledYears} from './filedYears';
import {followPurchase, purchaseEntry, rebooked, unregistered} from './purchases';

const books = booksFrom({});
const {chart} = books;
const context = {id: 'asset', taxYear: 2026, books, entryId: null};
const car = {
  ...BLANK_ASSET,
  name: '車',
  accountId: 'vehicles',
  costYen: 1_200_000,
  acquiredOn: '2026-07-01',
  lifeYears: 6,
  treatment: 'straight',
  origin: 'booked',
};
const expenses = asset => scheduleOf(asset).map(row => [row.year, expensedYen(row)]);

function faultsOf(work) {
  try {
    work();
    return [];
  } catch (refusal) {
    return Object.keys(refusal.fields);
  }
}

test('a car bought at four years old has a life of two', () => {
  const asset = finishedAsset({...car, ageMonths: 48, businessPercent: 50}, context);
  expect(expenses(asset)).toEqual([
    [2026, 150_000],
    [2027, 300_000],
    [2028, 149_999],
  ]);
});

test('each way is compared for this year and later ones before the form is complete', () => {
  const form = {...car, name: '', costYen: 180_000, lifeYears: 4, treatment: null, origin: null};
  const {choices, asset} = outlookOf(form, context);
  expect(asset).toBeNull();
  expect(choices.slice(0, 3).map(choice => nowAndLater(choice, 2026))).toEqual([
    {nowYen: 180_000, laterYen: 0, lastYear: 2026},
    {nowYen: 60_000, laterYen: 120_000, lastYear: 2028},
    {nowYen: 22_500, laterYen: 157_499, lastYear: 2030},
  ]);
});

test('a way that could not have left the value brought in is not offered', () => {
  const taken = {
    acquiredOn: '2024-01-15',
    lifeYears: 4,
    origin: 'otherBooks',
    bookValueYen: 600_000,
  };
  const open = outlookOf({...car, ...taken}, context).choices.filter(({problem}) => !problem);
  expect(open.map(choice => choice.treatment)).toEqual(['straight']);
});

test.each([
  [{treatment: null}, ['treatment']],
  [{origin: null}, ['origin']],
  [{origin: 'unbooked'}, ['paidFromId']],
  [{origin: 'private'}, ['inServiceOn', 'broughtIn.bookValueYen']],
  [{ageMonths: NaN}, ['ageMonths']],
  [{retirement: {how: 'sold', date: '2026-09-01', priceYen: null}}, ['retirement.priceYen']],
  [{retirement: {how: 'private', date: '2026-09-01', priceYen: null}}, []],
])('%j is refused at %j', (changes, fields) => {
  expect(faultsOf(() => finishedAsset({...car, ...changes}, context))).toEqual(fields);
});

test("a white return takes no write-off, and consumption tax needs a private item's value", () => {
  const profiles = [aProfile({returnType: 'white', consumptionTaxLiable: true})];
  const faults = changes =>
    faultsOf(() => finishedAsset({...car, ...changes}, {...context, books: booksFrom({profiles})}));
  expect(faults({costYen: 150_000, treatment: 'smallAsset'})).toEqual(['treatment']);
  expect(faults({retirement: {how: 'private', date: '2026-09-01', priceYen: null}})).toEqual([
    'retirement.priceYen',
  ]);
});

test.each([
  {},
  {acquiredOn: '2024-01-10', laterShares: [{fromYear: 2026, percent: 40}]},
  {acquiredOn: '2024-01-10', broughtIn: {taxYear: 2025, bookValueYen: 359_999}},
  {
    acquiredOn: '2023-01-10',
    inServiceOn: '2025-04-01',
    broughtIn: {taxYear: 2025, bookValueYen: 300_000},
  },
  {retirement: {how: 'sold', date: '2026-10-01', priceYen: 90_000}},
  {retirement: {how: 'private', date: '2026-10-01', priceYen: 90_000}},
  {
    accountId: 'startupCosts',
    treatment: 'startup',
    lifeYears: 5,
    chosenCharges: [{taxYear: 2026, amountYen: 0}],
  },
])('opening and saving an asset with %j changes nothing', changes => {
  const held = anAsset({id: 'asset', ...changes});
  expect(finishedAsset(formOfAsset(held, 2026), {...context, held})).toEqual(held);
});

test('a new share and scrapping leave a filed year alone, and a new cost does not', () => {
  const held = anAsset({id: 'asset', acquiredOn: '2025-01-10'});
  const profiles = [aProfile({taxYear: 2025, locked: true}), aProfile()];
  const edited = changes =>
    finishedAsset({...formOfAsset(held, 2026), ...changes}, {...context, held});
  const retirement = {how: 'scrapped', date: '2026-06-30', priceYen: null};
  const scrapped = edited({businessPercent: 50, retirement});
  expect(expenses(scrapped)).toEqual([
    [2025, 120_000],
    [2026, 180_000],
  ]);
  expect(() => protectFiledYears(profiles, [held], [scrapped])).not.toThrow();
  expect(() => protectFiledYears(profiles, [held], [edited({costYen: 500_000})])).toThrow('2025');
});

test('rebooking takes the item out of a larger receipt, with its tax, and expenses nothing twice', () => {
  const tax = {qualifiedInvoice: false};
  const entry = anEntry({lines: [debit('supplies', 485_000, tax), credit('card', 485_000)]});
  const [purchase] = unregistered([entry], [], chart);
  const assets = [anAsset({entryId: entry.id})];
  const moved = rebooked(purchase, assets[0]);
  expect(moved.lines).toEqual([
    debit('equipment', 480_000, tax),
    debit('supplies', 5_000, tax),
    credit('card', 485_000),
  ]);
  expect(unregistered([moved], assets, chart)).toEqual([]);
  expect(closed({entries: [moved], assets}).profitAndLoss.profitYen).toBe(-125_000);
  expect(faultsOf(() => rebooked(purchase, anAsset({costYen: 485_001})))).toEqual(['costYen']);
});

test("an asset of this year blocks filing until its purchase is in the asset's account", () => {
  const asset = anAsset({entryId: 'purchase'});
  const severity = entry =>
    closed({entries: [entry], assets: [asset]}).findings.find(({id}) => id === 'register:equipment')
      ?.severity;
  expect(severity(anEntry({lines: [debit('supplies', 480_000), credit('bank', 480_000)]}))).toBe(
    'blocking',
  );
  expect(severity(purchaseEntry(asset, 'bank', chart))).toBeUndefined();
});

test('an asset follows the amount and date of its purchase, as far as its treatment allows', () => {
  const bought = (date, ...amounts) =>
    anEntry({
      id: 'purchase',
      date,
      lines: amounts.flatMap(yen => [debit('equipment', yen), credit('card', yen)]),
    });
  const dated = date => ({acquiredOn: date, inServiceOn: date});
  const facts = {entryId: 'purchase', accountId: 'equipment', treatment: 'smallAsset'};
  const laptop = anAsset({...facts, costYen: 330_000, ...dated('2026-06-10')});
  const after = entry =>
    followPurchase(laptop, bought('2026-06-10', 120_000, 330_000), entry, chart);

  expect(after(bought('2026-07-01', 120_000, 303_000))).toEqual({
    ...laptop,
    costYen: 303_000,
    ...dated('2026-07-01'),
  });
  expect(after(bought('2026-06-10', 150_000, 330_000))).toBeNull();
  expect(after(bought('2026-06-10', 120_000))).toBeNull();
  expect(() => after(bought('2026-06-10', 120_000, 400_000))).toThrow('Change the fixed asset');
});
