import type {Chart} from '../books/chart';
import type {JournalLine} from '../records/entry';
import {sumBy} from '../money';
import {text} from '../text';
import {confirming, dismissing} from './decision';
import {farLines, isWaiting, type Leg} from './legs';
import {type Line, linesWith} from './lines';
import {pairUp} from './pairUp';
import {nothingTaken, type Pair, pairOf, type Search} from './search';

export const MOST_DAYS_TO_REFUND = 120;

type Refunds = {
  pairs: Pair[];
  /** By refund: its purchase, where that is waiting too. One decision then books both. */
  waitingPurchases: Map<Line, Leg>;
};

function refundPair(refund: Line, purchase: Leg, chart: Chart): Pair {
  const costs = farLines(purchase);
  const isWhole = sumBy(costs, cost => cost.amountYen) === refund.amountYen;
  const reversed = costs.map((cost): JournalLine => ({...cost, side: 'credit'}));
  const {name} = chart.get(costs[0]!.accountId);
  return pairOf({
    kind: 'refund',
    rows: [purchase, refund],
    sure: refund.isRefund && (isWhole || costs.length === 1),
    outcome: text(
      `売上にはせず、返金として「${name.ja}」から差し引きます`,
      `Comes off ${name.en}, and is not a sale`,
    ),
    accept: confirming(refund.entry, {
      counterparty: purchase.entry.counterparty,
      lines: isWhole ? [refund.own, ...reversed] : linesWith(refund, costs[0]!),
    }),
    reject: dismissing('refund', refund.entry, purchase.name),
  });
}

/** Money back from a payee, with the purchase of that amount or else the latest larger one. */
export function findRefunds(lines: readonly Line[], legs: readonly Leg[], search: Search): Refunds {
  const {chart} = search;
  const incoming = lines.filter(
    line =>
      line.direction === 'in' &&
      isWaiting(line) &&
      line.posting &&
      (line.isRefund || !line.sure) &&
      search.isFree(line),
  );
  const refunding = new Set(incoming.flatMap(line => line.payees));
  const purchases = legs.filter(
    leg => leg.direction === 'out' && !leg.isMove && leg.payees.some(payee => refunding.has(payee)),
  );
  const fits = (refund: Line, purchase: Leg) =>
    purchase.amountYen >= refund.amountYen &&
    (refund.isRefund || !isWaiting(purchase)) &&
    chart.get(farLines(purchase)[0]!.accountId).kind !== 'liability' &&
    !search.isRuledOut('refund', refund, purchase.name);
  // A refund leaves its purchase as it is, so the purchase may be in another pair as well.
  const taking = nothingTaken();
  const by = (refunds: Line[], keysOf: (leg: Leg) => string[]) =>
    pairUp(
      refunds,
      purchases,
      {keysOf, days: {before: MOST_DAYS_TO_REFUND, after: 0}, fits},
      taking,
    );
  const found = [
    ...by(incoming, ({payees, amountYen}) => payees.map(payee => `${amountYen} ${payee}`)),
    ...by(
      incoming.filter(line => line.isRefund),
      ({payees}) => payees,
    ),
  ];
  return {
    pairs: found
      .filter(([, purchase]) => !isWaiting(purchase))
      .map(([refund, purchase]) => refundPair(refund, purchase, chart)),
    waitingPurchases: new Map(found.filter(([, purchase]) => isWaiting(purchase))),
  };
}
