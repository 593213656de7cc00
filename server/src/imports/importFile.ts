import {
  type FileQuestion,
  type ImportOptions,
  type ImportPreview,
  type ImportRequest,
  type ImportResult,
  PREVIEW_LIMITS,
} from '@choba/core/api/imports';
import {type IsoDate, japanDate} from '@choba/core/dates';
import {periodOf} from '@choba/core/imports/coverage';
import {needsAttention} from '@choba/core/imports/statementFile';
import {sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import type {Received} from '../http/upload';
import {accountStore} from '../journal/accountStore';
import {putRecords, type Scope, type Write} from '../sync/write';
import {importStore} from './importStore';
import {bringsAnythingNew, carryOut, planIngest} from './lines/ingest';
import type {PreparedFile} from './preparedFile';
import {prepareJournal} from './prepareJournal';
import {prepareStatement} from './prepareStatement';
import {rememberAnswers} from './rememberedAnswers';

const NO_ROWS = text('このファイルには取引がありません', 'This file holds no transactions');

async function prepare(
  scope: Scope,
  {bytes, details}: Received<ImportOptions>,
  today: IsoDate,
): Promise<PreparedFile | FileQuestion> {
  const file = await (details.type === 'journal'
    ? prepareJournal(scope, bytes, details, today)
    : prepareStatement(scope, bytes, details, today));
  if (file.kind === 'prepared' && file.batch.rows.length === 0) {
    throw refuseField('file', NO_ROWS);
  }
  return file;
}

export async function previewFile(
  scope: Scope,
  upload: Received<ImportOptions>,
  today: IsoDate,
): Promise<ImportPreview> {
  const file = await prepare(scope, upload, today);
  if (file.kind === 'question') {
    return file;
  }
  const {batch, alsoHeld, leftOut, proof, remembered, likelyAccountId, journal} = file;
  const {rows} = batch;
  const inYen = sumBy(rows, row => Math.max(0, row.amountYen));
  return {
    kind: 'summary',
    layout: batch.origin,
    count: rows.length,
    period: periodOf(rows)!,
    inYen,
    outYen: journal ? inYen : sumBy(rows, row => Math.max(0, -row.amountYen)),
    tally: (await planIngest(scope, batch, alsoHeld)).tally,
    firstRows: rows.slice(0, PREVIEW_LIMITS.rows).map(({date, description, amountYen}, place) => ({
      date,
      description: description || (file.nameAt?.(place) ?? ''),
      amountYen,
    })),
    leftOut: sortBy(leftOut, line => (needsAttention(line) ? 0 : 1)).slice(
      0,
      PREVIEW_LIMITS.leftOut,
    ),
    leftOutCount: leftOut.length,
    proof,
    remembered,
    likelyAccountId,
    journal,
  };
}

export async function importFile(
  write: Write,
  upload: Received<ImportRequest>,
): Promise<ImportResult> {
  const {id, type} = upload.details;
  const [earlier] = await importStore.read(write, [id]);
  if (earlier) {
    return {importId: id, tally: earlier.tally};
  }
  const file = await prepare(write, upload, japanDate(write.now));
  if (file.kind === 'question') {
    throw refuseField('choices', file.question.wording);
  }
  if (file.undecided) {
    throw file.undecided;
  }
  const {accountId, rows} = file.batch;
  const plan = await planIngest(write, file.batch, file.alsoHeld);
  const {tally} = plan;
  await putRecords(write, accountStore, file.newAccounts);
  await rememberAnswers(write, file.batch, file.answers);
  await carryOut(write, plan);
  if (!bringsAnythingNew(plan)) {
    return {importId: null, tally};
  }
  const period = periodOf(rows.filter(row => !row.instalment)) ?? periodOf(rows)!;
  const importedAt = write.now.toISOString();
  await putRecords(write, importStore, [
    {id, fileName: upload.fileName, type, accountId, ...period, tally, importedAt},
  ]);
  await write.sql.rows(
    'UPDATE statement_imports SET line_ids = $3 WHERE user_id = $1 AND id = $2',
    [write.userId, id, plan.steps.map(step => step.line.id)],
  );
  return {importId: id, tally};
}
