import {journalBook} from '@choba/core/books/ledger';
import {isEtaxOnly} from '@choba/core/filing/etaxFindings';
import {offeredPrintouts, type Printout} from '@choba/core/filing/printouts';
import {isBlocking} from '@choba/core/filing/taxFindings';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {entryStore} from '../journal/entryStore';
import type {Services} from '../services';
import {withSnapshot} from '../sync/write';
import {findingsOf, renderForms, titleOf} from './assemble';
import {type FilingYear, loadFilingYear} from './filingYear';
import {fillForms, type FormPrintout, sourceOf, taxOf} from './fillForms';
import {drawGeneralLedger, drawJournal} from './ledgers/drawBooks';
import {renderPdf} from './pdf/pdf';

const BOOKS = {journal: drawJournal, generalLedger: drawGeneralLedger};

const NOT_OFFERED = text(
  'この年分の申告に、この書類はありません',
  'This document does not apply to this year',
);

const isBook = (printout: Printout): printout is keyof typeof BOOKS => printout in BOOKS;

function previewForms(year: FilingYear, printout: FormPrintout): Promise<Buffer> {
  const forms = fillForms(year, printout);
  const unfinished = findingsOf(year, taxOf(printout)).find(
    finding => isBlocking(finding) && !isEtaxOnly(finding),
  );
  if (forms.length === 0) {
    throw new Refusal(
      'invalid',
      year.consumption.findings.find(isBlocking)?.message ?? NOT_OFFERED,
    );
  }
  return renderForms(
    titleOf(year.prepared.taxYear, printout),
    unfinished ? 'draft' : 'copy',
    forms,
  );
}

/** A PDF of the year as it stands. It is drawn after the snapshot has been let go. */
export async function renderPrintout(
  services: Services,
  userId: string,
  taxYear: number,
  printout: Printout,
): Promise<Buffer> {
  const {year, entries} = await withSnapshot(services, userId, async scope => ({
    year: await loadFilingYear(services, scope, taxYear),
    entries: isBook(printout) ? await entryStore.list(scope, taxYear) : [],
  }));
  if (!offeredPrintouts(year.prepared.profile).includes(printout)) {
    throw new Refusal('notFound', NOT_OFFERED);
  }
  if (!isBook(printout)) {
    return previewForms(year, printout);
  }
  const source = sourceOf(year, 'incomeTax');
  const journal = journalBook(entries, source.closed.derivedEntries);
  return renderPdf(titleOf(taxYear, printout), 'none', pdf =>
    BOOKS[printout](pdf, source, journal, year.consumption),
  );
}
