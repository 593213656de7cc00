import type {Mode} from '../../records/profile';
import {WAYS_TO_BE_PAID, WAYS_TO_PAY} from '../shortcuts';
import {blankForm, type EntryForm} from './form';

export type Preset = 'unpaidSale' | 'unpaidCost' | 'familyWages';

/** The form for an entry that a year-end step asks for, with what the step knows filled in. */
export function presetForm(preset: Preset, mode: Mode): EntryForm {
  const form = blankForm(mode);
  switch (preset) {
    case 'unpaidSale':
      return {
        ...form,
        shortcut: 'income',
        income: {...form.income, receivedInId: WAYS_TO_BE_PAID.unpaid},
      };
    case 'unpaidCost':
      return {...form, expense: {...form.expense, paidFromId: WAYS_TO_PAY.unpaid}};
    case 'familyWages':
      return {...form, expense: {...form.expense, accountId: 'familyWages'}};
  }
}
