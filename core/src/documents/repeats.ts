import {payeeKey} from '../imports/payeeKey';
import type {Particulars, StoredDocument} from '../records/document';
import type {JournalEntry} from '../records/entry';
import {particularsOf} from './particulars';

/** `entry` has booked it already, or else another draft of it is still waiting. */
export type Repeat<Entry> = {entry: Entry} | {draft: StoredDocument};

type Held<Entry> = {
  documents: readonly StoredDocument[];
  /** The oldest first. */
  drafts: readonly StoredDocument[];
  entries: readonly Entry[];
};

const isSamePayment = (a: Particulars, b: Particulars) =>
  a.date !== null && a.amountYen !== null && a.date === b.date && a.amountYen === b.amountYen;

const isSameReceipt = (a: Particulars, b: Particulars) =>
  isSamePayment(a, b) && payeeKey(a.vendor) === payeeKey(b.vendor);

/** Finds a draft's receipt among what the user has: the same file, or date, total and vendor. */
export function findRepeat<Entry extends JournalEntry>(
  draft: Particulars & Pick<StoredDocument, 'id' | 'contentHash'>,
  {documents, drafts, entries}: Held<Entry>,
): Repeat<Entry> | null {
  const copies = new Set<string | null>(
    documents
      .filter(({contentHash}) => contentHash !== null && contentHash === draft.contentHash)
      .map(({id}) => id),
  );
  // A statement spells a shop its own way, and a typed entry may not name it at all.
  const books = (entry: Entry) =>
    entry.date === draft.date &&
    (entry.documentId ? isSameReceipt : isSamePayment)(draft, particularsOf(entry));
  const entry = entries.find(
    each => each.documentId !== draft.id && (copies.has(each.documentId) || books(each)),
  );
  if (entry) {
    return {entry};
  }
  const first = drafts.find(
    each => each.id === draft.id || copies.has(each.id) || isSameReceipt(draft, each),
  );
  return first && first.id !== draft.id ? {draft: first} : null;
}
