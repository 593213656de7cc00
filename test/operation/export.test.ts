import {randomBytes} from 'node:crypto';
import {Writable} from 'node:stream';
import {COLLECTION_NAMES} from '@choba/core/api/collections';
import {exportAccount} from '@choba/server/account/export/exportAccount';
import {entryStore} from '@choba/server/journal/entryStore';
import {storageKey} from '@choba/server/support/fileStore';
import {putRecords, withWrite} from '@choba/server/sync/write';
import {parse} from 'csv-parse/sync';
import {expect, onTestFinished, test, vi} from 'vitest';
import {aBill, aSlip} from '../certificates/records';
import {PHOTO_BYTES} from '../support/photo';
import {anEntry, aProfile} from '../support/records';
import {serverForFile} from '../support/serverForFile';
import {addReceipt} from './support/documents';
import {MY_NUMBER, userOfEverything} from './support/everyFeature';
import {exportOf, unzipped} from './support/exported';

const server = await serverForFile();
const {services} = server;

async function aFiler() {
  const user = await server.signIn();
  await user.save('profiles', aProfile());
  return {...user, id: user.session.user.id};
}

const openSnapshots = async () =>
  (
    await services.db.rows(
      `SELECT FROM pg_stat_activity WHERE datname = current_database()
         AND state = 'idle in transaction' AND state_change < now() - interval '0.5 seconds'`,
    )
  ).length;

test('every record, document and filed return is there, with no token, and My Numbers only as filed', async () => {
  const user = await userOfEverything(server);
  const files = await exportOf(user);
  const listIn = name => JSON.parse(String(files[`records/${name}.json`]));
  for (const collection of COLLECTION_NAMES) {
    const records = await user.list(collection);
    expect(listIn(collection)).toEqual({format: 'choba-export', formatVersion: 1, records});
  }
  expect(listIn('entryHistory').records).toEqual(
    (await user.http.get('/entry-history')).data.changes,
  );
  expect(listIn('importedLines').records).toContainEqual(
    expect.objectContaining({description: 'ひだまり文具店', amountYen: -7_654_321}),
  );

  const listed = JSON.parse(String(files['export.json'])).files;
  for (const {id} of await user.list('documents')) {
    const original = await user.http.get(`/documents/${id}/file`, {responseType: 'arraybuffer'});
    expect(files[listed.find(file => file.documentId === id).path]).toEqual(original.data);
  }
  const [{id: sent}] = await user.list('submissions');
  const pdf = await user.http.get(`/submissions/${sent}/files/incomeTax`, {
    responseType: 'arraybuffer',
  });
  expect(files['filed/2026-income-tax-1-received/2026-income-tax.pdf'].equals(pdf.data)).toBe(true);

  expect(Object.keys(files).filter(path => files[path].includes(MY_NUMBER))).toEqual([
    'filed/2026-income-tax-1-received/2026-income-tax.xtx',
  ]);
  expect(Object.values(files).join()).not.toMatch(/accessToken|refreshToken|sealed/);
});

test('a version whose row has been removed by hand hides no other record', async () => {
  const user = await aFiler();
  for (const id of ['a', 'b', 'c']) {
    await user.save('entries', anEntry({id}));
  }
  await services.db.rows("DELETE FROM journal_entries WHERE id IN ('a', 'c')");
  const exported = JSON.parse(String((await exportOf(user))['records/entries.json']));
  const {data: page} = await user.http.get('/entries?limit=1');
  expect([exported.records, page.records]).toMatchObject([[{id: 'b'}], [{id: 'b'}]]);
});

test('the tables open in Japanese Excel, and no cell is a formula', async () => {
  const user = await aFiler();
  const formulas = ['=1+1', '+1', '-1+1', '@SUM(A1)', '＝1+1', '",=1+1', 'a\n=1+1'];
  for (const words of formulas) {
    await user.save('entries', anEntry({description: words, counterparty: words}));
    await user.save('deductionItems', aBill(1200, {payee: words, patient: words}));
    await user.save('slips', aSlip({payer: words, remarks: words}));
  }
  const files = await exportOf(user);
  const tables = ['journal', 'deductions', 'withholding-slips'].map(name =>
    String(files[`2026/${name}.csv`]),
  );
  for (const table of tables) {
    expect(table).toMatch(/^\uFEFF.*\r\n$/s);
    const rows = parse(table, {bom: true});
    expect(rows).toHaveLength(formulas.length + 1);
    expect(rows.flat().filter(cell => /^\s*[=+\-@＝＋－＠]/.test(cell))).toEqual([]);
  }
  const [, items, slips] = tables.map(table => parse(table, {bom: true, columns: true}));
  expect(items).toContainEqual(
    expect.objectContaining({種類: '医療費', 日付: '2026/03/10', 支払先: "'=1+1", 金額: '1200'}),
  );
  expect(slips[0]).toMatchObject({支払金額: '5000000', 源泉徴収税額: '66800', 年末調整: '済'});
});

