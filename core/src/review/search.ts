import type {Chart} from '../books/chart';
import {groupBy} from '../lists';
import type {Dismissal, PairKind} from '../records/dismissal';
import type {Text} from '../text';
import type {Decision, HeldEntry} from './decision';
import type {Leg} from './legs';
import type {Reader} from './reader';

/** `entry` is null for a sale among the typed opening balances. */
export type PairRow = Pick<Leg, 'date' | 'name' | 'accountId' | 'direction' | 'amountYen'> & {
  entry: HeldEntry | null;
};

/** Entries that seem to belong together, and what either answer would do. */
export type Pair = {
  id: string;
  kind: PairKind;
  rows: PairRow[];
  /** False where the user should look before accepting. */
  sure: boolean;
  outcome: Text;
  accept: Decision;
  reject: Decision;
};

export function pairOf(pair: Omit<Pair, 'id'>): Pair {
  return {...pair, id: [pair.kind, ...pair.rows.map(row => row.entry?.id)].join()};
}

/** What the searches of one review share. */
export type Search = {
  chart: Chart;
  reader: Reader;
  entryById: ReadonlyMap<string, HeldEntry>;
  /** An entry is in one pair at most. */
  isFree(leg: Leg): boolean;
  take(...legs: Leg[]): void;
  isRuledOut(kind: PairKind, leg: Leg, otherName: string): boolean;
  hasAbsorbed(kind: PairKind, leg: Leg): boolean;
};

export function startSearch(
  entries: readonly HeldEntry[],
  dismissals: readonly Dismissal[],
  chart: Chart,
  reader: Reader,
): Search {
  const entryById = new Map(entries.map(entry => [entry.id, entry]));
  const byEntry = groupBy(dismissals, dismissal => dismissal.entryId);
  const has = (kind: PairKind, {entry}: Leg, counts: (dismissal: Dismissal) => boolean) =>
    byEntry.get(entry.id)?.some(each => each.kind === kind && counts(each)) ?? false;
  return {
    chart,
    reader,
    entryById,
    ...nothingTaken(),
    isRuledOut: (kind, leg, name) =>
      has(
        kind,
        leg,
        ({absorbedId, otherName}) =>
          absorbedId === null && reader.payeeKey(otherName) === reader.payeeKey(name),
      ),
    hasAbsorbed: (kind, leg) =>
      has(kind, leg, ({absorbedId}) => absorbedId !== null && !entryById.has(absorbedId)),
  };
}

export type Taking = Pick<Search, 'isFree' | 'take'>;

export function nothingTaken(): Taking {
  const taken = new Set<string>();
  return {
    isFree: ({entry}) => !taken.has(entry.id),
    take: (...legs) => legs.forEach(({entry}) => taken.add(entry.id)),
  };
}
