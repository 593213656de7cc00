import type {SyncResult} from '@choba/core/api/connections';
import type {Connection} from '@choba/core/records/connection';
import {EMPTY_TALLY} from '@choba/core/records/statementImport';
import {ConsentEnded} from '../consent/outsideService';
import {notFound} from '../http/errors';
import {carryOut, planIngest} from '../imports/lines/ingest';
import {accountHolding} from '../imports/lines/lineTable';
import type {SourceRow} from '../imports/lines/sourceRow';
import {bookReadyLines} from '../imports/lines/unbookedLines';
import {accountStore} from '../journal/accountStore';
import type {Services} from '../services';
import {putRecords, type Scope, withSnapshot, withWrite, type Write} from '../sync/write';
import {type Deadline, fetchAccounts, type Fetched, fetchTransactions} from './aggregator';
import {connectionStore} from './connectionStore';
import {sessionOf} from './grants';

export type SyncTarget = {userId: string; connectionId: string};

type Feed = {connection: Connection; grantId: string | null; syncedThrough: string | null};
type Failure = Extract<Connection['status'], 'needsReauth' | 'error'>;

async function readFeed(scope: Scope, id: string): Promise<Feed> {
  const [connection] = await connectionStore.read(scope, [id]);
  const [progress] = await scope.sql.rows<Omit<Feed, 'connection'>>(
    `SELECT grant_id AS "grantId", synced_through AS "syncedThrough"
     FROM connections WHERE user_id = $1 AND id = $2`,
    [scope.userId, id],
  );
  if (!connection || !progress) {
    throw notFound();
  }
  return {connection, ...progress};
}

async function fetchFeed(
  services: Services,
  userId: string,
  {connection, grantId, syncedThrough}: Feed,
  deadline: Deadline,
): Promise<Fetched | Failure> {
  if (!grantId) {
    return 'needsReauth';
  }
  const session = sessionOf(services, [userId, grantId], deadline);
  try {
    const accounts = await fetchAccounts(session);
    const {state = 'needs_user'} =
      accounts.find(({externalId}) => externalId === connection.externalId) ?? {};
    if (state === 'needs_user') {
      return 'needsReauth';
    }
    return state === 'error'
      ? 'error'
      : await fetchTransactions(session, connection.externalId, syncedThrough);
  } catch (err) {
    services.log.warn({err}, 'feed not fetched');
    return err instanceof ConsentEnded ? 'needsReauth' : 'error';
  }
}

/**
 * Someone who imported files and links the account later has its lines in another ledger account.
 * The connection takes that one over, or they would all be booked a second time.
 */
async function ledgerAccountFor(
  write: Write,
  connection: Connection,
  rows: SourceRow[],
): Promise<string> {
  const [inUse] = await write.sql.rows(
    'SELECT FROM imported_lines WHERE user_id = $1 AND account_id = $2 LIMIT 1',
    [write.userId, connection.accountId],
  );
  const holder = inUse ? null : await accountHolding(write, {source: connection.type, rows});
  const connections = await connectionStore.list(write);
  if (!holder || connections.some(({accountId}) => accountId === holder)) {
    return connection.accountId;
  }
  const unused = await accountStore.read(write, [connection.accountId]);
  await putRecords(
    write,
    accountStore,
    unused.map(account => ({...account, archived: true})),
  );
  return holder;
}

async function bookFeed(
  write: Write,
  {connection, grantId}: Feed,
  {rows, asOf}: Fetched,
): Promise<SyncResult> {
  const accountId = await ledgerAccountFor(write, connection, rows);
  const plan = await planIngest(write, {
    source: connection.type,
    accountId,
    origin: `feed ${grantId}`,
    rows,
  });
  await carryOut(write, plan);
  const added = plan.tally.added + (await bookReadyLines(write, accountId));
  await write.sql.rows(
    'UPDATE connections SET synced_through = $3 WHERE user_id = $1 AND id = $2',
    [write.userId, connection.id, asOf],
  );
  return {
    connection: {...connection, accountId, status: 'active', lastSyncAt: write.now.toISOString()},
    tally: {...plan.tally, added},
  };
}

/** Fetches first and books afterwards, so that the user's writes never wait for the aggregator. */
export async function syncConnection(
  services: Services,
  {userId, connectionId}: SyncTarget,
  deadline: Deadline,
): Promise<SyncResult> {
  const before = await withSnapshot(services, userId, scope => readFeed(scope, connectionId));
  const fetched = await fetchFeed(services, userId, before, deadline);
  return withWrite(services, userId, async write => {
    const feed = await readFeed(write, connectionId);
    const {connection, grantId, syncedThrough} = feed;
    const failed = typeof fetched === 'string';
    // While we were fetching, the user may have unlinked or linked again, or a later sync finished.
    const outdated =
      syncedThrough !== before.syncedThrough && (failed || fetched.asOf <= (syncedThrough ?? ''));
    if (connection.status === 'unlinked' || grantId !== before.grantId || outdated) {
      return {connection, tally: EMPTY_TALLY};
    }
    const result = failed
      ? {connection: {...connection, status: fetched}, tally: EMPTY_TALLY}
      : await bookFeed(write, feed, fetched);
    await putRecords(write, connectionStore, [result.connection]);
    return result;
  });
}
