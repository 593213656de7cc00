import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {documentSchema} from '@choba/core/records/document';
import sharp from 'sharp';
import {describe, expect, test, vi} from 'vitest';
import {PAPERS} from '../../../test/papers/receipts';
import {accepted, type ApiUser} from '../../../test/support/apiUser';
import {drawPdf, drawPhoto, stationeryReceipt} from '../../../test/support/drawPaper';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';
import {startServerProcess} from '../../../test/support/serverProcess';
import {withWrite} from '../sync/write';
import {readDocument} from './readDocument';
import {resumeReadings} from './readingQueue';

const server = await serverForFile();
const {reader, services} = server;

async function aFiler() {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  return user;
}

const upload = (user: ApiUser, bytes: Buffer, changes = {}) =>
  user.upload(
    '/documents',
    {id: randomUUID(), taxYear: 2026, kind: 'receipt', awaitingReview: true, ...changes},
    bytes,
  );
const poll = (user: ApiUser, {id}: {id: string}) => accepted(user.http.get(`/documents/${id}`));
const jobsLeft = () =>
  services.db.rows(`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'readDocument'`);

async function scan(user: ApiUser, file: Promise<Buffer>, changes = {}) {
  const added = await accepted(upload(user, await file, changes));
  await server.runJobs();
  return poll(user, added);
}

describe('reading', () => {
  test('an upload answers at once, and its job leaves the reading on the document', async () => {
    const user = await aFiler();
    const added = await accepted(upload(user, await reader.photoOf()));
    expect(added).toMatchObject({extractStatus: 'pending', extracted: null});
    await server.runJobs();
    expect(documentSchema.parse(await poll(user, added))).toMatchObject({
      extractStatus: 'done',
      extracted: {
        vendor: 'あおぞら文具店',
        date: '2026-03-05',
        total: 1100,
        taxRate: 10,
        account: 'supplies',
      },
      awaitingReview: true,
      vendor: 'あおぞら文具店',
      date: '2026-03-05',
      amountYen: 1100,
    });
  });

  test('a repeated upload is read once, and an attachment never', async () => {
    const user = await aFiler();
    const script = vi.fn(async () => ({}));
    const photo = reader.photoOf(script);
    const first = await scan(user, photo);
    expect(await scan(user, photo, {id: first.id})).toEqual(first);
    const attached = await scan(user, photo, {awaitingReview: false});
    expect(attached).toMatchObject({extracted: null, contentHash: first.contentHash});
    expect(script).toHaveBeenCalledOnce();
  });

  test('a deduction paper gives an item that can be saved as it is', async () => {
    const user = await aFiler();
    const paper = await scan(user, PAPERS.hometown.draw(), {kind: 'donationCert'});
    await user.save('deductionItems', paper.extracted.items[0]);
    expect(await poll(user, paper)).toMatchObject({
      awaitingReview: false,
      vendor: '北海道美幌町',
      amountYen: 30_000,
    });
  });

  test('a blank picture fails at once, with the reason', async () => {
    expect(await scan(await aFiler(), reader.photoOf({total: null, date: null}))).toMatchObject({
      extractStatus: 'failed',
      failure: {en: expect.stringMatching(/^No amount could be read/)},
      awaitingReview: true,
    });
  });

  test.each([
    [2, {extractStatus: 'done', amountYen: 1100}],
    [3, {extractStatus: 'failed', failure: {en: 'This document could not be read'}}],
  ])('a reader that breaks %i times gives %j', async (times, outcome) => {
    const user = await aFiler();
    let calls = 0;
    const script = async () => (++calls > times ? {} : Promise.reject(new Error('¥1,100')));
    const draft = await scan(user, reader.photoOf(script));
    for (let round = 0; round < 3; round++) {
      await server.runJobs();
    }
    expect(await poll(user, draft)).toMatchObject({...outcome, awaitingReview: true});
    expect(calls).toBe(3);
  });

  test("one user's batch does not keep another waiting", async () => {
    const order: string[] = [];
    for (const [name, papers] of [
      ['batch', 3],
      ['single', 1],
    ] as const) {
      const user = await aFiler();
      const photo = await reader.photoOf(async () => ({total: order.push(name)}));
      await Promise.all(Array.from({length: papers}, () => upload(user, photo)));
    }
    await server.runJobs();
    expect(order).toEqual(['batch', 'single', 'batch', 'batch']);
  });
});

test('an upload that is rolled back leaves no file, and one that is stored keeps its own', async () => {
  const user = await aFiler();
  const {put} = services.files;
  vi.spyOn(services.files, 'put').mockImplementationOnce((key, bytes) =>
    put(key, bytes).then(() => Promise.reject(new Error('The commit failed'))),
  );
  expect((await upload(user, await reader.photoOf())).status).toBe(500);
  const {id} = await scan(user, reader.photoOf());
  expect(await readdir(join(server.filesDir, user.session.user.id))).toEqual([id]);
});

