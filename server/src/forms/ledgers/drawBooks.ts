import type {JournalEntry} from '@choba/core/records/entry';
import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import type {Pdf} from '../pdf/pdf';
import type {BooksSource} from '../source';
import {collectPages, drawPages} from './bookPages';
import {journalPages} from './journalPages';
import {accountPages, indexPages} from './ledgerPages';
import {taxClassFor} from './wording';

/** 仕訳帳. `journal` is what `journalBook` gives. */
export async function drawJournal(
  pdf: Pdf,
  source: BooksSource,
  journal: readonly JournalEntry[],
  tax: ConsumptionTax,
): Promise<void> {
  const pages = journalPages(journal, source.books.chart, taxClassFor(source, tax));
  await drawPages(pdf, source, await collectPages(pages));
}

function byAccount(journal: readonly JournalEntry[]): Map<string, JournalEntry[]> {
  const entries = new Map<string, JournalEntry[]>();
  for (const entry of journal) {
    for (const {accountId} of entry.lines) {
      const own = entries.get(accountId) ?? [];
      if (own.at(-1) !== entry) {
        own.push(entry);
      }
      entries.set(accountId, own);
    }
  }
  return entries;
}

/** 総勘定元帳: an index, then every account that was used. */
export async function drawGeneralLedger(
  pdf: Pdf,
  source: BooksSource,
  journal: readonly JournalEntry[],
  tax: ConsumptionTax,
): Promise<void> {
  const {chart} = source.books;
  const numbers = new Map(journal.map((entry, n) => [entry, n + 1]));
  const ledger = {entries: byAccount(journal), numbers, chart, taxClass: taxClassFor(source, tax)};
  const accounts = [];
  for (const balance of source.closed.trialBalance) {
    const pages = await collectPages(accountPages(chart.get(balance.accountId), ledger));
    accounts.push({balance, pages});
  }
  const pages = [...indexPages(accounts, chart), ...accounts.flatMap(account => account.pages)];
  await drawPages(pdf, source, pages);
}
