import {isDeepStrictEqual} from 'node:util';
import {type Account, chartOf, isCarried} from '@choba/core/books/chart';
import {assetYear} from '@choba/core/books/closing/register';
import {yearOf} from '@choba/core/dates';
import type {FixedAsset} from '@choba/core/records/asset';
import {Refusal, refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {accountStore} from '../journal/accountStore';
import {profileStore} from '../profiles/profileStore';
import {yearStore} from '../profiles/yearStore';
import {tableStore} from '../sync/tableStore';
import type {RecordStore, Write} from '../sync/write';

const assets = tableStore('assets', 'fixed_assets');
const yearEnds = yearStore('yearEnds', 'year_ends');

/** All that a year's figures take from an asset. Its name is not among them. */
function effectOn(taxYear: number, asset: FixedAsset | undefined): unknown {
  const row = asset && assetYear(asset, taxYear);
  const {retirement} = asset ?? {};
  const sale =
    retirement?.how === 'sold' && yearOf(retirement.date) === taxYear ? retirement : null;
  if (!row) {
    return sale;
  }
  const {accountId, costYen, acquiredOn, treatment, broughtIn} = row.asset;
  const how = row.retiredYen > 0 && retirement?.how;
  return {...row, asset: {accountId, costYen, acquiredOn, treatment, broughtIn, how, sale}};
}

/** An asset spans years, so it may change only in ways that leave the filed ones as they are. */
async function protectLockedYears(
  write: Write,
  ids: readonly string[],
  next: readonly FixedAsset[],
): Promise<void> {
  const held = await assets.read(write, ids);
  const alters = (taxYear: number) =>
    ids.some(id => {
      const [before, after] = [held, next].map(list =>
        effectOn(
          taxYear,
          list.find(asset => asset.id === id),
        ),
      );
      return !isDeepStrictEqual(before, after);
    });
  const filed = (await profileStore.list(write)).find(
    ({locked, mode, taxYear}) => locked && mode !== 'deductionsOnly' && alters(taxYear),
  );
  if (filed) {
    throw new Refusal(
      'invalid',
      text(
        `この変更は申告済みの${filed.taxYear}年分の数字を変えてしまいます。変更するには${filed.taxYear}年分のロックを解除してください`,
        `This would change the figures of ${filed.taxYear}, which is filed and locked. Unlock that year to make the change`,
      ),
    );
  }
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
  },
};
