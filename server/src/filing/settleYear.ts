import {standingOf, unsettledTaxes} from '@choba/core/submission/standing';
import {profileStore} from '../profiles/profileStore';
import {returnTable} from '../returns/stores';
import type {Services} from '../services';
import {putRecords, type Write} from '../sync/write';
import {loadFilingFacts} from './loadFiling';

/**
 * Brings a year into line with its submissions. The day that income tax was first filed keeps its
 * figures those of a return filed on time, and the year is locked once no tax is left to file.
 */
export async function settleYear(services: Services, write: Write, taxYear: number): Promise<void> {
  const before = await loadFilingFacts(services, write, taxYear);
  const {profile, record} = before.prepared;
  const first = standingOf(before, 'incomeTax').attempts.findLast(attempt => attempt.filedOn);
  const filedOn = first?.filedOn ?? null;

  if (profile.locked) {
    await putRecords(write, profileStore, [{...profile, locked: false}]);
  }
  if (record.filedOn !== filedOn) {
    await putRecords(write, returnTable, [{...record, filedOn}]);
  }
  // Read again, since that day can change the figures.
  if (unsettledTaxes(await loadFilingFacts(services, write, taxYear)).length === 0) {
    await putRecords(write, profileStore, [{...profile, locked: true}]);
  }
}
