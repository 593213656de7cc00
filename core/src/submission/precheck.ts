import {yearOf} from '../dates';
import {isEtaxOnly} from '../filing/etaxFindings';
import type {TaxKind} from '../filing/printouts';
import {taxFindings} from '../filing/taxFindings';
import {blocking, type Finding, warning} from '../finding';
import {groupDigits} from '../money';
import {isScanKind} from '../records/document';
import {YEAR_LOCKED} from '../records/profile';
import type {SubmissionWay} from '../records/submission';
import type {PreparedReturn} from '../return/prepare';
import {awaitsFiler} from '../tax/consumption/findings/blockers';
import {text} from '../text';
import {type FilingFacts, type Standing, standingOf} from './standing';

type Filing = FilingFacts & Standing & {way: SubmissionWay};
type Check = (filing: Filing) => Finding | Finding[] | false | null | undefined;

export const UNDER_WAY = text(
  'この申告は送信中です。結果が出るまでお待ちください',
  'This return is being submitted. Wait for the result',
);
export const TOO_LATE_TO_CORRECT = text(
  '申告期限を過ぎたため、出し直しはできません。訂正は「更正の請求」か「修正申告」になります。国税庁の「確定申告書等作成コーナー」か税務署で手続きしてください。',
  'The deadline has passed, so this return can no longer be replaced. Correct it by a claim (更正の請求) or an amendment (修正申告), on the National Tax Agency’s return site or at your tax office.',
);

function counted(count: number, one: string, many: string): string {
  return `${groupDigits(count)} ${count === 1 ? one : many}`;
}

const alreadySent: Check = ({underWay, filed, correctable, prepared}) => {
  if (underWay) {
    return blocking('underWay', UNDER_WAY);
  }
  if (filed && !correctable) {
    return blocking('tooLateToCorrect', TOO_LATE_TO_CORRECT);
  }
  return prepared.profile.locked && blocking('locked', YEAR_LOCKED);
};

const MAY_HAVE_ARRIVED = text(
  '前回の送信結果がまだ分かりません。二重提出を防ぐため、分かるまで帳場からは送信しません。e-Taxのメッセージボックスを確認して、「ほかの方法で提出する」に進んでください',
  'The result of your last attempt is still unknown. So that it is not filed twice, Choba sends nothing until it is known. Look in your e-Tax message box, then use “File another way”',
);

/** The other ways stay open, so that a silent gateway cannot cost anyone the deadline. */
const mayHaveArrived: Check = ({unconfirmed, way}) =>
  way === 'gateway' && unconfirmed && blocking('unconfirmed', MAY_HAVE_ARRIVED);

const yearNotOver: Check = ({prepared: {taxYear, today, computed}}) => {
  const message = text(
    `${taxYear}年分は、${taxYear + 1}年になってから提出できます`,
    `A return for ${taxYear} can be filed once that year has ended`,
  );
  return !computed.forecast && yearOf(today) <= taxYear && blocking('yearNotOver', message);
};

const unsyncedChanges: Check = ({unsynced}) => {
  const message = text(
    `サーバーに届いていない変更が${groupDigits(unsynced)}件あります`,
    `${counted(unsynced, 'change is', 'changes are')} not synced yet`,
  );
  return unsynced > 0 && blocking('unsynced', message, {at: 'sync'});
};

/** A receipt belongs to the year of its date, whichever year was open when it was scanned. */
const scanDrafts: Check = ({drafts, prepared}) => {
  const {length} = drafts.filter(
    ({kind, date, taxYear}) =>
      isScanKind(kind) && (date ? yearOf(date) : taxYear) === prepared.taxYear,
  );
  const message = text(
    `スキャンしたまま確認していない書類が${groupDigits(length)}件あります`,
    `${counted(length, 'scan is', 'scans are')} waiting for review`,
  );
  return length > 0 && blocking('scanDrafts', message, {at: 'review'});
};

const undecidedPairs: Check = ({countedTwice}) => countedTwice;

const paperDrafts: Check = ({drafts, prepared, tax}) => {
  const {length} = drafts.filter(
    ({kind, taxYear}) => !isScanKind(kind) && taxYear === prepared.taxYear,
  );
  const message = text(
    `「控除」に、確認していない書類が${groupDigits(length)}件あります`,
    `${counted(length, 'paper is', 'papers are')} waiting to be checked in Deductions`,
  );
  return tax === 'incomeTax' && length > 0 && blocking('paperDrafts', message, {at: 'deductions'});
};

/** Whether Choba's own e-Tax data is what gets sent. */
export function sendsEtaxData(way: SubmissionWay): boolean {
  return way === 'gateway' || way === 'file';
}

/** The blue deduction depends on how income tax is filed, so its figures suit one way only. */
export function suitsWay({filingWay}: PreparedReturn, tax: TaxKind, way: SubmissionWay): boolean {
  return tax === 'consumptionTax' || (filingWay === 'paper') === (way === 'paper');
}

/** For e-Tax data, `etaxFindings` says the same. */
const otherWayChosen: Check = ({prepared, tax, way}) =>
  !sendsEtaxData(way) &&
  !suitsWay(prepared, tax, way) &&
  blocking(
    'otherWayChosen',
    text(
      '申告書は別の提出方法で計算されています。先に提出方法を変えてください',
      'This return is worked out for another way of filing. Change how you file first',
    ),
    {at: 'wizard', step: 'details'},
  );

/** On paper and on the agency's site, the filer gives these there. */
const GIVEN_BY_HAND = ['missing:eTaxId', 'missing:myNumber'];

const ofTheReturn: Check = filing => {
  const findings = taxFindings(filing, filing.tax);
  return sendsEtaxData(filing.way)
    ? findings
    : findings.filter(finding => !isEtaxOnly(finding) && !GIVEN_BY_HAND.includes(finding.id));
};

/** The year would otherwise be locked with a return that is due and was never offered. */
const overlookedLiability: Check = ({prepared, consumption, tax}) => {
  const found = consumption.findings.find(awaitsFiler);
  const {mode, consumptionTaxLiable} = prepared.profile;
  const overlooked = tax === 'incomeTax' && mode !== 'deductionsOnly' && !consumptionTaxLiable;
  return overlooked && found && warning(found.id, found.message, found.fix);
};

const CHECKS = [
  alreadySent,
  mayHaveArrived,
  yearNotOver,
  unsyncedChanges,
  scanDrafts,
  undecidedPairs,
  paperDrafts,
  otherWayChosen,
  ofTheReturn,
  overlookedLiability,
];

/** What stops one tax from being filed that way, and then what is worth a second look. */
export function precheck(facts: FilingFacts, tax: TaxKind, way: SubmissionWay): Finding[] {
  const filing = {...facts, ...standingOf(facts, tax), way};
  return CHECKS.flatMap(check => check(filing) || []);
}
