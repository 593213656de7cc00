import type {Alternative, Proposals} from '../api/certificates';
import {groupBy} from '../lists';
import {formatYen} from '../money';
import type {DeductionItem} from '../records/deductionItem';
import type {TaxProfile} from '../records/profile';
import type {WithholdingSlip} from '../records/slip';
import {type Text, text} from '../text';
import {overlapNotes} from './counted';
import {type Earlier, earlierItems, earlierSlips} from './earlierRecords';
import {amountOf, type SlipOrItem} from './topics';

type Records = {items: readonly DeductionItem[]; slips: readonly WithholdingSlip[]};

export type Reviewed<R> = {
  record: R;
  standing: 'new' | 'overlapping' | 'alreadyThere' | 'revised' | 'otherYear';
  /** Whether it starts ticked. An overlapping record does, since counting leaves the overlap out. */
  recommended: boolean;
  /** The id of the record that a revised one takes the place of. Clear it to keep both. */
  replaces: string | null;
  note: Text | null;
};

type Review = {
  items: Reviewed<DeductionItem>[];
  slips: Reviewed<WithholdingSlip>[];
  /** Records that the user already has and that the proposals include, each with the reason. */
  covered: {record: SlipOrItem; note: Text}[];
};

const ALREADY_THERE = text('すでに登録されています', 'You already have this');

function otherYear({taxYear}: SlipOrItem): Text {
  return text(
    `${taxYear}年分です。その年分を開いて、もう一度取り込んでください`,
    `This belongs to ${taxYear}. Open that year and import it again`,
  );
}

function revises(held: SlipOrItem): Text {
  const amount = formatYen(amountOf(held));
  return text(
    `登録済みの内容（${amount}）と金額が異なります。こちらが正しければ、選ぶと置き換えます`,
    `The figures differ from the one that you have (${amount}). If this is right, choose it to replace that`,
  );
}

function verdict<R extends SlipOrItem>(
  record: R,
  taxYear: number,
  earlier: Earlier<R> | undefined,
): Reviewed<R> {
  const left = {record, recommended: false, replaces: null};
  if (record.taxYear !== taxYear) {
    return {...left, standing: 'otherYear', note: otherYear(record)};
  }
  if (!earlier) {
    return {...left, standing: 'new', recommended: true, note: null};
  }
  return earlier.standing === 'revised'
    ? {...left, standing: 'revised', replaces: earlier.record.id, note: revises(earlier.record)}
    : {...left, standing: 'alreadyThere', note: ALREADY_THERE};
}

/** File by file, since one import can bring the same slip or notice in two formats. */
function judge<R extends SlipOrItem>(
  proposed: readonly R[],
  taxYear: number,
  held: R[],
  findEarlier: (proposed: R[], held: R[]) => (Earlier<R> | undefined)[],
): Reviewed<R>[] {
  const earlier = new Map<R, Earlier<R> | undefined>();
  const inYear = proposed.filter(record => record.taxYear === taxYear);
  let known = held;
  for (const file of groupBy(inYear, record => record.documentId).values()) {
    const found = findEarlier(file, known);
    file.forEach((record, n) => earlier.set(record, found[n]));
    known = [...known, ...file.filter(record => !earlier.get(record))];
  }
  return proposed.map(record => verdict(record, taxYear, earlier.get(record)));
}

/** Says how each proposal stands beside what the user has, for the confirmation screen. */
export function reviewProposals(
  proposals: Records,
  {taxYear, fullName}: Pick<TaxProfile, 'taxYear' | 'fullName'>,
  existing: Records,
): Review {
  const heldItems = existing.items.filter(item => item.taxYear === taxYear);
  const heldSlips = existing.slips.filter(slip => slip.taxYear === taxYear);
  const items = judge(proposals.items, taxYear, heldItems, (proposed, held) =>
    earlierItems(proposed, held, fullName),
  );
  const slips = judge(proposals.slips, taxYear, heldSlips, earlierSlips);

  const added = <R>(all: Reviewed<R>[]) => all.flatMap(row => (row.recommended ? row.record : []));
  const before = overlapNotes(heldItems, heldSlips, fullName);
  const after = overlapNotes(
    [...heldItems, ...added(items)],
    [...heldSlips, ...added(slips)],
    fullName,
  );
  const markOverlap = <R extends SlipOrItem>(row: Reviewed<R>): Reviewed<R> => {
    const note = row.recommended && after.get(row.record.id);
    return note ? {...row, standing: 'overlapping', note} : row;
  };
  return {
    items: items.map(markOverlap),
    slips: slips.map(markOverlap),
    covered: [...heldItems, ...heldSlips].flatMap(record => {
      const note = after.get(record.id);
      return note && note.en !== before.get(record.id)?.en ? {record, note} : [];
    }),
  };
}

/** What confirming the ticked rows comes to: records to save, and ids to delete. */
export function confirmedChanges<R extends SlipOrItem>(
  ticked: readonly Reviewed<R>[],
  existing: readonly R[],
): {save: R[]; remove: string[]} {
  const replaced = new Set(ticked.map(row => row.replaces));
  return {
    save: ticked.map(row => row.record).filter(({id}) => !replaced.has(id)),
    remove: existing.map(({id}) => id).filter(id => replaced.has(id)),
  };
}

/** The proposals with the alternatives that the user chose put in. Review them again afterwards. */
export function withAlternatives(proposals: Proposals, chosen: readonly Alternative[]): Proposals {
  const items = proposals.items.flatMap(
    item => chosen.find(({insteadOf}) => insteadOf === item.id)?.items ?? item,
  );
  return {...proposals, items};
}
