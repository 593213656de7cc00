import {buffer} from 'node:stream/consumers';
import {listen} from '../support/listen';

type Reply = {status: number; body: string};

/** A request that has left a device. The simulation decides what becomes of it. */
export type InFlight = {
  /** Hands it to the server, as often as it is called. */
  forward(): Promise<Reply>;
  reply?: Reply;
  /** Gives the device its reply or, with none, a broken connection. */
  finish(reply?: Reply): void;
};

export type Link = {
  url: string;
  holding: boolean;
  inFlight: InFlight | null;
  close(): Promise<void>;
};

const PASSED_ON = ['authorization', 'content-type', 'idempotency-key', 'if-match'];

/** One device's network: a proxy that, while `holding`, stops each request on its way. */
export async function startLink(serverUrl: string): Promise<Link> {
  const {server, url, close} = await listen();
  const link: Link = {url, close, holding: false, inFlight: null};
  server.on('request', async (req, res) => {
    const body = await buffer(req);
    const headers = Object.entries(req.headers).filter(([name]) => PASSED_ON.includes(name)) as [
      string,
      string,
    ][];
    const request: InFlight = {
      async forward() {
        const reply = await fetch(serverUrl + req.url, {
          method: req.method,
          headers,
          body: body.length ? body : undefined,
        });
        return {status: reply.status, body: await reply.text()};
      },
      finish(reply) {
        link.inFlight = null;
        if (reply) {
          res.writeHead(reply.status, {'Content-Type': 'application/json'}).end(reply.body);
        } else {
          res.destroy();
        }
      },
    };
    if (link.holding && req.url !== '/auth/signin') {
      link.inFlight = request;
    } else {
      request.finish(await request.forward());
    }
  });
  return link;
}
