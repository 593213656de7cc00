import {groupBy, sortBy} from '../lists';
import {formatYen} from '../money';
import type {DeductionItem} from '../records/deductionItem';
import type {WithholdingSlip} from '../records/slip';
import {type Text, text} from '../text';
import {FROM_BOOKS, subjectOf} from './importKey';
import {comparables, dateOf, samePayment, takeMatch} from './likeness';
import {coverByNotice} from './noticeOverlap';
import {patientOf} from './patients';
import {countedSlips, coverBySlips} from './slipOverlap';
import type {Tally} from './tally';

// Overlap is worked out from one year's records whenever they are counted, and never stored. So
// the order of arrival cannot matter, and deleting one paper brings the other back.

/** Best evidence first: a donation site's certificate, any other file, then typing or a photo. */
function evidenceRank({source, importKey}: DeductionItem): number {
  return source === 'hometownSite' ? 0 : importKey ? 1 : 2;
}

const isFromBooks = ({importKey}: DeductionItem) => subjectOf(importKey) === FROM_BOOKS;

/** A total from the journal stands in only until the scheme's own figure is entered. */
function coverBookedTotals(tallies: readonly Tally[]): void {
  for (const tally of tallies.filter(({item}) => isFromBooks(item) && !item.countSeparately)) {
    const {kind, scheme} = tally.item;
    const isReplaced = tallies.some(
      ({item, coveredBy}) =>
        item !== tally.item &&
        !coveredBy &&
        item.kind === kind &&
        (item.scheme ?? scheme) === scheme,
    );
    if (isReplaced) {
      tally.amountYen = 0;
      tally.coveredBy = 'sameScheme';
    }
  }
}

/** A payment seen on papers of different ranks counts once. Twins of one rank are two payments. */
function coverCopies(tallies: readonly Tally[]): void {
  const payments = sortBy(
    tallies.filter(({item}) => !item.notice && !item.countSeparately && !isFromBooks(item)),
    ({item}) => `${evidenceRank(item)} ${dateOf(item) ?? 'undated'} ${item.id}`,
  );
  for (const alike of groupBy(payments, ({item}) => item.amountYen).values()) {
    let better: Tally[] = [];
    for (const rank of groupBy(alike, ({item}) => evidenceRank(item)).values()) {
      const unpaired = [...better];
      for (const copy of rank) {
        const original = takeMatch(unpaired, each => samePayment(each, copy));
        if (original) {
          original.reimbursedYen = Math.max(original.reimbursedYen, copy.reimbursedYen);
          copy.amountYen = 0;
          copy.coveredBy = 'certificate';
        }
      }
      better = [...better, ...rank.filter(tally => !tally.coveredBy)];
    }
  }
}

function tallyItems(
  items: readonly DeductionItem[],
  slips: readonly WithholdingSlip[],
  filerName: string,
): Tally[] {
  const tallies = comparables(items, filerName).map((each): Tally => {
    const {amountYen, reimbursedYen} = each.item;
    return {...each, amountYen, reimbursedYen, coveredBy: null};
  });
  const spouseName = slips.map(slip => slip.spouse?.name).find(Boolean) ?? '';
  coverBookedTotals(tallies);
  coverCopies(tallies);
  coverByNotice(tallies, patientOf(spouseName, filerName));
  coverBySlips(tallies, slips);
  return tallies;
}

/**
 * One year's items as the return counts them: each cut down to what no other item or slip holds,
 * with a reimbursement no greater than that. Their premiums add to those on the slips.
 */
export function countedItems(
  items: readonly DeductionItem[],
  slips: readonly WithholdingSlip[],
  filerName: string,
): DeductionItem[] {
  return tallyItems(items, slips, filerName)
    .filter(({amountYen}) => amountYen > 0)
    .map(({item, amountYen, reimbursedYen}) => ({
      ...item,
      amountYen,
      reimbursedYen: Math.min(reimbursedYen, amountYen),
    }));
}

const COVERS = {
  notice: text('医療費通知', 'the insurer’s notice'),
  certificate: text('取り込んだ証明書や明細', 'an imported certificate or list'),
  sameScheme: text('同じ種類のほかの入力', 'your other entry for this scheme'),
  slip: text('源泉徴収票（年末調整）', 'the year-end adjustment on your slip'),
};

const FOLDED = text(
  '転職先の源泉徴収票に前職分として含まれているため、二重には数えません',
  'Your later employer’s slip includes this job, so it is not counted again',
);

/** By id, why each of one year's items and slips that does not count in full does not. */
export function overlapNotes(
  items: readonly DeductionItem[],
  slips: readonly WithholdingSlip[],
  filerName: string,
): Map<string, Text> {
  const counted = countedSlips(slips);
  const notes = new Map(slips.filter(slip => !counted.includes(slip)).map(({id}) => [id, FOLDED]));
  for (const {item, amountYen, coveredBy} of tallyItems(items, slips, filerName)) {
    if (coveredBy) {
      const covered = formatYen(item.amountYen - amountYen);
      const {ja, en} = COVERS[coveredBy];
      notes.set(
        item.id,
        text(
          `${covered}は${ja}に含まれているため、二重には数えません`,
          `${covered} of this is already in ${en}, so it is not counted again`,
        ),
      );
    }
  }
  return notes;
}
