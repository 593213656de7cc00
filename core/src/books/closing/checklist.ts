import type {Mode} from '../../records/profile';
import {YEAR_END_STEPS, type YearEnd, type YearEndStep} from '../../records/yearEnd';
import {type Text, text} from '../../text';
import type {ClosedYear} from '../closeYear';
import {growthIn} from '../statements/months';
import {type AccountBalance, closingIn} from '../statements/trialBalance';
import {FEE_ROLES} from '../totals';
import type {AdjustedYear} from './adjustYear';

export const STEP_TEXTS: Record<YearEndStep, {title: Text; question: Text}> = {
  opening: {
    title: text('期首残高', 'Opening balances'),
    question: text(
      '1月1日に、事業用の現金・預金、在庫、未入金の売上、借入金はありましたか？',
      'On 1 January, did the business have money, stock, unpaid sales or debts?',
    ),
  },
  unpaid: {
    title: text('未入金の売上と未払いの経費', 'Unpaid sales and costs'),
    question: text(
      '年内の仕事や買い物で、入金や支払いが翌年になったものはありますか？',
      "Was any of this year's work or spending paid for only after the year ended?",
    ),
  },
  stock: {
    title: text('年末の在庫', 'Closing stock'),
    question: text(
      '12月31日に、売れ残った商品や材料はありましたか？',
      'Were any goods or materials left on 31 December?',
    ),
  },
  homeOffice: {
    title: text('家事按分', 'Home-office shares'),
    question: text(
      '家賃や電気代など、仕事と生活の両方に使った経費はありますか？',
      'Were any costs, such as rent or electricity, partly private?',
    ),
  },
  assets: {
    title: text('固定資産', 'Fixed assets'),
    question: text(
      '10万円以上のパソコン、車、設備や、開業前にかかった費用はありますか？',
      'Do you use anything that cost ¥100,000 or more, or have start-up costs?',
    ),
  },
  family: {
    title: text('家族従業員', 'Family workers'),
    question: text(
      '生計を共にする家族が、主にこの事業で働きましたか？',
      'Did anyone in your household work mainly in the business?',
    ),
  },
  details: {
    title: text('取引先・家賃・給料の内訳', 'Clients, rent and staff'),
    question: text(
      '決算書に載せる取引先や家主の住所、従業員の給料を確認しましょう',
      'Check the addresses and wages that the statement lists',
    ),
  },
};

/** An unanswered step that is `required` blocks filing. */
export type ChecklistStep = {
  step: YearEndStep;
  state: 'unanswered' | 'done' | 'none';
  required: boolean;
  /** The books already hold something for it, so "doesn't apply" is no answer. */
  inBooks: boolean;
  /** What it adds to the profit. Null for a step that only records facts. */
  effectYen: number | null;
};

export const UNPAID_COST_ROLES = ['payable', 'accrued'] as const;

/** What clients owed, and what the business owed for its costs, on 31 December. */
export function unpaidAtClose(balances: readonly AccountBalance[]): {
  salesYen: number;
  costsYen: number;
} {
  return {
    salesYen: closingIn(balances, 'receivable'),
    costsYen: closingIn(balances, ...UNPAID_COST_ROLES),
  };
}

/** Someone paid in arrears who opens with nothing owed may have thirteen months of sales. */
export function mayHoldLastYearsSales({trialBalance, opening, period}: ClosedYear): boolean {
  const owed = trialBalance.filter(({role}) => role === 'receivable');
  return (
    (opening === 'typed' || opening === 'none') &&
    period.months === 12 &&
    owed.some(row => row.closingYen > 0) &&
    owed.every(row => row.openingYen === 0)
  );
}

function isInBooks(step: YearEndStep, year: AdjustedYear): boolean {
  const {opening, totals, chart, balances, register} = year;
  switch (step) {
    case 'opening':
      return opening === 'carried' || opening === 'imported';
    case 'unpaid':
      return Object.values(unpaidAtClose(balances)).some(yen => yen > 0);
    case 'stock':
      return totals.lines.some(({accountId, adjustment, side}) => {
        const {role} = chart.get(accountId);
        return (
          role === 'closingStock' ||
          (role === 'stock' && adjustment === 'stock' && side === 'debit')
        );
      });
    case 'homeOffice':
      return totals.lines.some(line => line.adjustment === 'homeOffice');
    case 'assets':
      return register.length > 0;
    case 'family':
      return closingIn(balances, 'familyWages') > 0;
    case 'details':
      return closingIn(balances, 'rent', 'wages', 'interest', ...FEE_ROLES) > 0;
  }
}

function effectOf(step: YearEndStep, {balances, postings, chart}: AdjustedYear): number | null {
  switch (step) {
    case 'stock':
      return 0 - closingIn(balances, 'openingStock', 'closingStock');
    case 'homeOffice': {
      const shares = postings.filter(posting => posting.adjustment === 'homeOffice');
      return 0 - growthIn(shares, chart, ({kind}) => kind === 'expense');
    }
    case 'assets':
      return 0 - closingIn(balances, 'depreciation', 'assetRetirement');
    case 'family':
      return 0 - closingIn(balances, 'familyWages', 'familyDeduction');
    case 'opening':
    case 'unpaid':
    case 'details':
      return null;
  }
}

function stateOf(step: YearEndStep, yearEnd: YearEnd, inBooks: boolean): ChecklistStep['state'] {
  const answer = yearEnd.checklist[step];
  if (inBooks) {
    return answer || step === 'opening' || step === 'homeOffice' ? 'done' : 'unanswered';
  }
  const uncounted = step === 'stock' && yearEnd.closingStockYen === null;
  return answer && !uncounted ? answer : 'unanswered';
}

/** Side work is asked only about what its books give a reason to ask. */
function concernsSideWork(step: YearEndStep, {balances, yearEnd}: AdjustedYear): boolean {
  return step === 'stock'
    ? balances.some(({role}) => role === 'purchases' || role === 'stock')
    : step === 'homeOffice' && yearEnd.businessShares.length > 0;
}

const STEPS_BY_MODE: Record<Mode, readonly YearEndStep[]> = {
  business: YEAR_END_STEPS,
  sideJob: YEAR_END_STEPS.filter(step => step !== 'family'),
  deductionsOnly: [],
};

export function checklistOf(year: AdjustedYear): ChecklistStep[] {
  const {profile, yearEnd} = year;
  return STEPS_BY_MODE[profile.mode].map(step => {
    const inBooks = isInBooks(step, year);
    return {
      step,
      state: stateOf(step, yearEnd, inBooks),
      required: profile.mode === 'business' || concernsSideWork(step, year),
      inBooks,
      effectYen: effectOf(step, year),
    };
  });
}
