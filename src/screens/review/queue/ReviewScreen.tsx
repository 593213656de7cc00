import type {Line} from '@choba/core/review/lines';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {OfflineBanner} from '../../../components/Offline';
import {Screen} from '../../../components/Screen';
import {Sheet} from '../../../components/Sheet';
import {usePullToSync} from '../../../hooks/usePullToSync';
import {useAppNavigation} from '../../../navigation/routes';
import {useAppSelector} from '../../../store/hooks';
import {selectDraftsOfYear} from '../../../store/journal';
import {selectReview} from '../../../store/review';
import {useDecisions} from '../useDecisions';
import {AccountForm} from './AccountForm';
import {PairsFirstCard} from './PairsFirstCard';
import {type QueueItem, queueItems} from './queueItems';
import {QueueRow} from './QueueRow';
import {useQueue} from './useQueue';

const UNANCHORED = {disabled: true};
const keyOf = ({type, id}: QueueItem) => `${type} ${id}`;
const typeOf = ({type}: QueueItem) => type;

export function ReviewScreen(): ReactElement {
  const {t} = useTranslation('review');
  const navigation = useAppNavigation();
  const review = useAppSelector(selectReview);
  const decisions = useDecisions();
  const queue = useQueue(review.lines, decisions);
  const items = queueItems(useAppSelector(selectDraftsOfYear), review, queue);
  const [changing, setChanging] = useState({open: false, name: '', lines: [] as Line[]});
  const close = () => setChanging(latest => ({...latest, open: false}));

  const hasPairs = review.matches.length + review.duplicates.length > 0;
  const header = hasPairs ? (
    <View style={styles.header}>
      <PairsFirstCard matches={review.matches} duplicates={review.duplicates} />
    </View>
  ) : null;
  const empty = hasPairs ? null : (
    <EmptyState
      icon="check-circle-outline"
      tone="good"
      title={t('doneTitle')}
      message={t('doneMessage')}>
      <Button title={t('done')} onPress={navigation.goBack} />
      <Button
        look="clear"
        title={t('openAccounts')}
        onPress={() => navigation.navigate('Accounts', undefined, {pop: true})}
      />
    </EmptyState>
  );

  return (
    <Screen list top={<OfflineBanner />} footer={decisions.footer}>
      <FlashList
        {...usePullToSync()}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={UNANCHORED}
        contentContainerStyle={styles.page}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({item}) => (
          <QueueRow
            item={item}
            queue={queue}
            onChangeAccount={group =>
              setChanging({open: true, name: group.name, lines: queue.ticked(group)})
            }
          />
        )}
      />
      <Sheet open={changing.open} title={changing.name || t('noDescription')} onClose={close}>
        <AccountForm
          key={changing.lines[0]?.entry.id}
          lines={changing.lines}
          onConfirm={(posting, withheldOn) => {
            if (changing.open) {
              close();
              queue.confirm(changing.lines, posting, withheldOn);
            }
          }}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({page: {padding: 10}, header: {paddingBottom: 10}});
