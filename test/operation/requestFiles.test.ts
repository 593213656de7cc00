import {expect, test} from 'vitest';
import {serverForFile} from '../support/serverForFile';
import {EXAMPLES, playExamples} from './support/requestFiles';
import {leadsTo, routesOf} from './support/routes';

const server = await serverForFile();

test('http/ has a success and a refusal for every route', () => {
  const routes = routesOf(server.services);
  // The only refusal that a health check has is of another method.
  function routeOf({method, url}) {
    const atPath = routes.filter(route => leadsTo(route, url));
    return atPath.find(route => route.method === method) ?? atPath[0];
  }
  const lacking = examples => {
    const shown = new Set(examples.map(routeOf));
    return routes.filter(route => !shown.has(route)).map(route => route.name);
  };
  expect({
    success: lacking(EXAMPLES.filter(({status}) => status < 300)),
    refusal: lacking(EXAMPLES.filter(({status}) => status >= 400)),
  }).toEqual({success: [], refusal: []});
});

test('sent in order, each request gets the status that its comment shows', async () => {
  const wrong = (await playExamples(server))
    .filter(({example, reply}) => reply.status !== example.status)
    .map(({example, reply}) => `${example.method} ${example.url}: ${reply.status} ${reply.bytes}`);
  expect(wrong).toEqual([]);
});
