import {useScrollToTop} from '@react-navigation/native';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {type Ref, useEffect, useMemo, useRef, useState} from 'react';

type ListProps<Item> = {ref: Ref<FlashListRef<Item>>} & Pick<
  FlashListProps<Item>,
  'drawDistance' | 'onScroll'
>;

const AT_THE_TOP = {fromOffset: 0, items: 100, drawDistance: 0};
const REACHES = [
  AT_THE_TOP,
  {fromOffset: 1, items: 100, drawDistance: 120},
  {fromOffset: 2000, items: Infinity, drawDistance: 120},
];

/**
 * As much of `all` as a list needs so far, and its props. Each change, such as a key of a search,
 * lays out all of its items and redraws all of its rows, so it gets more of either only as it is
 * scrolled. It goes back to its top when `rewindOn` changes.
 */
export function useScrolledList<T, Item>(
  all: readonly T[],
  rewindOn: unknown,
): [T[], ListProps<Item>] {
  const ref = useRef<FlashListRef<Item>>(null);
  const [{fromOffset, items, drawDistance}, setReach] = useState(AT_THE_TOP);
  useScrollToTop(ref);
  useEffect(() => {
    ref.current?.scrollToOffset({offset: 0, animated: false});
    setReach(AT_THE_TOP);
  }, [rewindOn]);
  const onScroll: ListProps<Item>['onScroll'] = ({nativeEvent}) => {
    const needed = REACHES.findLast(reach => nativeEvent.contentOffset.y >= reach.fromOffset);
    if (needed && needed.fromOffset > fromOffset) {
      setReach(needed);
    }
  };
  return [useMemo(() => all.slice(0, items), [all, items]), {ref, drawDistance, onScroll}];
}
