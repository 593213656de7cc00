import {
  type BookLinesRequest,
  type BookLinesResult,
  type ImportedLine,
  LINE_REASONS,
  type LineReason,
  LINES_PAGE_SIZE,
  type LinesPage,
  type LinesQuery,
  type WaitingYear,
} from '@choba/core/api/imports';
import {yearOf} from '@choba/core/dates';
import {groupBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {Refusal} from '@choba/core/refusal';
import type {Scope, Write} from '../../sync/write';
import {bookHeldLines} from './bookLines';
import {ITS_ENTRY, USERS_LINES} from './lineTable';
import {loadObstacles, type ObstacleOn} from './openYears';
import {type HeldLine, isBookedElsewhere} from './sourceRow';

type List = LinesQuery['list'];

const IS_IN: Record<List, string> = {
  setAside: "state = 'setAside'",
  removed: `state = 'booked' AND NOT EXISTS (${ITS_ENTRY})`,
  changed: `state = 'booked' AND was IS NOT NULL AND EXISTS (${ITS_ENTRY} AND status = 'toReview')`,
};

/** A change has to leave its old day as well as reach its new one. */
function obstacleTo({date, was}: HeldLine, obstacleOn: ObstacleOn): LineReason | null {
  return obstacleOn(date) ?? (was && obstacleOn(was.date) === 'yearLocked' ? 'yearLocked' : null);
}

function listed(line: HeldLine, list: List, obstacleOn: ObstacleOn): ImportedLine {
  const {id, accountId, date, description, amountYen, was} = line;
  const obstacle = obstacleTo(line, obstacleOn);
  const twinIn = accountId ? 'inJournal' : 'inStatement';
  const elsewhere = line.twinId ? twinIn : 'paidElsewhere';
  const reasons: Record<List, LineReason> = {
    setAside: obstacle ?? (isBookedElsewhere(line) ? elsewhere : 'ready'),
    removed: amountYen === 0 ? 'cancelled' : 'removed',
    changed: 'changed',
  };
  const reason = reasons[list];
  const canBook = !obstacle && reason !== 'cancelled' && reason !== 'changed';
  return {id, accountId, date, description, amountYen, was, reason, canBook};
}

export async function countLines({sql, userId}: Scope, list: List): Promise<number> {
  const [counted] = await sql.rows<{total: number}>(
    `SELECT count(*) AS total FROM (${USERS_LINES} AND ${IS_IN[list]}) AS lines`,
    [userId],
  );
  return counted!.total;
}

async function waitingYears({sql, userId}: Scope, obstacleOn: ObstacleOn): Promise<WaitingYear[]> {
  const groups = await sql.rows<Pick<HeldLine, 'date' | 'fundedBy' | 'twinId'> & {total: number}>(
    `SELECT min(date) AS date, funded_by AS "fundedBy", min(twin_id) AS "twinId", count(*) AS total
     FROM imported_lines WHERE user_id = $1 AND ${IS_IN.setAside}
     GROUP BY extract(year FROM date), funded_by, twin_id IS NULL ORDER BY 1 DESC`,
    [userId],
  );
  const waiting = groups.filter(
    group => !isBookedElsewhere(group) && [null, 'yearNotOpen'].includes(obstacleOn(group.date)),
  );
  return Array.from(
    groupBy(waiting, group => yearOf(group.date)),
    ([taxYear, ofYear]) => ({
      taxYear,
      lineCount: sumBy(ofYear, group => group.total),
    }),
  );
}

export async function listLines(scope: Scope, {list, offset}: LinesQuery): Promise<LinesPage> {
  const lines = await scope.sql.rows<HeldLine>(
    `${USERS_LINES} AND ${IS_IN[list]} ORDER BY date DESC, id DESC LIMIT $2 OFFSET $3`,
    [scope.userId, LINES_PAGE_SIZE, offset],
  );
  const obstacleOn = await loadObstacles(scope);
  return {
    lines: lines.map(line => listed(line, list, obstacleOn)),
    total: await countLines(scope, list),
    waitingYears: list === 'setAside' ? await waitingYears(scope, obstacleOn) : [],
  };
}

async function linesAskedFor({sql, userId}: Scope, request: BookLinesRequest): Promise<HeldLine[]> {
  if ('ids' in request) {
    return sql.rows(
      `${USERS_LINES} AND id = ANY($2) AND (${IS_IN.setAside} OR ${IS_IN.removed}) ORDER BY date, id`,
      [userId, request.ids],
    );
  }
  const lines = await sql.rows<HeldLine>(
    `${USERS_LINES} AND ${IS_IN.setAside} AND extract(year FROM date) = $2 ORDER BY date, id`,
    [userId, request.taxYear],
  );
  return lines.filter(line => !isBookedElsewhere(line));
}

/** Lines that are in the books already are passed over, so a repeat does no harm. */
export async function bookOnRequest(
  write: Write,
  request: BookLinesRequest,
): Promise<BookLinesResult> {
  const lines = await linesAskedFor(write, request);
  const obstacleOn = await loadObstacles(write);
  const [obstacle] = lines.flatMap(line => obstacleTo(line, obstacleOn) ?? []);
  if (obstacle) {
    throw new Refusal('invalid', LINE_REASONS[obstacle]);
  }
  await bookHeldLines(write, lines, obstacleOn);
  return {booked: lines.length};
}

/** Books an account's lines whose year has been opened since. A feed would never send them again. */
export async function bookReadyLines(write: Write, accountId: string): Promise<number> {
  const waiting = await write.sql.rows<HeldLine>(
    `${USERS_LINES} AND ${IS_IN.setAside} AND account_id = $2 ORDER BY date, id`,
    [write.userId, accountId],
  );
  const obstacleOn = await loadObstacles(write);
  const ready = waiting.filter(line => !isBookedElsewhere(line) && !obstacleTo(line, obstacleOn));
  await bookHeldLines(write, ready, obstacleOn);
  return ready.length;
}
