import {isNarrowed, type JournalFilter} from '@choba/core/books/journalFilter';
import {type IsoDate, monthOf} from '@choba/core/dates';
import type {JournalEntry} from '@choba/core/records/entry';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useAppSelector, useProfile, useRuntime} from '../../store/hooks';
import {selectFirstMonth, selectJustAdded} from '../../store/journal';

/** What was chosen in the calendar. */
export type Period = {month: number; day?: IsoDate};

type JournalView = {
  filter: JournalFilter;
  setFilter(filter: JournalFilter): void;
  /** Whether a filter is set or a search has begun, which puts the calendar away. */
  narrowed: boolean;
  /** Null is the whole year. */
  period: Period | null;
  setPeriod(period: Period | null): void;
  /** The calendar's page. */
  month: number;
  /** What the list holds: the filter's matches over the whole year, or else the period. */
  shown: JournalFilter;
};

const NO_FILTER: JournalFilter = {};

/** Adjusts state in the render in which `value` changes, so that no stale frame is drawn. */
function useOnChange(value: unknown, adjust: () => void): void {
  const [seen, setSeen] = useState(value);
  if (seen !== value) {
    setSeen(value);
    adjust();
  }
}

/** Hears of each new entry at once, since it may have synced before the Journal is shown again. */
function useOnAdded(handle: (entry: JournalEntry) => void): void {
  const {store} = useRuntime();
  const onAdded = useEffectEvent(handle);
  useEffect(() => {
    let seen = selectJustAdded(store.getState())?.id;
    return store.subscribe(() => {
      const added = selectJustAdded(store.getState());
      if (added && added.id !== seen) {
        onAdded(added);
      }
      seen = added?.id;
    });
  }, [store]);
}

/** `given` is a filter that another screen opened the tab with. */
export function useJournalView(given = NO_FILTER): JournalView {
  const {taxYear} = useProfile();
  const firstMonth = useAppSelector(selectFirstMonth);
  const [filter, setFilter] = useState(given);
  const [period, setPeriod] = useState<Period | null>(null);
  const month = period?.month ?? firstMonth;

  useOnChange(given, () => setFilter(given));
  useOnChange(taxYear, () => {
    setFilter(NO_FILTER);
    setPeriod(null);
  });
  // The calendar turns to a new entry, so that the user sees it arrive.
  useOnAdded(added => {
    if (added.taxYear === taxYear && (period?.day || monthOf(added.date) !== month)) {
      setPeriod({month: monthOf(added.date), day: period?.day && added.date});
    }
  });

  const narrowed = isNarrowed(filter) || filter.text !== undefined;
  const shown = useMemo(
    () => (narrowed ? filter : {month: period?.month, from: period?.day, to: period?.day}),
    [narrowed, filter, period],
  );
  return {filter, setFilter, narrowed, period, setPeriod, month, shown};
}
