import {randomInt} from 'node:crypto';
import {CODE_DIGITS} from '@choba/core/api/auth';
import {Refusal, refuseField} from '@choba/core/refusal';
import {type Language, text} from '@choba/core/text';
import {type Limit, spend} from '../http/rateLimit';
import type {Services} from '../services';
import {codeMail, type CodePurpose} from './codeMail';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const SEND_LIMITS: Limit[] = [
  {name: 'codes in a burst', most: 5, minutes: 15},
  {name: 'codes in a day', most: 20, minutes: 24 * 60},
];

const WRONG_CODE = text(
  'コードが違うか、有効期限が切れています。新しいコードを送ることもできます',
  'The code is wrong or has expired. You can ask for a new one',
);
const MAIL_FAILED = text(
  'メールを送れませんでした。アドレスを確かめて、もう一度お試しください',
  'The email could not be sent. Check the address and try again',
);

/** Mails a fresh code, which replaces any earlier one. It never looks at who has an account. */
export async function sendCode(
  services: Services,
  purpose: CodePurpose,
  email: string,
  language: Language,
): Promise<void> {
  const {db, log, mailer, now, secrets} = services;
  for (const limit of SEND_LIMITS) {
    await spend(services, limit, `${purpose} ${email}`);
  }
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await db.rows(
    `INSERT INTO mailed_codes (subject, code_hash, expires_at)
     VALUES ($1, $2, $3::timestamptz + $4 * interval '1 minute')
     ON CONFLICT (subject) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`,
    [secrets.digest(purpose, email), secrets.digest(purpose, email, code), now(), CODE_MINUTES],
  );
  await mailer.send({to: email, ...codeMail(purpose, code, CODE_MINUTES, language)}).catch(err => {
    log.error({err}, 'mail failed');
    throw new Refusal('outsideService', MAIL_FAILED);
  });
}

/** Uses the code up, or refuses it. The try is counted first, so parallel guesses gain nothing. */
export async function redeemCode(
  {db, now, secrets}: Services,
  purpose: CodePurpose,
  email: string,
  code: string,
): Promise<void> {
  const subject = secrets.digest(purpose, email);
  const [allowed] = await db.rows(
    `UPDATE mailed_codes SET tries = tries + 1
     WHERE subject = $1 AND tries < $2 AND expires_at > $3 RETURNING 1`,
    [subject, TRIES_PER_CODE, now()],
  );
  const [used] = allowed
    ? await db.rows('DELETE FROM mailed_codes WHERE subject = $1 AND code_hash = $2 RETURNING 1', [
        subject,
        secrets.digest(purpose, email, code),
      ])
    : [];
  if (!used) {
    throw refuseField('code', WRONG_CODE);
  }
}
