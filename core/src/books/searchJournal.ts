import {monthOf} from '../dates';
import {parseYen, sumBy} from '../money';
import {type JournalEntry, type JournalLine, sideTotal} from '../records/entry';
import {remembering, rememberingEach} from '../remembering';
import {searchKey} from '../text';
import {type Chart, growthOf} from './chart';
import {type EntryTotals, entryTotals} from './headline';
import {type JournalFilter, sumsLines, takesAdjustments} from './journalFilter';
import {partyKey} from './partyKey';
import {isSmallPurchase} from './totals';

export type JournalMatches<Entry> = EntryTotals & {
  /** In the order that they were given. */
  entries: Entry[];
  /**
   * With an account, kind or rate in the filter, what the matching lines add to their accounts, so
   * that it agrees with the figure that led here. Otherwise the entries' totals.
   */
  sumYen: number;
};

type Test = (entry: JournalEntry) => boolean;
type WordTest = (entry: JournalEntry, text: string) => boolean;
type LineTest = (line: JournalLine, entry: JournalEntry) => boolean;

// Folding text is most of a search's cost, and a journal repeats the same few names.
const foldedWords = remembering(searchKey);
const foldedParty = remembering(partyKey);

/** Each entry's folded text. No search key holds a space, so none can match across its two parts. */
export const textsOf = rememberingEach((entries: readonly JournalEntry[]) =>
  entries.map(entry => [foldedWords(entry.description), foldedWords(entry.counterparty)].join(' ')),
);

/** A word may be in the text, be part of an account's name, or be an amount. */
function wordTest(word: string, chart: Chart): WordTest {
  const key = searchKey(word);
  const yen = parseYen(word);
  const named = chart.accounts.filter(
    ({name}) => foldedWords(name.ja).includes(key) || foldedWords(name.en).includes(key),
  );
  const accountIds = new Set(named.map(account => account.id));
  if (yen === null && named.length === 0) {
    return (_, text) => text.includes(key);
  }
  return ({lines}, text) =>
    text.includes(key) ||
    lines.some(line => line.amountYen === yen || accountIds.has(line.accountId));
}

function withWords<Entry extends JournalEntry>(
  all: readonly Entry[],
  tests: readonly WordTest[],
): readonly Entry[] {
  if (tests.length === 0) {
    return all;
  }
  const texts = textsOf(all);
  const hasAll = tests.reduce((a, b) => (entry, text) => a(entry, text) && b(entry, text));
  return all.filter((entry, n) => hasAll(entry, texts[n]!));
}

function entryTests(filter: JournalFilter): Test[] {
  const {status, month, from, to, counterparty} = filter;
  const party = partyKey(counterparty ?? '');
  const tests: [wanted: unknown, test: Test][] = [
    [status, entry => entry.status === status],
    [month, entry => monthOf(entry.date) === month],
    [from, entry => entry.date >= from!],
    [to, entry => entry.date <= to!],
    [sumsLines(filter) && !takesAdjustments(filter), entry => !entry.adjustment],
    [party, entry => foldedParty(entry.counterparty).includes(party)],
  ];
  return tests.flatMap(([wanted, test]) => (wanted ? test : []));
}

/** Null when the filter asks nothing of lines. */
function lineTest(filter: JournalFilter, chart: Chart): LineTest | null {
  const {accountIds, accountKind, taxRate, qualifiedInvoice, businessType, smallPurchase} = filter;
  const all: [wanted: unknown, test: LineTest][] = [
    [accountIds, line => accountIds!.includes(line.accountId)],
    [accountKind, line => chart.get(line.accountId).kind === accountKind],
    [taxRate, line => line.taxRate === taxRate],
    [qualifiedInvoice, line => (line.qualifiedInvoice ?? true) === qualifiedInvoice],
    [businessType, line => (line.businessType ?? null) === businessType],
    [smallPurchase, (line, entry) => isSmallPurchase(line, entry) === smallPurchase],
  ];
  const tests = all.flatMap(([wanted, test]) => (wanted === undefined ? [] : test));
  return tests.length > 0 ? (line, entry) => tests.every(test => test(line, entry)) : null;
}

/** What the entry adds to a search's sum, or null if it has no line that is wanted. */
function matchedYen(entry: JournalEntry, isWanted: LineTest | null, chart: Chart): number | null {
  if (!isWanted) {
    return sideTotal(entry.lines, 'debit');
  }
  const lines = entry.lines.filter(line => isWanted(line, entry));
  return lines.length > 0 ? sumBy(lines, line => growthOf(chart.get(line.accountId), line)) : null;
}

type Search = <Entry extends JournalEntry>(all: readonly Entry[]) => JournalMatches<Entry>;

/** Reads the filter once, for searching many lists with it. */
export function searchFor(filter: JournalFilter, chart: Chart): Search {
  const {minYen = 0, maxYen = Infinity, text = ''} = filter;
  const wordTests = text.split(/\s+/).flatMap(word => (word ? wordTest(word, chart) : []));
  const tests = entryTests(filter);
  const isWanted = lineTest(filter, chart);
  return all => {
    const entries = [];
    let sumYen = 0;
    for (const entry of withWords(all, wordTests)) {
      const yen = tests.every(test => test(entry)) ? matchedYen(entry, isWanted, chart) : null;
      if (yen !== null && Math.abs(yen) >= minYen && Math.abs(yen) <= maxYen) {
        entries.push(entry);
        sumYen += yen;
      }
    }
    return {...entryTotals(entries, chart), entries, sumYen};
  };
}

export function searchJournal<Entry extends JournalEntry>(
  all: readonly Entry[],
  filter: JournalFilter,
  chart: Chart,
): JournalMatches<Entry> {
  return searchFor(filter, chart)(all);
}
