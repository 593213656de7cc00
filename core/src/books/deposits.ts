import {z} from 'zod';
import {longDate} from '../dateWords';
import {type IsoDate, isoDate, yearOf} from '../dates';
import {groupBy, sortBy} from '../lists';
import {formatYen, sumBy} from '../money';
import {entrySchema, type JournalEntry} from '../records/entry';
import {refuseField} from '../refusal';
import {isTaxYear, UNSUPPORTED_YEAR} from '../taxYears';
import {text} from '../text';
import {calendarDate, parse, positiveYen, recordId, yen} from '../validation';
import type {Books} from './books';
import type {Account, Chart} from './chart';
import {partyKey} from './partyKey';
import type {OpenSale} from './receivables';
import {holdsMoney, settlementLines, WAYS_TO_BE_PAID} from './shortcuts';

export type Debtor = {name: string; owedYen: number; sales: OpenSale[]};

/** Unpaid sales by client, the one who owes most first. */
export function debtorsOf(unpaid: readonly OpenSale[]): Debtor[] {
  const debtors = Array.from(
    groupBy(unpaid, sale => sale.counterparty),
    ([name, sales]) => ({name, sales, owedYen: sumBy(sales, sale => sale.owedYen)}),
  );
  return sortBy(debtors, debtor => -debtor.owedYen);
}

export function takesDeposits(account: Account): boolean {
  return (
    (holdsMoney(account) && account.kind === 'asset') || account.id === WAYS_TO_BE_PAID.private
  );
}

/** The account that holds a sale, for a user who keeps one of their own for each client. */
export function receivableIdOf(
  {counterparty}: OpenSale,
  entry: JournalEntry | undefined,
  {years, chart}: Books,
): string {
  const rows: readonly {accountId: string}[] =
    entry?.lines ??
    years
      .flatMap(year => year.yearEnd.openingBalances ?? [])
      .filter(row => partyKey(row.counterparty) === partyKey(counterparty));
  return (
    rows.find(row => chart.get(row.accountId).role === 'receivable')?.accountId ?? 'receivable'
  );
}

/** A client's payment while it is being filled in. Null is an empty field. */
export type DepositForm = {
  date: IsoDate | null;
  /** What arrived. */
  depositYen: number | null;
  chargeYen: number | null;
  withheldYen: number | null;
  receivedInId: string;
};

/** What the payment is for: a sale, or a client's sales from that one on, seen from `taxYear`. */
export type Claim = {sale: OpenSale; clientOwesYen: number; receivableId: string; taxYear: number};

/** How much of the client's debt the payment clears. */
export function settledBy({depositYen, chargeYen, withheldYen}: DepositForm): number {
  return sumBy([depositYen, chargeYen, withheldYen], typed => typed || 0);
}

/** A domestic transfer seldom costs more. */
const LIKELY_CHARGE_YEN = 1_100;

/** What the payment falls short by, if that is little enough to be a bank charge not yet entered. */
export function likelyCharge(form: DepositForm, dueYen: number): number | null {
  const shortYen = dueYen - settledBy(form);
  return !form.chargeYen && shortYen > 0 && shortYen <= LIKELY_CHARGE_YEN ? shortYen : null;
}

const depositSchema = z.object({
  date: calendarDate,
  depositYen: positiveYen,
  chargeYen: yen.nullable(),
  withheldYen: yen.nullable(),
  receivedInId: recordId,
});

function checkDate(date: IsoDate, {sale, taxYear}: Claim): void {
  const from = yearOf(sale.date) < taxYear ? isoDate(taxYear, 1, 1) : sale.date;
  if (date < from) {
    const {ja, en} = longDate(from);
    throw refuseField('date', text(`${ja}以降の日付にしてください`, `Enter ${en} or later`));
  }
  if (!isTaxYear(yearOf(date))) {
    throw refuseField('date', UNSUPPORTED_YEAR);
  }
}

/** The payment as an entry of the year that it arrived in. Throws a `Refusal` that names the field at fault. */
export function depositEntry(
  form: DepositForm,
  claim: Claim,
  {id, description}: Pick<JournalEntry, 'id' | 'description'>,
  chart: Chart,
): JournalEntry {
  const {date, receivedInId, chargeYen, withheldYen} = parse(depositSchema, form);
  const {sale, clientOwesYen, receivableId} = claim;
  const settledYen = settledBy(form);
  checkDate(date, claim);
  if (settledYen > clientOwesYen) {
    const owed = formatYen(clientOwesYen);
    throw refuseField(
      'depositYen',
      text(
        `差し引かれた分と合わせて、未入金の${owed}を超えています`,
        `With what was taken off, this is more than the ${owed} owed`,
      ),
    );
  }
  const takenOff = {chargeYen: chargeYen ?? 0, withheldYen: withheldYen ?? 0};
  return parse(entrySchema, {
    id,
    taxYear: yearOf(date),
    date,
    description,
    counterparty: sale.counterparty,
    source: 'manual',
    status: 'confirmed',
    lines: settlementLines({receivedInId, receivableId, settledYen, ...takenOff}, chart),
  });
}
