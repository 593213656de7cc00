import {isDerived} from '@choba/core/books/closing/derivedEntry';
import {headlineOf} from '@choba/core/books/headline';
import {shortDate} from '@choba/core/dateWords';
import type {JournalEntry, Side} from '@choba/core/records/entry';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useText} from '../../i18n/useText';
import {useChart, useProfile} from '../../store/hooks';
import type {Tone} from '../../theme/palette';
import {Amount} from '../Amount';
import {Badge} from '../Badge';
import {Icon} from '../Icon';
import {SyncBadge} from '../SyncBadge';
import {Txt} from '../Txt';

type Props = {
  entry: JournalEntry;
  /** For a list with no date headings. */
  dated?: boolean;
  /** The entry's part in some total, shown instead of its own amount. */
  partYen?: number;
  style?: ViewStyle;
  /** Under the facts. */
  children?: ReactNode;
};

/** An entry in a list. Put it inside a `SwipeRow` or a `Touchable` to make it open. */
export function EntryRow({entry, dated, partYen, style, children}: Props): ReactElement {
  const say = useText();
  const chart = useChart();
  const {mode} = useProfile();
  const {kind, amountYen, accountId} = headlineOf(entry, chart);
  const nameOf = (id: string) => say(chart.get(id).name);
  const namesOn = (side: Side) =>
    [
      ...new Set(entry.lines.flatMap(line => (line.side === side ? nameOf(line.accountId) : []))),
    ].join(', ');

  const description = isDerived(entry) ? say(entry.label) : entry.description;
  const title = description || entry.counterparty || nameOf(accountId);
  const accounts =
    mode === 'business' ? `${namesOn('debit')} / ${namesOn('credit')}` : nameOf(accountId);
  const party = !title.includes(entry.counterparty) && entry.counterparty;
  const facts = [dated && say(shortDate(entry.date)), party, accounts].filter(
    fact => fact && fact !== title,
  );

  return (
    <View style={[styles.row, style]}>
      <View style={styles.headline}>
        <Txt kind="strong" numberOfLines={2} style={styles.title}>
          {title}
        </Txt>
        <Amount yen={partYen ?? amountYen} signed={partYen === undefined && kind !== 'transfer'} />
      </View>
      <View style={styles.facts}>
        <Txt kind="caption" tone="muted" style={styles.words}>
          {facts.join(' · ')}
        </Txt>
        {entry.documentId !== null && <Attached />}
        {entry.status === 'toReview' && <Mark name="toReview" tone="caution" />}
        {isDerived(entry) && <Mark name="automatic" />}
        <SyncBadge collection="entries" id={entry.id} />
      </View>
      {children}
    </View>
  );
}

// Most rows have neither of these, and so are spared the translation hook.
function Attached() {
  const {t} = useTranslation('journal');
  return (
    <View role="img" aria-label={t('hasDocument')}>
      <Icon name="image-outline" size={16} />
    </View>
  );
}

function Mark({name, tone}: {name: 'toReview' | 'automatic'; tone?: Tone}) {
  const {t} = useTranslation('journal');
  return <Badge label={t(name)} tone={tone} />;
}

const styles = StyleSheet.create({
  row: {gap: 2, paddingVertical: 8},
  headline: {flexDirection: 'row', gap: 10},
  title: {flex: 1},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
    // As high as a badge, so that the list does not move when one comes or goes.
    minHeight: 20,
  },
  words: {flexShrink: 1},
});
