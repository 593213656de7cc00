import {deleteAccount} from '../account/deleteAccount';
import {noteDeleted} from '../account/lostAccounts';
import type {Services} from '../services';

/** No counter has ever gained a thousand in a millisecond, so the clock is ahead of them all. */
const VERSIONS_PER_MS = 1000;

/**
 * Makes a database that was restored from a backup fit to serve. It runs before any API or worker,
 * and running it twice does no harm. `deletedIds` are accounts that were deleted since the backup.
 */
export async function resumeAfterRestore(
  services: Services,
  deletedIds: readonly string[],
): Promise<{resumed: number; erased: number}> {
  const {db, files, now} = services;
  await db.rows(
    `SELECT graphile_worker.force_unlock_workers(
       array(SELECT DISTINCT locked_by FROM graphile_worker.jobs))`,
  );
  const revived = await db.rows<{id: string}>('SELECT id FROM users WHERE id = ANY($1)', [
    deletedIds,
  ]);
  for (const {id} of revived) {
    await deleteAccount(services, id);
  }
  // One that was both made and deleted since the backup has no row, but a device may still hold it.
  for (const id of deletedIds) {
    await noteDeleted(db, id);
    await files.remove(id);
  }
  return db.transaction(async sql => {
    await sql.rows('INSERT INTO restores VALUES ($1)', [now()]);
    // The backup would honour sessions that have been ended since, and codes that have been used.
    await sql.rows('TRUNCATE sessions, mailed_codes, consents');
    const resumed = await sql.rows(
      `UPDATE users SET
         version_gaps = version_gaps || jsonb_build_object(
           'keptThrough', change_counter, 'resumedAt', greatest($1, change_counter + 1)),
         change_counter = greatest($1, change_counter + 1)
       RETURNING id`,
      [now().getTime() * VERSIONS_PER_MS],
    );
    return {resumed: resumed.length, erased: revived.length};
  });
}
