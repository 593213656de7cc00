import {COLLECTION_NAMES, schemaOf} from '@choba/core/api/collections';
import {expect, test} from 'vitest';
import FORMAT_1 from '../../../test/storage/format1.json';
import {emptyDisk, memoryPlatform} from '../../../test/support/memoryPlatform';
import {withoutStamp} from '../sync/unknownFields';
import {EMPTY_DATA} from './data';
import {ownerFolder} from './ownerFolder';
import {openReplica} from './replica';

// That file is a phone's storage as the first release wrote it. If this fails, leave the file as it
// is and add a migration: docs/sync.md says how.
test('storage of format 1 opens, with every record in today’s shape', async () => {
  const disk = emptyDisk();
  for (const [key, page] of Object.entries(FORMAT_1.pages)) {
    disk.values.set(key, JSON.stringify(page));
  }
  const replica = await openReplica(memoryPlatform(disk).storage, ownerFolder(FORMAT_1.owner));
  const {records, outbox, marks} = replica.data();

  expect(outbox.map(({problem}) => problem?.kind)).toEqual([
    undefined,
    undefined,
    'refused',
    'conflict',
  ]);
  expect(Object.keys(marks).sort()).toEqual(Object.keys(EMPTY_DATA.marks).sort());
  const missed = marks.cursor > 0 ? COLLECTION_NAMES.filter(name => records[name].size === 0) : [];
  expect(missed, 'collections that an older app skipped, and must pull from the start').toEqual([]);

  const held = COLLECTION_NAMES.flatMap(collection =>
    Array.from(records[collection].values(), record => ({collection, record})),
  );
  const theirs = outbox.flatMap(({problem}) => problem?.theirs ?? []);
  for (const {collection, record} of [...held, ...outbox, ...theirs].filter(each => each.record)) {
    expect(schemaOf(collection).parse(record), collection).toEqual(withoutStamp(record));
  }
});
