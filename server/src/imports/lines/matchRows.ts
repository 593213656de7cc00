import {addDays} from '@choba/core/dates';
import {isWithin, periodOf} from '@choba/core/imports/coverage';
import {payeeKey} from '@choba/core/imports/payeeKey';
import {groupBy} from '@choba/core/lists';
import {searchKey} from '@choba/core/text';
import type {Batch, HeldLine, SourceRow} from './sourceRow';

type Offered = Pick<Batch, 'origin' | 'rows'>;

/** Of the rows and lines that a rule admits, two with the same key are one transaction. */
type Rule = {
  key(item: SourceRow): string;
  rows?(row: SourceRow): boolean;
  lines?(line: HeldLine): boolean;
  /** How many days after the row the line is dated. */
  shift?: number;
};

/** One source may give a card purchase's day of use, and another the day it was posted. */
const DAY_SHIFTS = [1, -1, 2, -2, 3, -3];

const byAmount = (item: SourceRow) => `${item.date} ${item.amountYen}`;
const byWording = (item: SourceRow) => `${byAmount(item)} ${searchKey(item.description)}`;
const byPayee = (item: SourceRow) => `${byAmount(item)} ${payeeKey(item.description)}`;

/** What tells apart two equal fares on one day, even when they come in different files. */
const markOf = (item: SourceRow) => item.balanceYen ?? item.reference;
const isMarked = (item: SourceRow) => markOf(item) !== null;
const isFed = (item: SourceRow) => item.externalId !== null;

/** Surest first. */
function contentRules({origin, rows}: Offered, held: readonly HeldLine[]): Rule[] {
  const foreign = (line: HeldLine) => line.origin !== origin;
  const periods = [rows.filter(row => !row.instalment), held.filter(foreign)].map(periodOf);
  // Past the end of either source, the same fare a day later is simply the next day's fare.
  const inBoth = ({date}: SourceRow) => periods.every(period => period && isWithin(date, period));
  const foreignInBoth = (line: HeldLine) => foreign(line) && inBoth(line);
  return [
    {key: item => `${byAmount(item)} ${markOf(item)}`, rows: isMarked, lines: isMarked},
    {key: byWording, lines: line => !isMarked(line)},
    {key: byWording, rows: row => !isMarked(row)},
    {key: byPayee, rows: row => row.instalment === true},
    {key: byPayee, lines: foreign},
    {key: byAmount, lines: foreign},
    ...DAY_SHIFTS.map(shift => ({key: byPayee, rows: inBoth, lines: foreignInBoth, shift})),
  ];
}

/**
 * Finds the held line that each row repeats. A line answers for one row at most, so a batch with
 * two equal fares adds the second where only one is held.
 */
export function matchRows(
  {origin, rows}: Offered,
  held: readonly HeldLine[],
): Map<SourceRow, HeldLine> {
  const matches = new Map<SourceRow, HeldLine>();
  const taken = new Set<HeldLine>();

  function apply(rule: Rule, lines: readonly HeldLine[]): void {
    const free = lines.filter(line => !taken.has(line) && (rule.lines?.(line) ?? true));
    if (free.length === 0) {
      return;
    }
    const byKey = groupBy(free.reverse(), rule.key);
    for (const row of rows.filter(each => !matches.has(each) && (rule.rows?.(each) ?? true))) {
      const key = rule.key(rule.shift ? {...row, date: addDays(row.date, rule.shift)} : row);
      const line = byKey.get(key)?.pop();
      if (line) {
        matches.set(row, line);
        taken.add(line);
      }
    }
  }

  apply({key: item => item.externalId ?? '', rows: isFed, lines: isFed}, held);
  // Under one consent ids are stable, so there a new id is a new transaction.
  const candidates = held.filter(line => !isFed(line) || line.origin !== origin);
  for (const rule of contentRules({origin, rows}, candidates)) {
    apply(rule, candidates);
  }
  return matches;
}
