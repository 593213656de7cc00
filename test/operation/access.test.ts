import {randomUUID} from 'node:crypto';
import {startSession} from '@choba/server/auth/sessions';
import {expect, test} from 'vitest';
import {apiUser} from '../support/apiUser';
import {aProfile} from '../support/records';
import {serverForFile} from '../support/serverForFile';
import {userOfEverything} from './support/everyFeature';
import {unzipped} from './support/exported';
import {playExamples, send, withJsonVariants, withToken} from './support/requestFiles';
import {filledIn, routesOf} from './support/routes';
import {rowsMentioning} from './support/tables';

const [server, emptyServer] = await Promise.all([serverForFile(), serverForFile()]);
const {db} = server.services;
const routes = routesOf(server.services);

const PUBLIC = [
  'GET /health',
  'GET /health/ready',
  'POST /auth/code',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/refresh',
  'GET /consent/return',
];

test('only sign-in, the consent return and health answer without a live token', async () => {
  const [user, left, foreigner] = await Promise.all(
    [server, server, emptyServer].map(on => on.signIn()),
  );
  await left.http.post('/auth/signout');
  const claims = user.session.accessToken.split('.')[1];
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
  const tokens = [
    null,
    unsigned,
    user.session.refreshToken,
    left.session.accessToken,
    foreigner.session.accessToken,
  ];
  for (const token of tokens) {
    const answering = [];
    for (const route of routes) {
      const call = {method: route.method, url: filledIn(route, '2026')};
      if ((await send(server.url, token ? withToken(call, token) : call)).status !== 401) {
        answering.push(route.name);
      }
    }
    expect(answering).toEqual(PUBLIC);
  }
});

const RANDOM_OR_TIMED = /http:[^"]+|[0-9a-f-]{36}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

function gistOf({status, type, bytes}) {
  const content = {
    'application/json': () => bytes,
    'application/zip': () => Object.entries(unzipped(bytes)),
  };
  return `${status} ${content[type]?.() ?? type}`.replace(RANDOM_OR_TIMED, '…');
}

/** What a new user with an open year is told when they make those calls. */
async function answersToStranger(on, calls) {
  const session = await startSession(on.services, 'stranger@example.com');
  await apiUser(on.url, session).save('profiles', aProfile());
  const answers = [];
  for (const call of calls) {
    const reply = await send(on.url, withToken(call, session.accessToken));
    answers.push(`${call.method} ${call.url} ${gistOf(reply)}`);
  }
  await on.services.db.rows('DELETE FROM users WHERE id = $1', [session.user.id]);
  return answers;
}

/** A stranger gets just the answers of a server that never had the owner, and changes nothing. */
async function expectOutOfReach(ownerId, calls) {
  const before = await rowsMentioning(db, ownerId);
  const [here, elsewhere] = await Promise.all(
    [server, emptyServer].map(on => answersToStranger(on, calls)),
  );
  expect(here).toEqual(elsewhere);
  expect(await rowsMentioning(db, ownerId)).toEqual(before);
  return here;
}

test('a user’s own requests, repeated by a stranger, neither read, change nor refer to anything of theirs', async () => {
  const email = `${randomUUID()}@example.com`;
  const userId = (await server.signIn(email)).session.user.id;
  const refusedLinks = [];
  async function before(example) {
    if (example.headers.Authorization && example.status < 300) {
      const url = `${example.url}${example.url.includes('?') ? '&' : '?'}userId=${userId}`;
      const [call = example] = withJsonVariants(example, json => [
        {...json, userId, user_id: userId},
      ]);
      const [answer] = await expectOutOfReach(userId, [{...call, url}]);
      if (/^POST .* 422 .*(document is gone|account is unknown)/.test(answer)) {
        refusedLinks.push(example.url);
      }
    }
  }
  await playExamples(server, {email, before});
  expect(refusedLinks).toEqual(['/entries', '/entries', '/deduction-items', '/withholding-slips']);
});

test('no route gives way to any kind of another user’s id, in its path, query or body', async () => {
  const userId = (await userOfEverything(server)).session.user.id;
  const records = await db.rows(
    `(SELECT DISTINCT ON (collection) id, version FROM record_versions
      WHERE user_id = $1 AND NOT deleted ORDER BY collection, version)
     UNION SELECT min(id), 0 FROM imported_lines WHERE user_id = $1 ORDER BY version`,
    [userId],
  );
  const versions = new Map([[userId, 0], ...records.map(({id, version}) => [id, version])]);
  const guarded = routes.filter(
    ({name}) => !PUBLIC.includes(name) && name !== 'POST /auth/signout',
  );
  for (const [id, version] of versions) {
    const named = {id, userId, entryId: id, documentId: id, accountId: id, connectionId: id};
    const body = JSON.stringify({...named, ids: [id]});
    const calls = guarded
      .filter(({method, path}) => id === userId || method !== 'GET' || path.includes(':id'))
      .map(route => ({
        method: route.method,
        url: `${filledIn(route, id)}?${new URLSearchParams(named)}`,
        headers: {'Content-Type': 'application/json', 'If-Match': String(version)},
        body: route.method === 'GET' ? '' : body,
      }));
    await expectOutOfReach(userId, calls);
  }
});
