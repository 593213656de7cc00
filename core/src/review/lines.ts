import {BUILT_IN_ACCOUNTS} from '../books/builtInAccounts';
import {affectsProfit, type Chart} from '../books/chart';
import {holdsMoney} from '../books/shortcuts';
import type {PastChoices} from '../imports/pastChoices';
import {payeeName} from '../imports/payeeKey';
import type {StatementType} from '../imports/statementFile';
import {suggest} from '../imports/suggest';
import {payingLineOf, type Posting, transactionOf} from '../imports/transaction';
import type {JournalLine} from '../records/entry';
import {type Text, text} from '../text';
import {fitWords} from '../validation';
import {confirming, type Decision, type HeldEntry} from './decision';
import {type Basis, type Fee, feeBehind} from './fees';
import {isWaiting, type Leg, legOf} from './legs';
import {oncePerEntry, type Reader} from './reader';

/** An imported entry, with how it is booked or, while it waits, how confirming would book it. */
export type Line = Leg & {
  via: StatementType;
  likeKey: string;
  /** Null where the entry is split between accounts. */
  posting: Posting | null;
  /** On a waiting deposit that is a sale less the tax withheld from it. */
  fee: Fee | null;
  counterparty: string;
  isRefund: boolean;
  sure: boolean;
  reason: Text;
};

export type Reading = {chart: Chart; reader: Reader; choices: PastChoices};

const AS_BOOKED = text(
  '前に選んだ科目のままです。合っているか確かめてください',
  'It still has the account chosen earlier. Check that it is right',
);

export function postingKey({accountId, taxRate, qualifiedInvoice, businessType}: Posting): string {
  return `${accountId} ${taxRate} ${qualifiedInvoice} ${businessType}`;
}

export function postingOf({accountId, taxRate, qualifiedInvoice, businessType}: Posting): Posting {
  return {accountId, taxRate, qualifiedInvoice, businessType};
}

export function bookedPosting({entry: {lines}, own}: Leg): Posting | null {
  return lines.length === 2 ? postingOf(lines.find(line => line !== own)!) : null;
}

/** Choices made since the import replace a built-in suggestion, but never an edit of the user's. */
function suggestedAgain(line: Line, {chart, reader, choices}: Reading): Line {
  const transaction = {
    description: line.entry.description,
    direction: line.direction,
    via: line.via,
  };
  const isBookedAs = ({posting}: {posting: Posting}) =>
    line.posting && postingKey(posting) === postingKey(line.posting);
  const latest = suggest(transaction, choices, reader.recognise);
  if (!isBookedAs(latest) && !isBookedAs(suggest(transaction, undefined, reader.recognise))) {
    return line;
  }
  const {posting, movement, sure, reason, counterparty} = latest;
  const isOnePayee = !reader.recognise(transaction).purpose?.anyPayee;
  return {
    ...line,
    posting,
    counterparty: (isOnePayee && counterparty) || line.counterparty,
    isMove: holdsMoney(chart.get(posting.accountId)),
    isRefund: movement === 'refund' && line.direction === 'in',
    sure,
    reason,
  };
}

const lineAsBooked = oncePerEntry((entry, chart, reader): Line | null => {
  const transaction = transactionOf(entry, chart);
  if (!transaction?.via) {
    return null;
  }
  const leg = legOf(entry, payingLineOf(entry, chart)!, chart, reader);
  // A spread that adds fields takes several times as long.
  return Object.assign(leg, {
    name: entry.description || entry.counterparty,
    via: transaction.via,
    likeKey: reader.recognise(transaction).likeKey,
    posting: bookedPosting(leg),
    fee: null,
    counterparty: entry.counterparty,
    isRefund: false,
    sure: !isWaiting(leg),
    reason: AS_BOOKED,
  });
});

/** Null for an entry that came from no statement. */
export function readLine(entry: HeldEntry, reading: Reading): Line | null {
  const line = lineAsBooked(entry, reading.chart, reading.reader);
  return line && isWaiting(line) ? suggestedAgain(line, reading) : line;
}

/** The entry's lines with all of the money under one posting. */
export function linesWith({own, amountYen}: Leg, posting: Posting): JournalLine[] {
  return own.side === 'credit'
    ? [{side: 'debit', amountYen, ...postingOf(posting)}, own]
    : [own, {side: 'credit', amountYen, ...postingOf(posting)}];
}

function feeLines({own}: Leg, posting: Posting, fee: Fee): JournalLine[] {
  const takenOff = (accountId: 'withheldTax' | 'fees', amountYen: number): JournalLine[] => {
    const taxRate = BUILT_IN_ACCOUNTS[accountId].defaultTaxRate;
    return amountYen > 0 ? [{accountId, side: 'debit', amountYen, taxRate}] : [];
  };
  return [
    own,
    ...takenOff('withheldTax', fee.withheldYen),
    ...takenOff('fees', fee.chargeYen),
    {...posting, side: 'credit', amountYen: fee.grossYen},
  ];
}

export function confirmSuggested(lines: readonly Line[]): Decision {
  return lines.flatMap(line => {
    const {entry, posting, fee, counterparty} = line;
    const booked = posting && (fee ? feeLines(line, posting, fee) : linesWith(line, posting));
    return confirming(entry, booked ? {counterparty, lines: booked} : {});
  });
}

/** `withheldOn` is for deposits that arrived less tax. */
export function confirmAs(
  lines: readonly Line[],
  posting: Posting,
  chart: Chart,
  withheldOn: Basis | null = null,
): Decision {
  const needsName = affectsProfit(chart.get(posting.accountId));
  const nameOf = ({counterparty, name}: Line) =>
    counterparty || (needsName ? fitWords(payeeName(name), 100) : '');
  return confirmSuggested(
    lines.map(line => {
      const fee = withheldOn && feeBehind(line.amountYen, withheldOn);
      return {...line, posting, fee, counterparty: nameOf(line)};
    }),
  );
}

/** 事業主貸 for money out and for its refund, 事業主借 for other money in. */
export function confirmPrivate(lines: readonly Line[]): Decision {
  return confirmSuggested(
    lines.map(line => {
      const accountId = line.direction === 'out' || line.isRefund ? 'ownerDrawings' : 'ownerFunds';
      return {...line, posting: {accountId, taxRate: 'outOfScope'}, fee: null};
    }),
  );
}
