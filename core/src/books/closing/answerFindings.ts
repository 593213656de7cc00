import type {Finding} from '../../finding';
import {formatYen, sumBy} from '../../money';
import type {Worker} from '../../records/yearEnd';
import {text} from '../../text';
import {BUILT_IN_ACCOUNTS} from '../builtInAccounts';
import type {PayeeRow} from '../statements/payees';
import {COST_OF_SALES_ROLES} from '../statements/profitAndLoss';
import {closingIn} from '../statements/trialBalance';
import type {AdjustedYear} from './adjustYear';
import {type ChecklistStep, STEP_TEXTS} from './checklist';
import {familyAccount, qualifies} from './familyDeduction';

const UNANSWERED = 'yearEnd:';

/** Whether it says no more than that a step is still to do. */
export function isReminder({id}: Finding): boolean {
  return id.startsWith(UNANSWERED);
}

function unanswered(checklist: readonly ChecklistStep[]): Finding[] {
  return checklist
    .filter(({state, required}) => required && state === 'unanswered')
    .map(({step}) => {
      const {title} = STEP_TEXTS[step];
      return {
        id: UNANSWERED + step,
        severity: 'blocking',
        message: text(
          `決算の「${title.ja}」に答えてください`,
          `Answer the year-end step “${title.en}”`,
        ),
        fix: {at: 'yearEnd', step},
      };
    });
}

function unqualifiedFamily({yearEnd, profile}: AdjustedYear): Finding[] {
  return yearEnd.familyWorkers
    .filter(worker => familyAccount(profile) && !qualifies(worker, profile))
    .map(({name}, index) => ({
      id: `familyWorker:${index}`,
      severity: 'blocking',
      message: text(
        `${name}さんは専従者になれません。年末に15歳以上で、6か月を超えて働いた家族が対象です`,
        `${name} does not count as a family worker, who must be 15 by the year's end and work over six months`,
      ),
      fix: {at: 'yearEnd', step: 'family'},
    }));
}

function payDiffers(
  {balances}: AdjustedYear,
  role: 'wages' | 'familyWages',
  workers: readonly Worker[],
): Finding[] {
  const booked = formatYen(closingIn(balances, role));
  const listed = formatYen(sumBy(workers, worker => worker.payYen + worker.bonusYen));
  const {name} = BUILT_IN_ACCOUNTS[role];
  const finding: Finding = {
    id: `payDiffers:${role}`,
    // The return names each family worker, while other staff may be summed in one row.
    severity: role === 'familyWages' ? 'blocking' : 'warning',
    message: text(
      `${name.ja}は帳簿では${booked}ですが、一人ずつの内訳の合計は${listed}です`,
      `${name.en} come to ${booked} in the books, but to ${listed} person by person`,
    ),
    fix: {at: 'yearEnd', step: role === 'familyWages' ? 'family' : 'details'},
  };
  return booked === listed ? [] : [finding];
}

function feesOverRent(landlords: readonly PayeeRow[]): Finding[] {
  return landlords
    .filter(({keyMoneyYen, renewalYen, paidYen}) => keyMoneyYen + renewalYen > Math.max(0, paidYen))
    .map(({name, paidYen}, index) => ({
      id: `feesOverRent:${index}`,
      severity: 'blocking',
      message: text(
        `${name}への権利金と更新料が、地代家賃に記録した${formatYen(paidYen)}を超えています`,
        `Key money and renewal fees to ${name} are more than the ${formatYen(paidYen)} booked as rent`,
      ),
      fix: {at: 'yearEnd', step: 'details'},
    }));
}

function stockOverBought({balances}: AdjustedYear): Finding[] {
  const message = text(
    '年末の在庫が、年初の在庫と今年の仕入の合計を超えています。金額の桁や、仕入の記録もれを確認してください',
    "The closing stock is more than the opening stock and the year's purchases together. Check the amount, and look for missing purchases",
  );
  const isOver =
    closingIn(balances, 'closingStock') < 0 && closingIn(balances, ...COST_OF_SALES_ROLES) < 0;
  return isOver
    ? [{id: 'stockOverBought', severity: 'warning', message, fix: {at: 'yearEnd', step: 'stock'}}]
    : [];
}

/** What is missing from the year-end answers, or at odds with the books. */
export function answerFindings(
  year: AdjustedYear,
  checklist: readonly ChecklistStep[],
  landlords: readonly PayeeRow[],
): Finding[] {
  const {familyWorkers, staff} = year.yearEnd;
  const onWages = familyAccount(year.profile) === 'familyWages' ? familyWorkers : [];
  return [
    ...unanswered(checklist),
    ...stockOverBought(year),
    ...unqualifiedFamily(year),
    ...payDiffers(year, 'familyWages', onWages),
    ...payDiffers(year, 'wages', staff),
    ...feesOverRent(landlords),
  ];
}
