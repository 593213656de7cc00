import {expect, test} from 'vitest';
import {anEntry, aProfile} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();

async function aFiler() {
  const user = await server.signIn();
  return {...user, profile: await user.save('profiles', aProfile())};
}

test('a repeated write gets the first answer, even after a later edit', async () => {
  const user = await aFiler();
  const entry = anEntry();
  const send = body => user.http.post('/entries', body, {headers: {'Idempotency-Key': 'k1'}});
  const first = await send(entry);
  const edited = await user.save('entries', {...first.data, description: 'edited'});
  expect((await send(entry)).data).toEqual(first.data);
  expect(await user.list('entries')).toEqual([edited]);
  expect((await send(anEntry())).status).toBe(422);
});

test("a stale version gets 409 with the server's copy", async () => {
  const user = await aFiler();
  const entry = await user.save('entries', anEntry());
  const theirs = await user.save('entries', {...entry, description: 'theirs'});
  const headers = {'If-Match': entry.version};
  for (const method of ['put', 'delete']) {
    const reply = await user.http({method, url: `/entries/${entry.id}`, data: entry, headers});
    expect([reply.status, reply.data.current.record]).toEqual([409, theirs]);
  }
});

test('a delete leaves a tombstone with no content, and no lines', async () => {
  const user = await aFiler();
  const entry = await user.save('entries', anEntry());
  await user.remove('entries', entry);
  const {data} = await user.http.get('/sync', {params: {after: entry.version}});
  expect(data.changes).toEqual([{collection: 'entries', id: entry.id, version: 3, record: null}]);
  const lines = await server.services.db.rows('SELECT FROM journal_lines WHERE entry_id = $1', [
    entry.id,
  ]);
  expect(lines).toEqual([]);
});

test('a reader that follows the cursor during concurrent writes misses none', async () => {
  const user = await aFiler();
  let writing = true;
  const writes = Promise.all(Array.from({length: 60}, () => user.save('entries', anEntry())));
  void writes.finally(() => (writing = false));
  const seen = [];
  for (let after = 1, more = true; more;) {
    const wasWriting = writing;
    const {data} = await user.http.get('/sync', {params: {after, limit: 7}});
    seen.push(...data.changes.map(change => change.id));
    after = data.cursor;
    more = wasWriting || data.remaining > 0;
  }
  expect(seen.sort()).toEqual((await writes).map(entry => entry.id).sort());
});

test('a locked year takes no change until it is unlocked', async () => {
  const user = await aFiler();
  await user.save('profiles', aProfile({taxYear: 2027}));
  const entry = await user.save('entries', anEntry());
  const locked = await user.save('profiles', {...user.profile, locked: true});
  const moved = {...entry, taxYear: 2027, date: '2027-01-05'};
  await expect(user.save('entries', anEntry())).rejects.toThrow('filed and locked');
  await expect(user.save('entries', moved)).rejects.toThrow('filed and locked');
  await expect(user.remove('entries', entry)).rejects.toThrow('filed and locked');
  await expect(user.save('profiles', {...locked, fullName: 'X'})).rejects.toThrow(
    'filed and locked',
  );
  await user.save('profiles', {...locked, locked: false});
  await expect(user.save('entries', moved)).resolves.toMatchObject({taxYear: 2027});
});
