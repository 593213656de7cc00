import {expect, test} from 'vitest';
import {feeWithholding} from './feeWithholding';

test.each([
  [0, 0],
  [111_370, 11_370],
  [222_222, 22_688],
  [999_999, 102_099],
  [1_000_000, 102_100],
  [1_000_001, 102_100],
  [1_000_005, 102_101],
  // タックスアンサー No.2795
  [1_500_000, 204_200],
])('a fee of %i has %i withheld', (feeYen, withheldYen) => {
  expect(feeWithholding(feeYen)).toBe(withheldYen);
});
