import {CONSUMPTION_VERSIONS_2026} from '@choba/core/filing/formVersions';
import {z} from 'zod';
import type {OutsideSettings} from '../consent/outsideService';

const required = z.string('is not set').min(1, 'is not set');
const secret = z.string('is not set').min(32, 'must be at least 32 random characters');
const count = z.coerce.number('must be a whole number').int().min(0);
const address = required
  .regex(
    /^(https:\/\/[^/]+|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?)(\/.*)?$/,
    'must be an https address',
  )
  .transform(url => url.replace(/\/$/, ''));

const settingsSchema = z.object({
  DATABASE_URL: required,
  FILES_DIR: required,
  PUBLIC_URL: address,
  SMTP_URL: required.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: required,
  TOKEN_SECRET: secret,
  DATA_SECRET: secret,
  SPARE_DATA_SECRET: secret.optional(),
  HOST: required.default('127.0.0.1'),
  PORT: count.max(65535).default(8080),
  TRUSTED_PROXIES: count.default(0),
  SIGN_IN_REQUESTS_PER_IP_HOUR: count.default(120),
  ETAX_CONSUMPTION_VERSION_2026: z.enum(CONSUMPTION_VERSIONS_2026).default('23.2.0'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

const outsideSchema = z.object({URL: address, CLIENT_ID: required, CLIENT_SECRET: required});

export type Settings = z.infer<typeof settingsSchema> &
  Record<'aggregator' | 'portal' | 'gateway', OutsideSettings | null>;

/** Stops the process with a sentence for the operator instead of a stack trace. */
export class CannotStart extends Error {}

function read<T>(schema: z.ZodType<T>, values: object, prefix = ''): T {
  const {data, error} = schema.safeParse(values);
  if (error) {
    const faults = error.issues.map(issue => `${prefix}${issue.path.join()} ${issue.message}`);
    throw new CannotStart(faults.join('; '));
  }
  return data;
}

function readOutside(env: NodeJS.ProcessEnv, prefix: string): OutsideSettings | null {
  const given = outsideSchema.keyof().options.map(name => [name, env[prefix + name]]);
  if (given.every(([, value]) => !value)) {
    return null;
  }
  const values = read(outsideSchema, Object.fromEntries(given), prefix);
  return {url: values.URL, clientId: values.CLIENT_ID, clientSecret: values.CLIENT_SECRET};
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  return {
    ...read(settingsSchema, {...env}),
    aggregator: readOutside(env, 'AGGREGATOR_'),
    portal: readOutside(env, 'PORTAL_'),
    gateway: readOutside(env, 'GATEWAY_'),
  };
}
