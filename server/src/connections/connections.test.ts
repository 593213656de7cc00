import {sumBy} from '@choba/core/money';
import {netDebit} from '@choba/core/records/entry';
import {describe, expect, test} from 'vitest';
import {answerConsent} from '../../../test/standIn/oauthProvider';
import {importCsv, importedLines, link} from '../../../test/support/importing';
import {aProfile, credit, debit} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';
import {outsideService} from '../consent/outsideService';
import {revokeAllConsents} from './grants';
import {beginLink} from './linking';
import {syncConnection} from './syncConnection';
import {queueDailySyncs} from './syncJobs';

const server = await serverForFile();
const {services, standIn} = server;
const TAXI = {date: '2026-09-01', amount: -2000, description: 'あおぞらタクシー'};

async function newUser() {
  const user = await server.signIn();
  return {...user, id: user.session.user.id, profile: await user.save('profiles', aProfile())};
}

/** A user whose one linked bank account holds just these transactions. */
async function linkedBank(transactions = [TAXI], given = undefined) {
  const user = given ?? (await newUser());
  const {feed, linked} = await link(standIn, user, 'bank', ({accounts: [account]}) => {
    account.transactions = [];
    transactions.forEach(account.add);
  });
  const [{connection, tally}] = linked;
  const sync = () => user.http.post(`/connections/${connection.id}/sync`);
  return {user, feed, bank: feed.accounts[0], connection, tally, sync};
}

describe('booking once', () => {
  test('acceptance check 4: the same transaction on two syncs is one entry to review', async () => {
    const {user, bank, connection, sync} = await linkedBank([]);
    const {id} = bank.add(TAXI);
    expect((await sync()).data.tally).toMatchObject({added: 1, known: 0});
    expect((await sync()).data.tally).toMatchObject({added: 0, known: 1});
    expect(await user.list('entries')).toMatchObject([
      {
        status: 'toReview',
        source: 'bank',
        externalTxnId: id,
        lines: [debit('travel', 2000), credit(connection.accountId, 2000)],
      },
    ]);
  });

  test('syncs at once book each transaction once, and two equal fares stay two', async () => {
    const {user, feed, bank, sync} = await linkedBank([TAXI]);
    [TAXI, TAXI, TAXI].forEach(bank.add);
    feed.pageSize = 2;
    const replies = await Promise.all([sync(), sync(), sync()]);
    expect(sumBy(replies, reply => reply.data.tally.added)).toBe(3);
    expect(await user.list('entries')).toHaveLength(4);
  });

  test('one train fare in three accounts is one expense, and each balance moves once', async () => {
    const user = await newUser();
    const {linked} = await link(standIn, user, 'all');
    const lines = (await user.list('entries')).flatMap(entry => entry.lines);
    const balance = (...ids) =>
      sumBy(
        lines.filter(line => ids.includes(line.accountId)),
        netDebit,
      );
    const [bank, card, emoney] = linked.map(({connection}) => connection.accountId);
    expect(balance('travel')).toBe(1340);
    expect(balance('meetings')).toBe(1580);
    expect(balance('books')).toBe(3520);
    expect(balance('sales')).toBe(-605_000);
    expect(balance(bank)).toBe(517_971);
    expect([balance(emoney), balance('emoney'), balance(card, 'card')]).toEqual([0, 0, 0]);
    expect(await importedLines(user, 'setAside')).toMatchObject([
      {reason: 'paidElsewhere', amountYen: -1580},
    ]);
  });

  test('linking again under new ids keeps the connection and brings no deleted line back', async () => {
    const first = await linkedBank([TAXI, TAXI]);
    const {user} = first;
    await user.remove('entries', (await user.list('entries'))[0]);
    const renamed = {...TAXI, description: 'AOZORA TAXI'};
    const again = await linkedBank([renamed, renamed, {...TAXI, date: '2026-09-02'}], user);
    expect(again.connection).toMatchObject({
      id: first.connection.id,
      accountId: first.connection.accountId,
    });
    expect(again.tally).toMatchObject({added: 1, known: 2});
    await server.runJobs();
    expect([first.feed.consent.ended, again.feed.consent.ended]).toEqual([true, false]);
  });

  const csv = '日付,摘要,出金,入金\n2026/9/1,ﾀｸｼ-,2000,\n2026/9/2,ﾌﾞﾝｸﾞ,300,\n2026/9/3,ｼﾖﾃﾝ,400,';
  const sameDays = [
    TAXI,
    {...TAXI, date: '2026-09-02', amount: -300},
    {...TAXI, date: '2026-09-03', amount: -400},
  ];

  test("a file adds nothing that the account's feed has brought", async () => {
    const {user, connection} = await linkedBank(sameDays);
    const preview = await user.upload('/imports/preview', {type: 'bank'}, Buffer.from(csv));
    expect(preview.data.likelyAccountId).toBe(connection.accountId);
    const {tally} = await importCsv(user, csv, {type: 'bank', accountId: connection.accountId});
    expect(tally).toMatchObject({added: 0, known: 3});
  });

  test('a link takes over the account that its files went to', async () => {
    const user = await newUser();
    const {importId} = await importCsv(user, csv, {type: 'bank', newAccountName: '仕事の口座'});
    const {connection, tally} = await linkedBank(sameDays, user);
    expect(tally).toMatchObject({added: 0, known: 3});
    const inUse = (await user.list('accounts')).filter(account => !account.archived);
    expect(inUse).toMatchObject([{id: connection.accountId, name: '仕事の口座'}]);
    expect((await user.http.delete(`/imports/${importId}`)).data).toEqual({removed: 0, kept: 3});
  });
});

