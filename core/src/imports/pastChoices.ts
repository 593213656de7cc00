import type {BuiltInId} from '../books/builtInAccounts';
import type {Account, Chart} from '../books/chart';
import {groupBy, sortBy} from '../lists';
import {byDateAndId, type JournalEntry} from '../records/entry';
import {recognise} from './payeeKey';
import {type Direction, type Posting, statementTypeOf, transactionOf} from './transaction';
import {type Transfer, transferBetween} from './transfers';

export type PastChoice = {
  posting: Posting;
  account: Account;
  counterparty: string;
  /** The entry had further lines, such as tax withheld, which a suggestion can't work out. */
  split: boolean;
  transfer: Transfer | null;
  /** Where a sale or purchase on credit waits for its payment. */
  owedIn: Account | null;
};

/** What the user chose before, by `likeKey`. */
export type PastChoices = ReadonlyMap<string, PastChoice>;

/** One odd purchase doesn't change a habit, yet a new habit soon wins. */
const RECENT_CHOICES = 5;

/** Buying a computer at a shop says nothing about the next purchase there. */
const ONE_OFF: readonly BuiltInId[] = [
  'equipment',
  'pooledAssets',
  'software',
  'machinery',
  'vehicles',
  'startupCosts',
];

const OWED: readonly BuiltInId[] = ['receivable', 'payable'];

function typedDirection({lines}: JournalEntry, chart: Chart): Direction | null {
  const on = (side: string) =>
    lines.filter(line => line.side === side).map(line => chart.get(line.accountId));
  if (on('credit').some(({kind}) => kind === 'revenue')) {
    return 'in';
  }
  return on('debit').some(({kind, role}) => kind === 'expense' || role === 'ownerDrawings')
    ? 'out'
    : null;
}

type Lesson = {key: string; choice: PastChoice};

export function lessonsOf(entry: JournalEntry, chart: Chart, read = recognise): Lesson[] {
  const {direction = typedDirection(entry, chart), via = null} = transactionOf(entry, chart) ?? {};
  const chosen = entry.lines.filter(line => (line.side === 'debit') === (direction === 'out'));
  const largest = sortBy(chosen, line => -line.amountYen)[0];
  if (!direction || !largest) {
    return [];
  }
  const {accountId, taxRate, qualifiedInvoice, businessType} = largest;
  const account = chart.get(accountId);
  if (account.archived || ONE_OFF.includes(account.role)) {
    return [];
  }
  const otherType = statementTypeOf(account.role);
  const choice = {
    posting: {accountId, taxRate, qualifiedInvoice, businessType},
    account,
    counterparty: entry.counterparty,
    split: entry.lines.length > 2,
    transfer: via && otherType && transferBetween(via, otherType),
    owedIn:
      entry.lines.map(line => chart.get(line.accountId)).find(({role}) => OWED.includes(role)) ??
      null,
  };
  // A paired transfer keeps one of its two lines, and has to teach both.
  const directions: Direction[] =
    choice.transfer?.movement === 'ownTransfer' ? ['in', 'out'] : [direction];
  const keys = [entry.description, entry.counterparty]
    .filter(Boolean)
    .flatMap(description =>
      directions.map(way => read({description, direction: way, via}).likeKey),
    );
  return [...new Set(keys)].map(key => ({key, choice}));
}

/** The commonest of the latest choices for each payee. Of equals, the newest wins. */
export function learnChoices<Entry extends JournalEntry>(
  entries: readonly Entry[],
  chart: Chart,
  learn = (entry: Entry): Lesson[] => lessonsOf(entry, chart),
): PastChoices {
  const confirmed = entries.filter(entry => entry.status === 'confirmed' && !entry.adjustment);
  const lessons = confirmed
    .sort(byDateAndId)
    .reverse()
    .flatMap(entry => learn(entry));
  const choices = new Map<string, PastChoice>();
  for (const [key, group] of groupBy(lessons, lesson => lesson.key)) {
    const recent = group.slice(0, RECENT_CHOICES).map(lesson => lesson.choice);
    const byAccount = groupBy(recent, choice => choice.account.id).values();
    choices.set(key, sortBy(byAccount, alike => -alike.length)[0]![0]!);
  }
  return choices;
}
