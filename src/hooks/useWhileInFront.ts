import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {useAppSelector} from '../store/hooks';
import type {RootState} from '../store/store';

/** Holds a costly value still while another screen covers this one, so that work there stays quick. */
export function useWhileInFront<T>(select: (state: RootState) => T): T {
  const inFront = useIsFocused();
  const store = useStore<RootState>();
  const held = useMemo(
    () => (inFront ? null : {value: select(store.getState())}),
    [inFront, select, store],
  );
  return useAppSelector(state => (held ? held.value : select(state)));
}
