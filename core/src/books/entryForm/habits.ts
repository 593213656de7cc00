import {addDays} from '../../dates';
import {sortBy} from '../../lists';
import {type JournalEntry, TAX_RATES, type TaxRate} from '../../records/entry';
import type {BuiltInId} from '../builtInAccounts';
import type {Account, Chart} from '../chart';

/** What the user has booked lately, the most frequent first. */
export type Habits = {
  accountIds: string[];
  clients: string[];
  /** By account, the tax rate that over half of its lines have. */
  rates: Partial<Record<string, TaxRate>>;
};

const RECENT_DAYS = 90;
/** Their rate follows from the trade: a grocer buys and sells at 8%, and a home's rent bears none. */
const STEADY_RATES: readonly BuiltInId[] = ['sales', 'purchases', 'rent'];

type Counts = Map<string, number>;

const count = (counts: Counts, key: string) => counts.set(key, (counts.get(key) ?? 0) + 1);
const ranked = (counts: Counts) => sortBy(counts.keys(), key => -counts.get(key)!);

/** "Lately" runs back from the last entry, since books are often kept months behind. */
export function habitsOf(entries: readonly JournalEntry[], chart: Chart): Habits {
  const own = entries.filter(({status, adjustment}) => status === 'confirmed' && !adjustment);
  const last = own.reduce((latest, {date}) => (date > latest ? date : latest), '');
  const since = last && addDays(last, -RECENT_DAYS);
  const accounts: Counts = new Map();
  const clients: Counts = new Map();
  const rated: Counts = new Map();
  for (const {lines, counterparty} of own.filter(({date}) => date >= since)) {
    for (const {accountId, taxRate} of lines) {
      const {kind, role} = chart.get(accountId);
      count(accounts, accountId);
      if (STEADY_RATES.includes(role)) {
        count(rated, `${accountId} ${taxRate}`);
      }
      if (counterparty && kind === 'revenue') {
        count(clients, counterparty);
      }
    }
  }
  const rates = [...accounts].map(([id, all]) => [
    id,
    TAX_RATES.find(rate => (rated.get(`${id} ${rate}`) ?? 0) > all / 2),
  ]);
  return {accountIds: ranked(accounts), clients: ranked(clients), rates: Object.fromEntries(rates)};
}

/** The chart for a new entry, whose accounts start at the rate that the user mostly gives them. */
export function withUsualRates(chart: Chart, {rates}: Habits): Chart {
  const usual = (account: Account) => ({
    ...account,
    defaultTaxRate: rates[account.id] ?? account.defaultTaxRate,
  });
  return {accounts: chart.accounts.map(usual), get: id => usual(chart.get(id))};
}
