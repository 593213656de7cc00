import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {headlessPhones} from '../../test/support/headlessPhones';
import {PHOTO_BYTES, PICKED_PHOTO} from '../../test/support/photo';
import {serverForFile} from '../../test/support/serverForFile';

const server = await serverForFile();
const {aFiler, aPhone} = headlessPhones(server);

const leftOn = ({disk}) => [
  [...disk.values.keys()].filter(key => key !== 'persist:preferences'),
  disk.files.size,
  disk.secret,
];

test('unsent work outlives an ended sign-in, and is never shown to or sent by anyone else', async () => {
  const [owner, other, phone] = await Promise.all([aFiler(), aFiler(), aPhone()]);
  await phone.signInAs(owner);
  await owner.http.post('/auth/signout', {everywhere: true});
  await phone.add({description: 'unsent'});
  await phone.sync();
  expect(phone.state().session).toEqual({phase: 'signedOut', endedFor: owner.email});

  await phone.signInAs(other);
  expect([phone.descriptions(), await other.list('entries')]).toEqual([[], []]);
  await phone.leave();
  await phone.signInAs(owner);
  expect(await (await server.signIn(owner.email)).list('entries')).toMatchObject([
    {description: 'unsent'},
  ]);
});

test('a failed read opens nothing and overwrites nothing', async () => {
  const first = await aPhone();
  await first.signInAs(await aFiler());
  await first.add({description: 'kept'});
  await first.workspace().close();
  const stored = new Map(first.disk.values);

  let readsFail = true;
  const again = await aPhone(first.disk, kind => (kind === 'read' && readsFail ? 'fail' : null));
  expect([again.state().session.phase, first.disk.values]).toEqual(['unreadable', stored]);
  readsFail = false;
  await again.start();
  expect(again.descriptions()).toEqual(['kept']);
});

test('a refused upload holds up only its own entry, which goes once the file is discarded', async () => {
  const [user, phone] = await Promise.all([aFiler(), aPhone()]);
  await phone.signInAs(user);
  const notAPicture = {...PICKED_PHOTO, uri: 'data:;base64,AAAA'};
  const upload = await phone
    .workspace()
    .stageDocument(notAPicture, {taxYear: 2026, kind: 'receipt', awaitingReview: false});
  await phone.workspace().apply([upload]);
  await phone.add({description: 'with file', documentId: upload.record.id});
  await phone.add({description: 'plain'});
  await phone.sync();
  expect(await user.list('entries')).toMatchObject([{description: 'plain'}]);

  await phone.workspace().discard({collection: 'documents', id: upload.record.id});
  await phone.sync();
  expect(await user.list('entries')).toMatchObject([{documentId: null}, {documentId: null}]);
});

test('a second device fetches a photo, and signing out leaves nothing of the user', async () => {
  const [user, phone] = await Promise.all([aFiler(), aPhone()]);
  const details = {id: randomUUID(), taxYear: 2026, kind: 'receipt', awaitingReview: false};
  await user.upload('/documents', details, PHOTO_BYTES);
  await phone.signInAs(user);
  server.advanceClock(20 * 60_000);
  expect(await phone.workspace().files.uriOf(details.id)).toBe(PICKED_PHOTO.uri);

  await phone.leave();
  expect(leftOn(phone)).toEqual([[], 0, null]);
});

test('signing out with an expired token ends the sign-in on the server, and stores no new one', async () => {
  const [user, phone] = await Promise.all([aFiler(), aPhone()]);
  await user.http.post('/auth/signout');
  await phone.signInAs(user);
  const {keychain} = phone.platform;
  const {clear} = keychain;
  // The renewed tokens arrive while the keychain is still busy.
  keychain.clear = () => clear().then(() => new Promise(done => setTimeout(done, 500)));
  server.advanceClock(20 * 60_000);

  await phone.signOut('here');
  const sessions = () =>
    server.services.db.rows('SELECT FROM sessions WHERE user_id = $1', [user.session.user.id]);
  await expect.poll(sessions, {timeout: 20_000}).toEqual([]);
  expect(leftOn(phone)).toEqual([[], 0, null]);
});

test('leaving erases the data even if a sync has just found the sign-in ended', async () => {
  const [user, phone] = await Promise.all([aFiler(), aPhone()]);
  await phone.signInAs(user);
  await user.http.post('/auth/signout', {everywhere: true});
  await phone.sync();

  await phone.leave();
  expect([phone.state().session, leftOn(phone)]).toEqual([{phase: 'signedOut'}, [[], 0, null]]);
});
