import type {DonationKind, ItemKind, MedicalKind, Scheme} from '../records/deductionItem';
import {type Text, text} from '../text';

export const KIND_NAMES: Record<ItemKind, Text> = {
  medical: text('医療費', 'Medical costs'),
  selfMedication: text('セルフメディケーション', 'Self-medication'),
  donation: text('寄附金', 'Donation'),
  socialInsurance: text('国民年金・国民健康保険など', 'Social insurance'),
  mutualAid: text('iDeCo・小規模企業共済', 'iDeCo or mutual aid'),
  newGeneral: text('一般の生命保険料（新制度）', 'Life insurance (new system)'),
  oldGeneral: text('一般の生命保険料（旧制度）', 'Life insurance (old system)'),
  care: text('介護医療保険料', 'Care and medical insurance'),
  newAnnuity: text('個人年金保険料（新制度）', 'Private annuity (new system)'),
  oldAnnuity: text('個人年金保険料（旧制度）', 'Private annuity (old system)'),
  earthquake: text('地震保険料', 'Earthquake insurance'),
  oldLongTerm: text('旧長期損害保険料', 'Old long-term damage insurance'),
};

export const MEDICAL_KIND_NAMES: Record<MedicalKind, Text> = {
  treatment: text('診療・治療', 'Treatment'),
  medicine: text('医薬品購入', 'Medicine'),
  careService: text('介護保険サービス', 'Care service'),
  other: text('通院費など', 'Fares and other'),
};

export const DONATION_KIND_NAMES: Record<DonationKind, Text> = {
  hometown: text('ふるさと納税', 'Hometown donation'),
  other: text('国・日本赤十字社など', 'The state, Red Cross or similar'),
  publicInterest: text('公益法人・学校など', 'Public-interest body or school'),
  npo: text('認定NPO法人', 'Certified NPO'),
  political: text('政党・政治資金団体', 'Political party'),
};

export const SCHEME_NAMES: Record<Scheme, Text> = {
  nationalPension: text('国民年金', 'National pension'),
  pensionFund: text('国民年金基金', 'National pension fund'),
  nationalHealth: text('国民健康保険', 'National health insurance'),
  longTermCare: text('介護保険', 'Long-term care insurance'),
  elderlyHealth: text('後期高齢者医療保険', 'Health insurance from 75'),
  smallBusiness: text('小規模企業共済', 'Small business mutual aid'),
  ideco: text('個人型確定拠出年金（iDeCo）', 'iDeCo'),
  disabilityAid: text('心身障害者扶養共済', 'Disability support mutual aid'),
};
