import type {TaxKind} from '@choba/core/filing/printouts';
import {filingOf} from '@choba/server/forms/assemble';
import {openPdf} from '@choba/server/reading/pdf/pdfium';
import {pdfRows} from '@choba/server/reading/pdf/pdfPage';
import {filingYearOf, type YearRecords} from './filingYear';

/** The e-Tax data of such a year. It throws with the reason if the year is blocked. */
export function xtxOf(records: YearRecords, tax: TaxKind = 'incomeTax'): string {
  const {content, findings} = filingOf(filingYearOf(records), tax);
  if (!content) {
    throw new Error(findings[0]?.message.en);
  }
  return content.xtx.toString();
}

/** What each filled box holds, by tag, as written. A repeated box's values are joined by `|`. */
export function boxesOf(xml: string): Record<string, string> {
  const boxes: Record<string, string> = {};
  for (const [, tag = '', value = ''] of xml.matchAll(/<([\w:]+)[^<>]*>(?:<kubun_CD>)?([^<]+)/g)) {
    boxes[tag] = tag in boxes ? `${boxes[tag]}|${value}` : value;
  }
  return boxes;
}

/** Each page's text, a line to a printed row, with no spaces. */
export async function pagesOf(bytes: Buffer): Promise<string[]> {
  const pdf = await openPdf(bytes);
  return Array.from({length: pdf.pageCount}, (_, page) =>
    (pdfRows(pdf, page) ?? []).map(row => row.text.replace(/\s/g, '')).join('\n'),
  );
}
