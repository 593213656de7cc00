import {beforeEach, describe, expect, test} from 'vitest';
import {sampleMyNumber} from '../../../dev/filers/sampleYear';
import {siteCertificateXml} from '../../../test/certificates/builders';
import {REJECTIONS} from '../../../test/standIn/gateway';
import {accepted} from '../../../test/support/apiUser';
import {TEST_START} from '../../../test/support/clock';
import {pagesOf} from '../../../test/support/filedForms';
import {anEntry, credit, debit} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';
import {
  authenticate,
  preview,
  reportOf,
  revisit,
  sampleFiler,
  send,
  submissionOf,
  submit,
} from '../../../test/support/submitting';
import {listFiledFiles} from './filedFiles';

const [server, withoutGateway] = await Promise.all([
  serverForFile(),
  serverForFile({gateway: null}),
]);
const {services} = server;
const {gateway} = server.standIn;

beforeEach(() => server.advanceClock(TEST_START - services.now().getTime()));

async function file(user, options) {
  const id = await send(user, options);
  await server.runJobs();
  return id;
}
const isLocked = async user => (await user.list('profiles'))[0].locked;
const change = async (user, collection, changes) =>
  user.save(collection, {...(await user.list(collection))[0], ...changes});
const withholdMore = user => change(user, 'slips', {withheldTaxYen: 13_430});
const kept = (user, id, part) =>
  accepted(user.http.get(`/submissions/${id}/files/${part}`, {responseType: 'arraybuffer'}));
const mark = (user, request) =>
  user.http.post('/returns/2026/mark-filed', {tax: 'incomeTax', filedOn: '2027-02-20', ...request});

test('a return goes from draft to submitted, and only the final notice makes it so', async () => {
  const user = await sampleFiler(server, 'side-job');
  const waiting = await user.save('entries', anEntry({status: 'toReview'}));
  expect(await reportOf(user)).toMatchObject({status: 'draft', receiptNo: null, submittedAt: null});
  expect(
    await user.http.post('/returns/2026/submit', {tax: 'incomeTax', digest: 'x'}),
  ).toMatchObject({
    status: 422,
    data: {fields: {toReview: {en: '1 entry is waiting for review'}}},
  });
  await user.remove('entries', waiting);
  expect(await reportOf(user)).toMatchObject({
    status: 'ready',
    computed: {tax: {balance: 108_200}},
  });

  const id = await send(user);
  const {receiptNo, receivedAt} = gateway.arrived.get(id);
  expect(await reportOf(user)).toMatchObject({status: 'submitting', receiptNo, filedOn: null});
  expect(await isLocked(user)).toBe(false);

  await server.runJobs();
  expect(await reportOf(user)).toMatchObject({
    ...{status: 'submitted', receiptNo, filedOn: '2027-02-20', consumptionTax: null},
    submittedAt: new Date(receivedAt).toISOString(),
  });
  await expect(user.save('entries', anEntry())).rejects.toThrow('filed and locked');
});

test('what was sent is kept sealed, for its owner alone, and does not follow the records', async () => {
  const user = await sampleFiler(server, 'part-timer');
  const id = await file(user);
  await change(user, 'profiles', {locked: false});
  await withholdMore(user);

  const xtx = await kept(user, id, 'xtx');
  expect(xtx.equals(gateway.arrived.get(id).xtx)).toBe(true);
  expect(xtx.includes(sampleMyNumber(0))).toBe(true);
  expect((await pagesOf(await kept(user, id, 'incomeTax')))[0]).toMatch(/22,?133/);
  expect(String(await kept(user, id, 'finalNotice'))).toContain('申告を受け付けました');
  const stored = await services.db.rows('SELECT sealed FROM submission_files');
  expect(stored.filter(({sealed}) => /%PDF-|<\?xml|受付番号/.test(sealed))).toEqual([]);

  const {http} = await server.signIn();
  expect((await http.get(`/submissions/${id}/files/xtx`)).status).toBe(404);
  expect((await http.delete(`/submissions/${id}`)).status).toBe(404);
  expect((await user.http.delete(`/submissions/${id}`)).status).toBe(409);

  const files = await listFiledFiles(services, {sql: services.db, userId: user.session.user.id});
  expect(files.map(({name}) => name)).toEqual([
    '2026-income-tax-1-accepted/2026-income-tax.pdf',
    '2026-income-tax-1-accepted/2026-income-tax.xtx',
    '2026-income-tax-1-accepted/2026-income-tax-immediate-notice.txt',
    '2026-income-tax-1-accepted/2026-income-tax-final-notice.txt',
  ]);
  expect(String(await files[3].read())).toContain(gateway.arrived.get(id).receiptNo);
});

