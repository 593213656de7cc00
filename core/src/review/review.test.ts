import fc from 'fast-check';
import {expect, test} from 'vitest';
import {anEntry, credit, debit} from '../../../test/support/records';
import {aLine, balancesOf, Desk} from '../../../test/support/reviewing';
import {addDays} from '../dates';
import {confirmSuggested} from './lines';
import {pairUp} from './pairUp';
import {nothingTaken} from './search';

const typed = (date, counterparty, to, from, yen) =>
  anEntry({date, counterparty, description: '', lines: [debit(to, yen), credit(from, yen)]});

/** Each event: the move that really happened, and every record that it leaves. */
const EVENTS = {
  fare: (day, _, yen) => ['travel', 'transit', aLine('transit', day, -yen, '運賃 渋谷 → 銀座')],
  topUp: (day, later, yen) => [
    'transit',
    'visa',
    aLine('transit', day, yen, 'チャージ'),
    aLine('visa', later, -yen, 'ツバメIC チャージ'),
  ],
  loneBill: (day, _, yen) => ['visa', 'mainBank', aLine('mainBank', day, -yen, 'ﾅｷﾞｻｶ-ﾄﾞ')],
  cardBill: (day, later, yen) => [
    'visa',
    'mainBank',
    aLine('mainBank', day, -yen, 'ﾅｷﾞｻｶ-ﾄﾞ'),
    aLine('visa', later, yen, '口座振替'),
  ],
  saving: (day, later, yen) => [
    'savings',
    'mainBank',
    aLine('mainBank', day, -yen, '振替'),
    aLine('savings', later, yen, '振替'),
  ],
  receipt: (day, later, yen) => [
    'books',
    'visa',
    typed(day, '山猫商会', 'books', 'cash', yen),
    aLine('visa', later, -yen, '山猫商会'),
  ],
  sale: (day, later, yen) => [
    'mainBank',
    'sales',
    typed(day, '月あかり', 'receivable', 'sales', yen),
    aLine('mainBank', later, yen, '振込 ﾂｷｱｶﾘ'),
  ],
  bill: (day, later, yen) => [
    'outsourcing',
    'mainBank',
    typed(day, '緑工房', 'outsourcing', 'accrued', yen),
    aLine('mainBank', later, -yen, '振込 ﾐﾄﾞﾘ'),
  ],
};

const events = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(EVENTS)),
    day: fc.nat(12),
    lag: fc.nat(3),
    size: fc.integer({min: 1, max: 2}),
  }),
  {maxLength: 20, size: 'max'},
);

function play(list, yenOf) {
  const played = list.map((event, n) => {
    const [date, yen] = [addDays('2026-03-01', event.day), yenOf(event, n)];
    const [to, from, ...records] = EVENTS[event.kind](date, addDays(date, event.lag), yen);
    return {truth: typed(date, '', to, from, yen), records};
  });
  const records = played
    .flatMap(event => event.records)
    .map((entry, n) => ({...entry, id: `e${n}`}));
  return {desk: new Desk(records), truth: balancesOf(played.map(event => event.truth))};
}

/** Answers pairs in an order that `dice` picks, then confirms what is left. */
function finish(desk, dice, answer) {
  for (;;) {
    const {matches, duplicates, lines} = desk.review();
    const pairs = [...matches, ...duplicates];
    const touched = [...pairs.flatMap(pair => pair.accept), ...confirmSuggested(lines)].flatMap(
      step => (step.change ?? step.remove)?.id ?? [],
    );
    expect(new Set(touched).size).toBe(touched.length);
    if (pairs.length > 0) {
      desk.decide(answer(pairs[dice.next().value % pairs.length]));
    } else if (lines.length > 0) {
      desk.decide(confirmSuggested(lines));
    } else {
      return;
    }
  }
}

test('accepting every pair, in any order, books each event once', () => {
  fc.assert(
    fc.property(events, fc.infiniteStream(fc.nat()), (list, dice) => {
      const {desk, truth} = play(list, (_, n) => 20_000 + n * 1009);
      finish(desk, dice, pair => pair.accept);
      expect(desk.balances()).toEqual(truth);
    }),
    {numRuns: 60},
  );
});

test('among equal amounts, matching or ignoring leaves each account at what its statement says', () => {
  const ofStatements = ({mainBank, savings, transit, visa = 0, card = 0}) => [
    mainBank,
    savings,
    transit,
    visa + card,
  ];
  fc.assert(
    fc.property(events, fc.infiniteStream(fc.nat()), (list, dice) => {
      const {desk, truth} = play(list, ({size}) => size * 5000);
      const isOfTwoStatements = ({kind, rows}) =>
        kind === 'duplicate' && rows.every(row => row.entry.externalTxnId);
      finish(desk, dice, pair =>
        isOfTwoStatements(pair) || dice.next().value % 4 === 0 ? pair.reject : pair.accept,
      );
      expect(desk.entries.filter(entry => entry.status === 'toReview')).toEqual([]);
      expect(ofStatements(desk.balances())).toEqual(ofStatements(truth));
    }),
    {numRuns: 60},
  );
});

test('equal candidates that all refuse each other cost linear work', () => {
  const triesFor = count => {
    const legs = Array.from({length: count}, (_, n) => ({entry: {id: n}, date: '2026-03-05'}));
    let tries = 0;
    const fits = () => ++tries < 0;
    pairUp(legs, legs, {keysOf: () => [210], days: {before: 5, after: 5}, fits}, nothingTaken());
    return tries;
  };
  expect(triesFor(4000) / triesFor(1000)).toBeCloseTo(4, 1);
});
