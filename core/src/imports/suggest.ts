import {BUILT_IN_ACCOUNTS, type BuiltInId} from '../books/builtInAccounts';
import type {Account} from '../books/chart';
import type {TaxRate} from '../records/entry';
import {type Text, text} from '../text';
import type {PastChoice, PastChoices} from './pastChoices';
import {recognise} from './payeeKey';
import type {Trade} from './payeeTable';
import type {Purpose} from './purposes';
import {
  type Direction,
  isTransfer,
  type Movement,
  type Posting,
  type Suggestion,
  type Transaction,
} from './transaction';
import {TOP_UP} from './transfers';
import {wordingPattern} from './wording';

const REFUND = wordingPattern(/返[金品]|ヘンキン|取消|トリケシ|キャンセル(?!料)|払い?戻|refund/);
const DEBIT_CARD = wordingPattern(/デビット|debit/);
const SHARED_WITH_HOME: readonly BuiltInId[] = ['rent', 'utilities'];
const NO_CHOICES: PastChoices = new Map();

function postingTo(accountId: BuiltInId, taxRate?: TaxRate): Posting {
  return {accountId, taxRate: taxRate ?? BUILT_IN_ACCOUNTS[accountId].defaultTaxRate};
}

function guess(accountId: BuiltInId, movement: Movement, reason: Text): Suggestion {
  return {posting: postingTo(accountId), movement, basis: 'guess', sure: false, reason};
}

function fromPurpose(purpose: Omit<Purpose, 'pattern'>, direction: Direction): Suggestion {
  const {movement, taxRate, unsure, reason} = purpose;
  const {accountId = direction === 'out' ? 'ownerDrawings' : 'ownerFunds'} = purpose;
  return {
    posting: postingTo(accountId, taxRate),
    movement,
    basis: 'builtIn',
    sure: !unsure,
    reason,
  };
}

function movementTo({kind, role}: Account, direction: Direction): Movement {
  if (kind === 'expense') {
    return direction === 'out' ? 'purchase' : 'refund';
  }
  if (kind === 'revenue' || role === 'receivable') {
    return direction === 'in' ? 'sale' : 'refund';
  }
  if (role === 'cash') {
    return 'atm';
  }
  return kind === 'equity' ? 'private' : 'other';
}

function settlementOf(owedIn: Account, direction: Direction): Suggestion {
  const {ja, en} = owedIn.name;
  return {
    posting: {accountId: owedIn.id, taxRate: 'outOfScope'},
    movement: movementTo(owedIn, direction),
    basis: 'history',
    sure: false,
    reason: text(
      `この取引先は「${ja}」で記帳しています。記帳済みの請求の精算か確かめてください`,
      `You book their invoices in ${en}. Check that this settles one`,
    ),
  };
}

function fromHistory(choice: PastChoice, {direction, via}: Transaction): Suggestion {
  const {posting, account, split, transfer, owedIn} = choice;
  if (owedIn && via) {
    return settlementOf(owedIn, direction);
  }
  if (transfer) {
    return {...fromPurpose(transfer, direction), basis: 'history'};
  }
  const {ja, en} = account.name;
  const reason = split
    ? text(
        `以前は「${ja}」とほかの科目に分けて登録しました`,
        `You split this between ${en} and other accounts before`,
      )
    : text(`以前も「${ja}」で登録しました`, `You chose ${en} for this before`);
  return {
    posting,
    movement: movementTo(account, direction),
    basis: 'history',
    sure: !split,
    reason,
  };
}

function fromTrade({name, accountId, taxRate, usually}: Trade, {via}: Transaction): Suggestion {
  // A statement lists everything, whereas people keep a receipt because it was for work.
  if (accountId === 'ownerDrawings' || (usually === 'private' && via)) {
    const reason = text(
      `${name.ja}は、ふつう個人の支出です`,
      `${name.en}: usually private spending`,
    );
    return fromPurpose({movement: 'private', reason}, 'out');
  }
  const {ja, en} = BUILT_IN_ACCOUNTS[accountId].name;
  const sure = usually === 'business';
  const ifForWork = SHARED_WITH_HOME.includes(accountId)
    ? text(
        `${name.ja}は、自宅で仕事をする人も全額を「${ja}」にします。仕事に使った割合は、決算で入力します`,
        `${name.en}: all of it goes in ${en}, even if you work from home. You give the business share at year end`,
      )
    : text(`${name.ja}は、仕事の分なら「${ja}」です`, `${name.en}: ${en}, if it was for work`);
  const reason = sure
    ? text(`${name.ja}は、ふつう「${ja}」です`, `${name.en}: usually ${en}`)
    : ifForWork;
  return {
    posting: postingTo(accountId, taxRate),
    movement: 'purchase',
    basis: 'builtIn',
    sure,
    reason,
  };
}

/** A refund goes back to the account that the payment went to. */
function refundOf(payment: Suggestion): Suggestion {
  if (isTransfer(payment.movement)) {
    return payment;
  }
  const reason = text(
    '返金です。売上にはせず、支払ったときの科目から差し引きます',
    'A refund. It comes off the account that the payment went to, and is not a sale',
  );
  return {...payment, movement: 'refund', reason};
}

function unknownPayment({via}: Transaction, wording: string): Suggestion {
  if (via === 'bank' && REFUND.test(wording)) {
    return guess(
      'salesReturns',
      'refund',
      text('取引先への返金のようです', 'It looks like a refund to a client'),
    );
  }
  const reason = text(
    '初めての支払先です。科目を確かめてください',
    'A new payee. Check the account',
  );
  return guess(via === 'bank' ? 'misc' : 'supplies', 'purchase', reason);
}

function unknownReceipt({via}: Transaction): Suggestion {
  if (via === 'emoney') {
    return guess(TOP_UP.accountId, TOP_UP.movement, TOP_UP.reason);
  }
  return guess(
    'sales',
    'sale',
    text(
      '初めての入金元です。売上かどうか確かめてください',
      'A new payer. Check that this is a sale',
    ),
  );
}

/** The account for a line: by the user's own past choices, then by built-in knowledge. */
export function suggest(
  transaction: Transaction,
  choices = NO_CHOICES,
  read = recognise,
): Suggestion {
  const {direction, via} = transaction;
  const {wording, purpose, payee, likeKey} = read(transaction);
  const past = choices.get(likeKey);
  // Both sides of a transfer must meet in one account, however the user paired the last one.
  if (past && !(past.transfer && purpose && isTransfer(purpose.movement))) {
    return {...fromHistory(past, transaction), counterparty: past.counterparty};
  }
  if (purpose) {
    return fromPurpose(purpose, direction);
  }
  if (direction === 'out') {
    return payee ? fromTrade(payee.trade, transaction) : unknownPayment(transaction, wording);
  }
  // A shop that pays into a bank account is usually a client, as with royalties from Amazon.
  return via === 'card' || REFUND.test(wording) || DEBIT_CARD.test(wording)
    ? refundOf(suggest({...transaction, direction: 'out'}, choices, read))
    : unknownReceipt(transaction);
}

/** The account for a scanned receipt. */
export function suggestForVendor(vendor: string, choices = NO_CHOICES): Suggestion {
  return suggest({description: vendor, direction: 'out', via: null}, choices);
}
