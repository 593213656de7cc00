import {medicinesAsBills} from '../../deductions/medicines';
import {formatYen, sumBy} from '../../money';
import type {DeductionItem} from '../../records/deductionItem';
import {medicalDeduction} from '../../tax/income/deductions/medical';
import {asWritten, text} from '../../text';
import type {Circumstances} from '../circumstances';
import {soFar} from '../facts/factsOf';
import {billOf, medicalItems} from '../facts/paymentFacts';
import {HEALTH_CHECK_NAMES} from '../inputs/amounts';
import type {Answers} from '../inputs/answers';
import {formDetail, itemDetail} from './details';
import {backedBy, type Question} from './question';

function passThreshold(items: DeductionItem[], year: Circumstances, earlier: Answers): boolean {
  const {total} = soFar(year, earlier).incomes;
  return medicalDeduction(items.map(billOf), total, year.rules).amountYen > 0;
}

/** The insurer's notice (医療費通知) never lists a payout, and no form has asked about its lines. */
function reimbursed(year: Circumstances): Question {
  const bills = medicalItems(year.items, {});
  const form = {name: 'allItems', topic: 'medical'} as const;
  const amountYen = sumBy(bills, bill => Math.min(bill.reimbursedYen, bill.amountYen));
  return {
    key: 'medicalReimbursed',
    ask: text(
      'その医療費について、保険金や給付金を受け取りましたか？',
      'Did insurance pay you for any of those costs?',
    ),
    help: text(
      '入院・手術の給付金、高額療養費、出産育児一時金などです。取り込んだ医療費通知には載っていないので、支払通知で確認します。',
      'Such as hospital or surgery benefits, a high-cost refund (高額療養費) or the childbirth lump sum. The imported notice omits them, so see the payment letter.',
    ),
    when: earlier =>
      bills.some(bill => bill.notice) && (amountYen > 0 || passThreshold(bills, year, earlier)),
    deliberate: true,
    ...backedBy(text('保険金などで戻った金額', 'Reimbursements'), {
      rows:
        amountYen > 0
          ? [{title: text('医療費から差し引く額', 'Taken off your costs'), amountYen, form}]
          : [],
      needed: text(
        '保険金などを受け取った医療費を開いて、その金額を入力してください',
        'Open the bill that was reimbursed, and enter the amount',
      ),
      add: {label: text('医療費を選んで入力する', 'Enter it on its bill'), form},
    }),
  };
}

function medicinesForTreatment(year: Circumstances): Question {
  const withMedicines = medicalItems(year.items, {medicinesForTreatment: true});
  return {
    key: 'medicinesForTreatment',
    ask: text(
      'その市販薬は、病気やけがの治療のために買いましたか？',
      'Did you buy those medicines to treat an illness or injury?',
    ),
    help: text(
      'かぜ薬や痛み止めなど、治療のための薬は医療費控除の医療費にも数えられます。予防のために買ったなら「いいえ」です。',
      'Medicines for treatment, such as cold remedies and painkillers, count as medical costs too. Answer no if they were for prevention.',
    ),
    when: earlier =>
      medicinesAsBills(year.items).length > 0 && passThreshold(withMedicines, year, earlier),
    deliberate: true,
  };
}

function healthCheck({taxYear, rules, items, record}: Circumstances): Question {
  const boughtYen = sumBy(items, item => (item.kind === 'selfMedication' ? item.amountYen : 0));
  const taken = record.healthCheck;
  const which = formDetail(
    {name: 'healthCheck'},
    text('受けた健康診断や予防接種を入力してください', 'Enter which health check you had'),
    taken ? [{title: HEALTH_CHECK_NAMES[taken.kind], note: asWritten(taken.issuer)}] : [],
  );
  return {
    key: 'healthCheck',
    ask: text(
      `${taxYear}年に健康診断や予防接種を受けましたか？`,
      `Did you have a health check or vaccination in ${taxYear}?`,
    ),
    help: text(
      '市販薬の控除を受ける条件です。勤務先の健診やがん検診も含みます。結果通知や領収書は5年間保管してください。',
      'Self-medication requires one. A workplace check or cancer screening counts. Keep its result or receipt for five years.',
    ),
    when: () => boughtYen > rules.selfMedication.thresholdYen,
    deliberate: true,
    detail: record.choices.medicalClaim === 'medical' ? undefined : which,
  };
}

export function healthQuestions(year: Circumstances): Question[] {
  const {rules} = year;
  const usual = formatYen(rules.medical.thresholdYen);
  const medicines = formatYen(rules.selfMedication.thresholdYen);
  return [
    {
      key: 'medical',
      ask: text('医療費が多くかかりましたか？', 'Did you have high medical costs?'),
      help: text(
        `家族の分と合わせて${usual}（所得が少ない方は所得の${rules.medical.thresholdPercent}%）を超えた分が対象です。領収書や「医療費のお知らせ」を見ます。`,
        `Your household’s costs count above ${usual}, or above ${rules.medical.thresholdPercent}% of a low income. See your receipts or your insurer’s notice.`,
      ),
      ...itemDetail(
        year,
        ['medical'],
        text('医療費', 'Medical costs'),
        text('医療費を追加', 'Add a medical bill'),
      ),
    },
    reimbursed(year),
    {
      key: 'selfMedication',
      ask: text(
        `対象の市販薬を${medicines}より多く買いましたか？`,
        `Did you spend over ${medicines} on qualifying medicines?`,
      ),
      help: text(
        'レシートに「セルフメディケーション税制対象」の印がある薬です。医療費控除とは、どちらか一方を選びます。',
        'The receipt marks them for the self-medication system. You claim either this or medical costs.',
      ),
      ...itemDetail(
        year,
        ['selfMedication'],
        text('市販薬の購入費', 'Self-medication'),
        text('市販薬を追加', 'Add a purchase'),
      ),
    },
    medicinesForTreatment(year),
    healthCheck(year),
  ];
}
