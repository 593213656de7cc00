import {blocking, type Finding, warning} from '../../finding';
import type {Place} from '../../place';
import {text} from '../../text';
import {FILER_ID} from '../myNumber';
import type {WorkedReturn} from '../worked';

const DETAILS: Place = {at: 'wizard', step: 'details'};

export function missingDetails({particulars, computed, filingWay}: WorkedReturn): Finding[] {
  const {filer, taxOffice, refundAccount} = particulars;
  const missing = (what: string, ja: string, en: string) =>
    blocking(`missing:${what}`, text(ja, en), DETAILS);
  if (computed.forecast) {
    return [];
  }
  if (!filer) {
    return [
      missing(
        'filer',
        '住所や生年月日などを入力してください',
        'Enter your address and other details',
      ),
    ];
  }
  return [
    !taxOffice && missing('taxOffice', '提出先の税務署を選んでください', 'Choose your tax office'),
    filingWay === 'eFiling' &&
      !filer.eTaxId &&
      missing('eTaxId', 'e-Taxの利用者識別番号を入力してください', 'Enter your e-Tax user ID'),
    computed.tax.balance.amountYen < 0 &&
      !refundAccount &&
      missing(
        'refundAccount',
        '還付金を受け取る口座を入力してください',
        'Enter the account for your refund',
      ),
  ].filter(finding => !!finding);
}

/** On paper they can be written in by hand. A relative's is asked for, but is not a reason to refuse. */
export function missingNumbers({numberHolders, computed, filingWay}: WorkedReturn): Finding[] {
  const wanted = computed.forecast || filingWay === 'paper' ? [] : numberHolders;
  const missing = wanted.filter(({held}) => !held);
  const fix: Place = {at: 'myNumbers'};
  if (missing.some(({id}) => id === FILER_ID)) {
    const message = text('あなたのマイナンバーを入力してください', 'Enter your My Number');
    return [blocking('missing:myNumber', message, fix)];
  }
  return missing.map(({id, name: {ja, en}}) =>
    warning(
      `myNumber:${id}`,
      text(`${ja}さんのマイナンバーが未入力です`, `The My Number of ${en} is missing`),
      fix,
    ),
  );
}
