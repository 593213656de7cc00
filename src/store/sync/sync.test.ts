import {blankReturn} from '@choba/core/records/taxReturn';
import {newMember} from '@choba/core/return/inputs/familyMember';
import {expect, onTestFinished, test, vi} from 'vitest';
import {emptyDisk, memoryPlatform} from '../../../test/support/memoryPlatform';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {applyPatch, EMPTY_DATA} from '../replica/data';
import {openReplica} from '../replica/replica';
import {planResend} from './decisions';
import {planEdits} from './edits';
import {judgeConflict, planOutcomes} from './outcomes';
import {pull} from './pull';
import {planRecovery} from './recovery';
import {startScheduler} from './scheduler';

const changeOf = (collection, record, version = 1) => ({
  collection,
  id: record.id,
  version,
  record: {...record, version, updatedAt: '2027-02-20T03:00:00.000Z'},
});
const holding = (...changes) =>
  applyPatch(EMPTY_DATA, {changes: [changeOf('profiles', aProfile()), ...changes]});
const afterSaving = (data, collection, record) =>
  applyPatch(
    data,
    planEdits(data, [{save: collection, record: {...record, version: 1}}], () => 1),
  );

test('a first sync resumes after its last stored page, with the progress that it had made', async () => {
  const {storage} = memoryPlatform(emptyDisk());
  const feed = [1, 2, 3, 4, 5, 6].map(version => changeOf('entries', anEntry(), version));
  const [asked, shown] = [[], []];
  async function get(_url, {after}) {
    if (asked.push(after) === 2) {
      throw new Error('No signal');
    }
    return {
      changes: feed.slice(after, after + 2),
      cursor: after + 2,
      remaining: 4 - after,
      gaps: [],
    };
  }
  async function launch() {
    const replica = await openReplica(storage, 'a/');
    await pull(replica, {get}, null, ({received}) => shown.push(received)).catch(() => {});
    return replica.data().marks.complete;
  }
  expect([await launch(), await launch()]).toEqual([false, true]);
  expect({asked, shown}).toEqual({asked: [0, 2, 2, 4], shown: [2, 4, 6]});
});

test('an edit keeps the fields that only a newer server knows', () => {
  const entry = anEntry();
  const newer = {...entry, project: 'A', lines: entry.lines.map(line => ({...line, tag: 'B'}))};
  const lines = [debit('supplies', 1000), debit('fees', 100), credit('cash', 1100)];
  const saved = afterSaving(holding(changeOf('entries', newer)), 'entries', {...entry, lines});
  expect(saved.outbox[0].record).toEqual({...newer, lines: [lines[0], lines[1], newer.lines[1]]});

  const child = newMember('child', {name: '太郎'});
  const answered = {
    ...blankReturn(2026),
    answers: {pension: true},
    relatives: [{...child, kana: 'タロウ'}],
  };
  const edited = {...blankReturn(2026), relatives: [{...child, relation: 'child'}]};
  const {outbox} = afterSaving(holding(changeOf('returns', answered)), 'returns', edited);
  expect(outbox[0].record).toEqual({
    ...edited,
    relatives: [{...edited.relatives[0], kana: 'タロウ'}],
  });
});

test('keeping this device’s copy overrules no field that the user could not see', () => {
  const entry = {...anEntry(), project: 'old'};
  let data = afterSaving(holding(changeOf('entries', entry)), 'entries', {
    ...entry,
    description: 'mine',
  });
  const theirs = changeOf('entries', {...entry, description: 'theirs', project: 'new'}, 2);
  data = applyPatch(data, planOutcomes(data, [judgeConflict(data.outbox[0], theirs)]));
  expect(planResend(data, data.outbox).queued).toMatchObject([
    {basedOn: 2, record: {description: 'mine', project: 'new'}},
  ]);
});

test('a repeated upload of a file that has since been deleted is no conflict', () => {
  const sent = {collection: 'documents', id: 'photo', basedOn: 0, record: {id: 'photo'}};
  const theirs = {collection: 'documents', id: 'photo', version: 2, record: null};
  expect(judgeConflict(sent, theirs)).toEqual({sent, taken: theirs});
});

test('after a restore, a photo that the device still has goes up again ahead of its entry', () => {
  const data = holding(
    changeOf('entries', anEntry({id: 'backedUp'}), 1),
    changeOf('documents', {id: 'here'}, 2),
    changeOf('documents', {id: 'elsewhere'}, 3),
    changeOf('entries', anEntry({id: 'lost', documentId: 'here'}), 4),
    changeOf('profiles', aProfile({locked: true}), 5),
  );
  const {queued} = planRecovery(data, [{keptThrough: 1, resumedAt: 100}], new Set(['here']), []);
  expect(queued.map(({record}) => record)).toMatchObject([
    {id: '2026', locked: false},
    {id: 'here'},
    {id: 'lost', documentId: 'here'},
    {id: '2026', locked: true},
  ]);
});

test('rounds run on reconnecting, on coming to the front, and at intervals while in front', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const tell = {};
  const watch =
    name =>
    (...args) => {
      tell[name] = args.at(-1);
      return () => {};
    };
  const round = vi.fn(async () => {});
  const platform = {watchConnection: watch('online'), watchForeground: watch('inFront')};
  const scheduler = startScheduler(platform, '', round, () => {});
  async function roundsAfter(event, ms) {
    round.mockClear();
    event();
    await vi.advanceTimersByTimeAsync(ms);
    return round.mock.calls.length;
  }
  expect(await roundsAfter(() => tell.online(false), 60_000)).toBe(0);
  expect(await roundsAfter(() => tell.online(true), 0)).toBe(1);
  expect(await roundsAfter(() => tell.inFront(false), 60_000)).toBe(0);
  expect(await roundsAfter(() => tell.inFront(true), 60_000)).toBe(3);
  expect(await roundsAfter(scheduler.stop, 60_000)).toBe(0);
});
