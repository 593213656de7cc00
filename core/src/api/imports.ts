import {z} from 'zod';
import type {IsoDate} from '../dates';
import type {BalanceCheck} from '../imports/balanceCheck';
import type {Coverage, Period} from '../imports/coverage';
import {
  type JournalReading,
  type LeftOutLine,
  type Proof,
  STATEMENT_TYPES,
  statementChoicesSchema,
  type StatementQuestion,
} from '../imports/statementFile';
import type {AdjustmentKind} from '../records/entry';
import type {Tally} from '../records/statementImport';
import {UNSUPPORTED_YEAR} from '../taxYears';
import {text} from '../text';
import {recordId, taxYear, words} from '../validation';

const statementOptionsSchema = z.object({
  type: z.enum(STATEMENT_TYPES),
  /** The ledger account that the file is from. A preview may leave it open. */
  accountId: recordId.optional(),
  /** In place of `accountId`: the name of an account to add. */
  newAccountName: words(30).min(1).optional(),
  choices: statementChoicesSchema.default({}),
  /** Ignores the answers remembered for this account and layout. */
  askAgain: z.boolean().default(false),
});
export type StatementOptions = z.infer<typeof statementOptionsSchema>;

const journalOptionsSchema = z.object({
  type: z.literal('journal'),
  /** Where each unknown account goes. `keepName` adds it under that account as one of the user's. */
  accounts: z
    .record(words(200), z.object({accountId: recordId, keepName: z.boolean().default(false)}))
    .default({}),
  askAgain: z.boolean().default(false),
});
export type JournalOptions = z.infer<typeof journalOptionsSchema>;

/** The `details` beside the file in `POST /imports/preview`. */
export const importOptionsSchema = z.discriminatedUnion('type', [
  statementOptionsSchema,
  journalOptionsSchema,
]);
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** The `details` in `POST /imports`. A repeat with the same `id` gets the first answer. */
export const importRequestSchema = z.discriminatedUnion('type', [
  statementOptionsSchema.extend({id: z.uuid()}),
  journalOptionsSchema.extend({id: z.uuid()}),
]);
export type ImportRequest = z.infer<typeof importRequestSchema>;

/** `amountYen` is negative for money out. For a journal's entry it is the total of its debits. */
export type SourceFacts = {date: IsoDate; description: string; amountYen: number};

export const PREVIEW_LIMITS = {rows: 5, leftOut: 5_000} as const;

export type FileSummary = {
  kind: 'summary';
  /** The same for all files with the same columns, which share their answers. */
  layout: string;
  count: number;
  period: Period;
  /** For a journal, its debits and its credits. */
  inYen: number;
  outYen: number;
  /** What importing would do. */
  tally: Tally;
  firstRows: SourceFacts[];
  /** Those that need attention come first. */
  leftOut: LeftOutLine[];
  leftOutCount: number;
  proof: Proof | null;
  /** Whether remembered answers were used. */
  remembered: boolean;
  /** The account that already holds these lines. If no account was given, `tally` is for this one. */
  likelyAccountId: string | null;
  journal:
    | (Omit<JournalReading, 'entries' | 'leftOut'> & {
        /** What the file brings itself, so that Choba won't add it again. */
        adjustments: AdjustmentKind[];
      })
    | null;
};

export type FileQuestion = {kind: 'question'; layout: string; question: StatementQuestion};
export type ImportPreview = FileQuestion | FileSummary;

/** `importId` is null where the file held nothing new, and so leaves nothing to undo. */
export type ImportResult = {importId: string | null; tally: Tally};

/** `DELETE /imports/:id`. A line is kept if another file or a feed has it, or a document is attached. */
export type UndoResult = {removed: number; kept: number};

// prettier-ignore
export const LINE_REASONS = {
  yearNotOpen: text('この年分はまだ開いていません', 'Its tax year has not been opened yet'),
  yearLocked: text('この年分は申告済みでロックされています', 'Its tax year is filed and locked'),
  yearUnsupported: UNSUPPORTED_YEAR,
  ready: text('年分が開いたので登録できます', 'Its tax year is now open, so it can be booked'),
  paidElsewhere: text('カードか銀行口座で支払われているので、そちらの明細から記帳します。その明細を取り込まない場合は登録してください', 'A card or bank account paid for it, so it is booked from that statement. Book it here if you do not import that one'),
  inJournal: text('取り込んだ仕訳帳に、同じ日の同じ金額の取引があります。別の取引なら登録してください', 'The journal that you imported has this amount on this day. Book it if it is another transaction'),
  inStatement: text('取り込んだ明細に、同じ日の同じ金額の取引があります。別の取引なら登録してください', 'A statement that you imported has this amount on this day. Book it if it is another transaction'),
  removed: text('削除したか、ほかの仕訳とまとめました', 'You deleted it or merged it with another entry'),
  cancelled: text('金融機関がこの取引を取り消しました', 'The institution cancelled this transaction'),
  changed: text('取り込んだあとに金融機関が内容を変更しました', 'The institution changed it after it was imported'),
};
export type LineReason = keyof typeof LINE_REASONS;

export const LINES_PAGE_SIZE = 500;

/** The query of `GET /imported-lines`. `changed` lists those that wait in To review again. */
export const linesQuerySchema = z.object({
  list: z.enum(['setAside', 'removed', 'changed']),
  offset: z.coerce.number().int().min(0).default(0),
});
export type LinesQuery = z.infer<typeof linesQuerySchema>;

export type ImportedLine = SourceFacts & {
  /** Also the id of its entry, for as long as it has one. */
  id: string;
  accountId: string | null;
  reason: LineReason;
  canBook: boolean;
  /** What the institution said before it changed the line. */
  was: SourceFacts | null;
};

/** A year that is open or can be opened, and how many set-aside lines wait for it. */
export type WaitingYear = {taxYear: number; lineCount: number};

/** Newest first. `total` and `waitingYears` cover every page. */
export type LinesPage = {lines: ImportedLine[]; total: number; waitingYears: WaitingYear[]};

/** `POST /imported-lines/book`: restores or books the lines named, or all that wait for a year. */
export const bookLinesSchema = z.union([
  z.object({ids: z.array(recordId).min(1).max(LINES_PAGE_SIZE)}),
  z.object({taxYear}),
]);
export type BookLinesRequest = z.infer<typeof bookLinesSchema>;
export type BookLinesResult = {booked: number};

/** `GET /account-checks?taxYear=` gives one for each account that has a feed or a statement. */
export type AccountCheck = {accountId: string; coverage: Coverage; balance: BalanceCheck};
export type AccountChecks = {checks: AccountCheck[]; setAsideCount: number};
