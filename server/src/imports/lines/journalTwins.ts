import type {BuiltInId} from '@choba/core/books/builtInAccounts';
import {type Chart, chartOf} from '@choba/core/books/chart';
import {periodOf} from '@choba/core/imports/coverage';
import {STATEMENT_TYPES} from '@choba/core/imports/statementFile';
import {statementTypeOf} from '@choba/core/imports/transaction';
import {groupBy} from '@choba/core/lists';
import {type JournalLine, netDebit} from '@choba/core/records/entry';
import {accountStore} from '../../journal/accountStore';
import type {Scope} from '../../sync/write';
import {ITS_ENTRY, USERS_LINES} from './lineTable';
import type {Batch, HeldLine, SourceRow} from './sourceRow';

/** Gives the id of the journal's entry that a new row repeats. Each payment answers for one row. */
type TakeTwin = (row: SourceRow) => string | null;

/** Where a journal books what went through a card or an account that it has no name for. */
const STAND_INS: readonly BuiltInId[] = ['accrued', 'ownerFunds', 'ownerDrawings'];

function paymentsIn({draft}: SourceRow, source: Batch['source'], chart: Chart): JournalLine[] {
  const lines = draft && !draft.adjustment ? draft.lines : [];
  const roleOf = (line: JournalLine) => chart.get(line.accountId).role;
  return lines.some(line => statementTypeOf(roleOf(line)))
    ? lines.filter(line => statementTypeOf(roleOf(line)) === source)
    : lines.filter(line => STAND_INS.includes(roleOf(line)));
}

/**
 * Someone who switches mid-year imports their journal and then links the same bank, whose feed
 * reaches back over it. `held` are the account's lines, which may have taken some twins already.
 */
export async function journalTwins(
  scope: Scope,
  {source, rows}: Batch,
  held: readonly HeldLine[],
): Promise<TakeTwin> {
  const period = periodOf(rows);
  const entries =
    source === 'journalFile' || !period
      ? []
      : await scope.sql.rows<HeldLine>(
          `${USERS_LINES} AND account_id IS NULL AND date BETWEEN $2 AND $3
             AND (state = 'setAside' OR EXISTS (${ITS_ENTRY})) ORDER BY id DESC`,
          [scope.userId, period.firstDate, period.lastDate],
        );
  if (entries.length === 0) {
    return () => null;
  }
  const chart = chartOf(await accountStore.list(scope));
  const taken = new Set(held.map(({twinId, amountYen}) => `${twinId} ${amountYen}`));
  const payments = entries
    .flatMap(entry => paymentsIn(entry, source, chart).map(line => ({entry, yen: netDebit(line)})))
    .filter(({entry, yen}) => !taken.has(`${entry.id} ${yen}`));
  const free = groupBy(payments, ({entry, yen}) => `${entry.date} ${yen}`);
  return ({date, amountYen}) => free.get(`${date} ${amountYen}`)?.pop()?.entry.id ?? null;
}

/** The statements' lines that a journal's row repeats. An `untouched` one holds no work of the user's. */
type TakeStatementTwins = (row: SourceRow) => {line: HeldLine; untouched: boolean}[];

/** The same switch made the other way round. The lines of `takenIds` answer for a row already. */
export async function statementTwins(
  scope: Scope,
  {rows}: Batch,
  takenIds: ReadonlySet<string | null>,
): Promise<TakeStatementTwins> {
  const period = periodOf(rows);
  const linesThatAre = async (untouched: boolean) => {
    const lines = await scope.sql.rows<HeldLine>(
      `${USERS_LINES} AND account_id IS NOT NULL AND twin_id IS NULL AND date BETWEEN $2 AND $3
         AND EXISTS (${ITS_ENTRY} AND (status = 'toReview' AND document_id IS NULL) = $4)
       ORDER BY id DESC`,
      [scope.userId, period?.firstDate, period?.lastDate, untouched],
    );
    return lines.filter(({id}) => !takenIds.has(id)).map(line => ({line, untouched}));
  };
  const free = groupBy(
    (await linesThatAre(true)).concat(await linesThatAre(false)),
    ({line}) => `${line.source} ${line.date} ${line.amountYen}`,
  );
  if (free.size === 0) {
    return () => [];
  }
  const chart = chartOf(await accountStore.list(scope));
  return row => {
    const answered = new Set<JournalLine>();
    return STATEMENT_TYPES.flatMap(source =>
      paymentsIn(row, source, chart).flatMap(payment => {
        const twin =
          !answered.has(payment) && free.get(`${source} ${row.date} ${netDebit(payment)}`)?.pop();
        return twin && answered.add(payment) ? twin : [];
      }),
    );
  };
}
