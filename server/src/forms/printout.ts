import {journalBook} from '@choba/core/books/ledger';
import {
  isLedger,
  offeredPrintouts,
  PRINTOUT_NAMES,
  type Printout,
} from '@choba/core/filing/printouts';
import {isUnfinished} from '@choba/core/filing/taxFindings';
import {isBlocking} from '@choba/core/finding';
import {Refusal} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {entryStore} from '../journal/entryStore';
import type {Services} from '../services';
import {withSnapshot} from '../sync/write';
import {type FilingYear, loadFilingYear} from './filingYear';
import {fillForms, type FormPrintout, sourceOf, taxOf} from './fillForms';
import {drawGeneralLedger, drawJournal} from './ledgers/drawBooks';
import {type Mark, renderPdf} from './pdf/pdf';
import {eraYearWords} from './pdf/wording';

const LEDGERS = {journal: drawJournal, generalLedger: drawGeneralLedger};

const NOT_OFFERED = text(
  'この年分の申告に、この書類はありません',
  'This document does not apply to this year',
);

function titleOf(taxYear: number, printout: Printout): string {
  return `${eraYearWords(taxYear)}分 ${PRINTOUT_NAMES[printout].ja}`;
}

export function renderForms(year: FilingYear, printout: FormPrintout, mark: Mark): Promise<Buffer> {
  const forms = fillForms(year, printout);
  if (forms.length === 0) {
    const reason = year.consumption.findings.find(isBlocking)?.message ?? NOT_OFFERED;
    throw new Refusal('invalid', reason);
  }
  const title = titleOf(year.prepared.taxYear, printout);
  return renderPdf(title, mark, pdf => forms.forEach(form => form.draw(pdf)));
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
    entries: isLedger(printout) ? await entryStore.list(scope, taxYear) : [],
  }));
  if (!offeredPrintouts(year.prepared.profile).includes(printout)) {
    throw new Refusal('notFound', NOT_OFFERED);
  }
  if (!isLedger(printout)) {
    return renderForms(year, printout, isUnfinished(year, taxOf(printout)) ? 'draft' : 'copy');
  }
  const source = sourceOf(year, 'incomeTax');
  const journal = journalBook(entries, source.closed.derivedEntries);
  return renderPdf(titleOf(taxYear, printout), 'none', pdf =>
    LEDGERS[printout](pdf, source, journal, year.consumption),
  );
}
