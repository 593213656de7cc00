import type {Chart} from '../books/chart';
import {holdsMoney} from '../books/shortcuts';
import {yearOf} from '../dates';
import {longDate} from '../dateWords';
import {STATEMENT_TYPES} from '../imports/statementFile';
import {groupBy, sortBy} from '../lists';
import {text} from '../text';
import {absorbing, confirming, type Decision, dismissing} from './decision';
import {farLines, isOwed, isPrivate, isWaiting, type Leg, sharePayee, signedYen} from './legs';
import {type Line, linesWith} from './lines';
import {pairUp} from './pairUp';
import {type Pair, pairOf, type Search} from './search';

/** What two entries of one amount may also have in common. */
export const CRITERIA = ['date', 'payee', 'account'] as const;
export type Criterion = (typeof CRITERIA)[number];
export type Duplicate = Pair & {same: Record<Criterion, boolean>};

type Merge = Pick<Pair, 'accept' | 'outcome'>;

const isLine = (leg: Leg): leg is Line => 'via' in leg;

/** A statement or journal that lists a fare twice means two fares. */
function originOf(leg: Leg): string {
  const {source, id} = leg.entry;
  if (isLine(leg)) {
    return `${source} ${leg.accountId}`;
  }
  return source === 'journalFile' ? source : id;
}

function categoryOf(leg: Leg): string {
  return ((isLine(leg) && leg.posting) || farLines(leg)[0]!).accountId;
}

/** How much of the user's own choosing an entry holds, the weightiest sign first. */
function careFor(leg: Leg, chart: Chart): string {
  const {lines, documentId} = leg.entry;
  const accounts = lines.map(line => chart.get(line.accountId));
  const isWholeTransfer = accounts.every(account => holdsMoney(account) && !account.builtIn);
  return [isWholeTransfer, !isWaiting(leg), documentId !== null, !isLine(leg)].map(Number).join();
}

/** A statement knows best where the money came from, and a bank's better than a payment app's. */
function payerRank(leg: Leg): number {
  return isLine(leg) ? STATEMENT_TYPES.indexOf(leg.via) : STATEMENT_TYPES.length;
}

function merge(a: Leg, b: Leg, chart: Chart): Merge {
  const [chosen, spare] = careFor(a, chart) >= careFor(b, chart) ? [a, b] : [b, a];
  const [kept, other] = sortBy([chosen, spare], payerRank) as [Leg, Leg];
  // The user's own date decides the tax year. Within one, the earlier day is that of the purchase.
  const date = a.entry.taxYear === b.entry.taxYear && b.date < a.date ? b.date : a.date;
  const [category, payer] = [chart.get(categoryOf(chosen)).name, chart.get(kept.accountId).name];
  return {
    outcome: text(
      `「${payer.ja}」の取引1件にまとめます。科目は「${category.ja}」です`,
      `Becomes one entry on ${payer.en}, booked as ${category.en}`,
    ),
    accept: absorbing('duplicate', kept.entry, other.entry, {
      date,
      taxYear: yearOf(date),
      status: chosen.entry.status,
      description: chosen.entry.description || spare.entry.description,
      counterparty: chosen.entry.counterparty || spare.entry.counterparty,
      documentId: chosen.entry.documentId ?? spare.entry.documentId,
      lines: chosen.entry.lines.map(line => (line === chosen.own ? kept.own : line)),
    }),
  };
}

/** A filed year keeps the purchase, so its line only puts right which account paid for it. */
function offsetFiled(filed: Leg, line: Leg, chart: Chart): Merge {
  const owner = line.direction === 'out' ? 'ownerDrawings' : 'ownerFunds';
  const accountId = isPrivate(chart.get(filed.accountId)) ? owner : filed.accountId;
  // Under the shop's name, this would be learnt as the way to book that shop.
  const description = `${longDate(filed.date).ja}に記帳済みの取引の振替`;
  const offset: Decision =
    accountId === line.accountId
      ? [{remove: line.entry, intoId: filed.entry.id}]
      : [
          ...confirming(line.entry, {
            description,
            counterparty: '',
            lines: linesWith(line, {accountId, taxRate: 'outOfScope'}),
          }),
          ...dismissing('duplicate', filed.entry, description),
        ];
  return {
    outcome: text(
      '申告済みの年の取引はそのままにして、この明細を売上や経費から外します',
      'The filed year stays as it is, and this line is kept out of profit',
    ),
    accept: [...offset, ...dismissing('duplicate', filed.entry, line.name)],
  };
}

