import {text} from '@choba/core/text';
import type {Screens} from '../../navigation/routes';
import {ConsumptionTaxScreen} from './ConsumptionTaxScreen';

export const consumptionTaxScreens: Screens = {
  ConsumptionTax: {title: text('消費税', 'Consumption tax'), component: ConsumptionTaxScreen},
};
