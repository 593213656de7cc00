import type {ChargedRate, ReceiptReading} from '@choba/core/documents/receiptReading';
import {sortBy} from '@choba/core/lists';
import {type Amount, amountsIn} from './amounts';
import type {Transcript} from './picked';
import {isTaxOn, isTaxWithin, RATES, valuesOf} from './sums';

type PickedRates = Pick<ReceiptReading, 'taxRate' | 'rates'> & {sure: boolean};

/** A small percent sign is often read as 96, X, a digit or nothing. Next to 税 or 対象 it still counts. */
function ratePattern(digits: string): RegExp {
  const rate = `(?<![\\d.,¥])${digits}(?:[.,]00?)?`;
  const garbled = `${rate}(?:96|[^\\t点個円)])?`;
  return new RegExp(
    [
      `${rate}%`,
      `(?:(?:^|\\t)税|税率|税[込抜])[(:]?${garbled}(?![\\d,円])`,
      `[税象額等][\\t(]{0,2}${garbled}\\)?\\t`,
      `${garbled}(?:対象|[内外]?税|標準|消費)`,
    ].join('|'),
  );
}
const PRINTED = {10: ratePattern('[1lI][0O]'), 8: ratePattern('0?8')};

/** "※は軽減税率8%対象商品です" is printed whether or not anything was sold at that rate. */
const FOOTNOTE = {
  8: /[印は。「」]|マーク|です|ます|品目|[用象]商品|寸$|場合|減税.*8/,
  // A plain sentence about 10%, as on a taxi's receipt, does give the rate charged.
  10: /場合|無印|以外|軽減.*8/,
};
const NOT_TAX = /引|OFF|オフ|還元|ポイント|サービス|奉仕|深夜|源泉|増量|果汁/i;

/** The amounts printed with a rate, or null if the rate is not printed as charged. */
function amountsAt(rate: ChargedRate, rows: Transcript, amounts: Amount[]): Amount[] | null {
  const mentions = rows.flatMap((text, row) => {
    if (
      !PRINTED[rate].test(text.replaceAll(' ', '')) ||
      (NOT_TAX.test(text) && !/税|対象/.test(text))
    ) {
      return [];
    }
    const beside = amounts.filter(
      each => each.row === row && (each.isMarked || /%|対|象/.test(each.label)),
    );
    if (beside.length) {
      return [beside];
    }
    const below = amounts.filter(each => each.row === row + 1 && PRINTED[rate].test(each.label));
    return FOOTNOTE[rate].test(text) ? [] : [below];
  });
  const printed = mentions.flat();
  const isUnused = printed.length > 0 && printed.every(({yen}) => yen === 0);
  return mentions.length && !isUnused
    ? printed.filter(({yen, role}) => yen && role !== 'discount')
    : null;
}

/** What a rate's part of the total may be: an amount printed with it, or that with its tax on top. */
function possibleParts(rate: ChargedRate, printed: Amount[], taxes: number[]): number[] {
  return printed.slice(0, 12).flatMap(({yen, role}) => {
    const onTop = (yen * rate) / 100;
    const fitting = taxes.filter(tax => isTaxOn(tax, yen, rate));
    const withTax = [...fitting, Math.floor(onTop), Math.ceil(onTop)].map(tax => yen + tax);
    return role === 'beforeTax' ? withTax : [yen, ...withTax];
  });
}

function result(rates: ReceiptReading['rates'], sure: boolean): PickedRates {
  const [main] = sortBy(rates, ({amountYen}) => -(amountYen ?? 0));
  return {taxRate: main?.taxRate ?? null, rates, sure};
}

function split(standardYen: number | null, total: number, sure: boolean): PickedRates {
  return result(
    [
      {taxRate: 10, amountYen: standardYen},
      {taxRate: 8, amountYen: standardYen && total - standardYen},
    ],
    sure,
  );
}

type Evidence = {
  rate: ChargedRate;
  isPrinted: boolean;
  parts: number[];
  /** The parts below the total that a printed tax bears out. */
  proven: number[];
  /** Whether a printed tax is this rate's on the whole total. */
  taxesAll: boolean;
};

