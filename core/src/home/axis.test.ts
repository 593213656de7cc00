import {expect, test} from 'vitest';
import {tickLabel, ticksFor} from './axis';

// prettier-ignore
test.each([
  [[550_000, 170_000], [600_000, 400_000, 200_000, 0]],
  [[1_100, -1_100], [2_000, 1_000, 0, -1_000, -2_000]],
  [[400_000], [400_000, 300_000, 200_000, 100_000, 0]],
  [[-30], [0, -10, -20, -30]],
  [[0], [1, 0]],
])('the axis for %j has round steps and passes through zero', (amounts, ticks) => {
  expect(ticksFor(amounts)).toEqual(ticks);
});

test.each([
  [0, '0', '0'],
  [5_000, '5000', '5K'],
  [-200_000, '−20万', '−200K'],
  [1_500_000, '150万', '1.5M'],
  [2_000_000_000, '20億', '2B'],
])('%i is written %s and %s', (yen, ja, en) => {
  expect(tickLabel(yen)).toEqual({ja, en});
});
