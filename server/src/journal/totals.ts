import type {Chart} from '@choba/core/books/chart';
import {watchedAccounts, type YearTotals} from '@choba/core/books/totals';
import type {IsoDate} from '@choba/core/dates';
import type {Scope} from '../sync/write';

const asJson = (query: string) => `(SELECT coalesce(json_agg(found), '[]') FROM (${query}) found)`;

const TOTALS = `
  WITH counted AS NOT MATERIALIZED (
    SELECT *, CASE side WHEN 'debit' THEN amount_yen ELSE -amount_yen END AS net_debit
    FROM journal_lines WHERE user_id = $1 AND tax_year = $2 AND confirmed
  )
  SELECT
    ${asJson(`
      SELECT account_id AS "accountId", side,
        CASE WHEN tax_rate IN ('exempt', 'outOfScope') THEN to_json(tax_rate) ELSE tax_rate::json END
          AS "taxRate",
        qualified_invoice IS NOT FALSE AS "qualifiedInvoice", business_type AS "businessType",
        small_purchase AS "smallPurchase", adjustment, month, (date < $3) IS TRUE AS "beforeCut",
        sum(amount_yen) AS "amountYen", max(amount_yen) AS "largestYen"
      FROM counted
      GROUP BY account_id, month, side, tax_rate, "qualifiedInvoice", business_type, small_purchase,
        adjustment, "beforeCut"`)} AS lines,
    ${asJson(`
      SELECT counterparty, account_id AS "accountId", sum(net_debit) AS "netDebitYen"
      FROM counted WHERE account_id = ANY($4) AND adjustment IS NULL
      GROUP BY counterparty, account_id`)} AS parties,
    ${asJson(`
      SELECT entry_id AS "entryId", date, counterparty, (adjustment = 'opening') IS TRUE AS opening,
        sum(net_debit) FILTER (WHERE account_id = ANY($5)) AS "netDebitYen",
        coalesce(sum(net_debit) FILTER (WHERE account_id = ANY($6)), 0) AS "withheldYen"
      FROM counted WHERE account_id = ANY($5::text[] || $6::text[])
      GROUP BY entry_id, date, counterparty, adjustment
      HAVING sum(net_debit) FILTER (WHERE account_id = ANY($5)) <> 0`)} AS receivables,
    ${asJson(`
      SELECT account_id AS "accountId", date, sum(net_debit) AS "netDebitYen"
      FROM counted WHERE account_id = ANY($7)
      GROUP BY date, account_id`)} AS "cashDays"`;

/** What core's `totalEntries` gives for the year, without reading an entry out of the database. */
export async function loadTotals(
  {sql, userId}: Scope,
  taxYear: number,
  chart: Chart,
  cutDate: IsoDate | null = null,
): Promise<YearTotals> {
  const {byParty, receivable, withheld, cash} = watchedAccounts(chart);
  const accounts = [byParty, receivable, withheld, cash].map(ids => [...ids]);
  const [totals] = await sql.rows<YearTotals>(TOTALS, [userId, taxYear, cutDate, ...accounts]);
  return totals!;
}
