import {type IsoDate, isoDate, isRealDate} from '@choba/core/dates';
import type {LeftOutLine} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {remembering} from '@choba/core/remembering';
import {
  bareDate,
  certainDate,
  dateInOrder,
  type DateOrder,
  monthAndDayOf,
  needsOrder,
  possibleOrders,
} from '../dateCells';
import {leaveOut} from '../leftOut';
import {sizesExplained} from './balances';
import type {DatedDraft, Draft, Situation} from './drafts';
import {whichDateOrder, whichYear} from './questions';

/** Above zero where a file lists its oldest row first, below where its newest, zero if unknown. */
type Flow = number;

/** Dates with no year are placed on a circle of twelve months of 31 days. */
const YEAR_LENGTH = 12 * 31;
/** A shop can report a sale this late, so a step back of fewer days is not a new year. */
const LATE_DAYS = 62;

/** Gives each draft its date and puts the oldest first. */
export function inDateOrder(
  drafts: Draft[],
  situation: Situation,
): {dated: DatedDraft[]; undated: LeftOutLine[]} {
  const flow = flowOfBalances(drafts);
  const dates = datesOf(
    drafts.map(draft => draft.dateCell).map(remembering(bareDate)),
    flow,
    situation,
  );
  const dated: DatedDraft[] = [];
  const undated: LeftOutLine[] = [];
  for (const [index, draft] of drafts.entries()) {
    const date = dates[index];
    if (date) {
      dated.push({date, ...draft});
    } else {
      const moves = draft.inYen || draft.outYen || draft.amountYen;
      undated.push(leaveOut(draft.source, moves ? 'badDate' : 'note'));
    }
  }
  const newestFirst = (flowOfDates(dated) || flow || flowOfTimes(dated)) < 0;
  return {dated: sortBy(newestFirst ? dated.reverse() : dated, ({date}) => date), undated};
}

function flowOfBalances(drafts: Draft[]): Flow {
  const steps = drafts.map(({inYen, outYen, amountYen, balanceYen}) => ({
    yen: amountYen || inYen - outYen,
    balanceYen,
  }));
  return sizesExplained(steps) - sizesExplained(steps.toReversed());
}

function flowOf(keys: string[]): Flow {
  return sumBy(keys.entries(), ([index, key]) => {
    const next = keys[index + 1] ?? key;
    return Number(next > key) - Number(next < key);
  });
}

function flowOfDates(dated: DatedDraft[]): Flow {
  return flowOf(dated.map(({date}) => date));
}

function flowOfTimes(dated: DatedDraft[]): Flow {
  return flowOf(
    dated.map(({dateCell}) => (/\d\d?:\d\d/.exec(dateCell)?.[0] ?? '').padStart(5, '0')),
  );
}

function datesOf(bares: string[], flow: Flow, situation: Situation): (IsoDate | null)[] {
  const order = orderOf([...new Set(bares)].filter(needsOrder), situation);
  const fullDate = remembering(
    (bare: string) => certainDate(bare) ?? dateInOrder(bare, order, situation.today),
  );
  const completed = withYears(bares, flow, situation);
  return bares.map((bare, index) => completed.get(index) ?? fullDate(bare));
}

function orderOf(bares: string[], {choices, today}: Situation): DateOrder {
  const orders = possibleOrders(bares, today);
  const order = orders.length === 1 ? orders[0] : orders.find(each => each === choices.dateOrder);
  if (!order) {
    const telling = bares.find(
      bare => new Set(orders.map(each => dateInOrder(bare, each, today))).size > 1,
    );
    throw whichDateOrder(telling ?? '', orders);
  }
  return order;
}

/** Dates for the rows that print no year, by index, counting back from the newest over each New Year. */
function withYears(bares: string[], flow: Flow, {choices, today}: Situation): Map<number, IsoDate> {
  const days = bares
    .map(remembering(monthAndDayOf))
    .flatMap((found, index) =>
      found ? {index, place: found.month * 31 + found.day, ...found} : [],
    );
  if (days.length === 0) {
    return new Map();
  }
  const newestYear = choices.year;
  if (newestYear === undefined) {
    throw whichYear(today);
  }
  const stepsOf = (list: typeof days) =>
    list.map(({place}, index) => place - (list[index - 1]?.place ?? place));
  const lengthOf = (list: typeof days) =>
    sumBy(stepsOf(list), step => (step + YEAR_LENGTH) % YEAR_LENGTH);
  if ((flow || lengthOf(days.toReversed()) - lengthOf(days)) < 0) {
    days.reverse();
  }
  let turns = 0;
  const years = stepsOf(days).map(
    step => (turns -= Math.floor((step + (flow ? 0 : LATE_DAYS)) / YEAR_LENGTH)),
  );
  const firstYear = newestYear - years.reduce((a, b) => Math.max(a, b));
  const dates = days.map(
    ({index, month, day}, position) =>
      [index, isoDate(firstYear + (years[position] ?? 0), month, day)] as const,
  );
  const isReal = remembering(isRealDate);
  return new Map(dates.filter(([, date]) => isReal(date)));
}
