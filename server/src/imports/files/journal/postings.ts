import type {JournalFileLine} from '@choba/core/imports/statementFile';
import {sumBy} from '@choba/core/money';

/** One side of one line of the file. */
export type Posting = {line: JournalFileLine; taxYen: number; taxClass: string};

const CLEARING_ACCOUNT = /^(諸口|複合)$/;
const TAX_ACCOUNT = /^仮[払受]消費税等?$/;

export function isBalanced(postings: readonly Posting[]): boolean {
  return (
    sumBy(postings, ({line}) => (line.side === 'debit' ? line.amountYen : -line.amountYen)) === 0
  );
}

/** 諸口 only joins the lines of a compound entry, and is no account. */
export function withoutClearing(postings: Posting[]): Posting[] {
  const isClearing = ({line}: Posting) => CLEARING_ACCOUNT.test(line.account);
  return isBalanced(postings.filter(isClearing))
    ? postings.filter(posting => !isClearing(posting))
    : postings;
}

function plus(posting: Posting, yen: number): Posting {
  return {...posting, line: {...posting.line, amountYen: posting.line.amountYen + yen}};
}

/**
 * Choba's amounts include the tax. Books kept without it (税抜経理) show it in the tax column or on
 * a line of its own. A tax line that belongs to no other line stays, for the user to map.
 */
export function taxIncluded(postings: Posting[]): Posting[] {
  const withTaxColumn = (list: Posting[]) => list.map(posting => plus(posting, posting.taxYen));
  if (!isBalanced(postings)) {
    return withTaxColumn(postings);
  }
  const rest = postings.filter(({line}) => !TAX_ACCOUNT.test(line.account));
  if (rest.length === postings.length) {
    return postings;
  }
  if (rest.length > 0 && !isBalanced(rest) && isBalanced(withTaxColumn(rest))) {
    return withTaxColumn(rest);
  }
  const merged: Posting[] = [];
  for (const posting of postings) {
    const owner =
      TAX_ACCOUNT.test(posting.line.account) &&
      merged.findLast(({line}) => isTaxOn(line, posting.line));
    if (owner) {
      merged[merged.indexOf(owner)] = plus(owner, posting.line.amountYen);
    } else {
      merged.push(posting);
    }
  }
  return merged;
}

function isTaxOn({side, taxRate, amountYen}: JournalFileLine, tax: JournalFileLine): boolean {
  return (
    side === tax.side &&
    (taxRate === 10 || taxRate === 8) &&
    Math.abs((amountYen * taxRate) / 100 - tax.amountYen) < 2
  );
}
