import {createHash} from 'node:crypto';
import type {LeftOutLine, StatementChoices, StatementType} from '@choba/core/imports/statementFile';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {journalLayoutOf} from '../journal/layout';
import type {TableLine} from '../table';
import {type Block, findBlocks} from './blocks';
import {type Columns, columnsOf, dateColumns} from './columns';
import {meaningsByContent} from './contents';
import {hasAny, hasMoney, headingKey} from './headings';

/** The lines under one row of headings, which has `width` cells. */
export type Section = {columns: Columns; width: number; lines: TableLine[]};

export type Layout = {
  fingerprint: string;
  /** The lines that are in no section. */
  leftOut: LeftOutLine[];
  sections(choices: StatementChoices): Section[];
};

const IS_A_JOURNAL = text(
  'これは会計ソフトの仕訳帳です。仕訳帳として取り込んでください',
  'This is a journal from an accounting product. Import it as a journal',
);

const IS_A_SALES_REPORT = text(
  'これは販売の一覧で、お金の出入りが分かりません。入出金明細や残高の履歴を選んでください',
  'This is a list of sales, which does not show how money moved. Choose a statement or a balance history',
);

const NO_TRANSACTIONS = text(
  '日付と円の金額が並んだ行が見つかりません。入出金明細や利用明細のCSVファイルを選んでください',
  'No lines with a date and a yen amount were found. Choose the CSV file of a statement',
);

export function layoutOf(table: TableLine[], type: StatementType): Layout {
  if (journalLayoutOf(table)) {
    throw refuseField('file', IS_A_JOURNAL);
  }
  const {blocks, leftOut} = findBlocks(table, type);
  if (!blocks[0]) {
    throw refuseField('file', NO_TRANSACTIONS);
  }
  if (isSalesReport(blocks[0])) {
    throw refuseField('file', IS_A_SALES_REPORT);
  }
  return {
    fingerprint: fingerprintOf(blocks[0], type),
    leftOut,
    sections: choices => blocks.map(block => sectionOf(block, type, choices)),
  };
}

/** A marketplace's list, whose prices would pass for spending. */
function isSalesReport({headings, meanings}: Block): boolean {
  return (
    headings.some(heading => /^(販売|落札).*(料|価格|利益)/.test(heading)) &&
    !hasAny(meanings, 'balance', 'signedAmount')
  );
}

function sectionOf(block: Block, type: StatementType, choices: StatementChoices): Section {
  const meanings = meaningsByContent(block, type, choices);
  if (!hasMoney(meanings)) {
    throw refuseField('file', NO_TRANSACTIONS);
  }
  return {columns: columnsOf(meanings, type), width: meanings.length, lines: block.lines};
}

function fingerprintOf({headings, meanings}: Block, type: StatementType): string {
  return createHash('sha256')
    .update([type, meanings.length, ...dateColumns(meanings), ...headings.map(headingKey)].join())
    .digest('hex')
    .slice(0, 16);
}
