import {receiptReadingSchema} from '@choba/core/documents/receiptReading';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {LAYOUTS} from '../../../test/receipts/layouts';
import {layerOf} from '../../../test/support/layerOf';
import {readReceipt} from './readReceipt';

const TODAY = '2027-01-08';
const read = name => readReceipt(layerOf(LAYOUTS.find(each => each.name === name).paper), TODAY);

test.each(LAYOUTS)('$name', async ({paper, vendor, date, total, rates}) => {
  const reading = await readReceipt(layerOf(paper), TODAY);
  expect(reading).toMatchObject({date, total, rates, vendor: expect.stringContaining(vendor)});
});

test('an invoice has an addressee, and may have tax withheld', async () => {
  expect(await read('a fee with income tax withheld')).toMatchObject({
    looksLike: 'invoice',
    addressee: '株式会社みなと企画',
    withheldTaxYen: 20420,
  });
});

test('a meter reading is a bill', async () => {
  expect(await read('an electricity bill')).toMatchObject({
    looksLike: 'bill',
    addressee: '山田 花子',
  });
});

test('the rate is in doubt when part of the total bears no tax', async () => {
  expect((await read('a post office, with stamps that bear no tax')).unsure).toContain('taxRate');
});

test('a date with no weekday is read twice, and is in doubt if the readings differ', async () => {
  const layer = layerOf('2026.-6.26');
  const unsure = async lookAgain => (await readReceipt({...layer, lookAgain}, TODAY)).unsure;
  expect(await unsure(layer.lookAgain)).not.toContain('date');
  expect(await unsure(async () => layerOf('2026.-8.26').rows)).toContain('date');
});

test('any jumble of rows gives a reading that fits the schema', async () => {
  const rows = LAYOUTS.flatMap(({paper}) => paper.split('\n'));
  const row = fc.oneof(
    {arbitrary: fc.constantFrom(...rows), weight: 9},
    fc.string({unit: 'binary'}),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row, {maxLength: 40, size: 'max'}), async jumble => {
      const reading = await readReceipt(layerOf(jumble.join('\n')), TODAY);
      expect(receiptReadingSchema.parse(reading)).toEqual(reading);
    }),
    {numRuns: 200},
  );
});
