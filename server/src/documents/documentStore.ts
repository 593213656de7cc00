import type {RecordOf} from '@choba/core/api/collections';
import type {LinkingCollection} from '@choba/core/documents/particulars';
import {deductionItemStore} from '../deductions/deductionItemStore';
import {entryStore} from '../journal/entryStore';
import {slipStore} from '../returns/stores';
import {putRecords, type RecordStore, type Write} from '../sync/write';
import {documentTable} from './documentTable';
import {queueFileRemoval} from './removeFiles';

async function unlink<C extends LinkingCollection>(
  write: Write,
  store: RecordStore<C>,
  tableName: string,
  documentIds: readonly string[],
): Promise<void> {
  const linked = await write.sql.rows<{id: string}>(
    `SELECT id FROM ${tableName} WHERE user_id = $1 AND document_id = ANY($2) ORDER BY id`,
    [write.userId, documentIds],
  );
  const records = await store.read(
    write,
    linked.map(row => row.id),
  );
  await putRecords(
    write,
    store,
    records.map((record): RecordOf<C> => ({...record, documentId: null})),
  );
}

export const documentStore: RecordStore<'documents'> = {
  ...documentTable,
  async erase(write, ids) {
    await unlink(write, entryStore, 'journal_entries', ids);
    await unlink(write, deductionItemStore, 'deduction_items', ids);
    await unlink(write, slipStore, 'withholding_slips', ids);
    await documentTable.erase(write, ids);
    await queueFileRemoval(write.sql, {userId: write.userId, ids});
  },
};
