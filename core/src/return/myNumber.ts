import {z} from 'zod';
import {text} from '../text';
import {recordId, rule} from '../validation';
import {digits} from './inputs/digits';

/** The filer's id among those whose My Number the return needs. */
export const FILER_ID = 'filer';
/** Begins the id of a family worker whom only the year-end steps name. */
export const WORKER_ID_PREFIX = 'worker-';

/** 検査用数字 of the first eleven digits (平成26年総務省令第85号 第5条). */
export function checkDigitOf(body: string): number {
  const weights = [6, 5, 4, 3, 2, 7, 6, 5, 4, 3, 2];
  const rest = weights.reduce((sum, weight, n) => sum + weight * Number(body[n]), 0) % 11;
  return rest <= 1 ? 0 : 11 - rest;
}

const myNumber = digits(
  /^\d{12}$/,
  text('12桁の数字で入力してください', 'Enter the 12 digits'),
).refine(
  typed => checkDigitOf(typed) === Number(typed[11]),
  rule(
    text(
      'この番号は正しくありません。マイナンバーカードと見比べてください',
      'This is not a valid My Number. Compare it with the card',
    ),
  ),
);

/** What is posted to `myNumbersPath`, by each person's id. Those left out keep their number. */
export const myNumbersSchema = z.object({numbers: z.record(recordId, myNumber)});

export const MASKED_NUMBERS_PATH = '/my-numbers';

/** What both routes answer: the last four digits of each number held, by id. */
export type MaskedNumbers = {numbers: Record<string, string>};

export function myNumbersPath(taxYear: number): string {
  return `/returns/${taxYear}/my-numbers`;
}

export function maskMyNumber(number: string): string {
  return `**** **** ${number.slice(-4)}`;
}
