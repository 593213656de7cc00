import type {Finding} from '../finding';
import {formatYen, groupDigits, sumBy} from '../money';
import {text} from '../text';
import type {Review} from './review';

/**
 * Pairs whose entries are both confirmed wait for nobody, yet each puts one sale or cost into the
 * year's profit twice. Either answer to a pair clears it.
 */
export function countedTwice({matches, duplicates}: Review, taxYear: number): Finding[] {
  const repeats = [
    ...matches.filter(({kind}) => kind === 'sale' || kind === 'bill'),
    ...duplicates.filter(pair => pair.sure),
  ]
    .filter(({rows}) => rows.every(({entry}) => entry?.status !== 'toReview'))
    .map(({rows}) => rows.at(-1)!)
    .filter(({entry}) => entry?.taxYear === taxYear);
  const [count, yen] = [
    groupDigits(repeats.length),
    formatYen(sumBy(repeats, row => row.amountYen)),
  ];
  const message = text(
    `売上や経費が二重になっているようです（${count}件、${yen}）。同じ取引かどうか確かめてください`,
    `${yen} of sales or costs seems to be counted twice. Check ${repeats.length === 1 ? 'the pair' : `the ${count} pairs`}`,
  );
  return repeats.length > 0
    ? [{id: 'countedTwice', severity: 'blocking', message, fix: {at: 'review'}}]
    : [];
}
