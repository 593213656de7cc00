import type {Figure} from '../../../figure';
import {clamp, formatYen as yen, shareFloor} from '../../../money';
import {text} from '../../../text';
import {heading, line, none, steps} from '../explain';
import type {IncomeTaxRules} from '../rules/types';

const DIVIDEND_CREDIT = heading('配当控除', 'Dividend credit', '所得税法 第92条');

export function dividendCredit(dividends: Figure, taxable: Figure, rules: IncomeTaxRules): Figure {
  if (dividends.amountYen === 0) {
    return none(DIVIDEND_CREDIT);
  }
  const {percent, upperPercent, upperFromYen} = rules.dividendCredit;
  const upperYen = clamp(taxable.amountYen - upperFromYen, 0, dividends.amountYen);
  const lowerYen = dividends.amountYen - upperYen;
  const amountYen = shareFloor(lowerYen * percent + upperYen * upperPercent, 1, 100);
  const upperTerm = upperYen > 0 ? ` + ${yen(upperYen)} × ${upperPercent}%` : '';
  const how = steps(
    text(
      `配当の${percent}%を税額から引きます。課税所得が${yen(upperFromYen)}を超える部分は${upperPercent}%です。`,
      `${percent}% of dividends comes off the tax, or ${upperPercent}% of any that lie above ${yen(upperFromYen)} of taxable income.`,
    ),
    `${yen(lowerYen)} × ${percent}%${upperTerm} = ${yen(amountYen)}`,
  );
  return line(DIVIDEND_CREDIT, amountYen, how, [dividends, upperYen > 0 ? taxable : null]);
}
