import {japanDate} from '@choba/core/dates';
import type {PaperReading} from '@choba/core/documents/paperReading';
import type {ReceiptReading} from '@choba/core/documents/receiptReading';
import {isScanKind, type StoredDocument} from '@choba/core/records/document';
import {readPaper} from '../papers/readPaper';
import {nothingLegible} from '../papers/refusals';
import type {Services} from '../services';
import {storageKey} from '../support/fileStore';

export type Extraction = ReceiptReading | PaperReading;

/** Reads a stored file as the kind of paper that the user said it is, or throws a `Refusal`. */
export async function extract(
  {files, reader, now}: Services,
  userId: string,
  {id, kind, taxYear}: StoredDocument,
): Promise<Extraction> {
  const bytes = await files.read(storageKey(userId, id));
  const today = japanDate(now());
  if (!isScanKind(kind)) {
    const origin = {documentId: id, kind, taxYear, today};
    return reader.readWith(bytes, layer => readPaper(layer, origin));
  }
  const receipt = await reader.readReceipt(bytes, today);
  if (!receipt.total && !receipt.date) {
    throw nothingLegible();
  }
  return receipt;
}
