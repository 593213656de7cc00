import type {Printout, TaxKind} from '../filing/printouts';

/** How each document is spelt in addresses and file names. */
export const PRINTOUT_SLUGS: Record<Printout, string> = {
  incomeTax: 'income-tax',
  blueStatement: 'blue-statement',
  whiteStatement: 'white-statement',
  consumptionTax: 'consumption-tax',
  journal: 'journal',
  generalLedger: 'general-ledger',
};

/** `GET` gives the PDF as the year stands now, marked as a draft while the return is unfinished. */
export function pdfPath(taxYear: number, printout: Printout): string {
  return `/years/${taxYear}/forms/${PRINTOUT_SLUGS[printout]}.pdf`;
}

/** `GET` gives the e-Tax data, or a 422 with the first reason while anything blocks. */
export function xtxPath(taxYear: number, tax: TaxKind): string {
  return `/years/${taxYear}/forms/${PRINTOUT_SLUGS[tax]}.xtx`;
}

/** The name to save or share either under, such as `2026-income-tax.pdf`. */
export function formFileName(taxYear: number, printout: Printout, format: 'pdf' | 'xtx'): string {
  return `${taxYear}-${PRINTOUT_SLUGS[printout]}.${format}`;
}
