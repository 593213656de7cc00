import type {JournalEntry, JournalLine} from '../../records/entry';
import type {Chart} from '../chart';
import type {ShareRow} from './stepRows';

/**
 * The entries that book partly private rent as taxed, each as it should be if the lease is a home's.
 * That rent bears no consumption tax, even on a room used for work (消費税法 別表第二 第13号).
 */
export function asHomeRent<Entry extends JournalEntry>(
  entries: readonly Entry[],
  shares: readonly ShareRow[],
  chart: Chart,
): Entry[] {
  const sharedIds = shares
    .filter(
      ({accountId, percent}) => chart.get(accountId).role === 'rent' && (percent ?? 100) < 100,
    )
    .map(share => share.accountId);
  const isTaxed = ({accountId, taxRate}: JournalLine) =>
    (taxRate === 10 || taxRate === 8) && sharedIds.includes(accountId);
  const untaxed = ({accountId, side, amountYen}: JournalLine): JournalLine => ({
    accountId,
    side,
    amountYen,
    taxRate: 'exempt',
  });
  return entries
    .filter(({lines}) => lines.some(isTaxed))
    .map(entry => ({
      ...entry,
      lines: entry.lines.map(line => (isTaxed(line) ? untaxed(line) : line)),
    }));
}
