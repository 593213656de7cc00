import {partyKey} from '../books/partyKey';
import type {OpenSale, Receivables} from '../books/receivables';
import type {IsoDate} from '../dates';
import {sortBy} from '../lists';
import {formatYen, sumBy} from '../money';
import type {JournalEntry, JournalLine} from '../records/entry';
import {type Text, text} from '../text';
import {confirming, dismissing} from './decision';
import {ROUND_CHARGES, WITHHOLDING_ON} from './fees';
import {farLines, isWaiting} from './legs';
import type {Line} from './lines';
import {shelve} from './pairUp';
import {type Pair, pairOf, type PairRow, type Search} from './search';

/** What would arrive for some sales, before any bank charge. */
type Reckoning = {sales: OpenSale[]; withheldYen: number; netYen: number};
type Payer = {client: string; paidUpTo: IsoDate};

const CHARGE_YEN = {least: 50, most: 990};
const WAYS_TO_WITHHOLD = Object.values(WITHHOLDING_ON);

function reckonings(sales: OpenSale[]): Reckoning[] {
  const owedYen = sumBy(sales, sale => sale.owedYen);
  const bookedGross = sales.every(
    sale => sale.withheldYen === 0 && sale.owedYen === sale.billedYen,
  );
  const taxes = bookedGross
    ? WAYS_TO_WITHHOLD.flatMap(tax => [tax(owedYen), sumBy(sales, sale => tax(sale.owedYen))])
    : [];
  return Array.from(new Set([0, ...taxes]), withheldYen => ({
    sales,
    withheldYen,
    netYen: owedYen - withheldYen,
  }));
}

/** Lower is likelier. Infinity where no bank charge explains the shortfall. */
function doubtAbout({netYen}: Reckoning, {amountYen}: Line): number {
  const chargeYen = netYen - amountYen;
  if (chargeYen === 0) {
    return 0;
  }
  if (chargeYen < CHARGE_YEN.least || chargeYen > Math.min(CHARGE_YEN.most, amountYen / 4)) {
    return Infinity;
  }
  return ROUND_CHARGES.includes(chargeYen) ? 1 : 2;
}

function receivableIn(entry: JournalEntry | null, {chart}: Search): JournalLine | undefined {
  return entry?.lines.find(line => chart.get(line.accountId).role === 'receivable');
}

function outcomeOf(withheldYen: number, chargeYen: number): Text {
  const [withheld, charge] = [formatYen(withheldYen), formatYen(chargeYen)];
  const parts = [
    withheldYen > 0 && text(`源泉徴収税額${withheld}`, `${withheld} of tax withheld`),
    chargeYen > 0 && text(`振込手数料${charge}`, `a bank charge of ${charge}`),
  ].flatMap(part => part || []);
  const [ja, en] = [
    parts.map(part => part.ja).join('と'),
    parts.map(part => part.en).join(' and '),
  ];
  return text(
    `記帳済みの売上の入金にするので、売上は二重になりません${ja && `。差額は${ja}です`}`,
    `Settles what the client owes, so the sale counts once${en && `. The difference is ${en}`}`,
  );
}

function settlement(deposit: Line, reckoning: Reckoning, sure: boolean, search: Search): Pair {
  const {sales, withheldYen, netYen} = reckoning;
  const chargeYen = netYen - deposit.amountYen;
  const rows = sales.map(({entryId, date, counterparty, owedYen}): PairRow => {
    const entry = search.entryById.get(entryId ?? '') ?? null;
    const accountId = receivableIn(entry, search)?.accountId ?? 'receivable';
    return {entry, date, name: counterparty, accountId, direction: 'in', amountYen: owedYen};
  });
  const {name: counterparty, accountId: owedIn} = rows[0]!;
  const part = (side: JournalLine['side'], accountId: string, amountYen: number) =>
    amountYen
      ? [{side, accountId, amountYen, taxRate: search.chart.get(accountId).defaultTaxRate}]
      : [];
  const lines = [
    deposit.own,
    ...part('debit', 'withheldTax', withheldYen),
    ...part('debit', 'fees', chargeYen),
    ...part('credit', owedIn, netYen + withheldYen),
  ];
  return pairOf({
    kind: 'sale',
    rows: [...rows, deposit],
    sure,
    outcome: outcomeOf(withheldYen, chargeYen),
    accept: confirming(deposit.entry, {counterparty, lines}),
    reject: dismissing('sale', deposit.entry, counterparty),
  });
}

