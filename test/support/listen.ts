import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';

type Listening = {server: Server; url: string; close(): Promise<void>};

/** An HTTP server on loopback. Its handler is added after, since some need the URL. */
export async function listen(port = 0): Promise<Listening> {
  const server = createServer({keepAliveTimeout: 300_000}).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    server,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
