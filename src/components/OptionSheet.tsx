import {searchKey} from '@choba/core/text';
import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type Option, OptionRow} from './form/OptionRow';
import {TextField} from './form/TextField';
import {Sheet} from './Sheet';
import {Txt} from './Txt';

type ListProps<V> = {options: readonly Option<V>[]; value?: V | null; onChoose(value: V): void};
type Props<V> = ListProps<V> & {open: boolean; title: string; onClose(): void};

const MOST_WITHOUT_SEARCH = 12;

/** Choose one from a list, which gets a search field when it is long. Choosing closes it. */
export function OptionSheet<V>({
  open,
  title,
  onClose,
  options,
  value,
  onChoose,
}: Props<V>): ReactElement {
  const long = options.length > MOST_WITHOUT_SEARCH;
  const choose = (chosen: V) => {
    onClose();
    onChoose(chosen);
  };
  return (
    <Sheet open={open} title={title} onClose={onClose} tall={long}>
      {long ? (
        <SearchableList options={options} value={value} onChoose={choose} />
      ) : (
        options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            chosen={option.value === value}
            onChoose={choose}
          />
        ))
      )}
    </Sheet>
  );
}

function SearchableList<V>({options, value, onChoose}: ListProps<V>) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const wanted = searchKey(query);
  const named = options.filter(option => searchKey(option.label).includes(wanted));
  const described = options.filter(({hint = '', keywords = ''}) =>
    searchKey(hint + keywords).includes(wanted),
  );
  return (
    <>
      <TextField label={t('search')} labelInside icon="magnify" value={query} onChange={setQuery} />
      <BottomSheetFlatList<Option<V>>
        data={[...new Set([...named, ...described])]}
        keyExtractor={option => String(option.value)}
        renderItem={({item}) => (
          <OptionRow option={item} chosen={item.value === value} onChoose={onChoose} />
        )}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Txt tone="muted" centred>
            {t('noMatches')}
          </Txt>
        }
      />
    </>
  );
}
