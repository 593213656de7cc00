import {yearStore} from '../profiles/yearStore';
import {tableStore} from '../sync/tableStore';

export const assetStore = tableStore('assets', 'fixed_assets');
export const yearEndStore = yearStore('yearEnds', 'year_ends');
