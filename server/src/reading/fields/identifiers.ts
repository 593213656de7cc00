import {isRegistrationNumber} from '@choba/core/registrationNumber';
import type {Picked, Transcript} from './picked';

const REGISTRATION_LABEL = /登.{0,2}[番号]|登録|録番|事業者|適格|インボイス|regist/i;
/** The letters that are misread for each digit, from 0 up. */
const LOOK_ALIKES = ['OoDCQU', 'Il', 'Z', '', '', 'S', 'G', '', 'B'];
const AMONG_DIGITS = new RegExp(`(?<=[T\\d])[${LOOK_ALIKES.join('')}]+(?=\\d)`, 'g');

type Run = {digits: string; hasT: boolean};

/** The long runs of digits that follow a T or the number's label. A barcode has neither. */
function runsIn(rows: Transcript): Run[] {
  return rows.flatMap((row, n) => {
    const above = rows[n - 1] ?? '';
    const isLabelled =
      REGISTRATION_LABEL.test(row) || (REGISTRATION_LABEL.test(above) && !/\d{4}/.test(above));
    const text = row
      .replace(/[ .,ー一-]|(?<=T)[:\t]|(?<=T\d{1,11})\t/g, '')
      .replace(AMONG_DIGITS, letters =>
        Array.from(letters, letter => LOOK_ALIKES.findIndex(alike => alike.includes(letter))).join(
          '',
        ),
      );
    return Array.from(text.matchAll(/((?<![A-Z])T)?(\d{11,})/g), ([, t, digits = '']) => ({
      digits,
      hasT: Boolean(t),
    })).filter(({hasT, digits}) => isLabelled || (hasT && digits.length <= 14));
  });
}

function valid(candidates: string[]): string[] {
  return [...new Set(candidates.map(digits => `T${digits}`))].filter(isRegistrationNumber);
}

/** The T is often read as 1 or 7. */
function withoutT({digits, hasT}: Run): string {
  return hasT ? digits : digits.replace(/^[17]/, '');
}

/** The recogniser's usual slip is to miscount a run of one digit, as in 0001. */
function recounted(digits: string): string[] {
  return Array.from(digits.matchAll(/(\d)\1+/g)).flatMap(({1: digit, index}) => [
    digits.slice(0, index) + digit + digits.slice(index),
    digits.slice(0, index) + digits.slice(index + 1),
  ]);
}

/** Only a number that passes its check digit. A paper that shows none is sure to have none. */
export function pickRegistrationNumber(transcripts: readonly Transcript[]): Picked<string> {
  const runs = transcripts.flatMap(runsIn);
  const [exact] = valid(runs.map(withoutT));
  if (exact) {
    return {value: exact, sure: true};
  }
  const [cut] = valid(
    runs.flatMap(run => [run.digits, withoutT(run)].map(digits => digits.slice(0, 13))),
  );
  const [mended, another] = valid(runs.map(withoutT).flatMap(recounted));
  const isAbsent = !runs.length && !transcripts.flat().some(row => row.includes('登録番号'));
  return {value: cut ?? (another ? null : mended) ?? null, sure: isAbsent};
}

export const PHONE =
  /(?<![\d-])\(?0\d{1,4} ?[-()]{1,2} ?\d{1,4} ?[-)]{1,2} ?\d{3,4}(?![\d-])|(?<=(?:TEL|電話)[ :.\t]{0,3})0\d{9,10}(?!\d)/i;

/** The first telephone number, in digits. It tells a shop's receipts apart when its logo cannot. */
export function pickPhone(rows: Transcript): string | null {
  const numbers = rows
    .filter(row => /TEL|電話/i.test(row) || !/FAX|番号|No/i.test(row))
    .map(row => PHONE.exec(row)?.[0].replace(/\D/g, '') ?? '');
  return numbers.find(digits => /^0[1-9]\d{8}$|^0[5789]0\d{8}$/.test(digits)) ?? null;
}
