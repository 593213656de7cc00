import {randomUUID} from 'node:crypto';
import {BUILT_IN_ACCOUNTS} from '@choba/core/books/builtInAccounts';
import {BLUE_EXPENSES} from '@choba/core/books/statements/boxes';
import type {LedgerAccount} from '@choba/core/records/account';
import type {FixedAsset} from '@choba/core/records/asset';
import type {JournalEntry, JournalLine} from '@choba/core/records/entry';
import type {TaxProfile} from '@choba/core/records/profile';
import {anAsset} from '../../../test/support/books';
import type {YearRecords} from '../../../test/support/filingYear';
import {anEntry, credit, debit} from '../../../test/support/records';
import type {Random} from './random';

// prettier-ignore
const COSTS = [
  ...BLUE_EXPENSES.filter(id => id !== 'depreciation'),
  'fees', 'books', 'meetings', 'vehicleCosts', 'training', 'lease',
  'emoney', 'deposits', 'suspensePaid', 'otherReceivable', 'suspenseReceived', 'loans',
];

function workerOf(random: Random) {
  return {
    name: random.person(),
    birthDate: random.dateIn(random.between(1950, 2000)),
    months: random.between(7, 12),
    payYen: random.yen(6),
    bonusYen: random.yen(5),
    withheldYen: random.yen(4),
  };
}

function assetOf({taxYear, pick, chance, yen, awkward, dateIn, between}: Random): FixedAsset {
  const treatment = pick(['straight', 'straight', 'declining', 'pooled', 'startup']);
  return anAsset({
    name: awkward(50),
    quantity: awkward(13),
    accountId: treatment === 'startup' ? 'startupCosts' : pick(['equipment', 'vehicles']),
    costYen: 100_000 + yen(treatment === 'pooled' ? 5 : 7),
    acquiredOn: dateIn(taxYear - pick([0, 0, 1, 7])),
    treatment,
    lifeYears: between(2, 15),
    businessPercent: pick([100, 35]),
    retirement: chance(0.15) ? {date: `${taxYear}-12-30`, how: 'scrapped', priceYen: 0} : null,
  });
}

function ownAccount(name: string): LedgerAccount {
  const {kind, defaultTaxRate} = BUILT_IN_ACCOUNTS.misc;
  const facts = {code: '', builtIn: false, parentId: 'misc', archived: false} as const;
  return {id: randomUUID(), name, kind, defaultTaxRate, ...facts};
}

export function generateBooks(
  random: Random,
  {mode, returnType}: Partial<TaxProfile>,
): YearRecords {
  const {taxYear, pick, yen, chance, awkward} = random;
  // Some filers outgrow every list at once, so that each year's statements overflow in every way.
  const crowded = chance(0.25);
  const several: Random['several'] = (most, make) =>
    crowded ? Array.from({length: most}, (_, nth) => make(nth)) : random.several(most, make);
  const digits = pick([5, 6, 7, 7, 9]);
  const parties = Array.from({length: 12}, () => ({
    name: awkward(100),
    address: awkward(100),
    registrationNo: pick(['', 'T7123456789012']),
    property: awkward(14),
    renewalYen: pick([0, 100]),
    adviser: pick([true, null]),
    withheldYen: yen(4),
    owedYen: yen(7),
  }));
  const accounts = [ownAccount(awkward(20)), ownAccount('ｸﾗｳﾄﾞ利用料とドメイン更新料')];
  const booked = (...lines: JournalLine[]): JournalEntry =>
    anEntry({
      date: random.dateIn(taxYear),
      counterparty: pick(parties).name,
      description: awkward(200),
      lines,
    });
  const paid = (account: string, amountYen: number, tax: Partial<JournalLine> = {}) =>
    booked(debit(account, amountYen, tax), credit('bank', amountYen));
  const cost = (ids: readonly string[]) => () =>
    paid(pick(ids), yen(digits), {taxRate: pick([10, 10, 8]), qualifiedInvoice: chance(0.8)});
  const mixed = chance(0.6);
  const sale = () => {
    const [netYen, withheldYen] = [yen(digits), chance(0.5) ? yen(digits - 1) : 0];
    const withheld = withheldYen > 0 ? [debit('withheldTax', withheldYen)] : [];
    const tax = mixed
      ? {taxRate: pick([10, 10, 10, 8, 8, 0, 'exempt']), businessType: pick([1, 2, 3, 4, 5, 6])}
      : {};
    return booked(debit('bank', netYen), ...withheld, credit('sales', netYen + withheldYen, tax));
  };
  const familyWorkers =
    mode === 'business' && chance(0.4)
      ? several(8, () => ({...workerOf(random), spouse: false, relation: '長男'}))
      : [];
  const onWages = returnType === 'blue' ? familyWorkers : [];
  const assets = chance(0.6) ? several(24, () => assetOf(random)) : [];
  const bought = assets.filter(({acquiredOn}) => acquiredOn.startsWith(`${taxYear}`));
  return {
    accounts,
    entries: [
      sale(),
      ...several(30, sale),
      ...several(2, () => paid('salesReturns', yen(3))),
      ...several(20, cost(['purchases', 'rent'])),
      ...several(90, cost([...COSTS, ...accounts.map(({id}) => id)])),
      ...onWages.map(({payYen, bonusYen}) => paid('familyWages', payYen + bonusYen)),
      ...bought.map(({accountId, costYen}) => paid(accountId, costYen)),
    ],
    assets,
    yearEnd: {
      familyWorkers,
      staff: several(9, () => workerOf(random)),
      parties,
      remarks: chance(0.3) ? awkward(275) : '',
      closingStockYen: chance(0.3) ? yen(4) : 0,
      openedOn: chance(0.2) ? `${taxYear}-01-02` : null,
    },
  };
}
