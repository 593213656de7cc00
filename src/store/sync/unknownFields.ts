import {type Collection, type RecordOf, schemaOf} from '@choba/core/api/collections';
import type {Stamp} from '@choba/core/api/sync';
import isEqual from 'fast-deep-equal/es6';

// A newer server's records may have fields that this app's schemas strip. A record is saved whole,
// so an edit that left them out would erase them.

type Fields = Record<string, unknown>;
type AnyRecord = RecordOf<Collection>;

const STAMP: readonly string[] = ['version', 'updatedAt'] satisfies (keyof Stamp)[];

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

function only(fields: Fields, wanted: (name: string) => boolean): Fields {
  const kept: Fields = {};
  for (const name of Object.keys(fields).filter(wanted)) {
    kept[name] = fields[name];
  }
  return kept;
}

function isSameItem(a: unknown, b: unknown): boolean {
  return isEqual(a, b) || (isFields(a) && isFields(b) && 'id' in a && a.id === b.id);
}

/** `known` is `whole` without what this app cannot see. */
function restore(edited: unknown, whole: unknown, known: unknown): unknown {
  if (Array.isArray(edited) && Array.isArray(whole) && Array.isArray(known)) {
    return edited.map(item => {
      const n = known.findIndex(each => isSameItem(each, item));
      return restore(item, whole[n], known[n]);
    });
  }
  if (!isFields(edited) || !isFields(whole) || !isFields(known)) {
    return edited;
  }
  const restored = only(whole, name => !(name in known));
  for (const name in edited) {
    restored[name] = restore(edited[name], whole[name], known[name]);
  }
  return restored;
}

export function withoutStamp(record: AnyRecord): AnyRecord {
  return only(record, name => !STAMP.includes(name)) as AnyRecord;
}

export function knownPart(collection: Collection, record: AnyRecord): AnyRecord {
  return schemaOf(collection).safeParse(record).data ?? withoutStamp(record);
}

/** A parsed edit, with the unknown fields of the copy that it replaces. */
export function withUnknownFields(
  collection: Collection,
  edited: AnyRecord,
  replaced: AnyRecord | null | undefined,
): AnyRecord {
  if (!replaced) {
    return edited;
  }
  const known = only(knownPart(collection, replaced), name => name in edited);
  const whole = withoutStamp(replaced);
  return isEqual(whole, known) ? edited : (restore(edited, whole, known) as AnyRecord);
}
