import {balanceChanges} from './balances';
import type {DatedDraft} from './drafts';

const FEE_DESCRIPTION = '決済手数料';

/**
 * A sale counts in full and the fee on it is a cost, so a fee beside an amount becomes a row of its
 * own. The file has to show how the two combine: by a gross and a net column, or by its balances.
 */
export function withFeesApart(drafts: DatedDraft[]): DatedDraft[] {
  const changes = balanceChanges(drafts);
  const isOnTop = drafts.some(
    ({inYen, outYen, feeYen}, index) => feeYen > 0 && changes[index] === inYen - outYen - feeYen,
  );
  return drafts.flatMap(draft => {
    const {grossYen, feeYen} = draft;
    const movedYen = draft.inYen - draft.outYen;
    if (feeYen && grossYen && Math.abs(grossYen - movedYen) === feeYen) {
      return apart(draft, grossYen, grossYen - movedYen);
    }
    return feeYen && isOnTop ? apart(draft, movedYen, feeYen) : draft;
  });
}

function apart(draft: DatedDraft, grossYen: number, feeYen: number): DatedDraft[] {
  return [
    {...draft, inYen: grossYen, outYen: 0, balanceYen: null},
    {...draft, inYen: 0, outYen: feeYen, description: FEE_DESCRIPTION, id: ''},
  ];
}
