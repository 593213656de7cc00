import type {UndoResult} from '@choba/core/api/imports';
import {notFound} from '../http/errors';
import {dismissalStore} from '../journal/dismissalStore';
import {entryStore} from '../journal/entryStore';
import {removeRecords, type Write} from '../sync/write';
import {importStore} from './importStore';
import {bookOnRequest} from './lines/unbookedLines';

/** Forgets the merges that these lines were part of, and books again the other side of each. */
async function unmerge(write: Write, lineIds: string[], entryIds: string[]): Promise<void> {
  const merges = await write.sql.rows<{id: string; absorbedId: string; lostEntry: boolean}>(
    `SELECT id, absorbed_id AS "absorbedId", entry_id = ANY($3) AS "lostEntry" FROM dismissals
     WHERE user_id = $1 AND absorbed_id IS NOT NULL AND (entry_id = ANY($2) OR absorbed_id = ANY($2))`,
    [write.userId, lineIds, entryIds],
  );
  await removeRecords(
    write,
    dismissalStore,
    merges.map(({id}) => id),
  );
  await bookOnRequest(write, {
    ids: merges.filter(merge => merge.lostEntry).map(merge => merge.absorbedId),
  });
}

/** Takes a file's lines and their entries out again, as though it had never been imported. */
export async function undoImport(write: Write, id: string): Promise<UndoResult> {
  const {sql, userId} = write;
  const [file] = await sql.rows<{count: number; onlyHere: string[]}>(
    `SELECT cardinality(line_ids) AS count, array(
       SELECT unnest(line_ids)
       EXCEPT SELECT unnest(line_ids) FROM statement_imports WHERE user_id = $1 AND id <> $2
       EXCEPT SELECT id FROM journal_entries WHERE user_id = $1 AND document_id IS NOT NULL
       EXCEPT SELECT entry_id FROM dismissals WHERE user_id = $1 AND absorbed_id IS NOT NULL
         AND NOT EXISTS (SELECT FROM imported_lines WHERE user_id = $1 AND id = absorbed_id)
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
  await removeRecords(write, entryStore, entryIds);
  await unmerge(write, lineIds, entryIds);
  await removeRecords(write, importStore, [id]);
  return {removed: lineIds.length, kept: file.count - lineIds.length};
}
