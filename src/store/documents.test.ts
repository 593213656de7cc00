import {expect, onTestFinished, test} from 'vitest';
import {codeMailedTo, httpClient} from '../../test/support/apiUser';
import {emptyDisk, memoryPlatform} from '../../test/support/memoryPlatform';
import {PICKED_PHOTO} from '../../test/support/photo';
import {anEntry, aProfile} from '../../test/support/records';
import {serverForFile} from '../../test/support/serverForFile';
import {selectScanDrafts} from './documents';
import {createRuntime} from './runtime';

const server = await serverForFile();

test('offline, a draft stops waiting once an entry links to it, and deleting the entry does not bring it back', async () => {
  const user = await server.signIn();
  const {email} = user.session.user;
  await user.save('profiles', aProfile());
  let setOnline = (_: boolean) => {};
  const runtime = createRuntime({
    ...memoryPlatform(emptyDisk()),
    watchConnection(_, listener) {
      setOnline = listener;
      return () => {};
    },
  });
  onTestFinished(() => runtime.workspace()?.close());
  await runtime.start();
  await httpClient(server.url).post('/auth/code', {email});
  await runtime.signIn(server.url, email, codeMailedTo(server.mailbox, email));
  const workspace = runtime.workspace()!;
  await workspace.sync();
  setOnline(false);
  const waiting = () => selectScanDrafts(runtime.store.getState()).length;

  const scan = await workspace.stageDocument(PICKED_PHOTO, {
    taxYear: 2026,
    kind: 'receipt',
    awaitingReview: true,
  });
  await workspace.apply([scan]);
  expect(waiting()).toBe(1);
  const entry = {...anEntry({documentId: scan.record.id}), version: 0};
  await workspace.save('entries', entry);
  expect(waiting()).toBe(0);
  await workspace.remove('entries', entry);
  expect([waiting(), await user.list('documents')]).toEqual([0, []]);

  await workspace.sync();
  expect([waiting(), await user.list('documents')]).toMatchObject([0, [{awaitingReview: false}]]);
});
