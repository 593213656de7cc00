import type {IsoDate} from '../../dates';
import type {Figure} from '../../figure';
import type {DonationKind, PremiumKind} from '../../records/deductionItem';

/**
 * All that one year's income tax depends on.
 *
 * Anything left out counts as "none", so a half-answered return still has a live figure; keeping an
 * unanswered question from being filed is the caller's job. Amounts are whole yen, not below 0.
 * Each `Figure` turns up unchanged among the `parts` of the lines that use it, so give it a label
 * that reads well in a sum, and its own `parts` or `origin` for a tap to follow.
 */
export type IncomeTaxFacts = {
  taxYear: number;
  filer?: Filer;
  /** A legal spouse who shares the household budget, whatever their income. */
  spouse?: Person;
  /** Other relatives who share it, children under 16 and those whom the spouse claims included. */
  relatives?: readonly Relative[];

  /** 給与: one per 源泉徴収票. Leave out a former job's slip when a later slip includes its pay. */
  pay?: readonly (Payment & {yearEndAdjusted: boolean})[];
  /** 公的年金等 */
  pensions?: readonly Payment[];
  /** Dividends on shares of Japanese companies, taxed with the rest (総合課税). */
  dividends?: readonly Payment[];
  /** 事業. Expenses include cost of sales and a blue filer's family wages (専従者給与). */
  business?: Activity;
  /** 不動産. In a year of loss, leave interest on a loan for the land out of the expenses. */
  rental?: Activity;
  /** 雑所得（業務） */
  sideWork?: Activity;
  /** 雑所得（その他）, such as a private annuity or crypto-assets. */
  otherMisc?: Activity;
  /** 一時所得, such as an insurance payout or a prize. */
  occasional?: Activity;
  /** What `blueTier` gives. Present, even at ¥0, exactly when the return is blue. */
  blueTier?: Figure;
  /** 家内労働者等: the business or side work is steady personal service for particular clients. */
  homeWorker?: boolean;
  /** Unused losses of earlier blue years: last year's `losses.carriedForward`. */
  lossesBroughtForward?: readonly YearLoss[];

  /**
   * Paid in the year, net of policy dividends, from slips and certificates together, each counted
   * once. `socialInsurance` leaves out a slip's inner figure (内書), which is `mutualAid`.
   */
  premiums?: Premiums;
  /** One contract with both kinds of premium, kept out of `premiums`. The better kind is used. */
  combinedQuakeContract?: {earthquake: Figure; oldLongTerm: Figure};
  /** One per treatment, since a reimbursement reduces only the cost that it was paid for. */
  medicalBills?: readonly Bill[];
  /** Qualifying medicines. Give them only if the filer had a health check or the like. */
  selfMedication?: readonly Bill[];
  /** The user's choice between the two. Until there is one, the larger deduction is used. */
  medicalClaim?: MedicalClaim;
  /** All of the year's gifts, those with a one-stop form too: filing voids the forms. */
  gifts?: Partial<Record<DonationKind, Figure>>;
  /** The kinds of gift that the user takes as a tax credit instead of a deduction. */
  giftsAsCredit?: readonly CreditableGift[];
  casualty?: Casualty;

  housingLoan?: HousingLoan;
  /** 予定納税額 as notified, both instalments, paid or not. */
  prepaid?: Figure;
  /** Lives in a 政令指定都市. It moves the resident-tax estimate by a yen or two. */
  designatedCity?: boolean;
};

export type Filer = {
  /** Matters only with a public pension. */
  birthDate?: IsoDate;
  disability?: 'general' | 'special';
  /**
   * Each needs no spouse or de facto partner on 31 December. A single mother or father (ひとり親)
   * supports a child, who belongs in `relatives`. A widow (寡婦) is any other woman who was
   * widowed, or is divorced with a dependant. The income limit is tested here.
   */
  unmarried?: 'singleMother' | 'singleFather' | 'widow';
  /** At a school that qualifies for 勤労学生控除. The income limits are tested here. */
  student?: boolean;
};

/** `specialCohabiting` lives with the filer, the spouse or another relative of the household. */
export type Disability = 'general' | 'special' | 'specialCohabiting';

