import {type Books, yearIn} from '../books/books';
import {affectsProfit} from '../books/chart';
import {type ClosedYear, closeYear} from '../books/closeYear';
import type {FamilyRow} from '../books/closing/familyDeduction';
import type {IsoDate} from '../dates';
import {countedItems} from '../deductions/counted';
import {countedSlips} from '../deductions/slipOverlap';
import {sortBy} from '../lists';
import type {DeductionItem} from '../records/deductionItem';
import type {TaxProfile} from '../records/profile';
import type {WithholdingSlip} from '../records/slip';

/** What a year's books, slips and certificates say. No answer changes it, so it can be kept. */
export type Papers = {
  profile: TaxProfile;
  books: ClosedYear;
  /** Whether the journal holds any income or cost, whatever the mode. */
  hasEntries: boolean;
  /** 事業専従者. On a blue return, someone who was paid no wages is still an ordinary relative. */
  workers: readonly FamilyRow[];
  /** Those that count, the largest first. */
  slips: readonly WithholdingSlip[];
  /** Each cut down to what no other item or slip holds. */
  items: readonly DeductionItem[];
  /** The latest earlier year that the user has open. */
  earlier: Papers | null;
};

/**
 * Takes the slips and items of all years. Their order makes no difference. A caller that has closed
 * the year already can pass it in.
 */
export function gatherPapers(
  books: Books,
  allSlips: readonly WithholdingSlip[],
  allItems: readonly DeductionItem[],
  taxYear: number,
  today: IsoDate,
  closed = closeYear(books, taxYear, today),
): Papers {
  const {profile, totals} = yearIn(books, taxYear);
  const ofYear = <Paper extends {id: string; taxYear: number}>(all: readonly Paper[]) =>
    sortBy(
      all.filter(paper => paper.taxYear === taxYear),
      paper => paper.id,
    );
  const slips = sortBy(ofYear(allSlips), slip => -slip.grossPayYen);
  const items = sortBy(ofYear(allItems), item => item.paidDate ?? item.donationDate ?? '');
  const earlier = books.years.filter(year => year.taxYear < taxYear).at(-1);
  return {
    profile,
    books: closed,
    workers: closed.familyWorkers.filter(row => profile.returnType === 'white' || row.deductedYen),
    hasEntries: totals.lines.some(line => affectsProfit(books.chart.get(line.accountId))),
    slips: countedSlips(slips),
    items: countedItems(items, slips, profile.fullName),
    earlier: earlier ? gatherPapers(books, allSlips, allItems, earlier.taxYear, today) : null,
  };
}

/** Which income the books are. Entries kept in Deductions Only still count, as side work. */
export function booksIncome({profile, hasEntries}: Papers): 'business' | 'sideWork' | null {
  if (profile.mode === 'business') {
    return 'business';
  }
  return profile.mode === 'sideJob' || hasEntries ? 'sideWork' : null;
}

export function papersOfYear(papers: Papers | null, taxYear: number): Papers | null {
  return !papers || papers.profile.taxYear === taxYear
    ? papers
    : papersOfYear(papers.earlier, taxYear);
}
