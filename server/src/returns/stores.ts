import type {TaxReturn} from '@choba/core/records/taxReturn';
import {yearStore} from '../profiles/yearStore';
import type {RecordStore, Scope} from '../sync/write';
import {forgetUnneededNumbers} from './myNumbers';

export const slipStore = yearStore('slips', 'withholding_slips');

/** The rows as they are given. Only filing writes through this. */
export const returnTable = yearStore('returns', 'tax_returns');

async function wasRestored({sql, userId}: Scope): Promise<boolean> {
  const found = await sql.rows(`SELECT FROM users WHERE id = $1 AND version_gaps <> '[]'`, [
    userId,
  ]);
  return found.length > 0;
}

/**
 * The day of filing decides the blue deduction, so a device's stale copy must not move it. The
 * exception is a day that a restore from backup lost, which only a device still knows.
 */
async function withDayOfFiling(scope: Scope, record: TaxReturn): Promise<TaxReturn> {
  const [held] = await returnTable.read(scope, [record.id]);
  const recalled = !held?.filedOn && record.filedOn && (await wasRestored(scope));
  return recalled ? record : {...record, filedOn: held?.filedOn ?? null};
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
