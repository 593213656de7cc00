import {randomUUID} from 'node:crypto';
import {COLLECTIONS} from '@choba/core/api/collections';
import {chunk} from '@choba/core/lists';
import {startSession} from '@choba/server/auth/sessions';
import {expect, test} from 'vitest';
import {serverForFile} from '../support/serverForFile';
import {playExamples, send, withJsonVariants, withToken} from './support/requestFiles';
import {filledIn, routesOf} from './support/routes';

const server = await serverForFile();

const ODD_TEXT = [
  '',
  '\u0000',
  '\ud800',
  '__proto__',
  'constructor',
  '0000-01-01',
  'x'.repeat(3000),
];
const ODD_NUMBERS = [-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e21];
const ODD_IN_ADDRESS = ['%00', '%E0%A4', 'constructor', '2024', '-1', '9007199254740991', '1e21'];

/** Copies of `value`, each with one part replaced by something of the wrong type or at an extreme. */
function spoilt(value) {
  if (value === null || typeof value !== 'object') {
    return [
      [],
      ...({string: ODD_TEXT, number: ODD_NUMBERS}[typeof value] ?? [null, '\u0000', 2 ** 31]),
    ];
  }
  const copies = Object.entries(value).flatMap(([key, part]) =>
    spoilt(part).map(odd => Object.assign(structuredClone(value), {[key]: odd})),
  );
  return [null, 'x', {'\u0000': 1, constructor: 1}, ...copies];
}

/** The calls that make the server fail. Each few have a session, and a clean slate, of their own. */
async function failing(email, calls) {
  const failed = [];
  for (const few of chunk(calls, 8)) {
    const {accessToken} = await startSession(server.services, email);
    await server.services.db.rows('DELETE FROM rate_limits');
    const replies = await Promise.all(
      few.map(call => send(server.url, withToken(call, accessToken))),
    );
    failed.push(...few.filter((_, n) => replies[n].status === 500));
  }
  return failed.map(({method, url, body}) => `${method} ${url} ${body?.slice(0, 400)}`);
}

const shown = (await playExamples(server)).filter(({example}) => example.status < 300);

/** A user with the first of each record of the request files, so that input reaches past the checks. */
async function aFiler() {
  const user = await server.signIn();
  for (const {example} of shown.filter(({reply}) => reply.status === 201)) {
    await send(server.url, withToken(example, user.session.accessToken));
  }
  return {...user, email: user.session.user.email};
}

test('no route fails on an odd address, header or body', async () => {
  const json = {'Content-Type': 'application/json', 'If-Match': '1'};
  const oddRequests = [
    {},
    {headers: json, body: '{'},
    {headers: json, body: '['.repeat(2000) + ']'.repeat(2000)},
    {headers: {...json, 'Content-Encoding': 'gzip'}, body: '{}'},
    {headers: {...json, 'If-Match': '9'.repeat(16), 'Idempotency-Key': 'é'}, body: '{}'},
    {headers: {'Content-Type': 'multipart/form-data; boundary=b'}, body: '--b\n\nhalf'},
  ];
  const calls = routesOf(server.services).flatMap(({method, ...route}) => {
    const plain = method === 'GET' ? {} : {headers: json, body: '{}'};
    const urls = new Set(ODD_IN_ADDRESS.map(odd => filledIn(route, odd)));
    return [
      ...[...urls].map(url => ({method, url, ...plain})),
      ...(method === 'GET' ? [] : oddRequests).map(odd => ({
        method,
        url: filledIn(route, '2026'),
        ...odd,
      })),
    ];
  });
  expect(await failing((await aFiler()).email, calls)).toEqual([]);
});

const savable = Object.entries(COLLECTIONS).filter(([, {writes}]) => writes.includes('save'));

test('no request of http/ fails with any one of its values spoilt', async () => {
  const savesRecord = ({method, url}) =>
    method === 'PUT' || savable.some(([, {path}]) => path === url);
  const withNewId = (json, variant) =>
    variant?.id && variant.id === json.id ? {...variant, id: randomUUID()} : variant;
  const calls = shown
    .map(({example}) => example)
    .filter(example => !savesRecord(example))
    .flatMap(example => [
      ...withJsonVariants(example, json => spoilt(json).map(variant => withNewId(json, variant))),
      ...[...example.url.matchAll(/(\w+)=[^&]*/g)].flatMap(([pair, name]) =>
        [...ODD_IN_ADDRESS, `1&${pair}`].map(odd => ({
          ...example,
          url: example.url.replace(pair, `${name}=${odd}`),
        })),
      ),
    ]);
  expect(await failing((await aFiler()).email, calls)).toEqual([]);
});

test.each(savable)(
  'whatever the schema of %s lets through is stored or refused',
  async (collection, {schema}) => {
    const user = await aFiler();
    const [record] = await user.list(collection);
    let {version} = record;
    for (const variant of spoilt(schema.parse(record))) {
      if (schema.safeParse(variant).success && variant.id === record.id) {
        await user.save(collection, {...variant, version}).then(
          saved => (version = saved.version),
          error => expect(error.message, JSON.stringify(variant)).toContain('answered 422'),
        );
      }
    }
  },
);
