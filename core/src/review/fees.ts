import {shareCeil} from '../money';
import {feeWithholding} from '../tax/feeWithholding';

/** A client withholds on the fee before consumption tax, or on all of it. */
export const WITHHOLDING_ON = {
  beforeTax: (grossYen: number): number => feeWithholding(shareCeil(grossYen, 100, 110)),
  whole: feeWithholding,
};
export type Basis = keyof typeof WITHHOLDING_ON;

/** A transfer charge is nearly always a round figure plus 10% tax. */
export const ROUND_CHARGES = Array.from({length: 18}, (_, n) => (n + 1) * 55);

/** The sale behind a deposit, and what was taken off on the way. */
export type Fee = {basis: Basis; grossYen: number; withheldYen: number; chargeYen: number};

/** Fees are agreed in thousands of yen, with or without 10% on top. */
const ROUND_STEPS: Record<Basis, number[]> = {beforeTax: [1100], whole: [1100, 1000]};

function feeOf(grossYen: number, netYen: number, basis: Basis): Fee {
  const withheldYen = WITHHOLDING_ON[basis](grossYen);
  return {basis, grossYen, withheldYen, chargeYen: grossYen - withheldYen - netYen};
}

/** Each round closes at least three quarters of the gap. */
function leastFee(netYen: number, basis: Basis, fromYen = netYen): Fee {
  const fee = feeOf(fromYen, netYen, basis);
  return fee.chargeYen < 0 ? leastFee(netYen, basis, netYen + fee.withheldYen) : fee;
}

function roundFee(netYen: number, basis: Basis): Fee | undefined {
  const leastYen = leastFee(netYen, basis).grossYen;
  return ROUND_STEPS[basis].flatMap(step => {
    const fee = feeOf(Math.ceil(leastYen / step) * step, netYen, basis);
    // Some charge or other fits many amounts by chance, so the fee must then be rounder.
    const lessCharge = ROUND_CHARGES.includes(fee.chargeYen) && fee.grossYen % (step * 10) === 0;
    return fee.chargeYen === 0 || lessCharge ? fee : [];
  })[0];
}

/** For a deposit from which the user says that tax was withheld. */
export function feeBehind(netYen: number, basis: Basis): Fee {
  return roundFee(netYen, basis) ?? leastFee(netYen, basis);
}

/** For a deposit that is odd in itself, yet is a round fee less its withholding to the yen. */
export function likelyFee(netYen: number): Fee | null {
  const isRound = (yen: number, times = 1) =>
    ROUND_STEPS.whole.some(step => yen % (step * times) === 0);
  if (isRound(netYen) || ROUND_CHARGES.some(chargeYen => isRound(netYen + chargeYen, 10))) {
    return null;
  }
  return roundFee(netYen, 'beforeTax') ?? roundFee(netYen, 'whole') ?? null;
}
