import type {Dismissal, PairKind} from '../records/dismissal';
import type {JournalEntry} from '../records/entry';

export type HeldEntry = JournalEntry & {version: number};

export type Step =
  | {change: HeldEntry; to: HeldEntry}
  | {remove: HeldEntry; intoId: string | null}
  | {dismiss: Omit<Dismissal, 'id'>};

/** What one answer does to the books. The steps reach the server one by one, in this order. */
export type Decision = Step[];

export function confirming(entry: HeldEntry, changes: Partial<JournalEntry> = {}): Decision {
  return [{change: entry, to: {...entry, status: 'confirmed', ...changes}}];
}

export function deleting(entry: HeldEntry): Decision {
  return [{remove: entry, intoId: null}];
}

export function dismissing(kind: PairKind, {id}: JournalEntry, otherName: string): Decision {
  return [{dismiss: {kind, entryId: id, otherName, absorbedId: null}}];
}

/** The entry that stays is made whole before the other goes, so stopping half way loses nothing. */
export function absorbing(
  kind: PairKind,
  kept: HeldEntry,
  other: HeldEntry,
  changes: Partial<JournalEntry>,
): Decision {
  return [
    ...confirming(kept, changes),
    {dismiss: {kind, entryId: kept.id, otherName: '', absorbedId: other.id}},
    {remove: other, intoId: kept.id},
  ];
}
