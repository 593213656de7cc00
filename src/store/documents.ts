import {LINKING_COLLECTIONS} from '@choba/core/documents/particulars';
import {sortBy} from '@choba/core/lists';
import {isScanKind} from '@choba/core/records/document';
import type {Local} from './replica/view';
import {derive, sameItems, selectAll} from './selectors';
import type {RootState} from './store';

/** Sorts after any real time. */
const NOT_YET_SENT = '9999';

/** Every document, the oldest first. */
const selectInOrder = derive([selectAll.documents], documents =>
  sortBy(documents, ({addedAt}) => addedAt ?? NOT_YET_SENT),
);

/**
 * The documents that await review, of all years and the oldest first. A link from any saved record
 * ends the wait before the server has heard of it, even if that record has been deleted since.
 */
export const selectDrafts = derive(
  [
    selectInOrder,
    (state: RootState) => state.data.records,
    (state: RootState) => state.data.outbox,
  ],
  (documents, records, outbox): readonly Local<'documents'>[] => {
    const waiting = new Map(
      documents.filter(({awaitingReview}) => awaitingReview).map(draft => [draft.id, draft]),
    );
    const settle = (record: object | null) =>
      record && 'documentId' in record && waiting.delete(record.documentId as string);
    if (waiting.size > 0) {
      LINKING_COLLECTIONS.forEach(collection => records[collection].forEach(settle));
      outbox.forEach(({record}) => settle(record));
    }
    return [...waiting.values()];
  },
  sameItems,
);

/** Receipts, invoices and bills, which wait in To review. */
export const selectScanDrafts = derive(
  [selectDrafts],
  drafts => drafts.filter(({kind}) => isScanKind(kind)),
  sameItems,
);

/** Deduction papers and slips, which wait on their Deductions card. */
export const selectPaperDrafts = derive(
  [selectDrafts],
  drafts => drafts.filter(({kind}) => !isScanKind(kind)),
  sameItems,
);