describe('a transaction that comes back changed', () => {
  async function changed(changes, before = async () => {}) {
    const {user, bank, sync} = await linkedBank();
    await before(user, (await user.list('entries'))[0]);
    bank.update(bank.transactions[0], changes);
    await sync();
    return {user, sync, entries: await user.list('entries')};
  }
  const amounts = entry => entry.lines.map(line => line.amountYen);

  test('updates an unconfirmed entry and its suggestion', async () => {
    const {entries} = await changed({
      amount: -2100,
      date: '2026-09-03',
      description: 'あおぞら書店',
    });
    expect(entries).toMatchObject([
      {
        date: '2026-09-03',
        description: 'あおぞら書店',
        lines: [debit('books', 2100), {amountYen: 2100}],
      },
    ]);
  });

  test("sends a confirmed entry back to review with the user's edits", async () => {
    const {user, entries} = await changed({amount: -2100}, (owner, entry) =>
      owner.save('entries', {
        ...entry,
        status: 'confirmed',
        description: '客先へ',
        lines: [debit('travel', 1500), debit('ownerDrawings', 500), entry.lines[1]],
      }),
    );
    expect(entries).toMatchObject([{status: 'toReview', description: '客先へ'}]);
    expect(amounts(entries[0])).toEqual([1600, 500, 2100]);
    expect(await importedLines(user, 'changed')).toMatchObject([
      {amountYen: -2100, was: {amountYen: -2000}},
    ]);
  });

  test('does not bring a deleted entry back', async () => {
    const {user, entries} = await changed({amount: -2100}, (owner, entry) =>
      owner.remove('entries', entry),
    );
    expect(entries).toEqual([]);
    expect(await importedLines(user, 'removed')).toMatchObject([{amountYen: -2100, canBook: true}]);
  });

  test('leaves the books when it is cancelled', async () => {
    const {user, entries} = await changed({amount: 0});
    expect(entries).toEqual([]);
    expect(await importedLines(user, 'removed')).toMatchObject([
      {reason: 'cancelled', canBook: false},
    ]);
  });

  test('waits while its year is locked', async () => {
    const {user, sync, entries} = await changed({amount: -2100}, owner =>
      owner.save('profiles', {...owner.profile, locked: true}),
    );
    expect(amounts(entries[0])).toEqual([2000, 2000]);
    expect(await importedLines(user, 'setAside')).toMatchObject([{reason: 'yearLocked'}]);
    await user.save('profiles', {...(await user.list('profiles'))[0], locked: false});
    await sync();
    expect((await user.list('entries')).map(amounts)).toEqual([[2100, 2100]]);
  });

  test('moves to its new year once that is opened', async () => {
    const {user, sync, entries} = await changed({date: '2027-01-04'});
    expect(entries).toEqual([]);
    await user.save('profiles', aProfile({taxYear: 2027}));
    await sync();
    expect(await user.list('entries')).toMatchObject([{taxYear: 2027, date: '2027-01-04'}]);
  });
});

