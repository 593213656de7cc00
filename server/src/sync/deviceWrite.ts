import {createHash} from 'node:crypto';
import type {Collection, RecordOf} from '@choba/core/api/collections';
import {NEW_RECORD, type Stamp} from '@choba/core/api/sync';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {prepared} from '../db/database';
import {notFound, StaleVersion} from '../http/errors';
import {currentState} from './changes';
import {STORES} from './stores';
import {putRecords, removeRecords, type Write} from './write';

type DeviceWrite<C extends Collection> = {
  key: string;
  collection: C;
  id: string;
  basedOn: number;
  /** Null deletes. */
  record: RecordOf<C> | null;
};

const KEY_REUSED = text(
  'この Idempotency-Key は別のリクエストで使われています',
  'This Idempotency-Key was used for a different request',
);

/** What the key led to before, and the record's version, which has no hash. */
const KEY_AND_VERSION = prepared(
  `SELECT request_hash AS hash, version, updated_at AS "updatedAt"
   FROM applied_writes WHERE user_id = $1 AND key = $2
   UNION ALL
   SELECT NULL, version, updated_at
   FROM record_versions WHERE user_id = $1 AND collection = $3 AND id = $4`,
);
const KEEP_KEY = prepared('INSERT INTO applied_writes VALUES ($1, $2, $3, $4, $5)');

/** Applies a save or delete once, however often it arrives, and only over the version it was based on. */
export async function applyDeviceWrite<C extends Collection>(
  write: Write,
  {key, collection, id, basedOn, record}: DeviceWrite<C>,
): Promise<Stamp> {
  const {sql, userId, now} = write;
  const hash = createHash('sha256')
    .update(JSON.stringify([collection, id, record]))
    .digest('base64');
  const found = await sql.rows<Stamp & {hash: string | null}>(KEY_AND_VERSION, [
    userId,
    key,
    collection,
    id,
  ]);
  const earlier = found.find(row => row.hash !== null);
  if (earlier) {
    if (earlier.hash !== hash) {
      throw new Refusal('invalid', KEY_REUSED);
    }
    return {version: earlier.version, updatedAt: earlier.updatedAt};
  }

  const held = found.find(row => row.hash === null);
  if ((held?.version ?? NEW_RECORD) !== basedOn) {
    throw new StaleVersion(await currentState(write, collection, id));
  }
  if (!held && !record) {
    throw notFound();
  }
  const store = STORES[collection];
  const version = await (record
    ? putRecords(write, store, [record])
    : removeRecords(write, store, [id]));
  await sql.rows(KEEP_KEY, [userId, key, hash, version, now]);
  return {version, updatedAt: now.toISOString()};
}
