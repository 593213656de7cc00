import {type Figure, nonZero} from '../../figure';
import {sortBy} from '../../lists';
import type {Text} from '../../text';
import {type Comparison, costYen} from './comparison';
import type {ComputedTax} from './compute';

/** The tax to pay or the refund, as an amount without a sign under the name that fits. */
export function payableOf({settlement: {payable}}: ComputedTax): Figure {
  return {...payable, amountYen: Math.abs(payable.amountYen)};
}

/** The lines of 第一表 that lead to `payableOf`, leaving out those that do not apply. */
export function linesOf({sales, schedule, settlement}: ComputedTax): Figure[] {
  const {additions, national, local} = settlement;
  return [
    sales.taxBase.total,
    sales.salesTax.total,
    ...nonZero(additions.total),
    schedule.credit.total,
    ...nonZero(sales.returnsTax.total, sales.badDebtTax.total),
    national.forYear,
    local.forYear,
    ...nonZero(national.interim, local.interim),
  ];
}

/** What the chosen method saves against the next best that is open. Null if it saves nothing. */
export function savingOf({methods, chosen}: Comparison): {against: Text; yen: number} | null {
  const others = methods.flatMap(({status, name, tax}) =>
    chosen && status === 'open' && tax && tax !== chosen
      ? {against: name, yen: costYen(tax) - costYen(chosen)}
      : [],
  );
  const [least] = sortBy(others, other => other.yen);
  return least && least.yen > 0 ? least : null;
}
