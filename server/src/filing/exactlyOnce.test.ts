import {afterEach, describe, expect, test, vi} from 'vitest';
import {answerConsent} from '../../../test/standIn/oauthProvider';
import {accepted} from '../../../test/support/apiUser';
import {TEST_START} from '../../../test/support/clock';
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
import {deleteAccount} from '../account/deleteAccount';
import {followUpSubmission, resumeSubmissions} from './followUp';
import {finishSubmission} from './submit';

const server = await serverForFile();
const {services} = server;
const {gateway} = server.standIn;
const client = services.gateway;
const MINUTE_MS = 60_000;

afterEach(() => {
  services.gateway = client;
  Object.assign(gateway.trouble, {down: false, holdsFinalNotices: false});
  server.advanceClock(TEST_START - services.now().getTime());
});

const newFiler = () => sampleFiler(server, 'part-timer');
const refOf = (user, id) => ({userId: user.session.user.id, id});
const stateOf = async (user, id) => (await submissionOf(user, id)).state;
const uploadsOf = id => gateway.uploads.filter(reference => reference === id).length;

/** What a living worker does, `minutes` later. */
async function after(minutes) {
  server.advanceClock(minutes * MINUTE_MS);
  await resumeSubmissions(services);
  await server.runJobs();
}

/** The next upload times out as soon as the gateway has heard it. */
function timeOutUpload() {
  const patience = new AbortController();
  vi.spyOn(gateway.uploads, 'push').mockImplementationOnce(reference => {
    patience.abort();
    return gateway.uploads.push(reference);
  });
  const request = (token, path, init) =>
    client.request(token, path, {...init, signal: patience.signal});
  services.gateway = {...client, request};
}

/** Runs `work` as a process that dies at its upload. Gives that upload, which has not yet left. */
function dieAtUpload(work) {
  return new Promise((died, failed) => {
    const request = (token, path, init) =>
      init?.method === 'PUT'
        ? new Promise(() => died(() => client.request(token, path, init)))
        : client.request(token, path, init);
    work({...services, gateway: {...client, request}}).catch(failed);
  });
}

async function crashInMidSend(user) {
  const {submissionId: id, url} = await submit(user);
  const result = await answerConsent(url, 'accept');
  return {id, upload: await dieAtUpload(dying => finishSubmission(dying, refOf(user, id), result))};
}

describe('a double tap or a second device', () => {
  test('starts one submission, and sends it once', async () => {
    const user = await newFiler();
    const request = {tax: 'incomeTax', digest: (await preview(user)).digest};
    const thrice = call => Promise.all([call(), call(), call()]);
    const statuses = replies => replies.map(({status}) => status).sort();

    const starts = await thrice(() => user.http.post('/returns/2026/submit', request));
    expect(statuses(starts)).toEqual([200, 409, 409]);
    const {submissionId: id, url} = starts.find(({status}) => status === 200).data;
    const result = await answerConsent(url, 'accept');
    const sends = await thrice(() => user.http.post(`/submissions/${id}/send`, result));
    expect(statuses(sends)).toEqual([200, 422, 422]);

    await after(1);
    expect((await user.http.post('/returns/2026/submit', request)).status).toBe(409);
    expect(await user.list('submissions')).toMatchObject([{state: 'accepted'}]);
    expect(uploadsOf(id)).toBe(1);
  });
});

describe('an authentication frees the return', () => {
  test('when it is declined', async () => {
    const user = await newFiler();
    expect(await accepted(authenticate(user, await submit(user), ''))).toEqual({submission: null});
    expect((await reportOf(user)).status).toBe('ready');
  });

  test('when it is cancelled, after which its card page sends nothing', async () => {
    const user = await newFiler();
    const start = await submit(user);
    await accepted(user.http.delete(`/submissions/${start.submissionId}`));
    await send(user);
    const {data} = await authenticate(user, start);
    expect(data.message.en).toBe('This submission was cancelled. Nothing was sent');
    expect(uploadsOf(start.submissionId)).toBe(0);
  });

  test('when it is abandoned for half an hour', async () => {
    const user = await newFiler();
    await submit(user);
    await after(10);
    expect((await reportOf(user)).status).toBe('submitting');
    await after(21);
    expect((await reportOf(await server.signIn(user.session.user.email))).status).toBe('ready');
  });
});

test.each([
  ['loseReply', 1],
  ['loseRequest', 2],
])('after a time-out (%s) the gateway is asked, and gets %i upload(s)', async (card, uploads) => {
  const user = await newFiler();
  timeOutUpload();
  const id = await send(user, {card});
  services.gateway = client;
  expect(await reportOf(user)).toMatchObject({status: 'submitting', receiptNo: null});
  expect((await user.http.delete(`/submissions/${id}`)).status).toBe(409);
  await after(1);
  await after(1);
  expect([await stateOf(user, id), uploadsOf(id)]).toEqual(['accepted', uploads]);
});

