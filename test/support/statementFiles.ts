import {
  type StatementChoices,
  type StatementQuestion,
  type StatementReading,
  type StatementType,
} from '@choba/core/imports/statementFile';
import {readStatement} from '@choba/server/imports/files/readStatement';

export const TODAY = '2027-01-08';

/** A file written inside a test, without the test's indentation. */
export function csv(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? Buffer.from(content.trim().replace(/\n +/g, '\n')) : content;
}

export function rowsIn(
  type: StatementType,
  content: string | Uint8Array,
  choices: StatementChoices = {},
): Extract<StatementReading, {kind: 'rows'}> {
  const reading = readStatement(csv(content), type, choices, TODAY);
  if (reading.kind === 'question') {
    throw new Error(`Unexpected question: ${reading.question.wording.en}`);
  }
  return reading;
}

/** Each row as `date description yen`, with money out negative. */
export function summaryOf(...given: Parameters<typeof rowsIn>): string[] {
  return rowsIn(...given).rows.map(
    row => `${row.date} ${row.description} ${row.inYen - row.outYen}`,
  );
}

export function questionIn(
  type: StatementType,
  content: string | Uint8Array,
  choices: StatementChoices = {},
): StatementQuestion {
  const reading = readStatement(csv(content), type, choices, TODAY);
  if (reading.kind === 'rows') {
    throw new Error(`Read without a question: ${JSON.stringify(reading.rows)}`);
  }
  return reading.question;
}
