import {parseArgs} from 'node:util';
import {japanDate} from '@choba/core/dates';
import {
  needsAttention,
  STATEMENT_TYPES,
  type StatementChoices,
  statementChoicesSchema,
  type StatementType,
} from '@choba/core/imports/statementFile';
import {sideTotal} from '@choba/core/records/entry';
import {readJournal} from '@choba/server/imports/files/readJournal';
import {readStatement} from '@choba/server/imports/files/readStatement';
import {z} from 'zod';
import type {Subcommand} from '../../subcommands';
import {eachFile} from '../eachInput';

function statement(bytes: Buffer, type: StatementType, choices: StatementChoices): object {
  const reading = readStatement(bytes, type, choices, japanDate(new Date()));
  if (reading.kind === 'question') {
    const {wording, options} = reading.question;
    return {
      error: wording.en,
      options: options.map(({label, answer}) => ({label: label.en, answer})),
    };
  }
  return {
    rows: reading.rows.map(({date, description, inYen, outYen}) => ({
      date,
      description,
      inYen,
      outYen,
    })),
    unread: reading.leftOut.filter(needsAttention),
    proof: reading.proof,
  };
}

function journal(bytes: Buffer): object {
  const {entries, leftOut, ...findings} = readJournal(bytes, japanDate(new Date()));
  return {
    rows: entries.map(({date, description, lines}) => ({
      date,
      description,
      inYen: sideTotal(lines, 'debit'),
      outYen: sideTotal(lines, 'credit'),
    })),
    unread: leftOut.filter(needsAttention),
    ...findings,
  };
}

/** `statement --type bank|card|emoney|journal [--year Y] [--choices JSON] FILE…` */
export const run: Subcommand = args => {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {type: {type: 'string'}, year: {type: 'string'}, choices: {type: 'string'}},
  });
  const type = z.enum([...STATEMENT_TYPES, 'journal']).parse(values.type);
  const choices = statementChoicesSchema.parse({
    year: values.year && Number(values.year),
    ...JSON.parse(values.choices ?? '{}'),
  });
  return eachFile(positionals, bytes =>
    type === 'journal' ? journal(bytes) : statement(bytes, type, choices),
  );
};
