import type {Change, RefusalBody} from '@choba/core/api/sync';
import {FILE_TOO_LARGE} from '@choba/core/records/document';
import {Refusal, REFUSAL_STATUS} from '@choba/core/refusal';
import {type Text, text} from '@choba/core/text';
import {AxiosError, isAxiosError} from 'axios';

export const OFFLINE = text(
  '続けるにはインターネット接続が必要です',
  'Connect to the internet to continue',
);
const TIMED_OUT = text(
  'サーバーの応答に時間がかかっています。もう一度お試しください',
  'The server took too long to answer. Try again',
);
const NO_SERVER = text(
  'サーバーに接続できません。しばらくしてからもう一度お試しください',
  'The server cannot be reached. Try again in a moment',
);
const UNEXPECTED = text(
  'うまくいきませんでした。もう一度お試しください',
  'That did not work. Try again',
);

/** A 409 for a stale version, with the server's copy. */
export class Conflict extends Refusal {
  readonly theirs: Change;

  constructor(reason: Text, theirs: Change) {
    super('conflict', reason);
    this.theirs = theirs;
  }
}

/** Something other than our server answered, such as a proxy or a Wi-Fi sign-in page. */
export function noServer(): Refusal {
  return new Refusal('unavailable', NO_SERVER);
}

/** Whatever went wrong, as something that a user can read. */
export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (!isAxiosError<Partial<RefusalBody> | null>(error)) {
    console.error(error);
    return new Refusal('internal', UNEXPECTED);
  }
  if (!error.response) {
    return new Refusal('unavailable', error.code === AxiosError.ETIMEDOUT ? TIMED_OUT : OFFLINE);
  }
  const {code, message, fields, current} = error.response.data ?? {};
  if (code && message?.en && REFUSAL_STATUS[code] === error.response.status) {
    return current ? new Conflict(message, current) : new Refusal(code, message, fields);
  }
  return error.status === REFUSAL_STATUS.tooLarge
    ? new Refusal('tooLarge', FILE_TOO_LARGE)
    : noServer();
}
