import {receiptReadingSchema} from '@choba/core/documents/receiptReading';
import {Refusal} from '@choba/core/refusal';
import fc from 'fast-check';
import sharp from 'sharp';
import {afterAll, expect, test} from 'vitest';
import {drawPdf, drawPhoto, scannedPdf, stationeryReceipt} from '../../../test/support/drawPaper';
import {checkFile} from './checkFile';
import {createOcrReader} from './ocrReader';
import {withKanaLabels} from './text/withKanaLabels';

const reader = createOcrReader();
afterAll(() => reader.close());

const read = bytes => reader.readReceipt(bytes, '2027-01-08');
const photo = await drawPhoto(stationeryReceipt());
const blank = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'white'}})
    .png()
    .toBuffer();

const FIGURES = {
  date: '2026-03-05',
  total: 1100,
  taxRate: 10,
  rates: [{taxRate: 10, amountYen: 1100}],
  registrationNo: 'T7123456789012',
  phone: '0355500123',
};

test('a photo of a receipt gives every field, kana included', async () => {
  expect(await read(photo)).toMatchObject({
    ...FIGURES,
    vendor: 'あおぞら文具店',
    looksLike: 'receipt',
  });
});

test.each([
  ['sideways, as WebP', image => image.rotate(90).webp()],
  [
    'upside down and askew, as grey PNG',
    image => image.rotate(187, {background: '#444'}).toColourspace('b-w').png(),
  ],
  [
    'small, faded and blurred',
    image => image.resize(450).linear(0.5, 120).blur(0.6).jpeg({quality: 50}),
  ],
])('%s', async (_, spoil) => {
  expect(await read(await spoil(sharp(photo)).toBuffer())).toMatchObject(FIGURES);
});

test('a scanner’s PDF is read as a picture', async () => {
  const onOrange = await drawPhoto(stationeryReceipt(), {paperColour: '#f8b070'});
  expect(await read(await scannedPdf(onOrange))).toMatchObject(FIGURES);
});

test('a PDF’s own text comes in rows, with each line’s page and place', async () => {
  const pdf = await drawPdf(`${stationeryReceipt()}\f${stationeryReceipt('2026-04-01')}`);
  const rows = await reader.readWith(pdf, layer => layer.rows);
  const [first, second] = rows.filter(({text}) => text === 'コピー用紙 A4\t¥660');
  const [label, amount] = first.lines;
  expect([label.page, second.lines[0].page]).toEqual([0, 1]);
  expect(amount.frame.x).toBeGreaterThan(label.frame.x + label.frame.width);
  expect(amount.frame.y).toBeCloseTo(label.frame.y);
});

test('another parser can ask for the kana of chosen rows', async () => {
  const [row] = await reader.readWith(photo, layer =>
    withKanaLabels(
      layer,
      layer.rows.filter(({text}) => text.endsWith('¥440')),
    ),
  );
  expect(row.text).toBe('ボールペン\t¥440');
});

test.each([
  [600, 800],
  [1, 1],
  [2, 30_000],
])('a blank %i × %i image gives a blank reading', async (width, height) => {
  expect(await read(await blank(width, height))).toMatchObject({
    vendor: null,
    total: null,
    unsure: ['vendor', 'date', 'total', 'taxRate'],
  });
});

test('papers are read one at a time, and a refusal holds up no other', async () => {
  const pdf = await drawPdf(stationeryReceipt());
  const steps = [];
  async function parse() {
    steps.push('start');
    await checkFile(pdf);
    steps.push('end');
  }
  const results = await Promise.allSettled(
    [pdf, pdf.subarray(0, 99), pdf].map(bytes => reader.readWith(bytes, parse)),
  );
  expect(results.map(({status}) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(steps).toEqual(['start', 'end', 'start', 'end']);
});

test('a damaged file gives a refusal or a reading, never a crash or a hang', async () => {
  const slip = await drawPhoto('合計|¥1,100');
  const files = [
    slip,
    await sharp(slip).png().toBuffer(),
    await sharp(slip).webp().toBuffer(),
    // sharp cannot write HEVC, so this is a HEIF container around another codec.
    (await sharp(slip).avif({effort: 0}).toBuffer()).fill('heic', 8, 12),
    await drawPdf(stationeryReceipt()),
    await scannedPdf(slip),
  ];
  const damage = fc.record({
    file: fc.nat(files.length - 1),
    keptPercent: fc.oneof(fc.constant(100), fc.nat(99)),
    overwrites: fc.array(fc.tuple(fc.oneof(fc.nat(400), fc.nat()), fc.nat(255)), {minLength: 3}),
  });
  let refusals = 0;
  const expectRefusal = error => {
    expect(error).toBeInstanceOf(Refusal);
    refusals++;
  };
  await fc.assert(
    fc.asyncProperty(damage, async ({file, keptPercent, overwrites}) => {
      const whole = Buffer.from(files[file]);
      overwrites.forEach(([at, byte]) => (whole[at % whole.length] = byte));
      const bytes = whole.subarray(0, (whole.length * keptPercent) / 100);
      await checkFile(bytes).catch(expectRefusal);
      await read(bytes).then(receiptReadingSchema.parse, expectRefusal);
    }),
    {numRuns: 60},
  );
  expect(refusals).toBeGreaterThan(40);
});