describe('a crash in mid-send', () => {
  test('just after the upload is not sent again', async () => {
    const user = await newFiler();
    const {id, upload} = await crashInMidSend(user);
    await upload();
    await after(1);
    expect([await stateOf(user, id), uploadsOf(id)]).toEqual(['accepted', 1]);
  });

  test('just before it is sent by one of several workers, once no upload can be in flight', async () => {
    const user = await newFiler();
    const {id} = await crashInMidSend(user);
    await followUpSubmission(services, refOf(user, id));
    expect(uploadsOf(id)).toBe(0);
    server.advanceClock(MINUTE_MS);
    await Promise.all([1, 2, 3].map(() => followUpSubmission(services, refOf(user, id))));
    await after(1);
    expect([await stateOf(user, id), uploadsOf(id)]).toEqual(['accepted', 1]);
  });

  test('of a worker is taken over while its job is still locked', async () => {
    const user = await newFiler();
    const {id} = await crashInMidSend(user);
    server.advanceClock(MINUTE_MS);
    await services.db.rows(
      `UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'killed', attempts = 1
       WHERE strpos(key, $1) > 0`,
      [id],
    );
    await dieAtUpload(dying => followUpSubmission(dying, refOf(user, id)));
    server.advanceClock(MINUTE_MS);
    await server.runJobs();
    expect(uploadsOf(id)).toBe(0);
    await after(1);
    await after(1);
    expect([await stateOf(user, id), uploadsOf(id)]).toEqual(['accepted', 1]);
  });

  test('is turned away once its account has been deleted', async () => {
    const user = await newFiler();
    const {id, upload} = await crashInMidSend(user);
    await deleteAccount(services, user.session.user.id);
    await upload();
    expect(gateway.arrived.has(id)).toBe(false);
  });

  test('is not sent on a later day, and its straggling upload is then turned away', async () => {
    const user = await revisit(server, await newFiler(), '2027-03-01T23:58+09:00');
    const {id, upload} = await crashInMidSend(user);
    await after(3);
    expect(await stateOf(user, id)).toBe('undelivered');
    expect((await reportOf(user)).status).toBe('ready');
    await upload();
    expect(gateway.arrived.has(id)).toBe(false);
  });
});

describe('a gateway that', () => {
  test('cannot be asked gets nothing again until it can', async () => {
    const user = await newFiler();
    const {id, upload} = await crashInMidSend(user);
    await upload();
    gateway.trouble.down = true;
    await after(5);
    expect(await stateOf(user, id)).toBe('sending');
    gateway.trouble.down = false;
    await after(1);
    expect([await stateOf(user, id), uploadsOf(id)]).toEqual(['accepted', 1]);
  });

  test('gives no final notice in a day gets no second copy, and is still listened to', async () => {
    let user = await newFiler();
    gateway.trouble.holdsFinalNotices = true;
    const id = await send(user);
    await after(10);
    expect(await stateOf(user, id)).toBe('received');
    user = await revisit(server, user, '2027-02-21T13:00+09:00');
    await after(0);
    await after(1);
    const {receiptNo} = gateway.arrived.get(id);
    expect(await submissionOf(user, id)).toMatchObject({state: 'unconfirmed', receiptNo});
    await expect(submit(user)).rejects.toThrow('last attempt is still unknown');

    gateway.trouble.holdsFinalNotices = false;
    await after(1);
    expect(await reportOf(user)).toMatchObject({status: 'submitted', filedOn: '2027-02-20'});
    expect(await services.db.rows('SELECT FROM deliveries')).toEqual([]);
  });

  async function lostForADay() {
    const first = await newFiler();
    const {id} = await crashInMidSend(first);
    gateway.trouble.down = true;
    const user = await revisit(server, first, '2027-02-21T13:00+09:00');
    await after(0);
    expect(await stateOf(user, id)).toBe('unconfirmed');
    return {user, id};
  }

  test('is down for a day frees the return once it says that nothing arrived', async () => {
    const {user, id} = await lostForADay();
    gateway.trouble.down = false;
    await after(1);
    expect([await stateOf(user, id), uploadsOf(id)]).toEqual(['undelivered', 0]);
    expect((await reportOf(user)).status).toBe('ready');
  });

  test('never answers leaves the other ways open, and is asked for thirty days', async () => {
    const {user} = await lostForADay();
    const marked = {tax: 'incomeTax', way: 'file', filedOn: '2027-02-21'};
    await accepted(user.http.post('/returns/2026/mark-filed', marked));
    expect((await reportOf(user)).status).toBe('submitted');
    await after(30 * 24 * 60);
    expect(await services.db.rows('SELECT FROM deliveries')).toEqual([]);
  });
});
