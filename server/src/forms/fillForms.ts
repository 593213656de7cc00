import type {Ledger, Printout, TaxKind} from '@choba/core/filing/printouts';
import {taxBalanceYen} from '@choba/core/filing/taxFindings';
import {consumptionForms} from './consumption/consumptionForms';
import type {FilingYear} from './filingYear';
import type {Form} from './form';
import {incomeTaxForms} from './income/incomeTaxForms';
import type {BooksSource} from './source';
import {statementForms} from './statements/statementForms';
import {taxpayerOf} from './taxpayer';

/** The printouts that are official forms. */
export type FormPrintout = Exclude<Printout, Ledger>;

export function taxOf(printout: Printout): TaxKind {
  return printout === 'consumptionTax' ? printout : 'incomeTax';
}

export function sourceOf(year: FilingYear, tax: TaxKind): BooksSource {
  const {prepared, books, myNumbers} = year;
  const taxpayer = taxpayerOf(prepared, myNumbers, taxBalanceYen(year, tax));
  return {
    taxYear: prepared.taxYear,
    profile: prepared.profile,
    taxpayer,
    books,
    closed: prepared.books,
  };
}

export function fillForms(year: FilingYear, printout: FormPrintout): Form[] {
  const {prepared, myNumbers, certificates, consumption} = year;
  const source = sourceOf(year, taxOf(printout));
  switch (printout) {
    case 'incomeTax': {
      const attachedIds = new Set(certificates.map(({documentId}) => documentId));
      return incomeTaxForms({...source, worked: prepared, myNumbers, attachedIds});
    }
    case 'blueStatement':
    case 'whiteStatement':
      return statementForms(source, prepared.computed);
    case 'consumptionTax':
      return consumptionForms(source, consumption, year.refundEntries);
  }
}
