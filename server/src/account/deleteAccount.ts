import {revokeAllConsents} from '../connections/grants';
import {revokeCardTokens} from '../filing/revokeCardTokens';
import type {Services} from '../services';
import {cancelJobsOf, enqueue} from '../support/jobs';
import {withWrite} from '../sync/write';
import {noteDeleted} from './lostAccounts';

const FILE_SWEEP_DELAY_MS = 60_000;

/** Erases every row and file. Signing up again makes a new id, so nothing can find its way back. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await Promise.all([revokeAllConsents(services, userId), revokeCardTokens(services, userId)]);
  await withWrite(services, userId, async ({sql}) => {
    // In case this process dies between the rows and the files.
    await enqueue(sql, 'removeUserFiles', {userId}, {delayMs: FILE_SWEEP_DELAY_MS});
    await noteDeleted(sql, userId);
    await sql.rows('DELETE FROM users WHERE id = $1', [userId]);
  });
  // The id now leads to no one. It lets `after-restore` erase what an older backup brings back.
  services.log.warn({userId}, 'account deleted');
  await services.files.remove(userId);
  await cancelJobsOf(services.db, userId);
}
