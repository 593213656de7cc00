import {z} from 'zod';
import type {BuiltInId} from '../books/builtInAccounts';
import type {IsoDate} from '../dates';
import type {JournalEntry, JournalLine, TaxRate} from '../records/entry';
import {type Text, text} from '../text';
import {taxYear, words} from '../validation';

export const STATEMENT_TYPES = ['bank', 'card', 'emoney'] as const;
export type StatementType = (typeof STATEMENT_TYPES)[number];

/** `lines` leaves room for titles and notes around 100,000 transactions. */
export const FILE_LIMITS = {
  lines: 120_000,
  lineLength: 20_000,
  columns: 200,
  cellLength: 5_000,
} as const;

const columnIndex = z.int().min(0).max(FILE_LIMITS.columns);

/** Answers that hold for every file of one layout, and so can be remembered. */
export const layoutChoicesSchema = z.object({
  amountColumn: columnIndex.optional(),
  /** Of two unnamed columns that take turns, the one that holds money going out. */
  outColumn: columnIndex.optional(),
  dateOrder: z.enum(['ymd', 'mdy', 'dmy']).optional(),
  spendingSign: z.enum(['positive', 'negative']).optional(),
  /** Which way the money moves, by the file's own word for a kind of transaction. */
  directions: z.record(words(100), z.enum(['in', 'out'])).optional(),
});
export type LayoutChoices = z.infer<typeof layoutChoicesSchema>;

export const statementChoicesSchema = layoutChoicesSchema.extend({
  /** The year of the newest row, for a file that prints none. It holds for that file alone. */
  year: taxYear.optional(),
  /** The account to read, where a household app's export mixes several. */
  account: words(100).optional(),
});
export type StatementChoices = z.infer<typeof statementChoicesSchema>;

export function withAnswer(choices: StatementChoices, answer: StatementChoices): StatementChoices {
  const directions = answer.directions && {...choices.directions, ...answer.directions};
  return {...choices, ...answer, ...(directions && {directions})};
}

/** Add the chosen option's `answer` with `withAnswer`, and read the file again. */
export type StatementQuestion = {
  about: keyof StatementChoices;
  wording: Text;
  options: {label: Text; answer: StatementChoices}[];
};

export type StatementRow = {
  /** Counted from 1, as a spreadsheet numbers its rows. */
  line: number;
  date: IsoDate;
  description: string;
  /** One of the two is above zero and the other is zero. A card purchase is out, at its full price. */
  inYen: number;
  outYen: number;
  /** The account's balance after this row. */
  balanceYen: number | null;
  /** The institution's own id, given only where it is long and no two rows share it. */
  sourceId: string | null;
  /** Paid in instalments, by リボ or from a bonus, so later statements may list it again. */
  instalment: boolean;
  /** Marked 未確定, so it may be listed again with another wording, date or amount. */
  pending: boolean;
  /** What an e-money payment or refund went through, where that was not the e-money's own balance. */
  fundedBy: 'card' | 'bank' | 'points' | null;
  /** The part of an e-money payment that points covered, where they covered only a part. */
  pointsYen?: number;
};

