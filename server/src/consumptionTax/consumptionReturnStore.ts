import {yearStore} from '../profiles/yearStore';

export const consumptionReturnStore = yearStore('consumptionReturns', 'consumption_returns');
