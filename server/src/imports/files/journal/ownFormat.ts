import type {AdjustmentKind, JournalEntry, TaxRate} from '@choba/core/records/entry';

const SIDE_HEADINGS = ['勘定科目', '補助科目', '税区分', 'インボイス', '金額'];

/** No other product has this column, so it tells Choba's own file from theirs. */
export const ADJUSTMENT_HEADING = '帳場の決算区分';

export const OWN_HEADINGS = [
  '仕訳番号',
  '日付',
  ...SIDE_HEADINGS.map(heading => `借方${heading}`),
  ...SIDE_HEADINGS.map(heading => `貸方${heading}`),
  '摘要',
  '取引先',
  '状態',
  ADJUSTMENT_HEADING,
];

export const STATUS_NAMES: Record<JournalEntry['status'], string> = {
  confirmed: '確定',
  toReview: '未確認',
};

export const ADJUSTMENT_NAMES: Record<AdjustmentKind, string> = {
  opening: '期首残高',
  stock: '棚卸',
  depreciation: '減価償却',
  homeOffice: '家事按分',
  family: '専従者控除',
};

export const TAX_CLASS_NAMES: Record<TaxRate, string> = {
  10: '課税10%',
  8: '軽減8%',
  0: '輸出免税',
  exempt: '非課税',
  outOfScope: '対象外',
};

/**
 * A spreadsheet takes a cell that starts with an apostrophe as text. Text that itself starts with
 * a quote of either kind gets one too, so that `unguarded` is exact.
 */
export function guarded(words: string): string {
  return /^[=+\-@＝＋－＠'"\s]/.test(words) ? `'${words}` : words;
}

export function unguarded(cell: string): string {
  return cell.startsWith("'") ? cell.slice(1) : cell;
}
