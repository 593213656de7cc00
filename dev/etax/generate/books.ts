import type {JournalEntry, JournalLine} from '@choba/core/records/entry';
import type {TaxProfile} from '@choba/core/records/profile';
import {anAsset} from '../../../test/support/books';
import type {YearRecords} from '../../../test/support/filingYear';
import {anEntry, credit, debit} from '../../../test/support/records';
import type {Random} from './random';

const COSTS = ['purchases', 'supplies', 'rent', 'utilities', 'travel', 'communication', 'fees'];

function workerOf(random: Random) {
  return {
    name: random.person(),
    birthDate: random.dateIn(random.between(1950, 2000)),
    months: random.between(7, 12),
    payYen: random.yen(6),
  };
}

export function generateBooks(
  random: Random,
  {mode, returnType}: Partial<TaxProfile>,
): YearRecords {
  const {taxYear, several, yen, chance, awkward} = random;
  const digits = random.pick([5, 6, 7]);
  const booked = (...lines: JournalLine[]): JournalEntry =>
    anEntry({date: random.dateIn(taxYear), counterparty: awkward(100), lines});
  const paid = (account: string, amountYen: number) =>
    booked(debit(account, amountYen), credit('bank', amountYen));
  const sale = () => {
    const [netYen, withheldYen] = [yen(digits), chance(0.5) ? yen(digits - 1) : 0];
    const withheld = withheldYen > 0 ? [debit('withheldTax', withheldYen)] : [];
    return booked(debit('bank', netYen), ...withheld, credit('sales', netYen + withheldYen));
  };
  const familyWorkers =
    mode === 'business' && chance(0.4)
      ? several(5, () => ({...workerOf(random), spouse: false, relation: '長男'}))
      : [];
  const wages =
    returnType === 'blue' ? familyWorkers.map(({payYen}) => paid('familyWages', payYen)) : [];
  const assets = chance(0.5)
    ? several(12, () =>
        anAsset({name: awkward(16), costYen: 100_000 + yen(6), acquiredOn: random.dateIn(taxYear)}),
      )
    : [];
  return {
    entries: [
      sale(),
      ...several(30, sale),
      ...several(20, () => paid(random.pick(COSTS), yen(digits))),
      ...wages,
      ...assets.map(({accountId, costYen}) => paid(accountId, costYen)),
    ],
    assets,
    yearEnd: {familyWorkers, openedOn: chance(0.2) ? `${taxYear}-01-02` : null},
  };
}
