import type {ReceiptReading} from '@choba/core/documents/receiptReading';
import type {DocumentReader} from '@choba/server/reading/documentReader';
import {openTextLayer} from '@choba/server/reading/openTextLayer';
import sharp from 'sharp';

/** What the stand-in reads from any file that it has no script for. */
const FIXED_RECEIPT: ReceiptReading = {
  looksLike: 'receipt',
  vendor: 'あおぞら文具店',
  vendorCandidates: ['あおぞら文具店'],
  addressee: null,
  registrationNo: 'T7123456789012',
  phone: '0355500123',
  date: '2026-03-05',
  total: 1100,
  withheldTaxYen: null,
  taxRate: 10,
  rates: [{taxRate: 10, amountYen: 1100}],
  paidBy: null,
  unsure: [],
};

/** Changes to the fixed receipt. A function can hold the reading up, or throw to fail it. */
type Script = Partial<ReceiptReading> | (() => Promise<Partial<ReceiptReading>>);

export type StandInReader = DocumentReader & {
  /** A PNG unlike any other, which will be read as `script` says. */
  photoOf(script?: Script): Promise<Buffer>;
};

const noModel = () => Promise.reject(new Error('The stand-in reader has no models'));

/** Reads no pictures. A deduction paper is really read if it is a PDF that holds its text. */
export function standInReader(): StandInReader {
  const scripts = new Map<string, Script>();
  let photos = 0;
  return {
    async photoOf(script = {}) {
      const create = {
        width: 90,
        height: 120 + photos++,
        channels: 3,
        background: '#e8e2d0',
      } as const;
      const bytes = await sharp({create}).png().toBuffer();
      scripts.set(bytes.toString('base64'), script);
      return bytes;
    },
    async readReceipt(bytes) {
      const script = scripts.get(bytes.toString('base64'));
      return {...FIXED_RECEIPT, ...(typeof script === 'function' ? await script() : script)};
    },
    readWith: async (bytes, parse) =>
      parse(await openTextLayer(bytes, {paddle: noModel, tesseract: noModel})),
    close: async () => {},
  };
}
