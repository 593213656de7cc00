import type {StatementType} from '@choba/core/imports/statementFile';
import type {Meaning, Meanings} from './headings';

/** What the heading of a lone amount column says of its sign. */
export type AmountStyle = 'inIsPositive' | 'price' | 'unstated';

/** Where each fact of a transaction stands. A list holds the best column first. */
export type Columns = {
  /** One column, or the year's, the month's and the day's. */
  date: number[];
  /** Stands in for an empty date, as the end of a journey does for its start. */
  spareDate: number | undefined;
  inUtc: boolean;
  moneyIn: number[];
  moneyOut: number[];
  /** Amounts whose column does not give their direction. The first that is filled counts. */
  amount: number[];
  amountStyle: AmountStyle;
  price: number[];
  unplaced: number[];
  description: number[];
  /** Stands in where the description is empty. */
  remarks: number[];
  /** Words for the kind of transaction, which may give its direction. */
  kind: number[];
  plan: number[];
  /** Interest or fees, where nothing can show how they combine with the amount. */
  looseFees: number[];
  status: number[];
  /** Where a file can mix accounts: the row's account, or the paying and the receiving one. */
  accounts: number[];
} & Record<
  | 'direction'
  | 'transfer'
  | 'balance'
  | 'id'
  | 'funding'
  | 'currency'
  | 'fee'
  | 'gross'
  | 'discount'
  | 'billed',
  number | undefined
>;

export function columnsOf(meanings: Meanings, type: StatementType): Columns {
  const all = finderIn(meanings);
  const has = (meaning: Meaning) => meanings.includes(meaning);
  const accounts =
    has('fromAccount') && has('toAccount')
      ? all('fromAccount', 'toAccount')
      : all('account', 'householdAccount');
  const priceIsOut = has('moneyIn') && !has('moneyOut');
  // Beside the whole amount, a wallet's 支払額 is only what points left to pay.
  const paidIsPart = type === 'emoney' && !has('moneyIn') && (has('price') || has('amount'));
  const amount = priceIsOut
    ? all('signedAmount', 'amount', 'billed')
    : all('signedAmount', 'price', 'amount', paidIsPart ? 'moneyOut' : 'billed');
  const date = dateColumns(meanings);
  const gross = has('signedAmount') ? all('amount')[0] : undefined;
  // What is billed has the interest in it.
  const feesAreShown =
    has('balance') ||
    gross !== undefined ||
    (meanings[amount[0] ?? -1] === 'billed' && !priceIsOut);
  const unsignedStyle = has('price') || has('billed') ? 'price' : 'unstated';
  return {
    date,
    spareDate: has('datePart') ? undefined : all('useDate', 'date')[1],
    inUtc: date.some(column => meanings[column] === 'utcDate'),
    moneyIn: all('moneyIn'),
    moneyOut: paidIsPart ? [] : all(priceIsOut ? 'price' : 'moneyOut'),
    amount,
    amountStyle: has('signedAmount') || has('householdAccount') ? 'inIsPositive' : unsignedStyle,
    price: all('price'),
    unplaced: all('unplaced'),
    ...wordColumns(meanings, type),
    remarks: all('detail', 'words', 'kind', 'memo'),
    plan: type === 'card' ? all('plan', 'method') : [],
    looseFees: feesAreShown ? [] : all('fee'),
    fee: all('fee')[0],
    gross,
    discount: all('discount')[0],
    // The whole plan's sum comes before this month's part.
    billed: all('billed').at(-1),
    accounts,
    direction: all('direction')[0],
    transfer: accounts.length > 1 ? all('transfer')[0] : undefined,
    balance: all('balance')[0],
    id: all('id')[0],
    funding: type === 'emoney' ? all('method')[0] : undefined,
    status: all('status'),
    currency: has('foreignAmount') ? undefined : all('currency')[0],
  };
}

export function dateColumns(meanings: Meanings): number[] {
  const all = finderIn(meanings);
  return meanings.includes('datePart')
    ? all('datePart')
    : all('useDate', 'date', 'utcDate', 'otherDate').slice(0, 1);
}

function finderIn(meanings: Meanings): (...wanted: Meaning[]) => number[] {
  return (...wanted) =>
    wanted.flatMap(meaning => [...meanings.keys()].filter(index => meanings[index] === meaning));
}

/**
 * A description has to be the same in every download, since duplicates are found by it. So it
 * omits a bank's memo, which the user can edit, and a card's 摘要, which changes by the month.
 */
function wordColumns(
  meanings: Meanings,
  type: StatementType,
): Pick<Columns, 'description' | 'kind'> {
  const all = finderIn(meanings);
  const fromTheLeft = (...wanted: Meaning[]) => all(...wanted).sort((a, b) => a - b);
  // Beside a column for the shop, a bare 名前 is the holder's.
  const payee = meanings.includes('payee') ? 'payee' : 'name';
  switch (type) {
    case 'bank':
      return {description: fromTheLeft(payee, 'detail'), kind: all('kind')};
    case 'card':
      return {
        description: meanings.includes(payee) ? all(payee) : all('detail').slice(0, 1),
        kind: all('kind', 'plan'),
      };
    case 'emoney': {
      // Transit card readers put 物販 and チャージ under メモ.
      const named = meanings.includes('kind') || meanings.includes('detail');
      return {
        description: named ? fromTheLeft('kind', 'detail', payee) : fromTheLeft(payee, 'memo'),
        kind: all('kind'),
      };
    }
  }
}

export function moneyColumns({moneyIn, moneyOut, amount}: Columns): number[] {
  return [...moneyIn, ...moneyOut, ...amount];
}
