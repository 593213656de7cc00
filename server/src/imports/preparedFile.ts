import type {FileSummary} from '@choba/core/api/imports';
import type {LeftOutLine} from '@choba/core/imports/statementFile';
import type {LedgerAccount} from '@choba/core/records/account';
import type {Refusal} from '@choba/core/refusal';
import type {Batch, HeldLine} from './lines/sourceRow';

/** A statement or a journal, read and set against the user's chart. Its `origin` is its layout. */
export type PreparedFile = Pick<
  FileSummary,
  'proof' | 'remembered' | 'likelyAccountId' | 'journal'
> & {
  kind: 'prepared';
  batch: Batch;
  /** What a preview calls a row that has no description. */
  nameAt?(place: number): string;
  alsoHeld: HeldLine[];
  leftOut: LeftOutLine[];
  newAccounts: LedgerAccount[];
  /** To remember for the account's next file of this layout. */
  answers: object;
  /** What the user has yet to decide. It stops an import, but not a preview. */
  undecided: Refusal | null;
};
