import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Failure} from '../../components/Failure';
import {Screen} from '../../components/Screen';
import {Txt} from '../../components/Txt';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useAppSelector, useOnline} from '../../store/hooks';
import {isRefused, refKey} from '../../store/replica/data';
import {derive} from '../../store/selectors';
import {ConflictCard} from './ConflictCard';
import {RefusalCard} from './RefusalCard';
import {CountersCard, ServerCard} from './StatusCards';
import {selectUnsentRecords, type Unsent} from './unsent';
import {useRetry} from './useRetry';
import {WaitingCard} from './WaitingCard';

type Section = 'stuckHeading' | 'waitingHeading';
type Line = Section | Unsent;

const FROM_THE_TOP = {disabled: true};

const under = (section: Section, records: Unsent[]): Line[] =>
  records.length > 0 ? [section, ...records] : [];

const selectLines = derive([selectUnsentRecords], all => [
  ...under(
    'stuckHeading',
    all.filter(({problem}) => problem),
  ),
  ...under(
    'waitingHeading',
    all.filter(({problem}) => !problem),
  ),
]);

const keyOf = (line: Line) => (typeof line === 'string' ? line : refKey(line));
const typeOf = (line: Line) =>
  typeof line === 'string' ? line : (line.problem?.kind ?? 'waiting');

export function SyncScreen(): ReactElement {
  const {t} = useTranslation('sync');
  const lines = useAppSelector(selectLines);
  return (
    <Screen list>
      <FlashList
        {...usePullToSync()}
        data={lines}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={styles.page}
        ListHeaderComponent={
          <View style={styles.cards}>
            <CountersCard />
            <ServerCard />
            {lines.length === 0 && (
              <EmptyState
                icon="cloud-check-outline"
                tone="good"
                title={t('allSynced')}
                message={t('allSyncedMessage')}
              />
            )}
          </View>
        }
        renderItem={({item}) => (
          // Keyed, so that one card's failure is not recycled onto another.
          <View key={keyOf(item)} style={styles.line}>
            {typeof item === 'string' ? (
              <SectionHeading section={item} />
            ) : (
              <UnsentCard unsent={item} />
            )}
          </View>
        )}
      />
    </Screen>
  );
}

function UnsentCard({unsent}: {unsent: Unsent}) {
  switch (unsent.problem?.kind) {
    case 'conflict':
      return <ConflictCard unsent={unsent} theirs={unsent.problem.theirs} />;
    case 'refused':
      return <RefusalCard unsent={unsent} reason={unsent.problem.reason} />;
    case undefined:
      return <WaitingCard unsent={unsent} />;
  }
}

function SectionHeading({section}: {section: Section}) {
  const {t} = useTranslation('sync');
  const online = useOnline();
  const refused = useAppSelector(selectUnsentRecords).filter(isRefused);
  const retry = useRetry(refused);
  return (
    <>
      <View style={styles.heading}>
        <Txt kind="title" role="heading" style={styles.title}>
          {t(section)}
        </Txt>
        {section === 'stuckHeading' && refused.length > 1 && (
          <Button look="clear" title={t('retryAll')} onPress={retry.run} disabled={!online} />
        )}
      </View>
      <Failure of={retry} />
    </>
  );
}

const styles = StyleSheet.create({
  page: {padding: 10},
  cards: {gap: 10},
  line: {paddingTop: 10},
  heading: {flexDirection: 'row', alignItems: 'center', paddingLeft: 5},
  title: {flex: 1},
});
