import type {IsoDate} from '@choba/core/dates';
import type {
  LeftOutLine,
  Proof,
  StatementChoices,
  StatementReading,
  StatementRow,
  StatementType,
} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {leaveOut, refuseFirstFault} from './leftOut';
import {inDateOrder} from './statement/chronology';
import {withDirections} from './statement/directions';
import {type DatedDraft, draftsOf, type Situation} from './statement/drafts';
import {type Layout, layoutOf} from './statement/layout';
import {proofByBalances, proofByTotals} from './statement/proof';
import {Ambiguity} from './statement/questions';
import {withSideAmountsApart} from './statement/sideAmounts';
import {fundingOf} from './statement/vocabulary';
import {readTable, type TableLine} from './table';

/** Reads a bank, card or e-money CSV. Every line that is not blank ends as a row or in `leftOut`. */
export function readStatement(
  bytes: Uint8Array,
  type: StatementType,
  choices: StatementChoices,
  today: IsoDate,
): StatementReading {
  const table = readTable(bytes);
  const layout = layoutOf(table, type);
  try {
    return {
      kind: 'rows',
      layout: layout.fingerprint,
      ...readRows(table, layout, {type, choices, today}),
    };
  } catch (error) {
    if (error instanceof Ambiguity) {
      return {kind: 'question', layout: layout.fingerprint, question: error.question};
    }
    throw error;
  }
}

const moves = ({inYen, outYen}: {inYen: number; outYen: number}) => inYen !== 0 || outYen !== 0;

function readRows(
  table: TableLine[],
  layout: Layout,
  situation: Situation,
): {rows: StatementRow[]; leftOut: LeftOutLine[]; proof: Proof | null} {
  const parts = layout
    .sections(situation.choices)
    .map(section => ({section, ...draftsOf(section, situation)}));
  const {dated, undated} = inDateOrder(
    parts.flatMap(part => part.drafts),
    situation,
  );
  const settled = withSideAmountsApart(withDirections(dated, situation));
  const steps = settled.flatMap(rowsOf);
  const rows = withSoundIds(steps.filter(moves));
  const notes = settled.filter(draft => !moves(draft)).map(({source}) => leaveOut(source, 'note'));
  const leftOut = sortBy(
    [...layout.leftOut, ...parts.flatMap(part => part.leftOut), ...undated, ...notes],
    ({line}) => line,
  );
  if (rows.length === 0) {
    refuseFirstFault(leftOut);
  }
  const above = new Set(
    layout.leftOut.map(
      ({line, reason}) => situation.type === 'card' && reason === 'heading' && line,
    ),
  );
  const titles = table.filter(({line}) => above.has(line));
  const proof = proofByBalances(steps) ?? proofByTotals(rows, parts, titles);
  return {rows, leftOut, proof};
}

/** A line with money both in and out, such as a fare with an automatic top-up, is two rows. */
function rowsOf(draft: DatedDraft): StatementRow[] {
  const amounts = moves(draft) ? [draft.inYen, -draft.outYen].filter(Boolean) : [0];
  return amounts.map((yen, index) => ({
    line: draft.source.line,
    date: draft.date,
    description: draft.description,
    inYen: Math.max(yen, 0),
    outYen: Math.max(-yen, 0),
    balanceYen: index === amounts.length - 1 ? draft.balanceYen : null,
    sourceId: /^[\w-]{10,100}$/.test(draft.id) ? draft.id : null,
    instalment: draft.instalment,
    pending: draft.pending,
    ...fundingOf(draft.funding, draft.description, yen),
  }));
}

/** A column in which a value repeats, or which merely counts the rows, holds no ids at all. */
function withSoundIds(rows: StatementRow[]): StatementRow[] {
  const ids = rows.flatMap(row => row.sourceId ?? []);
  const sound = new Set(ids).size === ids.length && !ids.some(id => Number(id) === 1);
  return sound ? rows : rows.map(row => ({...row, sourceId: null}));
}
