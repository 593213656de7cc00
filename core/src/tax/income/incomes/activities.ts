import type {Figure} from '../../../figure';
import {clamp, formatYen as yen, sumBy} from '../../../money';
import {text} from '../../../text';
import {BLUE_LAW} from '../blueTier';
import {difference, type Heading, heading, line, none, remainder, yenOf} from '../explain';
import type {Activity, IncomeTaxFacts, Person} from '../facts';
import type {IncomeTaxRules} from '../rules/types';
import {
  type FamilyWorker,
  type FamilyWorkerDeduction,
  familyWorkerDeduction,
} from './familyWorkers';

const BUSINESS = heading('事業所得', 'Business income', '所得税法 第27条');
const RENTAL = heading('不動産所得', 'Rental income', '所得税法 第26条');
const SIDE_WORK = heading('副業の雑所得（業務）', 'Side-work income', '所得税法 第35条');
const OTHER_MISC = heading('その他の雑所得', 'Other miscellaneous income', '所得税法 第35条');
const OCCASIONAL = heading('一時所得', 'Occasional income', '所得税法 第34条');
const OCCASIONAL_ALLOWANCE = heading('特別控除', 'Special allowance', '所得税法 第34条第3項');
const BLUE = heading('青色申告特別控除', 'Blue return deduction', BLUE_LAW);
const HOME_WORKER = heading(
  '家内労働者等の特例による経費',
  'Home worker’s extra expenses',
  '租税特別措置法 第27条',
);

type WorkingRelative = FamilyWorker & {person: Person};

/** The incomes that are receipts less expenses. All but `occasional` may be negative. */
export type ActivityIncomes = {
  business: Figure;
  rental: Figure;
  sideWork: Figure;
  otherMisc: Figure;
  /** After its special allowance; before losses are set against it and it is halved. */
  occasional: Figure;
  blueDeduction: Figure & {fromRentalYen: number; fromBusinessYen: number};
  /** On a white return only. */
  familyWorkerDeduction: FamilyWorkerDeduction<WorkingRelative>;
  /** What 家内労働者等の特例 adds to each activity's real expenses. */
  homeWorkerExpenses: {business: Figure; sideWork: Figure; otherMisc: Figure};
};

function profitYen(activity: Activity | undefined): number {
  return yenOf(activity?.revenue) - yenOf(activity?.expenses);
}

function incomeOf(head: Heading, activity: Activity | undefined, ...allowed: Figure[]): Figure {
  return activity
    ? difference(head, activity.revenue, [activity.expenses, ...allowed])
    : none(head);
}

/** An allowance that goes no further than the profit, so that it never makes a loss. */
function upToProfit(head: Heading, limitYen: number, profit: number, source?: Figure): Figure {
  if (limitYen <= 0) {
    return none(head);
  }
  const how = text(
    `最大${yen(limitYen)}を、差し引く前の利益（${yen(profit)}）の範囲で引きます。`,
    `Up to ${yen(limitYen)}, but no more than the profit before it (${yen(profit)}).`,
  );
  return line(head, clamp(profit, 0, limitYen), how, [source]);
}

/** A blue filer deducts the wages that they paid instead, among the expenses. */
function whiteFamilyWorkers(facts: IncomeTaxFacts): WorkingRelative[] {
  const people = facts.blueTier ? [] : [facts.spouse, ...(facts.relatives ?? [])];
  return people.flatMap(person =>
    person?.familyWorker ? {person, name: person.name, spouse: person === facts.spouse} : [],
  );
}

/**
 * Tops expenses up to the year's minimum, less what the allowance on any pay already gave. The
 * difference goes to 雑所得 first (タックスアンサー No.1810).
 */
function homeWorker(
  facts: IncomeTaxFacts,
  payDeductionYen: number,
  familyWorkersYen: number,
  rules: IncomeTaxRules,
): ActivityIncomes['homeWorkerExpenses'] {
  const activities = [facts.business, facts.sideWork, facts.otherMisc];
  const spentYen = sumBy(activities, activity => yenOf(activity?.expenses)) + familyWorkersYen;
  const roomYen = facts.homeWorker ? rules.homeWorkerExpensesYen - payDeductionYen - spentYen : 0;
  const sideWork = upToProfit(HOME_WORKER, roomYen, profitYen(facts.sideWork));
  const otherMisc = upToProfit(HOME_WORKER, roomYen - yenOf(sideWork), profitYen(facts.otherMisc));
  const leftYen = roomYen - sumBy([sideWork, otherMisc], yenOf);
  const business = upToProfit(HOME_WORKER, leftYen, profitYen(facts.business) - familyWorkersYen);
  return {sideWork, otherMisc, business};
}

function occasionalIncome(activity: Activity | undefined, rules: IncomeTaxRules): Figure {
  if (!activity) {
    return none(OCCASIONAL);
  }
  const limitYen = rules.occasionalAllowanceYen;
  const allowance = upToProfit(OCCASIONAL_ALLOWANCE, limitYen, profitYen(activity));
  return remainder(OCCASIONAL, activity.revenue, [activity.expenses, allowance]);
}

export function activityIncomes(
  facts: IncomeTaxFacts,
  payDeductionYen: number,
  rules: IncomeTaxRules,
): ActivityIncomes {
  const family = familyWorkerDeduction(profitYen(facts.business), whiteFamilyWorkers(facts), rules);
  const home = homeWorker(facts, payDeductionYen, family.amountYen, rules);

  // The blue deduction goes against rental profit first, and a loss in one does not limit the other.
  const tier = facts.blueTier;
  const rentalProfit = Math.max(0, profitYen(facts.rental));
  const businessProfit = Math.max(
    0,
    profitYen(facts.business) - sumBy([family, home.business], yenOf),
  );
  const blue = upToProfit(BLUE, yenOf(tier), rentalProfit + businessProfit, tier);
  const rentalBlue = upToProfit(BLUE, yenOf(tier), rentalProfit, tier);
  const businessBlue = upToProfit(BLUE, yenOf(tier) - yenOf(rentalBlue), businessProfit, tier);

  return {
    business: incomeOf(BUSINESS, facts.business, family, home.business, businessBlue),
    rental: incomeOf(RENTAL, facts.rental, rentalBlue),
    sideWork: incomeOf(SIDE_WORK, facts.sideWork, home.sideWork),
    otherMisc: incomeOf(OTHER_MISC, facts.otherMisc, home.otherMisc),
    occasional: occasionalIncome(facts.occasional, rules),
    blueDeduction: {
      ...blue,
      fromRentalYen: yenOf(rentalBlue),
      fromBusinessYen: yenOf(businessBlue),
    },
    familyWorkerDeduction: family,
    homeWorkerExpenses: home,
  };
}
