import {z} from 'zod';
import {isRealDate} from './dates';
import {groupDigits, MAX_YEN} from './money';
import {type FieldErrors, Refusal} from './refusal';
import {type Text, text} from './text';

type RuleOptions = {error: string; params: {reason: Text}; path: PropertyKey[]};

/** Options for zod's `refine` that carry the message in both languages. */
export function rule(reason: Text, ...path: PropertyKey[]): RuleOptions {
  return {error: reason.en, params: {reason}, path};
}

export const REQUIRED = text('入力してください', 'Fill this in');
export const CHOOSE = text('選んでください', 'Choose one');
const UNREADABLE = text('入力内容を確認してください', 'Check what you entered');
const WHOLE_NUMBER = text('整数で入力してください', 'Enter a whole number');

// PostgreSQL stores neither NUL nor half of a surrogate pair, and XML takes no control character.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u{d800}-\u{dfff}]/gu;

/** Makes text from a file or another service fit `words(maxLength)`. */
export function fitWords(raw: string, maxLength: number): string {
  return raw.trim().slice(0, maxLength).replace(UNSTORABLE, '').trim();
}

/** Free text, trimmed, possibly empty. Add `.min(1)` to require it. */
export function words(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      typed => typed.search(UNSTORABLE) < 0,
      rule(text('使えない文字が含まれています', 'This contains a character that cannot be stored')),
    );
}

export const recordId = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);
export const taxYear = z.int().min(2000).max(2099);
export const yen = z.int().min(0).max(MAX_YEN);
export const positiveYen = z
  .int()
  .max(MAX_YEN)
  .refine(
    amount => amount > 0,
    rule(text('1円以上の金額を入力してください', 'Enter an amount greater than 0')),
  );
export const calendarDate = z
  .string()
  .refine(
    isRealDate,
    rule(text('2026/3/15 のように日付を入力してください', 'Enter a date such as 2026/3/15')),
  );
export const bothLanguages = z.object({ja: words(2000), en: words(2000)});

function reasonFor(issue: z.core.$ZodIssue): Text {
  switch (issue.code) {
    case 'custom':
      return issue.params?.reason ?? UNREADABLE;
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) {
        return issue.expected === 'boolean' ? CHOOSE : REQUIRED;
      }
      return ['int', 'number'].includes(issue.expected) ? WHOLE_NUMBER : UNREADABLE;
    case 'invalid_value':
      return CHOOSE;
    case 'too_small':
      return tooSmall(issue.origin, groupDigits(Number(issue.minimum)));
    case 'too_big':
      return tooBig(issue.origin, groupDigits(Number(issue.maximum)));
    default:
      return UNREADABLE;
  }
}

function tooSmall(origin: string, limit: string): Text {
  if (origin === 'string') {
    return REQUIRED;
  }
  return origin === 'array'
    ? text(`${limit}件以上必要です`, `Add at least ${limit}`)
    : text(`${limit}以上で入力してください`, `Enter ${limit} or more`);
}

function tooBig(origin: string, limit: string): Text {
  if (origin === 'string') {
    return text(`${limit}文字以内で入力してください`, `Use at most ${limit} characters`);
  }
  return origin === 'array'
    ? text(`${limit}件までです`, `At most ${limit} are allowed`)
    : text(`${limit}以下で入力してください`, `Enter ${limit} or less`);
}

type Checked<T> = {ok: true; value: T} | {ok: false; fields: FieldErrors};

export function check<T>(schema: z.ZodType<T>, input: unknown): Checked<T> {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) {
    return {ok: true, value: result.data};
  }
  const fields: Record<string, Text> = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.')] ??= reasonFor(issue);
  }
  return {ok: false, fields};
}

/** The parsed value, or a thrown `Refusal` that names each field at fault. */
export function parse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = check(schema, input);
  if (result.ok) {
    return result.value;
  }
  throw new Refusal('invalid', Object.values(result.fields)[0] ?? UNREADABLE, result.fields);
}
