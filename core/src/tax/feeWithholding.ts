import {shareFloor} from '../money';

const LOWER_RATE_UP_TO_YEN = 1_000_000;

/**
 * The tax that a client withholds from one payment for writing, lectures, design and other listed
 * work: 10.21%, and twice that above ¥1,000,000 (所得税法 第205条, with the surtax). `feeYen`
 * includes consumption tax unless the invoice shows that separately.
 */
export function feeWithholding(feeYen: number): number {
  const excessYen = Math.max(0, feeYen - LOWER_RATE_UP_TO_YEN);
  return shareFloor(feeYen + excessYen, 1021, 10_000);
}
