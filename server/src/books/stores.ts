import {protectFiledYears} from '@choba/core/books/assets/filedYears';
import {type Account, chartOf, isCarried} from '@choba/core/books/chart';
import type {FixedAsset} from '@choba/core/records/asset';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {accountStore} from '../journal/accountStore';
import {profileStore} from '../profiles/profileStore';
import {yearStore} from '../profiles/yearStore';
import {forgetUnneededNumbers} from '../returns/myNumbers';
import {tableStore} from '../sync/tableStore';
import type {RecordStore, Write} from '../sync/write';

const assets = tableStore('assets', 'fixed_assets');
const yearEnds = yearStore('yearEnds', 'year_ends');

async function protectLockedYears(
  write: Write,
  ids: readonly string[],
  next: readonly FixedAsset[],
): Promise<void> {
  protectFiledYears(await profileStore.list(write), await assets.read(write, ids), next);
}

export const assetStore: RecordStore<'assets'> = {
  ...assets,
  async upsert(write, records) {
    await protectLockedYears(
      write,
      records.map(asset => asset.id),
      records,
    );
    await assets.upsert(write, records);
  },
  async erase(write, ids) {
    await protectLockedYears(write, ids, []);
    await assets.erase(write, ids);
  },
};

export const yearEndStore: RecordStore<'yearEnds'> = {
  ...yearEnds,
  async upsert(write, records) {
    const {accounts} = chartOf(await accountStore.list(write));
    const allAre = (rows: readonly {accountId: string}[], suits: (account: Account) => boolean) =>
      rows.every(row => accounts.some(account => account.id === row.accountId && suits(account)));
    for (const {openingBalances, businessShares} of records) {
      if (!allAre(openingBalances ?? [], isCarried)) {
        throw refuseField(
          'openingBalances',
          text('資産か負債の科目を選んでください', 'Choose an asset or liability account'),
        );
      }
      if (!allAre(businessShares, ({kind}) => kind === 'expense')) {
        throw refuseField(
          'businessShares',
          text('経費の科目を選んでください', 'Choose an expense account'),
        );
      }
    }
    await yearEnds.upsert(write, records);
    await forgetUnneededNumbers(write);
  },
};
