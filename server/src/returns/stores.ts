import type {TaxReturn} from '@choba/core/records/taxReturn';
import {yearStore} from '../profiles/yearStore';
import type {RecordStore, Scope} from '../sync/write';
import {forgetUnneededNumbers} from './myNumbers';

export const slipStore = yearStore('slips', 'withholding_slips');

/** The rows as they are given. Only filing writes through this. */
export const returnTable = yearStore('returns', 'tax_returns');

/** The day of filing decides the blue deduction, so a device's stale copy must not move it. */
async function withDayOfFiling(scope: Scope, record: TaxReturn): Promise<TaxReturn> {
  const [held] = await returnTable.read(scope, [record.id]);
  return {...record, filedOn: held?.filedOn ?? null};
}

export const returnStore: RecordStore<'returns'> = {
  ...returnTable,
  async upsert(write, records) {
    for (const record of records) {
      await returnTable.upsert(write, [await withDayOfFiling(write, record)]);
    }
    await forgetUnneededNumbers(write);
  },
};
