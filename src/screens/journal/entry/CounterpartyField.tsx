import type {Shortcut} from '@choba/core/books/entryForm/form';
import {searchKey} from '@choba/core/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHabits} from '../../../components/books/useHabits';
import {Chip} from '../../../components/form/Chips';
import type {FieldProps} from '../../../components/form/Field';
import {TextField} from '../../../components/form/TextField';
import {useProfile} from '../../../store/hooks';

type Props = Omit<FieldProps<string>, 'label'> & {shortcut: Shortcut | null};

const MOST_CLIENTS = 3;

/** For income it offers recent clients, so that one client keeps one spelling. */
export function CounterpartyField({shortcut, ...field}: Props): ReactElement {
  const {t} = useTranslation('journal');
  const {clients} = useHabits();
  const client = useProfile().mode === 'business' ? 'client' : 'payer';
  if (shortcut !== 'income') {
    const label = t(shortcut === 'expense' ? 'paidTo' : 'counterparty');
    return <TextField label={label} icon="store-outline" placeholder={t('optional')} {...field} />;
  }
  const offered = clients
    .filter(name => name !== field.value && searchKey(name).includes(searchKey(field.value)))
    .slice(0, MOST_CLIENTS);
  return (
    <View>
      <TextField label={t(client)} icon="domain" {...field} />
      <View style={styles.chips}>
        {offered.map(name => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8}});
