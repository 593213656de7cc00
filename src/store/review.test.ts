import {confirmPrivate} from '@choba/core/review/lines';
import {expect, onTestFinished, test} from 'vitest';
import {codeMailedTo, httpClient} from '../../test/support/apiUser';
import {anAsset} from '../../test/support/books';
import {importCsv} from '../../test/support/importing';
import {emptyDisk, memoryPlatform} from '../../test/support/memoryPlatform';
import {anEntry, aProfile, credit, debit} from '../../test/support/records';
import {balancesOf} from '../../test/support/reviewing';
import {serverForFile} from '../../test/support/serverForFile';
import {planDecision, selectReview} from './review';
import {createRuntime} from './runtime';
import {selectAll} from './selectors';

const server = await serverForFile();

const CARD = {type: 'card', newAccountName: 'なぎさカード'};
const CARD_CSV = '利用日,利用店名,支払区分,利用金額\n2026/3/7,ヨドバシカメラ,1回,480000';
const bankCsv = row => `日付,摘要,出金,入金,残高\n${row}`;
const MOVED_OUT = bankCsv('2026/5/1,振替,50000,,10000');
const MOVED_IN = bankCsv('2026/5/1,振替,,50000,50000');

async function aReviewer() {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  const {email} = user.session.user;
  const runtime = createRuntime(memoryPlatform(emptyDisk()));
  onTestFinished(() => runtime.workspace()?.close());
  await runtime.start();
  await httpClient(server.url).post('/auth/code', {email});
  await runtime.signIn(server.url, email, codeMailedTo(server.mailbox, email));
  const {sync, apply} = runtime.workspace();
  const state = runtime.store.getState;
  return {
    ...user,
    state,
    review: () => sync().then(() => selectReview(state())),
    async decide(decision) {
      const {edits, undo} = planDecision(decision, selectAll.assets(state()));
      await apply(edits).then(sync);
      return () => apply(undo).then(sync);
    },
  };
}

async function aComputerBookedTwice() {
  const user = await aReviewer();
  const lines = [debit('equipment', 480_000), credit('card', 480_000)];
  const typed = await user.save('entries', anEntry({description: 'パソコン', lines}));
  await user.save('assets', anAsset({entryId: typed.id}));
  const {importId} = await importCsv(user, CARD_CSV, CARD);
  const [pair] = (await user.review()).duplicates;
  return {user, typed, importId, pair, line: pair.rows[1].entry};
}

test("a merge takes an asset's link along, and is undone even after it has synced", async () => {
  const {user, typed, pair, line} = await aComputerBookedTwice();
  const undo = await user.decide(pair.accept);
  expect(await user.list('entries')).toMatchObject([{id: line.id, status: 'confirmed'}]);
  expect(await user.list('assets')).toMatchObject([{entryId: line.id}]);

  await undo();
  expect(user.state().data.outbox).toEqual([]);
  expect(await user.list('assets')).toMatchObject([{entryId: typed.id}]);
  expect(await user.list('dismissals')).toEqual([]);
  expect((await user.review()).duplicates).toMatchObject([{id: pair.id}]);
});

test('if another device has deleted the line, the merged purchase waits on this one', async () => {
  const {user, pair, line} = await aComputerBookedTwice();
  await user.remove('entries', line);
  await user.decide(pair.accept);
  expect(balancesOf(selectAll.entries(user.state())).equipment).toBe(480_000);
  expect(user.state().data.outbox[0]).toMatchObject({id: line.id, problem: {kind: 'conflict'}});
});

test('undoing a file keeps an entry into which a typed one was merged', async () => {
  const {user, pair, importId} = await aComputerBookedTwice();
  await user.decide(pair.accept);
  expect((await user.http.delete(`/imports/${importId}`)).data).toEqual({removed: 0, kept: 1});
  expect(balancesOf(await user.list('entries')).equipment).toBe(480_000);
});

test("undoing a file gives back the other account's side of a matched transfer", async () => {
  const user = await aReviewer();
  const {importId} = await importCsv(user, MOVED_OUT, {type: 'bank', newAccountName: '普段'});
  await importCsv(user, MOVED_IN, {type: 'bank', newAccountName: '貯金'});
  await user.decide((await user.review()).matches[0].accept);
  await user.http.delete(`/imports/${importId}`);
  expect((await user.review()).lines).toMatchObject([{direction: 'in', amountYen: 50_000}]);
  expect(await user.list('dismissals')).toEqual([]);
});

test('a transfer out of the built-in bank account is read as money out', async () => {
  const user = await aReviewer();
  await importCsv(user, MOVED_OUT, {type: 'bank', accountId: 'bank'});
  await user.decide(confirmPrivate((await user.review()).lines));
  expect(balancesOf(await user.list('entries'))).toEqual({ownerDrawings: 50_000, bank: -50_000});
});

test('the balance check does not blame a line that was matched', async () => {
  const user = await aReviewer();
  await importCsv(user, bankCsv('2026/4/1,利息,,10,10'), {type: 'bank', newAccountName: '貯金'});
  const [{id: accountId}] = await user.list('accounts');
  await importCsv(user, MOVED_IN, {type: 'bank', accountId});
  await importCsv(user, MOVED_OUT, {type: 'bank', newAccountName: '普段'});
  await user.decide((await user.review()).matches[0].accept);
  const {checks} = (await user.http.get('/account-checks?taxYear=2026')).data;
  expect(checks.find(check => check.accountId === accountId).balance.cause.kind).toBe(
    'linesMissing',
  );
});
