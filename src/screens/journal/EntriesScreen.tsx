import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {EntryList} from './list/EntryList';
import {FilterPills} from './list/FilterPills';
import {SearchBar} from './list/SearchBar';

export function EntriesScreen({route}: ScreenProps<'Entries'>): ReactElement {
  const {t} = useTranslation('journal');
  const [filter, setFilter] = useState(route.params.filter);
  return (
    <Screen list top={<SearchBar filter={filter} onChange={setFilter} />}>
      <EntryList
        filter={filter}
        title={t('matches')}
        emptyMessage={t('nothingMatches')}
        above={<FilterPills filter={filter} onChange={setFilter} />}
      />
    </Screen>
  );
}
