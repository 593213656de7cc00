import {searchJournal} from '@choba/core/books/searchJournal';
import type {ConsumptionReturn} from '@choba/core/records/consumptionReturn';
import {prepareConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {expect, test} from 'vitest';
import {booksFrom} from '../../test/support/books';
import {aProfile} from '../../test/support/records';
import {designerBooks} from './books/designer';
import type {SampleBooks} from './books/sampleBooks';
import {shopBooks} from './books/shop';
import {designerConsumptionReturn, shopConsumptionReturn} from './consumptionAnswers';

function prepared(sample: SampleBooks, returnType: 'blue' | 'white', record: ConsumptionReturn) {
  const profiles = [aProfile({returnType, consumptionTaxLiable: true})];
  const books = booksFrom({...sample, yearEnds: [sample.yearEnd], profiles});
  return {chart: books.chart, ...prepareConsumptionTax(books, [record], 2026)};
}
const designer = prepared(designerBooks, 'blue', designerConsumptionReturn);
const shop = prepared(shopBooks, 'white', shopConsumptionReturn);

test('the designer pays ¥120,000 by 2割特例, against ¥300,000 by the simplified method', () => {
  const open = designer.methods.filter(({status}) => status === 'open');
  expect(open.map(({method, tax}) => [method, tax?.settlement.payable.amountYen])).toEqual([
    ['twentyPercent', 120_000],
    ['simplified', 300_000],
  ]);
  expect(designer.filing).toMatchObject({method: 'twentyPercent', form: 'simplified'});
});

test('the shop pays ¥263,800 by the general method', () => {
  expect(shop.filing).toMatchObject({
    method: 'general',
    settlement: {
      national: {due: {amountYen: 205_800}},
      local: {due: {amountYen: 58_000}},
      payable: {amountYen: 263_800},
    },
  });
});

test("each cell of the shop's table opens the entries that add up to it", () => {
  const cells = Object.values(shop.table).flatMap(rows => rows.flatMap(row => row.cells));
  const opened = cells.map(
    ({origin}) => searchJournal(shopBooks.entries, origin.filter, shop.chart).sumYen,
  );
  expect(cells.length).toBeGreaterThan(8);
  expect(opened).toEqual(cells.map(cell => cell.amountYen));
});
