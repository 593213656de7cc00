import {monthOf} from '../../dates';
import {shortDate} from '../../dateWords';
import {countedItems} from '../../deductions/counted';
import {FROM_BOOKS, joinImportKey, subjectOf} from '../../deductions/importKey';
import {SCHEME_NAMES} from '../../deductions/itemNames';
import type {Figure} from '../../figure';
import {type Finding, warning} from '../../finding';
import {plainWording, wordingPattern} from '../../imports/wording';
import {formatYen, MAX_YEN} from '../../money';
import {
  type DeductionItem,
  deductionItemSchema,
  MUTUAL_AID_SCHEMES,
  type Scheme,
} from '../../records/deductionItem';
import type {WithholdingSlip} from '../../records/slip';
import {total} from '../../tax/income/explain';
import {type Text, text} from '../../text';
import {atQuestion, entered, labelled} from '../facts/figures';
import type {BookedPayment, BookedPayments, Paid} from './bookedPayments';

/**
 * A total in the journal that belongs on the return and is not there. Wording is only evidence, so
 * nothing counts until the filer accepts it.
 */
export type Offer = {id: Paid; figure: Figure; caution: Text} & (
  | {question: 'prepaid'}
  | {
      question: 'socialInsurance' | 'mutualAid';
      item: DeductionItem;
      /** The item that holds a total accepted before the journal changed. */
      outdatedId?: string;
    }
);

/** What the year's return holds already. */
type Claimed = {
  taxYear: number;
  items: readonly DeductionItem[];
  slips: readonly WithholdingSlip[];
  prepaidYen: number;
};

const CAUTIONS = {
  socialInsurance: text(
    '証明書やお知らせの金額と違うときは、そちらを入力してください。',
    'If your certificate or notice gives another amount, enter that instead.',
  ),
  mutualAid: text(
    '対象は、あなた自身の掛金だけです。証明書の金額と違うときは、そちらを入力してください。',
    'Only your own plan counts. If the certificate gives another amount, enter that instead.',
  ),
  adjusted: text(
    '年末調整で申告した分なら、計算済みなので入れないでください。',
    'Leave it out if you declared it at your year-end adjustment, which is already counted.',
  ),
  prepaid: text(
    '通知書の第1期と第2期の合計と違うときは、通知書の金額を入力してください。',
    'If the notice’s two instalments come to another amount, enter that instead.',
  ),
};

const PREPAYMENT = wordingPattern(/予定|ヨテイ/);
/** A year's notice comes in June, so what is paid before that is an earlier year's. */
const NOTICE_MONTH = 6;
const FIRST_INSTALMENT_MONTH = 7;

function totalOf({ja, en}: Text, payments: readonly BookedPayment[]): Figure {
  return total(
    {label: text(`帳簿にある${ja}`, `${en} in your journal`)},
    payments.map(({entry: {id, date, description, counterparty}, amountYen}) =>
      entered(labelled(description || counterparty, shortDate(date)), amountYen, {at: 'entry', id}),
    ),
  );
}

/** A bank calls both kinds 申告所得税. Prepayments are the two equal ones from July (所得税法 第104条). */
function instalmentsAmong(payments: readonly BookedPayment[]): BookedPayment[] {
  const paid = payments.filter(
    ({amountYen, entry}) => amountYen > 0 && monthOf(entry.date) >= NOTICE_MONTH,
  );
  const late = paid.filter(({entry}) => monthOf(entry.date) >= FIRST_INSTALMENT_MONTH);
  return late.length === 2 && late[0]?.amountYen === late[1]?.amountYen
    ? late
    : paid.filter(({entry}) => PREPAYMENT.test(plainWording(entry.description)));
}

function prepaidOffer(payments: readonly BookedPayment[], {prepaidYen}: Claimed): Offer | null {
  const figure = totalOf(text('予定納税', 'Prepaid tax'), instalmentsAmong(payments));
  return prepaidYen === 0 && figure.amountYen > 0 && figure.amountYen % 100 === 0
    ? {id: 'incomeTax', question: 'prepaid', figure, caution: CAUTIONS.prepaid}
    : null;
}

function premiumOffer(
  scheme: Scheme,
  payments: readonly BookedPayment[],
  {taxYear, items, slips}: Claimed,
): Offer | null {
  const kind = MUTUAL_AID_SCHEMES.some(each => each === scheme) ? 'mutualAid' : 'socialInsurance';
  const figure = totalOf(SCHEME_NAMES[scheme], payments);
  const {amountYen} = figure;
  // The key keeps the total that was accepted, so that an amount corrected since is left alone.
  const importKey = joinImportKey(FROM_BOOKS, `${scheme}${amountYen}`);
  if (amountYen <= 0 || amountYen > MAX_YEN || items.some(each => each.importKey === importKey)) {
    return null;
  }
  const item = deductionItemSchema.parse({
    ...{id: importKey, taxYear, kind, scheme, amountYen, importKey},
    payee: SCHEME_NAMES[scheme].ja,
    source: 'manual',
  });
  const earlier = items.find(
    each => each.scheme === scheme && subjectOf(each.importKey) === FROM_BOOKS,
  );
  const others = items.filter(each => each.kind === kind && each !== earlier);
  const counted = countedItems([...others, item], slips, '').find(({id}) => id === item.id);
  const mayBeOnSlip = kind === 'socialInsurance' && slips.some(slip => slip.yearEndAdjusted);
  const caution = CAUTIONS[mayBeOnSlip ? 'adjusted' : kind];
  return counted?.amountYen === amountYen
    ? {id: scheme, question: kind, figure, caution, item, outdatedId: earlier?.id}
    : null;
}

/** Nothing is offered of which a certificate, a slip or a typed amount holds any part. */
export function offersOf(booked: BookedPayments, claimed: Claimed): Offer[] {
  return [...booked].flatMap(
    ([paid, payments]) =>
      (paid === 'incomeTax'
        ? prepaidOffer(payments, claimed)
        : premiumOffer(paid, payments, claimed)) ?? [],
  );
}

/** For someone who answered before the entries came in. */
export function reminderOf({id, question, figure: {label, amountYen}}: Offer): Finding {
  const amount = formatYen(amountYen);
  const message = text(
    `${label.ja} ${amount}が、申告に反映されていません`,
    `${label.en} comes to ${amount}, which your return does not show`,
  );
  return warning(`offer:${id}`, message, atQuestion(question));
}
