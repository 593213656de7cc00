import {cp, mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {accepted, apiUser, codeMailedTo} from '../support/apiUser';
import {PHOTO_BYTES, PICKED_PHOTO} from '../support/photo';
import {asAdmin, ensureDatabase} from '../support/postgres';
import {anEntry, aProfile} from '../support/records';
import {newDeployment, runCommand} from './support/deployment';
import {aDevice} from './support/device';
import {addReceipt} from './support/documents';
import {frontDoorOf} from './support/frontDoor';
import {rowsMentioning} from './support/tables';

const deployment = await newDeployment();
const {mailbox} = deployment;
const {DATABASE_URL, FILES_DIR} = deployment.settings;
afterAll(deployment.close);

/** Backs up as docs/operation.md says, and gives the function that loses everything and restores. */
async function backUp() {
  const folder = await mkdtemp(join(tmpdir(), 'choba-backup-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  const [dump, files] = [join(folder, 'choba.dump'), join(folder, 'files')];
  await runCommand('pg_dump', ['--format=custom', '--file', dump, DATABASE_URL]);
  await cp(FILES_DIR, files, {recursive: true});
  return async () => {
    const name = new URL(DATABASE_URL).pathname.slice(1);
    await asAdmin(`DROP DATABASE ${name} WITH (FORCE)`);
    await rm(FILES_DIR, {recursive: true});
    await ensureDatabase(name);
    await runCommand('pg_restore', [
      '--single-transaction',
      '--no-owner',
      '--dbname',
      DATABASE_URL,
      dump,
    ]);
    await cp(files, FILES_DIR, {recursive: true});
  };
}

const descriptionsOf = entries => entries.map(entry => entry.description).sort();
const add = (device, changes) =>
  device.workspace().save('entries', {...anEntry(changes), version: 0});
const reword = (device, {id}, description) =>
  device.workspace().update('entries', id, held => ({...held, description}));

test('after a restore, devices give back what was saved since the backup', async () => {
  let api = await deployment.startApi();
  const url = await frontDoorOf(() => api.url);
  const [user, leaver] = [await api.signIn(), await api.signIn()];
  const {email} = user.session.user;
  await user.save('profiles', aProfile());
  const {id: documentId} = await addReceipt(user);
  await addReceipt(leaver);
  await user.save('entries', anEntry({description: 'in the backup', documentId}));
  const edited = await user.save('entries', anEntry());
  const editedTwice = await user.save('entries', anEntry());
  const restore = await backUp();

  const [phone, tablet] = [await aDevice({url, mailbox}), await aDevice({url, mailbox})];
  await phone.signIn(email);
  const attachment = {taxYear: 2026, kind: 'receipt', awaitingReview: false};
  const photo = await phone.workspace().stageDocument(PICKED_PHOTO, attachment);
  await phone.workspace().apply([photo]);
  await add(phone, {description: 'added since', documentId: photo.record.id});
  await phone.workspace().save('profiles', {...aProfile({taxYear: 2025}), version: 0});
  await add(phone, {description: 'in a year opened since', date: '2025-05-05'});
  await reword(phone, edited, 'edited since');
  await phone.sync();
  await tablet.signIn(email);
  await add(tablet, {description: 'only on the tablet'});
  await reword(tablet, editedTwice, 'edited once');
  await tablet.sync();
  tablet.goOffline();
  await reword(tablet, editedTwice, 'edited again and never sent');
  await accepted(user.http.post('/auth/signout'));
  await accepted(leaver.http.post('/account/deletion-code'));
  const code = codeMailedTo(mailbox, leaver.session.user.email);
  await accepted(leaver.http.delete('/account', {data: {code}}));

  await api.stop();
  await restore();
  const deletedIds = api.logLines.flatMap(line => JSON.parse(line).userId ?? []);
  const {stdout} = await deployment.npmRun(['after-restore', '--', ...deletedIds]);
  expect(stdout).toContain('Accounts ready for their devices: 1. Erased again: 1.');
  api = await deployment.startApi();

  expect((await apiUser(url, user.session).http.get('/sync')).status).toBe(401);
  expect(Object.values(await rowsMentioning(deployment.db, leaver.session.user.id)).flat()).toEqual(
    [],
  );
  expect(await readdir(FILES_DIR)).toEqual([user.session.user.id]);

  const again = await api.signIn(email);
  expect(await again.list('entries')).toHaveLength(3);
  await again.save('entries', anEntry({description: 'after the restore'}));
  for (const device of [phone, tablet]) {
    await device.sync().catch(() => {});
    expect(device.workspace()).toBeNull();
    await device.signIn(email);
  }
  await phone.sync();
  await tablet.sync();

  const expected = [
    'added since',
    'after the restore',
    'edited again and never sent',
    'edited since',
    'in a year opened since',
    'in the backup',
    'only on the tablet',
  ];
  for (const entries of [await again.list('entries'), phone.entries(), tablet.entries()]) {
    expect(descriptionsOf(entries)).toEqual(expected);
  }
  for (const id of [documentId, photo.record.id]) {
    const file = await again.http.get(`/documents/${id}/file`, {responseType: 'arraybuffer'});
    expect(file.data).toEqual(PHOTO_BYTES);
  }
});
