import {parseDate} from '@choba/core/dates';
import type {StatementChoices, StatementType} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {cellAt, commonest, countOf, yenIn} from '../cells';
import {bareDate, monthAndDayOf, needsOrder} from '../dateCells';
import type {TableLine} from '../table';
import {signsExplained, sizesExplained, type Step} from './balances';
import {type Meaning, meaningOf, type Meanings} from './headings';
import {whichColumn} from './questions';
import {readable} from './vocabulary';

/** A table with no headings that we know. `sample` holds the cells of its first dated lines. */
export type DatedLines = {
  start: number;
  width: number;
  dateColumn: number;
  headings: string[];
  sample: string[][];
};

type Column = {index: number; heading: string; filled: string[]; yen: (number | null)[]};
type Found = [Column | undefined, Meaning][];

const SAMPLE_LINES = 300;
const MOST_INSTALMENTS = 60;

const NO_TRANSACTIONS = text(
  '日付と円の金額が並んだ行が見つかりません。入出金明細や利用明細のCSVファイルを選んでください',
  'No lines with a date and a yen amount were found. Choose the CSV file of a statement',
);

/** Higher for a surer date: a billing month such as 18/8, or an amount, can look like a short one. */
function dateLikeness(cell: string): number {
  const bare = bareDate(cell);
  if (/^\d{6}$/.test(bare)) {
    return parseDate(`20${bare}`) ? 1 : 0;
  }
  if (parseDate(bare) || needsOrder(bare)) {
    return 3;
  }
  return monthAndDayOf(bare) ? 2 : 0;
}

export function findDatedLines(table: TableLine[]): DatedLines {
  const top = table.slice(0, SAMPLE_LINES).map(({cells}) => cells);
  const indexes = [...Array(Math.max(0, ...top.map(cells => cells.length))).keys()];
  // Of two date columns the day of use varies more than the day of payment.
  const byVariety = sortBy(indexes, index => -new Set(top.map(cells => cells[index])).size);
  const [dateColumn = 0] = sortBy(
    byVariety,
    index => -sumBy(top, cells => dateLikeness(cellAt(cells, index))),
  );
  const sample = top.filter(cells => dateLikeness(cellAt(cells, dateColumn)));
  const width = commonest(sample.map(cells => cells.length).sort((a, b) => a - b));
  if (!sample[0] || !width) {
    throw refuseField('file', NO_TRANSACTIONS);
  }
  // A first row with a damaged date is still a row, to be reported as such.
  const looksLikeRow = (cells: string[]) => cells.length === width && cells.some(yenIn);
  const start = top.findIndex(cells => cells === sample[0] || looksLikeRow(cells));
  const above = top[start - 1] ?? [];
  return {
    start,
    width,
    dateColumn,
    headings: countOf(above, Boolean) === width ? above : [],
    sample: sample.filter(cells => cells.length <= width),
  };
}

export function meaningsByContent(
  dated: DatedLines,
  type: StatementType,
  choices: StatementChoices,
): Meanings {
  const {width, dateColumn, headings, sample} = dated;
  const all = Array.from({length: width}, (_, index): Column => {
    const cells = sample.map(line => cellAt(line, index));
    return {
      index,
      heading: headings[index] ?? '',
      filled: cells.filter(Boolean),
      yen: cells.map(yenIn),
    };
  });
  const columns = all.filter(
    ({index, heading, filled}) =>
      index !== dateColumn &&
      filled.length > 0 &&
      !['foreignAmount', 'ignored'].includes(meaningOf(heading, type)),
  );
  const figures = columns.filter(column => mostly(column, isFigure));
  const words = columns.filter(
    column =>
      !figures.includes(column) &&
      mostly(column, cell => /\p{L}/u.test(cell) && !dateLikeness(cell)),
  );
  const amounts = figures.filter(column => !isNumbering(column, dateColumn));
  const found = new Map(
    type === 'card'
      ? cardColumns(amounts, words, choices)
      : [
          ...words.map((column): Found[0] => [column, 'detail']),
          ...accountColumns(amounts, choices),
        ],
  );
  return all.map(column =>
    column.index === dateColumn ? 'date' : (found.get(column) ?? 'ignored'),
  );
}

/** 1.234 is no yen amount, yet its column is still the amount's, and its line has to be reported. */
function isFigure(cell: string): boolean {
  return yenIn(cell) !== null || /^-?\d+\.\d+(E\+\d+)?$/.test(cell);
}

