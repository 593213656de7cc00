import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKETS = '/var/run/postgresql';

/** The local PostgreSQL as `psql` would reach it: by its socket on Linux, as the current user. */
function localUrl(): string {
  const {PGHOST, PGUSER = userInfo().username} = process.env;
  const host = PGHOST ?? (existsSync(DEBIAN_SOCKETS) ? DEBIAN_SOCKETS : 'localhost');
  return `postgres:///postgres?${new URLSearchParams({host, user: PGUSER})}`;
}

const adminUrl = process.env.DATABASE_URL ?? localUrl();

export async function asAdmin(sql: string, values?: unknown[]): Promise<unknown[]> {
  const client = new pg.Client({connectionString: adminUrl, connectionTimeoutMillis: 10_000});
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes the database unless it is there, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const found = await asAdmin('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (found.length === 0) {
    await asAdmin(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  const url = new URL(adminUrl);
  url.pathname = name;
  return url.href;
}

export async function throwawayDatabase(): Promise<{url: string; drop(): Promise<unknown>}> {
  const name = `choba_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    drop: () => asAdmin(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
