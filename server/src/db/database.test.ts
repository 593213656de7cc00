import {expect, test} from 'vitest';
import {serverForFile} from '../../../test/support/serverForFile';
import {DatabaseUnavailable} from './database';

const {db} = (await serverForFile()).services;

test('a transaction that swallowed a failed statement is not reported as committed', async () => {
  const work = db.transaction(sql => sql.rows('SELECT 1 / 0').catch(() => 'saved'));
  await expect(work).rejects.toThrow('rolled back');
});

test('a dropped connection is told from a faulty statement, and the next query works', async () => {
  const dropped = db.transaction(sql => sql.rows('SELECT pg_terminate_backend(pg_backend_pid())'));
  await expect(dropped).rejects.toBeInstanceOf(DatabaseUnavailable);
  await expect(db.rows('SELECT 1 / 0')).rejects.not.toBeInstanceOf(DatabaseUnavailable);
  expect(await db.rows('SELECT 1 AS one')).toEqual([{one: 1}]);
});
