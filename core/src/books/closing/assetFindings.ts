import {yearOf} from '../../dates';
import {blocking, type Finding} from '../../finding';
import {formatYen, sumBy} from '../../money';
import type {Place} from '../../place';
import {
  asDepreciable,
  ASSET_ACCOUNTS,
  type AssetAccount,
  type FixedAsset,
} from '../../records/asset';
import {smallAssetCapYen, smallAssetsOverCap, treatmentProblem} from '../../tax/depreciation';
import {asWritten, headed, type Text, text} from '../../text';
import {periodOf} from '../books';
import {BUILT_IN_ACCOUNTS} from '../builtInAccounts';
import {closingIn} from '../statements/trialBalance';
import type {AdjustedYear} from './adjustYear';

const REGISTER: Place = {at: 'yearEnd', step: 'assets'};

/** 譲渡所得の特別控除額 (所得税法 第33条第4項): gains up to this bear no tax. */
const TAX_FREE_GAINS_YEN = 500_000;

function blockedBy(kind: string, {id, name}: FixedAsset, reason: Text): Finding {
  return blocking(`${kind}:${id}`, headed(asWritten(name), reason), {at: 'asset', id});
}

export function overCapReason(monthsInBusiness: number): Text {
  const cap = formatYen(smallAssetCapYen(monthsInBusiness));
  return text(
    `少額減価償却資産の特例は年${cap}までです。別の方法を選んでください`,
    `Small-asset write-offs are limited to ${cap} this year. Choose another method`,
  );
}

function unlawfulWriteOffs({register, profile, yearEnd}: AdjustedYear): Finding[] {
  const {months} = periodOf(yearEnd);
  const writeOffs = register
    .filter(row => row.asset.treatment === 'smallAsset' && row.amountYen > 0)
    .map(row => row.asset);
  const overCap = smallAssetsOverCap(writeOffs, months);
  return writeOffs.flatMap(asset => {
    const problem =
      treatmentProblem('smallAsset', asDepreciable(asset, 'smallAsset'), profile.returnType) ??
      (overCap.includes(asset) && overCapReason(months));
    return problem ? blockedBy('writeOff', asset, problem) : [];
  });
}

/** Then the purchase is either missing from the balance sheet, or expensed twice. */
function lacksPurchase({register, balances, taxYear}: AdjustedYear, role: AssetAccount): boolean {
  const boughtYen = sumBy(register, ({asset}) =>
    asset.accountId === role && !asset.broughtIn && yearOf(asset.acquiredOn) === taxYear
      ? asset.costYen
      : 0,
  );
  return boughtYen > sumBy(balances, row => (row.role === role ? row.debitYen : 0));
}

function registerDiffers(year: AdjustedYear): Finding[] {
  const {register, balances} = year;
  return ASSET_ACCOUNTS.flatMap((role): Finding[] => {
    const bookedYen = closingIn(balances, role);
    const listedYen = sumBy(register, row => (row.asset.accountId === role ? row.closingYen : 0));
    const {name} = BUILT_IN_ACCOUNTS[role];
    const gap = formatYen(Math.abs(bookedYen - listedYen));
    const message =
      bookedYen > listedYen
        ? text(
            `${name.ja}のうち${gap}が固定資産台帳にありません。登録するまで経費になりません`,
            `${gap} of ${name.en} is not in the register of fixed assets, and is not expensed until it is`,
          )
        : text(
            `固定資産台帳の${name.ja}が帳簿より${gap}多くなっています。購入の記録もれや、経費との二重計上がないか確認してください`,
            `The register holds ${gap} more ${name.en} than the books. Check that the purchase is booked, and not as an expense too`,
          );
    const severity = bookedYen < listedYen && lacksPurchase(year, role) ? 'blocking' : 'warning';
    return bookedYen === listedYen
      ? []
      : [{id: `register:${role}`, severity, message, fix: REGISTER}];
  });
}

function depreciationDiffers({register, balances}: AdjustedYear): Finding[] {
  const booked = formatYen(closingIn(balances, 'depreciation'));
  const listed = formatYen(sumBy(register, row => row.expenseYen));
  const message = text(
    `仕訳にある減価償却費${booked}を使っていますが、固定資産台帳の計算では${listed}です。決算書の内訳が合うようにどちらかを直してください`,
    `The journal's own depreciation of ${booked} is used, but the register works out ${listed}. Correct one so that the statement agrees with itself`,
  );
  return booked === listed
    ? []
    : [{id: 'depreciationDiffers', severity: 'blocking', message, fix: REGISTER}];
}

/** Choba computes no 譲渡所得, so a sale that may bear tax stops the filing. */
function taxableSales({register, taxYear}: AdjustedYear, assets: readonly FixedAsset[]): Finding[] {
  const sold = assets.filter(
    ({retirement}) => retirement?.how === 'sold' && yearOf(retirement.date) === taxYear,
  );
  const capital = sold.filter(asset => asset.treatment !== 'pooled');
  const gainsYen = sumBy(capital, asset => {
    const bookValueYen = register.find(row => row.asset === asset)?.retiredYen ?? 0;
    return (asset.retirement?.priceYen ?? 0) - bookValueYen;
  });
  const unsupported = text(
    'この売却は譲渡所得の申告が必要です。帳場は譲渡所得に対応していないため、国税庁の確定申告書等作成コーナーで申告してください',
    "This sale must be declared as a capital gain, which Choba does not cover. File on the tax agency's own site",
  );
  const pooled = text(
    '一括償却資産の売却代金は事業の収入です。雑収入に記録したか確認してください',
    'The price of a pooled asset is business income. Check that it is booked as other income',
  );
  return sold.flatMap((asset): Finding[] => {
    if (asset.treatment === 'pooled') {
      return [{...blockedBy('sale', asset, pooled), severity: 'warning'}];
    }
    const isBuilding = asDepreciable(asset, 'straight').nature === 'building';
    return isBuilding || gainsYen > TAX_FREE_GAINS_YEN
      ? [blockedBy('sale', asset, unsupported)]
      : [];
  });
}

export function assetFindings(year: AdjustedYear, assets: readonly FixedAsset[]): Finding[] {
  return [
    ...unlawfulWriteOffs(year),
    ...taxableSales(year, assets),
    ...depreciationDiffers(year),
    ...registerDiffers(year),
  ];
}
