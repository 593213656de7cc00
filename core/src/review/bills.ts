import {daysBetween} from '../dates';
import {sortBy} from '../lists';
import type {JournalEntry, Side} from '../records/entry';
import {text} from '../text';
import {confirming, dismissing, type HeldEntry} from './decision';
import {isWaiting, type Leg, legOf, sharePayee} from './legs';
import {type Line, linesWith, postingOf} from './lines';
import {shelve} from './pairUp';
import {type Pair, pairOf, type Search} from './search';

/** Terms seldom run past the end of the second month after the bill (翌々月末払い). */
const MOST_DAYS_TO_PAY = 95;

function paymentPair(bill: Leg, payment: Line): Pair {
  return pairOf({
    kind: 'bill',
    rows: [bill, payment],
    sure: isWaiting(payment) && sharePayee(bill, payment),
    outcome: text(
      '記帳済みの請求の支払いにするので、経費は二重になりません',
      'Pays what you owe, so the expense counts once',
    ),
    accept: confirming(payment.entry, {
      counterparty: bill.entry.counterparty,
      lines: linesWith(payment, postingOf(bill.own)),
    }),
    reject: dismissing('bill', payment.entry, bill.name),
  });
}

/** Costs that were booked as not paid yet, with the lines that would book them a second time. */
export function findBillPayments(
  entries: readonly HeldEntry[],
  lines: readonly Line[],
  search: Search,
): Pair[] {
  const {chart, reader} = search;
  const isDebt = (accountId: string) => ['accrued', 'payable'].includes(chart.get(accountId).role);
  const movesDebt = (entry: JournalEntry) =>
    entry.status === 'confirmed' &&
    !entry.adjustment &&
    entry.lines.some(line => isDebt(line.accountId));
  const onCredit = sortBy(entries.filter(movesDebt), entry => entry.date + entry.id);
  if (onCredit.length === 0) {
    return [];
  }
  const debtsOn = (side: Side) =>
    onCredit.flatMap(entry =>
      entry.lines
        .filter(line => line.side === side && isDebt(line.accountId))
        .map(line => legOf(entry, line, chart, reader)),
    );

  const paid = new Set<Leg | undefined>();
  const billsOf = shelve(
    debtsOn('credit'),
    bill => bill.amountYen,
    bill => !paid.has(bill),
  );
  const dueBy = ({amountYen, date}: Leg) => billsOf(amountYen).filter(bill => bill.date <= date);
  debtsOn('debit').forEach(payment => paid.add(dueBy(payment)[0]));

  const mayPay = (line: Line) =>
    line.direction === 'out' &&
    line.posting &&
    !line.isMove &&
    search.isFree(line) &&
    (isWaiting(line) || chart.get(line.posting.accountId).kind === 'expense');
  return lines.filter(mayPay).flatMap(line => {
    const due = dueBy(line).filter(
      bill =>
        daysBetween(bill.date, line.date) <= MOST_DAYS_TO_PAY &&
        !search.isRuledOut('bill', line, bill.name),
    );
    // Only a bank transfer may spell the supplier beyond recognition.
    const bill = due.find(each => sharePayee(each, line)) ?? (line.via === 'bank' && due[0]);
    if (!bill) {
      return [];
    }
    paid.add(bill);
    search.take(line);
    return paymentPair(bill, line);
  });
}
