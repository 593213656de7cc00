import {Refusal} from '../../refusal';
import {text} from '../../text';
import {check, CHOOSE} from '../../validation';
import {completeMemberSchema, type FamilyMember, NO_INCOME} from '../inputs/familyMember';

export type MemberForm = Omit<FamilyMember, 'income'> & {
  hadIncome: boolean | null;
  income: Record<keyof typeof NO_INCOME, number | null>;
};

const NO_AMOUNT = text('いずれかの金額を入力してください', 'Enter at least one of these amounts');

export function memberFormOf(member: FamilyMember): MemberForm {
  const {payYen, pensionYen, otherYen} = member.income ?? NO_INCOME;
  return {
    ...member,
    hadIncome: member.income && payYen + pensionYen + otherYen > 0,
    income: {payYen: payYen || null, pensionYen: pensionYen || null, otherYen: otherYen || null},
  };
}

/** Throws a `Refusal` that names each field at fault. */
export function readMemberForm({hadIncome, income: typed, ...person}: MemberForm): FamilyMember {
  const income = hadIncome
    ? {payYen: typed.payYen ?? 0, pensionYen: typed.pensionYen ?? 0, otherYen: typed.otherYen ?? 0}
    : NO_INCOME;
  const checked = check(completeMemberSchema, {...person, income, presumedAge: null});
  const faults = {
    ...(!checked.ok && checked.fields),
    ...(hadIncome === null && {hadIncome: CHOOSE}),
    ...(hadIncome && Object.values(income).every(yen => yen === 0) && {'income.payYen': NO_AMOUNT}),
  };
  const [first] = Object.values(faults);
  if (first || !checked.ok) {
    throw new Refusal('invalid', first ?? CHOOSE, faults);
  }
  return checked.value;
}
