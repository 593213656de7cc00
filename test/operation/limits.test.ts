import {randomUUID} from 'node:crypto';
import {pdfPath} from '@choba/core/api/forms';
import {MAX_UPLOAD_BYTES} from '@choba/core/records/document';
import {createApp} from '@choba/server/app';
import {EXPORTS, IMPORTS, UPLOADS} from '@choba/server/http/costlyRoutes';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {apiUser, httpClient} from '../support/apiUser';
import {listen} from '../support/listen';
import {serverForFile} from '../support/serverForFile';

const server = await serverForFile();
const HOUR_MS = 3_600_000;

beforeEach(() => server.advanceClock(HOUR_MS));

/** The address of one more API over the same database. */
async function anotherApi(settings = {}) {
  const api = await listen();
  api.server.on('request', createApp({...server.services, ...settings}));
  onTestFinished(api.close);
  return api.url;
}

/** Asks for a code with each `X-Forwarded-For`, at two APIs in turn that allow two an hour. */
async function statusesFrom(trustedProxies, ...forwarded) {
  const settings = {trustedProxies, signInRequestsPerIpHour: 2};
  const apis = [await anotherApi(settings), await anotherApi(settings)];
  const statuses = [];
  for (const [turn, addresses] of forwarded.entries()) {
    const headers = {'X-Forwarded-For': addresses};
    const body = {email: `${randomUUID()}@example.com`};
    statuses.push((await httpClient(apis[turn % 2]).post('/auth/code', body, {headers})).status);
  }
  return statuses;
}

test('behind a proxy each client has its own count, whatever it claims to be', async () => {
  expect(
    await statusesFrom(1, '192.0.2.1', '::ffff:192.0.2.1', '198.51.100.7, 192.0.2.1', '192.0.2.2'),
  ).toEqual([204, 204, 429, 204]);
});

test('the addresses of one IPv6 prefix count as one client', async () => {
  expect(
    await statusesFrom(
      1,
      '2001:db8:0:1::1',
      '2001:DB8::1:a:b:c:d',
      '2001:db8:0:1:ffff::',
      '2001:db8:0:2::1',
    ),
  ).toEqual([204, 204, 429, 204]);
});

test('with no proxy in front, a forwarded address is not believed', async () => {
  expect(await statusesFrom(0, '192.0.2.1', '192.0.2.2', '192.0.2.3')).toEqual([204, 204, 429]);
});

test('codes for one address are counted across APIs', async () => {
  const apis = [server.url, await anotherApi()];
  const replies = await Promise.all(
    [0, 1, 0, 1, 0, 1].map(n => httpClient(apis[n]).post('/auth/code', {email: 'a@example.com'})),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
});

test.each([
  ['post', '/documents', UPLOADS.most],
  ['post', '/imports', IMPORTS.most],
  ['post', '/imports/preview', IMPORTS.most],
  ['get', '/account/export', EXPORTS.most],
  ['get', pdfPath(2026, 'incomeTax'), 120],
])('%s %s is refused after %i for that user alone, and for a time', async (method, url, most) => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  const elsewhere = apiUser(await anotherApi(), user.session);
  await server.services.db.rows('DELETE FROM rate_limits');
  const {status: usual} = await user.http({method, url});
  await server.services.db.rows('UPDATE rate_limits SET hits = $1', [most - 1]);

  expect((await user.http({method, url})).status).toBe(usual);
  const refused = await elsewhere.http({method, url});
  expect(refused.data.message.en).toMatch(/^Too many tries. Try again in \d+ min$/);
  expect((await other.http({method, url})).status).toBe(usual);

  server.advanceClock(Number(refused.headers['retry-after']) * 1000);
  const later = await server.signIn(user.session.user.email);
  expect((await later.http({method, url})).status).toBe(usual);
});

test('a body or a file over its limit is refused as too large', async () => {
  const user = await server.signIn();
  const replies = [
    await user.http.post('/auth/code', {email: 'a'.repeat(4 * 1024)}),
    await user.http.post('/entries', {description: 'a'.repeat(256 * 1024)}),
    await user.upload('/documents', {}, Buffer.alloc(MAX_UPLOAD_BYTES + 1)),
  ];
  expect(replies.map(reply => reply.status)).toEqual([413, 413, 413]);
});
