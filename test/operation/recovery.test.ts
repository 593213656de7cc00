import {join} from 'node:path';
import {deleteAccount} from '@choba/server/account/deleteAccount';
import {resumeAfterRestore} from '@choba/server/sync/resumeAfterRestore';
import {describe, expect, test} from 'vitest';
import {accepted} from '../support/apiUser';
import {PHOTO_BYTES, PICKED_PHOTO} from '../support/photo';
import {anEntry, aProfile} from '../support/records';
import {serverForFile} from '../support/serverForFile';
import {reportOf, sampleFiler, send, submit} from '../support/submitting';
import {runCommand} from './support/deployment';
import {aDevice} from './support/device';
import {addReceipt} from './support/documents';

// What devices make up for after a restore. restore.test.ts has the operator's side.

const server = await serverForFile();
const {databaseUrl, services} = server;
let backups = 0;

async function backUp() {
  const dump = join(server.filesDir, `${backups++}.dump`);
  await runCommand('pg_dump', ['--format=custom', '--file', dump, databaseUrl]);
  return async (...deletedIds) => {
    await runCommand('pg_restore', ['--clean', '--single-transaction', '-d', databaseUrl, dump]);
    await resumeAfterRestore(services, deletedIds);
  };
}

const emailOf = user => user.session.user.email;
const idsOf = records => records.map(({id}) => id).sort();

async function aFiler() {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  return user;
}

/** It has synced, and then stays quiet. */
async function deviceOf(user) {
  const device = await aDevice(server);
  await device.signIn(emailOf(user));
  device.goOffline();
  return device;
}

/** Each device in turn finds its sign-in ended, signs in, and is left with nothing to send. */
async function comeBack(user, ...devices) {
  await services.db.rows('DELETE FROM rate_limits');
  for (const device of devices) {
    await device.sync().catch(() => {});
    await device.signIn(emailOf(user));
    device.goOffline();
    expect(device.data().outbox).toEqual([]);
  }
  return server.signIn(emailOf(user));
}

describe('what was deleted since the backup', () => {
  test('is deleted again, and nothing that a device merely never saw', async () => {
    const user = await aFiler();
    const stale = await deviceOf(user);
    const receipt = await addReceipt(user);
    const expense = await user.save('entries', anEntry({documentId: receipt.id}));
    await user.save('entries', anEntry({id: 'kept'}));
    const restore = await backUp();
    await user.remove('entries', expense);
    await user.remove('documents', receipt);
    const [phone, tablet] = [await deviceOf(user), await deviceOf(user)];

    await restore();
    await (await comeBack(user)).save('entries', anEntry({id: 'later'}));
    const again = await comeBack(user, stale, phone, tablet);
    expect(await again.list('documents')).toEqual([]);
    for (const entries of [await again.list('entries'), phone.entries(), tablet.entries()]) {
      expect(idsOf(entries)).toEqual(['kept', 'later']);
    }
  });

  test('stays deleted if it was also made since, and its deletion was never sent', async () => {
    const user = await aFiler();
    const restore = await backUp();
    const mistake = await user.save('entries', anEntry());
    const phone = await deviceOf(user);
    await phone.workspace().remove('entries', mistake);

    await restore();
    const again = await comeBack(user, phone);
    expect([await again.list('entries'), phone.entries()]).toEqual([[], []]);
  });

  test('is not confused with what an older backup, restored first, lacked', async () => {
    const user = await aFiler();
    const phone = await deviceOf(user);
    const restoreOlder = await backUp();
    await user.save('entries', anEntry({id: 'unseen'}));
    const restoreNewer = await backUp();

    await restoreOlder();
    await (await comeBack(user, phone)).save('entries', anEntry({id: 'between'}));
    await phone.sync();
    await restoreNewer();
    expect(idsOf(await (await comeBack(user, phone)).list('entries'))).toEqual([
      'between',
      'unseen',
    ]);
  });
});

