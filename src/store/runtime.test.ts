import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {codeMailedTo, httpClient} from '../../test/support/apiUser';
import {emptyDisk, memoryPlatform} from '../../test/support/memoryPlatform';
import {PHOTO_BYTES, PICKED_PHOTO} from '../../test/support/photo';
import {anEntry, aProfile} from '../../test/support/records';
import {serverForFile} from '../../test/support/serverForFile';
import {createRuntime} from './runtime';
import {selectAll} from './selectors';

const server = await serverForFile();

async function aFiler() {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  return {...user, email: user.session.user.email};
}

async function aPhone(disk = emptyDisk(), faultFor?) {
  const runtime = createRuntime(memoryPlatform(disk, faultFor));
  onTestFinished(() => runtime.workspace()?.close());
  await runtime.start();
  const sync = () =>
    runtime
      .workspace()
      ?.sync()
      .catch(() => {});
  return {
    ...runtime,
    disk,
    sync,
    state: runtime.store.getState,
    descriptions: () => selectAll.entries(runtime.store.getState()).map(entry => entry.description),
    add: changes => runtime.workspace().save('entries', {...anEntry(changes), version: 0}),
    async signInAs({email}) {
      await httpClient(server.url).post('/auth/code', {email});
      await runtime.signIn(server.url, email, codeMailedTo(server.mailbox, email));
      await sync();
    },
  };
}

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
  const keys = [...phone.disk.values.keys()].filter(key => key !== 'persist:preferences');
  expect([keys, phone.disk.files.size, phone.disk.secret]).toEqual([[], 0, null]);
});
