import {expect, test} from 'vitest';
import {apiUser, codeMailedTo, httpClient} from '../../../test/support/apiUser';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();
const http = httpClient(server.url);
const MINUTE = 60_000;

async function requestCode(email) {
  await http.post('/auth/code', {email});
  return codeMailedTo(server.mailbox, email);
}
const signIn = async (email, code) => (await http.post('/auth/signin', {email, code})).status;
const refresh = ({refreshToken}) => http.post('/auth/refresh', {refreshToken});
const statusWith = async session => (await apiUser(server.url, session).http.get('/sync')).status;

test('an address is one account however it is typed, by either route', async () => {
  const first = await server.signIn('hanako@example.com');
  const code = await requestCode('hanako@example.com');
  const wide = code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]);
  const {data} = await http.post('/auth/signup', {email: ' Ｈanako＠Example.com', code: wide});
  expect(data.user).toEqual(first.session.user);
});

test('a code works once, also when sent twice at the same moment', async () => {
  const code = await requestCode('once@example.com');
  const statuses = await Promise.all([1, 2].map(() => signIn('once@example.com', code)));
  expect(statuses.sort()).toEqual([200, 422]);
});

test('a code expires after ten minutes', async () => {
  const code = await requestCode('late@example.com');
  server.advanceClock(10 * MINUTE);
  expect(await signIn('late@example.com', code)).toBe(422);
});

test('five wrong guesses use a code up', async () => {
  const code = await requestCode('guess@example.com');
  const wrong = code === '000000' ? '000001' : '000000';
  await Promise.all([1, 2, 3, 4, 5].map(() => signIn('guess@example.com', wrong)));
  expect(await signIn('guess@example.com', code)).toBe(422);
});

test('a sixth code within a quarter of an hour must wait', async () => {
  const ask = () => http.post('/auth/code', {email: 'many@example.com'});
  await Promise.all([1, 2, 3, 4, 5].map(ask));
  expect((await ask()).data.message.en).toBe('Too many tries. Try again in 15 min');
  server.advanceClock(15 * MINUTE);
  expect((await ask()).status).toBe(204);
});

test('an access token lasts fifteen minutes, and a refresh gives a new one', async () => {
  const {session} = await server.signIn();
  server.advanceClock(15 * MINUTE);
  expect(await statusWith(session)).toBe(401);
  expect(await statusWith((await refresh(session)).data)).toBe(200);
});

test('neither token does the job of the other', async () => {
  const {session} = await server.signIn();
  expect(await statusWith({accessToken: session.refreshToken})).toBe(401);
  expect((await refresh({refreshToken: session.accessToken})).status).toBe(401);
});

test('a refresh whose reply was lost can be repeated a day later', async () => {
  const {session} = await server.signIn();
  await refresh(session);
  server.advanceClock(24 * 60 * MINUTE);
  expect(await statusWith((await refresh(session)).data)).toBe(200);
});

test('a refresh token used after its successor ends the family', async () => {
  const {session} = await server.signIn();
  const {data: next} = await refresh(session);
  await statusWith(next);
  server.advanceClock(2 * MINUTE);
  expect((await refresh(session)).status).toBe(401);
  expect(await statusWith(next)).toBe(401);
  expect((await refresh(next)).status).toBe(401);
});

test('signing out ends this device, or all of them', async () => {
  const devices = [];
  while (devices.length < 3) {
    devices.push(await server.signIn('out@example.com'));
  }
  const statuses = () => Promise.all(devices.map(device => statusWith(device.session)));
  await devices[0].http.post('/auth/signout');
  expect(await statuses()).toEqual([401, 200, 200]);
  await devices[1].http.post('/auth/signout', {everywhere: true});
  expect(await statuses()).toEqual([401, 401, 401]);
});
