import {createHash} from 'node:crypto';
import type {LeftOutLine, StatementChoices, StatementType} from '@choba/core/imports/statementFile';
import {refuseField} from '@choba/core/refusal';
import {text} from '@choba/core/text';
import {cellAt, countOf, oncePerCell, yenIn} from '../cells';
import {journalLayoutOf} from '../journal/layout';
import {leaveOut, type TableLine} from '../table';
import {isZenginHeader, zenginAccount} from '../zengin';
import {type Columns, columnsOf, moneyColumns} from './columns';
import {headingKey, type Meaning, meaningOf, type Meanings, withDateParts} from './headings';
import {findDatedLines, meaningsByContent} from './unheaded';
import {isYen} from './vocabulary';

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

/** A 全銀協 data record, whose type has been replaced by its account. */
const ZENGIN: Record<number, Meaning> = {
  0: 'account',
  2: 'date',
  4: 'direction',
  6: 'amount',
  14: 'payee',
  17: 'detail',
};
const ZENGIN_WIDTH = 20;

const IS_A_JOURNAL = text(
  'これは会計ソフトの仕訳帳です。仕訳帳として取り込んでください',
  'This is a journal from an accounting product. Import it as a journal',
);

export function layoutOf(table: TableLine[], type: StatementType): Layout {
  if (journalLayoutOf(table)) {
    throw refuseField('file', IS_A_JOURNAL);
  }
  if (table[0] && isZenginHeader(table[0].cells)) {
    return zenginLayout(table, type);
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
        columns: columnsOf(checkedMeanings(withForeignAmounts(block)), type),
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
    // Where lines begin with a record type, that of the headings is 1.
    const isFigure = (cell: string, column: number) =>
      FIGURE.test(cell) && (column > 0 || cell !== '1');
    if (cells.length < 2 || cells.some(isFigure)) {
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
  return meanings.some(meaning =>
    ['useDate', 'date', 'datePart', 'payee', 'name'].includes(meaning),
  );
}

/** A debit card lists each amount after its currency: one in yen, one as the shop charged it. */
function withForeignAmounts(block: Block): Block {
  const {meanings, lines} = block;
  const isForeign = (column: number) =>
    meanings[column] === 'currencyOfNext' && lines.some(({cells}) => !isYen(cellAt(cells, column)));
  const isAmount = (meaning: Meaning) => ['price', 'amount', 'billed'].includes(meaning);
  const hasTwo = countOf(meanings, isAmount) > 1;
  const checked = meanings.map((meaning, column) => {
    if (hasTwo) {
      return isAmount(meaning) && isForeign(column - 1) ? 'foreignAmount' : meaning;
    }
    return isForeign(column) && isAmount(meanings[column + 1] ?? 'unknown') ? 'currency' : meaning;
  });
  return {...block, meanings: checked};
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

function zenginLayout(table: TableLine[], type: StatementType): Layout {
  const lines: TableLine[] = [];
  const leftOut: LeftOutLine[] = [];
  let account = '';
  for (const {line, cells} of table) {
    if (isZenginHeader(cells)) {
      account = zenginAccount(cells);
      leftOut.push(leaveOut({line, cells}, 'heading'));
    } else if (isTrailer(cells)) {
      leftOut.push(leaveOut({line, cells}, 'total'));
    } else {
      lines.push({line, cells: cells.with(0, account)});
    }
  }
  const meanings = Array.from({length: ZENGIN_WIDTH}, (_, column) => ZENGIN[column] ?? 'ignored');
  return {
    fingerprint: fingerprintOf(type, meanings),
    leftOut,
    sections: () => [{columns: columnsOf(meanings, type), width: ZENGIN_WIDTH, lines}],
  };
}

/** Where transactions are records of type 2, those of types 8 and 9 hold the totals. */
function isTrailer([recordType]: string[]): boolean {
  return recordType === '8' || recordType === '9';
}

function unheadedLayout(table: TableLine[], type: StatementType): Layout {
  const dated = findDatedLines(table);
  const {start, width, dateColumn, headings, sample} = dated;
  const hasRecordTypes = sample.every(cells => cells[0] === '2');
  const isRow = ({cells}: TableLine, index: number) =>
    index >= start && !(hasRecordTypes && isTrailer(cells));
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
