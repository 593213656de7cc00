import type {IsoDate} from '../../dates';
import {shareFloor} from '../../money';
import type {TaxRate} from '../../records/entry';
import {text} from '../../text';

/**
 * The forms work each rate in a column of its own, so a change of rate is a new row, above the one
 * that it replaces. `marked` is what a journal line carries; `national` is the national part in
 * hundredths of a percent (消費税法 第29条).
 */
export const RATES = [
  {
    key: 'standard',
    marked: 10,
    from: '2019-10-01',
    percent: 10,
    national: 780,
    name: text('標準税率10%', 'standard 10%'),
  },
  {
    key: 'reduced',
    marked: 8,
    from: '2019-10-01',
    percent: 8,
    national: 624,
    name: text('軽減税率8%', 'reduced 8%'),
  },
] as const;
export type Rate = (typeof RATES)[number];
export type RateKey = Rate['key'];
export type ByRate<T> = Readonly<Record<RateKey, T>>;

/** The cabinet decided on 2026-09-15 to cut the rate on food from this day. It is not in `RATES`. */
export const PLANNED_FOOD_RATE_FROM: IsoDate = '2027-04-01';

/** Local tax as a share of national tax (地方税法 第72条の83). */
export const LOCAL_SHARE = {numerator: 22, denominator: 78};

/** Undefined for a line that bears no tax. */
export function rateOn(date: IsoDate, marked: TaxRate): Rate | undefined {
  return RATES.find(rate => rate.marked === marked && rate.from <= date);
}

export function byRate<T>(valueOf: (rate: Rate) => T): ByRate<T> {
  return Object.fromEntries(RATES.map(rate => [rate.key, valueOf(rate)])) as ByRate<T>;
}

export function withoutTax(inclusiveYen: number, rate: Rate): number {
  return shareFloor(inclusiveYen, 100, 100 + rate.percent);
}

/** `percent` of the national tax inside a tax-inclusive amount, rounded down once. */
export function taxWithin(inclusiveYen: number, rate: Rate, percent = 100): number {
  return shareFloor(inclusiveYen, rate.national * percent, (100 + rate.percent) * 10_000);
}

/** As the forms print it: 100/110. */
export function netFraction(rate: Rate): string {
  return `100/${100 + rate.percent}`;
}

/** As the forms print it: 7.8/110. */
export function taxFraction(rate: Rate): string {
  return `${rate.national / 100}/${100 + rate.percent}`;
}
