import type {IsoDate} from '@choba/core/dates';
import type {ReceiptReading} from '@choba/core/documents/receiptReading';
import type {TextLayer} from './text/textLayer';

/** Reads papers, one at a time. A file that cannot be opened rejects with a `Refusal`. */
export type DocumentReader = {
  /** `today` tells the day of a purchase from a coupon's last day. */
  readReceipt(bytes: Buffer, today: IsoDate): Promise<ReceiptReading>;
  /** For other kinds of paper. The layer can be used until `parse` has finished. */
  readWith<T>(bytes: Buffer, parse: (layer: TextLayer) => T | Promise<T>): Promise<T>;
  /** Frees the models once the readings under way are done. Until then the process cannot exit. */
  close(): Promise<void>;
};
