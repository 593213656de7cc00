import {YEAR_LOCKED} from '@choba/core/records/profile';
import {Refusal} from '@choba/core/refusal';
import {tableStore} from '../sync/tableStore';
import type {RecordStore} from '../sync/write';

const table = tableStore('profiles', 'tax_profiles');

export const profileStore: RecordStore<'profiles'> = {
  ...table,
  async upsert(write, profiles) {
    const stayingLocked = profiles.filter(profile => profile.locked).map(profile => profile.id);
    if ((await table.read(write, stayingLocked)).some(held => held.locked)) {
      throw new Refusal('invalid', YEAR_LOCKED);
    }
    await table.upsert(write, profiles);
  },
};
