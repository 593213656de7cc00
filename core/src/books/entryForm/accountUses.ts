import {sortBy} from '../../lists';
import {isAssetAccount} from '../../records/asset';
import {type Text, text} from '../../text';
import type {BuiltInId} from '../builtInAccounts';
import {type Account, type Chart, isCarried, ownOrGeneral} from '../chart';
import {holdsMoney, WAYS_TO_BE_PAID, WAYS_TO_PAY} from '../shortcuts';

/** What a form wants an account for. */
export type AccountUse =
  'expense' | 'income' | 'paidFrom' | 'receivedIn' | 'transfer' | 'money' | 'any';

type Use = {
  fits(account: Account): boolean;
  /** Offered until the user's own habits take their place. */
  usual: readonly string[];
  mostOffered: number;
  /** Everyday words for accounts whose names only a bookkeeper would know. */
  plainNames?: Partial<Record<string, Text>>;
};

// prettier-ignore
const NOT_EVERYDAY: readonly BuiltInId[] = ['salesReturns', 'reserveReleased', 'purchaseReturns', 'openingStock', 'closingStock', 'depreciation', 'badDebts', 'assetRetirement', 'familyDeduction', 'reserveAdded'];
const PAID_ANOTHER_WAY: readonly BuiltInId[] = ['ownerFunds', 'accrued', 'payable', 'prepaid'];
const RECEIVED_ANOTHER_WAY: readonly BuiltInId[] = [
  'ownerDrawings',
  'receivable',
  'otherReceivable',
  'advances',
];

const USES: Record<AccountUse, Use> = {
  expense: {
    fits: ({kind, role}) =>
      (kind === 'expense' && !NOT_EVERYDAY.includes(role)) || isAssetAccount(role),
    usual: ['supplies', 'travel', 'communication', 'meetings', 'books', 'entertainment', 'rent'],
    mostOffered: 7,
  },
  income: {
    fits: ({kind, role}) => kind === 'revenue' && !NOT_EVERYDAY.includes(role),
    usual: ['sales', 'otherIncome'],
    mostOffered: 4,
  },
  paidFrom: {
    fits: account => holdsMoney(account) || PAID_ANOTHER_WAY.includes(account.role),
    usual: Object.values(WAYS_TO_PAY),
    mostOffered: 9,
    plainNames: {
      ownerFunds: text('個人のお金', 'Private money'),
      accrued: text('まだ払っていない', 'Not paid yet'),
    },
  },
  receivedIn: {
    fits: account =>
      (holdsMoney(account) && account.kind === 'asset') ||
      RECEIVED_ANOTHER_WAY.includes(account.role),
    usual: Object.values(WAYS_TO_BE_PAID),
    mostOffered: 8,
    plainNames: {
      ownerDrawings: text('個人の口座・財布', 'Private account'),
      receivable: text('まだ入金されていない', 'Not paid yet'),
    },
  },
  transfer: {
    fits: account => isCarried(account) && account.defaultTaxRate === 'outOfScope',
    usual: ['bank', 'cash', 'card', 'emoney'],
    mostOffered: 5,
  },
  money: {fits: holdsMoney, usual: ['bank', 'cash', 'card', 'emoney'], mostOffered: 5},
  any: {fits: () => true, usual: ['supplies', 'travel', 'sales', 'cash', 'bank'], mostOffered: 5},
};

export function suits(account: Account, use: AccountUse): boolean {
  return USES[use].fits(account);
}

export function nameFor({id, name}: Account, use: AccountUse): Text {
  return USES[use].plainNames?.[id] ?? name;
}

/** All that can be chosen. An archived account stays only where it is already the choice. */
export function accountsFor(use: AccountUse, chart: Chart, chosenId?: string | null): Account[] {
  return chart.accounts.filter(
    account => account.id === chosenId || (!account.archived && suits(account, use)),
  );
}

/** The few to offer without a search. Habit decides which, but not their order, so that none jumps about. */
export function likelyAccounts(
  use: AccountUse,
  chart: Chart,
  habitualIds: readonly string[],
  chosenId?: string | null,
): Account[] {
  const {usual, mostOffered} = USES[use];
  const all = accountsFor(use, chart, chosenId);
  const everyday = usual.flatMap(id => (holdsMoney(chart.get(id)) ? ownOrGeneral(chart, id) : id));
  const likely = [...new Set([chosenId, ...habitualIds, ...everyday])]
    .filter(id => all.some(account => account.id === id))
    .slice(0, mostOffered);
  return sortBy(
    all.filter(({id}) => likely.includes(id)),
    ({role}) => (usual.includes(role) ? usual.indexOf(role) : usual.length),
  );
}
