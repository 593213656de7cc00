import type {HomeGrade, HomePurchase, HousingCertificate} from '../facts';

// The year of moving in, not the tax year, fixes these terms.
// 租税特別措置法 第41条; タックスアンサー No.1211-1, 1211-3, 1212, 1213

/** The yearly ceiling, and the raised one for a young household where there is one. */
type Ceilings = Record<HomeGrade, readonly [usualYen: number, youngYen?: number]>;

export type HousingTerms = {ratePerMille: number; years: number; ceilingYen: number};

const ONE_PERCENT: Record<'taxed' | 'untaxed', Ceilings> = {
  taxed: {certified: [500_000], zeh: [400_000], energySaving: [400_000], other: [400_000]},
  untaxed: {certified: [300_000], zeh: [200_000], energySaving: [200_000], other: [200_000]},
};
const NEW_FROM_2022: Ceilings = {
  certified: [350_000],
  zeh: [315_000],
  energySaving: [280_000],
  other: [210_000],
};
const NEW_FROM_2024: Ceilings = {
  certified: [315_000, 350_000],
  zeh: [245_000, 315_000],
  energySaving: [210_000, 280_000],
  other: [140_000],
};
const NEW_FROM_2026: Ceilings = {...NEW_FROM_2024, energySaving: [140_000, 210_000]};
const USED_FROM_2022: Ceilings = {
  certified: [210_000],
  zeh: [210_000],
  energySaving: [210_000],
  other: [140_000],
};
const USED_FROM_2026: Ceilings = {
  certified: [245_000, 315_000],
  zeh: [245_000, 315_000],
  energySaving: [140_000, 210_000],
  other: [140_000],
};

/** After its tenth year, a 1% credit only gives back 2% of the building's price over three years. */
export const EXTENSION = {afterYears: 10, pricePercent: 2, years: 3};

export function isOnePercent({movedInYear, purchase}: Partial<HomePurchase>): boolean {
  return movedInYear !== undefined && movedInYear <= (purchase === 'extended' ? 2022 : 2021);
}

export function housingTerms(home: HousingCertificate): HousingTerms {
  const {movedInYear, grade, purchase} = home;
  const terms = (ratePerMille: number, years: number, ceilings: Ceilings) => {
    const [usualYen, youngYen = usualYen] = ceilings[grade];
    return {ratePerMille, years, ceilingYen: home.youngHousehold ? youngYen : usualYen};
  };
  if (isOnePercent(home)) {
    return terms(
      10,
      purchase === 'extended' ? 13 : 10,
      ONE_PERCENT[purchase ? 'taxed' : 'untaxed'],
    );
  }
  const years = grade === 'other' ? 10 : 13;
  if (home.condition === 'used') {
    return movedInYear < 2026 ? terms(7, 10, USED_FROM_2022) : terms(7, years, USED_FROM_2026);
  }
  if (movedInYear < 2024) {
    return terms(7, 13, NEW_FROM_2022);
  }
  const recent = terms(7, years, movedInYear < 2026 ? NEW_FROM_2024 : NEW_FROM_2026);
  return grade === 'other' && !home.earlyPermit ? {...recent, ceilingYen: 0} : recent;
}

/** The credit is lost for any year whose 合計所得金額 is over this. */
export function housingIncomeLimitYen(home: Partial<HomePurchase>): number {
  if (home.smallHome) {
    return 10_000_000;
  }
  return isOnePercent(home) ? 30_000_000 : 20_000_000;
}

/** How much unused credit may move to resident tax (地方税法 附則第5条の4). */
export function residentHousingTerms(home: Partial<HomePurchase>): {
  percent: number;
  capYen: number;
  addsBackBasicRise: boolean;
} {
  const {movedInYear = Infinity} = home;
  return {
    ...(isOnePercent(home) && home.purchase
      ? {percent: 7, capYen: 136_500}
      : {percent: 5, capYen: 97_500}),
    addsBackBasicRise: movedInYear >= 2016 && movedInYear <= 2025,
  };
}
