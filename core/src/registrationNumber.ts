import {z} from 'zod';
import {text} from './text';
import {rule} from './validation';

/**
 * Whether this is a qualified invoice issuer's number (登録番号): T and 13 digits, the first of
 * which checks the rest (法人番号の指定等に関する省令 第2条). It may still not be registered.
 */
export function isRegistrationNumber(number: string): boolean {
  if (!/^T\d{13}$/.test(number)) {
    return false;
  }
  const [checkDigit, ...digits] = Array.from(number.slice(1), Number);
  const sum = digits.reduce((total, digit, index) => total + digit * (index % 2 ? 1 : 2), 0);
  return checkDigit === 9 - (sum % 9);
}

/** Reads a number as people type it: in either width or case, with hyphens, or without the T. */
export function parseRegistrationNumber(typed: string): string | null {
  const number = typed
    .normalize('NFKC')
    .replace(/[\sー−‐-]/g, '')
    .replace(/^t?/i, 'T');
  return isRegistrationNumber(number) ? number : null;
}

export const registrationNumber = z
  .string()
  .refine(
    isRegistrationNumber,
    rule(
      text(
        '登録番号（Tと13桁の数字）を確認してください',
        'Check the registration number: T and 13 digits',
      ),
    ),
  );
