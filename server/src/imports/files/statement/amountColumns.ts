import type {StatementChoices, StatementType} from '@choba/core/imports/statementFile';
import {signsExplained, sizesExplained, type Step} from './balances';
import type {Block} from './blocks';
import {dateColumns} from './columns';
import {hasMoney, type Meanings} from './headings';
import {whichColumn} from './questions';
import {allAs, holdsFigures, type Sample, samplesOf, type Verdicts, withVerdicts} from './samples';

const MOST_INSTALMENTS = 60;
const MONEY_WORD = /[額金料円]|amount/i;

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
  const figures = samplesOf(block, 'unknown').filter(
    sample => holdsFigures(sample) && !isNumbering(sample, date),
  );
  const named = figures.filter(({heading}) => MONEY_WORD.test(heading));
  const [balance] = samplesOf(block, 'balance');
  return withVerdicts(
    block.meanings,
    type === 'card'
      ? cardColumns(named.length > 0 ? named : figures, choices)
      : (inAndOutColumns(figures, balance ?? figures.at(-1), choices) ??
          loneColumn(named.length > 0 ? named : figures, balance ?? figures.at(-1), choices)),
  );
}

/** Serial numbers, codes with leading zeros, and the record type that some files begin with. */
function isNumbering({index, filled, yen}: Sample, dateColumn: number): boolean {
  const stepsBy = (step: number) => yen.every((value, row) => value === (yen[0] ?? 0) + row * step);
  return (
    filled.every(cell => cell.startsWith('0')) ||
    (index < dateColumn && (stepsBy(0) || stepsBy(1))) ||
    (yen.length > 2 && stepsBy(1))
  );
}

function chosenAmount(figures: Sample[], {amountColumn}: StatementChoices): Sample | undefined {
  const chosen =
    figures.length > 1 ? figures.find(({index}) => index === amountColumn) : figures[0];
  if (!chosen && figures.length > 1) {
    throw whichColumn('amountColumn', figures);
  }
  return chosen;
}

/** Issuers print the price, then the number of payments, then the part billed this month. */
function cardColumns(figures: Sample[], choices: StatementChoices): Verdicts {
  const counts = figures.filter(
    ({yen}) =>
      yen.some(Boolean) &&
      yen.every(value => value === null || (value >= 0 && value <= MOST_INSTALMENTS)),
  );
  const amounts =
    counts.length < figures.length ? figures.filter(column => !counts.includes(column)) : figures;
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
  {outColumn}: StatementChoices,
): Verdicts | null {
  const position = figures.findIndex(({yen}, each) => {
    const next = figures[each + 1];
    return next && yen.every((value, row) => !value || !next.yen[row]);
  });
  const [left, right] = [figures[position], figures[position + 1]];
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
