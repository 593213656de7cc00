import {text} from '@choba/core/text';
import type {Screens} from '../../navigation/routes';
import {DeductionItemScreen} from './item/DeductionItemScreen';
import {SlipScreen} from './slip/SlipScreen';

export const deductionsScreens: Screens = {
  Slip: {title: text('源泉徴収票', 'Withholding slip'), component: SlipScreen},
  DeductionItem: {title: text('控除の明細', 'Deduction item'), component: DeductionItemScreen},
};
