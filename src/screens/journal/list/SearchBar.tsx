import {isNarrowed} from '@choba/core/books/journalFilter';
import {prepareSearch} from '@choba/core/books/searchJournal';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TextField} from '../../../components/form/TextField';
import {IconButton} from '../../../components/IconButton';
import {Pill} from '../../../components/Pill';
import {Sheet} from '../../../components/Sheet';
import {useRuntime} from '../../../store/hooks';
import {selectInYear} from '../../../store/selectors';
import {FilterForm, type FilterProps} from './FilterForm';

export function SearchBar({filter, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation('journal');
  const {store} = useRuntime();
  const [open, setOpen] = useState(false);
  const {text = '', ...others} = filter;
  const clear = (
    <IconButton
      icon="close"
      tone="muted"
      label={t('clearSearch')}
      onPress={() => onChange(others)}
    />
  );
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          label={t('search')}
          labelInside
          placeholder={t('searchHint')}
          icon="magnify"
          enterKeyHint="search"
          autoCapitalize="none"
          value={text}
          // The work is done while the keyboard slides up.
          onFocus={() => prepareSearch(selectInYear.entries(store.getState()))}
          onChange={typed => onChange({...others, text: typed})}
          end={text ? clear : undefined}
        />
      </View>
      <Pill
        icon="filter-variant"
        label={t('filter')}
        active={isNarrowed(others)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('filter')} onClose={() => setOpen(false)}>
        <FilterForm
          filter={others}
          onChange={chosen => {
            setOpen(false);
            onChange({...chosen, text});
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 15, paddingRight: 10},
  field: {flex: 1},
});