describe('trouble at the aggregator', () => {
  test('a 429 and a time-out are tried again', async () => {
    const {user, feed, bank, connection} = await linkedBank([]);
    bank.add(TAXI);
    feed.upsets.push(429, 'silence');
    const hasty = outsideService({...standIn.settings.aggregator, timeoutMs: 1000});
    const request = (...given) =>
      (feed.upsets[0] === 'silence' ? hasty : services.aggregator).request(...given);
    const aggregator = {...services.aggregator, request};
    const target = {userId: user.id, connectionId: connection.id};
    const {tally} = await syncConnection({...services, aggregator}, target, () => Infinity);
    expect(tally.added).toBe(1);
  });

  test('an outage shows as an error, and a job then catches up', async () => {
    const {user, feed, bank, sync} = await linkedBank([]);
    bank.add(TAXI);
    feed.upsets.push(503, 503, 503, 503);
    expect((await sync()).data.message.en).toBe(
      'The institution could not be reached. Try again in a while',
    );
    expect(await user.list('connections')).toMatchObject([{status: 'error'}]);
    await server.runJobs();
    expect(await user.list('connections')).toMatchObject([{status: 'active'}]);
    expect(await user.list('entries')).toHaveLength(1);
  });

  test('an expired consent needs linking again', async () => {
    const {user, feed, sync} = await linkedBank();
    feed.consent.ended = true;
    expect((await sync()).data.connection.status).toBe('needsReauth');
    await linkedBank([TAXI], user);
    expect(await user.list('connections')).toMatchObject([{status: 'active'}]);
  });

  test('two syncs that find the access token expired refresh it once', async () => {
    const {user, connection} = await linkedBank();
    const real = services.aggregator;
    const fresh = [];
    const aggregator = {
      ...real,
      request: async (token, path) =>
        fresh.includes(token) ? real.request(token, path) : new Response(null, {status: 401}),
      async refresh(token) {
        const grant = await real.refresh(token);
        fresh.push(grant.accessToken);
        return grant;
      },
    };
    const sync = () =>
      syncConnection(
        {...services, aggregator},
        {userId: user.id, connectionId: connection.id},
        () => Infinity,
      );
    const results = await Promise.all([sync(), sync()]);
    expect(results.map(result => result.connection.status)).toEqual(['active', 'active']);
    expect(fresh).toHaveLength(1);
    const stored = await services.db.rows('SELECT sealed_tokens FROM aggregator_grants');
    expect(stored.some(row => row.sealed_tokens.includes(fresh[0]))).toBe(false);
  });

  test('a server with no aggregator points to statement files', async () => {
    await expect(beginLink({...services, aggregator: null}, 'anyone', {})).rejects.toMatchObject({
      code: 'notConfigured',
      message: 'This server cannot link accounts. Import a statement file instead',
    });
  });
});

describe('consent', () => {
  test('declining links nothing', async () => {
    const {http} = await newUser();
    const answer = await answerConsent((await http.post('/connections/link')).data.url, '');
    expect((await http.post('/connections/link/finish', answer)).data).toEqual({linked: []});
  });

  test('unlinking keeps the entries, and revokes the consent with its last account', async () => {
    const user = await newUser();
    const {feed, linked} = await link(standIn, user, 'all');
    const entries = await user.list('entries');
    const ended = [];
    for (const {connection} of linked) {
      await user.http.post(`/connections/${connection.id}/unlink`);
      await server.runJobs();
      ended.push(feed.consent.ended);
    }
    expect(ended).toEqual([false, false, true]);
    expect(await user.list('entries')).toEqual(entries);
  });

  test('the user can write during a sync, and unlinking then stops it', async () => {
    const {user, feed, bank, connection, sync} = await linkedBank([]);
    bank.add(TAXI);
    feed.upsets.push(() => user.http.post(`/connections/${connection.id}/unlink`));
    expect((await sync()).data.connection.status).toBe('unlinked');
    expect(await user.list('entries')).toEqual([]);
  });

  test("another user's connection is not found", async () => {
    const {connection} = await linkedBank();
    const {http} = await newUser();
    const replies = await Promise.all([
      http.post(`/connections/${connection.id}/sync`),
      http.post(`/connections/${connection.id}/unlink`),
      http.post('/connections/link', {connectionId: connection.id}),
    ]);
    expect(replies.map(reply => reply.status)).toEqual([404, 404, 404]);
  });

  test('the daily job syncs everyone, and passes over a user deleted meanwhile', async () => {
    const [staying, leaving] = [await linkedBank([]), await linkedBank()];
    staying.bank.add(TAXI);
    await queueDailySyncs(services);
    await revokeAllConsents(services, leaving.user.id);
    await services.db.rows('DELETE FROM users WHERE id = $1', [leaving.user.id]);
    await server.runJobs();
    expect(leaving.feed.consent.ended).toBe(true);
    expect(await staying.user.list('entries')).toHaveLength(1);
    expect(await services.db.rows('SELECT FROM graphile_worker.jobs')).toEqual([]);
  });
});