test('an acceptance is recorded even if an attached certificate can no longer be read', async () => {
  const user = await sampleFiler(server, 'part-timer');
  const xml = siteCertificateXml(2026, [{date: '2026-06-15', to: '北海道紋別市', yen: 15_000}]);
  const {items} = await accepted(user.upload('/certificates', {taxYear: 2026}, Buffer.from(xml)));
  await user.save('deductionItems', items[0]);
  await send(user);
  await services.files.remove(user.session.user.id);
  await server.runJobs();
  expect((await reportOf(user)).status).toBe('submitted');
});

test.each(['rejectAtOnce', 'rejectLater'])(
  '%s shows the gateway’s text, and the return can be sent again',
  async card => {
    const user = await sampleFiler(server, 'part-timer');
    const id = await file(user, {card});
    expect(await submissionOf(user, id)).toMatchObject({
      state: 'rejected',
      message: REJECTIONS[card],
    });
    expect(await reportOf(user)).toMatchObject({status: 'rejected', filedOn: null});
    await server.runJobs();
    expect(server.mailbox.at(-1)).toMatchObject({
      to: user.session.user.email,
      text: expect.stringContaining(
        'income tax return that you sent for 2026 has not been confirmed',
      ),
    });

    await withholdMore(user);
    expect(await submissionOf(user, await file(user))).toMatchObject({
      attempt: 2,
      balanceYen: -23_133,
    });
    expect((await reportOf(user)).status).toBe('submitted');
  },
);

describe('a return that changed after its preview', () => {
  test('is neither shown nor frozen under the old digest', async () => {
    const user = await sampleFiler(server, 'part-timer');
    const {digest} = await preview(user);
    const pdf = () => user.http.get('/returns/2026/preview/incomeTax', {params: {digest}});
    expect((await pdf()).status).toBe(200);
    await withholdMore(user);
    expect((await pdf()).status).toBe(409);
    const {status, data} = await user.http.post('/returns/2026/submit', {tax: 'incomeTax', digest});
    expect([status, data.message.en]).toEqual([
      409,
      'The return has changed since you previewed it. Nothing was sent. Check it again',
    ]);
    expect(await user.list('submissions')).toEqual([]);
  });

  test('is not sent if it changed while the card was out', async () => {
    const user = await sampleFiler(server, 'part-timer');
    const start = await submit(user);
    await withholdMore(user);
    expect((await authenticate(user, start)).status).toBe(409);
    expect(gateway.uploads).not.toContain(start.submissionId);
    expect((await reportOf(user)).status).toBe('ready');
    await expect.poll(() => gateway.consents.at(-1).ended).toBe(true);
  });

  test('is not sent with the full blue deduction once the deadline has passed', async () => {
    const user = await revisit(
      server,
      await sampleFiler(server, 'designer'),
      '2027-03-15T23:55+09:00',
    );
    const start = await submit(user);
    server.advanceClock(6 * 60_000);
    expect((await authenticate(user, start)).status).toBe(409);
    expect(gateway.uploads).not.toContain(start.submissionId);
  });
});

test('a correction needs an unlocked year, a change and the return that it replaces, until the deadline', async () => {
  let user = await sampleFiler(server, 'part-timer');
  const first = await file(user);
  await expect(preview(user)).rejects.toThrow('filed and locked');
  user = await revisit(server, user, '2027-03-15T20:00+09:00');
  await change(user, 'profiles', {locked: false});
  await expect(preview(user)).rejects.toThrow('nothing to correct');
  await withholdMore(user);
  await expect(submit(user)).rejects.toThrow('answered 409');

  const {receiptNo} = gateway.arrived.get(await file(user, {replaces: first}));
  expect(await reportOf(user)).toMatchObject({
    status: 'submitted',
    receiptNo,
    filedOn: '2027-02-20',
  });
  expect(await isLocked(user)).toBe(true);

  user = await revisit(server, user, '2027-03-16T00:01+09:00');
  await change(user, 'profiles', {locked: false});
  await change(user, 'slips', {withheldTaxYen: 14_430});
  await expect(preview(user)).rejects.toThrow('can no longer be replaced');
});

