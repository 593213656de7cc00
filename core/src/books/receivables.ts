import {type IsoDate, isoDate, yearOf} from '../dates';
import {shareFloor} from '../money';
import {type Books, type YearBooks, yearIn} from './books';
import {openingSource, yearBefore} from './closing/opening';
import {fullerName, partyKey} from './partyKey';
import type {ReceivableMove} from './totals';

/** A sale on credit. `entryId` is null for one among the typed opening balances. */
export type OpenSale = {
  entryId: string | null;
  date: IsoDate;
  counterparty: string;
  /** What the client was to pay: the fee less the tax withheld. */
  billedYen: number;
  withheldYen: number;
  owedYen: number;
};

type ClientBalance = {
  name: string;
  openingYen: number;
  closingYen: number;
  /** Tax withheld that was booked with a deposit, moved into (+) or out of (−) the year. */
  withheldMovedYen: number;
};

export type Receivables = {
  clients: ClientBalance[];
  /** Sales up to the year's end that no deposit has paid, in that year or since. Oldest first. */
  unpaid: OpenSale[];
  /** Whether the client owed anything at the end of that day. */
  owedOn(client: string, date: IsoDate): boolean;
};

type Move = Omit<ReceivableMove, 'entryId' | 'opening'> & {entryId: string | null};
type Sale = {open: OpenSale; client: Client; lastPaidOn: IsoDate};
type Client = {balance: ClientBalance; sales: Sales; billed: boolean; paidAheadYen: number};
type Queue = {sales: Sale[]; next: number};

/** Sales in date order, able to give the next unpaid one without searching. */
class Sales {
  private readonly all: Queue = {sales: [], next: 0};
  private readonly byAmount = new Map<number, Queue>();

  add(sale: Sale): void {
    const alike = this.byAmount.get(sale.open.billedYen) ?? {sales: [], next: 0};
    this.byAmount.set(sale.open.billedYen, alike);
    alike.sales.push(sale);
    this.all.sales.push(sale);
  }

  /** The oldest unpaid sale of exactly that amount, or else the oldest of any. */
  nextFor(yen: number): Sale | undefined {
    const alike = this.byAmount.get(yen);
    return (alike && oldestUnpaid(alike)) ?? oldestUnpaid(this.all);
  }

  anyOpenOn(date: IsoDate): boolean {
    return this.all.sales.some(
      ({open, lastPaidOn}) => open.date <= date && (open.owedYen > 0 || lastPaidOn > date),
    );
  }
}

function oldestUnpaid(queue: Queue): Sale | undefined {
  while (queue.sales[queue.next]?.open.owedYen === 0) {
    queue.next += 1;
  }
  return queue.sales[queue.next];
}

/** Every move since the last opening balance that was not carried, oldest first. */
function movesAround(books: Books, year: YearBooks): Move[] {
  const source = openingSource(books, year);
  const last = yearBefore(books, year);
  if (last && source === 'carried') {
    return movesAround(books, last);
  }
  const eve = {date: isoDate(year.taxYear - 1, 12, 31), withheldYen: 0};
  const typed = (source === 'typed' ? (year.yearEnd.openingBalances ?? []) : [])
    .filter(({accountId}) => books.chart.get(accountId).role === 'receivable')
    .map(({counterparty, amountYen}) => ({entryId: null, counterparty, netDebitYen: amountYen}));
  const opening = [...typed, ...year.totals.receivables.filter(move => move.opening)];
  const since = books.years
    .filter(({taxYear}) => taxYear >= year.taxYear)
    .flatMap(({totals}) => totals.receivables.filter(move => !move.opening))
    .sort(inOrder);
  return [...opening.map(move => ({...move, ...eve})).sort(inOrder), ...since];
}

const compare = (a: string, b: string) => (a < b ? -1 : Number(a > b));

/** A day's sales come before its deposits. */
function inOrder(a: Move, b: Move): number {
  return (
    compare(a.date, b.date) ||
    b.netDebitYen - a.netDebitYen ||
    compare(a.entryId ?? '', b.entryId ?? '')
  );
}

/** Plays the moves in order, to see which sale each deposit paid. */
class Matching {
  readonly sales: Sale[] = [];
  readonly clients = new Map<string, Client>();
  private readonly bySpelling = new Map<string, Client>();
  private readonly anyones = new Sales();
  private readonly taxYear: number;

