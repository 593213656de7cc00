import {createHash} from 'node:crypto';
import {sentPrintouts} from '@choba/core/filing/attachments';
import {PRINTOUT_NAMES, type Printout, type TaxKind} from '@choba/core/filing/printouts';
import {
  consumptionTaxFindings,
  incomeTaxFindings,
  isBlocking,
} from '@choba/core/filing/taxFindings';
import type {Finding} from '@choba/core/place';
import type {Services} from '../services';
import type {Scope} from '../sync/write';
import {writeXtx} from './etax/envelope';
import {type FilingYear, loadFilingYear} from './filingYear';
import {balanceOf, fillForms, type FormPrintout, sourceOf} from './fillForms';
import type {FilledForm} from './form';
import {type Mark, renderPdf} from './pdf/pdf';
import {eraYearWords} from './pdf/wording';

/** A return as it would be sent. */
export type FilingContent = {
  /** Changes exactly when the e-Tax data does, the day on which it is made aside. */
  digest: string;
  /** To pay, or refunded if negative. */
  balanceYen: number;
  xtx: Buffer;
  /** The same filled forms, drawn. It needs no transaction. */
  pdfs(): Promise<{printout: Printout; bytes: Buffer}[]>;
};

/** `content` is null while any finding blocks. */
export type AssembledFiling = {findings: Finding[]; content: FilingContent | null};

export function findingsOf({prepared, consumption}: FilingYear, tax: TaxKind): Finding[] {
  return tax === 'incomeTax'
    ? incomeTaxFindings(prepared)
    : consumptionTaxFindings(prepared, consumption);
}

export function titleOf(taxYear: number, printout: Printout): string {
  return `${eraYearWords(taxYear)}分 ${PRINTOUT_NAMES[printout].ja}`;
}

export function renderForms(
  title: string,
  mark: Mark,
  forms: readonly FilledForm[],
): Promise<Buffer> {
  return renderPdf(title, mark, pdf => forms.forEach(form => form.draw(pdf)));
}

/** A filed return's PDF, also where there is no e-Tax data, as with one sent on paper. */
export function copyOf(
  year: FilingYear,
  printout: FormPrintout,
  forms: readonly FilledForm[] = fillForms(year, printout),
): Promise<Buffer> {
  return renderForms(titleOf(year.prepared.taxYear, printout), 'copy', forms);
}

function contentOf(year: FilingYear, tax: TaxKind): FilingContent {
  const {taxYear, today, deadline} = year.prepared;
  const sent = sentPrintouts(year.prepared, tax).map(printout => ({
    printout,
    forms: fillForms(year, printout),
  }));
  const envelope = {
    ...sourceOf(year, tax),
    forms: sent.flatMap(({forms}) => forms),
    certificates: tax === 'incomeTax' ? year.certificates : [],
    version: tax === 'consumptionTax' && taxYear === 2026 ? year.consumptionVersion2026 : undefined,
  };
  return {
    // Made on a fixed day, so that midnight between preview and sending is not a change.
    digest: createHash('sha256').update(writeXtx(envelope, deadline)).digest('hex'),
    balanceYen: balanceOf(year, tax),
    xtx: writeXtx(envelope, today),
    pdfs: () =>
      Promise.all(
        sent.map(async ({printout, forms}) => ({
          printout,
          bytes: await copyOf(year, printout, forms),
        })),
      ),
  };
}

export function filingOf(year: FilingYear, tax: TaxKind): AssembledFiling {
  const findings = findingsOf(year, tax);
  return {findings, content: findings.some(isBlocking) ? null : contentOf(year, tax)};
}

/** One tax's return from the server's own data. Call it in a snapshot or a write. */
export async function assembleFiling(
  services: Services,
  scope: Scope,
  taxYear: number,
  tax: TaxKind,
): Promise<AssembledFiling> {
  return filingOf(await loadFilingYear(services, scope, taxYear), tax);
}
