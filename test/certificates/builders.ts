import type {IsoDate} from '@choba/core/dates';
import {chunk} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {certificateXml, code, eraDate, eraYear, type Fields, westernDate, westernYear} from './xml';

export const HOLDER = '佐藤 健太';

const SLIP_PREFIXES = {TEG108: 'ZP', TEG109: 'EW', TEG158: 'WS', TEG159: 'EX'};
type SlipFormat = keyof typeof SLIP_PREFIXES;

/** `boxes` are those between the employee and the payer, with `_` for the format's prefix. */
export function slipXml(format: SlipFormat, year: number, payer: string, boxes: Fields): string {
  const employee = {_C00010: '東京都杉並区荻窪１－２－３', _C00100: {_C00120: HOLDER}};
  return certificateXml(format, {
    _B00000: eraYear(year),
    _C00000: format.startsWith('TEG10') ? employee : undefined,
    _D00000: '給与・賞与',
    ...boxes,
    _X00000: {_X00010: '東京都港区芝４－５－６', _X00020: payer},
  }).replace(/(<\/?)_/g, `$1${SLIP_PREFIXES[format]}`);
}

export type Visit = {year: number; month: number; provider: string; yen: number; patient?: string};

export function medicalNoticeXml(visits: readonly Visit[]): string {
  const rows = visits.map(({year, month, provider, yen, patient = HOLDER}) => ({
    WBD00020: patient,
    WBD00030: {...westernYear(year), 'gen:mm': month},
    WBD00040: provider,
    WBD00050: yen,
  }));
  return certificateXml('TEG700', {
    WBA00000: HOLDER,
    WBB00000: 'みなと健康保険組合',
    WBD00000: chunk(rows, 20).map(page => ({WBD00010: page})),
  });
}

type Gift = {date: IsoDate; to: string; yen: number; number?: string};
type SiteGift = Gift & {cancelled?: boolean};

export function siteCertificateXml(
  year: number,
  gifts: readonly SiteGift[],
  totalYen = sumBy(gifts, gift => (gift.cancelled ? 0 : gift.yen)),
): string {
  const rowOn = (page: string) => (gift: SiteGift) => ({
    [`${page}00020`]: gift.number ?? `F${gifts.indexOf(gift) + 1}`,
    [`${page}00030`]: westernDate(gift.date),
    [`${page}00040`]: {[`${page}00050`]: gift.to},
    [`${page}00070`]: gift.yen,
    [`${page}00090`]: gift.cancelled ? code(1) : undefined,
  });
  const laterPages = chunk(gifts.slice(10), 20).map(page => ({WMN00010: page.map(rowOn('WMN'))}));
  return certificateXml('TEG830', {
    'TEG830-1': {
      '@page': 1,
      WMA00000: eraYear(year),
      WMB00000: code(2),
      WMC00000: HOLDER,
      WMF00000: totalYen,
      WMI00000: eraDate(`${year + 1}-01-15`),
      WMJ00000: 'ふるさと見本株式会社',
      WML00000: {WML00010: gifts.slice(0, 10).map(rowOn('WML'))},
    },
    'TEG830-2': laterPages.length > 0 ? {'@page': 1, WMN00000: laterPages} : undefined,
  });
}

/** `kind` is the code of 寄附の種類; the default is a municipality's. */
export function donationReceiptXml(
  gifts: readonly (Gift & {kind?: number})[],
  format: 'TEG821' | 'TEG822' = 'TEG822',
): string {
  const [prefix, purpose] = format === 'TEG822' ? ['WL', 'B00100'] : ['WH', 'B00090'];
  return certificateXml(format, {
    [`${prefix}A00000`]: HOLDER,
    [`${prefix}B00000`]: gifts.map((gift, n) => ({
      [`${prefix}B00010`]: gift.number ?? n + 1,
      [`${prefix}B00020`]: code(gift.kind ?? 2),
      [`${prefix}B00050`]: gift.yen,
      [`${prefix}B00060`]: westernDate(gift.date),
      [`${prefix}B00070`]: gift.to,
      [`${prefix}B00080`]: '見本県見本市１－１',
      [prefix + purpose]: '寄附金として',
    })),
  });
}
