import type {ConsentResult, ConsentStart} from '@choba/core/api/consent';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import * as oauth from 'oauth4webapi';
import type {Services} from '../services';
import {ConsentEnded, type Grant, type OutsideService} from './outsideService';

export const RETURN_PATH = '/consent/return';
export const CONSENT_MINUTES = 30;

const EXPIRED = text(
  '手続きの有効期限が切れました。最初からやり直してください',
  'This consent has expired. Start it again',
);
const NO_ANSWER = text(
  '連携先から応答がありません。しばらくしてからもう一度お試しください',
  'The other service did not answer. Try again in a moment',
);

/** `purpose` ties the two halves together: a state made for one purpose finishes no other. */
export type ConsentFlow = {service: OutsideService; userId: string; purpose: string};

/** `query` holds what the service's contract adds, such as `scope`. */
export async function beginConsent(
  {db, now, secrets, publicUrl}: Services,
  {service, userId, purpose}: ConsentFlow,
  query: Record<string, string>,
): Promise<ConsentStart> {
  const state = oauth.generateRandomState();
  const verifier = oauth.generateRandomCodeVerifier();
  const returnUrl = publicUrl + RETURN_PATH;
  await db.rows(
    "INSERT INTO consents VALUES ($1, $2, $3, $4, $5::timestamptz + $6 * interval '1 minute')",
    [state, userId, purpose, secrets.seal(userId, verifier), now(), CONSENT_MINUTES],
  );
  const url = service.consentUrl({
    ...query,
    state,
    redirect_uri: returnUrl,
    code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
  });
  return {url, returnUrl};
}

/** Uses the state up and trades the code for tokens. Gives null if the user declined. */
export async function finishConsent(
  {db, log, now, secrets, publicUrl}: Services,
  {service, userId, purpose}: ConsentFlow,
  result: ConsentResult,
): Promise<Grant | null> {
  const [begun] = await db.rows<{sealed: Buffer}>(
    `DELETE FROM consents WHERE state = $1 AND user_id = $2 AND purpose = $3 AND expires_at > $4
     RETURNING sealed_verifier AS sealed`,
    [result.state, userId, purpose, now()],
  );
  if (!begun) {
    throw new Refusal('invalid', EXPIRED);
  }
  if (result.error === 'access_denied') {
    return null;
  }
  const verifier = secrets.open(userId, begun.sealed).toString();
  return service.redeem(result, publicUrl + RETURN_PATH, verifier).catch(err => {
    log.warn({err}, 'consent failed');
    throw err instanceof ConsentEnded
      ? new Refusal('invalid', EXPIRED)
      : new Refusal('outsideService', NO_ANSWER);
  });
}
