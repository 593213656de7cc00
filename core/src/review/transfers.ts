import type {Account, Chart} from '../books/chart';
import {transferLines} from '../books/shortcuts';
import {statementTypeOf} from '../imports/transaction';
import {transferBetween} from '../imports/transfers';
import {text} from '../text';
import {absorbing, dismissing} from './decision';
import {isWaiting, sharePayee, signedYen} from './legs';
import {type Line, postingOf} from './lines';
import {pairUp} from './pairUp';
import {type Pair, pairOf, type Search} from './search';

/** A line, and the account at which it is booked as arriving or leaving. */
type End = Line & {far: Account};

/** A transfer booked straight between two banks doesn't show which of them listed it. */
function endsOf(line: Line, chart: Chart): End[] {
  if (!line.posting) {
    return [];
  }
  const far = chart.get(line.posting.accountId);
  if (far.builtIn || statementTypeOf(far.role) !== line.via) {
    return [{...line, far}];
  }
  const fromFarEnd: End = {
    ...line,
    accountId: far.id,
    direction: line.direction === 'in' ? 'out' : 'in',
    posting: postingOf(line.own),
    far: chart.get(line.accountId),
  };
  return [{...line, far}, fromFarEnd].map(end => ({...end, sure: false}));
}

function transferPair(from: End, to: End, sure: boolean, chart: Chart): Pair {
  const [source, target] = [chart.get(from.accountId), chart.get(to.accountId)];
  return pairOf({
    kind: 'transfer',
    rows: [from, to],
    sure,
    outcome: text(
      `「${source.name.ja}」から「${target.name.ja}」への移動として1件にまとめます。売上にも経費にもなりません`,
      `Becomes one move from ${source.name.en} to ${target.name.en}: neither a sale nor an expense`,
    ),
    accept: absorbing('transfer', from.entry, to.entry, {
      // With the earlier day, each account agrees with its statement by the day of its own line.
      date: from.date < to.date ? from.date : to.date,
      documentId: from.entry.documentId ?? to.entry.documentId,
      lines: transferLines({fromId: source.id, toId: target.id, amountYen: to.amountYen}, chart),
    }),
    reject: dismissing('transfer', from.entry, to.name),
  });
}

/** The two sides of a transfer over New Year stay apart, each in its own year. */
function pairEnds(
  lines: readonly Line[],
  daysApart: number,
  fits: (from: End, to: End) => boolean,
  search: Search,
): [End, End][] {
  const amounts = new Set(
    lines.flatMap(line => (line.isMove ? [line.amountYen, -line.amountYen] : signedYen(line))),
  );
  const ends = lines
    .filter(line => amounts.has(-signedYen(line)))
    .filter(line => statementTypeOf(search.chart.get(line.accountId).role))
    .filter(line => !search.hasAbsorbed('transfer', line))
    .flatMap(line => endsOf(line, search.chart));
  const mayReach = ({isMove, far}: End, other: End) =>
    !isMove || far.builtIn || far.id === other.accountId;
  return pairUp(
    ends.filter(end => end.direction === 'out'),
    ends.filter(end => end.direction === 'in'),
    {
      keysOf: ({entry, amountYen}) => [`${entry.taxYear} ${amountYen}`],
      days: {before: daysApart, after: daysApart},
      fits: (from, to) =>
        from.accountId !== to.accountId &&
        mayReach(from, to) &&
        mayReach(to, from) &&
        fits(from, to) &&
        !search.isRuledOut('transfer', from, to.name),
    },
    search,
  );
}

/** Card bills, top-ups and transfers whose two lines both say so. */
export function findTransfers(lines: readonly Line[], search: Search): Pair[] {
  const meet = (from: End, to: End) =>
    from.far === to.far || from.far.id === to.accountId || to.far.id === from.accountId;
  return pairEnds(
    lines.filter(line => line.isMove),
    5,
    meet,
    search,
  ).map(([from, to]) => transferPair(from, to, from.sure && to.sure, search.chart));
}

/** Where only one line says so, or neither does, as with a bank transfer in the user's own name. */
export function findPossibleTransfers(lines: readonly Line[], search: Search): Pair[] {
  const undecided = (line: Line) => isWaiting(line) && !line.sure && !line.isRefund;
  const plausible = (from: End, to: End) => {
    const through = transferBetween(from.via, to.via).accountId;
    const routes = [from, to].filter(end => end.isMove).map(end => end.far.role);
    const alike =
      routes.length > 0
        ? routes.includes(through) && routes.every(role => role === through || role === 'cash')
        : through === 'bank' && (from.date === to.date || sharePayee(from, to));
    return alike && (isWaiting(from) || isWaiting(to));
  };
  return pairEnds(
    lines.filter(line => line.isMove || undecided(line)),
    3,
    plausible,
    search,
  ).map(([from, to]) => transferPair(from, to, false, search.chart));
}
