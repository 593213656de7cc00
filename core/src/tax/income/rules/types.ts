import type {TaxYear} from '../../../taxYears';
import type {Heading} from '../explain';
import type {CreditableGift, Disability, Filer} from '../facts';
import type {Bands, Formula} from './bands';

/** With `stepYen`, pay is first rounded down to that unit, as 所得税法 別表第五 does. */
export type PayFormula = Formula & {stepYen?: number};

/** For a filer in each of the three bands of `spouseFilerBands`. */
type ByFilerBand = readonly [number, number, number];

export type DependantClass = 'general' | 'age19to22' | 'elderly' | 'parentAtHome';

/** 人的控除. Income tax, resident tax and the gap between the two each have one such table. */
export type Allowances = {
  basic: Bands<number>;
  spouse: ByFilerBand;
  elderlySpouse: ByFilerBand;
  /** By the spouse's income. */
  specialSpouse: Bands<ByFilerBand>;
  dependant: Record<DependantClass, number>;
  /** By the relative's income. */
  specificRelative: Bands<number>;
  disability: Record<Disability, number>;
  unmarried: Record<NonNullable<Filer['unmarried']>, number>;
  student: number;
};

/** `classCapYen` limits new and old policies of one class taken together. */
export type NewPolicyScale = {scale: Bands<Formula>; classCapYen: number};

export type InsuranceRules = {
  newPolicy: NewPolicyScale;
  /** Replaces `newPolicy` in the general class for a filer with a dependant under 23. */
  raisedGeneral: NewPolicyScale | null;
  oldPolicy: Bands<Formula>;
  lifeCapYen: number;
  earthquake: Bands<Formula>;
  oldLongTerm: Bands<Formula>;
  earthquakeCapYen: number;
};

type BlueTiers = {
  /** Double entry, filed on time. "Records" are qualifying electronic ones, with their notice. */
  eFiledWithRecordsYen: number;
  eFiledYen: number;
  paperWithRecordsYen: number;
  paperYen: number;
  /** Late, or without double entry. */
  lowestYen: number;
  /** Simple books earn nothing if receipts two years earlier were over this. */
  simpleBooksReceiptsLimitYen: number | null;
};

export type ResidentRules = {
  allowances: Allowances;
  /** 人的控除差, which statute fixes; it is not the difference between the other two tables. */
  gaps: Allowances;
  insurance: InsuranceRules;
  levyPercent: number;
  flatLevyYen: number;
  adjustment: {percent: number; pivotYen: number; leastBaseYen: number; incomeLimitYen: number};
  exemption: {aloneYen: number; perPersonYen: number; withFamilyYen: number};
  hometown: {
    incomePercent: number;
    levyPercent: number;
    /** 特例控除の割合 in thousandths of a percent. */
    ratios: Bands<number>;
  };
  hometownSpecialCapYen: number | null;
  /** Income tax's basic deduction before 2025. Two credits allow for its rise since. */
  formerBasicYen: number;
};

/** One year's law. The formulas hold no amount of their own. */
export type IncomeTaxRules = {
  taxYear: TaxYear;

  employment: {law: string; table: Bands<PayFormula>};
  adjustment: {payOverYen: number; payUpToYen: number; percent: number; withPensionYen: number};
  pension: {under65: Bands<Formula>; from65: Bands<Formula>; cutByOtherIncome: Bands<number>};
  payAndPensionDeductionCapYen: number | null;
  occasionalAllowanceYen: number;
  homeWorkerExpensesYen: number;
  familyWorker: {spouseYen: number; otherYen: number};
  blue: BlueTiers;
  lossCarryYears: number;

  basicLaw: string;
  allowances: Allowances;
  /** The most that a spouse or dependant may earn and still count as supported. */
  familyIncomeLimitYen: number;
  specificRelativeLimitYen: number | null;
  spouseFilerBands: Bands<0 | 1 | 2 | null>;
  unmarriedIncomeLimitYen: number;
  student: {incomeLimitYen: number; unearnedLimitYen: number};
  insurance: InsuranceRules;
  medical: {thresholdYen: number; thresholdPercent: number; capYen: number};
  selfMedication: {thresholdYen: number; capYen: number};
  casualty: {incomePercent: number; spendingThresholdYen: number};
  donation: {
    floorYen: number;
    incomePercent: number;
    creditPercent: Record<CreditableGift, number>;
    taxPercent: number;
  };

  rates: Bands<Formula>;
  dividendCredit: {percent: number; upperPercent: number; upperFromYen: number};
  fixedReduction: {perPersonYen: number; incomeLimitYen: number} | null;
  surtax: Heading & {perMille: number};
  filingDuty: {
    payLimitYen: number;
    otherIncomeLimitYen: number;
    smallPayYen: number;
    pensionLimitYen: number;
  };
  resident: ResidentRules;
};
