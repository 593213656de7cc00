import type {IsoDate} from '@choba/core/dates';
import type {JournalFileEntry, LeftOutReason} from '@choba/core/imports/statementFile';
import {MAX_YEN} from '@choba/core/money';
import {ADJUSTMENT_KINDS, MAX_LINES, type Side} from '@choba/core/records/entry';
import {remembering} from '@choba/core/remembering';
import {fitWords} from '@choba/core/validation';
import {cellAt, yenIn} from '../cells';
import type {TableLine} from '../table';
import {builtInNamed, refinedBy} from './accountNames';
import {adjustmentOf} from './adjustments';
import type {JournalColumns, JournalLayout, SideColumns} from './layout';
import {ADJUSTMENT_NAMES, STATUS_NAMES, unguarded} from './ownFormat';
import {isBalanced, type Posting, withoutClearing} from './postings';
import {invoiceByCredit, taxTreatmentOf, withRate} from './taxClasses';
import {taxIncluded} from './taxIncluded';

type EntryReading =
  {entry: JournalFileEntry; unknownTaxClasses: string[]; taxAdded: boolean} | LeftOutReason;

type Reader = {
  columns: JournalColumns;
  /** Whether Choba wrote the file, in which case nothing has to be inferred. */
  own: boolean;
  dateOf: (cell: string) => IsoDate | null;
  builtIn: typeof builtInNamed;
  treatment: typeof taxTreatmentOf;
};

const OTHER_SIDE = {debit: 'credit', credit: 'debit'} as const;

export function entryReader(
  {columns, format}: JournalLayout,
  dateOf: Reader['dateOf'],
): (lines: TableLine[]) => EntryReading {
  const reader = {
    columns,
    own: format === 'choba',
    dateOf,
    builtIn: remembering(builtInNamed),
    treatment: remembering(taxTreatmentOf),
  };
  return lines => entryOf(lines, reader);
}

function wordsAt(
  cells: string[],
  column: number | undefined,
  {own}: Reader,
  maxLength = 100,
): string {
  const cell = column === undefined ? '' : cells[column];
  return cell ? fitWords(own ? unguarded(cell) : cell, maxLength) : '';
}

function entryOf(source: TableLine[], reader: Reader): EntryReading {
  const {columns} = reader;
  const {debit, credit} = columns;
  const [first] = source;
  const postings = postingsOf(source, reader);
  if (typeof postings === 'string') {
    return postings;
  }
  const date = first && reader.dateOf(cellAt(first.cells, columns.date));
  if (!date) {
    return 'badDate';
  }
  const allWords = (...wanted: (number | undefined)[]) => {
    const found = new Set<string>();
    source.forEach(({cells}) =>
      wanted.forEach(column => found.add(wordsAt(cells, column, reader, 200))),
    );
    return [...found].filter(Boolean);
  };
  const lines = postings.map(({line}) => line);
  const description = fitWords(
    allWords(columns.description, debit.item, credit.item, debit.remark, credit.remark).join(' / '),
    200,
  );
  const [counterparty = ''] = allWords(
    columns.counterparty,
    debit.counterparty,
    credit.counterparty,
  );
  const unknownTaxClasses = postings
    .filter(({line, taxClass}) => taxClass && line.taxRate === null)
    .map(({taxClass}) => taxClass);
  const unconfirmed =
    unknownTaxClasses.length > 0 ||
    postings.some(posting => posting.guessed) ||
    cellAt(first.cells, columns.status) === STATUS_NAMES.toReview;
  const adjustment = reader.own
    ? (ADJUSTMENT_KINDS.find(
        kind => ADJUSTMENT_NAMES[kind] === cellAt(first.cells, columns.adjustment),
      ) ?? null)
    : adjustmentOf({
        date,
        description: `${description} ${cellAt(first.cells, columns.origin)}`,
        lines,
      });
  return {
    entry: {
      line: first.line,
      date,
      description,
      counterparty: fitWords(counterparty, 100),
      status: unconfirmed ? 'toReview' : 'confirmed',
      adjustment,
      lines,
    },
    unknownTaxClasses,
    taxAdded: postings.some(posting => posting.taxAdded),
  };
}

function postingsOf(source: TableLine[], reader: Reader): Posting[] | LeftOutReason {
  const printed: Posting[] = [];
  for (const {cells} of source) {
    for (const side of ['debit', 'credit'] as const) {
      const posting = postingOf(cells, side, reader);
      if (typeof posting === 'string') {
        return posting;
      }
      if (posting) {
        printed.push(posting);
      }
    }
  }
  const real = withoutClearing(printed);
  if (real.length === 0) {
    return 'note';
  }
  if (real.length > MAX_LINES) {
    return 'tooManyLines';
  }
  const postings = taxIncluded(real);
  if (postings.length === 0) {
    return 'taxTransfer';
  }
  if (postings.some(({line}) => line.amountYen > MAX_YEN)) {
    return 'badAmount';
  }
  return isBalanced(postings) ? postings : 'unbalanced';
}

function postingOf(cells: string[], side: Side, reader: Reader): Posting | LeftOutReason | null {
  const columns = reader.columns[side];
  const yen = yenIn(cellAt(cells, columns.amount));
  if (!yen) {
    return yen === null ? 'badAmount' : null;
  }
  const account = wordsAt(cells, columns.account, reader);
  if (!account) {
    return 'noAccount';
  }
  const subAccount = wordsAt(cells, columns.subAccount, reader);
  const at = (fact: keyof SideColumns) => wordsAt(cells, columns[fact], reader);
  const taxClass = withRate(at('taxClass'), at('rate'), at('reduced'));
  const invoice = at('invoice') || invoiceByCredit(taxClass, at('taxCredit'));
  const named = reader.builtIn(account);
  return {
    line: {
      account,
      subAccount,
      builtInId: reader.own ? named : refinedBy(subAccount || cellAt(cells, columns.item), named),
      side: yen > 0 ? side : OTHER_SIDE[side],
      amountYen: Math.abs(yen),
      ...reader.treatment(`${taxClass} ${invoice}`),
    },
    taxYen: Math.abs(yenIn(cellAt(cells, columns.tax)) ?? 0),
    taxClass,
  };
}