describe('an account made since the backup', () => {
  test('comes back from its devices, with files, unsent work and its filed return', async () => {
    const restore = await backUp();
    const user = await sampleFiler(server, 'side-job');
    await send(user);
    await server.runJobs();
    const {receiptNo, computed} = await reportOf(user);
    await user.save('profiles', aProfile({taxYear: 2027}));
    const [phone, tablet] = [await deviceOf(user), await deviceOf(user)];
    const attachment = {taxYear: 2027, kind: 'receipt', awaitingReview: false};
    const photo = await phone.workspace().stageDocument(PICKED_PHOTO, attachment);
    await phone.workspace().apply([photo]).then(phone.sync);
    const unsent = anEntry({date: '2027-02-01', documentId: photo.record.id});
    await phone.workspace().save('entries', {...unsent, version: 0});
    const entryIds = idsOf(phone.entries());

    await restore();
    const again = await comeBack(user, phone, tablet);
    expect(again.session.user.id).not.toBe(user.session.user.id);
    expect([idsOf(await again.list('entries')), idsOf(tablet.entries())]).toEqual([
      entryIds,
      entryIds,
    ]);
    expect(await reportOf(again)).toMatchObject({
      status: 'submitted',
      receiptNo,
      computed: {tax: computed.tax},
    });
    const file = await again.http.get(`/documents/${photo.record.id}/file`, {
      responseType: 'arraybuffer',
    });
    expect(file.data).toEqual(PHOTO_BYTES);
  });

  test('is not passed over when the server cannot say what became of it', async () => {
    const restore = await backUp();
    const user = await aFiler();
    await user.save('entries', anEntry());
    const phone = await deviceOf(user);

    await restore();
    await services.db.rows('ALTER TABLE restores RENAME TO out_of_reach');
    const refusal = await comeBack(user, phone).catch(error => error);
    await services.db.rows('ALTER TABLE out_of_reach RENAME TO restores');
    expect(refusal.code).toBe('internal');
    expect(await (await comeBack(user, phone)).list('entries')).toHaveLength(1);
  });

  test('stays gone if it was deleted, like one deleted before the backup or after the restore', async () => {
    async function leaver(user) {
      const device = await deviceOf(user);
      await device.workspace().save('entries', {...anEntry(), version: 0});
      await deleteAccount(services, user.session.user.id);
      return {user, device};
    }
    const before = await leaver(await aFiler());
    const restore = await backUp();
    const since = await leaver(await aFiler());
    await restore(since.user.session.user.id);

    for (const {user, device} of [before, since, await leaver(await aFiler())]) {
      const {http} = await comeBack(user, device);
      expect([device.entries(), (await http.get('/sync')).data.changes]).toEqual([[], []]);
    }
  });

  test('stays gone once the account that it came back as is deleted, but not a stranger’s', async () => {
    const restore = await backUp();
    const user = await aFiler();
    await user.save('entries', anEntry());
    const [phone, tablet] = [await deviceOf(user), await deviceOf(user)];

    await restore();
    const stranger = await server.signIn();
    await accepted(stranger.http.post(`/account/earlier/${user.session.user.id}`));
    await deleteAccount(services, stranger.session.user.id);
    const again = await comeBack(user, phone);
    expect(await again.list('entries')).toHaveLength(1);

    await deleteAccount(services, again.session.user.id);
    const {http} = await comeBack(user, tablet);
    expect([tablet.entries(), (await http.get('/sync')).data.changes]).toEqual([[], []]);
  });
});

describe('a return filed since the backup', () => {
  test('gets its receipts back, for both taxes, and its year is locked', async () => {
    const user = await sampleFiler(server, 'designer');
    const restore = await backUp();
    await send(user);
    await send(user, {tax: 'consumptionTax'});
    await server.runJobs();
    const {receiptNo, filedOn, consumptionTax} = await reportOf(user);
    const devices = [await deviceOf(user), await deviceOf(user)];

    await restore();
    const again = await comeBack(user, ...devices);
    expect(await reportOf(again)).toMatchObject({
      ...{status: 'submitted', receiptNo, filedOn},
      consumptionTax: {status: 'submitted', receiptNo: consumptionTax.receiptNo},
    });
    expect(await again.list('profiles')).toMatchObject([{locked: true}]);
  });

  test('is not sent again if its outcome was still unknown, and goes before a later attempt', async () => {
    const [user, hasty] = [
      await sampleFiler(server, 'part-timer'),
      await sampleFiler(server, 'part-timer'),
    ];
    const restore = await backUp();
    await Promise.all([send(user), send(hasty)]);
    const devices = [await deviceOf(user), await deviceOf(hasty)];

    await restore();
    await expect(submit(await comeBack(user, devices[0]))).rejects.toThrow('still unknown');
    const marked = {tax: 'incomeTax', way: 'file', filedOn: '2027-02-20'};
    await accepted((await comeBack(hasty)).http.post('/returns/2026/mark-filed', marked));
    const attempts = await (await comeBack(hasty, devices[1])).list('submissions');
    expect(attempts.map(({attempt, state}) => `${attempt} ${state}`).sort()).toEqual([
      '1 unconfirmed',
      '2 marked',
    ]);
  });
});
