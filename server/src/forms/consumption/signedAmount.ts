import type {Figure} from '@choba/core/figure';
import {groupDigits} from '@choba/core/money';
import {entry} from '../pdf/cells';
import type {Part} from '../pdf/sheet';

export type Amount = Pick<Figure, 'amountYen'>;

/** These forms ask for a minus sign where the income tax forms have △. */
export function signedAmount(yen: number, evenZero: boolean = false): Part {
  const digits = `${yen < 0 ? '-' : ''}${groupDigits(Math.abs(yen))}`;
  return entry((yen !== 0 || evenZero) && digits, {size: 10, align: 'right', pad: 4});
}
