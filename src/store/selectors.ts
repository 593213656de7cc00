import {
  type Collection,
  COLLECTION_NAMES,
  YEAR_COLLECTIONS,
  type YearCollection,
} from '@choba/core/api/collections';
import {chartOf} from '@choba/core/books/chart';
import type {IsoDate} from '@choba/core/dates';
import {sameItems, sortBy} from '@choba/core/lists';
import {defaultTaxYear} from '@choba/core/taxYears';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {isRefused, type Pending, refKey} from './replica/data';
import {type Local, overlay} from './replica/view';
import type {RootState} from './store';

type Selector<T> = (state: RootState) => T;

/** Remembers only the latest result, so that old copies of a year's books can be freed. */
export const derive = <const Inputs extends readonly Selector<unknown>[], Result>(
  inputs: Inputs,
  combine: (...values: {[N in keyof Inputs]: ReturnType<Inputs[N]>}) => Result,
  isSame?: (a: never, b: never) => boolean,
): Selector<Result> =>
  createSelector([...inputs] as Selector<unknown>[], combine as (...values: unknown[]) => Result, {
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
    memoizeOptions: {resultEqualityCheck: isSame as (a: Result, b: Result) => boolean},
    devModeChecks: {identityFunctionCheck: 'never'},
  }) as Selector<Result>;

function each<Name extends string>(names: readonly Name[], make: (name: Name) => unknown): never {
  return Object.fromEntries(names.map(name => [name, make(name)])) as never;
}

export const selectPending: Record<Collection, Selector<readonly Pending[]>> = each(
  COLLECTION_NAMES,
  collection =>
    derive(
      [(state: RootState) => state.data.outbox],
      outbox => outbox.filter(change => change.collection === collection),
      sameItems,
    ),
);

/** Each collection as the user sees it: the server's records under the outbox. */
export const selectAll: {[C in Collection]: Selector<readonly Local<C>[]>} = each(
  COLLECTION_NAMES,
  collection =>
    derive(
      [(state: RootState) => state.data.records[collection], selectPending[collection]],
      overlay<Collection>,
    ),
);

export const selectById: {[C in Collection]: Selector<ReadonlyMap<string, Local<C>>>} = each(
  COLLECTION_NAMES,
  collection =>
    derive([selectAll[collection]], all => new Map(all.map(record => [record.id, record]))),
);

/**
 * The pending changes that count in figures. One that the server refused is listed but does not,
 * so that a filed year keeps the figures that were filed.
 */
export const selectStanding: typeof selectPending = each(COLLECTION_NAMES, collection =>
  derive([selectPending[collection]], pending => {
    const refused = new Set(pending.filter(isRefused).map(refKey));
    return pending.filter(
      change => !isRefused(change) && !change.replacedBy?.some(key => refused.has(key)),
    );
  }),
);

/** What figures are worked out from. */
export const selectCounted: typeof selectAll = each(COLLECTION_NAMES, collection =>
  derive(
    [
      selectAll[collection],
      (state: RootState) => state.data.records[collection],
      selectPending[collection],
      selectStanding[collection],
    ],
    (all, records, pending, standing) =>
      standing.length < pending.length ? overlay<Collection>(records, standing) : all,
  ),
);

/** The open year's profile: the one that the user chose, or else the earliest still to be filed. */
export const selectProfile = derive(
  [selectAll.profiles, (state: RootState) => state.preferences.openYear],
  (profiles, openYear): Local<'profiles'> | undefined => {
    const byYear = sortBy(profiles, profile => profile.taxYear);
    return (
      byYear.find(profile => profile.taxYear === openYear) ??
      byYear.find(profile => !profile.locked) ??
      byYear.at(-1)
    );
  },
);

export const selectToday: Selector<IsoDate> = state => state.today;

export const selectOpenYear: Selector<number> = state =>
  selectProfile(state)?.taxYear ?? defaultTaxYear(state.today);

export const selectInYear: {[C in YearCollection]: Selector<readonly Local<C>[]>} = each(
  YEAR_COLLECTIONS,
  collection =>
    derive([selectAll[collection], selectOpenYear], (records, year) =>
      records.filter(record => record.taxYear === year),
    ),
);

export const selectChart = derive([selectAll.accounts], chartOf);

/** Each unsent record's latest change, by `refKey`. */
export const selectUnsent = derive(
  [(state: RootState) => state.data.outbox],
  (outbox): ReadonlyMap<string, Pending> =>
    new Map(outbox.map(pending => [refKey(pending), pending])),
);
