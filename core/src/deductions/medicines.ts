import type {DeductionItem} from '../records/deductionItem';
import {comparables, samePayment, takeMatch} from './likeness';

/**
 * The self-medication purchases as medical bills, which medicines bought for treatment also are
 * (所得税法施行令 第207条). One that the user has entered both ways is left out.
 */
export function medicinesAsBills(items: readonly DeductionItem[]): DeductionItem[] {
  const purchases = items
    .filter(item => item.kind === 'selfMedication')
    .map((item): DeductionItem => ({...item, kind: 'medical', medicalKind: 'medicine'}));
  const amounts = new Set(purchases.map(item => item.amountYen));
  const entered = comparables(
    items.filter(item => !item.notice && !item.countSeparately && amounts.has(item.amountYen)),
    '',
  );
  return comparables(purchases, '')
    .filter(purchase => !takeMatch(entered, bill => samePayment(bill, purchase)))
    .map(({item}) => item);
}
