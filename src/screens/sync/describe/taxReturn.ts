import {longDate} from '@choba/core/dateWords';
import {
  alike,
  asYear,
  fields,
  inDigits,
  inPercent,
  inYen,
  joined,
  listOf,
  NOT_ENTERED,
  oneOf,
  UNANSWERED,
  written,
  yesNo,
} from '@choba/core/describe/telling';
import type {ReturnChoices, TaxReturn} from '@choba/core/records/taxReturn';
import {CHOICE_TITLES, creditName, OPTION_NAMES} from '@choba/core/return/choices';
import {
  type CasualtyDetails,
  HEALTH_CHECK_NAMES,
  type HealthCheck,
  type HousingLoanDetails,
  INCOME_NAMES,
  MISC_SOURCE_NAMES,
  type TypedIncome,
} from '@choba/core/return/inputs/amounts';
import type {Answers} from '@choba/core/return/inputs/answers';
import {type FamilyMember, nameOf, RELATION_NAMES} from '@choba/core/return/inputs/familyMember';
import {
  type FilerDetails,
  PAYMENT_METHOD_NAMES,
  type RefundAccount,
} from '@choba/core/return/inputs/filer';
import type {Text} from '@choba/core/text';
import {commonWords as common} from '../../../i18n/catalogs/common';
import {returnWords as form} from '../../../i18n/catalogs/return';
import {fieldWords as own} from '../../../i18n/catalogs/sync/fields';
import type {Kind} from './kind';

const member = fields<FamilyMember>({
  id: null,
  name: [form.name, written],
  relation: [form.relation, oneOf(RELATION_NAMES), NOT_ENTERED],
  birthDate: [form.birthDate, longDate, NOT_ENTERED],
  presumedAge: [own.presumedAge, inDigits],
  income: [
    own.theirIncome,
    fields<NonNullable<FamilyMember['income']>>({
      payYen: [form.payYen, inYen],
      pensionYen: [form.pensionYen, inYen],
      otherYen: [form.otherYen, inYen],
    }),
    NOT_ENTERED,
  ],
  disability: [form.disability, degree => form[`disability_${degree}`]],
  home: [form.home, home => (home === 'withFamily' ? form.withFamily : form[`home_${home}`])],
  address: [form.theirAddress, written],
  abroadGround: [own.abroadGround, ground => form[`ground_${ground}`]],
  claimedByOther: [form.claimedByOther, yesNo],
  diedOn: [own.diedOn, longDate],
});

const income = fields<TypedIncome>({
  id: null,
  kind: [form.incomeSource, oneOf(INCOME_NAMES)],
  payer: [form.payer, written],
  payerAddress: [own.payerAddress, written],
  category: [own.incomeCategory, written],
  grossYen: [form.grossYen, inYen],
  expensesYen: [form.expensesYen, inYen],
  withheldYen: [form.withheldYen, inYen],
  socialInsuranceYen: [form.socialInsuranceYen, inYen],
  residentWithheldYen: [form.residentWithheldYen, inYen],
  miscSource: [own.miscSource, oneOf(MISC_SOURCE_NAMES)],
});

const casualty = fields<CasualtyDetails>({
  cause: [form.cause, written],
  date: [form.lossDate, longDate],
  property: [form.property, written],
  lossYen: [form.lossYen, inYen],
  reimbursedYen: [form.reimbursedYen, inYen],
  disasterSpendingYen: [form.disasterSpendingYen, inYen],
});

const healthCheck = fields<HealthCheck>({
  kind: [form.healthCheckKind, oneOf(HEALTH_CHECK_NAMES)],
  issuer: [form.issuer, written],
});

const housingLoan = fields<HousingLoanDetails>({
  movedInDate: [form.movedIn, longDate],
  balanceYen: [form.loanBalance, inYen],
  costYen: [form.homeCost, inYen],
  condition: [form.condition, oneOf({new: form.conditionNew, used: form.conditionUsed})],
  grade: [form.grade, grade => form[`grade_${grade}`]],
  purchase: [form.purchase, purchase => form[`purchase_${purchase}`]],
  smallHome: [form.smallHome, yesNo],
  youngHousehold: [form.youngHousehold, yesNo],
  earlyPermit: [form.earlyPermit, yesNo],
  debtPercent: [form.debtPercent, inPercent],
  livingPercent: [form.livingPercent, inPercent],
  buildingPriceYen: [form.buildingPrice, inYen],
});

const filer = fields<FilerDetails>({
  kana: [form.kana, written],
  birthDate: [form.birthDate, longDate],
  postcode: [form.postcode, written],
  address: [form.address, written],
  newYearAddress: [own.newYearAddress, written],
  phone: [form.phone, written],
  occupation: [form.occupation, written],
  tradeName: [form.tradeName, written],
  businessAddress: [form.businessAddress, written],
  householder: [form.householder, written],
  relationToHouseholder: [form.relationToHouseholder, written],
  eTaxId: [form.eTaxId, written],
});

const choices = fields<ReturnChoices>({
  medicalClaim: [CHOICE_TITLES.medicalClaim, claim => OPTION_NAMES[claim], own.asRecommended],
  giftsAsCredit: [CHOICE_TITLES.giftsAsCredit, creditName, own.asRecommended],
  filingWay: [CHOICE_TITLES.filingWay, way => OPTION_NAMES[way], own.asRecommended],
});

const losses = listOf<NonNullable<TaxReturn['losses']>[number]>(
  ({year}) => asYear(year),
  ({amountYen}) => inYen(amountYen),
);

function refundAccount(account: RefundAccount): Text {
  switch (account.kind) {
    case 'bank':
      return joined([
        written(account.bankName),
        written(account.branchName),
        form[`type_${account.accountType}`],
        written(account.number),
      ]);
    case 'postBank':
      return joined([form.account_postBank, written(account.symbol), written(account.number)]);
    case 'registered':
      return own.registeredAccount;
  }
}

const details = fields<Omit<TaxReturn, 'answers' | 'choices'>>({
  id: null,
  taxYear: [common.taxYear, asYear],
  incomes: [own.incomes, listOf(({payer}) => written(payer), income)],
  prepaidYen: [own.prepaidTax, inYen],
  losses: [own.losses, losses, NOT_ENTERED],
  spouse: [form.spouse, member, NOT_ENTERED],
  relatives: [form.relative, listOf<FamilyMember>(nameOf, member), NOT_ENTERED],
  healthCheck: [own.healthCheck, healthCheck, NOT_ENTERED],
  housingLoan: [own.housingLoan, housingLoan, NOT_ENTERED],
  casualty: [own.casualty, casualty],
  filer: [form.aboutYou, filer, NOT_ENTERED],
  refundAccount: [form.refundAccount, refundAccount, NOT_ENTERED],
  paymentMethod: [form.paymentMethod, oneOf(PAYMENT_METHOD_NAMES), NOT_ENTERED],
  filedOn: [own.filedOn, longDate, own.notFiled],
});

export const returns: Kind<TaxReturn> = {
  heading: ({taxYear}) => ({kind: own.returnAnswers, when: asYear(taxYear)}),
  parts(record, names) {
    const questions = names.questions(record.taxYear);
    const answers = fields<Answers>(
      alike(questions, key => [questions[key], yesNo, UNANSWERED] as const),
    );
    return [
      // Some questions have the same key as the details that back them.
      ...answers(record.answers).map(part => ({...part, key: `answers.${part.key}`})),
      ...choices(record.choices),
      ...details(record),
    ];
  },
};
