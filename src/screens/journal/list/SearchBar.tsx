import {isNarrowed} from '@choba/core/books/journalFilter';
import {prepareSearch} from '@choba/core/books/journalList';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {TextField} from '../../../components/form/TextField';
import {IconButton} from '../../../components/IconButton';
import {Pill} from '../../../components/Pill';
import {Sheet} from '../../../components/Sheet';
import {useRuntime} from '../../../store/hooks';
import {selectDays} from '../../../store/journal';
import {useTextSpace} from '../../../theme/useTextSpace';
import {FilterForm, type FilterProps} from './FilterForm';

const NARROWEST_FIELD = 200;

/** A search begins, with no text, when the field is touched, and lasts until it is cleared. */
export function SearchBar({filter, onChange}: FilterProps): ReactElement {
  const {t} = useTranslation('journal');
  const {store} = useRuntime();
  const [open, setOpen] = useState(false);
  const {text, ...others} = filter;
  const filtered = isNarrowed(others);

  function begin() {
    // The work is done while the keyboard slides up.
    prepareSearch(selectDays(store.getState()));
    if (text === undefined) {
      onChange({...others, text: ''});
    }
  }

  function end() {
    Keyboard.dismiss();
    onChange(others);
  }

  const clear = <IconButton icon="close" tone="muted" label={t('clearSearch')} onPress={end} />;
  const pill = useMemo(
    () => (
      <Pill
        icon="filter-variant"
        label={t('filter')}
        active={filtered}
        onPress={() => setOpen(true)}
      />
    ),
    [t, filtered],
  );
  return (
    <View style={styles.bar}>
      <View style={[styles.field, {flexBasis: useTextSpace(NARROWEST_FIELD)}]}>
        <TextField
          label={t('search')}
          labelInside
          placeholder={t('searchHint')}
          icon="magnify"
          enterKeyHint="search"
          autoCapitalize="none"
          value={text ?? ''}
          onFocus={begin}
          onChange={typed => onChange({...others, text: typed})}
          end={text === undefined ? undefined : clear}
        />
      </View>
      {pill}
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
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingLeft: 15,
    paddingRight: 10,
  },
  field: {flexGrow: 1, flexShrink: 1},
});
