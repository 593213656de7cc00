import type {RecordOf, YearCollection} from '@choba/core/api/collections';
import {YEAR_LOCKED, YEAR_NOT_OPEN} from '@choba/core/records/profile';
import {Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {prepared} from '../db/database';
import {settleDrafts} from '../documents/settleDrafts';
import {tableStore} from '../sync/tableStore';
import type {RecordStore, Write} from '../sync/write';

const NO_DOCUMENT = text(
  '添付した書類が見つかりません。添付を外すか、もう一度添付してください',
  'The attached document is gone. Remove the attachment or attach it again',
);

/**
 * A `tableStore` for records that make up a year's return. It refuses a change unless the year
 * that the record is in, and any that it is leaving, is open, and any attached document is there.
 */
export function yearStore<C extends YearCollection>(
  collection: C,
  tableName: string,
): RecordStore<C> {
  const table = tableStore(collection, tableName);
  const obstacles = prepared(
    `SELECT
       (SELECT count(*) FROM tax_profiles WHERE user_id = $1 AND tax_year = ANY($3)) AS years,
       (SELECT count(*) FROM documents WHERE user_id = $1 AND id = ANY($4)) AS documents,
       EXISTS (
         SELECT FROM tax_profiles WHERE user_id = $1 AND locked AND (
           tax_year = ANY($3) OR
           tax_year IN (SELECT tax_year FROM ${tableName} WHERE user_id = $1 AND id = ANY($2))
         )
       ) AS locked`,
  );

  async function allow(
    {sql, userId}: Write,
    ids: readonly string[],
    records: readonly RecordOf<C>[],
  ) {
    const years = new Set(records.map(record => record.taxYear));
    const documentIds = new Set(
      records.flatMap(record => ('documentId' in record && record.documentId) || []),
    );
    const [found] = await sql.rows<{years: number; documents: number; locked: boolean}>(obstacles, [
      userId,
      ids,
      [...years],
      [...documentIds],
    ]);
    if (found?.years !== years.size) {
      throw refuseField('taxYear', YEAR_NOT_OPEN);
    }
    if (found.locked) {
      throw new Refusal('invalid', YEAR_LOCKED);
    }
    if (found.documents !== documentIds.size) {
      throw refuseField('documentId', NO_DOCUMENT);
    }
  }

  return {
    ...table,
    async upsert(write, records) {
      const ids = records.map(record => record.id);
      await allow(write, ids, records);
      await table.upsert(write, records);
      await settleDrafts(write, records);
    },
    async erase(write, ids) {
      await allow(write, ids, []);
      await table.erase(write, ids);
    },
  };
}
