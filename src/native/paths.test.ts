import {fileURLToPath} from 'node:url';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {pathOfUri, safeFileName, uriOfPath} from './paths';

test('a path with Japanese, spaces and URL punctuation survives as a URI', () => {
  const path = '/data/Application Support/令和8年分 50% #1?.pdf';
  expect(uriOfPath(path)).toMatch(/^file:\/\/\/[\w/%.]+$/);
  expect(fileURLToPath(uriOfPath(path))).toBe(path);
  expect(pathOfUri(uriOfPath(path))).toBe(path);
});

test('a content URI keeps its encoding, which is part of the document id', () => {
  const uri = 'content://com.android.externalstorage.documents/document/primary%3AA%2Fb.pdf';
  expect(pathOfUri(uri)).toBe(uri);
});

test.each([
  ['領収書 3月.pdf', '領収書 3月.pdf'],
  ['../../databases/choba', '_.._databases_choba'],
  ['10%引き.pdf', '10_引き.pdf'],
  ['..', 'file'],
  [`${'𠮷'.repeat(100)}.pdf`, `${'𠮷'.repeat(56)}.pdf`],
])('the name %s is kept as %s', (name, kept) => {
  expect(safeFileName(name)).toBe(kept);
});

test('any name becomes one part of a path that a file system accepts', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 300, size: 'max'}), name => {
      expect(safeFileName(name)).toMatch(/^[^./][^/]*$/);
      expect(Buffer.byteLength(safeFileName(name))).toBeLessThanOrEqual(255);
    }),
  );
});
