import type {Change, RefusalBody} from '@choba/core/api/sync';
import {Refusal, REFUSAL_STATUS} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {DatabaseUnavailable} from '../db/database';
import {REQUEST_ID} from './requestLog';

export function notFound(): Refusal {
  return new Refusal('notFound', text('見つかりませんでした', 'This was not found'));
}

export function signedOut(): Refusal {
  return new Refusal('signedOut', text('もう一度サインインしてください', 'Sign in again'));
}

export function malformed(): Refusal {
  return new Refusal('malformed', text('リクエストを読み取れません', 'The request cannot be read'));
}

export class StaleVersion extends Refusal {
  constructor(readonly current: Change) {
    super('conflict', text('別の端末で変更されています', 'This was changed on another device'));
  }
}

export class TooMany extends Refusal {
  constructor(readonly waitMinutes: number) {
    super(
      'tooMany',
      text(
        `回数が多すぎます。${waitMinutes}分後にもう一度お試しください`,
        `Too many tries. Try again in ${waitMinutes} min`,
      ),
    );
  }
}

const UNAVAILABLE = text(
  'サーバーを一時的に利用できません。しばらくしてからもう一度お試しください',
  'The server is unavailable just now. Try again in a moment',
);

/** Express and its body parser mark a client's mistakes with a 4xx `status`. */
function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof DatabaseUnavailable) {
    return new Refusal('unavailable', UNAVAILABLE);
  }
  const {status = 500} = error as {status?: number};
  if (status === REFUSAL_STATUS.tooLarge) {
    return new Refusal('tooLarge', text('データが大きすぎます', 'The request is too large'));
  }
  return status >= 400 && status < 500 ? malformed() : null;
}

const INTERNAL = text(
  'サーバーで問題が起きました。しばらくしてからもう一度お試しください',
  'Something went wrong on the server. Try again in a moment',
);

export function answerError(log: Logger): ErrorRequestHandler {
  return (err, _req, res, _next) => {
    const clientLeft = res.destroyed && err.code === 'ERR_STREAM_PREMATURE_CLOSE';
    const refusal = asRefusal(err) ?? new Refusal('internal', INTERNAL);
    if ((refusal.code === 'internal' && !clientLeft) || err instanceof DatabaseUnavailable) {
      log.error({err, requestId: res.get(REQUEST_ID)}, 'request failed');
    }
    if (res.headersSent || res.destroyed) {
      // A download that broke off must not look complete.
      res.destroy();
      return;
    }
    const body: RefusalBody = {code: refusal.code, message: refusal.reason, fields: refusal.fields};
    if (refusal instanceof StaleVersion) {
      body.current = refusal.current;
    }
    if (refusal instanceof TooMany) {
      res.set('Retry-After', String(refusal.waitMinutes * 60));
    }
    res.status(REFUSAL_STATUS[refusal.code]).type('json').json(body);
  };
}
