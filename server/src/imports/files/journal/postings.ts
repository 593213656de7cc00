import type {JournalFileLine} from '@choba/core/imports/statementFile';
import {sumBy} from '@choba/core/money';
import {netDebit} from '@choba/core/records/entry';

/** One side of one line of the file. */
export type Posting = {
  line: JournalFileLine;
  taxYen: number;
  taxClass: string;
  /** The file printed its amount without consumption tax. */
  taxAdded?: boolean;
  /** It holds tax whose place the file did not show, so the user has to review it. */
  guessed?: boolean;
};

const CLEARING_ACCOUNT = /^(諸口|複合)$/;

export function netDebitOf(postings: readonly Posting[]): number {
  return sumBy(postings, ({line}) => netDebit(line));
}

export function isBalanced(postings: readonly Posting[]): boolean {
  return netDebitOf(postings) === 0;
}

/** Cuts an entry wherever its debits and credits so far agree. */
export function balancedRuns<T>(items: readonly T[], lineOf: (item: T) => JournalFileLine): T[][] {
  const runs: T[][] = [];
  let openYen = 0;
  for (const item of items) {
    if (openYen === 0) {
      runs.push([]);
    }
    runs.at(-1)?.push(item);
    openYen += netDebit(lineOf(item));
  }
  return runs;
}

/** 諸口 only joins the lines of a compound entry, and is no account. */
export function withoutClearing(postings: Posting[]): Posting[] {
  const isClearing = ({line}: Posting) => CLEARING_ACCOUNT.test(line.account);
  return isBalanced(postings.filter(isClearing))
    ? postings.filter(posting => !isClearing(posting))
    : postings;
}
