import {daysBetween, type IsoDate, parseDate} from '@choba/core/dates';
import {MONTH_ABBREVIATIONS} from '@choba/core/dateWords';
import {groupBy, sortBy} from '@choba/core/lists';
import type {Picked, Transcript} from './picked';

type Sighting = {
  date: IsoDate;
  row: number;
  /** How surely this is a date, and rightly read. */
  reading: number;
  /** How far the words around it speak for the day of the sale. */
  context: number;
  isDoubtful: boolean;
};

const MONTH_NAME = `(?<month>${MONTH_ABBREVIATIONS.join('|')})[a-z]{0,6}`;
const WEEKDAYS = '日月火水木金土';

/** Ticket machines pad with a hyphen (2025.-8.26), and the time may follow with no gap. */
const MONTH = /[\s-]{0,2}(?<month>1 ?[0-2]|0? ?[1-9])\s?/.source;
const DAY = /[\s-]{0,2}(?<day>[0-3] ?\d(?!\d?:)|[0-3]\d(?=\d:)|[1-9])/.source;
const WESTERN = /(?<year>2 ?0 ?[0-4] ?\d)\s?/.source;

/** Each spelling, with how surely a match of it is a date. */
const SPELLINGS = (
  [
    [`${WESTERN}[年/.,-]${MONTH}[月/.,-]${DAY}`, 4],
    [
      `(?<era>令和?|平成|(?<![A-Z])[RH])[\\s.]?(?<year>\\d\\d?|元)\\s?[年/.-]${MONTH}[月/.-]${DAY}`,
      4,
    ],
    [`${MONTH_NAME}[. ]{0,2}(?<day>\\d\\d?)(?:st|nd|rd|th)?[,. ]{1,2}${WESTERN}`, 4],
    [`(?<day>\\d\\d?)[ /-]?${MONTH_NAME}[,. /-]{0,2}${WESTERN}`, 4],
    [`(?<!\\d)(?<year>\\d\\d?)\\s?年${MONTH}月${DAY}`, 3],
    [`(?<!\\d)${WESTERN}[^\\d:]{1,2}${MONTH}[^\\d:]{1,2}${DAY}`, 2],
    [
      `(?<![\\d.,/-])(?<year>[0-3]\\d)(?<mark>[/.-])${MONTH}\\k<mark>${DAY}(?=[^\\d-]|$|\\d\\d?:)`,
      2,
    ],
    [`(?<![\\d.,])(?<year>[1-9])\\.${MONTH}\\.${DAY}(?!\\d)`, 1],
    [`(?<![\\d/])(?<month>\\d\\d?)[/.-](?<day>\\d\\d?)[/.-]${WESTERN}`, 1],
    [`(?<![\\d/])(?<day>\\d\\d?)[/.-](?<month>\\d\\d?)[/.-]${WESTERN}`, 1],
    [
      `(?<![\\d-])${WESTERN}[年/.]?(?<month>\\d\\d)[月/.]?(?<day>\\d\\d)(?!\\d{1,2}(?![\\d:])|\\d{3})`,
      1,
    ],
    [`(?<!\\d)${WESTERN}${MONTH}[月/.]${DAY}`, 1],
  ] as const
).map(([source, score]) => ({pattern: new RegExp(source, 'gi'), score}));

/** A receipt that is downloaded later gives that day as its 発行日, so these rank above it. */
const DAY_OF_ORDER = /注文日|購入日|請求日/;
const DAY_OF_SALE = /発行|領収|収年|用日|取引|取扱|精算|出庫|検針日|日付|購入|買上|売上|date|paid/i;
const OTHER_DAY =
  /期限|期日|期間|有効|有.?期|失効|満了|入庫|生年|予定|[次前]回|開始|締|振替|再発行|表示日|印刷日|出力日|チェックイン|due|~/i;
/** Follows the first or last day of a period, perhaps after its weekday and time. */
const BOUND = /^[^\d\t]{0,6}(分|(\d\d?[:時]\d\d[分 ]{0,2})?(まで|迄|から|より|以降|~))/;
/** Offers end at 23:59. */
const TIME_OF_SALE = /^\D{0,8}(?!23.?59)\d\d? ?[:時] ?\d\d/;
const YEARS_KEPT = 8;

function dateOf({era, year = '', month = '', day = ''}: Record<string, string | undefined>) {
  const monthNumber = MONTH_ABBREVIATIONS.indexOf(month.toLowerCase()) + 1 || month;
  // A short year from 19 up is western, and a lower one is of Reiwa.
  const prefix = era ?? (year.length > 2 ? '' : Number(year) >= 19 ? '20' : 'R');
  return parseDate(`${prefix}${year}/${monthNumber}/${day}`);
}

