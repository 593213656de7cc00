import {daysBetween} from '../dates';
import {longDate} from '../dateWords';
import type {Figure} from '../figure';
import type {Finding} from '../finding';
import {nextOfBothTaxes, type NextStep} from '../return/nextStep';
import {balanceOf} from '../return/outline';
import type {PreparedReturn} from '../return/prepare';
import {awaitsFiler} from '../tax/consumption/findings/blockers';
import type {ConsumptionTax} from '../tax/consumption/prepare';
import {type Text, text} from '../text';
import {consumptionLine, type OutlookLine, residentLines} from './outlookLines';

/** The tax on the year so far, and what to do about it. */
export type Outlook = {
  taxYear: number;
  /** Null while so little is known that a figure would mislead. */
  incomeTax: (Figure & {refund: boolean; caveat?: Text}) | null;
  /** Null between sending and filing, when each tax has a status of its own. */
  standing: 'estimate' | 'forecast' | 'ready' | 'filed' | null;
  deadline: {date: Text; left?: Text; urgent: boolean};
  next: NextStep | null;
  lines: OutlookLine[];
  notices: Finding[];
};

const URGENT_DAYS = 14;

/** The findings that change whether someone must file at all. */
const NOTICE_IDS = [
  'mayNotNeedToFile',
  'consumptionTax:salesOverLimit',
  'consumptionTax:firstHalfOverLimit',
];

const WITHOUT_PAY = text(
  '源泉徴収票がまだないため、給与は入っていません',
  'This leaves out your pay until its slip is added',
);
const WITHOUT_RARE_CASE = text(
  '帳場が対応していないケースがあるため、実際の税額と違うことがあります',
  'The real figure may differ, since you have a case that Choba does not file',
);

function incomeTaxOf({computed, hasIncome, ready, findings}: PreparedReturn): Outlook['incomeTax'] {
  const payMissing = findings.some(({id}) => id === 'missing:employed');
  // Without the pay, the basic deduction swallows side income that will in fact be taxed.
  if (!(hasIncome || ready) || (payMissing && computed.tax.total.amountYen === 0)) {
    return null;
  }
  const rareCase = findings.find(({id}) => id.startsWith('unsupported:'));
  const refund = computed.tax.balance.amountYen < 0;
  return {
    ...balanceOf(computed),
    label: refund
      ? text('戻る所得税（還付）', 'Income tax refund')
      : text('納める所得税', 'Income tax to pay'),
    refund,
    caveat: payMissing ? WITHOUT_PAY : rareCase && WITHOUT_RARE_CASE,
  };
}

function standingOf(
  {profile, computed, ready}: PreparedReturn,
  consumptionTax: ConsumptionTax,
): Outlook['standing'] {
  if (profile.locked) {
    return 'filed';
  }
  if (computed.forecast) {
    return 'forecast';
  }
  return ready && !isUnfinished(consumptionTax) ? 'ready' : 'estimate';
}

function daysLeft(days: number): Text {
  if (days < 0) {
    return text('過ぎています', 'Passed');
  }
  return days === 0
    ? text('今日まで', 'Today')
    : text(`あと${days}日`, `${days} ${days === 1 ? 'day' : 'days'} left`);
}

function deadlineOf(prepared: PreparedReturn): Outlook['deadline'] {
  const {profile, record, today, deadline, computed} = prepared;
  if (record.filedOn) {
    const {ja, en} = longDate(record.filedOn);
    return {date: text(`所得税は${ja}に申告しました`, `Income tax filed on ${en}`), urgent: false};
  }
  const {ja, en} = longDate(deadline);
  const date = text(`申告期限 ${ja}`, `Due ${en}`);
  const days = daysBetween(today, deadline);
  const urgent = days < 0 ? computed.filingDuty.mustFile : days <= URGENT_DAYS;
  return profile.locked ? {date, urgent: false} : {date, left: daysLeft(days), urgent};
}

function isUnfinished({presumedLiable, findings}: ConsumptionTax): boolean {
  return presumedLiable && findings.some(awaitsFiler);
}

/** Home's other cards already ask for a first entry or slip, and lead to a return that was sent. */
function isOfferedAbove({place}: NextStep, prepared: PreparedReturn): boolean {
  const {profile, record, hasEntries, items} = prepared;
  switch (place.at) {
    case 'yearEnd':
      return !hasEntries;
    case 'deductions':
      return profile.mode === 'deductionsOnly' && items.length === 0;
    case 'filing':
      return profile.locked && record.filedOn !== null;
    default:
      return false;
  }
}

function nextOf(prepared: PreparedReturn, consumptionTax: ConsumptionTax): NextStep | null {
  const next = nextOfBothTaxes(prepared, consumptionTax);
  return next && isOfferedAbove(next, prepared) ? null : next;
}

/** `sent` says that a return for the year has gone out, whatever came of it. */
export function outlookOf(
  prepared: PreparedReturn,
  consumptionTax: ConsumptionTax,
  sent = false,
): Outlook {
  const standing = standingOf(prepared, consumptionTax);
  const incomeTax = incomeTaxOf(prepared);
  const findings = [
    ...(prepared.profile.locked ? [] : prepared.findings),
    ...consumptionTax.findings,
  ];
  return {
    taxYear: prepared.taxYear,
    incomeTax,
    standing: sent && standing === 'ready' ? null : standing,
    deadline: deadlineOf(prepared),
    next: nextOf(prepared, consumptionTax),
    lines: [
      consumptionLine(prepared, consumptionTax) ?? [],
      incomeTax ? residentLines(prepared) : [],
    ].flat(),
    notices: findings.filter(({id}) => NOTICE_IDS.includes(id)),
  };
}
