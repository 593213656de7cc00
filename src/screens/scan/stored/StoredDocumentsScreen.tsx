import {ANY_DOCUMENT, searchDocuments} from '@choba/core/documents/searchDocuments';
import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {Txt} from '../../../components/Txt';
import type {ScreenProps} from '../../../navigation/routes';
import {useGoTo} from '../../../navigation/useGoTo';
import {selectFiledDocuments} from '../../../store/documents';
import {useAppSelector, useProfile} from '../../../store/hooks';
import {DocumentRow} from './DocumentRow';
import {SearchCard} from './SearchCard';

export function StoredDocumentsScreen({navigation}: ScreenProps<'StoredDocuments'>): ReactElement {
  const {t} = useTranslation('scan');
  const goTo = useGoTo();
  const keepsBooks = useProfile().mode !== 'deductionsOnly';
  const all = useAppSelector(selectFiledDocuments);
  const [search, setSearch] = useState(ANY_DOCUMENT);
  const sought = useDeferredValue(search);
  const found = useMemo(() => searchDocuments(all, sought), [all, sought]);
  return (
    <CardList
      items={found}
      keyOf={({document}) => document.id}
      renderRow={filed => (
        <DocumentRow
          filed={filed}
          onPress={() => navigation.navigate('StoredDocument', {id: filed.document.id})}
        />
      )}>
      {all.length === 0 ? (
        <EmptyState icon="folder-open-outline" title={t('noneTitle')} message={t('noneMessage')}>
          {keepsBooks ? (
            <Button title={t('scan')} icon="camera" onPress={() => navigation.popTo('Scan')} />
          ) : (
            <Button title={t('tabDeductions')} onPress={() => goTo({at: 'deductions'})} />
          )}
        </EmptyState>
      ) : (
        <>
          <SearchCard value={search} onChange={setSearch} />
          <Txt tone="muted" aria-live="polite">
            {found.length > 0 ? t('found', {n: found.length}) : t('noMatches')}
          </Txt>
        </>
      )}
    </CardList>
  );
}
