import {describe, expect, test} from 'vitest';
import {anEntry} from '../../../test/support/records';
import {newDocument, type StoredDocument} from '../records/document';
import type {JournalEntry} from '../records/entry';
import {findRepeat} from './repeats';
import {ANY_DOCUMENT, type DocumentSearch, fileDocuments, searchDocuments} from './searchDocuments';

const aDocument = (id: string, changes: Partial<StoredDocument> = {}): StoredDocument => ({
  ...newDocument(
    {id, taxYear: 2026, kind: 'receipt', awaitingReview: true},
    'photo.jpg',
    'image/jpeg',
  ),
  contentHash: id,
  date: '2026-03-05',
  amountYen: 1100,
  vendor: 'ローソン',
  ...changes,
});

describe('the same receipt twice', () => {
  const draft = aDocument('new');
  const repeatIn = (entry: JournalEntry, ...documents: StoredDocument[]) =>
    findRepeat(draft, {documents: [...documents, draft], drafts: [draft], entries: [entry]});

  test('is known by its file, whatever was typed', () => {
    const entry = anEntry({documentId: 'old', date: '2026-09-09'});
    expect(repeatIn(entry, aDocument('old', {contentHash: 'new'}))).toEqual({entry});
  });

  test('is known by its date, total and vendor', () => {
    const entry = anEntry({documentId: 'old', counterparty: 'LAWSON 高円寺店'});
    expect(repeatIn(entry)).toEqual({entry});
    expect(repeatIn({...entry, counterparty: '青空文具'})).toBeNull();
    expect(repeatIn({...entry, date: '2026-03-06'})).toBeNull();
  });

  test('may belong to an entry that has no receipt, under any name', () => {
    const entry = anEntry({description: 'VISAデビット'});
    expect(repeatIn(entry)).toEqual({entry});
  });

  test('of two waiting drafts, is the later one', () => {
    const drafts = [aDocument('old'), draft];
    const held = {documents: drafts, drafts, entries: []};
    expect(drafts.map(each => findRepeat(each, held))).toEqual([null, {draft: drafts[0]}]);
  });

  test('is not seen in two files that are both unread', () => {
    const drafts = ['a', 'b'].map(id =>
      aDocument(id, {contentHash: null, date: null, amountYen: null}),
    );
    expect(findRepeat(drafts[1]!, {documents: drafts, drafts, entries: [anEntry()]})).toBeNull();
  });
});

describe('searching documents', () => {
  const filed = fileDocuments(
    [
      aDocument('draft', {date: '2026-05-01', amountYen: 540}),
      aDocument('corrected', {vendor: '誤読', amountYen: 100}),
      aDocument('unread', {date: null, amountYen: null, vendor: ''}),
    ],
    [anEntry({documentId: 'corrected', counterparty: '青空文具'})],
  );
  test.each<[Partial<DocumentSearch>, string[]]>([
    [{}, ['unread', 'draft', 'corrected']],
    [{text: 'ﾛｰｿﾝ'}, ['draft']],
    [{text: '青空　１，１００円'}, ['corrected']],
    [{text: '誤読'}, []],
    [{text: 'R8.5.1'}, ['draft']],
    [{from: '2026-03-05', to: '2026-04-30'}, ['corrected']],
    [{minYen: 540, maxYen: 1099}, ['draft']],
    [{to: '2026/', minYen: NaN}, ['unread', 'draft', 'corrected']],
  ])('%o', (search, ids) => {
    expect(
      searchDocuments(filed, {...ANY_DOCUMENT, ...search}).map(({document}) => document.id),
    ).toEqual(ids);
  });
});
