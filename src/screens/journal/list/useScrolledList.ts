import {useScrollToTop} from '@react-navigation/native';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {type Ref, useEffect, useMemo, useRef, useState} from 'react';

type ListProps<Item> = {ref: Ref<FlashListRef<Item>>} & Pick<
  FlashListProps<Item>,
  'data' | 'drawDistance' | 'onScroll' | 'onEndReached' | 'onEndReachedThreshold'
>;

const AT_THE_TOP = {items: 200, drawDistance: 0};
const DRAW_AHEAD = 120;
const SCREENS_AHEAD = 5;

/**
 * Props for a list that goes back to its top when `rewindOn` changes. Each change, such as a key of
 * a search, lays out all of its items and redraws all of its rows, so it gets more of either only
 * as it is scrolled.
 */
export function useScrolledList<Item>(all: readonly Item[], rewindOn: unknown): ListProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const [{items, drawDistance}, setReach] = useState(AT_THE_TOP);
  useScrollToTop(ref);
  useEffect(() => {
    ref.current?.scrollToOffset({offset: 0, animated: false});
    setReach(AT_THE_TOP);
  }, [rewindOn]);
  return {
    ref,
    data: useMemo(() => all.slice(0, items), [all, items]),
    drawDistance,
    onScroll({nativeEvent}) {
      if (drawDistance === 0 && nativeEvent.contentOffset.y > 0) {
        setReach({items, drawDistance: DRAW_AHEAD});
      }
    },
    onEndReached: () => items < all.length && setReach({items: items * 4, drawDistance}),
    onEndReachedThreshold: SCREENS_AHEAD,
  };
}
