import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {OfflineBanner} from '../../components/Offline';
import {Screen} from '../../components/Screen';
import {usePullToSync} from '../../hooks/usePullToSync';
import {themedStyles} from '../../theme/theme';

type Props<Item> = {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
  /** The cards above the rows. */
  children: ReactNode;
};

const FROM_THE_TOP = {disabled: true};

/** A screen that ends in one card of any number of rows. */
export function CardList<Item>({items, keyOf, renderRow, children}: Props<Item>): ReactElement {
  const styles = useStyles();
  return (
    <Screen list top={<OfflineBanner />}>
      <FlashList
        {...usePullToSync()}
        data={items}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={styles.page}
        ListHeaderComponent={<View style={styles.cards}>{children}</View>}
        renderItem={({item, index}) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.first,
              index === items.length - 1 && styles.last,
            ]}>
            {renderRow(item)}
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  page: {padding: 10},
  cards: {gap: 10, paddingBottom: 10},
  row: {
    paddingHorizontal: 15,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: {borderTopWidth: 1, borderTopLeftRadius: 10, borderTopRightRadius: 10},
  last: {borderBottomLeftRadius: 10, borderBottomRightRadius: 10},
}));
