import {chartOf} from '@choba/core/books/chart';
import {findPrecedent, followPrecedent, type Issuer} from '@choba/core/documents/precedent';
import type {ReceiptReading} from '@choba/core/documents/receiptReading';
import type {ScanReading} from '@choba/core/documents/scanReading';
import {suggestForVendor} from '@choba/core/imports/suggest';
import type {JournalEntry} from '@choba/core/records/entry';
import {loadChoices} from '../imports/loadChoices';
import {accountStore} from '../journal/accountStore';
import {entryStore} from '../journal/entryStore';
import type {Scope} from '../sync/write';

const SCANS_RECALLED = 5_000;

/** The entry that the user made of this issuer's latest paper. */
async function loadPrecedent(scope: Scope, issuer: Issuer): Promise<JournalEntry | undefined> {
  const earlier = await scope.sql.rows<Issuer & {entryId: string}>(
    `SELECT entry.id AS "entryId", extracted ->> 'phone' AS phone,
       extracted ->> 'registrationNo' AS "registrationNo",
       extracted ->> 'printedVendor' AS "printedVendor"
     FROM documents JOIN journal_entries entry
       ON (entry.user_id, entry.document_id) = (documents.user_id, documents.id)
     WHERE documents.user_id = $1 AND extracted IS NOT NULL AND entry.status = 'confirmed'
     ORDER BY added_at DESC, entry.id LIMIT $2`,
    [scope.userId, SCANS_RECALLED],
  );
  const precedent = findPrecedent(issuer, earlier);
  return precedent && (await entryStore.read(scope, [precedent.entryId]))[0];
}

/** Adds a suggested account, and the corrections that the user made for this vendor before. */
export async function personalise(scope: Scope, receipt: ReceiptReading): Promise<ScanReading> {
  const {posting, reason, sure} = suggestForVendor(receipt.vendor ?? '', await loadChoices(scope));
  const reading: ScanReading = {
    ...receipt,
    printedVendor: receipt.vendor,
    account: posting.accountId,
    accountReason: reason,
    unsure: sure ? receipt.unsure : [...receipt.unsure, 'account'],
  };
  const entry = await loadPrecedent(scope, reading);
  return entry ? followPrecedent(reading, entry, chartOf(await accountStore.list(scope))) : reading;
}
