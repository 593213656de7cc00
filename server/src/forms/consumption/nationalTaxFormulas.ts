import {floorTo} from '@choba/core/money';
import {notBelowZero} from '../etax/sums';
import type {Formula} from '../numberedLines';

const inHundreds = (yen: number): number => floorTo(notBelowZero(yen), 100);

/** Lines ② to ⑨, which 第一表, 付表1-3 and 付表4-3 number alike. */
export const NATIONAL_TAX_FORMULAS: readonly Formula[] = [
  [7, [4, 5, 6]],
  [8, [7], [2, 3], notBelowZero],
  [9, [2, 3], [7], inHundreds],
];
