import {type IsoDate, isRealDate, japanDate, parseDate} from '../dates';
import {groupBy, sortBy} from '../lists';
import {parseYen, sumBy} from '../money';
import {type Particulars, scanReadingOf, type StoredDocument} from '../records/document';
import {searchKey} from '../text';
import {type LinkingRecord, particularsOf} from './particulars';

/** A document with the records that link to it. What they say counts for more than what was read. */
type Filed<Document, Link> = Particulars & {
  document: Document;
  links: Link[];
  /** What a search can find it by: the whole, and each record of a document that has several. */
  facets: (Particulars & {words: string})[];
};

/** A limit that is empty, or only half typed, limits nothing. */
export type DocumentSearch = {
  text: string;
  from: IsoDate | null;
  to: IsoDate | null;
  minYen: number | null;
  maxYen: number | null;
};

export const ANY_DOCUMENT: DocumentSearch = {
  text: '',
  from: null,
  to: null,
  minYen: null,
  maxYen: null,
};

/** Sorts after any real date. */
const NOT_YET_SENT = '9999';

/** The latest first. One with no date stands at the day that it was added. */
export function fileDocuments<Document extends StoredDocument, Link extends LinkingRecord>(
  documents: readonly Document[],
  records: readonly Link[],
): Filed<Document, Link>[] {
  const byDocument = groupBy(records, record => record.documentId);
  const filed = documents.map(document => {
    const links = byDocument.get(document.id) ?? [];
    const parts = links.map(particularsOf);
    const {date, vendor} = parts[0] ?? document;
    const whole = {
      date,
      vendor,
      amountYen: sumBy(parts, part => part.amountYen ?? 0) || document.amountYen,
    };
    const facets = [whole, ...(parts.length > 1 ? parts : [])].map(facet => ({
      ...facet,
      words: searchKey(
        [facet.vendor, scanReadingOf(document)?.vendor, document.fileName].join('/'),
      ),
    }));
    return {...whole, document, links, facets};
  });
  return sortBy(
    filed,
    ({date, document: {addedAt}}) =>
      date ?? (addedAt ? japanDate(new Date(addedAt)) : NOT_YET_SENT),
  ).reverse();
}

/** Each word of the text may be part of the vendor's or the file's name, an amount or a date. */
export function searchDocuments<T extends Filed<unknown, unknown>>(
  filed: readonly T[],
  {text, from, to, minYen, maxYen}: DocumentSearch,
): T[] {
  type Test = (facet: T['facets'][number]) => boolean;
  const limits: [wanted: unknown, test: Test][] = [
    [from && isRealDate(from), ({date}) => date !== null && date >= from!],
    [to && isRealDate(to), ({date}) => date !== null && date <= to!],
    [minYen, ({amountYen}) => amountYen !== null && amountYen >= minYen!],
    [maxYen, ({amountYen}) => amountYen !== null && amountYen <= maxYen!],
  ];
  const tests = [
    ...limits.flatMap(([wanted, test]) => (wanted ? test : [])),
    ...text.split(/\s+/).map((word): Test => {
      const [key, yen, day] = [searchKey(word), parseYen(word) ?? NaN, parseDate(word) ?? ''];
      return ({words, amountYen, date}) => words.includes(key) || amountYen === yen || date === day;
    }),
  ];
  return filed.filter(({facets}) => facets.some(facet => tests.every(test => test(facet))));
}