/** The clients with open sales, by their own names and by the bank's spelling on earlier deposits. */
function payersOf(
  unpaid: readonly OpenSale[],
  lines: readonly Line[],
  search: Search,
): Map<string, Payer> {
  const byClient = new Map<string, Payer>();
  const byPayee = new Map<string, Payer>();
  for (const name of new Set(unpaid.map(sale => sale.counterparty).filter(Boolean))) {
    const payer = {client: name, paidUpTo: ''};
    byClient.set(partyKey(name), payer);
    byPayee.set(search.reader.payeeKey(name), payer);
  }
  for (const line of lines) {
    const settled = !isWaiting(line) && receivableIn(line.entry, search)?.side === 'credit';
    const payer = settled && byClient.get(partyKey(line.counterparty));
    if (payer) {
      payer.paidUpTo = line.date;
      line.payees.forEach(payee => byPayee.set(payee, payer));
    }
  }
  return byPayee;
}

function mayPayASale(line: Line, {chart, isFree}: Search): boolean {
  if (line.direction === 'out' || line.via === 'card' || !isFree(line)) {
    return false;
  }
  if (!line.posting) {
    return farLines(line).every(({accountId}) => chart.get(accountId).role === 'sales');
  }
  const {role} = chart.get(line.posting.accountId);
  return role === 'sales' || (isWaiting(line) && (role === 'receivable' || !line.sure));
}

/** A sale that was added as unpaid at the year's close is not the one that arrived that day. */
function isDueBy(deposit: Line, {date}: OpenSale): boolean {
  const atClose = date.endsWith('-12-31') && !isWaiting(deposit);
  return date < deposit.date || (date === deposit.date && !atClose);
}

/**
 * Deposits with the open sales that they pay, less tax withheld and a bank charge. `lines` are in
 * date order. Those of a filed year only teach how the bank spells a client.
 */
export function findDeposits(
  {unpaid, owedOn}: Receivables,
  lines: readonly Line[],
  isLocked: (line: Line) => boolean,
  search: Search,
): Pair[] {
  if (unpaid.length === 0) {
    return [];
  }
  const payers = payersOf(unpaid, lines, search);
  const payerOf = ({payees}: Line) => payees.flatMap(payee => payers.get(payee) ?? [])[0];
  const deposits = lines.filter(line => !isLocked(line) && mayPayASale(line, search));
  const paid = new Set<OpenSale>();
  const pairs: Pair[] = [];
  const mayPay = (deposit: Line, sale: OpenSale, upTo = '') =>
    (isDueBy(deposit, sale) || sale.date <= upTo) &&
    !search.isRuledOut('sale', deposit, sale.counterparty);
  const settle = (deposit: Line, candidates: Reckoning[], isKnown: boolean) => {
    const [best] = sortBy(candidates, each => doubtAbout(each, deposit));
    if (best && doubtAbout(best, deposit) < Infinity) {
      best.sales.forEach(sale => paid.add(sale));
      search.take(deposit);
      const sure = isKnown && isWaiting(deposit) && doubtAbout(best, deposit) <= 1;
      pairs.push(settlement(deposit, best, sure, search));
    }
  };

  const salesTo = shelve(
    unpaid,
    sale => sale.counterparty,
    sale => !paid.has(sale),
  );
  for (const deposit of deposits.filter(payerOf)) {
    const {client, paidUpTo} = payerOf(deposit)!;
    // A later deposit that was matched first has taken this one's sale, and left its own open.
    const overtaken = deposit.date < paidUpTo && owedOn(client, deposit.date);
    const due = salesTo(client).filter(sale => mayPay(deposit, sale, overtaken ? paidUpTo : ''));
    const together = due.slice(1).map((_, n) => due.slice(0, n + 2));
    const isNear = (sales: OpenSale[]) => {
      const owedYen = sumBy(sales, sale => sale.owedYen);
      return owedYen >= deposit.amountYen && owedYen <= deposit.amountYen * 1.5;
    };
    settle(
      deposit,
      [...due.map(sale => [sale]), ...together].filter(isNear).flatMap(reckonings),
      true,
    );
  }

  // A bank spells a client in katakana, so until one deposit is matched there is only the amount.
  const unknown = deposits.filter(deposit => !payerOf(deposit));
  const netting = shelve(
    unknown.length > 0 ? unpaid.flatMap(sale => reckonings([sale])) : [],
    reckoning => reckoning.netYen,
    ({sales}) => !paid.has(sales[0]!),
  );
  for (const charges of [[0], ROUND_CHARGES]) {
    for (const deposit of unknown.filter(search.isFree)) {
      const near = charges.flatMap(chargeYen => netting(deposit.amountYen + chargeYen));
      settle(
        deposit,
        near.filter(({sales}) => mayPay(deposit, sales[0]!)),
        false,
      );
    }
  }
  return pairs;
}
