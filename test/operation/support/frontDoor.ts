import {request} from 'node:http';
import {onTestFinished} from 'vitest';
import {listen} from '../../support/listen';

/** A proxy, whose address stays the same while the API behind it is replaced. */
export async function frontDoorOf(apiUrl: () => string): Promise<string> {
  const {server, url, close} = await listen();
  onTestFinished(close);
  server.on('request', (req, res) => {
    const onward = request(apiUrl() + req.url, {method: req.method, headers: req.headers}, reply =>
      reply.pipe(res.writeHead(reply.statusCode!, reply.headers)),
    );
    req.pipe(onward.on('error', () => res.destroy()));
  });
  return url;
}
