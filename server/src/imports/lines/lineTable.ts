import {periodOf} from '@choba/core/imports/coverage';
import type {Scope, Write} from '../../sync/write';
import {type EarlierFile, SETTLING_DAYS} from './restatedLines';
import type {Batch, HeldLine} from './sourceRow';

/** A query's start, to which a caller adds its conditions. */
export const USERS_LINES = `SELECT id, source, account_id AS "accountId", origin, state, date,
    description, amount_yen AS "amountYen", balance_yen AS "balanceYen",
    external_id AS "externalId", reference, funded_by AS "fundedBy", pending, draft, was,
    twin_id AS "twinId"
  FROM imported_lines AS line WHERE user_id = $1`;

/** A subquery for the entry of `line`. */
export const ITS_ENTRY = `SELECT FROM journal_entries AS entry
  WHERE entry.user_id = line.user_id AND entry.id = line.id`;

/** Every line that one of the batch's rows could be. */
export function linesNear({sql, userId}: Scope, {accountId, rows}: Batch): Promise<HeldLine[]> {
  const period = periodOf(rows);
  return sql.rows(
    `${USERS_LINES} AND account_id IS NOT DISTINCT FROM $2
       AND (date BETWEEN $3::date - $6::int AND $4::date + $6::int OR external_id = ANY($5))
     ORDER BY id`,
    [
      userId,
      accountId,
      period?.firstDate,
      period?.lastDate,
      rows.flatMap(row => row.externalId ?? []),
      SETTLING_DAYS,
    ],
  );
}

export function filesNear({sql, userId}: Scope, {accountId, rows}: Batch): Promise<EarlierFile[]> {
  const period = periodOf(rows);
  return sql.rows(
    `SELECT last_date AS "lastDate", to_json(line_ids) AS "lineIds" FROM statement_imports
     WHERE user_id = $1 AND account_id = $2 AND last_date >= $3 AND first_date <= $4`,
    [userId, accountId, period?.firstDate, period?.lastDate],
  );
}

export async function insertLines({sql, userId}: Write, lines: readonly HeldLine[]): Promise<void> {
  await sql.rows(
    `INSERT INTO imported_lines (user_id, id, source, account_id, origin, state, date, description,
       amount_yen, balance_yen, external_id, reference, funded_by, pending, draft, was, twin_id)
     SELECT $1, * FROM json_to_recordset($2) AS given (id text, source text, "accountId" text,
       origin text, state text, date date, description text, "amountYen" bigint,
       "balanceYen" bigint, "externalId" text, reference text, "fundedBy" text, pending boolean,
       draft json, was jsonb, "twinId" text)`,
    [userId, JSON.stringify(lines)],
  );
}

export async function replaceLines(write: Write, lines: readonly HeldLine[]): Promise<void> {
  if (lines.length > 0) {
    await write.sql.rows('DELETE FROM imported_lines WHERE user_id = $1 AND id = ANY($2)', [
      write.userId,
      lines.map(line => line.id),
    ]);
    await insertLines(write, lines);
  }
}

const FEWEST_SHARED_LINES = 3;

/** The account that these rows are evidently from: most of its lines in their period are among them. */
export async function accountHolding(
  {sql, userId}: Scope,
  {source, rows}: Pick<Batch, 'source' | 'rows'>,
): Promise<string | null> {
  const period = periodOf(rows.filter(row => !row.instalment));
  const accounts = await sql.rows<{accountId: string; lines: string[]}>(
    `SELECT account_id AS "accountId",
       array_agg(to_char(date, 'YYYY-MM-DD') || ' ' || amount_yen) AS lines
     FROM imported_lines WHERE user_id = $1 AND source = $2 AND date BETWEEN $3 AND $4
     GROUP BY account_id ORDER BY count(*) DESC, account_id`,
    [userId, source, period?.firstDate, period?.lastDate],
  );
  const offered = new Set(rows.map(row => `${row.date} ${row.amountYen}`));
  const holder = accounts.find(({lines}) => {
    const shared = lines.filter(line => offered.has(line));
    // Equal fares alone prove nothing: two transit cards can make the same trips.
    const amounts = new Set(shared.map(line => line.split(' ')[1]));
    return amounts.size >= FEWEST_SHARED_LINES && shared.length * 2 > lines.length;
  });
  return holder?.accountId ?? null;
}
