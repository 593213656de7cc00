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

export function isTaxOn(taxYen: number, netYen: number, rate: ChargedRate): boolean {
  return taxYen > 0 && Math.abs(taxYen - (netYen * rate) / 100) < 1;
}

/** At either rate, or at a mix of the two. */
function couldBeTaxOn(taxYen: number, netYen: number): boolean {
  return taxYen > 0 && taxYen > netYen * 0.08 - 2 && taxYen < netYen * 0.1 + 1;
}

function pairSums(values: number[]): number[] {
  const positive = values.filter(Boolean);
  return positive.flatMap((first, n) => positive.slice(n + 1).map(second => first + second));
}

export type Cash = {tenderedYen: number; paidYen: number};

/**
 * お預り − お釣り. Their labels are mostly kana, and お預り合計 can come out as 合計, so two rows in
 * that order also count when their difference stands above them.
 */
export function tenderedLessChange(amounts: readonly Amount[]): Cash[] {
  const taxes = valuesOf(amounts, 'tax');
  const lastSum = amounts.findLastIndex(({role}) => role === 'total' || role === 'subtotal');
  const namesItsChange = amounts.some(({role}) => role === 'change');
  return amounts.flatMap((change, n) => {
    const before = amounts
      .slice(Math.max(0, n - 3), n)
      .filter(({role}) => ['tendered', 'payment', 'charge', 'total', 'plain'].includes(role));
    const tendered = before.findLast(({role}) => role === 'tendered') ?? before.at(-1);
    const couldBeChange =
      !namesItsChange &&
      change.role === 'plain' &&
      n > lastSum &&
      !change.isBracketed &&
      ![...taxes, ...pairSums(taxes)].includes(change.yen);
    if (!tendered || tendered.yen <= change.yen || !(change.role === 'change' || couldBeChange)) {
      return [];
    }
    const paidYen = tendered.yen - change.yen;
    const isLabelled =
      change.role === 'change' &&
      (tendered.role === 'tendered' || /現金|cash/i.test(tendered.label));
    const standsAbove = amounts.some(
      ({yen, row, role}) =>
        yen === paidYen && row < tendered.row && (role !== 'plain' || tendered.role !== 'total'),
    );
    const isTax = !isLabelled && RATES.some(rate => isTaxWithin(change.yen, tendered.yen, rate));
    return isLabelled || (standsAbove && (change.role === 'change' || !isTax))
      ? [{tenderedYen: tendered.yen, paidYen}]
      : [];
  });
}

export type Taxed = {netYen: number; grossYen: number};

/** 外税: the sums of an amount before tax and a tax that fits it. */
export function netPlusTax(amounts: readonly Amount[]): Taxed[] {
  const taxes = valuesOf(amounts, 'tax');
  const perRate = valuesOf(amounts, 'beforeTax', 'taxable');
  const subtotals = valuesOf(amounts, 'subtotal');
  const nets = new Set([
    ...perRate,
    ...pairSums(perRate),
    ...subtotals,
    ...valuesOf(amounts, 'total'),
  ]);
  // A subtotal can mix goods taxed on top with goods that include their tax, such as tobacco.
  const isTaxOnAPart = (taxYen: number, netYen: number) =>
    subtotals.includes(netYen) &&
    perRate.some(part => part < netYen && RATES.some(rate => isTaxOn(taxYen, part, rate)));
  const sums = [...nets].flatMap(netYen =>
    [...taxes, ...pairSums(taxes)]
      .filter(taxYen => couldBeTaxOn(taxYen, netYen) || isTaxOnAPart(taxYen, netYen))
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
  // The total itself is illegible, so add up what fits each rate exactly.
  const exact = new Set(
    RATES.flatMap(
      rate =>
        sortBy(sums, ({grossYen}) => grossYen).findLast(
          ({netYen, taxYen}) =>
            isTaxOn(taxYen, netYen, rate) &&
            !isTaxWithin(taxYen, netYen, rate) &&
            taxes.includes(taxYen),
        ) ?? [],
    ),
  );
  const grossYen = sumBy(exact, sum => sum.grossYen);
  return exact.size ? [{netYen: sumBy(exact, ({netYen}) => netYen), grossYen}] : [];
}

/** What may be the 8% part and the 10% part. Tills print them in brackets. */
export function perRateParts(amounts: readonly Amount[]): number[] {
  const candidates = amounts.filter(({role, isBracketed}) => role === 'taxable' || isBracketed);
  return valuesOf(candidates, 'taxable', 'plain').filter(Boolean);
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
