import {isAssetAccount} from '../records/asset';
import type {JournalLine} from '../records/entry';
import {affectsProfit, type Chart} from './chart';
import {expenseLines, saleLines, type TaxDetails, WAYS_TO_BE_PAID, WAYS_TO_PAY} from './shortcuts';

/** Side Job mode's form: income or expense, a category and an amount. */
export type SimpleForm = TaxDetails & {
  direction: 'income' | 'expense';
  accountId: string;
  /** Before any tax is withheld. */
  amountYen: number;
  withheldYen?: number;
  /** Where the money came from or went. Side work runs on private money unless this says otherwise. */
  moneyAccountId?: string;
};

export function simpleLines(form: SimpleForm, chart: Chart): JournalLine[] {
  return form.direction === 'income'
    ? saleLines({...form, receivedInId: form.moneyAccountId ?? WAYS_TO_BE_PAID.private}, chart)
    : expenseLines({...form, paidFromId: form.moneyAccountId ?? WAYS_TO_PAY.private}, chart);
}

function fingerprint(lines: readonly JournalLine[]): string {
  return lines
    .map(line =>
      [
        line.side,
        line.accountId,
        line.amountYen,
        line.taxRate,
        line.qualifiedInvoice,
        line.businessType,
      ].join(),
    )
    .sort()
    .join(' ');
}

/** The form that makes exactly these lines. Null if there is none, so that saving never drops one. */
export function simpleFormOf(lines: readonly JournalLine[], chart: Chart): SimpleForm | null {
  const main = lines.find(line => {
    const account = chart.get(line.accountId);
    return affectsProfit(account) || isAssetAccount(account.role);
  });
  if (!main) {
    return null;
  }
  const {accountId, amountYen, taxRate, qualifiedInvoice, businessType} = main;
  const direction = chart.get(accountId).kind === 'revenue' ? 'income' : 'expense';
  const withheld = lines.find(line => line.accountId === 'withheldTax');
  const moneyId = lines.find(line => line !== main && line !== withheld)?.accountId;
  const privateId = (direction === 'income' ? WAYS_TO_BE_PAID : WAYS_TO_PAY).private;
  const form: SimpleForm = {
    direction,
    accountId,
    amountYen,
    taxRate,
    qualifiedInvoice,
    businessType,
    withheldYen: withheld?.amountYen ?? 0,
    moneyAccountId: moneyId === privateId ? undefined : moneyId,
  };
  return fingerprint(simpleLines(form, chart)) === fingerprint(lines) ? form : null;
}
