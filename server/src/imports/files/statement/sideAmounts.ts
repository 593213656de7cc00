import {balanceChanges} from './balances';
import type {DatedDraft} from './drafts';

const FEE = '決済手数料';
const DISCOUNT = '請求時割引';

/**
 * A sale or a purchase counts in full, as on its invoice or receipt, so a fee or a discount beside
 * it becomes a row of its own. The file has to show how the two combine: by printing the amount
 * both before and after, or by its balances.
 */
export function withSideAmountsApart(drafts: DatedDraft[]): DatedDraft[] {
  const changes = balanceChanges(drafts);
  const isOnTop = drafts.some(
    ({inYen, outYen, feeYen}, index) => feeYen > 0 && changes[index] === inYen - outYen - feeYen,
  );
  return drafts.flatMap(draft => {
    const {grossYen, feeYen, discountYen} = draft;
    const movedYen = draft.inYen - draft.outYen;
    if (discountYen) {
      return apart(draft, movedYen, DISCOUNT, -Math.sign(movedYen) * discountYen);
    }
    if (feeYen && grossYen && Math.abs(grossYen - movedYen) === feeYen) {
      return apart(draft, grossYen, FEE, movedYen - grossYen);
    }
    return feeYen && isOnTop ? apart(draft, movedYen, FEE, -feeYen) : draft;
  });
}

/** Money out is negative in both amounts. */
function apart(
  draft: DatedDraft,
  fullYen: number,
  description: string,
  sideYen: number,
): DatedDraft[] {
  return [
    {...draft, inYen: fullYen, outYen: 0, balanceYen: null},
    {...draft, inYen: sideYen, outYen: 0, description, id: ''},
  ];
}
