import {yearOf} from '../../dates';
import type {FixedAsset} from '../../records/asset';
import type {TaxProfile} from '../../records/profile';
import {Refusal} from '../../refusal';
import {text} from '../../text';
import {assetYear} from '../closing/register';

/** All that a year's figures take from an asset. Its name is not among them. */
function figuresIn(taxYear: number, asset: FixedAsset): unknown[] {
  const {accountId, costYen, acquiredOn, treatment, broughtIn, retirement} = asset;
  const sold = retirement?.how === 'sold' && yearOf(retirement.date) === taxYear;
  const sale = sold ? [retirement.date, retirement.priceYen] : [];
  const row = assetYear(asset, taxYear);
  return row
    ? [
        {...row, asset: null},
        [accountId, costYen, acquiredOn, treatment, broughtIn?.taxYear, broughtIn?.bookValueYen],
        row.retiredYen > 0 && retirement?.how,
        ...sale,
      ]
    : sale;
}

function effectOn(taxYear: number, assets: readonly FixedAsset[]): string {
  return assets
    .flatMap(asset => {
      const figures = figuresIn(taxYear, asset);
      return figures.length > 0 ? JSON.stringify([asset.id, figures]) : [];
    })
    .sort()
    .join();
}

/** An asset spans years, so it may change only in ways that leave the filed ones as they are. */
export function protectFiledYears(
  profiles: readonly TaxProfile[],
  before: readonly FixedAsset[],
  after: readonly FixedAsset[],
): void {
  const filed = profiles.find(
    ({locked, mode, taxYear}) =>
      locked && mode !== 'deductionsOnly' && effectOn(taxYear, before) !== effectOn(taxYear, after),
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
