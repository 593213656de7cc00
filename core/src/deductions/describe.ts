import {isoDate} from '../dates';
import {monthName, shortDate} from '../dateWords';
import {sortBy} from '../lists';
import {formatYen} from '../money';
import type {DeductionItem} from '../records/deductionItem';
import type {WithholdingSlip} from '../records/slip';
import {asWritten, type Text, text} from '../text';
import {DONATION_KIND_NAMES, KIND_NAMES, SCHEME_NAMES} from './itemNames';
import {dateOf} from './likeness';
import {type SlipOrItem, topicOf} from './topics';

/** A slip or an item as one row of a list. */
type Description = {name: Text; details: Text[]};

function describeSlip(slip: WithholdingSlip): Description {
  const withheld = formatYen(slip.withheldTaxYen);
  return {
    name: asWritten(slip.payer),
    details: [
      slip.yearEndAdjusted
        ? text('年末調整済み', 'Adjusted')
        : text('年末調整なし', 'Not adjusted'),
      text(`税額 ${withheld}`, `${withheld} withheld`),
    ],
  };
}

function describeItem(item: DeductionItem): Description {
  const date = dateOf(item);
  const reimbursed = formatYen(item.reimbursedYen);
  const details = [
    date && shortDate(date),
    item.notice?.month && monthName(item.notice.month),
    item.patient && asWritten(item.patient),
    item.medicines && asWritten(item.medicines),
    item.donationKind && DONATION_KIND_NAMES[item.donationKind],
    topicOf(item.kind) === 'premiums' && !item.scheme && KIND_NAMES[item.kind],
    item.reimbursedYen && text(`保険金など ${reimbursed}`, `${reimbursed} reimbursed`),
  ];
  return {
    name: item.scheme ? SCHEME_NAMES[item.scheme] : asWritten(item.payee),
    details: details.flatMap(detail => detail || []),
  };
}

export function describeRecord(record: SlipOrItem): Description {
  return 'payer' in record ? describeSlip(record) : describeItem(record);
}

function orderKey(record: SlipOrItem): string {
  if ('payer' in record) {
    return record.payer;
  }
  const date = dateOf(record) ?? isoDate(record.taxYear, record.notice?.month ?? 12, 31);
  return `${date} ${record.payee} ${record.id}`;
}

export function latestFirst<R extends SlipOrItem>(records: readonly R[]): R[] {
  return sortBy(records, orderKey).reverse();
}