/** The result hands the same object back as `person`, with their status and deduction. */
export type Person = {
  name: string;
  /** Without it they are estimated as aged 23 to 69, and filing is blocked. */
  birthDate?: IsoDate;
  /** Age is taken at death for someone who died during the year. */
  diedOn?: IsoDate;
  /** Their gross pay (給与収入). */
  pay?: Figure;
  /** Their gross public pension. */
  pension?: Figure;
  /** All their other income, after expenses (所得). */
  otherIncome?: Figure;
  disability?: Disability;
  /** Not a resident of Japan (国外居住親族). */
  abroad?: boolean;
  /**
   * 事業専従者: paid notified wages on a blue return, or on a white one aged 15 or over and working
   * mainly in the business for over six months, which earns 事業専従者控除.
   */
  familyWorker?: boolean;
  /** Another taxpayer claims them, or, for a spouse, they claim 配偶者特別控除 for the filer. */
  claimedByOther?: boolean;
};

export type Relative = Person & {
  /** A parent, sibling, grandchild or the like, who does not make the filer a single parent. */
  notChild?: boolean;
  /** A parent or grandparent of the filer or spouse who lives with either. */
  parentAtHome?: boolean;
  /** Abroad at 30 to 69, a relative must study there, be sent ¥380,000 a year, or be disabled. */
  abroadGround?: 'study' | 'support';
};

/** What one payer paid in the year, and the tax that they withheld: a row of 所得の内訳. */
export type Payment = {
  payer: string;
  payerAddress?: string;
  /** 種目 */
  category?: string;
  gross: Figure;
  withheld: Figure;
};

export type Activity = {
  /** Before any tax withheld. */
  revenue: Figure;
  /** Without the blue deduction and a white filer's 事業専従者控除, which are worked out here. */
  expenses: Figure;
  /** Payers to list on the return, above all any who withheld tax. `revenue` includes them. */
  payers?: readonly Payment[];
};

/** What is left of the net loss (純損失) that arose in `year`. */
export type YearLoss = {year: number; amount: Figure};

export type Premiums = Partial<Record<PremiumKind, Figure>>;

export type Bill = {paid: Figure; reimbursedYen: number};

export type MedicalClaim = 'medical' | 'selfMedication';

/** In the order in which they use up the limits that all gifts share. */
export const CREDITABLE_GIFTS = ['publicInterest', 'npo', 'political'] as const;
export type CreditableGift = (typeof CREDITABLE_GIFTS)[number];

/** 雑損: loss of household property by disaster, theft or embezzlement. */
export type Casualty = {
  /** 損害金額, which includes the related spending. */
  loss: Figure;
  reimbursed?: Figure;
  /** 差引損失額のうち災害関連支出: the part of the net loss that went on clearing up and repairs. */
  disasterSpending?: Figure;
};

export type HousingLoan = SlipHousingCredit | HousingCertificate;

export type HomePurchase = {
  movedInYear: number;
  /**
   * For the 1% credit of 2021 and before. `taxed` is 特定取得: the price bore 8% or 10% consumption
   * tax. `extended` is (特例)特別特例取得 or 特別特定取得, which runs 13 years, for a move
   * between October 2019 and the end of 2022.
   */
  purchase?: 'taxed' | 'extended';
  /** A floor area of 40 to under 50 m², which has a lower income limit. */
  smallHome?: boolean;
};

/** A credit that an employer worked out. The slip also prints the move-in date and the class. */
type SlipHousingCredit = Partial<HomePurchase> & {
  from: 'slip';
  /** 住宅借入金等特別控除可能額 where that is filled in, else 住宅借入金等特別控除の額. */
  credit: Figure;
};

/** From the tax office's 控除証明書 (or the first year's worksheet) and the lender's statement. */
export type HousingCertificate = HomePurchase & {
  from: 'certificate';
  /** 年末残高 of the whole loan. */
  balance: Figure;
  /** 取得対価の額 of the filer's own share of the house and land. */
  cost: Figure;
  condition: 'new' | 'used';
  grade: HomeGrade;
  /** 特例対象個人: on moving in had a dependant under 19, or was in a couple with one under 40. */
  youngHousehold?: boolean;
  /** The building permit dates from 2023 or before, or the house was built by 2024-06-30. */
  earlyPermit?: boolean;
  /** 連帯債務割合 in hundredths of a percent; the whole loan if left out. */
  debtShareBasisPoints?: number;
  /** 居住用割合 in hundredths of a percent; the whole house if left out. */
  livingShareBasisPoints?: number;
  /** The filer's share of the building's price without consumption tax, for years 11 to 13. */
  buildingPrice?: Figure;
};

/** 認定住宅, ZEH水準省エネ住宅, 省エネ基準適合住宅 and その他の住宅. */
export type HomeGrade = 'certified' | 'zeh' | 'energySaving' | 'other';
