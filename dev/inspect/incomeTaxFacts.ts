import type {Figure} from '@choba/core/figure';
import {
  type Activity,
  CREDITABLE_GIFTS,
  type Disability,
  type Filer,
  type IncomeTaxFacts,
  type Payment,
  type Relative,
} from '@choba/core/tax/income/facts';
import {text} from '@choba/core/text';

type Totals = {revenue?: number; expenses?: number};

type CasePerson = {
  birthDate?: string;
  salary?: number;
  income?: number;
  disability?: Disability;
  cohabitingParent?: boolean;
  nonResident?: boolean;
};

/** A return as a case file states it: bare totals, where a missing one means none. */
export type ReturnInputs = {
  birthDate?: string;
  self?: {
    disability?: Disability;
    widow?: boolean;
    singleParent?: boolean | 'mother' | 'father';
    workingStudent?: boolean;
  };
  spouse?: CasePerson;
  relatives?: CasePerson[];
  salary?: number;
  pension?: number;
  dividends?: number;
  business?: Totals;
  realEstate?: Totals;
  miscWork?: Totals;
  miscOther?: Totals;
  occasional?: Totals;
  blueTier?: number;
  lossBroughtForward?: number;
  socialInsurance?: number;
  mutualAid?: number;
  life?: Partial<
    Record<'newGeneral' | 'oldGeneral' | 'care' | 'newAnnuity' | 'oldAnnuity', number>
  >;
  earthquake?: {earthquake?: number; oldLongTerm?: number; sameContract?: boolean};
  medical?: {paid?: number; reimbursed?: number}[];
  selfMedication?: number;
  casualty?: {loss?: number; reimbursed?: number; disasterSpending?: number};
  donations?: {
    asDeduction?: number;
    publicInterestCredit?: number;
    npoCredit?: number;
    politicalCredit?: number;
  };
  furusato?: number;
  designatedCity?: boolean;
  housingLoanCredit?: number;
  withheld?: number;
  prepaid?: number;
};

export function given(amountYen: number | undefined): Figure {
  return {label: text('入力額', 'Amount given'), amountYen: amountYen ?? 0};
}

export function payment(grossYen: number | undefined, withheldYen?: number): Payment {
  return {payer: 'Payer', gross: given(grossYen), withheld: given(withheldYen)};
}

function activity(totals: Totals | undefined): Activity | undefined {
  return totals && {revenue: given(totals.revenue), expenses: given(totals.expenses)};
}

function relative(person: CasePerson): Relative {
  return {
    name: 'Relative',
    birthDate: person.birthDate,
    pay: given(person.salary),
    otherIncome: given(person.income),
    disability: person.disability,
    parentAtHome: person.cohabitingParent,
    abroad: person.nonResident,
  };
}

function filer({birthDate, self}: ReturnInputs): Filer {
  const parent = self?.singleParent === 'father' ? 'singleFather' : 'singleMother';
  const widow = self?.widow ? 'widow' : undefined;
  return {
    birthDate,
    // The higher amount for living together is never given for the filer's own disability.
    disability: self?.disability === 'specialCohabiting' ? 'special' : self?.disability,
    unmarried: self?.singleParent ? parent : widow,
    student: self?.workingStudent,
  };
}

function payments(inputs: ReturnInputs): Partial<IncomeTaxFacts> {
  const {life, earthquake, casualty, donations} = inputs;
  const quake = {
    earthquake: given(earthquake?.earthquake),
    oldLongTerm: given(earthquake?.oldLongTerm),
  };
  return {
    premiums: {
      socialInsurance: given(inputs.socialInsurance),
      mutualAid: given(inputs.mutualAid),
      ...Object.fromEntries(Object.entries(life ?? {}).map(([kind, yen]) => [kind, given(yen)])),
      ...(earthquake?.sameContract ? {} : quake),
    },
    combinedQuakeContract: earthquake?.sameContract ? quake : undefined,
    medicalBills: inputs.medical?.map(bill => ({
      paid: given(bill.paid),
      reimbursedYen: bill.reimbursed ?? 0,
    })),
    selfMedication: [{paid: given(inputs.selfMedication), reimbursedYen: 0}],
    casualty: casualty && {
      loss: given(casualty.loss),
      reimbursed: given(casualty.reimbursed),
      disasterSpending: given(casualty.disasterSpending),
    },
    gifts: {
      hometown: given(inputs.furusato),
      other: given(donations?.asDeduction),
      publicInterest: given(donations?.publicInterestCredit),
      npo: given(donations?.npoCredit),
      political: given(donations?.politicalCredit),
    },
    giftsAsCredit: CREDITABLE_GIFTS,
  };
}

export function factsOf(taxYear: number, inputs: ReturnInputs): IncomeTaxFacts {
  return {
    ...payments(inputs),
    taxYear,
    filer: filer(inputs),
    spouse: inputs.spouse && relative(inputs.spouse),
    relatives: inputs.relatives?.map(relative),
    // A case gives one total withheld, whoever withheld it.
    pay: [{...payment(inputs.salary, inputs.withheld), yearEndAdjusted: true}],
    pensions: [payment(inputs.pension)],
    dividends: [payment(inputs.dividends)],
    business: activity(inputs.business),
    rental: activity(inputs.realEstate),
    sideWork: activity(inputs.miscWork),
    otherMisc: activity(inputs.miscOther),
    occasional: activity(inputs.occasional),
    blueTier: inputs.blueTier ? given(inputs.blueTier) : undefined,
    lossesBroughtForward: [{year: taxYear - 1, amount: given(inputs.lossBroughtForward)}],
    housingLoan: {from: 'slip', credit: given(inputs.housingLoanCredit)},
    prepaid: given(inputs.prepaid),
    designatedCity: inputs.designatedCity,
  };
}
