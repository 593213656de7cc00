import {sumBy} from '../../money';
import type {OpeningBalance} from '../../records/yearEnd';
import type {Books, YearBooks} from '../books';
import type {Chart} from '../chart';
import {
  type AccountBalance,
  type Posting,
  postingsOf,
  trialBalanceOf,
} from '../statements/trialBalance';
import {assetDrafts, familyDrafts, homeOfficeDrafts, stockDrafts} from './adjustments';
import {derivedEntries, type DerivedEntry} from './derivedEntry';
import {
  carriedBalances,
  hasBooks,
  openingEntries,
  type OpeningSource,
  openingSource,
  typedBalances,
  yearBefore,
} from './opening';
import {type AssetYear, registerOf} from './register';

/** A year with its opening balances and every adjustment in. */
export type AdjustedYear = YearBooks & {
  chart: Chart;
  opening: OpeningSource;
  /** Last year's closing balances, whether or not this year opens from them. */
  lastClosing: OpeningBalance[] | null;
  register: AssetYear[];
  derived: DerivedEntry[];
  postings: Posting[];
  balances: AccountBalance[];
};

type Owing = {counterparty: string; amountYen: number};

/** Names the clients behind a carried receivable, unless the user keeps an account for each. */
function byClient(
  carried: OpeningBalance[],
  owing: readonly Owing[],
  chart: Chart,
): OpeningBalance[] {
  const [only, another] = carried.filter(
    ({accountId}) => chart.get(accountId).role === 'receivable',
  );
  if (!only || another || sumBy(owing, client => client.amountYen) !== only.amountYen) {
    return carried;
  }
  return carried.flatMap(row => (row === only ? owing.map(client => ({...row, ...client})) : row));
}

export function adjustYear(
  books: Books,
  year: YearBooks,
  owing: readonly Owing[] = [],
): AdjustedYear {
  const {chart} = books;
  const {taxYear} = year;
  const register = registerOf(books.assets, taxYear);
  const opening = openingSource(books, year);
  const last = yearBefore(books, year);
  const lastClosing =
    last && hasBooks(books, last) ? carriedBalances(adjustYear(books, last).balances, chart) : null;
  const openingBalances =
    opening === 'carried'
      ? byClient(lastClosing ?? [], owing, chart)
      : typedBalances(year, register, chart);

  const derived = opening === 'imported' ? [] : openingEntries(taxYear, openingBalances, chart);
  const soFar = () => {
    const postings = [...year.totals.lines, ...postingsOf(derived)];
    return {...year, chart, postings, balances: trialBalanceOf(postings, chart)};
  };
  const opened = soFar();
  derived.push(
    ...derivedEntries(taxYear, 'stock', stockDrafts(opened)),
    ...derivedEntries(taxYear, 'homeOffice', homeOfficeDrafts(opened)),
    ...derivedEntries(taxYear, 'depreciation', assetDrafts(opened, register, opening)),
  );
  derived.push(...derivedEntries(taxYear, 'family', familyDrafts(soFar())));
  return {...soFar(), opening, lastClosing, register, derived};
}
