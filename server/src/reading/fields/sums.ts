import type {ChargedRate} from '@choba/core/documents/receiptReading';
import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import type {Amount} from './amounts';
import type {Role} from './roles';

export const RATES: readonly ChargedRate[] = [10, 8];

/** A receipt has a few of each. The cap bounds the work on a long statement. */
const MAX_OF_A_KIND = 12;

export function valuesOf(amounts: readonly Amount[], ...roles: Role[]): number[] {
  const values = amounts.filter(({role}) => roles.includes(role)).map(({yen}) => yen);
  return [...new Set(values)].slice(-MAX_OF_A_KIND);
}

/** Shops may round the tax either way. */
export function isTaxWithin(taxYen: number, grossYen: number, rate: ChargedRate): boolean {
  return taxYen > 0 && Math.abs(taxYen - (grossYen * rate) / (100 + rate)) < 1;
}

/** At either rate, or at a mix of the two. */
function couldBeTaxOn(taxYen: number, netYen: number): boolean {
  return taxYen > 0 && taxYen > netYen * 0.08 - 2 && taxYen < netYen * 0.1 + 1;
}

function pairSums(values: number[]): number[] {
  const positive = values.filter(Boolean);
  return positive.flatMap((first, n) => positive.slice(n + 1).map(second => first + second));
}

/** お預り − お釣り. Their labels are mostly kana, so two unlabelled rows in that order count too. */
export function tenderedLessChange(amounts: readonly Amount[]): number[] {
  return amounts.flatMap((change, n) => {
    const before = amounts.slice(Math.max(0, n - 3), n).filter(({role}) => role !== 'tax');
    const tendered = before.findLast(({role}) => role === 'tendered') ?? before.at(-1);
    if (!tendered || tendered.row === change.row || tendered.yen <= change.yen) {
      return [];
    }
    const isTendered = tendered.role === 'tendered' || /現金/.test(tendered.label);
    const couldBeTendered = isTendered || ['payment', 'plain'].includes(tendered.role);
    const couldBeChange =
      change.role === 'plain' &&
      tendered === before.at(-1) &&
      !change.isBracketed &&
      !RATES.some(rate => isTaxWithin(change.yen, tendered.yen, rate)) &&
      amounts.some(({yen, row}) => row < tendered.row && yen === tendered.yen - change.yen) &&
      (isTendered || !amounts.slice(n).some(({role}) => role === 'total' || role === 'subtotal'));
    return couldBeTendered && (change.role === 'change' || couldBeChange)
      ? [tendered.yen - change.yen]
      : [];
  });
}

function isTaxOn(taxYen: number, netYen: number, rate: ChargedRate): boolean {
  return taxYen > 0 && Math.abs(taxYen - (netYen * rate) / 100) < 1;
}

type Taxed = {netYen: number; grossYen: number};

/** 外税: the sums of an amount before tax and a tax that fits it. */
export function netPlusTax(amounts: readonly Amount[]): Taxed[] {
  const taxes = valuesOf(amounts, 'tax');
  const perRate = valuesOf(amounts, 'beforeTax', 'taxable');
  const nets = new Set([
    ...perRate,
    ...pairSums(perRate),
    ...valuesOf(amounts, 'subtotal', 'total'),
  ]);
  const sums = [...nets].flatMap(netYen =>
    [...taxes, ...pairSums(taxes)]
      .filter(taxYen => couldBeTaxOn(taxYen, netYen))
      .map(taxYen => ({netYen, taxYen, grossYen: netYen + taxYen})),
  );
  const printed = new Set(
    amounts
      .filter(({role}) => !['tendered', 'change', 'unrelated'].includes(role))
      .map(({yen}) => yen),
  );
  const borneOut = sums.filter(({grossYen}) => printed.has(grossYen));
  if (borneOut.length || amounts.some(({label}) => /内(消費)?税/.test(label))) {
    return borneOut;
  }
  // The total itself is illegible. The largest exact fit is the whole, and any others its parts.
  const exact = sums.filter(({netYen, taxYen}) =>
    RATES.some(rate => isTaxOn(taxYen, netYen, rate) && !isTaxWithin(taxYen, netYen, rate)),
  );
  return sortBy(exact, ({grossYen}) => grossYen).slice(-1);
}

/** The 8% part and the 10% part together. */
export function perRateSums(amounts: readonly Amount[]): number[] {
  return pairSums(valuesOf(amounts, 'taxable'));
}

export function subtotalLessDiscounts(amounts: readonly Amount[]): number[] {
  const discounts = valuesOf(amounts, 'discount').filter(Boolean);
  return valuesOf(amounts, 'subtotal').flatMap(subtotal =>
    [...discounts, ...pairSums(discounts)].map(discount => subtotal - discount),
  );
}

/** The sum of the rows above the first subtotal or total, where there are several. */
export function itemsSum(amounts: readonly Amount[]): number | null {
  const end = amounts.findIndex(({role}) => ['subtotal', 'total', 'taxable'].includes(role));
  const items = amounts
    .slice(0, Math.max(0, end))
    .filter(
      ({role, isMarked, row}, n) =>
        isMarked && row !== amounts[n + 1]?.row && ['plain', 'charge', 'discount'].includes(role),
    );
  return items.length > 1
    ? sumBy(items, ({role, yen}) => (role === 'discount' ? -yen : yen))
    : null;
}
