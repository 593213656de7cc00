import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createApp} from '@choba/server/app';
import {outsideService} from '@choba/server/consent/outsideService';
import {openDatabase} from '@choba/server/db/database';
import {migrate} from '@choba/server/db/migrate';
import type {Services} from '@choba/server/services';
import {directoryFileStore} from '@choba/server/support/fileStore';
import {createLog} from '@choba/server/support/log';
import type {Mail} from '@choba/server/support/mailer';
import {createSecrets} from '@choba/server/support/secrets';
import {queueOptions} from '@choba/server/worker';
import {runOnce} from 'graphile-worker';
import {pino} from 'pino';
import {type StandInReader, standInReader} from '../standIn/reader';
import {startStandIn, type StandIn} from '../standIn/server';
import {type ApiUser, signInByMail} from './apiUser';
import {TEST_START, tickingOnRead} from './clock';
import {listen} from './listen';
import {throwawayDatabase} from './postgres';

export type TestServer = {
  url: string;
  databaseUrl: string;
  filesDir: string;
  services: Services;
  standIn: StandIn;
  reader: StandInReader;
  mailbox: Mail[];
  logLines: string[];
  /** Signs in as that address, or as someone new. */
  signIn(email?: string): Promise<ApiUser>;
  /** Runs every queued job once, delayed ones too, and waits until their outcomes are recorded. */
  runJobs(): Promise<void>;
  advanceClock(ms: number): void;
  close(): Promise<void>;
};

/** The real server on a throwaway database, with mail caught and stand-ins for outside services. */
export async function startTestServer(
  overrides: Partial<Services> = {},
  readMs = tickingOnRead(),
): Promise<TestServer> {
  const [database, filesDir, standIn, api] = await Promise.all([
    throwawayDatabase(),
    mkdtemp(join(tmpdir(), 'choba-files-')),
    startStandIn(),
    listen(),
  ]);
  const mailbox: Mail[] = [];
  const logLines: string[] = [];
  const reader = standInReader();
  // The real log leaves out error messages, which is no help when a test fails.
  const log = process.env.SHOW_ERRORS
    ? pino({level: 'warn'})
    : createLog('info', {write: line => logLines.push(line)});
  let clockOffset = TEST_START - readMs();
  const services: Services = {
    db: openDatabase(database.url, log),
    log,
    now: () => new Date(readMs() + clockOffset),
    mailer: {
      async send(mail) {
        mailbox.push(mail);
      },
    },
    files: directoryFileStore(filesDir),
    secrets: createSecrets(randomUUID(), randomUUID()),
    reader,
    aggregator: outsideService(standIn.settings.aggregator),
    portal: outsideService(standIn.settings.portal),
    gateway: outsideService(standIn.settings.gateway),
    publicUrl: api.url,
    trustedProxies: 0,
    signInRequestsPerIpHour: 100_000,
    consumptionVersion2026: '23.2.0',
    ...overrides,
  };
  await migrate(services.db, log);
  api.server.on('request', createApp(services));
  return {
    url: api.url,
    databaseUrl: database.url,
    filesDir,
    services,
    standIn,
    reader,
    mailbox,
    logLines,
    signIn: (email = `${randomUUID()}@example.com`) => signInByMail(api.url, mailbox, email),
    async runJobs() {
      // Times order the jobs of one priority, so each gets its own, long past.
      await services.db.rows(
        `SELECT FROM
           (SELECT id, row_number() OVER (ORDER BY run_at, id) FROM graphile_worker.jobs) AS job,
           graphile_worker.reschedule_jobs(ARRAY[job.id], to_timestamp(row_number))`,
      );
      await runOnce(queueOptions(services));
    },
    advanceClock(ms) {
      clockOffset += ms;
    },
    async close() {
      await Promise.all([api.close(), standIn.close()]);
      await services.db.close();
      await Promise.all([database.drop(), rm(filesDir, {recursive: true})]);
    },
  };
}
