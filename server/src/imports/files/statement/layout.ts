import {createHash} from 'node:crypto';
import type {LeftOutLine, StatementChoices, StatementType} from '@choba/core/imports/statementFile';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {cellAt, countOf, oncePerCell, yenIn} from '../cells';
import {journalLayoutOf} from '../journal/layout';
import {leaveOut, type TableLine} from '../table';
import {type Columns, columnsOf, moneyColumns} from './columns';
import {headingKey, type Meaning, meaningOf, type Meanings, withDateParts} from './headings';
import {findDatedLines, meaningsByContent} from './unheaded';

/** The lines under one row of headings, which has `width` cells. */
export type Section = {columns: Columns; width: number; lines: TableLine[]};

export type Layout = {
  fingerprint: string;
  /** The lines that are in no section. */
  leftOut: LeftOutLine[];
  sections(choices: StatementChoices): Section[];
};

type Block = {header: TableLine; meanings: Meanings; lines: TableLine[]};

const FIGURE = /^[-+¥\\]?[\d０-９][\d０-９\s,./:年月日円-]*$/;

const IS_A_JOURNAL = text(
  'これは会計ソフトの仕訳帳です。仕訳帳として取り込んでください',
  'This is a journal from an accounting product. Import it as a journal',
);

export function layoutOf(table: TableLine[], type: StatementType): Layout {
  if (journalLayoutOf(table)) {
    throw refuseField('file', IS_A_JOURNAL);
  }
  const {titles, blocks} = splitAtHeaders(table, type);
  // A summary of the bill also has a date and an amount, but no day of use and no payee.
  const itemised = blocks.filter(({meanings}) => listsTransactions(meanings));
  const kept = new Set(itemised.length > 0 ? itemised : blocks);
  const [first] = kept;
  if (!first) {
    return unheadedLayout(table, type);
  }
  return {
    fingerprint: fingerprintOf(type, first.header.cells.map(headingKey)),
    leftOut: [
      ...[...titles, ...blocks.map(block => block.header)].map(line => leaveOut(line, 'heading')),
      ...blocks
        .flatMap(block => (kept.has(block) ? [] : block.lines))
        .map(line => leaveOut(line, 'total')),
    ],
    sections: () =>
      [...kept].map(block => ({
        columns: columnsOf(checkedMeanings(block), type),
        width: block.header.cells.length,
        lines: block.lines,
      })),
  };
}

/** Card statements often hold several tables: single payments, instalments, cash advances. */
function splitAtHeaders(
  table: TableLine[],
  type: StatementType,
): {titles: TableLine[]; blocks: Block[]} {
  const meaningOfCell = oncePerCell(cell => meaningOf(cell, type));
  const asHeader = (cells: string[]): Meanings | null => {
    if (cells.length < 2 || cells.some(cell => FIGURE.test(cell))) {
      return null;
    }
    const meanings = withDateParts(cells.map(meaningOfCell), cells);
    const columns = columnsOf(meanings, type);
    return columns.date.length > 0 && moneyColumns(columns).length > 0 ? meanings : null;
  };
  const titles: TableLine[] = [];
  const blocks: Block[] = [];
  for (const line of table) {
    const meanings = asHeader(line.cells);
    if (meanings) {
      blocks.push({header: line, meanings, lines: []});
    } else {
      (blocks.at(-1)?.lines ?? titles).push(line);
    }
  }
  return {titles, blocks};
}

function listsTransactions(meanings: Meanings): boolean {
  return meanings.some(meaning => ['useDate', 'date', 'datePart', 'payee'].includes(meaning));
}

/** Corrects the headings by what stands under them. */
function checkedMeanings({meanings, lines}: Block): Meanings {
  const has = (meaning: Meaning) => meanings.includes(meaning);
  const linesWithYen = (column: number) => lines.filter(({cells}) => yenIn(cellAt(cells, column)));

  // 入出金 and 収支 head an amount in some files, and the word for its direction in others.
  const signed = meanings.indexOf('signedAmount');
  if (signed >= 0 && has('amount') && linesWithYen(signed).length === 0) {
    return meanings.with(signed, 'direction');
  }
  if (has('moneyIn') === has('moneyOut') || has('price')) {
    return meanings;
  }
  // Only one direction has a heading that we know. The other is the neighbour that takes turns with it.
  const known = meanings.indexOf(has('moneyIn') ? 'moneyIn' : 'moneyOut');
  const partner = [known + 1, known - 1].find(column => {
    const filled = meanings[column] === 'unknown' ? linesWithYen(column) : [];
    return filled.length > 2 * countOf(filled, ({cells}) => yenIn(cellAt(cells, known)));
  });
  return partner === undefined
    ? meanings
    : meanings.with(partner, has('moneyIn') ? 'moneyOut' : 'moneyIn');
}

function unheadedLayout(table: TableLine[], type: StatementType): Layout {
  const dated = findDatedLines(table);
  const {start, width, dateColumn, headings, zengin} = dated;
  // In the 全銀協 format, records of type 2 are the transactions.
  const isRow = ({cells}: TableLine, index: number) => (zengin ? cells[0] === '2' : index >= start);
  return {
    fingerprint: fingerprintOf(type, [width, dateColumn, ...headings.map(headingKey)]),
    leftOut: table
      .filter((line, index) => !isRow(line, index))
      .map(line => leaveOut(line, 'heading')),
    sections: choices => [
      {
        columns: columnsOf(meaningsByContent(dated, type, choices), type),
        width,
        lines: table.filter(isRow),
      },
    ],
  };
}

function fingerprintOf(type: StatementType, traits: (string | number)[]): string {
  return createHash('sha256')
    .update([type, ...traits].join())
    .digest('hex')
    .slice(0, 16);
}
