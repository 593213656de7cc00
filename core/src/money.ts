/** Ten digits: the widest amount on the forms, and small enough that any year's sum is exact. */
export const MAX_YEN = 9_999_999_999;

export function sumBy<T>(items: Iterable<T>, amountOf: (item: T) => number): number {
  let total = 0;
  for (const item of items) {
    total += amountOf(item);
  }
  return total;
}

export function clamp(yen: number, lowest: number, highest: number): number {
  return Math.max(lowest, Math.min(yen, highest));
}

/** Down to a multiple of `unit`, as in 千円未満切捨て. */
export function floorTo(yen: number, unit: number): number {
  return yen - (((yen % unit) + unit) % unit);
}

/** yen × numerator ÷ denominator, rounded down. Exact even when the product passes 2⁵³. */
export function shareFloor(yen: number, numerator: number, denominator: number): number {
  const product = BigInt(yen) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number(product / divisor) - (product % divisor < 0 ? 1 : 0);
}

/** yen × numerator ÷ denominator, rounded up. */
export function shareCeil(yen: number, numerator: number, denominator: number): number {
  return 0 - shareFloor(-yen, numerator, denominator);
}

export function groupDigits(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatYen(yen: number): string {
  return `${yen < 0 ? '−' : ''}¥${groupDigits(Math.abs(yen))}`;
}

/** A change, with its plus or minus. */
export function formatSignedYen(yen: number): string {
  return (yen > 0 ? '+' : '') + formatYen(yen);
}

const TYPED_YEN = /^([-−▲△+]?)[¥\\]?([-−]?)(\d+|\d{1,3}(?:,\d{3})+)(?:\.0{1,2})?円?$/;

/**
 * Reads an amount as people type or print it: １，０００, ¥1,000, 1000円, ▲500.
 * Gives null for anything else, fractions of a yen and "1.000" among them.
 */
export function parseYen(typed: string): number | null {
  const match = TYPED_YEN.exec(typed.normalize('NFKC').replace(/\s/g, '').replace(/、/g, ','));
  if (!match) {
    return null;
  }
  const [, sign, innerSign, digits = ''] = match;
  const yen = Number(digits.replace(/,/g, ''));
  if (!Number.isSafeInteger(yen)) {
    return null;
  }
  return (sign && sign !== '+') || innerSign ? 0 - yen : yen;
}
