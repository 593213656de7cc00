import type {Figure} from '../../../figure';
import {formatYen as yen, shareFloor, sumBy} from '../../../money';
import {text} from '../../../text';
import {capped, type Heading, heading, line, none, remainder, total} from '../explain';
import type {Bill} from '../facts';
import type {IncomeTaxRules} from '../rules/types';

const MEDICAL = heading('医療費控除', 'Medical expenses deduction', '所得税法 第73条');
const SELF_MEDICATION = heading(
  '医療費控除（セルフメディケーション税制）',
  'Self-medication deduction',
  '租税特別措置法 第41条の17',
);
const NET_BILLS = heading('自己負担した医療費', 'Medical costs you bore');
const NET_PURCHASES = heading('対象の医薬品の購入費', 'Qualifying medicines');
const THRESHOLD = heading('控除されない額', 'Threshold');

/** The deduction, with the boxes of its schedule's 控除額の計算. */
export type BillsDeduction = Figure & {
  paidYen: number;
  /** Each reimbursement counted only up to its own bill. */
  reimbursedYen: number;
  netYen: number;
  thresholdYen: number;
};

export type MedicalDeduction = BillsDeduction & {
  /** 5% of total income, or null while the figure is provisional. */
  incomeShareYen: number | null;
  provisional: boolean;
};

function netCost({paid, reimbursedYen}: Bill): Figure {
  if (reimbursedYen === 0) {
    return paid;
  }
  const [cost, reimbursed] = [yen(paid.amountYen), yen(reimbursedYen)];
  const how = text(
    `支払った${cost}から、保険金などの${reimbursed}を引きます。引ききれなくても、ほかの支払いからは引きません。`,
    `${cost} paid, less ${reimbursed} reimbursed. A reimbursement never reduces another bill.`,
  );
  return line(paid, Math.max(0, paid.amountYen - reimbursedYen), how, [paid]);
}

function overThreshold(
  [head, netHead]: [Heading, Heading],
  bills: readonly Bill[],
  threshold: Figure,
  capYen: number,
): BillsDeduction {
  const net = total(netHead, bills.map(netCost));
  const paidYen = sumBy(bills, bill => bill.paid.amountYen);
  return {
    ...(bills.length > 0 ? capped(remainder(head, net, [threshold]), capYen) : none(head)),
    paidYen,
    reimbursedYen: paidYen - net.amountYen,
    netYen: net.amountYen,
    thresholdYen: threshold.amountYen,
  };
}

/** While `totalIncome` (総所得金額等) is not known, the figure is provisional and may yet rise. */
export function medicalDeduction(
  bills: readonly Bill[],
  totalIncome: Figure | null,
  rules: IncomeTaxRules,
): MedicalDeduction {
  const {thresholdYen, thresholdPercent: percent, capYen} = rules.medical;
  const shareYen = totalIncome && shareFloor(totalIncome.amountYen, percent, 100);
  const usual = yen(thresholdYen);
  const how =
    shareYen === null
      ? text(
          `所得がまだ分からないため、仮に${usual}としています。所得の${percent}%のほうが少なければ、その金額になります。`,
          `${usual} until your income is known. If ${percent}% of your income is less, that is used instead.`,
        )
      : text(
          `${usual}と、総所得金額等の${percent}%（${yen(shareYen)}）の少ないほうです。`,
          `The lower of ${usual} and ${percent}% of your total income (${yen(shareYen)}).`,
        );
  const threshold = line(THRESHOLD, Math.min(thresholdYen, shareYen ?? Infinity), how, [
    totalIncome,
  ]);
  return {
    ...overThreshold([MEDICAL, NET_BILLS], bills, threshold, capYen),
    incomeShareYen: shareYen,
    provisional: totalIncome === null,
  };
}

export function selfMedicationDeduction(
  purchases: readonly Bill[],
  rules: IncomeTaxRules,
): BillsDeduction {
  const {thresholdYen, capYen} = rules.selfMedication;
  const how = text('所得にかかわらず一定です。', 'It is the same whatever your income.');
  const threshold = line(THRESHOLD, thresholdYen, how);
  return overThreshold([SELF_MEDICATION, NET_PURCHASES], purchases, threshold, capYen);
}
