import {CERTIFICATE_MIME} from '@choba/core/api/certificates';
import type {Books} from '@choba/core/books/books';
import {japanDate} from '@choba/core/dates';
import type {PreparedTaxes} from '@choba/core/filing/taxFindings';
import type {JournalEntry} from '@choba/core/records/entry';
import type {PreparedReturn} from '@choba/core/return/prepare';
import {documentTable} from '../documents/documentTable';
import {entryStore} from '../journal/entryStore';
import {loadTaxes} from '../returns/loadReturn';
import {readMyNumbers} from '../returns/myNumbers';
import type {Services} from '../services';
import {storageKey} from '../support/fileStore';
import type {Scope} from '../sync/write';
import {attachableCertificates, type Certificate} from './etax/certificates';
import type {MyNumbers} from './taxpayer';

/** All that a year's forms are made from. Nothing after this touches the database. */
export type FilingYear = PreparedTaxes & {
  books: Books;
  /** The year's entries if a consumption tax refund has to list some, and otherwise none. */
  refundEntries: readonly JournalEntry[];
  myNumbers: MyNumbers;
  certificates: readonly Certificate[];
  consumptionVersion2026: Services['consumptionVersion2026'];
};

async function loadCertificates(
  {files}: Services,
  scope: Scope,
  {items, slips, taxYear}: PreparedReturn,
): Promise<Certificate[]> {
  const ids = new Set([...items, ...slips].flatMap(({documentId}) => documentId ?? []));
  const documents = await documentTable.read(scope, [...ids]);
  const read = [];
  for (const {id} of documents.filter(({mime}) => mime === CERTIFICATE_MIME)) {
    read.push({documentId: id, bytes: await files.read(storageKey(scope.userId, id))});
  }
  return attachableCertificates(read, taxYear);
}

/** Call it in a snapshot or a write. It refuses a year that the user has not opened. */
export async function loadFilingYear(
  services: Services,
  scope: Scope,
  taxYear: number,
): Promise<FilingYear> {
  const {books, prepared, consumption} = await loadTaxes(scope, taxYear, japanDate(services.now()));
  const numbers = await readMyNumbers(scope, services.secrets);
  return {
    books,
    prepared,
    consumption,
    refundEntries: consumption.filing?.refundStatement ? await entryStore.list(scope, taxYear) : [],
    myNumbers: new Map(Array.from(numbers, ([id, digits]) => [id, {digits}])),
    certificates: await loadCertificates(services, scope, prepared),
    consumptionVersion2026: services.consumptionVersion2026,
  };
}
