import type {Tally} from '@choba/core/records/statementImport';
import {useTranslation} from 'react-i18next';

/** What a sync or a file brought, in a line: "9 new · 1 set aside". */
export function useTallyWords(): (tally: Tally) => string {
  const {t} = useTranslation('accounts');
  return ({added, changed, setAside}) =>
    [
      added > 0 ? t('addedCount', {n: added}) : t('nothingNew'),
      changed > 0 && t('changedCount', {n: changed}),
      setAside > 0 && t('setAsideCount', {n: setAside}),
    ]
      .filter(Boolean)
      .join(' · ');
}
