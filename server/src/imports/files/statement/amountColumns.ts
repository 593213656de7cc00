import type {StatementChoices, StatementType} from '@choba/core/imports/statementFile';
import {signsExplained, sizesExplained, type Step} from './balances';
import type {Block} from './blocks';
import {dateColumns} from './columns';
import {hasMoney, type Meanings} from './headings';
import {whichColumn} from './questions';
import {allAs, holdsFigures, type Sample, samplesOf, type Verdicts, withVerdicts} from './samples';
import {directionOf} from './vocabulary';

const MOST_INSTALMENTS = 60;
export const MONEY_WORD = /[額金料円]|amount/i;

/** Where no heading names the amounts, finds them among the columns that the headings leave open. */
export function withAmountsFound(
  block: Block,
  type: StatementType,
  choices: StatementChoices,
): Meanings {
  if (hasMoney(block.meanings)) {
    return block.meanings;
  }
  const [date = 0] = dateColumns(block.meanings);
  const numbers = samplesOf(block, 'unknown').filter(
    sample => holdsFigures(sample) && !isNumbering(sample, date),
  );
  // Leading zeros mark a code, unless the file pads all its numbers.
  const unpadded = numbers.filter(({filled}) => !filled.every(cell => /^0\d/.test(cell)));
  const columns = unpadded.some(({yen}) => yen.some(value => value !== 0)) ? unpadded : numbers;
  // A column of zeros can only be the side on which nothing moved.
  const figures = columns.filter(({yen}) => yen.some(value => value !== 0));
  const named = figures.filter(({heading}) => MONEY_WORD.test(heading));
  const [balance] = samplesOf(block, 'balance');
  return withVerdicts(
    block.meanings,
    type === 'card'
      ? cardColumns(named.length > 0 ? named : figures, choices)
      : (inAndOutColumns(columns, balance ?? figures.at(-1), type, choices) ??
          loneColumn(named.length > 0 ? named : figures, balance ?? figures.at(-1), choices)),
  );
}

/** Serial numbers, and the record type that some files begin with. */
function isNumbering({index, yen}: Sample, dateColumn: number): boolean {
  const stepsBy = (step: number) => yen.every((value, row) => value === (yen[0] ?? 0) + row * step);
  return (index < dateColumn && (stepsBy(0) || stepsBy(1))) || (yen.length > 2 && stepsBy(1));
}

function chosenAmount(figures: Sample[], {amountColumn}: StatementChoices): Sample | undefined {
  const differ = new Set(figures.map(({yen}) => yen.join())).size > 1;
  const chosen = differ ? figures.find(({index}) => index === amountColumn) : figures[0];
  if (!chosen && differ) {
    throw whichColumn('amountColumn', figures);
  }
  return chosen;
}

/** Issuers print the price, then the number of payments, then the part billed this month. */
function cardColumns(figures: Sample[], choices: StatementChoices): Verdicts {
  const upTo = (most: number) =>
    figures.filter(
      ({yen}) =>
        yen.some(Boolean) && yen.every(value => value === null || (value >= 0 && value <= most)),
    );
  const counts = [MOST_INSTALMENTS, 1].map(upTo).find(small => small.length < figures.length) ?? [];
  const amounts = figures.filter(column => !counts.includes(column));
  const [price, billed] = amounts;
  if (price && billed && !price.heading) {
    const together = [...price.yen.keys()].filter(row => price.yen[row] && billed.yen[row]);
    const countBetween = counts.some(({index}) => index > price.index && index < billed.index);
    if (
      countBetween ||
      together.length === 0 ||
      together.some(row => price.yen[row] === billed.yen[row])
    ) {
      return [...allAs(counts, 'plan'), [price, 'price'], [billed, 'billed']];
    }
  }
  return [...allAs(counts, 'plan'), [chosenAmount(amounts, choices), 'price']];
}

function stepsOf(yen: (number | null)[], balance: Sample | undefined): Step[] {
  return yen.map((value, row) => ({yen: value ?? 0, balanceYen: balance?.yen[row] ?? null}));
}

/** Two neighbours that take turns. `last` may be the running balance. */
function inAndOutColumns(
  figures: Sample[],
  last: Sample | undefined,
  type: StatementType,
  {outColumn}: StatementChoices,
): Verdicts | null {
  const isUsed = ({yen}: Sample) => yen.some(Boolean);
  const pairs = figures
    .slice(1)
    .map((next, place) => [figures[place]!, next] as const)
    .filter(([one, other]) => one.yen.every((value, row) => !value || !other.yen[row]));
  const [left, right] =
    pairs.find(pair => pair.every(isUsed)) ??
    pairs.find(pair =>
      pair.some(each => each !== last && each.yen.every(yen => Number(yen) > 0)),
    ) ??
    [];
  if (!left || !right) {
    return null;
  }
  const balance = right === last ? undefined : last;
  const fit = (out: Sample, into: Sample) => {
    const moved = into.yen.map((value, row) => (value ?? 0) - Math.abs(out.yen[row] ?? 0));
    return signsExplained(stepsOf(moved, balance));
  };
  const lead =
    fit(left, right) - fit(right, left) ||
    directionOf(right.heading, type) - directionOf(left.heading, type) ||
    Number(outColumn === left.index) - Number(outColumn === right.index);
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

/** One amount for both directions: the column that moves `last`, if that is the running balance. */
function loneColumn(
  figures: Sample[],
  last: Sample | undefined,
  choices: StatementChoices,
): Verdicts {
  const moving = figures.find(sample => {
    const steps = stepsOf(sample.yen, last);
    const explained = Math.max(sizesExplained(steps), sizesExplained(steps.toReversed()));
    return sample !== last && explained * 2 >= steps.length;
  });
  return moving
    ? [
        [moving, 'amount'],
        [last, 'balance'],
      ]
    : [[chosenAmount(figures, choices), 'amount']];
}
