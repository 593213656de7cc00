import type {Collection} from '@choba/core/api/collections';
import {useOpenYear} from '../../hooks/useOpenYear';
import {useAppNavigation} from '../../navigation/routes';
import {useGoTo} from '../../navigation/useGoTo';
import type {Unsent} from './unsent';

/** Opens the record's form in its own year. Null for a deletion, or a record that has no form. */
export function useOpenForm({collection, id, record}: Unsent): (() => Promise<void>) | null {
  const navigation = useAppNavigation();
  const goTo = useGoTo();
  const openYear = useOpenYear();
  const forms: Partial<Record<Collection, () => void>> = {
    profiles: () => goTo({at: 'profile'}),
    accounts: () => navigation.push('LedgerAccount', {id}),
    entries: () => goTo({at: 'entry', id}),
    assets: () => goTo({at: 'asset', id}),
    yearEnds: () => goTo({at: 'yearEnd'}),
    deductionItems: () => goTo({at: 'deductionItem', id}),
    slips: () => goTo({at: 'slip', id}),
    returns: () => goTo({at: 'wizard'}),
    consumptionReturns: () => goTo({at: 'consumptionTax'}),
    documents: () => navigation.push('StoredDocument', {id}),
  };
  const open = forms[collection];
  if (!record || !open) {
    return null;
  }
  return async () => {
    if ('taxYear' in record) {
      await openYear(record.taxYear);
    }
    open();
  };
}