function contextScore(before: string, after: string): number {
  const byLabel = DAY_OF_ORDER.test(before) ? 2.5 : DAY_OF_SALE.test(before) ? 2 : 0;
  const isOtherDay = OTHER_DAY.test(before) || BOUND.test(after);
  return (TIME_OF_SALE.test(after) ? 2 : 0) + (isOtherDay ? -5 : byLabel);
}

/** The words before a date or, if there are none, a heading such as 有効期限 just above it. */
function labelOf(before: string, rowAbove: string): string {
  const heading = rowAbove.split('\t')[before.split('\t').length - 1] ?? '';
  const isUnderIt =
    !/\p{L}/u.test(before) && !/[\dX*~]/.test(rowAbove) && OTHER_DAY.test(heading.slice(-5));
  return isUnderIt ? heading : before.slice(-14);
}

/** 六月二十七日, as formal receipts have it. */
function withArabicNumerals(text: string): string {
  const digit = (kanji: string) => '〇一二三四五六七八九'.indexOf(kanji);
  return text.replace(
    /(?:([二三]?)(十))?([一二三四五六七八九]?)(?=[年月日])/g,
    (found, tens, ten, ones) => found && String((ten ? 10 * (digit(tens) || 1) : 0) + digit(ones)),
  );
}

function sightingsIn(rows: Transcript, row: number, today: IsoDate): Sighting[] {
  const sightings: Sighting[] = [];
  let text = withArabicNumerals(rows[row] ?? '')
    .replace(/(?<=[\d年月/])[Oo](?![a-zA-Z])|[Oo](?=\d)/g, '0')
    .replace(/(?<=[\d年月/])[lI|](?=[\d年月日/])/g, '1');
  for (const {pattern, score} of SPELLINGS) {
    for (const {0: found, index, groups = {}} of text.matchAll(pattern)) {
      const date = dateOf(groups);
      if (!date) {
        continue;
      }
      const [before, after] = [text.slice(0, index), text.slice(index + found.length)];
      const weekday = /^ ?日?\s?\(([日月火水木金土])/.exec(after)?.[1];
      const isWeekdayWrong = Boolean(weekday) && weekday !== WEEKDAYS[new Date(date).getUTCDay()];
      const age = daysBetween(date, today);
      const plausibility =
        (age < 0 || age > YEARS_KEPT * 366 ? -4 : 0) + (isWeekdayWrong ? -1 : weekday ? 2 : 0);
      sightings.push({
        date,
        row,
        isDoubtful: isWeekdayWrong || score < 2 || age < 0,
        reading: score + plausibility,
        context: contextScore(labelOf(before, rows[row - 1] ?? ''), after),
      });
      text = before + '_'.repeat(found.length) + after;
    }
  }
  return sightings;
}

/** A date's best sighting, with a little more for each time that it is repeated. */
function weigh(same: Sighting[], passes: number): Sighting & {score: number} {
  // Only the pass that reads kana sees まで, and what it sees holds for the others too.
  const scored = same.map(sighting => {
    const {context} = same.find(each => each.row === sighting.row && each.context < 0) ?? sighting;
    return {...sighting, context, score: sighting.reading + context};
  });
  const best = sortBy(scored, ({score}) => -score)[0]!;
  return {...best, score: best.score + Math.min(2, (same.length - 1) / passes)};
}

/** The day of the sale or of issue, rather than a due date, an expiry or a campaign's. */
export function pickDate(transcripts: readonly Transcript[], today: IsoDate): Picked<IsoDate> {
  const sightings = transcripts.flatMap(rows =>
    rows.flatMap((_, row) => sightingsIn(rows, row, today)),
  );
  const [best, ...rivals] = sortBy(
    Array.from(groupBy(sightings, ({date}) => date).values(), same =>
      weigh(same, transcripts.length),
    ),
    ({score}) => -score,
  );
  if (!best) {
    return {value: null, sure: false};
  }
  const leads = best.score - (rivals[0]?.score ?? 0) >= 1;
  // A notice at the foot names a day soon after the sale, often spelt more fully than the sale's own.
  const mayBeANotice = rivals.some(({date, row, context, isDoubtful}) => {
    const daysAhead = daysBetween(date, best.date);
    return (
      !isDoubtful && row < best.row && context >= best.context && daysAhead > 0 && daysAhead <= 366
    );
  });
  return {
    value: best.date,
    sure: best.score >= 4 && best.context >= 0 && leads && !best.isDoubtful && !mayBeANotice,
  };
}
