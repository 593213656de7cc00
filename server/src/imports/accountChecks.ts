import type {AccountChecks} from '@choba/core/api/imports';
import {closeYear} from '@choba/core/books/closeYear';
import {type IsoDate, japanDate, yearOf} from '@choba/core/dates';
import {type BalanceCheck, checkBalance, type Move} from '@choba/core/imports/balanceCheck';
import {coverageOf, type Period, periodOf} from '@choba/core/imports/coverage';
import {groupBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import type {Connection} from '@choba/core/records/connection';
import {type JournalEntry, netDebit} from '@choba/core/records/entry';
import {loadBooks} from '../books/loadBooks';
import {connectionStore} from '../connections/connectionStore';
import {dismissalStore} from '../journal/dismissalStore';
import {entryStore} from '../journal/entryStore';
import type {Scope} from '../sync/write';
import {importStore} from './importStore';
import {USERS_LINES} from './lines/lineTable';
import type {HeldLine} from './lines/sourceRow';
import {countLines} from './lines/unbookedLines';

/** One period for each consent, since a lapse between two may have lost lines, and one up to the last sync. */
function feedPeriods(lines: readonly HeldLine[], connection: Connection | undefined): Period[] {
  const fed = lines.filter(line => line.externalId !== null);
  const whole = periodOf(fed);
  if (!whole || !connection?.lastSyncAt) {
    return [];
  }
  return [
    ...Array.from(groupBy(fed, line => line.origin).values(), group => periodOf(group)!),
    {firstDate: whole.lastDate, lastDate: japanDate(new Date(connection.lastSyncAt))},
  ];
}

function movesOf(accountId: string, entries: readonly JournalEntry[]): Move[] {
  return entries.flatMap(({id, date, description, lines}) => {
    const own = lines.filter(line => line.accountId === accountId);
    return own.length > 0 ? [{id, date, description, amountYen: sumBy(own, netDebit)}] : [];
  });
}

/** Entries that wait for review count, or every import would look like a difference. */
function balanceOf(
  accountId: string,
  lines: readonly HeldLine[],
  journal: readonly JournalEntry[],
  mergedInto: ReadonlyMap<string | null, string>,
): BalanceCheck {
  const isOpening = (entry: JournalEntry) => entry.adjustment === 'opening';
  const moves = movesOf(
    accountId,
    journal.filter(entry => !isOpening(entry)),
  );
  const ownIds = new Set(moves.map(move => move.id));
  // An imported journal keeps part of this year under another ledger account, so there is no one balance.
  if (lines.some(({state, twinId}) => state === 'setAside' && twinId && !ownIds.has(twinId))) {
    return {status: 'noBalances'};
  }
  const entryIdOf = ({id, state, twinId}: HeldLine) =>
    (state === 'setAside' && twinId) || (!ownIds.has(id) && mergedInto.get(id)) || id;
  return checkBalance(
    sumBy(movesOf(accountId, journal.filter(isOpening)), move => move.amountYen),
    lines.filter(line => !line.fundedBy).map(line => ({...line, id: entryIdOf(line)})),
    moves,
  );
}

export async function checkAccounts(
  scope: Scope,
  taxYear: number,
  today: IsoDate,
): Promise<AccountChecks> {
  const {derivedEntries} = closeYear(await loadBooks(scope), taxYear, today);
  const journal = (await entryStore.list(scope, taxYear)).concat(derivedEntries);
  const files = await importStore.list(scope);
  const connections = await connectionStore.list(scope);
  const dismissals = await dismissalStore.list(scope);
  const mergedInto = new Map(dismissals.map(({absorbedId, entryId}) => [absorbedId, entryId]));
  const held = await scope.sql.rows<HeldLine>(
    `${USERS_LINES} AND account_id IS NOT NULL ORDER BY date, id`,
    [scope.userId],
  );
  const checks = Array.from(
    groupBy(held, line => line.accountId!),
    ([accountId, lines]) => {
      const periods = [
        ...files.filter(file => file.accountId === accountId),
        ...feedPeriods(
          lines,
          connections.find(connection => connection.accountId === accountId),
        ),
      ];
      const ofYear = lines.filter(line => yearOf(line.date) === taxYear);
      return {
        accountId,
        coverage: coverageOf(periods, taxYear, today),
        balance: balanceOf(accountId, ofYear, journal, mergedInto),
      };
    },
  );
  return {checks, setAsideCount: await countLines(scope, 'setAside')};
}
