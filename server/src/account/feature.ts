import {deletionCodeSchema, deletionSchema, type EarlierAccount} from '@choba/core/api/auth';
import {japanDate} from '@choba/core/dates';
import {parse} from '@choba/core/validation';
import {z} from 'zod';
import {callerOf} from '../auth/caller';
import {redeemCode, sendCode} from '../auth/codes';
import type {Feature} from '../feature';
import {forgetSpentJobs} from '../support/jobs';
import {deleteAccount} from './deleteAccount';
import {emailOf} from './emailOf';
import {exportAccount} from './export/exportAccount';
import {replaceIfLost} from './lostAccounts';

const STALLED_DOWNLOAD_MS = 60_000;

export const account: Feature = {
  routes(router, services) {
    router.get('/account/export', async (_req, res) => {
      res.attachment(`choba-${japanDate(services.now())}.zip`).setTimeout(STALLED_DOWNLOAD_MS);
      await exportAccount(services, callerOf(res).userId, res);
    });

    router.post('/account/earlier/:id', async (req, res) => {
      const earlierId = parse(z.uuid(), req.params.id);
      const lost = await replaceIfLost(services.db, callerOf(res).userId, earlierId);
      res.json({lost} satisfies EarlierAccount);
    });

    router.post('/account/deletion-code', async (req, res) => {
      const {language} = parse(deletionCodeSchema, req.body ?? {});
      const email = await emailOf(services, callerOf(res).userId);
      await sendCode(services, 'deleteAccount', email, language);
      res.status(204).end();
    });

    router.delete('/account', async (req, res) => {
      const {userId} = callerOf(res);
      const {code} = parse(deletionSchema, req.body ?? {});
      await redeemCode(services, 'deleteAccount', await emailOf(services, userId), code);
      await deleteAccount(services, userId);
      res.status(204).end();
    });
  },

  tasks: {
    removeUserFiles: ({files}, {userId}: {userId: string}) => files.remove(userId),
    forgetSpentJobs: ({db}) => forgetSpentJobs(db),
  },
  schedule: ['25 * * * * forgetSpentJobs'],
};
