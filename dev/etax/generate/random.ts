import {type IsoDate, isoDate} from '@choba/core/dates';
import type {TaxYear} from '@choba/core/taxYears';
import {fitWords} from '@choba/core/validation';
import {diceFor} from '../../../test/simulation/dice';

export type Random = {
  taxYear: TaxYear;
  chance(share: number): boolean;
  pick<const T>(items: readonly T[]): T;
  /** Both ends included. */
  between(least: number, most: number): number;
  /** Of up to that many digits, most often nearly that many. */
  yen(digits: number): number;
  dateIn(year: number): IsoDate;
  /** Usually a few, and now and then enough to overflow a form. */
  several<T>(most: number, make: (nth: number) => T): T[];
  person(): string;
  /** The name of a firm, or an address: often long, and with characters that e-Tax refuses. */
  awkward(maxLength: number): string;
};

const SURNAMES = [
  '髙橋',
  '山﨑',
  '齋藤',
  "O'Neil & Co",
  'ﾔﾏﾀﾞ',
  'Müller',
  '勘解由小路左衛門三郎',
  '<李>',
];
const GIVEN_NAMES = ['花子', '寿限無寿限無五劫擦切海砂利水魚', 'José', '"ケン"', '一', 'ゆう〜'];
const FRAGMENTS = [
  '株式会社',
  '𠮷野',
  'ｶ)ｱﾏｿﾞﾝｼﾞｬﾊﾟﾝ',
  'R&D; &amp;',
  ']]><!--',
  '★彡😀',
  '№9 ℡™',
  '㈱①Ⅲ',
  'Ōsaka €',
  '二行\nの\t名前',
  '独立行政法人地域医療機能推進機構東京新宿メディカルセンター',
];

export function randomFor(seed: number, taxYear: TaxYear): Random {
  const dice = diceFor(seed * 10_000 + taxYear);
  const pick: Random['pick'] = items => dice.pick(items)!;
  const between: Random['between'] = (least, most) =>
    least + pick([...Array(most - least + 1).keys()]);
  const digitsOf = (count: number) => Array.from({length: count}, (_, n) => between(n ? 0 : 1, 9));
  return {
    taxYear,
    chance: dice.chance,
    pick,
    between,
    yen: digits => Number(digitsOf(digits - pick([0, 0, 1, 2])).join('')),
    dateIn: year => isoDate(year, between(1, 12), between(1, 28)),
    several: (most, make) =>
      Array.from(
        {length: dice.chance(0.25) ? between(Math.ceil(most / 2), most) : between(0, 2)},
        (_, nth) => make(nth),
      ),
    person: () => `${pick(SURNAMES)} ${pick(GIVEN_NAMES)}${between(1, 99)}`,
    awkward: maxLength =>
      fitWords(
        digitsOf(between(1, 6))
          .map(digit => pick(FRAGMENTS) + digit)
          .join(''),
        maxLength,
      ),
  };
}