test('documents get safe names that differ, and one whose file is gone is listed as missing', async () => {
  const user = await aFiler();
  for (const name of ['..%2F..%2Fup.exe', 'CON', 'CON', '<>:|?*', '長'.repeat(190)]) {
    await addReceipt(user, {name});
  }
  const read = await addReceipt(user, {awaitingReview: true});
  await server.runJobs();
  const gone = await addReceipt(user);
  await services.files.remove(storageKey(user.id, gone.id));

  const files = await exportOf(user);
  const paths = Object.keys(files).filter(path => path.endsWith('.png'));
  expect(paths).toEqual(
    Array(6).fill(expect.stringMatching(/^2026\/documents\/[\p{L}\p{N}_-]{36,90}\.png$/u)),
  );
  expect(files[`2026/documents/2026-03-05_あおぞら文具店_1100_${read.id}.png`]).toEqual(
    PHOTO_BYTES,
  );
  const listed = JSON.parse(String(files['export.json'])).files;
  expect(listed.filter(file => file.missing)).toMatchObject([{documentId: gone.id}]);
});

test('a slow reader holds the export back, sees one moment, and frees the database by leaving', async () => {
  const user = await aFiler();
  // Text that does not compress, and enough of it to fill every buffer on the way.
  const noise = letters =>
    String.fromCharCode(
      ...new Uint16Array(randomBytes(letters * 2).buffer).map(n => 0x4e00 + (n % 20_000)),
    );
  const entries = Array.from({length: 5_000}, () =>
    anEntry({description: noise(200), counterparty: noise(100), externalTxnId: noise(200)}),
  );
  await withWrite(services, user.id, write => putRecords(write, entryStore, entries));

  function stalledExport() {
    const chunks = [];
    const out = new Writable({
      write(chunk, _encoding, done) {
        chunks.push(chunk);
        done();
      },
    });
    out.cork();
    return {out, chunks, finished: exportAccount(services, user.id, out)};
  }
  const [patient, leaving] = [stalledExport(), stalledExport()];
  await expect.poll(openSnapshots).toBe(2);

  leaving.out.destroy();
  await expect(leaving.finished).rejects.toThrow('Premature close');
  await user.save('slips', aSlip());
  patient.out.uncork();
  await patient.finished;

  const files = unzipped(Buffer.concat(patient.chunks));
  expect(JSON.parse(String(files['records/entries.json'])).records).toHaveLength(entries.length);
  expect(JSON.parse(String(files['records/slips.json'])).records).toEqual([]);
  expect(services.db.pool.idleCount).toBe(services.db.pool.totalCount);
});

test('a client that hangs up is no error, and no more files are read for it', async () => {
  const user = await aFiler();
  await Promise.all(Array.from({length: 12}, () => addReceipt(user)));
  const read = vi.spyOn(services.files, 'read').mockResolvedValue(Buffer.alloc(10_000_000));
  onTestFinished(() => read.mockRestore());
  const {data} = await user.http.get('/account/export', {responseType: 'stream'});
  await expect.poll(() => read.mock.calls.length).toBeGreaterThan(0);
  data.destroy();
  await expect.poll(() => server.logLines.join()).toContain('"status":"broken off"');
  expect((await user.http.get('/sync')).status).toBe(200);
  expect(read.mock.calls.length).toBeLessThan(6);
  expect(server.logLines.join()).not.toContain('request failed');
});

test('an export that fails part of the way breaks the download off', async () => {
  const user = await aFiler();
  await addReceipt(user);
  const read = vi.spyOn(services.files, 'read').mockRejectedValue(new Error('The disk failed'));
  onTestFinished(() => read.mockRestore());
  await expect(user.http.get('/account/export')).rejects.toThrow(/aborted|hang up/);
  await expect.poll(() => server.logLines.join()).toContain('request failed');
});
