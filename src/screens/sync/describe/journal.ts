import {longDate} from '@choba/core/dateWords';
import {asYear, fields, inYen, joined, listOf, written, yesNo} from '@choba/core/describe/telling';
import type {LedgerAccount} from '@choba/core/records/account';
import type {Dismissal} from '@choba/core/records/dismissal';
import type {Particulars, StoredDocument} from '@choba/core/records/document';
import {type JournalEntry, type JournalLine, sideTotal} from '@choba/core/records/entry';
import {BUSINESS_TYPES} from '@choba/core/tax/consumption/rules';
import type {Text} from '@choba/core/text';
import {commonWords as common} from '../../../i18n/catalogs/common';
import {journalWords as journal} from '../../../i18n/catalogs/journal';
import {scanWords as scan} from '../../../i18n/catalogs/scan';
import {fieldWords as own} from '../../../i18n/catalogs/sync/fields';
import type {Kind} from './kind';
import type {Names} from './names';

function lineWords(line: JournalLine, names: Names): Text {
  const {accountId, amountYen, taxRate, qualifiedInvoice, businessType} = line;
  return joined([
    names.account(accountId),
    inYen(amountYen),
    taxRate !== 'outOfScope' && journal[`rate_${taxRate}`],
    qualifiedInvoice !== undefined && journal[qualifiedInvoice ? 'invoice' : 'noInvoice'],
    businessType && BUSINESS_TYPES[businessType].name,
  ]);
}

export const entries: Kind<JournalEntry> = {
  heading({description, counterparty, date, lines}, names) {
    const accountIds = [...new Set(lines.map(line => line.accountId))];
    const typed = description || counterparty;
    return {
      name: typed ? written(typed) : joined(accountIds.map(names.account), ' / '),
      kind: own.entry,
      when: longDate(date),
      amountYen: sideTotal(lines, 'debit'),
    };
  },
  parts: (entry, names) =>
    fields<JournalEntry>({
      id: null,
      date: [journal.date, longDate],
      taxYear: [common.taxYear, asYear],
      description: [journal.description, written],
      counterparty: [journal.counterparty, written],
      lines: [
        journal.amount,
        listOf<JournalLine>(
          ({side}) => names.side(side),
          line => lineWords(line, names),
        ),
      ],
      documentId: [common.attachment, names.document],
      status: [journal.status, status => journal[status]],
      source: [own.source, source => own[`source_${source}`]],
      adjustment: [own.adjustment, kind => own[`adjustment_${kind}`]],
      externalTxnId: [own.importedLine, yesNo, common.no],
    })(entry),
};

export const accounts: Kind<LedgerAccount> = {
  heading: ({name}) => ({name: written(name), kind: journal.account}),
  parts: (account, names) =>
    fields<LedgerAccount>({
      id: null,
      builtIn: null,
      name: [journal.accountName, written],
      code: [own.accountCode, written],
      kind: [own.accountKind, kind => journal[`kind_${kind}`]],
      parentId: [journal.parent, names.account],
      defaultTaxRate: [journal.usualRate, rate => journal[`rate_${rate}`]],
      archived: [journal.archived, yesNo],
    })(account),
};

export const dismissals: Kind<Dismissal> = {
  heading: ({entryId}, names) => ({kind: own.dismissal, when: names.entry(entryId)}),
  parts: (dismissal, names) =>
    fields<Dismissal>({
      id: null,
      kind: [own.suggestedAs, kind => own[`pair_${kind}`]],
      entryId: [own.entry, names.entry],
      otherName: [own.pairedWith, written],
      absorbedId: [own.absorbed, names.entry],
    })(dismissal),
};

/** No device edits a document, so these parts need only say which one it is. */
export const documents: Kind<StoredDocument> = {
  heading: ({vendor, fileName, kind, date, amountYen}) => ({
    name: written(vendor || fileName),
    kind: scan[`kind_${kind}`],
    when: date ? longDate(date) : undefined,
    amountYen: amountYen ?? undefined,
  }),
  parts: fields<Particulars & Pick<StoredDocument, 'fileName' | 'awaitingReview'>>({
    fileName: [common.file, written],
    awaitingReview: [journal.toReview, yesNo],
    date: [scan.date, longDate],
    vendor: [scan.vendor, written],
    amountYen: [scan.total, inYen],
  }),
};
