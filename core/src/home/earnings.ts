import type {Account, Chart} from '../books/chart';
import type {ClosedYear} from '../books/closeYear';
import type {JournalFilter} from '../books/journalFilter';
import type {Earnings, MonthlyFigures} from '../books/statements/months';
import {COST_OF_SALES_ROLES} from '../books/statements/profitAndLoss';
import type {Figure} from '../figure';
import {groupBy, sortBy} from '../lists';
import {sumBy} from '../money';
import {type Text, text} from '../text';

/** As many as can be told apart by colour. */
const MOST_NAMED = 7;
const COST_OF_SALES = text('売上原価', 'Cost of sales');
const OTHER = text('その他', 'Other');

export type Category = {
  name: Text;
  /** Negative when refunds outweigh what was spent. */
  amountYen: number;
  /** From 0 to 1, among the categories that are above zero. */
  share: number;
  /** The entries that add up to it. */
  filter: JournalFilter;
};

export type YearEarnings = MonthlyFigures & {
  /** The months and the adjustments together. */
  total: Earnings;
  profit: Figure;
  /** The largest first, and then the rest as one. They add up to the year's expenses. */
  categories: Category[];
};

type Spent = {account: Account; amountYen: number};

const totalOf = (group: readonly Spent[]) => sumBy(group, spent => spent.amountYen);
const isCostOfSales = ({account}: Spent) => COST_OF_SALES_ROLES.includes(account.role);

function nameOf(group: readonly Spent[]): Text {
  if (group.length === 1) {
    return group[0]!.account.name;
  }
  return group.every(isCostOfSales) ? COST_OF_SALES : OTHER;
}

/** Purchases and stock are one category, since closing stock alone is a negative expense. */
function categoriesOf({trialBalance}: ClosedYear, chart: Chart): Category[] {
  const spent = trialBalance
    .map(({accountId, closingYen}) => ({account: chart.get(accountId), amountYen: closingYen}))
    .filter(({account}) => account.kind === 'expense');
  const byCategory = groupBy(spent, each => isCostOfSales(each) || each.account.id);
  const ranked = sortBy(byCategory.values(), group => -totalOf(group));
  const groups = [...ranked.slice(0, MOST_NAMED), ranked.slice(MOST_NAMED).flat()].filter(
    group => totalOf(group) !== 0,
  );
  const wholeYen = sumBy(groups, group => Math.max(0, totalOf(group)));
  return groups.map(group => {
    const amountYen = totalOf(group);
    return {
      name: nameOf(group),
      amountYen,
      share: amountYen > 0 ? amountYen / wholeYen : 0,
      filter: {accountIds: group.map(({account}) => account.id), status: 'confirmed'},
    };
  });
}

export function hasFigures({revenueYen, expensesYen}: Earnings): boolean {
  return revenueYen !== 0 || expensesYen !== 0;
}

/** Null while the books hold no confirmed sale or expense. */
export function earningsOf(year: ClosedYear, chart: Chart): YearEarnings | null {
  const parts = [...year.monthly.months, year.monthly.adjustments];
  if (!parts.some(hasFigures)) {
    return null;
  }
  const revenueYen = sumBy(parts, part => part.revenueYen);
  const expensesYen = sumBy(parts, part => part.expensesYen);
  return {
    ...year.monthly,
    total: {revenueYen, expensesYen, profitYen: revenueYen - expensesYen},
    profit: year.figures.profit,
    categories: categoriesOf(year, chart),
  };
}