  constructor(taxYear: number, moves: readonly Move[]) {
    this.taxYear = taxYear;
    for (const move of moves) {
      this.client(move.counterparty).billed ||= move.netDebitYen > 0;
    }
    for (const move of moves) {
      if (move.netDebitYen > 0) {
        this.bill(move);
      } else {
        this.receive(move);
      }
    }
  }

  private client(name: string): Client {
    let client = this.bySpelling.get(name);
    if (!client) {
      client = this.clients.get(partyKey(name)) ?? {
        balance: {name, openingYen: 0, closingYen: 0, withheldMovedYen: 0},
        sales: new Sales(),
        billed: false,
        paidAheadYen: 0,
      };
      client.balance.name = fullerName(client.balance.name, name);
      this.clients.set(partyKey(name), client);
      this.bySpelling.set(name, client);
    }
    return client;
  }

  private post({balance}: Client, date: IsoDate, yen: number): void {
    const year = yearOf(date);
    balance.openingYen += year < this.taxYear ? yen : 0;
    balance.closingYen += year <= this.taxYear ? yen : 0;
  }

  private moveWithheld({balance}: Client, date: IsoDate, yen: number): void {
    balance.withheldMovedYen += yearOf(date) === this.taxYear ? yen : 0;
  }

  private bill({entryId, date, counterparty, netDebitYen: billedYen, withheldYen}: Move): void {
    const client = this.client(counterparty);
    const prepaidYen = Math.min(client.paidAheadYen, billedYen);
    const owedYen = billedYen - prepaidYen;
    const open = {entryId, date, counterparty, billedYen, withheldYen, owedYen};
    const sale = {client, open, lastPaidOn: date};
    client.paidAheadYen -= prepaidYen;
    client.sales.add(sale);
    this.anyones.add(sale);
    this.sales.push(sale);
    this.post(client, date, billedYen);
  }

  /**
   * The payer's own earlier sale, then one that names no client, as an imported opening balance
   * does. A payer who was never billed is a client under the bank's spelling, so any sale will do.
   */
  private saleFor(payer: Client, date: IsoDate, yen: number): Sale | undefined {
    if (!payer.billed) {
      return this.anyones.nextFor(yen);
    }
    const own = payer.sales.nextFor(yen);
    if (own && own.open.date < date) {
      return own;
    }
    const unnamed = this.client('');
    return unnamed.sales.nextFor(yen) ?? (payer === unnamed ? this.anyones.nextFor(yen) : own);
  }

  private receive({counterparty, date, netDebitYen, withheldYen}: Move): void {
    const payer = this.client(counterparty);
    let leftYen = -netDebitYen;
    let withheldLeftYen = withheldYen;
    let sale: Sale | undefined;
    while (leftYen > 0 && (sale = this.saleFor(payer, date, leftYen))) {
      const paidYen = Math.min(leftYen, sale.open.owedYen);
      if (withheldLeftYen > 0) {
        // Tax withheld belongs to the year of the sale (所得税法 第120条第1項).
        const partYen = shareFloor(withheldLeftYen, paidYen, leftYen);
        this.moveWithheld(payer, date, -partYen);
        this.moveWithheld(sale.client, sale.open.date, partYen);
        withheldLeftYen -= partYen;
      }
      this.post(sale.client, date, -paidYen);
      sale.open.owedYen -= paidYen;
      sale.lastPaidOn = date;
      leftYen -= paidYen;
    }
    payer.paidAheadYen += leftYen;
    this.post(payer, date, -leftYen);
  }
}

/** What each client owed at the year's start and end, and which sales are unpaid even now. */
export function receivablesOf(books: Books, taxYear: number): Receivables {
  const {clients, sales} = new Matching(taxYear, movesAround(books, yearIn(books, taxYear)));
  return {
    clients: Array.from(clients.values(), client => client.balance),
    unpaid: sales
      .filter(({open}) => open.owedYen > 0 && yearOf(open.date) <= taxYear)
      .map(({open, client}) => ({...open, counterparty: client.balance.name})),
    owedOn: (name, date) => clients.get(partyKey(name))?.sales.anyOpenOn(date) ?? false,
  };
}
