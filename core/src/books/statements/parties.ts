import {yearOf} from '../../dates';
import {groupBy, sortBy} from '../../lists';
import {clamp, shareFloor, sumBy} from '../../money';
import type {PartyDetails} from '../../records/yearEnd';
import {remembering, rememberingEach} from '../../remembering';
import type {BuiltInId} from '../builtInAccounts';
import type {AdjustedYear} from '../closing/adjustYear';
import {fullerName, partyKey} from '../partyKey';
import type {Receivables} from '../receivables';
import type {PartyTotal} from '../totals';

/** `name` is empty for the entries that name nobody. */
type Party = Pick<PartyDetails, 'name' | 'address' | 'registrationNo'>;

export type ClientRow = Party & {
  salesYen: number;
  otherIncomeYen: number;
  /** On this year's sales, whenever it was booked. */
  withheldYen: number;
  /** 未納付の源泉徴収税額: the part of that on fees which are unpaid even now. */
  unpaidWithheldYen: number;
  /** Owed on 31 December. */
  receivableYen: number;
};
export type SupplierRow = Party & {purchasesYen: number};

export function blankParty(name: string): PartyDetails {
  return {
    name,
    printedName: '',
    address: '',
    registrationNo: '',
    property: '',
    keyMoneyYen: 0,
    renewalYen: 0,
    adviser: null,
    withheldYen: 0,
    privateLender: null,
    owedYen: 0,
  };
}

/** Of those that share a row, one that was renamed, so that the renaming can be taken back. */
function byPrintedKey(parties: readonly PartyDetails[]): Map<string, PartyDetails> {
  const renamedLast = sortBy(parties, party => Number(party.printedName !== ''));
  return new Map(renamedLast.map(party => [partyKey(party.printedName || party.name), party]));
}

export function partyPrintedAs(
  name: string,
  parties: readonly PartyDetails[],
): PartyDetails | undefined {
  return byPrintedKey(parties).get(partyKey(name));
}

/** The lists of a year share most of their names. */
export const partyKeysOf = rememberingEach((_: AdjustedYear) => remembering(partyKey));

/** One row for each party however its name was spelled, the largest first. */
export function rowsByParty<Item extends {counterparty: string}, Row>(
  year: AdjustedYear,
  items: readonly Item[],
  rowOf: (details: PartyDetails, items: Item[]) => Row,
  sizeOf: (row: Row) => number,
): Row[] {
  const {yearEnd} = year;
  const known = byPrintedKey(yearEnd.parties);
  const renamed = new Map(
    yearEnd.parties.map(({name, printedName}) => [partyKey(name), partyKey(printedName)]),
  );
  const keyOf = partyKeysOf(year);
  const groups = groupBy(items, ({counterparty}) => {
    const key = keyOf(counterparty);
    return renamed.get(key) || key;
  });
  const rows = sortBy(groups, ([key]) => key).map(([key, group]) => {
    const party =
      known.get(key) ?? blankParty(group.map(item => item.counterparty).reduce(fullerName));
    return rowOf(party.printedName ? {...party, name: party.printedName} : party, group);
  });
  return sortBy(rows, row => -sizeOf(row));
}

export function totalsIn({totals, chart}: AdjustedYear, ...roles: BuiltInId[]): PartyTotal[] {
  return totals.parties.filter(
    ({accountId, netDebitYen}) => netDebitYen !== 0 && roles.includes(chart.get(accountId).role),
  );
}

type ClientAmount = Exclude<keyof ClientRow, keyof Party>;
type ClientPart = {counterparty: string; field: ClientAmount; yen: number};

export function clientRows(year: AdjustedYear, {clients, unpaid}: Receivables): ClientRow[] {
  const part = (counterparty: string, field: ClientAmount, yen: number) => ({
    counterparty,
    field,
    yen,
  });
  const booked = (field: ClientAmount, sign: number, ...roles: BuiltInId[]) =>
    totalsIn(year, ...roles).map(total =>
      part(total.counterparty, field, sign * total.netDebitYen),
    );
  const parts: ClientPart[] = [
    ...booked('salesYen', -1, 'sales', 'salesReturns'),
    ...booked('otherIncomeYen', -1, 'otherIncome'),
    ...booked('withheldYen', 1, 'withheldTax'),
    ...clients.map(({name, withheldMovedYen}) => part(name, 'withheldYen', withheldMovedYen)),
    ...clients.map(({name, closingYen}) => part(name, 'receivableYen', closingYen)),
    ...unpaid
      .filter(sale => yearOf(sale.date) === year.taxYear)
      .map(({counterparty, withheldYen, owedYen, billedYen}) =>
        part(counterparty, 'unpaidWithheldYen', shareFloor(withheldYen, owedYen, billedYen)),
      ),
  ];
  return rowsByParty(
    year,
    parts.filter(({yen}) => yen !== 0),
    ({name, address, registrationNo}, own) => {
      const total = (field: ClientAmount) =>
        sumBy(own, each => (each.field === field ? each.yen : 0));
      const withheldYen = Math.max(0, total('withheldYen'));
      return {
        name,
        address,
        registrationNo,
        salesYen: total('salesYen'),
        otherIncomeYen: total('otherIncomeYen'),
        withheldYen,
        unpaidWithheldYen: clamp(total('unpaidWithheldYen'), 0, withheldYen),
        receivableYen: total('receivableYen'),
      };
    },
    row => row.salesYen,
  );
}

export function supplierRows(year: AdjustedYear): SupplierRow[] {
  return rowsByParty(
    year,
    totalsIn(year, 'purchases', 'purchaseReturns'),
    ({name, address, registrationNo}, own) => ({
      name,
      address,
      registrationNo,
      purchasesYen: sumBy(own, total => total.netDebitYen),
    }),
    row => row.purchasesYen,
  );
}
