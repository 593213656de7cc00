import type {Figure} from '../../figure';
import {formatYen as yen} from '../../money';
import {text} from '../../text';
import {heading, line} from './explain';
import {rulesFor} from './rules/byYear';

export const BLUE_LAW = '租税特別措置法 第25条の2';
const TIER = heading('青色申告特別控除の上限', 'Blue deduction tier', BLUE_LAW);

export type BlueFiling = {
  /** Double entry comes with a balance sheet. `cashBasis` is the 現金主義 election. */
  books: 'doubleEntry' | 'simple' | 'cashBasis';
  eFiled: boolean;
  /** First filed by the year's deadline. A late return is late even if it claims a refund. */
  onTime: boolean;
  /** 優良な電子帳簿 or the like, with its notice to the tax office. Using an app is not enough. */
  qualifyingRecords?: boolean;
  /** Business receipts two years earlier. Matters only for simple books from 2027. */
  receiptsTwoYearsAgoYen?: number;
};

/** The blue deduction that a way of keeping books and filing earns, before the cap at profit. */
export function blueTier(taxYear: number, filing: BlueFiling): Figure {
  const tiers = rulesFor(taxYear).blue;
  const tier = (amountYen: number, ja: string, en: string) =>
    line(
      TIER,
      amountYen,
      text(`${ja}ため、上限は${yen(amountYen)}です。`, `${en}, so the limit is ${yen(amountYen)}.`),
    );

  const limitYen = tiers.simpleBooksReceiptsLimitYen ?? Infinity;
  if (filing.books === 'simple' && (filing.receiptsTwoYearsAgoYen ?? 0) > limitYen) {
    return tier(
      0,
      `簡易な帳簿で、2年前の収入が${yen(limitYen)}を超える`,
      `Your books are simple and receipts two years ago were over ${yen(limitYen)}`,
    );
  }
  if (filing.books !== 'doubleEntry') {
    return tier(tiers.lowestYen, '複式簿記ではない', 'Your books are not double entry');
  }
  if (!filing.onTime) {
    return tier(tiers.lowestYen, '申告期限を過ぎている', 'The filing deadline has passed');
  }
  const [ja, en] = filing.qualifyingRecords
    ? [
        '要件を満たす電子帳簿に複式簿記で記帳し',
        'You keep qualifying electronic double-entry books',
      ]
    : ['複式簿記で記帳し', 'You keep double-entry books'];
  const [eFiledYen, paperYen] = filing.qualifyingRecords
    ? [tiers.eFiledWithRecordsYen, tiers.paperWithRecordsYen]
    : [tiers.eFiledYen, tiers.paperYen];
  return filing.eFiled
    ? tier(eFiledYen, `${ja}、期限内にe-Taxで申告する`, `${en} and e-file on time`)
    : tier(paperYen, `${ja}、期限内に書面で申告する`, `${en} and file on paper on time`);
}
