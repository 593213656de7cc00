import {nameKey} from '../../deductions/likeness';
import {blocking} from '../../finding';
import {groupBy} from '../../lists';
import {formatYen, groupDigits} from '../../money';
import {searchKey, text} from '../../text';
import {atQuestion} from '../facts/figures';
import {booksIncome} from '../papers';
import {SECTION_TITLES} from '../sections';
import type {Check} from './check';

/** Above this the minimum tax on very high incomes may apply, from 2025 (租税特別措置法 第41条の19). */
const MINIMUM_TAX = {fromYear: 2025, incomeYen: 330_000_000};

const toReview: Check = ({entriesToReview}) => {
  const count = groupDigits(entriesToReview);
  const message = text(
    `未確認の仕訳が${count}件あります。確認するまで申告には入りません`,
    entriesToReview === 1
      ? '1 entry is waiting for review'
      : `${count} entries are waiting for review`,
  );
  return entriesToReview > 0 && blocking('toReview', message, {at: 'review'});
};

const unanswered: Check = ({steps}) => {
  const open = steps.filter(step => step.answer === undefined);
  return Array.from(
    groupBy(open, step => step.section),
    ([section, {length}]) => {
      const {ja, en} = SECTION_TITLES[section];
      const message = text(
        `「${ja}」に未回答の質問が${length}問あります`,
        `${length} ${length === 1 ? 'question is' : 'questions are'} unanswered in “${en}”`,
      );
      return blocking(`unanswered:${section}`, message, {at: 'wizard', step: section});
    },
  );
};

/** Where Choba cannot file at all, there is no point in asking for the amounts. */
const byAnswer: Check = ({steps}) =>
  steps.flatMap(({key, gap, blocked}) => {
    if (blocked) {
      return blocking(`unsupported:${key}`, blocked.reason, atQuestion(key));
    }
    return gap ? blocking(`missing:${key}`, gap, atQuestion(key)) : [];
  });

const entriesOutsideMode: Check = ({profile, hasEntries}) =>
  profile.mode === 'deductionsOnly' &&
  hasEntries &&
  blocking(
    'entriesOutsideMode',
    text(
      '帳簿に収入や経費があります。見込みには副業として含めています。申告するには、モードを「かんたん副業」か「事業」に変えるか、その仕訳を削除してください。',
      'Your journal holds income or costs, which the estimate counts as side work. To file, switch to Easy Side Job or Business, or delete those entries.',
    ),
    {at: 'profile'},
  );

const statementWithoutBooks: Check = ({answers, record}) =>
  answers.sideReceiptsLarge &&
  record.incomes.some(income => income.kind === 'sideWork') &&
  blocking(
    'sideStatement',
    text(
      'この副業には収支内訳書が必要ですが、合計額の入力だけでは作れません。「かんたん副業」モードで帳簿に記録するか、国税庁の「確定申告書等作成コーナー」で申告してください。',
      'This side work needs an income and expense statement, which totals alone cannot fill. Record it in the journal in Easy Side Job mode, or file on the National Tax Agency’s return site.',
    ),
    atQuestion('sideWork'),
  );

const enteredTwice: Check = ({particulars: {family}}) => {
  const named = [family.spouse, ...family.relatives].flatMap(each => (each?.name ? each : []));
  const twice = [...groupBy(named, each => searchKey(each.name) + each.birthDate).values()];
  const name = twice.find(same => same.length > 1)?.[0]?.name;
  const message = text(`${name}さんが2回入力されています`, `${name} is entered twice`);
  return name !== undefined && blocking('enteredTwice', message, atQuestion('dependants'));
};

const slipTwice: Check = ({slips}) => {
  const alike = groupBy(
    slips,
    slip => `${nameKey(slip.payer)} ${slip.grossPayYen} ${slip.withheldTaxYen}`,
  );
  return [...alike.values()].flatMap(([, ...copies]) =>
    copies.map(({id, payer}) => {
      const message = text(
        `${payer}の同じ源泉徴収票が2回入力されています。片方を削除してください`,
        `The same slip from ${payer} is entered twice. Delete one`,
      );
      return blocking(`slipTwice:${id}`, message, {at: 'slip', id});
    }),
  );
};

/** An imported journal can bring a 専従者控除 of its own, without the people that the return names. */
const familyDeductionDiffers: Check = ({books, computed}) => {
  const booked = formatYen(books.figures.familyDeduction.amountYen);
  const earned = formatYen(computed.incomes.familyWorkerDeduction.amountYen);
  const message = text(
    `専従者控除は帳簿では${booked}ですが、家族従業員の入力から計算すると${earned}です。どちらかを直してください`,
    `The family worker deduction is ${booked} in the books, but the family workers entered earn ${earned}. Correct one of them`,
  );
  return booked !== earned && blocking('familyDeduction', message, {at: 'yearEnd', step: 'family'});
};

const veryHighIncome: Check = ({taxYear, computed}) =>
  taxYear >= MINIMUM_TAX.fromYear &&
  computed.incomes.total.amountYen > MINIMUM_TAX.incomeYen &&
  blocking(
    'minimumTax',
    text(
      `所得が${formatYen(MINIMUM_TAX.incomeYen)}を超える場合の特例には対応していません。税理士か税務署にご相談ください。`,
      `Choba does not apply the minimum tax on income over ${formatYen(MINIMUM_TAX.incomeYen)}. Ask a tax accountant or your tax office.`,
    ),
  );

const fromBooks: Check = worked => (booksIncome(worked) ? worked.books.findings : []);

/** The questions already ask for the family's birth dates, and a forecast asks for no details. */
const fromComputation: Check = ({computed}) =>
  computed.findings.filter(({id}) =>
    id === 'incomeTax:birthDate:filer' ? !computed.forecast : !id.startsWith('incomeTax:birthDate'),
  );

export const BLOCKERS: readonly Check[] = [
  toReview,
  entriesOutsideMode,
  fromBooks,
  familyDeductionDiffers,
  unanswered,
  byAnswer,
  enteredTwice,
  slipTwice,
  statementWithoutBooks,
  veryHighIncome,
  fromComputation,
];
