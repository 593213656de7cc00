import {LINKING_COLLECTIONS} from '@choba/core/documents/particulars';
import type {BookedScan} from '@choba/core/documents/scanForm';
import {fileDocuments} from '@choba/core/documents/searchDocuments';
import {sameItems, sortBy} from '@choba/core/lists';
import {isScanKind, scanReadingOf} from '@choba/core/records/document';
import type {Local} from './replica/view';
import {derive, selectAll} from './selectors';
import type {RootState} from './store';
import type {Edit} from './sync/edits';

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

/** The scans that became confirmed entries, the latest first. */
export const selectBookedScans = derive(
  [selectInOrder, selectAll.entries],
  (documents, entries): readonly BookedScan[] => {
    const linking = entries.filter(({documentId, status}) => documentId && status === 'confirmed');
    const byDocument = new Map(linking.map(entry => [entry.documentId, entry]));
    return documents
      .flatMap(document => {
        const [reading, entry] = [scanReadingOf(document), byDocument.get(document.id)];
        if (!reading || !entry) {
          return [];
        }
        const {phone, registrationNo, printedVendor, paidBy} = reading;
        return {phone, registrationNo, printedVendor, paidBy, entry};
      })
      .reverse();
  },
);

export const selectFiledDocuments = derive(
  [selectInOrder, selectAll.entries, selectAll.deductionItems, selectAll.slips],
  (documents, entries, items, slips) => fileDocuments(documents, [...entries, ...items, ...slips]),
);
export type FiledDocument = ReturnType<typeof selectFiledDocuments>[number];

/**
 * Unlinks a document and deletes it. The server would unlink it too, but a record that was edited
 * here before the next sync would then be in conflict with itself.
 */
export function deletionOf({document, links}: FiledDocument): Edit[] {
  const unlinking = links.map((link): Edit => {
    const record = {...link, documentId: null};
    if ('lines' in record) {
      return {save: 'entries', record};
    }
    return 'payer' in record ? {save: 'slips', record} : {save: 'deductionItems', record};
  });
  return [...unlinking, {remove: 'documents', record: document}];
}
