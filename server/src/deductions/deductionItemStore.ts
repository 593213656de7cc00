import {yearStore} from '../profiles/yearStore';

export const deductionItemStore = yearStore('deductionItems', 'deduction_items');
