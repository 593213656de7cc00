import fc from 'fast-check';
import {expect, test} from 'vitest';
import {matchRows} from './matchRows';
import {sourceRow} from './sourceRow';

const row = (day, description, amountYen, more = {}) =>
  sourceRow({date: `2026-03-1${day}`, description, amountYen, ...more});

function afterImport(held, origin, rows) {
  const matches = matchRows({origin, rows}, held);
  return [...held, ...rows.filter(each => !matches.has(each)).map(each => ({...each, origin}))];
}

const described = rows =>
  rows.map(each => `${each.date} ${each.description} ${each.amountYen}`).sort();

test('any downloads of whole days, in any layouts and order, add up to the account itself', () => {
  const day = fc.integer({min: 0, max: 6});
  const account = fc.array(
    fc.tuple(day, fc.constantFrom('運賃', '青空屋'), fc.constantFrom(-200, -500)),
    {maxLength: 25},
  );
  const downloads = fc.array(fc.tuple(day, day, fc.constantFrom('one', 'other')), {maxLength: 6});
  fc.assert(
    fc.property(account, downloads, (lines, files) => {
      const within =
        ([from, to]) =>
        ([on]) =>
          from <= on && on <= to;
      const rowsOf = some => some.map(line => row(...line));
      const held = files.reduce(
        (so, file) => afterImport(so, file[2], rowsOf(lines.filter(within(file)))),
        [],
      );
      const seen = lines.filter(line => files.some(file => within(file)(line)));
      expect(described(held)).toEqual(described(rowsOf(seen)));
    }),
    {numRuns: 2000},
  );
});

test('where two sources overlap, a purchase may be dated a few days apart', () => {
  const held = afterImport([], 'one', [
    row(0, '運賃', -200),
    row(1, '青空屋', -500),
    row(5, '運賃', -200),
  ]);
  const rows = [
    row(0, '運賃', -200),
    row(3, '青空屋', -500),
    row(5, '運賃', -200),
    row(6, '運賃', -200),
  ];
  expect(afterImport(held, 'other', rows).slice(3)).toMatchObject([{date: '2026-03-16'}]);
});

test('in one layout, another shop or another id makes another transaction', () => {
  const held = afterImport([], 'one', [row(0, '青空屋', -500, {reference: 'a'})]);
  expect(afterImport(held, 'one', [row(0, '若葉屋', -500)])).toHaveLength(2);
  expect(afterImport(held, 'one', [row(0, '青空屋', -500, {reference: 'b'})])).toHaveLength(2);
});