function mostly({filled}: Column, holds: (cell: string) => unknown): boolean {
  return countOf(filled, holds) * 2 >= filled.length;
}

/** Serial numbers, codes with leading zeros, and the record type that some files begin with. */
function isNumbering({index, filled, yen}: Column, dateColumn: number): boolean {
  const stepsBy = (step: number) => yen.every((value, row) => value === (yen[0] ?? 0) + row * step);
  return (
    filled.every(cell => cell.startsWith('0')) ||
    (index < dateColumn && (stepsBy(0) || stepsBy(1))) ||
    (yen.length > 2 && stepsBy(1))
  );
}

function chosenAmount(figures: Column[], choices: StatementChoices): Column {
  const candidates = figures.filter(({heading}) => meaningOf(heading, 'bank') !== 'balance');
  const chosen =
    candidates.length === 1
      ? candidates[0]
      : candidates.find(({index}) => index === choices.amountColumn);
  if (!chosen) {
    throw candidates.length > 0
      ? whichColumn('amountColumn', candidates)
      : refuseField('file', NO_TRANSACTIONS);
  }
  return chosen;
}

/** Issuers print the price, then the number of payments, then the part billed this month. */
function cardColumns(figures: Column[], words: Column[], choices: StatementChoices): Found {
  const counts = figures.filter(
    ({yen}) =>
      yen.some(Boolean) &&
      yen.every(value => value === null || (value >= 0 && value <= MOST_INSTALMENTS)),
  );
  const amounts =
    counts.length < figures.length ? figures.filter(column => !counts.includes(column)) : figures;
  const plans = words.filter(column =>
    mostly(column, cell => /^(\d+回|一括|分割|リボ?$|リボ払|ボーナス)/.test(readable(cell))),
  );
  const [payee] = sortBy(
    words.filter(column => !plans.includes(column)),
    ({filled}) => -new Set(filled).size,
  );
  const found: Found = [
    ...[...counts, ...plans].map((column): Found[0] => [column, 'plan']),
    [payee, 'payee'],
  ];
  const [price, billed] = amounts;
  if (price && billed && !price.heading) {
    const together = [...price.yen.keys()].filter(row => price.yen[row] && billed.yen[row]);
    const countBetween = counts.some(({index}) => index > price.index && index < billed.index);
    if (
      countBetween ||
      together.length === 0 ||
      together.some(row => price.yen[row] === billed.yen[row])
    ) {
      return [...found, [price, 'price'], [billed, 'billed']];
    }
  }
  return [...found, [chosenAmount(amounts, choices), 'price']];
}

/** Either two columns that take turns or one amount, perhaps followed by a running balance. */
function accountColumns(amounts: Column[], choices: StatementChoices): Found {
  const last = amounts.at(-1);
  const stepsOf = (yen: (number | null)[]): Step[] =>
    yen.map((value, row) => ({yen: value ?? 0, balanceYen: last?.yen[row] ?? null}));
  for (const [position, left] of amounts.entries()) {
    const right = amounts[position + 1];
    if (right && left.yen.every((value, row) => !value || !right.yen[row])) {
      const balance = right === last ? undefined : last;
      const fit = (out: Column, into: Column) =>
        balance
          ? signsExplained(
              stepsOf(into.yen.map((value, row) => (value ?? 0) - Math.abs(out.yen[row] ?? 0))),
            )
          : 0;
      const lead =
        fit(left, right) - fit(right, left) ||
        Number(choices.outColumn === left.index) - Number(choices.outColumn === right.index);
      if (!lead) {
        throw whichColumn('outColumn', [left, right]);
      }
      const [out, into] = lead > 0 ? [left, right] : [right, left];
      return [
        [out, 'moneyOut'],
        [into, 'moneyIn'],
        [fit(out, into) > 0 ? balance : undefined, 'balance'],
      ];
    }
  }
  const movesBalance = amounts.slice(0, -1).find(({yen}) => {
    const steps = stepsOf(yen);
    return Math.max(sizesExplained(steps), sizesExplained(steps.toReversed())) * 2 >= steps.length;
  });
  return movesBalance
    ? [
        [movesBalance, 'amount'],
        [last, 'balance'],
      ]
    : [[chosenAmount(amounts, choices), 'amount']];
}
