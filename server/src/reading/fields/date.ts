import {daysBetween, type IsoDate, parseDate} from '@choba/core/dates';
import {groupBy, sortBy} from '@choba/core/lists';
import type {Picked, Transcript} from './picked';

type Sighting = {date: IsoDate; score: number; isDoubtful: boolean};

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_NAME = `(?<month>${MONTHS.join('|')})[a-z]{0,6}`;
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

const DAY_OF_SALE =
  /発行|領収|収年|用日|取引|取扱|精算|出庫|請求日|検針日|日付|購入|買上|売上|注文日|date|paid/i;
const OTHER_DAY =
  /期限|期日|期間|有効|有.?期|失効|入庫|生年|予定|次回|開始|締|振替|チェックイン|due|~/i;
const YEARS_KEPT = 8;

function dateOf({era, year = '', month = '', day = ''}: Record<string, string | undefined>) {
  const monthNumber = MONTHS.indexOf(month.toLowerCase()) + 1 || month;
  // A short year from 19 up is western, and a lower one is of Reiwa.
  const prefix = era ?? (year.length > 2 ? '' : Number(year) >= 19 ? '20' : 'R');
  return parseDate(`${prefix}${year}/${monthNumber}/${day}`);
}

function contextScore(before: string, after: string): number {
  const isOtherDay = OTHER_DAY.test(before) || /^[^\d\t]{0,6}(まで|迄|から|~|分)/.test(after);
  return (
    (/^\D{0,8}\d\d? ?[:時] ?\d\d/.test(after) ? 2 : 0) +
    (isOtherDay ? -5 : DAY_OF_SALE.test(before) ? 2 : 0)
  );
}

function sightingsIn(row: string, today: IsoDate): Sighting[] {
  const sightings: Sighting[] = [];
  let text = row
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
        isDoubtful: isWeekdayWrong || score < 2 || age < 0,
        score: score + plausibility + contextScore(before.slice(-14), after),
      });
      text = before + '_'.repeat(found.length) + after;
    }
  }
  return sightings;
}

/** The day of the sale or of issue, rather than a due date, an expiry or a campaign's. */
export function pickDate(transcripts: readonly Transcript[], today: IsoDate): Picked<IsoDate> {
  const sightings = transcripts.flat().flatMap(row => sightingsIn(row, today));
  const [best, rival] = sortBy(
    Array.from(
      groupBy(
        sortBy(sightings, ({score}) => -score),
        ({date}) => date,
      ).values(),
      same => ({
        ...same[0]!,
        score: same[0]!.score + Math.min(2, (same.length - 1) / transcripts.length),
      }),
    ),
    ({score}) => -score,
  );
  if (!best) {
    return {value: null, sure: false};
  }
  const leads = best.score - (rival?.score ?? 0) >= 1;
  return {
    value: best.date,
    sure: best.score >= 4 && leads && !best.isDoubtful,
  };
}
