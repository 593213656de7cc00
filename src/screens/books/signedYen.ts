import {formatYen} from '@choba/core/money';

/** A change, with its plus or minus. */
export function signedYen(yen: number): string {
  return (yen > 0 ? '+' : '') + formatYen(yen);
}
