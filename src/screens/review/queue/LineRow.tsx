import {shortDate} from '@choba/core/dateWords';
import {formatYen} from '@choba/core/money';
import {signedYen} from '@choba/core/review/legs';
import type {Line} from '@choba/core/review/lines';
import type {Group} from '@choba/core/review/queue';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {SwipeRow} from '../../../components/SwipeRow';
import {SyncBadge} from '../../../components/SyncBadge';
import {Touchable} from '../../../components/Touchable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useGoTo} from '../../../navigation/useGoTo';
import {useChart} from '../../../store/hooks';
import {Facts} from '../Facts';
import type {Queue} from './useQueue';

/** One line of an open group: a tick, and a row that opens its entry. */
export function LineRow({line, queue}: {line: Line; queue: Queue}): ReactElement {
  const say = useText();
  const chart = useChart();
  const goTo = useGoTo();
  const {entry, name, accountId, amountYen} = line;
  const date = say(shortDate(line.date));
  const ticked = queue.isTicked(line);
  return (
    <View style={styles.row}>
      <IconButton
        role="checkbox"
        aria-checked={ticked}
        label={`${date} ${formatYen(amountYen)}`}
        icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={ticked ? 'link' : 'muted'}
        onPress={() => queue.tick([line], !ticked)}
      />
      <View style={styles.fill}>
        <SwipeRow
          id={entry.id}
          actions={[...queue.swipesFor([line]), queue.deleteSwipe(entry)]}
          onPress={() => goTo({at: 'entry', id: entry.id})}>
          <Facts name={name} yen={signedYen(line)} facts={[date, say(chart.get(accountId).name)]}>
            <SyncBadge collection="entries" id={entry.id} />
          </Facts>
        </SwipeRow>
      </View>
    </View>
  );
}

/** Heads a group's lines, and ticks or unticks them all. */
export function TickAllRow({group, queue}: {group: Group; queue: Queue}): ReactElement {
  const {t} = useTranslation('review');
  const all = queue.ticked(group).length === group.lines.length;
  return (
    <Touchable
      role="checkbox"
      aria-checked={all}
      onPress={() => queue.tick(group.lines, !all)}
      style={styles.all}>
      <Icon
        name={all ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={all ? 'link' : 'muted'}
      />
      <Txt style={styles.fill}>{t('tickAll')}</Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginLeft: -12, paddingVertical: 4},
  all: {flexDirection: 'row', alignItems: 'center', gap: 12},
  fill: {flex: 1},
});
