import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePullToSync} from '../hooks/usePullToSync';
import {CardSlice} from './CardSlice';
import {OfflineBanner} from './Offline';
import {Screen} from './Screen';

/** Each item is a card of its own, or a row of one long card. */
type Look<Item> = {renderCard(item: Item): ReactElement} | {renderRow(item: Item): ReactElement};

type Props<Item> = Look<Item> & {
  items: readonly Item[];
  keyOf(item: Item): string;
  /** Above the items. */
  children?: ReactNode;
  below?: ReactNode;
  footer?: ReactNode;
  /** As on `FormScreen`. */
  needsServer?: boolean;
};

const FROM_THE_TOP = {disabled: true};

/** A screen of any number of items, of which only those in view are drawn. */
export function CardList<Item>(props: Props<Item>): ReactElement {
  const {items, keyOf, children, below, footer, needsServer} = props;
  return (
    <Screen list top={!needsServer && <OfflineBanner />} footer={footer}>
      <FlashList
        {...usePullToSync()}
        data={items}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={styles.page}
        ListHeaderComponent={children ? <View style={styles.cards}>{children}</View> : null}
        ListFooterComponent={below ? <View style={styles.cards}>{below}</View> : null}
        renderItem={({item, index}) =>
          'renderCard' in props ? (
            <View style={styles.cards}>{props.renderCard(item)}</View>
          ) : (
            <CardSlice first={index === 0} last={index === items.length - 1}>
              {props.renderRow(item)}
            </CardSlice>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {paddingHorizontal: 10, paddingTop: 10},
  cards: {gap: 10, paddingBottom: 10},
});
