import {type Collection, COLLECTIONS, type RecordOf} from '@choba/core/api/collections';
import {prepared} from '../db/database';
import type {RecordStore} from './write';

const snakeCase = (name: string) => name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

/**
 * The SQL of a collection that has one row per record and one column per field, named in snake
 * case; a nested field is a `jsonb` column.
 */
export function tableStore<C extends Collection>(collection: C, table: string): RecordStore<C> {
  const fields = Object.keys(COLLECTIONS[collection].schema.shape).map(field => ({
    field: field as keyof RecordOf<C> & string,
    column: snakeCase(field),
  }));
  const columns = fields.map(({column}) => `"${column}"`);
  const select = `SELECT ${fields.map(({field, column}) => `"${column}" AS "${field}"`)}
    FROM ${table} WHERE user_id = $1`;
  // OFFSET 0 keeps this a look-up for each id. Otherwise a page of them reads all the user's rows.
  const lookUp = `SELECT found.* FROM unnest($2::text[]) WITH ORDINALITY AS asked (wanted, place),
    LATERAL (${select} AND id = wanted OFFSET 0) AS found ORDER BY place`;
  const lookUpOne = prepared(`${select} AND id = $2`);
  const upsert = prepared(`INSERT INTO ${table} (user_id, ${columns})
    SELECT $1, ${columns} FROM jsonb_populate_recordset(NULL::${table}, $2)
    ON CONFLICT (user_id, id) DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`)}`);
  const asRow = (record: RecordOf<C>) =>
    Object.fromEntries(fields.map(({field, column}) => [column, record[field]]));

  return {
    collection,
    read: ({sql, userId}, ids) =>
      ids.length === 1
        ? sql.rows(lookUpOne, [userId, ids[0]])
        : sql.rows(lookUp, [userId, [...new Set(ids)]]),
    list: ({sql, userId}, taxYear) =>
      taxYear === undefined
        ? sql.rows(`${select} ORDER BY id`, [userId])
        : sql.rows(`${select} AND tax_year = $2 ORDER BY id`, [userId, taxYear]),
    async upsert({sql, userId}, records) {
      await sql.rows(upsert, [userId, JSON.stringify(records.map(asRow))]);
    },
    async erase({sql, userId}, ids) {
      await sql.rows(`DELETE FROM ${table} WHERE user_id = $1 AND id = ANY($2)`, [userId, ids]);
    },
  };
}
