import {isDeepStrictEqual} from 'node:util';
import type {RecordOf, YearCollection} from '@choba/core/api/collections';
import {particularsOf} from '@choba/core/documents/particulars';
import {putRecords, type Write} from '../sync/write';
import {documentTable} from './documentTable';

/**
 * Ends the wait of each draft that these saved records link to. Its document takes the date, amount
 * and vendor that the user confirmed, and keeps them if the record is later deleted.
 */
export async function settleDrafts(
  write: Write,
  records: readonly RecordOf<YearCollection>[],
): Promise<void> {
  const confirmed = new Map(
    records.flatMap(record =>
      'documentId' in record && record.documentId
        ? [[record.documentId, particularsOf(record)] as const]
        : [],
    ),
  );
  if (confirmed.size === 0) {
    return;
  }
  const changed = (await documentTable.read(write, [...confirmed.keys()]))
    .filter(({awaitingReview, extracted}) => awaitingReview || extracted)
    .flatMap(document => {
      const settled = {...document, ...confirmed.get(document.id), awaitingReview: false};
      return isDeepStrictEqual(settled, document) ? [] : settled;
    });
  if (changed.length > 0) {
    await putRecords(write, documentTable, changed);
  }
}
