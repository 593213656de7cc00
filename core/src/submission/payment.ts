import type {IsoDate} from '../dates';
import {PAYMENT_METHODS, type PaymentMethod, type RefundAccount} from '../return/inputs/filer';
import {asWritten, type Text, text} from '../text';

/** The most that the agency's collecting agents (納付受託者) take in one payment. */
const LIMITS_YEN: Partial<Record<PaymentMethod, number>> = {
  convenienceStore: 300_000,
  paymentApp: 300_000,
  card: 9_999_999,
};

type Payment = {
  dueOn: IsoDate;
  late: boolean;
  /** Those that can take this payment. */
  methods: PaymentMethod[];
};

/** A late return's tax is due the day it is filed (国税通則法 第35条第2項), and cannot be debited. */
export function paymentOf(amountYen: number, filedOn: IsoDate, deadline: IsoDate): Payment {
  const late = filedOn > deadline;
  const methods = PAYMENT_METHODS.filter(
    method => amountYen <= (LIMITS_YEN[method] ?? Infinity) && !(late && method === 'directDebit'),
  );
  return {dueOn: late ? filedOn : deadline, late, methods};
}

/** Enough to recognise the account by. */
export function accountName(account: RefundAccount): Text {
  if (account.kind === 'registered') {
    return text('登録済みの公金受取口座', 'Your registered account for public payments');
  }
  const ending = `••••${account.number.slice(-3)}`;
  if (account.kind === 'postBank') {
    return text(`ゆうちょ銀行 ${ending}`, `Japan Post Bank ${ending}`);
  }
  const name = `${account.bankName} ${account.branchName} ${ending}`;
  return asWritten(name);
}
