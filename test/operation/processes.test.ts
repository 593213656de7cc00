import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {accepted, apiUser, httpClient} from '../support/apiUser';
import {PHOTO_BYTES} from '../support/photo';
import {anEntry, aProfile} from '../support/records';
import {newDeployment} from './support/deployment';
import {addReceipt} from './support/documents';

const deployment = await newDeployment();
const {db} = deployment;
afterAll(deployment.close);

async function until(check) {
  await expect.poll(check).toBe(true);
}
const isAny = async rows => (await db.rows(`SELECT FROM ${rows}`)).length > 0;

const OTHER_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`;
const WAITING = `${OTHER_CONNECTIONS} AND wait_event = 'relation'`;

/** Runs `work` while each save is held up after its row is written and before its version is. */
function withWritesHeld(work) {
  return db.transaction(async sql => {
    await sql.rows('LOCK record_versions IN SHARE MODE');
    return work(sql);
  });
}

test.concurrent.each([
  ['start', {TOKEN_SECRET: undefined}, 'TOKEN_SECRET is not set'],
  ['worker', {DATA_SECRET: undefined}, 'DATA_SECRET is not set'],
  ['worker', {FILES_DIR: 'package.json/files'}, 'FILES_DIR cannot be written to (ENOTDIR)'],
])('npm run %s with %o stops with one clear sentence', async (script, changes, reason) => {
  await expect(deployment.npmRun([script], changes)).rejects.toMatchObject({
    code: 1,
    stderr: `Choba cannot start: ${reason}.\n`,
  });
});

describe('two APIs and two workers', () => {
  let apis, workers;
  beforeAll(async () => {
    const two = start => Promise.all([start(), start()]);
    [apis, workers] = await Promise.all([two(deployment.startApi), two(deployment.startWorker)]);
  });

  async function aFiler(api) {
    const user = await api.signIn();
    await user.save('profiles', aProfile());
    return user;
  }

  /** As a device behind a load balancer: the same request again at the next API, until one takes it. */
  async function persistently({session}, firstTurn, send) {
    for (let turn = firstTurn; ; turn++) {
      try {
        return await send(apiUser(apis[turn % 2].url, session));
      } catch (error) {
        expect(error.message).toMatch(/answered 503|ECONN|EPIPE|hang up/);
        await sleep(20);
      }
    }
  }

  test('start together on an empty database, and migrate it once', async () => {
    const applied = await db.rows("SELECT name || '.sql' AS file FROM migrations ORDER BY id");
    expect(applied.map(row => row.file)).toEqual((await readdir('server/migrations')).sort());
    for (const {url} of apis) {
      expect((await httpClient(url).get('/health/ready')).status).toBe(204);
    }
  });

  test('lose and double nothing when connections drop and one of each is killed in mid-write', async () => {
    const users = await Promise.all([...apis, ...apis].map(aFiler));
    const acknowledged = users.map(() => []);
    let writing = true;
    const writers = users.map(async (user, n) => {
      while (writing) {
        const [id, headers] = [randomUUID(), {'Idempotency-Key': randomUUID()}];
        const entry = anEntry({documentId: id});
        await persistently(user, n, via => addReceipt(via, {id}));
        acknowledged[n].push(
          await persistently(user, n, via => accepted(via.http.post('/entries', entry, {headers}))),
        );
      }
    });
    async function allWriteMore() {
      const before = acknowledged.map(list => list.length);
      await until(() => acknowledged.every((list, n) => list.length > before[n] + 1));
    }
    const allAreHeld = () =>
      until(async () => (await db.rows(`SELECT FROM ${WAITING}`)).length === users.length);

    await allWriteMore();
    await withWritesHeld(async sql => {
      await allAreHeld();
      await sql.rows(`SELECT pg_terminate_backend(pid) FROM ${OTHER_CONNECTIONS}`);
    });
    await allWriteMore();
    await withWritesHeld(async () => {
      await allAreHeld();
      const killed = [apis[0], workers[0]].map(each => each.stop('SIGKILL'));
      // Its port is free for any other test's server to take.
      apis[0] = apis[1];
      expect(await Promise.all(killed)).toEqual([null, null]);
    });
    await allWriteMore();
    writing = false;
    await Promise.all(writers);

    for (const [n, {session}] of users.entries()) {
      const {http, list} = apiUser(apis[1].url, session);
      const entries = (await list('entries')).sort((a, b) => a.version - b.version);
      expect(entries).toEqual(acknowledged[n]);
      expect(await list('documents')).toHaveLength(entries.length);
      for (const {documentId} of entries) {
        const file = await http.get(`/documents/${documentId}/file`, {responseType: 'arraybuffer'});
        expect(file.data).toEqual(PHOTO_BYTES);
      }
      const {blue} = await accepted(http.get('/years/2026/statements'));
      expect(blue.expensesYen).toBe(1100 * entries.length);
    }
  });

  test('a reading whose worker is killed as it saves is done by another', async () => {
    const user = await aFiler(apis[1]);
    const resume = () => db.rows("SELECT graphile_worker.add_job('resumeReadings')");
    const {id} = await addReceipt(user);
    await withWritesHeld(async () => {
      await db.rows("UPDATE documents SET extract_status = 'pending' WHERE id = $1", [id]);
      await resume();
      await until(() => isAny(WAITING));
      await workers[1].stop('SIGKILL');
    });
    workers[1] = await deployment.startWorker();
    // The schedule does this every minute.
    await resume();
    await until(async () => (await user.list('documents'))[0].extractStatus !== 'pending');
  });

  test('a signal lets the request and the job in hand finish, then ends each process cleanly', async () => {
    const user = await aFiler(apis[1]);
    const scanner = await aFiler(apis[1]);
    const {id} = await addReceipt(scanner);
    const running = [apis[1], workers[1]];
    const {saving, exits} = await withWritesHeld(async () => {
      await db.rows("UPDATE documents SET extract_status = 'pending' WHERE id = $1", [id]);
      await db.rows("SELECT graphile_worker.add_job('resumeReadings')");
      const save = user.save('entries', anEntry());
      await until(() => isAny(`${WAITING} OFFSET 1`));
      const stops = running.map(each => each.stop('SIGTERM'));
      await until(() => running.every(each => each.logLines.join().includes('stopping')));
      await expect(httpClient(apis[1].url).get('/health')).rejects.toThrow();
      return {saving: save, exits: Promise.all(stops)};
    });
    expect(await saving).toMatchObject({version: 2});
    expect(await exits).toEqual([0, 0]);
    expect(await isAny("documents WHERE extract_status = 'pending'")).toBe(false);
  });
});
