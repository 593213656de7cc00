import type {AccountKind} from '@choba/core/books/builtInAccounts';
import type {Account} from '@choba/core/books/chart';
import {groupBy} from '@choba/core/lists';
import {searchKey} from '@choba/core/text';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {useAccountOption} from '../../../components/books/useAccountOption';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/form/TextField';
import {Row} from '../../../components/Row';
import {Screen} from '../../../components/Screen';
import {SyncBadge} from '../../../components/SyncBadge';
import {Txt} from '../../../components/Txt';
import {type ScreenProps, useAppNavigation} from '../../../navigation/routes';
import {useChart, useProfile} from '../../../store/hooks';
import {themedStyles} from '../../../theme/theme';
import {useBoxWords} from './useBoxWords';

type Section = AccountKind | 'own';

const SECTIONS: readonly Section[] = ['own', 'revenue', 'expense', 'asset', 'liability', 'equity'];
const UNANCHORED = {disabled: true};

export function ChartScreen({navigation}: ScreenProps<'Chart'>): ReactElement {
  const {t} = useTranslation('journal');
  const styles = useStyles();
  const optionOf = useAccountOption();
  const [query, setQuery] = useState('');
  const found = useChart().accounts.filter(account => {
    const {label, keywords} = optionOf(account);
    return searchKey(label + keywords).includes(searchKey(query));
  });
  const sections = groupBy(found, (account): Section => (account.builtIn ? account.kind : 'own'));
  const items = SECTIONS.flatMap(section =>
    sections.has(section) ? [section, ...sections.get(section)!] : [],
  );

  const search = (
    <View style={styles.search}>
      <TextField label={t('search')} labelInside icon="magnify" value={query} onChange={setQuery} />
    </View>
  );
  return (
    <Screen
      list
      top={search}
      footer={
        <Button
          icon="plus"
          title={t('addAccount')}
          onPress={() => navigation.navigate('LedgerAccount')}
        />
      }>
      <FlashList
        data={items}
        keyExtractor={item => (typeof item === 'string' ? `section ${item}` : item.id)}
        getItemType={item => typeof item}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <Txt kind="title" role="heading" style={styles.section}>
              {t(item === 'own' ? 'ownAccounts' : `kind_${item}`)}
            </Txt>
          ) : (
            <AccountRow account={item} />
          )
        }
        ListEmptyComponent={
          <Txt tone="muted" centred style={styles.section}>
            {t('noMatches')}
          </Txt>
        }
      />
    </Screen>
  );
}

/** A built-in account opens its entries, and one of the user's own opens its form. */
function AccountRow({account}: {account: Account}) {
  const {t} = useTranslation('journal');
  const navigation = useAppNavigation();
  const {label, hint} = useAccountOption()(account);
  const {id, builtIn, archived, defaultTaxRate} = account;
  const taxed = useProfile().consumptionTaxLiable && defaultTaxRate !== 'outOfScope';
  const open = () =>
    builtIn
      ? navigation.push('Entries', {filter: {accountIds: [id]}})
      : navigation.navigate('LedgerAccount', {id});
  return (
    <View style={useStyles().row}>
      <Row
        strong
        title={label}
        subtitle={hint}
        end={taxed && <Badge label={t(`rate_${defaultTaxRate}`)} />}
        onPress={open}>
        <Txt kind="caption" tone="link">
          {useBoxWords()(account)}
        </Txt>
        {archived && <Badge label={t('archived')} icon="archive-outline" />}
        <SyncBadge collection="accounts" id={id} />
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  search: {paddingHorizontal: 15},
  section: {paddingHorizontal: 15, paddingTop: 15, paddingBottom: 8},
  row: {
    paddingHorizontal: 15,
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
}));
