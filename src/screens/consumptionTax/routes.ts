import type {Screens} from '../../navigation/routes';

export const consumptionTaxScreens: Screens = {};
