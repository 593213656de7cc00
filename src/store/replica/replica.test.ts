import fc from 'fast-check';
import {expect, onTestFinished, test, vi} from 'vitest';
import {emptyDisk, memoryPlatform} from '../../../test/support/memoryPlatform';
import {anEntry, aProfile} from '../../../test/support/records';
import {planEdits} from '../sync/edits';
import {migrate} from './migrations';
import {openPagedStorage, removeStored} from './pagedStorage';
import {openReplica} from './replica';

const changeOf = (collection, record) => ({
  collection,
  id: record.id,
  version: 1,
  record: {...record, version: 1},
});
const bytesOf = values => values.map(value => Buffer.byteLength(value));

test('10,000 entries fit in small values, and a change rewrites one of them', async () => {
  const disk = emptyDisk();
  const {storage} = memoryPlatform(disk);
  const replica = await openReplica(storage, 'a/');
  const entries = Array.from({length: 10_000}, () =>
    anEntry({description: '打ち合わせ'.repeat(10)}),
  );
  await replica.commit(() => ({
    changes: [
      changeOf('profiles', aProfile()),
      ...entries.map(entry => changeOf('entries', entry)),
    ],
  }));
  expect(Math.max(...bytesOf([...disk.values.values()]))).toBeLessThan(100_000);

  const rewrittenBy = async plan => {
    const before = new Map(disk.values);
    await replica.commit(plan);
    return [...disk.values].filter(([key, value]) => before.get(key) !== value).map(([key]) => key);
  };
  const record = {...entries[5000], version: 1, description: 'edited'};
  expect(await rewrittenBy(data => planEdits(data, [{save: 'entries', record}], () => 1))).toEqual([
    'a/outbox/0',
  ]);
  expect(await rewrittenBy(() => ({changes: [changeOf('entries', record)]}))).toHaveLength(1);
  expect((await openReplica(storage, 'a/')).data().records.entries.size).toBe(10_000);
});

test.each(['fail', 'failLate'])(
  'a change whose write ends in %s is neither shown nor kept',
  async fault => {
    const logged = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => logged.mockRestore());
    const faults = [];
    const {storage} = memoryPlatform(emptyDisk(), () => faults.pop() ?? null);
    const shown = [];
    const queuedIn = data => data.outbox.map(({record}) => record.description);
    const replica = await openReplica(storage, 'a/', data => shown.push(queuedIn(data)));
    const save = description =>
      replica.commit(data =>
        planEdits(
          data,
          [{save: 'entries', record: {...anEntry({description}), version: 0}}],
          () => 0,
        ),
      );

    await replica.commit(() => ({changes: [changeOf('profiles', aProfile())]}));
    await save('first');
    faults.push(fault);
    await expect(save('second')).rejects.toThrow('could not be saved on the device');
    expect(queuedIn((await openReplica(storage, 'a/')).data())).toEqual(['first']);
    await save('third');
    expect(shown).toEqual([[], ['first'], ['first', 'third']]);
  },
);

test('pages hold just what was written with success, whichever writes fail and however', async () => {
  const change = fc.tuple(
    fc.nat(30).map(n => `group${n % 2}/${n}`),
    fc.option(fc.nat(30_000).map(length => 'x'.repeat(length))),
  );
  const write = fc.record({
    changes: fc.array(change),
    fault: fc.constantFrom(null, null, 'fail', 'failLate'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(write), async writes => {
      let current = null;
      const {storage} = memoryPlatform(emptyDisk(), () => current);
      const pages = await openPagedStorage(storage, 'a/');
      const expected = new Map();
      for (const {changes, fault} of [...writes, {changes: [], fault: null}]) {
        current = fault;
        await pages.write(new Map(changes)).then(
          () =>
            changes.forEach(([name, value]) =>
              value === null ? expected.delete(name) : expected.set(name, value),
            ),
          () => {},
        );
      }
      expect((await openPagedStorage(storage, 'a/')).items).toEqual(expected);
    }),
  );
});

test('an erasure that stops half way leaves storage that opens empty', async () => {
  const {storage} = memoryPlatform(emptyDisk());
  const replica = await openReplica(storage, 'a/');
  await replica.commit(() => ({changes: [changeOf('profiles', aProfile())]}));
  const stopping = {...storage, removeMany: () => Promise.reject(new Error('Killed'))};
  await expect(removeStored(stopping, 'a/')).rejects.toThrow('Killed');
  expect((await openReplica(storage, 'a/')).data().records.profiles.size).toBe(0);
});

test('migrations run in order, once, and all or not at all', async () => {
  let fault = null;
  const {storage} = memoryPlatform(emptyDisk(), kind => (kind === 'write' ? fault : null));
  const open = async migrations =>
    Object.fromEntries(await migrate(await openPagedStorage(storage, 'a/'), migrations));
  await open([]);
  await (await openPagedStorage(storage, 'a/')).write(new Map([['old/1', 5]]));
  const rename = items =>
    new Map([
      ['old/1', null],
      ['new/1', items.get('old/1')],
    ]);
  const double = items => new Map([['new/1', items.get('new/1') * 2]]);

  fault = 'fail';
  await expect(open([rename, double])).rejects.toThrow('The disk failed');
  fault = null;
  expect(await open([])).toEqual({'meta/format': 1, 'old/1': 5});
  expect(await open([rename, double])).toEqual({'meta/format': 3, 'new/1': 10});
  expect(await open([rename, double])).toEqual({'meta/format': 3, 'new/1': 10});
  await expect(open([rename])).rejects.toThrow('Update the app');
});
