import {CERTIFICATE_MIME, type Proposals} from '@choba/core/api/certificates';
import {mergeProposals} from '@choba/core/deductions/proposals';
import Encoding from 'encoding-japanese';
import {isOtherFormat} from '../imports/files/fileText';
import {readTable, type TableLine} from '../imports/files/table';
import {notACertificate} from './refusals';
import {firstSheet} from './tables/firstSheet';
import {isMedicalCsvLine, readMedicalCsv} from './tables/medicalCsv';
import {isWorkbookHeader, readMedicalWorkbook} from './tables/medicalWorkbook';
import {readXml} from './xml/readXml';

export type CertificateReading = {mime: string; proposals: Proposals};

const WORKBOOK_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// How each kind of file begins, byte for byte. XML may have a byte order mark, and be UTF-16.
const XML_START = /^[\xef\xbb\xbf\xfe\xff\0\s]*</;
const ZIP_START = /^PK/;

function readRows(rows: TableLine[], openYear: number): Partial<Proposals> {
  const header = rows.find(isWorkbookHeader);
  if (header) {
    return readMedicalWorkbook(header, rows, openYear);
  }
  if (rows.some(isMedicalCsvLine)) {
    return readMedicalCsv(rows);
  }
  throw notACertificate();
}

/** What a file proposes, judged by its content alone. Rows with no date are put in `openYear`. */
export async function readCertificate(
  bytes: Buffer,
  openYear: number,
): Promise<CertificateReading> {
  const reading = (mime: string, found: Partial<Proposals>) => ({
    mime,
    proposals: mergeProposals([found]),
  });
  const start = bytes.toString('latin1', 0, 256);
  if (XML_START.test(start)) {
    const source = Encoding.convert(bytes, {from: 'AUTO', to: 'UNICODE', type: 'string'});
    return reading(CERTIFICATE_MIME, readXml(source.trim(), openYear));
  }
  if (ZIP_START.test(start)) {
    return reading(WORKBOOK_MIME, readRows(await firstSheet(bytes), openYear));
  }
  if (isOtherFormat(bytes)) {
    throw notACertificate();
  }
  return reading('text/csv', readRows(readTable(bytes), openYear));
}
