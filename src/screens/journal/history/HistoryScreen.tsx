import {ENTRY_HISTORY_PATH, type HistoryPage} from '@choba/core/api/entryHistory';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Failure} from '../../../components/Failure';
import {Loading} from '../../../components/Loading';
import {OfflineCard} from '../../../components/Offline';
import {Screen} from '../../../components/Screen';
import {useAction} from '../../../hooks/useAction';
import {useServerData} from '../../../hooks/useLoad';
import {usePullToSync} from '../../../hooks/usePullToSync';
import type {ScreenProps} from '../../../navigation/routes';
import {useOnline, useProfile, useWorkspace} from '../../../store/hooks';
import {ChangeCard} from './ChangeCard';

/** 訂正・削除の履歴, of one entry or of the open year. Only the server keeps it. */
export function HistoryScreen({route}: ScreenProps<'History'>): ReactElement {
  const {t} = useTranslation('journal');
  const {taxYear} = useProfile();
  const online = useOnline();
  const entryId = route.params?.entryId;
  const url = `${ENTRY_HISTORY_PATH}?${entryId ? `entryId=${entryId}` : `taxYear=${taxYear}`}`;
  const newest = useServerData<HistoryPage>(url);
  const latest = newest.value?.changes[0];

  if (!newest.value) {
    const waiting = newest.failure ? <Failure of={newest} /> : <Loading />;
    return <Screen>{online ? waiting : <OfflineCard />}</Screen>;
  }
  return latest ? (
    <Changes key={latest.number} url={url} first={newest.value} />
  ) : (
    <Screen>
      <EmptyState icon="history" title={t('noChangesTitle')} message={t('noChangesMessage')} />
    </Screen>
  );
}

function Changes({url, first}: {url: string; first: HistoryPage}) {
  const {t} = useTranslation('journal');
  const {api} = useWorkspace();
  const [{changes, next}, setShown] = useState(first);
  const older = useAction(async () => {
    const page = await api.get<HistoryPage>(url, {before: next});
    setShown({changes: [...changes, ...page.changes], next: page.next});
  });
  return (
    <Screen list>
      <FlashList
        data={changes}
        keyExtractor={change => String(change.number)}
        renderItem={({item}) => (
          <View style={styles.spaced}>
            <ChangeCard change={item} />
          </View>
        )}
        contentContainerStyle={styles.list}
        tabIndex={0}
        {...usePullToSync()}
        ListFooterComponent={
          <View style={styles.spaced}>
            <Failure of={older} />
            {next !== null && (
              <Button look="outline" title={t('older')} busy={older.busy} onPress={older.run} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({list: {padding: 10}, spaced: {gap: 10, paddingBottom: 10}});
