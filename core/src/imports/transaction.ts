import type {BuiltInId} from '../books/builtInAccounts';
import type {Chart} from '../books/chart';
import type {StatementType} from './statementFile';
import type {JournalEntry, JournalLine} from '../records/entry';
import type {Text} from '../text';

export type Direction = 'in' | 'out';

/** What a statement says of one line. `via` is null for a receipt or a typed entry. */
export type Transaction = {description: string; direction: Direction; via: StatementType | null};

const TRANSFERS = ['cardBill', 'topUp', 'atm', 'ownTransfer'] as const;

/** What a line is. `other` touches only the balance sheet, as a loan does. */
export type Movement =
  (typeof TRANSFERS)[number] | 'purchase' | 'sale' | 'refund' | 'private' | 'other';

/** Money moving between the user's own accounts, which may show on two statements. */
export function isTransfer(movement: Movement): boolean {
  return TRANSFERS.some(transfer => transfer === movement);
}

/** The side of an entry that a statement leaves open. */
export type Posting = Omit<JournalLine, 'side' | 'amountYen'>;

export type Suggestion = {
  posting: Posting;
  movement: Movement;
  basis: 'history' | 'builtIn' | 'guess';
  /** False where the user should look before confirming. */
  sure: boolean;
  reason: Text;
  /** What the user called this payee before. */
  counterparty?: string;
};

const STATEMENT_ROLES: Partial<Record<BuiltInId, StatementType>> = {
  bank: 'bank',
  checking: 'bank',
  card: 'card',
  emoney: 'emoney',
};

/** The kind of statement that accounts of this role have, if any. */
export function statementTypeOf(role: BuiltInId): StatementType | null {
  return STATEMENT_ROLES[role] ?? null;
}

/** The line of an imported entry that stands for the bank, card or e-money account itself. */
function statementLineOf(entry: JournalEntry, chart: Chart): JournalLine | null {
  let first: JournalLine | null = null;
  for (const line of entry.lines) {
    const {role, builtIn} = chart.get(line.accountId);
    if (statementTypeOf(role) === entry.source) {
      if (!builtIn) {
        return line;
      }
      first ??= line;
    }
  }
  return first;
}

/** The statement's line, or the owner's money where points or an outside card paid. */
export function payingLineOf(entry: JournalEntry, chart: Chart): JournalLine | undefined {
  return (
    statementLineOf(entry, chart) ?? entry.lines.find(({accountId}) => accountId === 'ownerFunds')
  );
}

/** An imported entry as its statement had it. Null for any other entry. */
export function transactionOf(entry: JournalEntry, chart: Chart): Transaction | null {
  const {source: via, description} = entry;
  if (via !== 'bank' && via !== 'card' && via !== 'emoney') {
    return null;
  }
  const line = payingLineOf(entry, chart);
  return line ? {description, direction: line.side === 'debit' ? 'in' : 'out', via} : null;
}
