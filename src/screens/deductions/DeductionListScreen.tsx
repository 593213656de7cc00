import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {CardSlice} from '../../components/CardSlice';
import {EmptyState} from '../../components/EmptyState';
import {OfflineBanner} from '../../components/Offline';
import {Screen} from '../../components/Screen';
import {usePullToSync} from '../../hooks/usePullToSync';
import type {ScreenProps} from '../../navigation/routes';
import {selectTopicLines} from '../../store/deductions';
import {useAppSelector, useProfile} from '../../store/hooks';
import {AddSheet} from './cards/AddSheet';
import {TopicLine} from './cards/TopicLine';
import {TOPIC_ICONS} from './topicLooks';

/** All the lines of one card. */
export function DeductionListScreen({
  navigation,
  route,
}: ScreenProps<'DeductionList'>): ReactElement {
  const {t} = useTranslation('deductions');
  const {topic} = route.params;
  const lines = useAppSelector(selectTopicLines)[topic];
  const [adding, setAdding] = useState(false);
  useLayoutEffect(() => navigation.setOptions({title: t(topic)}), [navigation, t, topic]);
  const add = !useProfile().locked && (
    <Button icon="plus" title={t('add')} onPress={() => setAdding(true)} />
  );
  return (
    <Screen list top={<OfflineBanner />} footer={add}>
      <FlashList
        {...usePullToSync()}
        data={lines}
        keyExtractor={line => line.id}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={TOPIC_ICONS[topic]}
            title={t('noneLeft')}
            message={t(`${topic}Files`)}
          />
        }
        renderItem={({item, index}) => (
          <CardSlice first={index === 0} last={index === lines.length - 1}>
            <TopicLine line={item} />
          </CardSlice>
        )}
      />
      <AddSheet topic={topic} open={adding} onClose={() => setAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({list: {padding: 10}});
