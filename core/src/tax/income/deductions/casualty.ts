import type {Figure} from '../../../figure';
import {formatYen as yen, shareFloor} from '../../../money';
import {text} from '../../../text';
import {heading, line, none, remainder, steps, yenOf} from '../explain';
import type {Casualty} from '../facts';
import type {Situation} from '../situation';

const CASUALTY = heading('雑損控除', 'Casualty loss deduction', '所得税法 第72条');
const NET_LOSS = heading('差引損失額', 'Loss after insurance');

export function netCasualtyLoss({loss, reimbursed}: Casualty): Figure {
  return remainder(NET_LOSS, loss, [reimbursed]);
}

export function casualtyDeduction({facts: {casualty}, incomes, rules}: Situation): Figure {
  if (!casualty) {
    return none(CASUALTY);
  }
  const {incomePercent: percent, spendingThresholdYen: thresholdYen} = rules.casualty;
  const net = netCasualtyLoss(casualty);
  const shareYen = shareFloor(incomes.total.amountYen, percent, 100);
  const spendingYen = yenOf(casualty.disasterSpending);
  const [byLossYen, bySpendingYen] = [net.amountYen - shareYen, spendingYen - thresholdYen];
  const how = steps(
    text(
      `損失 ${yen(net.amountYen)} − 所得の${percent}% ${yen(shareYen)} = ${yen(byLossYen)}`,
      `Loss ${yen(net.amountYen)} − ${percent}% of income ${yen(shareYen)} = ${yen(byLossYen)}`,
    ),
    text(
      `災害関連支出 ${yen(spendingYen)} − ${yen(thresholdYen)} = ${yen(bySpendingYen)}`,
      `Disaster spending ${yen(spendingYen)} − ${yen(thresholdYen)} = ${yen(bySpendingYen)}`,
    ),
    text(
      'この2つのうち多いほうです。どちらもマイナスなら0円です。',
      'The larger of the two counts, and it stops at zero.',
    ),
  );
  const parts = [net, casualty.disasterSpending, incomes.total];
  return line(CASUALTY, Math.max(0, byLossYen, bySpendingYen), how, parts);
}
