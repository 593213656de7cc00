import {deflateSync} from 'node:zlib';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {drawPdf, drawPhoto, stationeryReceipt} from '../../../test/support/drawPaper';
import {checkFile} from './checkFile';
import {createOcrReader} from './ocrReader';

const photo = await drawPhoto(stationeryReceipt());
const pages = count => drawPdf(Array(count).fill('請求書').join('\f'));
const DAMAGED = 'This file is damaged and cannot be opened. Take the photo or save the file again';

test.each(['jpeg', 'png', 'webp'])(
  'a %s is accepted whole, and refused when cut short',
  async format => {
    const bytes = await sharp(photo).toFormat(format).toBuffer();
    expect(await checkFile(bytes)).toBe(`image/${format}`);
    await expect(checkFile(bytes.subarray(0, bytes.length * 0.8))).rejects.toThrow(DAMAGED);
  },
);

test('a HEIC is accepted whole, and refused when cut short', async () => {
  // sharp cannot write HEVC, so this is the same container around another codec.
  const bytes = (await sharp(photo).resize(200).avif({effort: 0}).toBuffer()).fill('heic', 8, 12);
  expect(await checkFile(bytes)).toBe('image/heic');
  await expect(checkFile(bytes.subarray(0, -100))).rejects.toThrow(DAMAGED);
});

test('a PDF may have ten pages and no more', async () => {
  expect(await checkFile(await pages(10))).toBe('application/pdf');
  await expect(checkFile(await pages(11))).rejects.toThrow(
    'A PDF can have at most 10 pages. Save only the pages that you need',
  );
});

test('a locked PDF is told from a damaged one', async () => {
  await expect(checkFile(await drawPdf('請求書', {password: 'secret'}))).rejects.toThrow(
    'This PDF is protected by a password. Save a copy without one',
  );
  await expect(checkFile(Buffer.from('%PDF-1.7\nnothing else'))).rejects.toThrow(DAMAGED);
});

test('an image is refused for the size that its header claims', async () => {
  const huge = Buffer.from(photo);
  const frameHeader = huge.indexOf('ffc0', 'hex');
  huge.writeUInt16BE(8000, frameHeader + 5);
  huge.writeUInt16BE(6501, frameHeader + 7);
  await expect(checkFile(huge)).rejects.toThrow(
    'This image is over 52 megapixels. Save it at a lower resolution',
  );
});

test('another kind of image is refused', async () => {
  await expect(checkFile(await sharp(photo).tiff().toBuffer())).rejects.toThrow(
    'This kind of file cannot be used',
  );
});

test('a small PDF that unpacks past the memory limit is refused', async () => {
  const packed = deflateSync(deflateSync(Buffer.alloc(300_000_000, ' '), {level: 1}));
  const pdf = Buffer.concat([
    Buffer.from(`%PDF-1.4
      1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
      2 0 obj <</Type/Pages/Count 1/Kids[3 0 R]>> endobj
      3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 99 99]/Contents 4 0 R>> endobj
      4 0 obj <</Filter[/FlateDecode/FlateDecode]/Length ${packed.length}>> stream\n`),
    packed,
    Buffer.from('\nendstream endobj trailer <</Root 1 0 R>>'),
  ]);
  await expect(createOcrReader().readWith(pdf, () => {})).rejects.toThrow(
    'This PDF is too complex to open. Use a photo or a screenshot of it',
  );
});
