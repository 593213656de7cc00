import type {Mail} from '@choba/server/support/mailer';
import express, {type Express} from 'express';
import {signInByMail} from '../test/support/apiUser';
import {SAMPLE_FILERS, type SampleFiler} from './filers/sampleFilers';

export type FilerCard = Omit<SampleFiler, 'enter'>;

const MAILS_SHOWN = 10;

/** What the panel beside the phone shows and does. A sample filer signs in by mailed code like anyone. */
export function panelApi(apiUrl: string, mailbox: readonly Mail[]): Express {
  const app = express();
  app.get('/panel', (_req, res) => {
    const filers = SAMPLE_FILERS.map(({id, name, story}): FilerCard => ({id, name, story}));
    res.json({filers, mail: mailbox.slice(-MAILS_SHOWN).reverse()});
  });
  for (const filer of SAMPLE_FILERS) {
    app.post(`/panel/filers/${filer.id}`, async (_req, res) => {
      try {
        const user = await signInByMail(apiUrl, mailbox, `${filer.id}@example.com`);
        if ((await user.list('profiles')).length === 0) {
          await filer.enter(user);
        }
        res.json(user.session);
      } catch (error) {
        res.status(500).type('text').send(String(error));
      }
    });
  }
  return app;
}
