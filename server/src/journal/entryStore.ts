import {isBuiltIn} from '@choba/core/books/builtInAccounts';
import {isSmallPurchase} from '@choba/core/books/totals';
import {monthOf} from '@choba/core/dates';
import {groupBy} from '@choba/core/lists';
import {type JournalEntry, type JournalLine, TAX_RATES} from '@choba/core/records/entry';
import {refuseField} from '@choba/core/refusal';
import {yearStore} from '../profiles/yearStore';
import type {RecordStore, Scope, Write} from '../sync/write';
import {accountStore, UNKNOWN_ACCOUNT} from './accountStore';
import {keepHistory} from './history';

const heads = yearStore('entries', 'journal_entries', ['lines']);

const RATES_BY_NAME = new Map(TAX_RATES.map(rate => [String(rate), rate]));

async function withLines({sql, userId}: Scope, entries: JournalEntry[]): Promise<JournalEntry[]> {
  if (entries.length === 0) {
    return [];
  }
  const rows = await sql.rows<Required<JournalLine> & {entryId: string}>(
    `SELECT entry_id AS "entryId", account_id AS "accountId", side, amount_yen AS "amountYen",
       tax_rate AS "taxRate", qualified_invoice AS "qualifiedInvoice", business_type AS "businessType"
     FROM journal_lines WHERE user_id = $1 AND entry_id = ANY($2) ORDER BY position`,
    [userId, entries.map(entry => entry.id)],
  );
  const byEntry = groupBy(rows, row => row.entryId);
  return entries.map(entry => ({
    ...entry,
    lines: (byEntry.get(entry.id) ?? []).map(row => ({
      accountId: row.accountId,
      side: row.side,
      amountYen: row.amountYen,
      taxRate: RATES_BY_NAME.get(String(row.taxRate))!,
      qualifiedInvoice: row.qualifiedInvoice ?? undefined,
      businessType: row.businessType ?? undefined,
    })),
  }));
}

async function requireAccounts(scope: Scope, lines: readonly JournalLine[]): Promise<void> {
  const own = [...new Set(lines.map(line => line.accountId))].filter(id => !isBuiltIn(id));
  if (own.length > 0 && (await accountStore.read(scope, own)).length < own.length) {
    throw refuseField('lines', UNKNOWN_ACCOUNT);
  }
}

async function insertLines({sql, userId}: Write, entries: readonly JournalEntry[]): Promise<void> {
  const rows = entries.flatMap(entry =>
    entry.lines.map((line, position) => ({entry, line, position})),
  );
  await sql.rows(
    `INSERT INTO journal_lines (user_id, entry_id, position, account_id, side, amount_yen, tax_rate,
       qualified_invoice, business_type, tax_year, month, date, confirmed, small_purchase,
       adjustment, counterparty)
     SELECT $1, * FROM unnest($2::text[], $3::smallint[], $4::text[], $5::text[], $6::bigint[],
       $7::text[], $8::boolean[], $9::smallint[], $10::smallint[], $11::smallint[], $12::date[],
       $13::boolean[], $14::boolean[], $15::text[], $16::text[])`,
    [
      userId,
      rows.map(({entry}) => entry.id),
      rows.map(({position}) => position),
      rows.map(({line}) => line.accountId),
      rows.map(({line}) => line.side),
      rows.map(({line}) => line.amountYen),
      rows.map(({line}) => line.taxRate),
      rows.map(({line}) => line.qualifiedInvoice),
      rows.map(({line}) => line.businessType),
      rows.map(({entry}) => entry.taxYear),
      rows.map(({entry}) => monthOf(entry.date)),
      rows.map(({entry}) => entry.date),
      rows.map(({entry}) => entry.status === 'confirmed'),
      rows.map(({entry, line}) => isSmallPurchase(line, entry)),
      rows.map(({entry}) => entry.adjustment),
      rows.map(({entry}) => entry.counterparty),
    ],
  );
}

function confirmedAmong(scope: Scope, held: readonly JournalEntry[]): Promise<JournalEntry[]> {
  return withLines(
    scope,
    held.filter(entry => entry.status === 'confirmed'),
  );
}

export const entryStore: RecordStore<'entries'> = {
  ...heads,
  read: async (scope, ids) => withLines(scope, await heads.read(scope, ids)),
  list: async (scope, taxYear) => withLines(scope, await heads.list(scope, taxYear)),

  async upsert(write, entries) {
    await requireAccounts(
      write,
      entries.flatMap(entry => entry.lines),
    );
    const held = await heads.read(
      write,
      entries.map(entry => entry.id),
    );
    const confirmed = await confirmedAmong(write, held);
    await heads.upsert(write, entries);
    if (held.length > 0) {
      await write.sql.rows('DELETE FROM journal_lines WHERE user_id = $1 AND entry_id = ANY($2)', [
        write.userId,
        held.map(entry => entry.id),
      ]);
    }
    await insertLines(write, entries);
    await keepHistory(write, confirmed, entries);
  },

  async erase(write, ids) {
    const confirmed = await confirmedAmong(write, await heads.read(write, ids));
    await heads.erase(write, ids);
    await keepHistory(write, confirmed, []);
  },
};
