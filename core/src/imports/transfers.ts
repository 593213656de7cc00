import type {BuiltInId} from '../books/builtInAccounts';
import type {StatementType} from './statementFile';
import {type Text, text} from '../text';
import type {Movement} from './transaction';

export type Transfer = {movement: Movement; accountId: BuiltInId; reason: Text};

// Both sides of a transfer are booked against the same built-in account, never against the other
// linked account. Confirmed apart, they cancel out there, and each linked account moves once.

export const CARD_BILL: Transfer = {
  movement: 'cardBill',
  accountId: 'card',
  reason: text(
    'カード代金の支払いです。経費になるのはカードで買ったときです',
    'A card bill. The expenses are the purchases on the card',
  ),
};

export const TOP_UP: Transfer = {
  movement: 'topUp',
  accountId: 'emoney',
  reason: text(
    '電子マネーへのチャージです。経費になるのは使ったときです',
    'An e-money top-up. It becomes an expense when you spend it',
  ),
};

export const OWN_TRANSFER: Transfer = {
  movement: 'ownTransfer',
  accountId: 'bank',
  reason: text(
    '自分の口座どうしの移動です。売上にも経費にもなりません',
    'A move between your own accounts: neither a sale nor an expense',
  ),
};

export const CASH_MOVE: Transfer = {
  movement: 'atm',
  accountId: 'cash',
  reason: text(
    '現金の出し入れです。生活費なら「プライベート」にしてください',
    'Cash taken out or paid in. Mark it private if it was for living costs',
  ),
};

/** The same from either side. */
export function transferBetween(...types: StatementType[]): Transfer {
  if (types.includes('emoney')) {
    return TOP_UP;
  }
  return types.includes('card') ? CARD_BILL : OWN_TRANSFER;
}
