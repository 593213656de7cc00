import type {UndoResult} from '@choba/core/api/imports';
import {notFound} from '../http/errors';
import {removeRecords, type Write} from '../sync/write';
import {importStore} from './importStore';
import {removeEntries} from './lines/bulkEntries';

/** Takes a file's lines and their entries out again, as though it had never been imported. */
export async function undoImport(write: Write, id: string): Promise<UndoResult> {
  const {sql, userId} = write;
  const [file] = await sql.rows<{count: number; onlyHere: string[]}>(
    `SELECT cardinality(line_ids) AS count, array(
       SELECT unnest(line_ids)
       EXCEPT SELECT unnest(line_ids) FROM statement_imports WHERE user_id = $1 AND id <> $2
       EXCEPT SELECT id FROM journal_entries WHERE user_id = $1 AND document_id IS NOT NULL
     ) AS "onlyHere"
     FROM statement_imports WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
  if (!file) {
    throw notFound();
  }
  const idsOf = async (query: string, among: readonly string[]) =>
    (await sql.rows<{id: string}>(query, [userId, among])).map(row => row.id);
  const lineIds = await idsOf(
    `DELETE FROM imported_lines WHERE user_id = $1 AND id = ANY($2) AND external_id IS NULL
     RETURNING id`,
    file.onlyHere,
  );
  const entryIds = await idsOf(
    'SELECT id FROM journal_entries WHERE user_id = $1 AND id = ANY($2)',
    lineIds,
  );
  await sql.rows(
    'UPDATE imported_lines SET twin_id = NULL WHERE user_id = $1 AND twin_id = ANY($2)',
    [userId, lineIds],
  );
  await removeEntries(write, entryIds);
  await removeRecords(write, importStore, [id]);
  return {removed: lineIds.length, kept: file.count - lineIds.length};
}
