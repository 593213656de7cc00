import type {LedgerAccount} from '../records/account';
import type {TaxRate} from '../records/entry';
import {refuseField} from '../refusal';
import {searchKey, text} from '../text';
import {type Account, type Chart, isCarried} from './chart';
import {suits} from './entryForm/accountUses';

/** `parentId` is '' until it is chosen. With no rate of its own, it takes its parent's. */
export type AccountForm = Pick<LedgerAccount, 'id' | 'name' | 'parentId' | 'archived'> & {
  defaultTaxRate: TaxRate | null;
};

const NO_PARENT = text('どの科目の内訳かを選んでください', 'Choose the account that it is part of');
const NAME_TAKEN = text('同じ名前の科目があります', 'Another account has this name');

/** The built-in accounts that one of the user's can go under. A saved one keeps its kind. */
export function possibleParents(chart: Chart, saved?: LedgerAccount): Account[] {
  const everyday = (account: Account) =>
    suits(account, 'expense') || suits(account, 'income') || isCarried(account);
  return chart.accounts.filter(
    account => account.builtIn && (saved ? account.kind === saved.kind : everyday(account)),
  );
}

/** The record to save, or a thrown `Refusal`. */
export function ownAccountOf(form: AccountForm, chart: Chart): LedgerAccount {
  const key = searchKey(form.name);
  const namesakes = chart.accounts.filter(
    ({name}) => searchKey(name.ja) === key || searchKey(name.en) === key,
  );
  // Two accounts at one bank can arrive with one name, and each may keep it.
  if (namesakes.length > 0 && !namesakes.some(({id}) => id === form.id)) {
    throw refuseField('name', NAME_TAKEN);
  }
  if (!form.parentId) {
    throw refuseField('parentId', NO_PARENT);
  }
  const {code, kind, defaultTaxRate} = chart.get(form.parentId);
  return {
    ...form,
    code,
    kind,
    builtIn: false,
    defaultTaxRate: form.defaultTaxRate ?? defaultTaxRate,
  };
}
