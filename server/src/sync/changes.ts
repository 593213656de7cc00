import type {Collection} from '@choba/core/api/collections';
import {
  type Change,
  type ChangePage,
  NEW_RECORD,
  type Stamp,
  type Stored,
} from '@choba/core/api/sync';
import {groupBy} from '@choba/core/lists';
import {prepared} from '../db/database';
import {STORES} from './stores';
import type {Scope} from './write';

type VersionRow = Stamp & {collection: Collection; id: string};

const VERSIONS = `SELECT collection, id, version, updated_at AS "updatedAt"
  FROM record_versions WHERE user_id = $1`;
const VERSIONS_AFTER = prepared(`${VERSIONS} AND version > $2 ORDER BY version LIMIT $3`);

async function withContent(scope: Scope, rows: VersionRow[]): Promise<Change[]> {
  const contents = new Map<string, object>();
  for (const [collection, group] of groupBy(rows, row => row.collection)) {
    const ids = group.map(row => row.id);
    for (const record of await STORES[collection].read(scope, ids)) {
      contents.set(`${collection}/${record.id}`, record);
    }
  }
  return rows.map(({collection, id, version, updatedAt}) => {
    const content = contents.get(`${collection}/${id}`);
    const record = content ? ({...content, version, updatedAt} as Change['record']) : null;
    return {collection, id, version, record};
  });
}

/** Needs a snapshot, so that each record's content is that of its version. */
export async function changesAfter(
  scope: Scope,
  after: number,
  limit: number,
): Promise<Omit<ChangePage, 'gaps'>> {
  const {sql, userId} = scope;
  const rows = await sql.rows<VersionRow>(VERSIONS_AFTER, [userId, after, limit]);
  const cursor = rows.at(-1)?.version ?? after;
  const [rest] =
    rows.length < limit
      ? []
      : await sql.rows<{count: number}>(
          'SELECT count(*) FROM record_versions WHERE user_id = $1 AND version > $2',
          [userId, cursor],
        );
  return {changes: await withContent(scope, rows), cursor, remaining: rest?.count ?? 0};
}

export async function currentState(
  scope: Scope,
  collection: Collection,
  id: string,
): Promise<Change> {
  const rows = await scope.sql.rows<VersionRow>(`${VERSIONS} AND collection = $2 AND id = $3`, [
    scope.userId,
    collection,
    id,
  ]);
  const [change] = await withContent(scope, rows);
  return change ?? {collection, id, version: NEW_RECORD, record: null};
}

/** A page of one collection in id order. Only the end is an empty one. */
export async function recordsAfter(
  scope: Scope,
  collection: Collection,
  afterId: string,
  limit: number,
): Promise<Stored<Collection>[]> {
  const rows = await scope.sql.rows<VersionRow>(
    `${VERSIONS} AND collection = $2 AND id > $3 AND NOT deleted ORDER BY id LIMIT $4`,
    [scope.userId, collection, afterId, limit],
  );
  const records = (await withContent(scope, rows)).flatMap(change => change.record ?? []);
  const last = rows.at(-1);
  return last && records.length === 0 ? recordsAfter(scope, collection, last.id, limit) : records;
}
