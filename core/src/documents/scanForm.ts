import type {Chart} from '../books/chart';
import {partyKey} from '../books/partyKey';
import {holdsMoney, WAYS_TO_BE_PAID, WAYS_TO_PAY} from '../books/shortcuts';
import type {IsoDate} from '../dates';
import type {JournalEntry, TaxRate} from '../records/entry';
import type {Mode, TaxProfile} from '../records/profile';
import {findPrecedent, followPrecedent, isSale, type Issuer, largestLine} from './precedent';
import type {ScanReading} from './scanReading';

/** Null while the field is empty, and NaN while its text is no amount. */
type TypedYen = number | null;

/** A scanned paper on its way to becoming an entry. */
export type ScanForm = {
  /** A receipt was received and has been paid. Of an invoice or a bill, both are asked. */
  isInvoice: boolean;
  issued: boolean | null;
  paid: boolean | null;
  /** The other party: on an invoice that the user issued, the client. */
  vendor: string;
  description: string;
  date: IsoDate | null;
  totalYen: TypedYen;
  /** Null follows the account. Of a mixed total, what the next two leave is at the standard rate. */
  taxRate: TaxRate | 'mixed' | null;
  reducedYen: TypedYen;
  untaxedYen: TypedYen;
  withheldYen: TypedYen;
  /** Empty until chosen. */
  accountId: string;
  moneyAccountId: string;
  registrationNo: string;
  /** Null follows the registration number. */
  qualifiedInvoice: boolean | null;
};

/** An earlier scan, with the entry that the user made of it. */
export type BookedScan = Issuer & Pick<ScanReading, 'paidBy'> & {entry: JournalEntry};

export type ScanContext = {
  chart: Chart;
  profile: Pick<TaxProfile, 'mode' | 'fullName'>;
  /** The latest first. */
  booked: readonly BookedScan[];
};

type ScanDraft = {reading: ScanReading | null; form: ScanForm};

export function isIssued({isInvoice, issued}: ScanForm): boolean {
  return isInvoice && issued === true;
}

function ratesOf(
  reading: ScanReading | null,
): Pick<ScanForm, 'taxRate' | 'reducedYen' | 'untaxedYen'> {
  const {total = null, taxRate = null, rates = []} = reading ?? {};
  const partAt = (wanted: number) => {
    const printed = rates.find(rate => rate.taxRate === wanted);
    return printed ? printed.amountYen : 0;
  };
  const [standardYen, reducedYen] = [partAt(10), partAt(8)];
  const restYen = Math.max(0, (total ?? 0) - (standardYen ?? 0) - (reducedYen ?? 0)) || null;
  const untaxedYen =
    rates.length > 0 && standardYen !== null && reducedYen !== null ? restYen : null;
  return rates.length > 1 || untaxedYen
    ? {taxRate: 'mixed', reducedYen: (reducedYen ?? (standardYen && restYen)) || null, untaxedYen}
    : {taxRate, reducedYen: null, untaxedYen: null};
}

/** How the first of these entries that has been paid was paid. */
function wayOfPaying(entries: readonly JournalEntry[], chart: Chart): string | undefined {
  return entries
    .map(entry => chart.get(largestLine(entry, 'credit').accountId))
    .find(account => !account.archived && (holdsMoney(account) || account.role === 'ownerFunds'))
    ?.id;
}

/** The form for the other side of an invoice. Outside Business mode, work runs on private money. */
export function withIssued({reading, form}: ScanDraft, issued: boolean, mode: Mode): ScanForm {
  if (issued === (form.issued ?? false)) {
    return {...form, issued};
  }
  const ways = issued ? WAYS_TO_BE_PAID : WAYS_TO_PAY;
  return {
    ...form,
    issued,
    vendor: (issued ? reading?.addressee : reading?.vendor) ?? '',
    accountId: issued ? 'sales' : (reading?.account ?? ''),
    moneyAccountId: mode === 'business' ? ways.bank : ways.private,
  };
}

/** Null unless the paper names the user, or its issuer's last one showed which side the user is. */
function whoIssued(
  reading: ScanReading,
  precedent: JournalEntry | undefined,
  {chart, profile}: ScanContext,
): boolean | null {
  const isUser = (name: string | null) => partyKey(name ?? '').includes(partyKey(profile.fullName));
  if (isUser(reading.addressee)) {
    return false;
  }
  return precedent ? isSale(precedent, chart) : reading.vendorCandidates.some(isUser) || null;
}

/**
 * The draft as it first shows; blank if nothing was read. Precedents are followed here as well as
 * on the server, so that a correction reaches the rest of a batch that has already been read.
 */
export function openDraft(read: ScanReading | null, context: ScanContext): ScanDraft {
  const {chart, profile, booked} = context;
  const precedent = read ? findPrecedent(read, booked)?.entry : undefined;
  const reading = read && precedent ? followPrecedent(read, precedent, chart) : read;
  const isInvoice = (reading?.looksLike ?? 'receipt') !== 'receipt';
  // Where the paper says how it was paid, only papers that said the same show which account that is.
  const paidBy = read?.paidBy;
  const alike = paidBy ? booked.filter(scan => scan.paidBy === paidBy) : booked;
  const examples = [read && findPrecedent(read, alike), isInvoice ? null : alike[0]];
  const usualWay =
    wayOfPaying(
      examples.flatMap(scan => scan?.entry ?? []),
      chart,
    ) ?? WAYS_TO_PAY[paidBy ?? (isInvoice ? 'bank' : 'cash')];
  const form: ScanForm = {
    isInvoice,
    issued: null,
    paid: null,
    vendor: reading?.vendor ?? '',
    description: '',
    date: reading?.date ?? null,
    totalYen: reading?.total ?? null,
    ...ratesOf(reading),
    withheldYen: reading?.withheldTaxYen ?? null,
    accountId: reading?.account ?? '',
    moneyAccountId: profile.mode === 'business' ? usualWay : WAYS_TO_PAY.private,
    registrationNo: reading?.registrationNo ?? '',
    qualifiedInvoice: null,
  };
  const issued = reading && isInvoice ? whoIssued(reading, precedent, context) : null;
  return {
    reading,
    form: issued === null ? form : withIssued({reading, form}, issued, profile.mode),
  };
}
