import {type IsoDate, parseDate} from '@choba/core/dates';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** The first day of 2026年3月, 2026/03, 202603, 令和8年3月, or Mar-26, which is how Excel saves one. */
export function parseYearMonth(typed: string): IsoDate | null {
  const plain = typed.normalize('NFKC').replace(/\s|月分?$/g, '');
  const [, name = '', year] = /^([a-z]{3})-(\d\d)$/.exec(plain.toLowerCase()) ?? [];
  return year
    ? parseDate(`20${year}/${MONTHS.indexOf(name) + 1}/1`)
    : parseDate(/^\d{6}$/.test(plain) ? `${plain}01` : `${plain}/1`);
}
