import {type Account, growthOf} from '@choba/core/books/chart';
import {fullerName, partyKey} from '@choba/core/books/partyKey';
import {isPurchases} from '@choba/core/books/statements/blueStatement';
import type {IsoDate} from '@choba/core/dates';
import {groupBy, sortBy} from '@choba/core/lists';
import {sumBy} from '@choba/core/money';
import type {JournalEntry, JournalLine} from '@choba/core/records/entry';
import {sectionOf} from '@choba/core/tax/consumption/accountTable';
import {rateOn} from '@choba/core/tax/consumption/rates';
import {yearIn} from '@choba/core/books/books';
import type {BooksSource} from '../../source';

export const DEAL_ROWS = 5;
const LEAST_YEN = 1_000_000;

export type Deal = {
  /** 資産の種類等 */
  what: string;
  /** Null for the year's total with a regular client or supplier (継続). */
  date: IsoDate | null;
  yen: number;
  name: string;
  address: string;
  registrationNo: string;
};

export type MainDeals = Record<'sales' | 'exports' | 'goods' | 'assets', Deal[]>;

type Posting = {entry: JournalEntry; line: JournalLine; account: Account};

function listOf({entry, line, account}: Posting): keyof MainDeals | null {
  const section = sectionOf(account);
  if (!rateOn(entry.date, line.taxRate)) {
    return section === 'sales' && line.taxRate === 0 ? 'exports' : null;
  }
  if (section === 'costs') {
    return isPurchases(account) || account.role === 'stock' ? 'goods' : null;
  }
  return section;
}

/**
 * The lists of the refund schedule, which asks for the five largest of ¥1,000,000 or more, and the
 * five largest exports of any size. Assets count by the purchase, and the rest by the party.
 */
export function mainDeals(
  {books, taxYear}: BooksSource,
  entries: readonly JournalEntry[],
  liableFrom: IsoDate,
): MainDeals {
  const {parties} = yearIn(books, taxYear).yearEnd;
  const known = new Map(parties.map(party => [partyKey(party.name), party]));
  const assetNames = new Map(books.assets.map(asset => [asset.entryId, asset.name]));
  const postings = sortBy(entries, entry => entry.date + entry.id)
    .filter(
      ({status, adjustment, date}) => status === 'confirmed' && !adjustment && date >= liableFrom,
    )
    .flatMap(entry =>
      entry.lines.map(line => ({entry, line, account: books.chart.get(line.accountId)})),
    );
  const lists = groupBy(postings, listOf);

  function dealOf(group: Posting[]): Deal {
    const {entry, account} = group.reduce((a, b) => (b.line.amountYen > a.line.amountYen ? b : a));
    const name = group.map(posting => posting.entry.counterparty).reduce(fullerName);
    return {
      what: assetNames.get(entry.id) ?? (entry.description || account.name.ja),
      date: group.every(posting => posting.entry.date === entry.date) ? entry.date : null,
      yen: sumBy(group, posting => growthOf(posting.account, posting.line)),
      ...(known.get(partyKey(name)) ?? {name, address: '', registrationNo: ''}),
    };
  }

  function largest(list: keyof MainDeals, leastYen: number): Deal[] {
    const groups = groupBy(
      lists.get(list) ?? [],
      ({entry}) => (list !== 'assets' && partyKey(entry.counterparty)) || entry,
    );
    const deals = Array.from(groups.values(), dealOf).filter(deal => deal.yen >= leastYen);
    return sortBy(deals, deal => -deal.yen).slice(0, DEAL_ROWS);
  }

  return {
    sales: largest('sales', LEAST_YEN),
    exports: largest('exports', 1),
    goods: largest('goods', LEAST_YEN),
    assets: largest('assets', LEAST_YEN),
  };
}
