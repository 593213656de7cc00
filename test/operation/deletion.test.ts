import {EventEmitter, once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {enqueue, forgetSpentJobs} from '@choba/server/support/jobs';
import {expect, onTestFinished, test, vi} from 'vitest';
import {accepted, codeMailedTo, httpClient} from '../support/apiUser';
import {PICKED_PHOTO} from '../support/photo';
import {anEntry, aProfile} from '../support/records';
import {serverForFile} from '../support/serverForFile';
import {aDevice} from './support/device';
import {addReceipt} from './support/documents';
import {PRIVATE_FACTS, userOfEverything} from './support/everyFeature';
import {rowsMentioning} from './support/tables';

const server = await serverForFile();
const {db, files} = server.services;

/** The first two hold keyed hashes, which expire within a day, and the third hashes of random ids. */
const IMPERSONAL_TABLES = [
  'public.mailed_codes',
  'public.rate_limits',
  'public.deleted_accounts',
  'public.restores',
  'public.migrations',
  'graphile_worker.migrations',
  'graphile_worker._private_job_queues',
  'graphile_worker._private_known_crontabs',
  'graphile_worker._private_tasks',
];

async function deletionCode({http, session}) {
  await accepted(http.post('/account/deletion-code'));
  return codeMailedTo(server.mailbox, session.user.email);
}
const deleteWith = ({http}, code) => http.delete('/account', {data: {code}});
const deleteAccount = async user => accepted(deleteWith(user, await deletionCode(user)));

async function expectNoTrace({session: {user}}, ...facts) {
  expect(Object.values(await rowsMentioning(db, user.id, user.email, ...facts)).flat()).toEqual([]);
  expect((await readdir(server.filesDir, {recursive: true})).join()).not.toContain(user.id);
}

test('no table or file keeps anything of a user who had used every feature', async () => {
  const neighbour = await server.signIn();
  await neighbour.save('profiles', aProfile());
  const {id: kept} = await addReceipt(neighbour);
  const neighbourId = neighbour.session.user.id;
  const neighboursRows = await rowsMentioning(db, neighbourId);

  const user = await userOfEverything(server);
  const rows = await rowsMentioning(db, user.session.user.id);
  const unused = Object.keys(rows).filter(table => rows[table].length === 0);
  expect(unused.sort(), 'userOfEverything must fill each table').toEqual(IMPERSONAL_TABLES.sort());
  expect(server.standIn.aggregator.consents).toMatchObject([{ended: false}]);

  await deleteAccount(user);
  await expectNoTrace(user, ...PRIVATE_FACTS);
  expect(await readdir(server.filesDir, {recursive: true})).toEqual([
    neighbourId,
    `${neighbourId}/${kept}`,
  ]);
  expect(await rowsMentioning(db, neighbourId)).toEqual(neighboursRows);
  expect(server.standIn.aggregator.consents).toMatchObject([{ended: true}]);
  await expect.poll(() => server.standIn.portal.consents).toMatchObject([{ended: true}]);
  expect((await user.http.get('/sync')).status).toBe(401);
  expect((await httpClient(server.url).post('/auth/refresh', user.session)).status).toBe(401);
});

test('only a code that was sent for deleting will do', async () => {
  const user = await server.signIn();
  const {email} = user.session.user;
  await user.http.post('/auth/code', {email});
  expect((await deleteWith(user, codeMailedTo(server.mailbox, email))).status).toBe(422);
  expect((await deleteWith(user, await deletionCode(await server.signIn()))).status).toBe(422);
  expect((await user.http.get('/sync')).status).toBe(200);
});

test('a job that is running at the time brings nothing back', async () => {
  const user = await server.signIn();
  const reading = new EventEmitter();
  const bytes = await server.reader.photoOf(async () => {
    reading.emit('begun');
    await once(reading, 'mayEnd');
    return {};
  });
  await addReceipt(user, {bytes, awaitingReview: true});
  const [begun, jobs] = [once(reading, 'begun'), server.runJobs()];
  await begun;
  await deleteAccount(user);
  reading.emit('mayEnd');
  await jobs;
  await expectNoTrace(user);
});

test('nor do uploads and saves that are on their way', async () => {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  const code = await deletionCode(user);
  async function untilRefused(write) {
    for (;;) {
      await write();
    }
  }
  const writers = [1, 2].flatMap(() => [
    () => addReceipt(user),
    () => user.save('entries', anEntry()),
  ]);
  await Promise.all([
    ...writers.map(write => expect(untilRefused(write)).rejects.toThrow('answered 401')),
    accepted(deleteWith(user, code)),
  ]);
  await expectNoTrace(user);
});

test('nor does a job that a slow request queues afterwards', async () => {
  const user = await server.signIn();
  await deleteAccount(user);
  await enqueue(db, 'removeUserFiles', {userId: user.session.user.id});
  await expectNoTrace(user);
});

test('nor does another device’s queue, even after signing up again', async () => {
  const user = await server.signIn();
  const {email} = user.session.user;
  await user.save('profiles', aProfile());
  const device = await aDevice(server);
  await device.signIn(email);
  device.goOffline();
  const workspace = device.workspace();
  const scan = {taxYear: 2026, kind: 'receipt', awaitingReview: true};
  await workspace.apply([await workspace.stageDocument(PICKED_PHOTO, scan)]);
  await workspace.save('entries', {...anEntry(), version: 0});

  await deleteAccount(user);
  await expect(device.sync()).rejects.toThrow();
  await expectNoTrace(user);
  await device.signIn(email);
  expect(device.entries()).toEqual([]);
  expect((await (await server.signIn(email)).http.get('/sync')).data.changes).toEqual([]);
});

test('jobs finish a deletion that broke off between the rows and the files', async () => {
  const user = await server.signIn();
  await addReceipt(user, {awaitingReview: true});
  await db.rows(
    'SELECT graphile_worker.permanently_fail_jobs(array(SELECT id FROM graphile_worker.jobs))',
  );
  const remove = vi.spyOn(files, 'remove').mockRejectedValueOnce(new Error('The disk failed'));
  onTestFinished(() => remove.mockRestore());
  await deleteWith(user, await deletionCode(user));
  await server.runJobs();
  await forgetSpentJobs(db);
  await expectNoTrace(user);
});
