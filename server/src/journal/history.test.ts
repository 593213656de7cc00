import {randomUUID} from 'node:crypto';
import {newDocument} from '@choba/core/records/document';
import {expect, test} from 'vitest';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';
import {documentStore} from '../documents/documentStore';
import {putRecords, withWrite} from '../sync/write';

const server = await serverForFile();

async function newUser() {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  return {...user, history: async params => (await user.http.get('/entry-history', {params})).data};
}

test('a confirmed entry leaves its earlier self behind when it is changed or deleted', async () => {
  const user = await newUser();
  const first = anEntry();
  const second = {...first, lines: [debit('books', 2200), credit('cash', 2200)]};
  const {version} = await user.save('entries', first);
  await user.remove('entries', await user.save('entries', {...second, version}));
  const change = {changedAt: expect.stringMatching(/^2027-02-20T/), removedDocument: null};
  expect(await user.history()).toEqual({
    changes: [
      {...change, number: 2, before: second, after: null},
      {...change, number: 1, before: first, after: second},
    ],
    next: null,
  });
  expect((await (await newUser()).history({entryId: first.id})).changes).toEqual([]);
});

test('reviewing an import, or saving with no change, leaves nothing', async () => {
  const user = await newUser();
  await user.remove('entries', await user.save('entries', anEntry({status: 'toReview'})));
  const imported = await user.save('entries', anEntry({status: 'toReview'}));
  await user.save('entries', await user.save('entries', {...imported, status: 'confirmed'}));
  expect((await user.history()).changes).toEqual([]);
});

test("deleting an entry's document is kept with the file's name", async () => {
  const user = await newUser();
  const upload = {id: randomUUID(), taxYear: 2026, kind: 'receipt', awaitingReview: false};
  const version = await withWrite(server.services, user.session.user.id, write =>
    putRecords(write, documentStore, [newDocument(upload, '領収書.jpg', 'image/jpeg')]),
  );
  await user.save('entries', anEntry({documentId: upload.id}));
  await user.remove('documents', {id: upload.id, version});
  expect((await user.history()).changes).toMatchObject([
    {before: {documentId: upload.id}, after: {documentId: null}, removedDocument: '領収書.jpg'},
  ]);
});

test('the history is read in pages, by year or by entry', async () => {
  const user = await newUser();
  for (const id of ['a', 'b', 'c']) {
    await user.remove('entries', await user.save('entries', anEntry({id})));
  }
  const page = async params => {
    const {changes, next} = await user.history(params);
    return [changes.map(change => change.before.id).join(''), next];
  };
  expect(await page({taxYear: 2026, limit: 2})).toEqual(['cb', 2]);
  expect(await page({limit: 2, before: 2})).toEqual(['a', null]);
  expect(await page({entryId: 'b'})).toEqual(['b', null]);
  expect(await page({taxYear: 2025})).toEqual(['', null]);
  expect((await user.history({limit: 201})).code).toBe('invalid');
});
