import {yearStore} from '../profiles/yearStore';
import type {RecordStore} from '../sync/write';
import {forgetUnneededNumbers} from './myNumbers';

export const slipStore = yearStore('slips', 'withholding_slips');

const returns = yearStore('returns', 'tax_returns');

export const returnStore: RecordStore<'returns'> = {
  ...returns,
  async upsert(write, records) {
    await returns.upsert(write, records);
    await forgetUnneededNumbers(write);
  },
};
