import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

type Props<Item> = {
  items: readonly Item[];
  renderCard(item: Item): ReactElement;
  above?: ReactNode;
  below?: ReactNode;
};

/** A long column of cards, spaced as on any other screen. */
export function CardList<Item extends {id: string}>({
  items,
  renderCard,
  above,
  below,
}: Props<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => <View style={styles.part}>{renderCard(item)}</View>}
      ListHeaderComponent={above ? <View style={styles.part}>{above}</View> : null}
      ListFooterComponent={<View style={[styles.part, below ? styles.last : null]}>{below}</View>}
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}

const styles = StyleSheet.create({
  part: {gap: 10, paddingHorizontal: 10, paddingTop: 10},
  last: {paddingBottom: 10},
});
