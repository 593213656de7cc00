import {dayOf, eraYearOf, type IsoDate, isoDate, monthOf} from '@choba/core/dates';

/** 令和8年 */
export function eraYearWords(year: number): string {
  const reign = eraYearOf(isoDate(year, 12, 31));
  return `${reign.era.name}${reign.year}年`;
}

/** 令和8年3月5日 */
export function eraDateWords(date: IsoDate | null | undefined): string {
  if (!date) {
    return '';
  }
  const {era, year} = eraYearOf(date);
  return `${era.name}${year}年${monthOf(date)}月${dayOf(date)}日`;
}

const CIRCLED = '①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳㉑㉒㉓㉔㉕㉖㉗㉘㉙㉚㉛㉜㉝㉞㉟㊱㊲㊳㊴㊵㊶㊷㊸㊹㊺㊻㊼㊽㊾㊿';

/** A box number inside a sentence. Unicode's circled numbers stop at 50. */
export function circled(number: number): string {
  return CIRCLED[number - 1] ?? `(${number})`;
}
