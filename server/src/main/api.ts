import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createApp} from '../app';
import {runUntilSignal} from './runProcess';
import {CannotStart} from './settings';

/** Longer than a proxy's usual 60 seconds, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 75_000;
const IDLE_SWEEP_MS = 100;

/** `close` alone would go on serving a kept-alive connection for as long as it is used. */
async function drain(server: Server): Promise<void> {
  server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
}

await runUntilSignal('API', async (services, {HOST, PORT}) => {
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_MS}, createApp(services));
  await once(server.listen(PORT, HOST), 'listening').catch(error => {
    throw new CannotStart(`PORT ${PORT} cannot be used (${error.code})`);
  });
  return {port: (server.address() as AddressInfo).port, stop: () => drain(server)};
});
