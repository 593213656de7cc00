import type {Chart} from '../books/chart';
import {partyKey} from '../books/partyKey';
import {sortBy} from '../lists';
import type {JournalEntry, JournalLine, Side} from '../records/entry';
import {text} from '../text';
import {fitWords} from '../validation';
import {MAX_NAME_LENGTH, MAX_VENDOR_CANDIDATES} from './receiptReading';
import type {ScanReading} from './scanReading';

/** What tells one issuer's papers from another's. */
export type Issuer = Pick<ScanReading, 'phone' | 'registrationNo' | 'printedVendor'>;

/** The most telling first: a chain's branches can share one registration number and one name. */
const MARKS: readonly ((issuer: Issuer) => string | null)[] = [
  ({phone}) => phone,
  ({registrationNo}) => registrationNo,
  ({printedVendor}) => printedVendor && partyKey(printedVendor),
];

/** The first of `earlier` that came from the same issuer. */
export function findPrecedent<T extends Issuer>(
  issuer: Issuer,
  earlier: readonly T[],
): T | undefined {
  for (const markOf of MARKS) {
    const mark = markOf(issuer);
    const found = mark && earlier.find(other => markOf(other) === mark);
    if (found) {
      return found;
    }
  }
  return undefined;
}

export function isSale({lines}: JournalEntry, chart: Chart): boolean {
  return lines.some(line => line.side === 'credit' && chart.get(line.accountId).kind === 'revenue');
}

export function largestLine({lines}: JournalEntry, side: Side): JournalLine {
  return sortBy(lines, line => (line.side === side ? -line.amountYen : 0))[0]!;
}

/** The reading under the name and account with which the user booked this issuer's last paper. */
export function followPrecedent(
  reading: ScanReading,
  entry: JournalEntry,
  chart: Chart,
): ScanReading {
  // The issuer of a sale is the user, and the last client says nothing about the next.
  if (isSale(entry, chart)) {
    return reading;
  }
  const name = fitWords(entry.counterparty, MAX_NAME_LENGTH);
  const account = chart.get(largestLine(entry, 'debit').accountId);
  const named = name && {
    vendor: name,
    vendorCandidates: [...new Set([name, ...reading.vendorCandidates])].slice(
      0,
      MAX_VENDOR_CANDIDATES,
    ),
  };
  // Buying a computer at a shop says nothing about the next purchase there.
  const booked = !account.archived &&
    account.kind !== 'asset' && {
      account: account.id,
      accountReason: text(
        `前回も「${account.name.ja}」で登録しました`,
        `You chose ${account.name.en} last time`,
      ),
    };
  const settled = [named && 'vendor', booked && 'account'];
  return {
    ...reading,
    ...named,
    ...booked,
    unsure: reading.unsure.filter(field => !settled.includes(field)),
  };
}
