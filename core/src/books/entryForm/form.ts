import {shareCeil, sumBy} from '../../money';
import type {JournalLine, Side} from '../../records/entry';
import type {Mode} from '../../records/profile';
import {feeWithholding} from '../../tax/feeWithholding';
import type {Chart} from '../chart';
import {
  expenseLines,
  ownerLines,
  type OwnerMoney,
  saleLines,
  type TaxDetails,
  transferLines,
  WAYS_TO_BE_PAID,
  WAYS_TO_PAY,
} from '../shortcuts';

export const SHORTCUTS = ['expense', 'income', 'transfer', 'owner'] as const;
export type Shortcut = (typeof SHORTCUTS)[number];

/** Null while the field is empty, and NaN while its text is no amount. */
type TypedYen = number | null;

export type Categorised = TaxDetails & {accountId: string};
export type LineForm = Omit<JournalLine, 'amountYen'> & {amountYen: TypedYen};

/**
 * An entry's lines while they are being filled in. An account not yet chosen is ''. Each shortcut
 * keeps its own answers, so that looking at another loses none.
 */
export type EntryForm = {
  shortcut: Shortcut;
  amountYen: TypedYen;
  expense: Categorised & {paidFromId: string; refund: boolean};
  income: Categorised & {receivedInId: string; withheldYen: TypedYen};
  transfer: {fromId: string; toId: string; chargeYen: TypedYen};
  owner: Omit<OwnerMoney, 'amountYen'>;
  /** When not null, these are edited directly and the shortcut is set aside. */
  lines: LineForm[] | null;
};

/** Outside Business mode, work runs on private money and nobody is asked how they paid. */
export function blankForm(mode: Mode): EntryForm {
  const asked = mode === 'business';
  return {
    shortcut: 'expense',
    amountYen: null,
    expense: {accountId: '', paidFromId: asked ? '' : WAYS_TO_PAY.private, refund: false},
    income: {
      accountId: 'sales',
      receivedInId: asked ? '' : WAYS_TO_BE_PAID.private,
      withheldYen: null,
    },
    transfer: {fromId: '', toId: '', chargeYen: null},
    owner: {direction: 'takenOut', accountId: ''},
    lines: null,
  };
}

/** Whether "income or expense, category and amount" says all that there is to say. */
export function runsOnPrivateMoney({shortcut, expense, income, lines}: EntryForm): boolean {
  const spent = shortcut === 'expense' && expense.paidFromId === WAYS_TO_PAY.private;
  const earned = shortcut === 'income' && income.receivedInId === WAYS_TO_BE_PAID.private;
  return !lines && (spent || earned);
}

const opposite = (side: Side): Side => (side === 'debit' ? 'credit' : 'debit');

function shortcutLines(form: EntryForm, chart: Chart): JournalLine[] {
  const {expense, income, transfer, owner} = form;
  const amountYen = form.amountYen || NaN;
  switch (form.shortcut) {
    case 'expense': {
      const lines = expenseLines({...expense, amountYen}, chart);
      return expense.refund
        ? lines.map(line => ({...line, side: opposite(line.side)})).reverse()
        : lines;
    }
    case 'income':
      return saleLines({...income, amountYen, withheldYen: income.withheldYen ?? 0}, chart);
    case 'transfer':
      return transferLines({...transfer, amountYen, chargeYen: transfer.chargeYen ?? 0}, chart);
    case 'owner':
      return ownerLines({...owner, amountYen}, chart);
  }
}

/** The form's lines, as far as it is filled in. */
export function formLines(form: EntryForm, chart: Chart): LineForm[] {
  const withUnchosen: Chart = {...chart, get: id => chart.get(id || 'suspensePaid')};
  return (
    form.lines ??
    shortcutLines(form, withUnchosen).map(line => ({...line, amountYen: line.amountYen || null}))
  );
}

export function typedTotal(lines: readonly LineForm[], side: Side): number {
  return sumBy(lines, line => (line.side === side && line.amountYen) || 0);
}

/** A line to add, for the amount that its side lacks. */
export function nextLine(lines: readonly LineForm[], side: Side): LineForm {
  const lackingYen = typedTotal(lines, opposite(side)) - typedTotal(lines, side);
  return {
    accountId: '',
    side,
    amountYen: lackingYen > 0 ? lackingYen : null,
    taxRate: 'outOfScope',
  };
}

/** Changes the account. A receipt's own rate and invoice status, unlike a lease's, outlast a move to a like account. */
export function withAccount<Part extends Categorised>(
  part: Part,
  accountId: string,
  chart: Chart,
): Part {
  const from = part.accountId ? chart.get(part.accountId) : null;
  const to = chart.get(accountId);
  const alike =
    from?.defaultTaxRate === to.defaultTaxRate &&
    (from.kind === 'revenue') === (to.kind === 'revenue') &&
    (from.role !== 'rent' || to.role === 'rent');
  const fresh = {taxRate: to.defaultTaxRate, qualifiedInvoice: undefined, businessType: undefined};
  return {...part, ...(!alike && fresh), accountId};
}

type Withholding = {basis: 'beforeTax' | 'whole'; feeYen: number; withheldYen: number};

/** What a client may have withheld. It can leave out consumption tax that the invoice shows apart. */
export function possibleWithholding({amountYen, income}: EntryForm, chart: Chart): Withholding[] {
  if (!amountYen || amountYen < 0) {
    return [];
  }
  const on = (basis: Withholding['basis'], feeYen: number) => ({
    basis,
    feeYen,
    withheldYen: feeWithholding(feeYen),
  });
  const rate = income.taxRate ?? chart.get(income.accountId).defaultTaxRate;
  return rate === 10 || rate === 8
    ? [on('beforeTax', shareCeil(amountYen, 100, 100 + rate)), on('whole', amountYen)]
    : [on('whole', amountYen)];
}

/** What is left of a fee after tax is withheld. Null unless both amounts make sense. */
export function netFee({amountYen, income: {withheldYen}}: EntryForm): number | null {
  return amountYen && withheldYen && withheldYen > 0 && withheldYen < amountYen
    ? amountYen - withheldYen
    : null;
}
