import type {DerivedEntry} from '@choba/core/books/closing/derivedEntry';
import {type JournalFilter, sumsLines, takesAdjustments} from '@choba/core/books/journalFilter';
import {amendDays} from '@choba/core/books/journalDays';
import {listerFor, partOfSum} from '@choba/core/books/journalList';
import {FlashList} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {Txt} from '../../../components/Txt';
import {usePullToSync} from '../../../hooks/usePullToSync';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector, useChart} from '../../../store/hooks';
import {selectDays} from '../../../store/journal';
import {themedStyles} from '../../../theme/theme';
import {ListedEntry} from './ListedEntry';
import {ListHeading, type ListHeadingProps} from './ListHeading';
import {type Listed, useRowActions} from './useRowActions';
import {useScrolledList} from './useScrolledList';

type Props = Pick<ListHeadingProps, 'title' | 'actions' | 'onShowAll'> & {
  filter: JournalFilter;
  /** The list goes back to its top when this changes. By default it is the filter. */
  rewindOn?: unknown;
  emptyMessage: string;
  /** Scrolls away with the list. */
  above: ReactNode;
};
/** A day's first entry brings its heading. With one kind of item, any row can be reused for any other. */
type Item = {entry: Listed; headed: boolean};

const NONE: readonly DerivedEntry[] = [];
/** The library would otherwise hold the old first row in place, and hide a new one above it. */
const UNANCHORED = {disabled: true};

const keyOf = ({entry}: Item) => entry.id;

/** The open year's entries that match, under date headings, with their count and sum. */
export function EntryList({
  filter,
  rewindOn = filter,
  emptyMessage,
  above,
  ...heading
}: Props): ReactElement {
  const styles = useStyles();
  const chart = useChart();
  const stored = useAppSelector(selectDays);
  const derived = useAppSelector(state =>
    takesAdjustments(filter) ? selectClosedYear(state).derivedEntries : NONE,
  );
  const lister = useMemo(() => listerFor<Listed>(filter, chart), [filter, chart]);
  const days = useMemo(() => amendDays<Listed>(stored, derived), [stored, derived]);
  const matches = useMemo(() => lister(days), [lister, days]);
  const [entries, scrolling] = useScrolledList<Listed, Item>(matches.entries, rewindOn);
  const items = useMemo(
    () => entries.map((entry, n) => ({entry, headed: entry.date !== entries[n - 1]?.date})),
    [entries],
  );
  const summed = sumsLines(filter) ? filter : undefined;
  const {actions, element} = useRowActions();

  const renderItem = useCallback(
    ({item}: {item: Item}) => (
      <ListedEntry
        {...item}
        partYen={summed && partOfSum(item.entry, summed, chart)}
        actions={actions}
        style={styles.strip}
      />
    ),
    [styles, summed, chart, actions],
  );

  return (
    <>
      {element}
      <FlashList
        {...scrolling}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        {...usePullToSync()}
        ListHeaderComponent={
          <View style={styles.header}>
            {above}
            <ListHeading {...heading} matches={matches} ofLines={sumsLines(filter)} />
          </View>
        }
        ListFooterComponent={
          <View style={[styles.strip, styles.foot]}>
            {items.length === 0 && (
              <Txt tone="muted" centred style={styles.empty}>
                {emptyMessage}
              </Txt>
            )}
          </View>
        }
      />
    </>
  );
}

// The heading, rows and foot are drawn apart, and together look like one card.
const useStyles = themedStyles(colors => ({
  header: {gap: 10, padding: 10, paddingBottom: 0},
  strip: {
    marginHorizontal: 10,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  foot: {
    minHeight: 10,
    marginBottom: 10,
    borderBottomWidth: 1,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
  },
  empty: {padding: 20},
}));
