import {BUILT_IN_ACCOUNTS} from '@choba/core/books/builtInAccounts';
import {chartOf} from '@choba/core/books/chart';
import type {StatementType} from '@choba/core/imports/statementFile';
import {suggest} from '@choba/core/imports/suggest';
import type {LedgerAccount} from '@choba/core/records/account';
import type {Dismissal} from '@choba/core/records/dismissal';
import {entrySchema, type JournalEntry, netDebit} from '@choba/core/records/entry';
import type {Decision, HeldEntry} from '@choba/core/review/decision';
import {type Group, groupLines} from '@choba/core/review/queue';
import {newReader} from '@choba/core/review/reader';
import {type Review, reviewOf} from '@choba/core/review/review';
import {v7 as risingId} from 'uuid';
import {booksFrom, type Records} from './books';
import {anEntry, credit, debit} from './records';

const SOURCES = {
  mainBank: ['bank', 'こもれび銀行'],
  savings: ['bank', 'あさひ信用金庫'],
  visa: ['card', 'なぎさカード'],
  transit: ['emoney', 'つばめIC'],
} as const satisfies Record<string, [StatementType, string]>;

const ACCOUNTS = Object.entries(SOURCES).map(([id, [parentId, name]]): LedgerAccount => {
  const {code, kind, defaultTaxRate} = BUILT_IN_ACCOUNTS[parentId];
  return {id, name, parentId, code, kind, defaultTaxRate, builtIn: false, archived: false};
});

const CHART = chartOf(ACCOUNTS);

/** A statement's line as a first import books it. `yen` is negative for money out. */
export function aLine(
  accountId: keyof typeof SOURCES,
  date: string,
  yen: number,
  description: string,
  changes: Partial<JournalEntry> = {},
): JournalEntry {
  const [via] = SOURCES[accountId];
  const {posting} = suggest({description, direction: yen < 0 ? 'out' : 'in', via});
  const lines =
    yen < 0
      ? [debit(posting.accountId, -yen, posting), credit(accountId, -yen)]
      : [debit(accountId, yen), credit(posting.accountId, yen, posting)];
  const imported = {source: via, status: 'toReview', externalTxnId: risingId()} as const;
  return anEntry({date, description, lines, ...imported, ...changes});
}

/** Books with two banks, a card and a transit card, on which decisions can be carried out. */
export class Desk {
  entries: JournalEntry[];
  private readonly dismissals: Dismissal[] = [];
  private readonly records: Records;
  private readonly reader = newReader();

  constructor(entries: JournalEntry[], records: Records = {}) {
    this.entries = [...entries];
    this.records = records;
  }

  review(taxYear = 2026): Review {
    const entries = this.entries as HeldEntry[];
    const books = {...booksFrom({...this.records, accounts: ACCOUNTS, entries}), chart: CHART};
    return reviewOf({books, entries, dismissals: this.dismissals}, taxYear, this.reader);
  }

  groups(): Group[] {
    return groupLines(this.review().lines);
  }

  decide(decision: Decision): void {
    const byId = new Map(this.entries.map(entry => [entry.id, entry]));
    for (const step of decision) {
      if ('change' in step) {
        byId.set(step.change.id, entrySchema.parse(step.to));
      } else if ('remove' in step) {
        byId.delete(step.remove.id);
      } else {
        this.dismissals.push({...step.dismiss, id: risingId()});
      }
    }
    this.entries = [...byId.values()];
  }

  acceptAll(taxYear = 2026): void {
    const {matches, duplicates} = this.review(taxYear);
    this.decide([...matches, ...duplicates].flatMap(pair => pair.accept));
  }

  balances(): Record<string, number> {
    return balancesOf(this.entries);
  }
}

/** Debits less credits of the confirmed entries, for each account where that is not zero. */
export function balancesOf(entries: readonly JournalEntry[]): Record<string, number> {
  const totals = new Map<string, number>();
  for (const line of entries.flatMap(({status, lines}) => (status === 'confirmed' ? lines : []))) {
    totals.set(line.accountId, (totals.get(line.accountId) ?? 0) + netDebit(line));
  }
  return Object.fromEntries([...totals].filter(([, yen]) => yen !== 0));
}
