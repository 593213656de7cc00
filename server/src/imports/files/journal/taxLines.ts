import {BUILT_IN_ACCOUNTS, type BuiltInId} from '@choba/core/books/builtInAccounts';
import {shareFloor, sumBy} from '@choba/core/money';
import {netDebit, type TaxRate} from '@choba/core/records/entry';
import type {Posting} from './postings';

export const TAX_ACCOUNT = /^仮[払受]消費税等?額?$/;

const RATES = [10, 8] as const;
type Rate = (typeof RATES)[number];

/** The lines that one tax line was charged on. `assumed` is the rate of those with no tax class. */
type Base = {postings: Posting[]; assumed: Rate};

const isRate = (rate: TaxRate | null): rate is Rate => rate === 10 || rate === 8;

export function isTax({line}: Posting): boolean {
  return TAX_ACCOUNT.test(line.account);
}

/** A sale, a cost or an asset, as opposed to the money that paid for it. */
export function isTraded({line: {taxRate, builtInId}}: Posting): boolean {
  return isRate(taxRate) || isRate(builtInId && BUILT_IN_ACCOUNTS[builtInId].defaultTaxRate);
}

export function plus(posting: Posting, yen: number): Posting {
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
export function taxPayment(debitYen: number): Posting {
  return postingTo(debitYen > 0 ? 'taxes' : 'otherIncome', debitYen);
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
export function baseOf(tax: Posting, entry: Posting[]): Base | undefined {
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

export function withTaxJoined(entry: Posting[], tax: Posting): Posting[] {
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
