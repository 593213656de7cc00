import {createLog} from '@choba/server/support/log';
import {expect, test, vi} from 'vitest';
import {codeMailedTo} from '../support/apiUser';
import {anEntry, credit, debit} from '../support/records';
import {serverForFile} from '../support/serverForFile';
import {addReceipt} from './support/documents';
import {PRIVATE_FACTS, userOfEverything} from './support/everyFeature';
import {exportOf} from './support/exported';

const lines = [];
const server = await serverForFile({log: createLog('debug', {write: line => lines.push(line)})});
const {db, files, mailer} = server.services;

test('logs hold no tokens, codes, amounts or personal data, even when errors quote them', async () => {
  const user = await userOfEverything(server);
  const {email} = user.session.user;
  const quoting = () => Promise.reject(new Error(`${email}\n    at ${PRIVATE_FACTS}`));
  await exportOf(user);
  await user.http.get('/consent/return?state=the-state&code=the-consent-code');
  await user.http.post('/entries', '{"内緒の買い物', {
    headers: {'Content-Type': 'application/json'},
  });

  await db.rows("ALTER TABLE journal_entries ADD CHECK (counterparty <> '青木')");
  const entry = anEntry({
    counterparty: '青木',
    lines: [debit('rent', 7654321), credit('cash', 7654321)],
  });
  const failed = await user.http.post('/entries', entry);
  vi.spyOn(mailer, 'send').mockImplementationOnce(quoting);
  await user.http.post('/auth/code', {email});
  await addReceipt(user, {bytes: await server.reader.photoOf(quoting), awaitingReview: true});
  vi.spyOn(files, 'remove').mockImplementationOnce(quoting);
  await server.runJobs();
  const jobErrors = await db.rows('SELECT last_error FROM graphile_worker.jobs');
  await user.http.post('/account/deletion-code');
  await user.http.delete('/account', {data: {code: codeMailedTo(server.mailbox, email)}});

  const logged = lines.map(line => ({...JSON.parse(line), time: 0, pid: 0}));
  expect(logged.map(line => line.msg)).toEqual(
    expect.arrayContaining(['mail failed', 'reading failed', 'job failed', 'account deleted']),
  );
  expect(logged.filter(line => line.requestId === failed.headers['x-request-id'])).toMatchObject([
    {msg: 'request failed', err: {code: '23514'}},
    {method: 'POST', route: '/entries', status: 500},
  ]);
  const written = JSON.stringify([logged, jobErrors, failed.data]).replace(/[0-9a-f-]{36}/g, '');
  const secrets = [
    ...PRIVATE_FACTS,
    ...server.mailbox.map(mail => codeMailedTo([mail], email)),
    '@example.com',
    'the-consent-code',
    user.session.accessToken,
    user.session.refreshToken,
  ];
  expect(secrets.filter(secret => written.includes(secret))).toEqual([]);
});
