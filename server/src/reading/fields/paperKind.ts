import type {ReceiptReading} from '@choba/core/documents/receiptReading';
import type {Transcript} from './picked';

const TITLE_ROWS = 10;
/** 適格請求書 is the law's name for any paper with a registration number, receipts included. */
const TITLES: [ReceiptReading['looksLike'], RegExp][] = [
  ['bill', /払込|取扱票|納付書|納入通知|検針|使用量|(料金|請求|振替).{0,4}(お知らせ|の.?知|案内)/],
  ['receipt', /収[書証]|レシート|receipt/i],
  ['invoice', /(?<!簡易)[請精清]求(明細)?書(?!発行事業)|invoice/i],
];

/** Goes by the first title near the top. */
export function pickPaperKind(rows: Transcript): ReceiptReading['looksLike'] {
  const kinds = rows
    .slice(0, TITLE_ROWS)
    .map(row => TITLES.find(([, title]) => title.test(row.replace(/\s/g, '')))?.[0]);
  return kinds.find(Boolean) ?? 'receipt';
}
