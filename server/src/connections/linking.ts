import {randomUUID} from 'node:crypto';
import type {LinkRequest, LinkResult} from '@choba/core/api/connections';
import type {ConsentResult, ConsentStart} from '@choba/core/api/consent';
import type {LedgerAccount} from '@choba/core/records/account';
import type {Connection} from '@choba/core/records/connection';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {beginConsent, type ConsentFlow, finishConsent} from '../consent/consents';
import type {Grant} from '../consent/outsideService';
import {discardGrant} from '../consent/revocation';
import {notFound} from '../http/errors';
import {newAccount} from '../imports/newAccount';
import {accountStore} from '../journal/accountStore';
import type {Services} from '../services';
import {putRecords, type Scope, withWrite, type Write} from '../sync/write';
import {
  type Deadline,
  deadlineIn,
  fetchAccounts,
  noAnswer,
  type RemoteAccount,
  requireAggregator,
} from './aggregator';
import {connectionStore} from './connectionStore';
import {earlierConnections} from './earlierConnections';
import {queueRevocation, saveGrant} from './grants';
import {firstSync, REQUEST_PATIENCE_MS} from './syncJobs';

const NO_ACCOUNTS = text(
  '連携できる円建ての口座、カード、電子マネーが見つかりませんでした',
  'No bank, card or e-money account in yen was found to link',
);

function flowOf(services: Services, userId: string): ConsentFlow {
  return {service: requireAggregator(services), userId, purpose: 'link'};
}

async function requireConnection(scope: Scope, id: string): Promise<Connection> {
  const [connection] = await connectionStore.read(scope, [id]);
  if (!connection) {
    throw notFound();
  }
  return connection;
}

export async function beginLink(
  services: Services,
  userId: string,
  {type, connectionId}: LinkRequest,
): Promise<ConsentStart> {
  const flow = flowOf(services, userId);
  const again = connectionId
    ? await requireConnection({sql: services.db, userId}, connectionId)
    : null;
  return beginConsent(services, flow, {
    scope: 'accounts_read transactions_read',
    ...(type && {kind: type}),
    ...(again && {account_id: again.externalId}),
  });
}

async function connectAccounts(
  write: Write,
  accounts: readonly RemoteAccount[],
  grantId: string,
): Promise<Connection[]> {
  const earlier = earlierConnections(accounts, await connectionStore.list(write));
  const ledgerAccounts: LedgerAccount[] = [];
  const connections = accounts.map((account): Connection => {
    const {externalId, institutionName, accountNumber, type} = account;
    const linked = {externalId, institutionName, accountNumber, type, status: 'active'} as const;
    const before = earlier.get(account);
    if (before) {
      return {...before, ...linked};
    }
    const own = newAccount(`${institutionName.slice(0, 25)} ${accountNumber.slice(-4)}`, type);
    ledgerAccounts.push(own);
    return {...linked, id: randomUUID(), lastSyncAt: null, accountId: own.id};
  });
  await putRecords(write, accountStore, ledgerAccounts);
  await putRecords(write, connectionStore, connections);
  // A new consent may number the transactions afresh, so all of them are fetched and matched again.
  await write.sql.rows(
    'UPDATE connections SET grant_id = $3, synced_through = NULL WHERE user_id = $1 AND id = ANY($2)',
    [write.userId, connections.map(({id}) => id), grantId],
  );
  await queueRevocation(write);
  return connections;
}

async function connectGrant(
  services: Services,
  userId: string,
  grant: Grant,
  deadline: Deadline,
): Promise<Connection[]> {
  const get = (path: string) => requireAggregator(services).request(grant.accessToken, path);
  const accounts = await fetchAccounts({get, deadline}).catch((err: unknown) => {
    services.log.warn({err}, 'accounts not fetched');
    throw noAnswer();
  });
  if (accounts.length === 0) {
    throw new Refusal('invalid', NO_ACCOUNTS);
  }
  return withWrite(services, userId, async write =>
    connectAccounts(write, accounts, await saveGrant(services, write, grant)),
  );
}

export async function finishLink(
  services: Services,
  userId: string,
  result: ConsentResult,
): Promise<LinkResult> {
  const deadline = deadlineIn(services, REQUEST_PATIENCE_MS);
  const grant = await finishConsent(services, flowOf(services, userId), result);
  if (!grant) {
    return {linked: []};
  }
  const connections = await connectGrant(services, userId, grant, deadline).catch(
    (error: unknown) => {
      discardGrant(services, requireAggregator(services), grant);
      throw error;
    },
  );
  const syncs = connections.map(({id}) =>
    firstSync(services, {userId, connectionId: id}, deadline),
  );
  return {linked: await Promise.all(syncs)};
}

/** Stops syncing. The entries and the ledger account stay, and linking again takes them up. */
export async function unlink(write: Write, id: string): Promise<Connection> {
  const connection: Connection = {...(await requireConnection(write, id)), status: 'unlinked'};
  await putRecords(write, connectionStore, [connection]);
  await write.sql.rows('UPDATE connections SET grant_id = NULL WHERE user_id = $1 AND id = $2', [
    write.userId,
    id,
  ]);
  await queueRevocation(write);
  return connection;
}
