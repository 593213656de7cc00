import {sortBy} from '../lists';
import type {JournalEntry, JournalLine} from '../records/entry';
import {type Account, growthOf} from './chart';
import type {DerivedEntry} from './closing/derivedEntry';

export type LedgerRow = {
  entry: JournalEntry;
  line: JournalLine;
  /** 相手科目. Null when there are several, which a ledger prints as 諸口. */
  otherAccountId: string | null;
  balanceYen: number;
};

function placeInDay({adjustment}: JournalEntry): number {
  if (adjustment === 'opening') {
    return 0;
  }
  return adjustment ? 2 : 1;
}

/** 仕訳帳: a year's confirmed and derived entries by date, in the same order on every device. */
export function journalBook(
  entries: readonly JournalEntry[],
  derived: readonly DerivedEntry[],
): JournalEntry[] {
  const confirmed = sortBy(
    entries.filter(entry => entry.status === 'confirmed'),
    entry => entry.id,
  );
  return sortBy([...confirmed, ...derived], entry => entry.date + placeInDay(entry));
}

/** 総勘定元帳: one account's lines in a `journalBook`, each with the balance after it. */
export function ledgerOf(account: Account, journal: readonly JournalEntry[]): LedgerRow[] {
  const rows: LedgerRow[] = [];
  let balanceYen = 0;
  for (const entry of journal) {
    for (const line of entry.lines) {
      if (line.accountId === account.id) {
        const opposite = entry.lines.filter(other => other.side !== line.side);
        const [otherAccountId = null, another] = new Set(opposite.map(other => other.accountId));
        balanceYen += growthOf(account, line);
        rows.push({entry, line, otherAccountId: another ? null : otherAccountId, balanceYen});
      }
    }
  }
  return rows;
}
