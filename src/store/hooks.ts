import type {Collection, YearCollection} from '@choba/core/api/collections';
import type {Chart} from '@choba/core/books/chart';
import type {IsoDate} from '@choba/core/dates';
import {type Context, createContext, useCallback, useContext} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {Device} from '../services/device';
import {type Preferences, preferred} from './preferences';
import {type Pending, refKey} from './replica/data';
import {type Local, localRecord} from './replica/view';
import type {Runtime} from './runtime';
import {selectAll, selectChart, selectInYear, selectProfile, selectUnsent} from './selectors';
import type {RootState} from './store';
import type {Workspace} from './workspace';

export const DeviceContext = createContext<Device | null>(null);
export const RuntimeContext = createContext<Runtime | null>(null);

function required<T>(value: T | null | undefined, what: string): T {
  if (!value) {
    throw new Error(`This screen needs ${what}`);
  }
  return value;
}

const useProvided = <T>(context: Context<T | null>) => required(useContext(context), '<App>');

export const useAppSelector = useSelector.withTypes<RootState>();

export function useDevice(): Device {
  return useProvided(DeviceContext);
}

export function useRuntime(): Runtime {
  return useProvided(RuntimeContext);
}

export function useWorkspace(): Workspace {
  return required(useRuntime().workspace(), 'a signed-in user');
}

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const dispatch = useDispatch();
  const prefer = useCallback(
    (changes: Partial<Preferences>) => dispatch(preferred(changes)),
    [dispatch],
  );
  return [useAppSelector(state => state.preferences), prefer];
}

export function useToday(): IsoDate {
  return useAppSelector(state => state.today);
}

export function useOnline(): boolean {
  return useAppSelector(state => state.status.online);
}

/** The open tax year's profile. */
export function useProfile(): Local<'profiles'> {
  return required(useAppSelector(selectProfile), 'a tax profile');
}

export function useChart(): Chart {
  return useAppSelector(selectChart);
}

/** All years' records, in no set order. */
export function useRecords<C extends Collection>(collection: C): readonly Local<C>[] {
  return useAppSelector(selectAll[collection]);
}

export function useYearRecords<C extends YearCollection>(collection: C): readonly Local<C>[] {
  return useAppSelector(selectInYear[collection]);
}

export function useRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): Local<C> | undefined {
  return useAppSelector(state => (id ? localRecord(state.data, collection, id) : undefined));
}

/** The record's change that the server has not yet taken, if there is one. */
export function useUnsent(collection: Collection, id: string): Pending | undefined {
  return useAppSelector(state => selectUnsent(state).get(refKey({collection, id})));
}

export function useEmail(): string {
  return useAppSelector(({session}) => (session.phase === 'signedIn' ? session.email : ''));
}
