import type {IsoDate} from '../../dates';
import type {Method} from '../../records/consumptionReturn';
import type {BusinessType} from '../../records/entry';
import type {TaxYear} from '../../taxYears';
import {type Text, text} from '../../text';

/** Sales over this, in the base period or the first half of last year, make a person liable. */
export const EXEMPTION_LIMIT_YEN = 10_000_000;
/** The most base-period sales that the simplified method allows (消費税法 第37条第1項). */
export const SIMPLIFIED_LIMIT_YEN = 50_000_000;
/** All tax on purchases counts within both of these (消費税法 第30条第2項). */
export const FULL_CREDIT = {leastPercent: 95, mostSalesYen: 500_000_000};
/** National tax over this brings interim payments in the next year (消費税法 第42条). */
export const INTERIM_LIMIT_YEN = 480_000;

export const METHOD_NAMES: Record<Method, Text> = {
  general: text('一般課税', 'General method'),
  simplified: text('簡易課税', 'Simplified method'),
  twentyPercent: text('2割特例', '20% relief'),
  thirtyPercent: text('3割特例', '30% relief'),
};

export const RELIEFS = {
  twentyPercent: {creditPercent: 80, law: '平成28年改正法附則 第51条の2'},
  thirtyPercent: {creditPercent: 70, law: '平成28年改正法附則 第51条の3'},
};
export type Relief = keyof typeof RELIEFS;

type YearRules = {
  relief: Relief;
  /** To file and to pay (租税特別措置法 第86条の4). */
  deadline: IsoDate;
  /** False while the year's forms are unpublished. */
  fileable: boolean;
  /** Whether someone who used a relief last year may elect the simplified method until `deadline`. */
  lateElection: boolean;
  /** Purchases from one unregistered seller earn no transitional credit above this. */
  perSellerCapYen: number;
};

// prettier-ignore
export const YEAR_RULES: Record<TaxYear, YearRules> = {
  2024: {relief: 'twentyPercent', deadline: '2025-03-31', fileable: true, lateElection: false, perSellerCapYen: Infinity},
  2025: {relief: 'twentyPercent', deadline: '2026-03-31', fileable: true, lateElection: false, perSellerCapYen: 1_000_000_000},
  2026: {relief: 'twentyPercent', deadline: '2027-03-31', fileable: true, lateElection: true, perSellerCapYen: 1_000_000_000},
  2027: {relief: 'thirtyPercent', deadline: '2028-03-31', fileable: false, lateElection: true, perSellerCapYen: 100_000_000},
};

/** Newest first (平成28年改正法附則 第52条・第53条, as amended by Act 12 of 2026). */
const TRANSITIONAL_CREDIT = [
  {from: '2031-10-01', percent: 0},
  {from: '2030-10-01', percent: 30},
  {from: '2028-10-01', percent: 50},
  {from: '2026-10-01', percent: 70},
  {from: '2023-10-01', percent: 80},
];

/** How much of the tax counts on a purchase made on `date` without a qualified invoice. */
export function transitionalPercentOn(date: IsoDate): number {
  return TRANSITIONAL_CREDIT.find(({from}) => from <= date)?.percent ?? 100;
}

/** 少額特例: a smaller business needs no invoice under ¥10,000 (平成28年改正法附則 第53条の2). */
export const SMALL_PURCHASES = {
  until: '2029-09-30',
  mostBasePeriodYen: 100_000_000,
  mostFirstHalfYen: 50_000_000,
};

export const BUSINESS_TYPE_NUMBERS: readonly BusinessType[] = [1, 2, 3, 4, 5, 6];

/** 事業区分 and its みなし仕入率, which falls as the number rises (消費税法施行令 第57条). */
// prettier-ignore
export const BUSINESS_TYPES: Record<BusinessType, {percent: number; name: Text; examples: Text}> = {
  1: {percent: 90, name: text('第1種（卸売業）', 'Type 1 (wholesale)'), examples: text('仕入れた商品をそのまま事業者に売る', 'Reselling goods unchanged to businesses')},
  2: {percent: 80, name: text('第2種（小売業など）', 'Type 2 (retail)'), examples: text('仕入れた商品をそのまま消費者に売る、食用の農林漁業', 'Reselling goods unchanged to consumers; farming or fishing for food')},
  3: {percent: 70, name: text('第3種（製造業など）', 'Type 3 (making and building)'), examples: text('製造、建設、自分で作った品物の販売', 'Manufacturing, construction, selling what you make')},
  4: {percent: 60, name: text('第4種（飲食店など）', 'Type 4 (restaurants and other)'), examples: text('飲食店、材料の支給を受ける加工、事業用資産の売却', 'Restaurants, work on materials that the client supplies, selling a business asset')},
  5: {percent: 50, name: text('第5種（サービス業など）', 'Type 5 (services)'), examples: text('デザイン、開発、執筆、講師、美容、配達、保険代理', 'Design, software, writing, teaching, beauty, delivery, insurance')},
  6: {percent: 40, name: text('第6種（不動産業）', 'Type 6 (real estate)'), examples: text('不動産の賃貸、仲介、管理', 'Letting, broking or managing property')},
};
