import type {ItemTopic} from '../../deductions/topics';
import type {Place} from '../../place';
import type {ItemKind} from '../../records/deductionItem';
import {type Text, text} from '../../text';
import type {TypedIncomeKind} from '../inputs/amounts';
import type {Answers, QuestionKey} from '../inputs/answers';

/** A form that a question leads to. Without an `id`, it adds a record. */
export type Form =
  | {name: 'slip' | 'relative'; id?: string}
  | {name: 'item'; kind: ItemKind; id?: string; countSeparately?: boolean}
  | {name: 'income'; kind: TypedIncomeKind; id?: string}
  | {name: 'allItems'; topic: ItemTopic}
  | {name: 'entry' | 'salesEntries'}
  | {name: 'spouse' | 'healthCheck' | 'housingLoan' | 'casualty' | 'prepaid' | 'losses'};

export type DetailRow = {
  title: Text;
  note?: Text;
  amountYen?: number;
  /** What the row still lacks. */
  gap?: Text;
  form: Form;
};

/** What a yes has to be backed by. */
export type Detail = {
  rows: DetailRow[];
  /** What to say while there is no row. */
  needed: Text;
  add?: {label: Text; form: Form};
};

export type Question = {
  key: QuestionKey;
  ask: Text;
  /** What counts, and which paper holds the answer. */
  help: Text;
  /** Sees only the answers above it. A no must never be what brings a question up. */
  when?(earlier: Answers): unknown;
  /** The answer until the filer changes it. */
  known?: {answer: boolean; source: Text};
  /** The filer's records make it a yes. It shows under this heading instead of being asked. */
  settledAs?: Text;
  detail?: Detail;
  /** A no is not the usual answer, so "no to all the rest" leaves this one open. */
  deliberate?: boolean;
  /** The answer with which Choba cannot file. With no `fix` in the app, the filer goes elsewhere. */
  blocks?: {on: boolean; reason: Text; fix?: Place};
};

export const FROM_FINDER = text('モード診断の回答から', 'From your Mode Finder answers');
export const FROM_SLIP = text('源泉徴収票から', 'From your withholding slip');
export const FROM_LAST_YEAR = text('前の年の申告から', 'From your earlier return');

export function knownFrom(source: Text, answer: boolean | null | undefined): Question['known'] {
  return typeof answer === 'boolean' ? {answer, source} : undefined;
}

/** For a paper that can show a yes but whose silence is not a no. */
export function yesFrom(source: Text, shown: unknown): Question['known'] {
  return knownFrom(source, shown ? true : null);
}

/** Whatever is recorded counts, so once there is a row the question is no longer open. */
export function backedBy(topic: Text, detail: Detail): Pick<Question, 'detail' | 'settledAs'> {
  return {detail, settledAs: detail.rows.length > 0 ? topic : undefined};
}

export function notCovered(ja: string, en: string): Question['blocks'] {
  const reason = text(
    `帳場は${ja}に対応していません。国税庁の「確定申告書等作成コーナー」か税務署で申告してください。ここで集計した金額はそのまま使えます。`,
    `Choba does not file ${en}. File on the National Tax Agency’s return site (確定申告書等作成コーナー) or at your tax office, with the totals worked out here.`,
  );
  return {on: true, reason};
}
