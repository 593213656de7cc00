import {groupBy, sortBy} from '../../lists';
import {type Text, text} from '../../text';
import {BUILT_IN_ACCOUNTS, type BuiltInId} from '../builtInAccounts';
import {type Account, affectsProfit, type Chart} from '../chart';
import {type Columns, columnTotals} from './balanceSheet';
import type {AccountBalance} from './trialBalance';

type Form = 'blue' | 'white';

// A printed box goes by the id of the built-in account that heads it. Lists are in printed order.
// prettier-ignore
const EVERYDAY_EXPENSES = ['taxes', 'packing', 'utilities', 'travel', 'communication', 'advertising', 'entertainment', 'insurance', 'repairs', 'supplies'] as const;
// prettier-ignore
export const BLUE_EXPENSES = [...EVERYDAY_EXPENSES, 'depreciation', 'welfare', 'wages', 'outsourcing', 'interest', 'rent', 'badDebts', 'misc'] as const;
// prettier-ignore
export const WHITE_MAIN_EXPENSES = ['wages', 'outsourcing', 'depreciation', 'badDebts', 'rent', 'interest'] as const;
export const WHITE_OTHER_EXPENSES = [...EVERYDAY_EXPENSES, 'welfare', 'misc'] as const;
// prettier-ignore
export const BLUE_ASSETS = ['cash', 'checking', 'timeDeposit', 'bank', 'notesReceivable', 'receivable', 'securities', 'stock', 'prepaid', 'loansReceivable', 'buildings', 'fixtures', 'machinery', 'vehicles', 'equipment', 'land'] as const;
// prettier-ignore
export const BLUE_LIABILITIES = ['notesPayable', 'payable', 'loans', 'accrued', 'advances', 'depositsReceived', 'badDebtReserve'] as const;

// prettier-ignore
const PRINTED: Record<Form, readonly BuiltInId[]> = {
  blue: ['sales', 'openingStock', 'purchases', 'closingStock', ...BLUE_EXPENSES, 'reserveReleased', 'familyWages', 'reserveAdded', ...BLUE_ASSETS, ...BLUE_LIABILITIES, 'ownerDrawings', 'ownerFunds', 'capital'],
  white: ['sales', 'ownUse', 'otherIncome', 'openingStock', 'purchases', 'closingStock', ...WHITE_MAIN_EXPENSES, ...WHITE_OTHER_EXPENSES, 'familyDeduction'],
};

/** Accounts that go in another's box. */
const MERGED: Record<Form, Partial<Record<BuiltInId, BuiltInId>>> = {
  blue: {
    salesReturns: 'sales',
    ownUse: 'sales',
    otherIncome: 'sales',
    purchaseReturns: 'purchases',
    familyDeduction: 'familyWages',
    card: 'accrued',
    withheldTax: 'ownerDrawings',
  },
  white: {
    salesReturns: 'sales',
    reserveReleased: 'otherIncome',
    purchaseReturns: 'purchases',
    familyWages: 'familyDeduction',
  },
};

/** Boxes that the forms name otherwise than the chart does. */
const PRINTED_NAMES: Partial<Record<BuiltInId, Text>> = {
  sales: text('売上（収入）金額', 'Sales'),
  otherIncome: text('その他の収入', 'Other income'),
  purchases: text('仕入金額', 'Purchases'),
  bank: text('その他の預金', 'Other deposits'),
};

/** `printed` is false for a spare row, where the filer writes the name in. */
type Box = {id: string; name: Text; printed: boolean};

/** Where an account lands. Null off the white statement, which has no balance sheet. */
export function boxOf(account: Account, form: Form): Box | null {
  if (form === 'white' && !affectsProfit(account)) {
    return null;
  }
  if (account.role === 'misc' && !account.builtIn) {
    return {id: account.id, name: account.name, printed: false};
  }
  const id = MERGED[form][account.role] ?? account.role;
  const name = PRINTED_NAMES[id] ?? BUILT_IN_ACCOUNTS[id].name;
  return {id, name, printed: PRINTED[form].includes(id)};
}

export type SpareRow = Columns & {name: Text; accountIds: string[]};
export type SpareExpense = {name: Text; accountIds: string[]; amountYen: number};

/** A year's balances, sorted into one form's boxes. */
export type Boxes = {
  columns(id: BuiltInId): Columns;
  amount(id: BuiltInId): number;
  /** The rows to write in for that kind of account, the largest first. */
  spare(kind: Account['kind']): SpareRow[];
};

export function boxesOf(balances: readonly AccountBalance[], chart: Chart, form: Form): Boxes {
  const placed = balances.flatMap(balance => {
    const account = chart.get(balance.accountId);
    const box = boxOf(account, form);
    return box ? {...balance, box, kind: account.kind} : [];
  });
  const byBox = groupBy(placed, ({box}) => box.id);
  const columns = (id: BuiltInId) => columnTotals(byBox.get(id) ?? []);
  return {
    columns,
    amount: id => columns(id).closingYen,
    spare(wanted) {
      const rows = [...byBox.values()].flatMap(group => {
        const {box, kind} = group[0]!;
        const row = {
          name: box.name,
          accountIds: group.map(each => each.accountId),
          ...columnTotals(group),
        };
        return !box.printed && kind === wanted && (row.openingYen || row.closingYen) ? row : [];
      });
      return sortBy(rows, row => -Math.abs(row.closingYen));
    },
  };
}

export function eachBox<Id extends BuiltInId, T>(
  ids: readonly Id[],
  valueOf: (id: Id) => T,
): Record<Id, T> {
  return Object.fromEntries(ids.map(id => [id, valueOf(id)])) as Record<Id, T>;
}

/** The largest expenses that have no box take the spare rows, and the rest join 雑費. */
export function fitExpenses<Id extends BuiltInId>(
  boxes: Boxes,
  ids: readonly Id[],
  spareRows: number,
): {printed: Record<Id, number>; spare: SpareExpense[]; totalYen: number} {
  const rows = boxes.spare('expense');
  const overflowYen = columnTotals(rows.slice(spareRows)).closingYen;
  return {
    printed: eachBox(ids, id => boxes.amount(id) + (id === 'misc' ? overflowYen : 0)),
    spare: rows
      .slice(0, spareRows)
      .map(({name, accountIds, closingYen}) => ({name, accountIds, amountYen: closingYen})),
    totalYen: columnTotals([...ids.map(boxes.columns), ...rows]).closingYen,
  };
}

/** On the balance sheet, the last spare row takes all that are left over. */
export function fitRows(rows: SpareRow[], spareRows: number): SpareRow[] {
  if (rows.length <= spareRows) {
    return rows;
  }
  const rest = rows.slice(spareRows - 1);
  const accountIds = rest.flatMap(row => row.accountIds);
  return [
    ...rows.slice(0, spareRows - 1),
    {name: text('その他', 'Other'), accountIds, ...columnTotals(rest)},
  ];
}
