import {type Collection, COLLECTION_NAMES, type RecordOf} from '@choba/core/api/collections';
import {NEW_RECORD} from '@choba/core/api/sync';
import {groupBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {type Pending, refKey} from '../../store/replica/data';
import {
  derive,
  selectAll,
  selectById,
  selectChart,
  selectProfile,
  selectToday,
} from '../../store/selectors';
import type {RootState} from '../../store/store';
import {namesIn} from './describe/names';

/** A record's unsent changes, taken as one. */
export type Unsent = Pending & {
  change: 'added' | 'edited' | 'deleted';
  onServer: boolean;
  /** The copy to name it by, which a deletion has to borrow. */
  subject: RecordOf<Collection> | undefined;
};

const selectRecords = (state: RootState) => state.data.records;

export const selectUnsentRecords = derive(
  [(state: RootState) => state.data.outbox, selectRecords],
  (outbox, records) =>
    Array.from(groupBy(outbox, refKey).values(), (chain): Unsent => {
      const latest = chain.at(-1)!;
      const held = records[latest.collection].get(latest.id);
      const saved = latest.basedOn === NEW_RECORD ? 'added' : 'edited';
      return {
        ...latest,
        change: latest.record ? saved : 'deleted',
        onServer: held !== undefined,
        subject: chain.findLast(({record}) => record)?.record ?? held,
      };
    }),
);

export const selectCounts = derive([selectUnsentRecords, selectRecords], (unsent, records) => {
  const stuck = unsent.filter(({problem}) => problem).length;
  const held = sumBy(COLLECTION_NAMES, name => records[name].size);
  const outdated = unsent.filter(({onServer}) => onServer).length;
  return {waiting: unsent.length - stuck, stuck, synced: held - outdated};
});

export const selectNames = derive(
  [
    selectChart,
    selectById.documents,
    selectById.entries,
    selectProfile,
    selectAll.profiles,
    selectAll.slips,
    selectToday,
  ],
  (chart, documents, entries, profile, profiles, slips, today) =>
    namesIn({chart, documents, entries, profile: profile!, profiles, slips, today}),
);
