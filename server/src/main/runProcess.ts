import {once} from 'node:events';
import {migrate} from '../db/migrate';
import type {Services} from '../services';
import {productionServices} from './productionServices';
import {CannotStart, readSettings, type Settings} from './settings';

type Stop = () => Promise<unknown>;

/** The life of the API or a worker: read settings, migrate, start, and on a signal finish cleanly. */
export async function runProcess(
  name: string,
  start: (services: Services, settings: Settings) => Promise<Stop>,
): Promise<never> {
  try {
    const settings = readSettings(process.env);
    const services = productionServices(settings);
    await services.db.rows('SELECT').catch(error => {
      throw new CannotStart(`DATABASE_URL cannot be reached (${error.code ?? error.message})`);
    });
    await migrate(services.db, services.log);
    const stop = await start(services, settings);
    services.log.info(`${name} started`);
    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    await stop();
    await services.db.close();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof CannotStart ? `Choba cannot start: ${error.message}.` : error);
    process.exit(1);
  }
}
