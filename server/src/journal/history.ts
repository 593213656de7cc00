import {isDeepStrictEqual} from 'node:util';
import type {EntryChange, HistoryPage, HistoryQuery} from '@choba/core/api/entryHistory';
import type {JournalEntry} from '@choba/core/records/entry';
import type {Scope, Write} from '../sync/write';

/** What the books say of an entry. Saving it again with the same is no change. */
function substance({
  date,
  description,
  counterparty,
  status,
  adjustment,
  documentId,
  lines,
}: JournalEntry): unknown[] {
  const amounts = lines.map(line => [
    line.accountId,
    line.side,
    line.amountYen,
    line.taxRate,
    line.qualifiedInvoice ?? true,
    line.businessType,
  ]);
  return [date, description, counterparty, status, adjustment, documentId, amounts];
}

/** Records what became of confirmed entries. One that is not among `saved` was deleted. */
export async function keepHistory(
  {sql, userId, now}: Write,
  confirmed: readonly JournalEntry[],
  saved: readonly JournalEntry[],
): Promise<void> {
  if (confirmed.length === 0) {
    return;
  }
  const savedById = new Map(saved.map(entry => [entry.id, entry]));
  const changes = confirmed
    .map(before => ({before, after: savedById.get(before.id)}))
    .filter(({before, after}) => !after || !isDeepStrictEqual(substance(before), substance(after)))
    .map(({before, after}, index) => ({
      place: index + 1,
      before,
      after,
      removed: before.documentId === after?.documentId ? null : before.documentId,
    }));
  await sql.rows(
    `INSERT INTO entry_history
       (user_id, number, entry_id, tax_year, changed_at, before, after, removed_document)
     SELECT $1, place + (SELECT coalesce(max(number), 0) FROM entry_history WHERE user_id = $1),
       before ->> 'id', (before ->> 'taxYear')::integer, $2, before, after,
       (SELECT file_name FROM documents WHERE user_id = $1 AND id = removed)
     FROM json_to_recordset($3) AS change (place bigint, before jsonb, after jsonb, removed text)`,
    [userId, now, JSON.stringify(changes)],
  );
}

export async function readHistory(
  {sql, userId}: Scope,
  {taxYear, entryId, before, limit}: HistoryQuery,
): Promise<HistoryPage> {
  const rows = await sql.rows<EntryChange>(
    `SELECT number, changed_at AS "changedAt", before, after, removed_document AS "removedDocument"
     FROM entry_history
     WHERE user_id = $1 AND ($2::integer IS NULL OR tax_year = $2)
       AND ($3::text IS NULL OR entry_id = $3) AND ($4::bigint IS NULL OR number < $4)
     ORDER BY number DESC LIMIT $5`,
    [userId, taxYear, entryId, before, limit + 1],
  );
  const changes = rows.slice(0, limit);
  return {changes, next: rows.length > limit ? changes.at(-1)!.number : null};
}
