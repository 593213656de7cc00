import {expect, test} from 'vitest';
import {EMPTY_TALLY} from '../records/statementImport';
import {isImported, leftToImport, otherHolderOf, withFile, withFileAnswer} from './fileBatch';

const batchOf = (...previews) => ({
  options: {type: 'card', accountId: 'mine'},
  files: previews.map((preview, n) => ({id: `f${n}`, choices: {}, preview, imported: null})),
});

test('an answer goes to every file of the layout, and a year to its own file', () => {
  const batch = batchOf(
    {kind: 'question', layout: 'a'},
    {kind: 'summary', layout: 'a'},
    {kind: 'question', layout: 'b'},
    {kind: 'refused'},
  );
  const toReadAgain = answer =>
    withFileAnswer(batch, batch.files[0], answer)
      .files.filter(file => !file.preview)
      .map(file => [file.id, file.choices]);
  expect(toReadAgain({dateOrder: 'dmy'})).toEqual([
    ['f0', {dateOrder: 'dmy'}],
    ['f1', {dateOrder: 'dmy'}],
  ]);
  expect(toReadAgain({year: 2026})).toEqual([['f0', {year: 2026}]]);
});

test('an import that stopped half-way goes on with the files that are left', () => {
  const importNext = batch => withFile(batch, {...leftToImport(batch)[0], imported: EMPTY_TALLY});
  const half = importNext(batchOf({kind: 'summary'}, {kind: 'refused'}, {kind: 'summary'}));
  expect(leftToImport(half).map(file => file.id)).toEqual(['f2']);
  expect([batchOf({kind: 'refused'}), half, importNext(half)].map(isImported)).toEqual([
    false,
    false,
    true,
  ]);
});

test('lines that another account holds are noticed', () => {
  const heldBy = likelyAccountId => ({kind: 'summary', likelyAccountId});
  expect(otherHolderOf(batchOf(heldBy(null), heldBy('mine')))).toBeNull();
  expect(otherHolderOf(batchOf(heldBy('mine'), heldBy('other')))).toBe('other');
});
