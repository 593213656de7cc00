import type {JournalOptions} from '@choba/core/api/imports';
import {type Chart, chartOf} from '@choba/core/books/chart';
import {type IsoDate, yearOf} from '@choba/core/dates';
import type {JournalFileEntry, JournalFileLine} from '@choba/core/imports/statementFile';
import {type JournalEntry, type JournalLine, sideTotal} from '@choba/core/records/entry';
import {type Refusal, refuseField} from '@choba/core/refusal';
import {TAX_YEARS} from '@choba/core/taxYears';
import {text} from '@choba/core/text';
import {accountStore} from '../journal/accountStore';
import {entryStore} from '../journal/entryStore';
import type {Scope} from '../sync/write';
import {adjustmentOf} from './files/journal/adjustments';
import {readJournal} from './files/readJournal';
import {type AccountFinder, accountFinder} from './journalAccounts';
import {
  type EntryDraft,
  type HeldLine,
  type RowSource,
  type SourceRow,
  sourceRow,
} from './lines/sourceRow';
import type {PreparedFile} from './preparedFile';
import {recallAnswers} from './rememberedAnswers';

type MappedEntry = EntryDraft & Pick<JournalEntry, 'date' | 'description'>;

const JOURNAL: RowSource = {source: 'journalFile', accountId: null, origin: 'journal'};

function unmapped(name: string): Refusal {
  return refuseField(
    'accounts',
    text(`「${name}」をどの勘定科目にするか選んでください`, `Choose the account for “${name}”`),
  );
}

function mappedLine(line: JournalFileLine, accounts: AccountFinder): JournalLine {
  const {side, amountYen, qualifiedInvoice, businessType} = line;
  const {id: accountId = 'suspensePaid', defaultTaxRate = 'outOfScope'} = accounts.find(line) ?? {};
  return {
    accountId,
    side,
    amountYen,
    taxRate: line.taxRate ?? defaultTaxRate,
    qualifiedInvoice,
    businessType,
  };
}

/** The reader can't tell what an entry is until all of its accounts are known. */
function withAdjustment(entry: MappedEntry, chart: Chart): MappedEntry {
  const lines = entry.lines.map(({accountId, side}) => ({
    builtInId: chart.get(accountId).role,
    side,
  }));
  return {...entry, adjustment: entry.adjustment ?? adjustmentOf({...entry, lines})};
}

function asSourceRow({
  date,
  description,
  counterparty,
  status,
  adjustment,
  lines,
}: MappedEntry): SourceRow {
  const draft = {counterparty, status, adjustment, lines};
  return sourceRow({date, description, amountYen: sideTotal(lines, 'debit'), draft});
}

function nameOf({counterparty, lines}: JournalFileEntry): string {
  return counterparty || [...new Set(lines.map(line => line.account))].join(' / ');
}

/** Entries made in Choba count as held, so that reading back its own export doubles nothing. */
async function entriesAsLines(
  scope: Scope,
  file: readonly JournalFileEntry[],
): Promise<HeldLine[]> {
  const years = new Set(file.map(entry => yearOf(entry.date)));
  const entries: JournalEntry[][] = [];
  for (const year of TAX_YEARS.filter(each => years.has(each))) {
    entries.push(await entryStore.list(scope, year));
  }
  return entries
    .flat()
    .filter(entry => entry.source !== 'journalFile')
    .map(entry => ({
      ...JOURNAL,
      ...asSourceRow(entry),
      id: entry.id,
      state: 'booked',
      was: null,
      twinId: null,
    }));
}

export async function prepareJournal(
  scope: Scope,
  bytes: Uint8Array,
  options: JournalOptions,
  today: IsoDate,
): Promise<PreparedFile> {
  const {format, entries: file, unknownAccounts, leftOut, ...findings} = readJournal(bytes, today);
  const recalled = await recallAnswers<JournalOptions['accounts']>(scope, JOURNAL);
  const answers = {...recalled, ...options.accounts};
  const own = await accountStore.list(scope);
  const accounts = accountFinder(own, format, options.askAgain ? options.accounts : answers);
  const lacking = file.flatMap(entry => entry.lines).filter(line => !accounts.find(line));
  const stillUnknown = [...new Set(lacking.map(line => line.account))];
  const chart = chartOf([...own, ...accounts.added]);
  const entries = file
    .map(entry => ({...entry, lines: entry.lines.map(line => mappedLine(line, accounts))}))
    .map(entry => (format === 'choba' ? entry : withAdjustment(entry, chart)));
  const adjustments = [...new Set(entries.flatMap(entry => entry.adjustment ?? []))];
  return {
    kind: 'prepared',
    batch: {...JOURNAL, rows: entries.map(asSourceRow)},
    nameAt: place => nameOf(file[place]!),
    alsoHeld: await entriesAsLines(scope, file),
    leftOut,
    proof: null,
    newAccounts: accounts.added,
    answers,
    undecided: stillUnknown[0] === undefined ? null : unmapped(stillUnknown[0]),
    remembered:
      !options.askAgain && unknownAccounts.some(name => Object.hasOwn(recalled ?? {}, name)),
    likelyAccountId: null,
    journal: {...findings, format, unknownAccounts: stillUnknown, adjustments},
  };
}
