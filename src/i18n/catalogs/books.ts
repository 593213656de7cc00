import {assetWords} from './books/assets';
import {receivableWords} from './books/receivables';
import {reportWords} from './books/reports';
import {yearEndWords} from './books/yearEnd';

export const booksWords = {...yearEndWords, ...assetWords, ...receivableWords, ...reportWords};
