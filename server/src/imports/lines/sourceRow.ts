import type {SourceFacts} from '@choba/core/api/imports';
import type {StatementRow, StatementType} from '@choba/core/imports/statementFile';
import type {JournalEntry} from '@choba/core/records/entry';

/** What a journal file says of an entry, beyond its date and description. */
export type EntryDraft = Pick<JournalEntry, 'counterparty' | 'status' | 'adjustment' | 'lines'>;

/** One transaction of a feed or a file. */
export type SourceRow = SourceFacts & {
  balanceYen: number | null;
  /** The aggregator's id. */
  externalId: string | null;
  /** The id that a file prints. */
  reference: string | null;
  fundedBy: StatementRow['fundedBy'];
  pending: StatementRow['pending'];
  draft: EntryDraft | null;
  /** An older purchase that a card statement lists again. */
  instalment?: boolean;
};

export function sourceRow(known: SourceFacts & Partial<SourceRow>): SourceRow {
  return {
    balanceYen: null,
    externalId: null,
    reference: null,
    fundedBy: null,
    pending: false,
    draft: null,
    ...known,
  };
}

export type RowSource = {
  source: StatementType | 'journalFile';
  /** Null for a journal. */
  accountId: string | null;
  /** A file layout or one consent's feed. Within an origin, a transaction is always worded alike. */
  origin: string;
};

export type Batch = RowSource & {rows: SourceRow[]};

/** A row that Choba has seen. `booked` stays so after the user deletes or merges its entry. */
export type HeldLine = SourceRow &
  RowSource & {
    id: string;
    state: 'booked' | 'setAside';
    was: (SourceFacts & Pick<SourceRow, 'pending'>) | null;
    /** The entry that records the same payment: a journal's for a statement's line, and the reverse. */
    twinId: string | null;
  };

/** A line that has a twin, or an e-money payment that a card or bank statement lists. */
export function isBookedElsewhere({
  fundedBy,
  twinId,
}: Pick<HeldLine, 'fundedBy' | 'twinId'>): boolean {
  return twinId !== null || fundedBy === 'card' || fundedBy === 'bank';
}
