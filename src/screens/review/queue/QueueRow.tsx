import type {Group} from '@choba/core/review/queue';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EntryRow} from '../../../components/books/EntryRow';
import {Button} from '../../../components/Button';
import {CardSlice} from '../../../components/CardSlice';
import {ScanDraftRow} from '../../../components/scans/ScanDraftRow';
import {SwipeRow} from '../../../components/SwipeRow';
import {Txt} from '../../../components/Txt';
import {useGoTo} from '../../../navigation/useGoTo';
import {GroupCard} from './GroupCard';
import {LineRow, TickAllRow} from './LineRow';
import type {CardRow, QueueItem} from './queueItems';
import type {Queue} from './useQueue';

type Props = {item: QueueItem; queue: Queue; onChangeAccount(group: Group): void};

export function QueueRow({item, queue, onChangeAccount}: Props): ReactElement {
  const {t} = useTranslation('review');
  switch (item.type) {
    case 'heading':
      return (
        <Txt kind="title" role="heading" style={styles.heading}>
          {t(`heading_${item.id}`, {n: item.n})}
        </Txt>
      );
    case 'confirmSure':
      return (
        <View style={styles.spaced}>
          <Button
            look="outline"
            icon="check-all"
            title={t('confirmSure', {n: item.lines.length})}
            onPress={() => queue.confirm(item.lines)}
          />
        </View>
      );
    case 'group':
      return (
        <View style={styles.spaced}>
          <GroupCard
            group={item.group}
            queue={queue}
            onChangeAccount={() => onChangeAccount(item.group)}
          />
        </View>
      );
    default:
      return (
        <CardSlice first={item.first} last={item.last}>
          <RowInCard row={item} queue={queue} />
        </CardSlice>
      );
  }
}

function RowInCard({row, queue}: {row: CardRow; queue: Queue}) {
  const goTo = useGoTo();
  switch (row.type) {
    case 'draft':
      return <ScanDraftRow document={row.draft} />;
    case 'tickAll':
      return <TickAllRow group={row.group} queue={queue} />;
    case 'line':
      return <LineRow line={row.line} queue={queue} />;
    case 'entry':
      return (
        <SwipeRow
          id={row.id}
          actions={[queue.confirmSwipe(row.entry), queue.deleteSwipe(row.entry)]}
          onPress={() => goTo({at: 'entry', id: row.id})}>
          <EntryRow entry={row.entry} dated />
        </SwipeRow>
      );
  }
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 5, paddingTop: 4, paddingBottom: 8},
  spaced: {paddingBottom: 10},
});
