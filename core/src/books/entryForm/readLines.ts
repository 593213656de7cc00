import type {JournalLine, Side} from '../../records/entry';
import type {Mode} from '../../records/profile';
import type {Chart} from '../chart';
import {holdsMoney} from '../shortcuts';
import {type AccountUse, suits} from './accountUses';
import {blankForm, type Categorised, type EntryForm, formLines, type LineForm} from './form';

/** Whether they would book the same, in whatever order. */
export function sameLines(a: readonly LineForm[], b: readonly LineForm[]): boolean {
  const fingerprint = (lines: readonly LineForm[]) =>
    lines
      .map(({side, accountId, amountYen, taxRate, qualifiedInvoice = true, businessType}) =>
        [side, accountId, amountYen, taxRate, qualifiedInvoice, businessType].join(),
      )
      .sort()
      .join(' ');
  return fingerprint(a) === fingerprint(b);
}

function categoryOf({accountId, taxRate, qualifiedInvoice, businessType}: LineForm): Categorised {
  return {accountId, taxRate, qualifiedInvoice, businessType};
}

/** The shortcuts that could have made these lines, judging by their accounts alone. */
function guesses(lines: readonly LineForm[], chart: Chart): (Partial<EntryForm> | false)[] {
  const debits = lines.filter(line => line.side === 'debit');
  const aside =
    debits.length > 1
      ? debits.find(line => ['withheldTax', 'fees'].includes(line.accountId))
      : undefined;
  const to = debits.find(line => line !== aside);
  const from = lines.find(line => line.side === 'credit');
  if (!to || !from) {
    return [];
  }
  const is = ({accountId}: LineForm, use: AccountUse) =>
    !accountId || suits(chart.get(accountId), use);
  const isCost = Boolean(from.accountId) && chart.get(from.accountId).kind === 'expense';
  const {amountYen} = to;
  const asideYen = aside?.amountYen ?? null;
  return [
    is(to, 'expense') &&
      is(from, 'paidFrom') && {
        shortcut: 'expense',
        amountYen,
        expense: {...categoryOf(to), paidFromId: from.accountId, refund: false},
      },
    is(to, 'receivedIn') &&
      is(from, 'income') && {
        shortcut: 'income',
        amountYen: from.amountYen,
        income: {...categoryOf(from), receivedInId: to.accountId, withheldYen: asideYen},
      },
    is(from, 'money') && {
      shortcut: 'owner',
      amountYen,
      owner: {direction: 'takenOut', accountId: from.accountId},
    },
    is(to, 'money') && {
      shortcut: 'owner',
      amountYen,
      owner: {direction: 'paidIn', accountId: to.accountId},
    },
    is(to, 'transfer') &&
      is(from, 'transfer') && {
        shortcut: 'transfer',
        amountYen,
        transfer: {fromId: from.accountId, toId: to.accountId, chargeYen: asideYen},
      },
    is(to, 'paidFrom') &&
      is(from, 'expense') &&
      isCost && {
        shortcut: 'expense',
        amountYen,
        expense: {...categoryOf(from), paidFromId: to.accountId, refund: true},
      },
  ];
}

/** The same entry as a shortcut. Null if none makes exactly its lines, so that nothing is dropped. */
export function asShortcut(form: EntryForm, chart: Chart): EntryForm | null {
  const lines = formLines(form, chart);
  const asItWas = {...form, lines: null};
  const others = guesses(lines, chart).flatMap(guess => (guess ? {...asItWas, ...guess} : []));
  return [asItWas, ...others].find(each => sameLines(formLines(each, chart), lines)) ?? null;
}

/**
 * The simplest form that shows saved lines whole. Every shortcut starts with the account that the
 * money left or reached, so that a bank line keeps its bank when the user calls it something else.
 */
export function formOf(lines: readonly JournalLine[], mode: Mode, chart: Chart): EntryForm {
  const moneyOn = (side: Side) =>
    lines.find(line => line.side === side && holdsMoney(chart.get(line.accountId)))?.accountId ??
    '';
  const [fromId, toId] = [moneyOn('credit'), moneyOn('debit')];
  const blank = blankForm(mode);
  const form: EntryForm = {
    ...blank,
    expense: {...blank.expense, paidFromId: fromId || blank.expense.paidFromId},
    income: {...blank.income, receivedInId: toId || blank.income.receivedInId},
    transfer: {...blank.transfer, fromId, toId},
    owner: {direction: toId && !fromId ? 'paidIn' : 'takenOut', accountId: fromId || toId},
    lines: [...lines],
  };
  return asShortcut(form, chart) ?? form;
}
