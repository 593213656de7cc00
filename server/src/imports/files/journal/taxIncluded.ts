import {BUILT_IN_ACCOUNTS, type BuiltInId} from '@choba/core/books/builtInAccounts';
import {shareFloor, sumBy} from '@choba/core/money';
import {netDebit, type TaxRate} from '@choba/core/records/entry';
import {balancedRuns, isBalanced, netDebitOf, type Posting} from './postings';

export const TAX_ACCOUNT = /^仮[払受]消費税等?額?$/;
const TAX_DUE = /^未[払収].*消費税/;
/** Where the year's settlement puts the gap between the tax collected and the tax due. */
const SETTLEMENT_GAP = /^(雑収入|雑益|雑損失?|雑費|租税公課)$/;

const RATES = [10, 8] as const;
type Rate = (typeof RATES)[number];

/** The lines that one tax line was charged on. `assumed` is the rate of those with no tax class. */
type Base = {postings: Posting[]; assumed: Rate};

const isRate = (rate: TaxRate | null): rate is Rate => rate === 10 || rate === 8;
const isTax = ({line}: Posting) => TAX_ACCOUNT.test(line.account);
const withoutTax = (postings: Posting[]) => postings.filter(posting => !isTax(posting));

/** A sale, a cost or an asset, as opposed to the money that paid for it. */
function isTraded({line: {taxRate, builtInId}}: Posting): boolean {
  return isRate(taxRate) || isRate(builtInId && BUILT_IN_ACCOUNTS[builtInId].defaultTaxRate);
}

function plus(posting: Posting, yen: number): Posting {
  const line = {...posting.line, amountYen: posting.line.amountYen + yen};
  return {...posting, line, taxAdded: yen > 0};
}

function postingTo(builtInId: BuiltInId, debitYen: number): Posting {
  return {
    line: {
      account: BUILT_IN_ACCOUNTS[builtInId].name.ja,
      subAccount: '',
      builtInId,
      side: debitYen > 0 ? 'debit' : 'credit',
      amountYen: Math.abs(debitYen),
      taxRate: 'outOfScope',
    },
    taxYen: 0,
    taxClass: '',
  };
}

/** With the tax in every amount, what is paid to the tax office is a cost and a refund is income. */
function taxPayment(debitYen: number): Posting {
  return postingTo(debitYen > 0 ? 'taxes' : 'otherIncome', debitYen);
}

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

function mayBear(tax: Posting): (posting: Posting) => boolean {
  return posting => {
    const {side, taxRate, builtInId} = posting.line;
    const taxable = taxRate === null ? !builtInId || isTraded(posting) : isRate(taxRate);
    return taxable && side === tax.line.side && !isTax(posting) && !posting.taxAdded;
  };
}

/** The tax on a line, in hundredths of a yen. */
function weightOf({line}: Posting, assumed: Rate): number {
  return line.amountYen * (isRate(line.taxRate) ? line.taxRate : assumed);
}

/** The lines whose tax comes to this one, give or take each line's rounding. The nearest above wins. */
function baseOf(tax: Posting, entry: Posting[]): Base | undefined {
  const all = entry.filter(mayBear(tax));
  const above = entry.slice(0, entry.indexOf(tax)).filter(mayBear(tax));
  const groups = [
    ...[...above.toReversed(), ...all.slice(above.length)].map(posting => [posting]),
    above,
    ...RATES.map(rate => all.filter(({line}) => line.taxRate === rate)),
    all,
  ];
  return RATES.flatMap(assumed => groups.map(postings => ({postings, assumed}))).find(
    ({postings, assumed}) => {
      const expectedYen = sumBy(postings, posting => weightOf(posting, assumed)) / 100;
      return Math.abs(expectedYen - tax.line.amountYen) < postings.length + 1;
    },
  );
}

function withTaxJoined(entry: Posting[], tax: Posting): Posting[] {
  const base = baseOf(tax, entry);
  const {postings, assumed} = base ?? {postings: entry.filter(mayBear(tax)), assumed: RATES[0]};
  if (postings.length === 0) {
    const yen = netDebit(tax.line);
    const carriedForward = entry.some(({line}) => line.builtInId === 'capital');
    const instead = carriedForward
      ? postingTo('capital', yen)
      : {...taxPayment(yen), guessed: true};
    return entry.with(entry.indexOf(tax), instead);
  }
  let leftYen = tax.line.amountYen;
  let leftWeight = sumBy(postings, posting => weightOf(posting, assumed));
  return entry
    .filter(posting => posting !== tax)
    .map(posting => {
      if (!postings.includes(posting)) {
        return posting;
      }
      const weight = weightOf(posting, assumed);
      const yen = shareFloor(leftYen, weight, leftWeight);
      leftYen -= yen;
      leftWeight -= weight;
      const taxRate = base && !posting.taxClass ? assumed : posting.line.taxRate;
      return plus({...posting, line: {...posting.line, taxRate}, guessed: !base}, yen);
    });
}
