import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import type {Mail} from '@choba/server/support/mailer';
import {createServer} from 'vite';
import {startStandIn} from '../test/standIn/server';
import {listen} from '../test/support/listen';
import {asAdmin, ensureDatabase} from '../test/support/postgres';
import {standInEnv, startServerProcess} from '../test/support/serverProcess';
import {startMailCatcher} from './mailCatcher';
import {panelApi} from './panelApi';
import {apiProxy, viteConfig} from './viteConfig';

const port = Number(process.env.PORT ?? 5173);
const pageUrl = `http://localhost:${port}`;

function giveUp(sentence: string): never {
  console.error(sentence);
  process.exit(1);
}

async function devDatabase(): Promise<string> {
  const given = process.env.DATABASE_URL;
  return (given ? asAdmin('SELECT').then(() => given) : ensureDatabase('choba_dev')).catch(error =>
    giveUp(
      `PostgreSQL cannot be used (${error.message || error.code}): start it with a role that may create databases, or set DATABASE_URL to a database of yours.`,
    ),
  );
}

function showMail({to, subject, text}: Mail): void {
  const code = text.match(/\d{6}/);
  console.log(code ? `Code for ${to}: ${code}` : `Mail for ${to}: ${subject}`);
}

await listen(port).then(
  trial => trial.close(),
  () => giveUp(`Port ${port} is busy: stop what is using it, or run PORT=${port + 1} npm run dev.`),
);
const databaseUrl = await devDatabase();
const [standIn, mail, panel] = await Promise.all([
  startStandIn(),
  startMailCatcher(showMail),
  listen(),
]);

const env = {
  ...standInEnv(standIn),
  DATABASE_URL: databaseUrl,
  FILES_DIR: fileURLToPath(new URL('../.dev/files', import.meta.url)),
  PUBLIC_URL: `${pageUrl}/api`,
  SMTP_URL: mail.url,
  MAIL_FROM: 'Choba <choba@example.com>',
  TOKEN_SECRET: 'a token secret for development only',
  DATA_SECRET: 'a data secret for development only',
};
const showTrouble = (line: string) => line.startsWith('{"level":30') || console.log(line);
const [api, worker] = await Promise.all([
  startServerProcess('api', env, showTrouble),
  startServerProcess('worker', env, showTrouble),
]).catch(() => process.exit(1));
const processes = [api.child, worker.child];
const apiUrl = `http://127.0.0.1:${api.port}`;
panel.server.on('request', panelApi(apiUrl, mail.mailbox));

const web = await createServer({
  ...viteConfig('development'),
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {...apiProxy(apiUrl), '/panel': panel.url},
  },
});
await web.listen();
console.log(`Choba is running at ${pageUrl} (Ctrl-C stops it)`);

// Leaving, for whatever reason, stops both processes.
await Promise.race([
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
  ...processes.map(child => once(child, 'exit')),
]);
process.exit(processes.some(child => child.exitCode) ? 1 : 0);
