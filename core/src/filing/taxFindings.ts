import {sortBy} from '../lists';
import type {Finding} from '../place';
import {blocking} from '../return/findings/finding';
import type {PreparedReturn} from '../return/prepare';
import type {ConsumptionTax} from '../tax/consumption/prepare';
import {text} from '../text';
import {etaxFindings} from './etaxFindings';
import {offeredTaxes} from './printouts';
import {partySpellings} from './spellingFindings';

/** What the income tax return finds that stops the consumption tax return as well. */
const SHARED = [
  'toReview',
  'missing:filer',
  'missing:taxOffice',
  'missing:eTaxId',
  'missing:myNumber',
];

const NOT_DUE = blocking(
  'consumptionTax:notDue',
  text(
    'この年分は消費税の申告の対象ではありません',
    'No consumption tax return is due for this year',
  ),
  {at: 'consumptionTax'},
);
const NO_ACCOUNT = blocking(
  'missing:refundAccount',
  text(
    '消費税の還付金を受け取る口座を入力してください',
    'Enter the account for your consumption tax refund',
  ),
  {at: 'wizard', step: 'details'},
);

export function isBlocking({severity}: Finding): boolean {
  return severity === 'blocking';
}

const blockingFirst = (findings: Finding[]) =>
  sortBy(findings, finding => (isBlocking(finding) ? 0 : 1));

/** All that stands between the income tax return and its e-Tax data. */
export function incomeTaxFindings(prepared: PreparedReturn): Finding[] {
  return blockingFirst([...prepared.findings, ...etaxFindings(prepared, 'incomeTax')]);
}

/** To pay, or refunded if negative. */
export function consumptionBalanceYen({chosen}: ConsumptionTax): number {
  return chosen?.settlement.payable.amountYen ?? 0;
}

/** The same for consumption tax, which shares the books and the filer's details with it. */
export function consumptionTaxFindings(prepared: PreparedReturn, tax: ConsumptionTax): Finding[] {
  const offered = offeredTaxes(prepared.profile).includes('consumptionTax');
  if (!offered || (!tax.filing && !tax.findings.some(isBlocking))) {
    return [NOT_DUE, ...tax.findings];
  }
  return blockingFirst([
    ...prepared.findings.filter(({id}) => SHARED.includes(id)),
    ...prepared.books.findings.filter(isBlocking),
    ...tax.findings,
    ...(consumptionBalanceYen(tax) < 0 && !prepared.record.refundAccount ? [NO_ACCOUNT] : []),
    ...etaxFindings(prepared, 'consumptionTax'),
    ...(tax.filing?.refundStatement ? partySpellings(prepared) : []),
  ]);
}
