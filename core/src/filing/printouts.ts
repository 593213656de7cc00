import type {TaxProfile} from '../records/profile';
import {type Text, text} from '../text';
import {FORM_NAMES} from './formVersions';

/** The two returns, which are sent separately. */
export const TAXES = ['incomeTax', 'consumptionTax'] as const;
export type TaxKind = (typeof TAXES)[number];

export const TAX_NAMES: Record<TaxKind, Text> = {
  incomeTax: text('所得税', 'Income tax'),
  consumptionTax: text('消費税', 'Consumption tax'),
};

/** The PDFs of the Documents screen. A return's PDF includes its schedules and worksheets. */
export const PRINTOUTS = [
  'incomeTax',
  'blueStatement',
  'whiteStatement',
  'consumptionTax',
  'journal',
  'generalLedger',
] as const;
export type Printout = (typeof PRINTOUTS)[number];

/** The rest are official forms. */
export type Ledger = 'journal' | 'generalLedger';

export function isLedger(printout: Printout): printout is Ledger {
  return printout === 'journal' || printout === 'generalLedger';
}

export const PRINTOUT_NAMES: Record<Printout, Text> = {
  incomeTax: FORM_NAMES.KOA020,
  blueStatement: FORM_NAMES.KOA210,
  whiteStatement: FORM_NAMES.KOA110,
  consumptionTax: text('消費税申告書', 'Consumption tax return'),
  journal: text('仕訳帳', 'Journal'),
  generalLedger: text('総勘定元帳', 'General ledger'),
};

/** What a year offers. A white return is offered its statement even where none need be sent. */
export function offeredPrintouts({mode, returnType, consumptionTaxLiable}: TaxProfile): Printout[] {
  const keepsBooks = mode !== 'deductionsOnly';
  const offered: Record<Printout, boolean> = {
    incomeTax: true,
    blueStatement: keepsBooks && returnType === 'blue',
    whiteStatement: keepsBooks && returnType === 'white',
    consumptionTax: keepsBooks && consumptionTaxLiable,
    journal: keepsBooks,
    generalLedger: keepsBooks,
  };
  return PRINTOUTS.filter(printout => offered[printout]);
}

export function offeredTaxes(profile: TaxProfile): TaxKind[] {
  return TAXES.filter(tax => offeredPrintouts(profile).includes(tax));
}
