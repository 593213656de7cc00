import {longDate, shortDate} from '@choba/core/dateWords';
import {yearOf} from '@choba/core/dates';
import type {HeldEntry} from '@choba/core/review/decision';
import {signedYen} from '@choba/core/review/legs';
import type {Pair, PairRow} from '@choba/core/review/search';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {SyncBadge} from '../../../components/SyncBadge';
import {Touchable} from '../../../components/Touchable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useChart, useProfile} from '../../../store/hooks';
import {themedStyles} from '../../../theme/theme';
import {Facts} from '../Facts';

type RowActions = {onOpen?(entry: HeldEntry): void; onDelete?(entry: HeldEntry): void};

const SOURCES = {
  manual: 'manual',
  scan: 'scan',
  journalFile: 'journalFile',
  bank: 'statement',
  card: 'statement',
  emoney: 'statement',
} as const;

/** The entries of a pair, and what accepting it would do. Its buttons are the children. */
export function PairCard({
  pair,
  children,
  ...actions
}: RowActions & {pair: Pair; children?: ReactNode}): ReactElement {
  const {t} = useTranslation('review');
  const say = useText();
  return (
    <Card
      icon={pair.kind === 'duplicate' ? 'content-duplicate' : 'swap-horizontal'}
      title={t(`kind_${pair.kind}`)}
      corner={!pair.sure && <Badge label={t('check')} tone="caution" />}>
      {pair.rows.map((row, n) => (
        <Member key={n} row={row} {...actions} />
      ))}
      <Txt kind="caption" tone="muted">
        {say(pair.outcome)}
      </Txt>
      {children}
    </Card>
  );
}

function Member({row, onOpen, onDelete}: RowActions & {row: PairRow}) {
  const {t} = useTranslation('review');
  const say = useText();
  const styles = useStyles();
  const {entry, date, name, accountId, direction} = row;
  const day = yearOf(date) === useProfile().taxYear ? shortDate(date) : longDate(date);
  const source = t(`source_${entry ? SOURCES[entry.source] : 'opening'}`);
  const facts = (
    <Facts
      name={name}
      yen={signedYen(row)}
      facts={[say(day), source, say(useChart().get(accountId).name)]}>
      {entry && <SyncBadge collection="entries" id={entry.id} />}
    </Facts>
  );
  return (
    <View style={[styles.member, direction === 'in' && styles.incoming]}>
      <View style={styles.fill}>
        {entry && onOpen ? <Touchable onPress={() => onOpen(entry)}>{facts}</Touchable> : facts}
      </View>
      {entry && onDelete && (
        <IconButton
          icon="delete-outline"
          tone="bad"
          label={t('deleteEntry', {name: `${name} (${source})`})}
          onPress={() => onDelete(entry)}
          style={styles.delete}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.barOut,
  },
  incoming: {borderLeftColor: colors.barIn},
  fill: {flex: 1},
  delete: {marginRight: -12},
}));
