import {expect, test} from 'vitest';
import {headlessPhones} from '../../test/support/headlessPhones';
import {PICKED_PHOTO} from '../../test/support/photo';
import {anEntry, aProfile, credit, debit} from '../../test/support/records';
import {serverForFile} from '../../test/support/serverForFile';
import {selectClosedYear} from './books';
import {deletionOf, selectFiledDocuments} from './documents';
import {selectReturn} from './taxReturn';

const server = await serverForFile();
const {aFiler, aPhone} = headlessPhones(server);

async function signedIn() {
  const [user, phone] = await Promise.all([aFiler(), aPhone()]);
  await phone.signInAs(user);
  const workspace = phone.workspace();
  const stage = (awaitingReview = false) =>
    workspace.stageDocument(PICKED_PHOTO, {taxYear: 2026, kind: 'receipt', awaitingReview});
  const lockElsewhere = () => user.save('profiles', {...user.profile, locked: true});
  return {user, phone, workspace, stage, lockElsewhere};
}

const sale = amountYen => ({lines: [debit('cash', amountYen), credit('sales', amountYen)]});

test('a file goes with its document, and one that was never saved goes at the next launch', async () => {
  const {phone, workspace, stage} = await signedIn();
  const [kept, discarded, deleted, unsaved] = await Promise.all([
    stage(),
    stage(),
    stage(),
    stage(),
  ]);
  const onDisk = () => [...phone.disk.files.keys()].map(path => path.split('/').at(-1));
  await workspace.apply([kept, discarded, deleted]);
  await workspace.discard({collection: 'documents', id: discarded.record.id});
  await workspace.remove('documents', deleted.record);
  await phone.sync();
  await expect.poll(onDisk).toEqual([kept.record.id, unsaved.record.id]);

  await workspace.close();
  await aPhone(phone.disk);
  await expect.poll(onDisk).toEqual([kept.record.id]);
});

test('refused changes are listed but not counted, and a retry goes behind the unlocking', async () => {
  const {user, phone, workspace, lockElsewhere} = await signedIn();
  const edited = await user.save('entries', anEntry(sale(1000)));
  const deleted = await user.save('entries', anEntry(sale(200)));
  await phone.sync();
  await workspace.save('entries', {...edited, ...sale(3000)});
  await workspace.remove('entries', deleted);
  await phone.add(sale(50_000));
  const slip = {
    payer: 'みなと商事',
    grossPayYen: 900_000,
    withheldTaxYen: 0,
    yearEndAdjusted: false,
  };
  await workspace.save('slips', {...slip, id: 'slip', version: 0, taxYear: 2026, source: 'manual'});
  const counted = () => [
    selectClosedYear(phone.state()).figures.revenue.amountYen,
    selectReturn(phone.state()).slips.length,
  ];
  expect(counted()).toEqual([53_000, 1]);

  await lockElsewhere();
  await phone.sync();
  expect([counted(), phone.descriptions().length]).toEqual([[1200, 0], 2]);

  const refused = phone.state().data.outbox;
  await workspace.update('profiles', '2026', held => ({...held, locked: false}));
  await workspace.resend(...refused);
  await phone.sync();
  expect([counted(), phone.problems()]).toEqual([[53_000, 1], []]);
});

test('a new entry that a locked year refused can be moved to the next year', async () => {
  const {user, phone, workspace, lockElsewhere} = await signedIn();
  await phone.add({id: 'late'});
  await lockElsewhere();
  await phone.sync();

  await workspace.save('profiles', {...aProfile({taxYear: 2027}), version: 0});
  await phone.add({id: 'late', date: '2027-01-05'});
  await expect(workspace.discard({collection: 'profiles', id: '2027'})).rejects.toThrow(
    'This year has unsent records. Discard them first',
  );
  await phone.sync();
  expect(await user.list('entries')).toMatchObject([{taxYear: 2027}]);
});

test('deleting a document that a filed year uses names the year', async () => {
  const {phone, workspace, stage, lockElsewhere} = await signedIn();
  const photo = await stage();
  await workspace.apply([photo]);
  await phone.add({documentId: photo.record.id});
  await phone.sync();
  await lockElsewhere();
  await phone.sync();

  await expect(workspace.apply(deletionOf(selectFiledDocuments(phone.state())[0]))).rejects.toThrow(
    'This document is used in 2026, which is filed and locked. Unlock that year to delete it',
  );
});

test('discarding a draft is a conflict if it was confirmed elsewhere, but not if it was only read', async () => {
  const {user, phone, workspace, stage} = await signedIn();
  const [read, confirmed] = [await stage(true), await stage(true)];
  await workspace.apply([read, confirmed]);
  await phone.sync();
  for (const draft of phone.state().data.records.documents.values()) {
    await workspace.remove('documents', draft);
  }
  await server.runJobs();
  await user.save('entries', anEntry({documentId: confirmed.record.id}));

  await phone.sync();
  expect(await user.list('documents')).toMatchObject([{id: confirmed.record.id}]);
  expect(phone.problems()).toMatchObject([{kind: 'conflict'}]);
});

test('a conflict shows the other device’s latest copy, and ends when the two agree', async () => {
  const {user, phone, workspace} = await signedIn();
  let entry = await user.save('entries', anEntry());
  await phone.sync();
  await workspace.save('entries', {...entry, description: 'mine'});
  async function editElsewhere(description) {
    entry = await user.save('entries', {...entry, description});
    await phone.sync();
    return phone.problems().map(problem => problem.theirs.record.description);
  }
  expect(await editElsewhere('theirs')).toEqual(['theirs']);
  expect(await editElsewhere('theirs again')).toEqual(['theirs again']);
  expect(await editElsewhere('mine')).toEqual([]);
});

test('a merge deletes the twin only once the server has the entry that replaces it', async () => {
  const {user, phone, workspace} = await signedIn();
  const [a, a2, b, b2, c, c2] = await Promise.all(
    ['a', 'a2', 'b', 'b2', 'c', 'c2'].map(id => user.save('entries', anEntry({id}))),
  );
  const merge = (survivor, twin) => [
    {save: 'entries', record: {...survivor, description: 'merged'}},
    {remove: 'entries', record: twin},
  ];
  async function afterSync() {
    await phone.sync();
    return (await user.list('entries')).map(({id}) => id);
  }
  await phone.sync();
  await workspace.apply([...merge(a, a2), ...merge(b, b2), ...merge(c, c2)]);
  await workspace.apply(merge(c2, c));
  await Promise.all([user.remove('entries', a), user.remove('entries', b)]);
  expect(await afterSync()).toEqual(['a2', 'b2', 'c2']);

  await workspace.discard({collection: 'entries', id: 'a'});
  await workspace.resend({collection: 'entries', id: 'b'});
  expect([await afterSync(), phone.problems()]).toEqual([['a2', 'b', 'c2'], []]);
});
