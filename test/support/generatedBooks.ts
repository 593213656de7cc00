import {BUILT_IN_ACCOUNTS, type BuiltInId} from '@choba/core/books/builtInAccounts';
import {chartOf, isCarried} from '@choba/core/books/chart';
import {addDays, isoDate, yearOf} from '@choba/core/dates';
import type {LedgerAccount} from '@choba/core/records/account';
import {TAX_RATES} from '@choba/core/records/entry';
import fc from 'fast-check';
import {anAsset, aYearEnd, type Records} from './books';
import {anEntry, aProfile, credit, debit} from './records';

const PARENTS: BuiltInId[] = [
  'cash',
  'bank',
  'receivable',
  'stock',
  'card',
  'sales',
  'rent',
  'misc',
  'misc',
];

const accounts = PARENTS.map((parentId, index): LedgerAccount => ({
  id: `00000000-0000-4000-8000-00000000000${index}`,
  code: '',
  name: `科目${index}`,
  kind: BUILT_IN_ACCOUNTS[parentId].kind,
  builtIn: false,
  parentId,
  defaultTaxRate: 10,
  archived: false,
}));
const chart = chartOf(accounts);

const idAmong = (list: readonly {id: string}[]) => fc.constantFrom(...list.map(({id}) => id));
const accountId = fc.oneof(
  idAmong(chart.accounts),
  idAmong(chart.accounts),
  fc.constantFrom('receivable', 'withheldTax', 'sales', 'cash', 'rent'),
);
const yen = fc.oneof(fc.integer({min: 1, max: 12_000}), fc.integer({min: 1, max: 5_000_000}));
const counterparty = fc.constantFrom('', '株式会社青空', '㈱青空', '海風堂', `"O'Neil" \\ {a,b}`);
const dayIn = (year: number) => fc.nat(364).map(days => addDays(isoDate(year, 1, 1), days));
const sometimes = <T>(value: fc.Arbitrary<T>) => fc.option(value, {freq: 2});

const tax = fc.record(
  {
    taxRate: fc.constantFrom(...TAX_RATES),
    qualifiedInvoice: fc.boolean(),
    businessType: fc.constantFrom(1, 5),
  },
  {requiredKeys: ['taxRate']},
);

const linePair = fc
  .tuple(accountId, accountId, yen, tax, tax)
  .map(([to, from, amountYen, toTax, fromTax]) => [
    debit(to, amountYen, toTax),
    credit(from, amountYen, fromTax),
  ]);

const entryIn = (year: number) =>
  fc
    .record({
      date: dayIn(year),
      counterparty,
      status: fc.constantFrom('confirmed', 'confirmed', 'confirmed', 'toReview'),
      lines: fc.array(linePair, {minLength: 1, maxLength: 3}).map(pairs => pairs.flat()),
    })
    .map(anEntry);

const asset = fc
  .record({
    acquiredOn: fc.integer({min: 2021, max: 2026}).chain(dayIn),
    costYen: fc.integer({min: 100_000, max: 199_999}),
    treatment: fc.constantFrom('smallAsset', 'pooled', 'straight', 'declining', 'startup'),
    lifeYears: fc.integer({min: 2, max: 10}),
    businessPercent: fc.integer({min: 1, max: 100}),
    idleDays: fc.nat(90),
    daysUsed: sometimes(fc.nat(1200)),
    how: fc.constantFrom('scrapped', 'sold', 'private'),
    yearsElsewhere: sometimes(fc.nat(2)),
  })
  .map(({idleDays, daysUsed, how, yearsElsewhere, ...facts}) => {
    const inServiceOn = addDays(facts.acquiredOn, idleDays);
    const taxYear = yearOf(facts.acquiredOn) + (yearsElsewhere ?? 0);
    return anAsset({
      ...facts,
      accountId: facts.treatment === 'startup' ? 'startupCosts' : 'equipment',
      inServiceOn,
      broughtIn: yearsElsewhere === null ? null : {taxYear, bookValueYen: null},
      retirement:
        daysUsed === null ? null : {date: addDays(inServiceOn, daysUsed), how, priceYen: 0},
    });
  });

const familyWorker = fc
  .record({spouse: fc.boolean(), months: fc.integer({min: 5, max: 12})})
  .map(worker => ({...worker, name: '帳場 太郎', relation: '家族', birthDate: '1980-01-01'}));

const yearEndIn = (taxYear: number, opens: boolean) =>
  fc
    .record({
      openingBalances: opens
        ? fc.array(
            fc.record({
              accountId: idAmong(chart.accounts.filter(isCarried)),
              counterparty,
              amountYen: yen,
            }),
          )
        : fc.constant(null),
      closingStockYen: fc.option(yen),
      businessShares: fc.uniqueArray(
        fc.record({accountId: fc.constantFrom('rent', 'utilities', 'fees'), percent: fc.nat(100)}),
        {selector: share => share.accountId, maxLength: 3},
      ),
      familyWorkers: fc.array(familyWorker, {maxLength: 2}),
    })
    .map(answers => aYearEnd({...answers, taxYear}));

const yearIn = (taxYear: number, opens: boolean) =>
  fc.record({
    profile: fc.constantFrom(
      aProfile({taxYear}),
      aProfile({taxYear, returnType: 'white'}),
      aProfile({taxYear, mode: 'sideJob'}),
    ),
    yearEnd: yearEndIn(taxYear, opens),
    entries: fc.array(entryIn(taxYear), {maxLength: 50, size: 'max'}),
  });

/** 2025 and 2026 of a filer who books anything to anything: every record is valid, few are sensible. */
export const twoYears: fc.Arbitrary<Required<Records>> = fc
  .tuple(yearIn(2025, true), yearIn(2026, false), fc.array(asset, {maxLength: 4}))
  .map(([first, second, assets]) => ({
    accounts,
    profiles: [first.profile, second.profile],
    yearEnds: [first.yearEnd, second.yearEnd],
    entries: [...first.entries, ...second.entries].map((entry, n) => ({
      ...entry,
      id: `entry-${n}`,
    })),
    assets: assets.map((each, n) => ({...each, id: `asset-${n}`})),
  }));
