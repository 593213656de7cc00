import {access, constants, mkdir} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {migrate} from '../db/migrate';
import {opensStoredData} from '../db/sealedData';
import type {Services} from '../services';
import {productionServices} from './productionServices';
import {CannotStart, readSettings, type Settings} from './settings';

type Started = {port?: number; stop(): Promise<unknown>};

/** Under the 30 seconds after which supervisors commonly kill. */
const STOP_PATIENCE_MS = 25_000;

async function prepare(services: Services, {FILES_DIR}: Settings): Promise<void> {
  const {db, log} = services;
  await db.rows('SELECT').catch(error => {
    throw new CannotStart(`DATABASE_URL cannot be reached (${error.code ?? error.message})`);
  });
  await mkdir(FILES_DIR, {recursive: true, mode: 0o700})
    .then(() => access(FILES_DIR, constants.W_OK))
    .catch(error => {
      throw new CannotStart(`FILES_DIR cannot be written to (${error.code})`);
    });
  await migrate(db, log);
  if (!(await opensStoredData(services))) {
    throw new CannotStart('DATA_SECRET is not the one that this database was encrypted with');
  }
}

/** The life of any production process: read settings, migrate, do the work, close and exit. */
export async function runProcess(
  work: (services: Services, settings: Settings) => Promise<void>,
): Promise<never> {
  try {
    const settings = readSettings(process.env);
    const services = productionServices(settings);
    // Node would print the error whole, and it can quote a user's data.
    process.on('uncaughtException', err => {
      services.log.fatal({err}, 'crashed');
      process.exit(1);
    });
    await prepare(services, settings);
    await work(services, settings);
    await Promise.all([services.reader.close(), services.db.close()]);
    process.exit(0);
  } catch (error) {
    console.error(error instanceof CannotStart ? `Choba cannot start: ${error.message}.` : error);
    process.exit(1);
  }
}

/** The API or a worker: it runs until a signal, then finishes what it has in hand. */
export function runUntilSignal(
  name: string,
  start: (services: Services, settings: Settings) => Promise<Started>,
): Promise<never> {
  return runProcess(async (services, settings) => {
    const {log} = services;
    // These stay on, since npm passes on a Ctrl-C that the terminal has already sent.
    const signalled = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    const {port, stop} = await start(services, settings);
    log.info({port}, `${name} started`);
    await signalled;
    void sleep(STOP_PATIENCE_MS).then(() => {
      log.fatal(`${name} stopped with work unfinished`);
      process.exit(1);
    });
    log.info(`${name} stopping`);
    await stop();
  });
}