// prettier-ignore
export const LEFT_OUT_REASONS = {
  heading: text('見出しの行です', 'A title or heading'),
  note: text('金額のない行です', 'A line with no amount'),
  total: text('合計や残高の行です', 'A total or a balance'),
  points: text('ポイントの増減で、お金は動いていません', 'Points only: no money moved'),
  cardBill: text('カード代金の支払いです。銀行の明細から記帳します', 'A payment of the card bill, which is booked from the bank statement'),
  notCompleted: text('成立しなかった取引です', 'A transaction that did not go through'),
  otherAccount: text('ほかの口座の取引です', 'A transaction of another account'),
  taxTransfer: text('消費税を分けるだけの仕訳です。帳場は税込で記帳するので要りません', 'It only separates consumption tax, which Choba keeps in each amount'),
  interest: text('分割・リボなどの手数料です。買い物の代金だけを取り込むので、仕事の買い物なら手数料は手で登録してください', 'Interest or a fee. Only the price is imported, so add this by hand if the purchase was for work'),
  laterInstalment: text('前に買ったものの分割払いです。買った月の明細を取り込まない場合は、手で登録してください', 'An instalment on an earlier purchase. Add that by hand unless you import the statement that lists it'),
  otherTable: text('明細とは別の表にある行です。取引であれば手で登録してください', 'It is in a table apart from the statement. If it is a transaction, add it by hand'),
  otherColumn: text('入金か出金か分からない列に金額があります。取引であれば手で登録してください', 'Its amount is in a column that does not say in or out. If it is a transaction, add it by hand'),
  badDate: text('日付を読み取れません', 'Its date cannot be read'),
  badAmount: text('金額を円で読み取れません', 'Its amount cannot be read as yen'),
  badShape: text('列の数が見出しと合いません', 'Its cells do not line up with the headings'),
  noAccount: text('勘定科目のない金額があります', 'It has an amount with no account'),
  unbalanced: text('仕訳の左右の金額が一致しません', 'The two sides of its entry differ'),
  tooManyLines: text('1つの仕訳の行数が多すぎます', 'It has too many lines for one entry'),
};
export type LeftOutReason = keyof typeof LEFT_OUT_REASONS;

export type LeftOutLine = {line: number; reason: LeftOutReason; content: string};

const HARMLESS: readonly LeftOutReason[] = [
  'heading',
  'note',
  'total',
  'points',
  'cardBill',
  'notCompleted',
  'otherAccount',
  'taxTransfer',
];

/** Whether the line may be a real transaction, which the user has to mend or enter by hand. */
export function needsAttention({reason}: LeftOutLine): boolean {
  return !HARMLESS.includes(reason);
}

/** How far the rows are from the balance or the total that the file itself states on `line`. */
export type Proof = {by: 'balances' | 'total'; line: number; gapYen: number};

/** `layout` is the same for all files with the same columns: the key for `LayoutChoices`. */
export type StatementReading =
  | {kind: 'question'; layout: string; question: StatementQuestion}
  | {
      kind: 'rows';
      layout: string;
      /** Oldest first, and within a day in the order in which they happened. */
      rows: StatementRow[];
      leftOut: LeftOutLine[];
      /** Null where the file states nothing to check the rows against. */
      proof: Proof | null;
    };

export type JournalFileLine = Omit<JournalLine, 'accountId' | 'taxRate'> & {
  /** 勘定科目, as the file names it. */
  account: string;
  /** 補助科目. In Choba's own file, an account that the user added under `account`. */
  subAccount: string;
  /** Null where the name is one of `unknownAccounts`. */
  builtInId: BuiltInId | null;
  /** Null where the file gives no tax class or an unknown one: the account's default applies. */
  taxRate: TaxRate | null;
};

/** Balanced, and within the limits of `entrySchema`. */
export type JournalFileEntry = Pick<
  JournalEntry,
  'date' | 'description' | 'counterparty' | 'status' | 'adjustment'
> & {line: number; lines: JournalFileLine[]};

export type JournalReading = {
  format: 'choba' | 'moneyForward' | 'freee' | 'yayoi' | 'other';
  entries: JournalFileEntry[];
  /** Account names for the user to map. */
  unknownAccounts: string[];
  /** Tax classes that no `TaxRate` stands for. Entries that use one have the status `toReview`. */
  unknownTaxClasses: string[];
  /** The books were kept without consumption tax (税抜経理), and the entries now include it. */
  taxExclusive: boolean;
  /** A list of sales and purchases (freee's 取引), which lacks transfers, opening balances and 振替伝票. */
  dealsOnly: boolean;
  leftOut: LeftOutLine[];
};
