import {balancedRuns, isBalanced, netDebitOf, type Posting} from './postings';
import {baseOf, isTax, isTraded, plus, taxPayment, withTaxJoined} from './taxLines';

const TAX_DUE = /^未[払収].*消費税/;
/** Where the year's settlement puts the gap between the tax collected and the tax due. */
const SETTLEMENT_GAP = /^(雑収入|雑益|雑損失?|雑費|租税公課)$/;

const withoutTax = (postings: Posting[]) => postings.filter(posting => !isTax(posting));

/**
 * Choba's amounts include the tax. Books kept without it (税抜経理) show it in the tax column or on
 * 仮払消費税 and 仮受消費税 lines, none of which is left. An entry that only moved tax ends empty.
 */
export function taxIncluded(printed: Posting[]): Posting[] {
  const withTaxColumn = (list: Posting[]) => list.map(posting => plus(posting, posting.taxYen));
  const postings = isBalanced(printed) ? printed : withTaxColumn(printed);
  if (!postings.some(isTax) || !isBalanced(postings)) {
    return postings;
  }
  const rest = withoutTax(printed);
  if (!isBalanced(rest) && isBalanced(withTaxColumn(rest))) {
    return withTaxColumn(rest);
  }
  const runs = balancedRuns(postings, ({line}) => line);
  const paid = runs.filter(run => !onlySeparatesTax(run)).flat();
  const isTaxOnPaid = (posting: Posting) => isTax(posting) && baseOf(posting, [...paid, posting]);
  const trades = runs.flatMap(run => {
    if (isSettlement(run)) {
      return settled(run);
    }
    return onlySeparatesTax(run) && !run.some(isTaxOnPaid) ? [] : run;
  });
  return trades.filter(isTax).reduce(withTaxJoined, trades);
}

/** The year-end entry that clears both tax accounts against the tax due. */
function isSettlement(run: Posting[]): boolean {
  const has = (account: RegExp) => run.some(({line}) => account.test(line.account));
  const cleared = run.filter(
    posting =>
      isTax(posting) && posting.line.account.startsWith('仮受') === (posting.line.side === 'debit'),
  );
  const sides = new Set(cleared.map(({line}) => line.side));
  return (
    sides.size + Number(has(TAX_DUE)) >= 2 &&
    withoutTax(run).every(
      posting => SETTLEMENT_GAP.test(posting.line.account) || !isTraded(posting),
    )
  );
}

function settled(run: Posting[]): Posting[] {
  const due = withoutTax(run).filter(({line}) => !SETTLEMENT_GAP.test(line.account));
  return isBalanced(due) ? due : [taxPayment(-netDebitOf(due)), ...due];
}

/** 一括税抜: amounts are entered with their tax, and an entry such as this takes it out again. */
function onlySeparatesTax(run: Posting[]): boolean {
  const onPurchases = run.filter(posting => isTax(posting) === (posting.line.side === 'debit'));
  return run.some(isTax) && withoutTax(run).every(isTraded) && isBalanced(onPurchases);
}