function evidenceFor(
  rate: ChargedRate,
  rows: Transcript,
  amounts: Amount[],
  total: number,
): Evidence {
  const taxes = valuesOf(amounts, 'tax');
  const printed = amountsAt(rate, rows, amounts);
  const parts = possibleParts(rate, printed ?? [], taxes);
  const holdsATax = (yen: number) => taxes.some(tax => isTaxWithin(tax, yen, rate));
  const proven = parts.filter(yen => yen < total && !taxes.includes(yen) && holdsATax(yen));
  return {rate, isPrinted: printed !== null, parts, proven, taxesAll: holdsATax(total)};
}

/** A 10% part that fits one printed tax while the rest fits another. A tax fixes it to about ¥10. */
function byBothTaxes(amounts: Amount[], total: number): number | undefined {
  const taxes = valuesOf(amounts, 'tax');
  const holdsATax = (yen: number, rate: ChargedRate) =>
    taxes.some(tax => isTaxWithin(tax, yen, rate));
  const workedBack = taxes.flatMap(tax => Array.from({length: 11}, (_, rest) => 11 * tax + rest));
  return [...valuesOf(amounts, 'taxable', 'plain'), ...workedBack].find(
    yen => holdsATax(yen, 10) && holdsATax(total - yen, 8),
  );
}

function ratesIn(rows: Transcript, total: number): PickedRates {
  const amounts = amountsIn(rows);
  const [standard, reduced] = RATES.map(rate => evidenceFor(rate, rows, amounts, total)) as [
    Evidence,
    Evidence,
  ];
  const printed = [standard, reduced].filter(({isPrinted}) => isPrinted);
  // A 対象 row whose rate is illegible can still complete the other rate's part.
  const illegible = amounts
    .filter(
      ({role, label}) =>
        role === 'taxable' &&
        /[\d%]/.test(label) &&
        !/[非不]/.test(label) &&
        !RATES.some(rate => PRINTED[rate].test(label)),
    )
    .map(({yen}) => yen);
  const partsOf = ({isPrinted, parts}: Evidence) => (isPrinted ? parts : illegible).filter(Boolean);

  const standardYen = partsOf(standard).find(yen => partsOf(reduced).includes(total - yen));
  if (standardYen && printed.length) {
    return split(standardYen, total, true);
  }
  const [implied, alsoImplied] = [standard, reduced].filter(({taxesAll}) => taxesAll);
  // The tax speaks against the only rate seen, which may be a drink's strength or a rate of points.
  if (implied && !alsoImplied && printed.length && !implied.isPrinted) {
    return result([{taxRate: implied.rate, amountYen: total}], false);
  }
  const whole =
    printed.find(({parts, taxesAll}) => parts.includes(total) && taxesAll) ??
    printed.find(({parts}) => parts.includes(total)) ??
    printed.find(({taxesAll}, n) => taxesAll && !printed[1 - n]?.parts.length);
  if (whole) {
    return result([{taxRate: whole.rate, amountYen: total}], true);
  }
  const [only, other] = printed;
  if (other) {
    const byOneTax = standard.proven[0] ?? (reduced.proven[0] ? total - reduced.proven[0] : null);
    return split(byBothTaxes(amounts, total) ?? byOneTax, total, false);
  }
  if (only) {
    return result(
      [{taxRate: only.rate, amountYen: only.proven[0] ?? (total || null)}],
      !only.parts.length,
    );
  }
  return implied && (illegible.length || rows.some(row => PRINTED[implied.rate].test(row)))
    ? result([{taxRate: implied.rate, amountYen: total}], true)
    : {taxRate: implied?.rate ?? null, rates: [], sure: false};
}

/** The rates charged and their parts of `total`, from the first pass in which they add up. */
export function pickRates(transcripts: readonly Transcript[], total: number | null): PickedRates {
  const passes = transcripts.map(rows => ratesIn(rows, total ?? 0));
  return (
    passes.find(({sure}) => sure) ??
    passes.find(({rates}) => rates.length) ??
    passes.find(({taxRate}) => taxRate) ??
    result([], false)
  );
}
