import {type Figure, nonZero} from '../figure';
import type {IncomeTax} from '../tax/income/compute';
import {steps} from '../tax/income/explain';
import {type Text, text} from '../text';

/** A part of the return: the lines that apply to this filer, and what they come to. */
type OutlinePart = {
  id: 'income' | 'deductions' | 'tax';
  title: Text;
  lines: readonly Figure[];
  result: Figure;
};

const MINUS_IS_REFUND = text(
  'マイナスは納めすぎた税金で、この分が戻ります。',
  'A minus means that you have paid too much, and it comes back.',
);

/** The refund or the tax to pay, as an amount without a sign under the name that fits. */
export function balanceOf({tax: {balance, declared, prepaid}}: IncomeTax): Figure {
  const refund = balance.amountYen < 0;
  // With nothing prepaid, the balance only repeats the line before it.
  const figure = prepaid.amountYen === 0 ? declared : balance;
  return {
    ...figure,
    how: steps(figure.how, refund && MINUS_IS_REFUND),
    label: refund ? text('戻る税金（還付）', 'Refund') : text('納める税金', 'Tax to pay'),
    amountYen: Math.abs(balance.amountYen),
  };
}

/** The return from top to bottom, in the order of 第一表. */
export function outlineOf(computed: IncomeTax): OutlinePart[] {
  const {incomes, deductions, tax} = computed;
  return [
    {
      id: 'income',
      title: text('所得', 'Your income'),
      lines: [
        ...(incomes.aggregate.parts ?? []),
        ...nonZero(incomes.losses.deducted, incomes.losses.netLoss),
      ],
      result: incomes.total,
    },
    {
      id: 'deductions',
      title: text('所得から引く控除', 'Your deductions'),
      lines: deductions.total.parts ?? [],
      result: deductions.total,
    },
    {
      id: 'tax',
      title: text('税金の計算', 'Your tax'),
      lines: [
        tax.taxableIncome,
        tax.computed,
        ...nonZero(tax.dividendCredit),
        ...(tax.housingCredit.parts?.length ? [tax.housingCredit] : []),
        ...nonZero(tax.donationCredits, tax.fixedReduction, tax.surtax),
        tax.total,
        ...nonZero(tax.withheld, tax.prepaid),
      ],
      result: balanceOf(computed),
    },
  ];
}