describe('while it is being read', () => {
  async function during(
    meanwhile: (user: ApiUser, added: {id: string; version: number}) => Promise<unknown>,
  ) {
    const user = await aFiler();
    const photo = await reader.photoOf(() => meanwhile(user, added).then(() => ({})));
    const added: {id: string; version: number} = await accepted(upload(user, photo));
    await server.runJobs();
    expect(await jobsLeft()).toEqual([]);
    return services.db.rows('SELECT * FROM documents WHERE id = $1', [added.id]);
  }

  test('a deleted document stays deleted', async () => {
    expect(await during((user, added) => user.remove('documents', added))).toEqual([]);
  });

  test('so does a deleted account', async () => {
    const erase = 'DELETE FROM users WHERE id = (SELECT user_id FROM documents WHERE id = $1)';
    expect(await during((_, {id}) => services.db.rows(erase, [id]))).toEqual([]);
  });

  test('what the user types in stands', async () => {
    const typed = {counterparty: '手入力', date: '2026-04-01'};
    expect(
      await during((user, {id}) => user.save('entries', anEntry({...typed, documentId: id}))),
    ).toMatchObject([
      {extract_status: 'done', awaiting_review: false, vendor: '手入力', date: '2026-04-01'},
    ]);
  });
});

describe('confirming', () => {
  test('a draft does not come back when its entry is deleted', async () => {
    const user = await aFiler();
    const draft = await scan(user, reader.photoOf());
    await user.remove('entries', await user.save('entries', anEntry({documentId: draft.id})));
    expect(await poll(user, draft)).toMatchObject({awaitingReview: false});
  });

  test('deleting the document unlinks its entry', async () => {
    const user = await aFiler();
    const draft = await scan(user, reader.photoOf());
    await user.save('entries', anEntry({documentId: draft.id}));
    await user.remove('documents', await poll(user, draft));
    expect(await user.list('entries')).toMatchObject([{documentId: null}]);
  });

  test("corrections are remembered by the vendor's numbers or printed name, for that user alone", async () => {
    const user = await aFiler();
    const {id} = await scan(user, reader.photoOf({vendor: 'あおそら文貝店'}));
    const lines = [debit('books', 1100), credit('cash', 1100)];
    await user.save('entries', anEntry({documentId: id, counterparty: '青空文具', lines}));

    const suggested = async (who: ApiUser, script: object) => {
      const {extracted} = await scan(
        who,
        reader.photoOf({vendor: 'ABC', unsure: ['vendor'], ...script}),
      );
      return [extracted.vendor, extracted.account, extracted.unsure];
    };
    const noNumbers = {phone: null, registrationNo: null};
    for (const script of [
      {phone: null},
      {registrationNo: null},
      {...noNumbers, vendor: 'あおそら 文貝店'},
    ]) {
      expect(await suggested(user, script)).toEqual(['青空文具', 'books', []]);
    }
    const unknown = ['ABC', 'supplies', ['vendor', 'account']];
    expect(await suggested(user, noNumbers)).toEqual(unknown);
    expect(await suggested(await aFiler(), {})).toEqual(unknown);
  });
});

describe('a file that cannot be read is refused at upload', () => {
  const paper = stationeryReceipt();
  const half = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);
  const vast = {create: {width: 9000, height: 6000, channels: 3, background: 'white'}} as const;
  test.each([
    ['a locked PDF', () => drawPdf(paper, {password: 'secret'}), /protected by a password/],
    ['a long PDF', () => drawPdf(Array(11).fill(paper).join('\f')), /at most 10 pages/],
    ['half a PDF', () => drawPdf(paper).then(half), /is damaged/],
    ['half a photo', () => drawPhoto(paper).then(half), /is damaged/],
    ['a vast picture', () => sharp(vast).jpeg().toBuffer(), /over 52 megapixels/],
    ['text', async () => Buffer.from('領収書'), /Choose a JPEG, PNG, WebP, HEIC or PDF/],
  ])('%s', async (_, make, reason) => {
    const user = await aFiler();
    const {status, data} = await upload(user, await make());
    expect([status, JSON.stringify(data)]).toEqual([422, expect.stringMatching(reason)]);
    expect(await user.list('documents')).toEqual([]);
  });
});

describe('a worker that dies', () => {
  test('three times over one file gives it up', async () => {
    const user = await aFiler();
    const added = await accepted(upload(user, await reader.photoOf()));
    await services.db.rows('UPDATE documents SET readings_begun = 3 WHERE id = $1', [added.id]);
    await server.runJobs();
    expect(await poll(user, added)).toMatchObject({extractStatus: 'failed'});
  });

  test('in mid-reading leaves the document to the next sweep', async () => {
    const user = await aFiler();
    const userId = user.session.user.id;
    const {id} = await accepted(upload(user, await drawPhoto(stationeryReceipt())));
    const begun = () =>
      services.db.rows('SELECT readings_begun AS n FROM documents WHERE id = $1', [id]);
    // While this holds the user's lock, the worker cannot save what it reads.
    await withWrite(services, userId, async () => {
      const {child: worker} = await startServerProcess('worker', {
        DATABASE_URL: server.databaseUrl,
        FILES_DIR: server.filesDir,
        PUBLIC_URL: server.url,
        SMTP_URL: server.url.replace('http', 'smtp'),
        MAIL_FROM: 'choba@example.com',
        TOKEN_SECRET: randomUUID(),
        DATA_SECRET: randomUUID(),
      });
      try {
        await expect.poll(begun).toEqual([{n: 1}]);
        await readDocument(services, {userId, id});
        expect(await begun(), 'a live worker keeps its document').toEqual([{n: 1}]);
      } finally {
        worker.kill('SIGKILL');
        await once(worker, 'exit');
      }
    });
    async function sweep() {
      await resumeReadings(services);
      await server.runJobs();
      return (await poll(user, {id})).extractStatus;
    }
    await expect.poll(sweep).toBe('done');
  });
});