describe('the two taxes', () => {
  test('consumption tax can be finished after the income tax deadline, which changes no figure', async () => {
    let user = await sampleFiler(server, 'designer');
    await file(user);
    user = await revisit(server, user, '2027-03-25T12:00+09:00');
    const onTime = {status: 'submitted', computed: {tax: {balance: -441_175}}};
    expect(await reportOf(user)).toMatchObject({...onTime, consumptionTax: {status: 'ready'}});

    await change(user, 'consumptionReturns', {method: 'twentyPercent'});
    const id = await file(user, {tax: 'consumptionTax'});
    expect(await submissionOf(user, id)).toMatchObject({state: 'accepted', balanceYen: 120_000});
    expect(await reportOf(user)).toMatchObject({...onTime, consumptionTax: {status: 'submitted'}});
    expect(await isLocked(user)).toBe(true);
  });

  test('a year stays open while a filed tax is out of date and can still be corrected', async () => {
    const user = await sampleFiler(server, 'designer');
    const first = await file(user, {tax: 'consumptionTax'});
    expect(await reportOf(user)).toMatchObject({status: 'ready', filedOn: null});
    await user.save(
      'entries',
      anEntry({lines: [debit('bank', 110_000), credit('sales', 110_000)]}),
    );
    await file(user);
    expect(await isLocked(user)).toBe(false);
    await file(user, {tax: 'consumptionTax', replaces: first});
    expect(await isLocked(user)).toBe(true);
  });
});

describe('marking as filed', () => {
  test('a paper return posted in time keeps its ¥550,000 deduction when it is marked in April', async () => {
    const user = await revisit(
      server,
      await sampleFiler(server, 'designer'),
      '2027-04-02T12:00+09:00',
    );
    const posted = {way: 'paper', filedOn: '2027-03-12'};
    expect((await mark(user, posted)).data.fields).toHaveProperty('otherWayChosen');
    await change(user, 'returns', {choices: {filingWay: 'paper'}});
    expect(await accepted(mark(user, posted))).toMatchObject({
      ...{state: 'marked', balanceYen: -430_965},
      parts: ['incomeTax', 'blueStatement'],
    });
    expect((await mark(user, posted)).status).toBe(409);
    await accepted(mark(user, {...posted, tax: 'consumptionTax'}));
    expect((await reportOf(user)).computed.tax.balance).toBe(-430_965);
    expect(await isLocked(user)).toBe(true);
  });

  test('with no gateway, a saved file is marked, and a mistaken mark is taken back', async () => {
    const user = await sampleFiler(withoutGateway, 'part-timer');
    expect((await preview(user)).canSend).toBe(false);
    await expect(submit(user)).rejects.toThrow(/answered 501.*Save the e-Tax file/);
    for (const filedOn of ['2026-12-31', '2027-02-21', 'yesterday']) {
      expect((await mark(user, {way: 'file', filedOn})).data.fields).toHaveProperty('filedOn');
    }
    const {id, parts} = await accepted(mark(user, {way: 'file'}));
    expect([parts, await isLocked(user)]).toEqual([['incomeTax', 'xtx'], true]);

    await accepted(user.http.delete(`/submissions/${id}`));
    expect(await reportOf(user)).toMatchObject({status: 'ready', filedOn: null});
    expect(await withoutGateway.services.db.rows('SELECT FROM submission_files')).toEqual([]);
  });
});

describe('the day of filing', () => {
  test('is neither set, moved nor cleared by a device', async () => {
    const user = await sampleFiler(server, 'part-timer');
    await change(user, 'returns', {filedOn: '2027-02-01'});
    expect((await reportOf(user)).filedOn).toBeNull();
    await file(user);
    await change(user, 'profiles', {locked: false});
    for (const filedOn of [null, '2027-02-01']) {
      await change(user, 'returns', {filedOn, paymentMethod: 'counter'});
      expect(await reportOf(user)).toMatchObject({filedOn: '2027-02-20', paymentMethod: 'counter'});
    }
  });
});

test('the server too refuses a sale that is booked again as its own deposit', async () => {
  const user = await sampleFiler(server, 'side-job');
  const sale = (accountId, changes) =>
    anEntry({
      counterparty: '北斗出版',
      lines: [debit(accountId, 77_700), credit('sales', 77_700)],
      ...changes,
    });
  await user.save('entries', sale('receivable', {date: '2026-05-31'}));
  await user.save(
    'entries',
    sale('bank', {
      date: '2026-06-30',
      description: '北斗出版',
      source: 'bank',
      externalTxnId: 't1',
    }),
  );
  const {data} = await user.http.post('/returns/2026/submit', {tax: 'incomeTax', digest: 'x'});
  expect(data.fields.countedTwice.en).toContain(
    '¥77,700 of sales or costs seems to be counted twice',
  );
});
