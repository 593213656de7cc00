import {yearStore} from '../profiles/yearStore';

export const slipStore = yearStore('slips', 'withholding_slips');
export const returnStore = yearStore('returns', 'tax_returns');
