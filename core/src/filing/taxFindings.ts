import {blocking, type Finding, isBlocking, warning} from '../finding';
import {sortBy} from '../lists';
import type {PreparedReturn} from '../return/prepare';
import type {ConsumptionTax} from '../tax/consumption/prepare';
import {text} from '../text';
import {etaxFindings, isEtaxOnly} from './etaxFindings';
import {offeredTaxes, type TaxKind} from './printouts';
import {partySpellings} from './spellingFindings';

/** A year's two returns. */
export type PreparedTaxes = {prepared: PreparedReturn; consumption: ConsumptionTax};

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
const EXPORT_DETAILS = warning(
  'consumptionTax:exportDetails',
  text(
    '還付申告に関する明細書の「所轄税関」「主な金融機関」「主な通関業者」は空欄になります。還付額には影響しません。紙で出すときは手書きし、e-Taxでは税務署からの問い合わせに答えられるようにしておいてください',
    'The refund schedule leaves the customs office, bank and customs broker for your exports empty, which changes no figure. On paper, fill them in by hand. With e-Tax, be ready for the tax office to ask',
  ),
);

const blockingFirst = (findings: Finding[]) =>
  sortBy(findings, finding => (isBlocking(finding) ? 0 : 1));

function incomeTaxFindings(prepared: PreparedReturn): Finding[] {
  return blockingFirst([...prepared.findings, ...etaxFindings(prepared, 'incomeTax')]);
}

function consumptionBalanceYen({chosen}: ConsumptionTax): number {
  return chosen?.settlement.payable.amountYen ?? 0;
}

/** It shares the books and the filer's details with income tax. */
function consumptionTaxFindings(prepared: PreparedReturn, tax: ConsumptionTax): Finding[] {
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
    ...(tax.filing?.refundStatement?.reasons.exports ? [EXPORT_DETAILS] : []),
  ]);
}

/** All that stands between one tax's return and its e-Tax data, the blocking findings first. */
export function taxFindings({prepared, consumption}: PreparedTaxes, tax: TaxKind): Finding[] {
  return tax === 'incomeTax'
    ? incomeTaxFindings(prepared)
    : consumptionTaxFindings(prepared, consumption);
}

/** Whether its PDFs are marked 下書き. */
export function isUnfinished(taxes: PreparedTaxes, tax: TaxKind): boolean {
  return taxFindings(taxes, tax).some(finding => isBlocking(finding) && !isEtaxOnly(finding));
}

/** To pay, or refunded if negative. */
export function taxBalanceYen({prepared, consumption}: PreparedTaxes, tax: TaxKind): number {
  return tax === 'incomeTax'
    ? prepared.computed.tax.balance.amountYen
    : consumptionBalanceYen(consumption);
}
