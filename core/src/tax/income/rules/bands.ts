import {formatYen as yen, shareFloor} from '../../../money';

/** A statutory table. Each row holds up to and including its amount; the last is open-ended. */
export type Bands<T> = readonly (readonly [upToYen: number, value: T])[];

export function bandFor<T>(bands: Bands<T>, amountYen: number): {upToYen: number; value: T} {
  const band = bands.find(([upToYen]) => amountYen <= upToYen);
  if (!band) {
    throw new Error('No band holds the amount');
  }
  return {upToYen: band[0], value: band[1]};
}

export function lookUp<T>(bands: Bands<T>, amountYen: number): T {
  return bandFor(bands, amountYen).value;
}

/** amount × percent + plusYen: the shape of every 速算表. */
export type Formula = {percent: number; plusYen: number};

export function rate(percent: number, plusYen = 0): Formula {
  return {percent, plusYen};
}

export function flat(amountYen: number): Formula {
  return rate(0, amountYen);
}

export function applyFormula(formula: Formula, amountYen: number, round = shareFloor): number {
  return round(amountYen, formula.percent, 100) + formula.plusYen;
}

/** "¥3,000,000 × 70% − ¥80,000" */
export function writeFormula({percent, plusYen}: Formula, amountYen: number): string {
  if (percent === 0) {
    return yen(plusYen);
  }
  const times = percent === 100 ? '' : ` × ${percent}%`;
  const plus = plusYen === 0 ? '' : ` ${plusYen < 0 ? '−' : '+'} ${yen(Math.abs(plusYen))}`;
  return yen(amountYen) + times + plus;
}
