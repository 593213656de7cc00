import {z} from 'zod';
import type {Text} from '../../text';
import {rule} from '../../validation';

export const SEPARATORS = /[\s\-ー−‐–—―()〒]+/g;

/** A number that is a name, not an amount. It may be typed full-width, and with spaces or hyphens. */
export function digits(pattern: RegExp, reason: Text): z.ZodString {
  return z
    .string()
    .overwrite(typed => typed.normalize('NFKC').replace(SEPARATORS, ''))
    .refine(plain => pattern.test(plain), rule(reason));
}
