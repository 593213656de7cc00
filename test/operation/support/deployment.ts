import {type ChildProcess, execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {type Database, openDatabase} from '@choba/server/db/database';
import {createLog} from '@choba/server/support/log';
import type {Mail} from '@choba/server/support/mailer';
import {startMailCatcher} from '../../../dev/mailCatcher';
import {type ApiUser, signInByMail} from '../../support/apiUser';
import {throwawayDatabase} from '../../support/postgres';
import {startServerProcess} from '../../support/serverProcess';

type Running = {
  logLines: string[];
  /** Sends the signal, and gives the exit code once the process has gone. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};
export type RunningApi = Running & {
  url: string;
  port: number;
  signIn(email?: string): Promise<ApiUser>;
};

export type Deployment = {
  settings: Record<string, string>;
  db: Database;
  mailbox: Mail[];
  startApi(): Promise<RunningApi>;
  startWorker(): Promise<Running>;
  /** Runs `npm run` with these settings, as an operator would. It rejects unless that succeeds. */
  npmRun(args: string[], changes?: NodeJS.ProcessEnv): Promise<{stdout: string}>;
  close(): Promise<void>;
};

export const runCommand = promisify(execFile);

async function stop(child: ChildProcess, signal?: NodeJS.Signals): Promise<number | null> {
  if (child.kill(signal)) {
    await once(child, 'exit');
  }
  return child.exitCode;
}

/** An empty database, a folder and a mail server on this machine, for production processes to use. */
export async function newDeployment(): Promise<Deployment> {
  const [database, filesDir, mail] = await Promise.all([
    throwawayDatabase(),
    mkdtemp(join(tmpdir(), 'choba-files-')),
    startMailCatcher(),
  ]);
  const settings = {
    DATABASE_URL: database.url,
    FILES_DIR: filesDir,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: mail.url,
    MAIL_FROM: 'choba@example.com',
    TOKEN_SECRET: randomUUID(),
    DATA_SECRET: randomUUID(),
    SIGN_IN_REQUESTS_PER_IP_HOUR: '100000',
  };
  const db = openDatabase(database.url, createLog('silent'));
  const children: ChildProcess[] = [];

  async function start(entry: 'api' | 'worker'): Promise<Running & {port: number}> {
    const logLines: string[] = [];
    const {child, port} = await startServerProcess(entry, settings, line => logLines.push(line));
    children.push(child);
    return {logLines, port, stop: signal => stop(child, signal)};
  }

  return {
    settings,
    db,
    mailbox: mail.mailbox,
    async startApi() {
      const api = await start('api');
      const url = `http://127.0.0.1:${api.port}`;
      const signIn = (email = `${randomUUID()}@example.com`) =>
        signInByMail(url, mail.mailbox, email);
      return {...api, url, signIn};
    },
    startWorker: () => start('worker'),
    npmRun: (args, changes) =>
      runCommand('npm', ['run', '-s', ...args], {env: {...process.env, ...settings, ...changes}}),
    async close() {
      await Promise.all(children.map(child => stop(child, 'SIGKILL')));
      await db.close();
      await Promise.all([database.drop(), mail.close(), rm(filesDir, {recursive: true})]);
    },
  };
}
