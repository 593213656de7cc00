import type {Chart} from '@choba/core/books/chart';
import {isSmallPurchase} from '@choba/core/books/totals';
import {dayOf, monthOf} from '@choba/core/dates';
import type {JournalEntry, JournalLine, TaxRate} from '@choba/core/records/entry';
import {sectionOf} from '@choba/core/tax/consumption/accountTable';
import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {rateOn} from '@choba/core/tax/consumption/rates';
import {transitionalPercentOn} from '@choba/core/tax/consumption/rules';
import type {BooksSource} from '../source';

const RATE_NAMES: Record<TaxRate, string> = {
  10: '課税10%',
  8: '軽減8%',
  0: '免税',
  exempt: '非課税',
  outOfScope: '不課税',
};

export function dayWords({date}: JournalEntry): string {
  return `${monthOf(date)}/${dayOf(date)}`;
}

/** 摘要: the other party and what the entry was for. */
export function summaryOf({adjustment, counterparty, description}: JournalEntry): string {
  const closing = adjustment && adjustment !== 'opening' && '決算整理';
  return [closing, counterparty, description].filter(Boolean).join('　');
}

export type TaxClass = (line: JournalLine, entry: JournalEntry) => string;

function isUninvoicedPurchase(line: JournalLine, {date}: JournalEntry, chart: Chart): boolean {
  const {kind, role} = chart.get(line.accountId);
  const taxed = rateOn(date, line.taxRate) !== undefined;
  return line.qualifiedInvoice === false && taxed && kind !== 'revenue' && role !== 'badDebts';
}

/**
 * How to word a line's 税区分, or null for someone who is exempt. Under the general method, credit for
 * a purchase with no invoice depends on a note in the books (平成28年改正法附則 第52条・第53条).
 */
export function taxClassFor(
  {books: {chart}, profile}: BooksSource,
  {liability, chosen, table}: ConsumptionTax,
): TaxClass | null {
  if (
    liability.status === 'unknown' ? !profile.consumptionTaxLiable : liability.status !== 'liable'
  ) {
    return null;
  }
  const liableFrom = liability.status === 'liable' ? liability.from : '';
  const creditsPurchases = !chosen || chosen.method === 'general';
  const smallPurchaseRule = [...table.costs, ...table.assets].some(({cells}) =>
    cells.some(({treatment}) => treatment.uninvoicedPercent === 100),
  );
  function reliefOn(line: JournalLine, entry: JournalEntry): string {
    // A refund follows its purchase's percentage, not that of its own day.
    if (line.side === 'credit') {
      return 'インボイスなし';
    }
    return smallPurchaseRule && isSmallPurchase(line, entry)
      ? '少額特例'
      : `${transitionalPercentOn(entry.date)}%控除対象`;
  }
  return (line, entry) => {
    if (entry.adjustment || entry.date < liableFrom || !sectionOf(chart.get(line.accountId))) {
      return '';
    }
    const rate = RATE_NAMES[line.taxRate];
    return creditsPurchases && isUninvoicedPurchase(line, entry, chart)
      ? `${rate}\n${reliefOn(line, entry)}`
      : rate;
  };
}
