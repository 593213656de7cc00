import type {ConsumptionVersion} from '@choba/core/filing/formVersions';
import type {Logger} from 'pino';
import type {Database} from './db/database';
import type {OutsideService} from './consent/outsideService';
import type {DocumentReader} from './reading/documentReader';
import type {FileStore} from './support/fileStore';
import type {Mailer} from './support/mailer';
import type {Secrets} from './support/secrets';

/** All that the API and the worker need from the world. Whoever starts them hands it in. */
export type Services = {
  db: Database;
  log: Logger;
  now(): Date;
  mailer: Mailer;
  files: FileStore;
  secrets: Secrets;
  /** Only jobs call it, so the API never loads its models. */
  reader: DocumentReader;
  /** Each of these three is null where the operator has no contract for it. */
  aggregator: OutsideService | null;
  portal: OutsideService | null;
  gateway: OutsideService | null;
  /** The API's address as phones reach it, with no trailing slash. */
  publicUrl: string;
  /** How many proxies stand in front, whose `X-Forwarded-For` is believed. */
  trustedProxies: number;
  signInRequestsPerIpHour: number;
  consumptionVersion2026: ConsumptionVersion;
};
