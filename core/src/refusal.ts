import type {Text} from './text';

/** Messages by the dotted path of the field they belong to, such as `lines.0.amountYen`. */
export type FieldErrors = Readonly<Record<string, Text>>;

export const REFUSAL_STATUS = {
  malformed: 400,
  signedOut: 401,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  invalid: 422,
  tooMany: 429,
  internal: 500,
  notConfigured: 501,
  outsideService: 502,
  unavailable: 503,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A "no" with a reason that a user can read. The server sends it and the app shows it as it is. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly reason: Text;
  readonly fields: FieldErrors;

  constructor(code: RefusalCode, reason: Text, fields: FieldErrors = {}) {
    super(reason.en);
    this.code = code;
    this.reason = reason;
    this.fields = fields;
  }
}

export function refuseField(path: string, reason: Text): Refusal {
  return new Refusal('invalid', reason, {[path]: reason});
}