function isSameWay(a: Leg, b: Leg, chart: Chart): boolean {
  return chart.get(a.accountId).role === chart.get(b.accountId).role;
}

function isRuledOut(a: Leg, b: Leg, search: Search): boolean {
  return search.isRuledOut('duplicate', a, b.name) || search.isRuledOut('duplicate', b, a.name);
}

/** Cash from an ATM is not the purchase that it paid for, nor is an invoice its payment. */
function couldBeOne(a: Leg, b: Leg, search: Search): boolean {
  const {chart} = search;
  const isPlain = (leg: Leg) => !leg.isMove && !isOwed(chart.get(leg.accountId));
  return (
    originOf(a) !== originOf(b) &&
    (isSameWay(a, b, chart) || (isPlain(a) && isPlain(b))) &&
    !isRuledOut(a, b, search)
  );
}

function duplicateOf(a: Leg, b: Leg, sure: boolean, merging: Merge): Duplicate {
  const reject = dismissing('duplicate', a.entry, b.name);
  return {
    ...pairOf({kind: 'duplicate', rows: [a, b], sure, reject, ...merging}),
    same: {
      date: a.date === b.date,
      payee: sharePayee(a, b),
      account: categoryOf(a) === categoryOf(b),
    },
  };
}

/** A server that was restored from a backup fetches again what a device then gives back. */
export function findRefetched(lines: readonly Line[], search: Search): Duplicate[] {
  const repeated = [...groupBy(lines, line => line.entry.externalTxnId)].flatMap(([id, same]) =>
    id !== null && same.length > 1 ? same : [],
  );
  const keysOf = (line: Line) => [
    `${line.accountId} ${line.entry.externalTxnId} ${signedYen(line)}`,
  ];
  return pairUp(
    repeated,
    repeated,
    {keysOf, days: {before: 0, after: 0}, fits: (a, b) => a !== b && !isRuledOut(a, b, search)},
    search,
  ).map(([a, b]) => duplicateOf(a, b, true, merge(a, b, search.chart)));
}

/** Scanned and typed entries with the statement's line for the same payment, a few days apart. */
export function findReceiptLines(
  typed: readonly Leg[],
  lines: readonly Line[],
  isLocked: (leg: Leg) => boolean,
  search: Search,
): Duplicate[] {
  const {chart} = search;
  const unmerged = lines.filter(line => !search.hasAbsorbed('duplicate', line));
  const within = (before: number, after: number, alike: (a: Leg, b: Leg) => boolean) => {
    const fits = (own: Leg, line: Line) =>
      alike(own, line) &&
      !(own.entry.documentId && line.entry.documentId) &&
      couldBeOne(own, line, search);
    return pairUp(
      typed,
      unmerged,
      {keysOf: leg => [signedYen(leg)], days: {before, after}, fits},
      search,
    );
  };
  // An online shop charges the card when it ships. Most statements spell a shop their own way.
  return [...within(3, 10, sharePayee), ...within(2, 5, () => true)].map(([own, line]) => {
    const paidThatWay = isSameWay(own, line, chart);
    const sure =
      [sharePayee(own, line), paidThatWay, own.date === line.date].filter(Boolean).length > 1;
    return duplicateOf(own, line, sure, (isLocked(own) ? offsetFiled : merge)(own, line, chart));
  });
}

/** Any other two entries of one day and amount. People do buy a thing twice, so none is sure. */
export function findSameDay(legs: readonly Leg[], search: Search): Duplicate[] {
  const byDay = groupBy(legs, leg => `${leg.date} ${signedYen(leg)}`).values();
  const repeated = [...byDay]
    .filter(equal => equal.length > 1 && new Set(equal.map(originOf)).size > 1)
    .flat();
  const where = (alike: (a: Leg, b: Leg) => boolean) =>
    pairUp(
      repeated,
      repeated,
      {
        keysOf: leg => [signedYen(leg)],
        days: {before: 0, after: 0},
        fits: (a, b) => alike(a, b) && couldBeOne(a, b, search),
      },
      search,
    );
  return [...where(sharePayee), ...where(() => true)].map(([a, b]) =>
    duplicateOf(a, b, false, merge(a, b, search.chart)),
  );
}
