import {isBuiltIn} from '@choba/core/books/builtInAccounts';
import {groupBy} from '@choba/core/lists';
import {type JournalEntry, type JournalLine, TAX_RATES} from '@choba/core/records/entry';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {yearStore} from '../profiles/yearStore';
import type {RecordStore, Scope} from '../sync/write';
import {accountStore} from './accountStore';

const heads = yearStore('entries', 'journal_entries', ['lines']);

const UNKNOWN_ACCOUNT = text(
  '勘定科目が見つかりません。選び直してください',
  'An account is unknown. Choose it again',
);
const RATES_BY_NAME = new Map(TAX_RATES.map(rate => [String(rate), rate]));

async function withLines({sql, userId}: Scope, entries: JournalEntry[]): Promise<JournalEntry[]> {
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

export const entryStore: RecordStore<'entries'> = {
  ...heads,
  read: async (scope, ids) => withLines(scope, await heads.read(scope, ids)),
  list: async (scope, taxYear) => withLines(scope, await heads.list(scope, taxYear)),

  async upsert(write, entries) {
    const {sql, userId} = write;
    const lines = entries.flatMap(entry => entry.lines);
    await requireAccounts(write, lines);
    await heads.upsert(write, entries);
    await sql.rows('DELETE FROM journal_lines WHERE user_id = $1 AND entry_id = ANY($2)', [
      userId,
      entries.map(entry => entry.id),
    ]);
    await sql.rows(
      `INSERT INTO journal_lines (user_id, entry_id, position, account_id, side, amount_yen,
         tax_rate, qualified_invoice, business_type)
       SELECT $1, * FROM unnest($2::text[], $3::smallint[], $4::text[], $5::text[], $6::bigint[],
         $7::text[], $8::boolean[], $9::smallint[])`,
      [
        userId,
        entries.flatMap(entry => entry.lines.map(() => entry.id)),
        entries.flatMap(entry => entry.lines.map((_, position) => position)),
        lines.map(line => line.accountId),
        lines.map(line => line.side),
        lines.map(line => line.amountYen),
        lines.map(line => line.taxRate),
        lines.map(line => line.qualifiedInvoice),
        lines.map(line => line.businessType),
      ],
    );
  },
};
