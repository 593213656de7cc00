import type {Habits} from '@choba/core/books/entryForm/habits';
import {useState} from 'react';
import {useStore} from 'react-redux';
import {selectHabits} from '../../store/journal';
import type {RootState} from '../../store/store';

/** The user's habits as they stood when the form opened, so that a sync moves no chip under a thumb. */
export function useHabits(): Habits {
  const store = useStore<RootState>();
  const [habits] = useState(() => selectHabits(store.getState()));
  return habits;
}
