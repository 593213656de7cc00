import type {Refusal} from '@choba/core/refusal';
import {useEffect, useEffectEvent, useState} from 'react';
import {asRefusal} from '../services/failures';
import {useAppSelector, useOnline, useWorkspace} from '../store/hooks';

/** Loading while both `value` and `failure` are empty. */
export type Loaded<T> = {value: T | undefined; failure: Refusal | null; retry(): void};

/**
 * Loads what `key` names. A new `freshness` loads it again behind the old value, and a failed load
 * is tried again on reconnecting.
 */
export function useLoad<T>(
  key: string,
  load: (key: string) => Promise<T>,
  freshness?: unknown,
): Loaded<T> {
  const [result, setResult] = useState<{key: string; value?: T; failure?: Refusal}>();
  const [attempt, setAttempt] = useState(0);
  const current = result?.key === key ? result : undefined;
  const online = useOnline();
  const retry = () => {
    setResult({key, value: current?.value});
    setAttempt(attempt + 1);
  };

  const start = useEffectEvent(() => load(key));
  useEffect(() => {
    let wanted = true;
    start().then(
      value => wanted && setResult({key, value}),
      error => wanted && setResult({key, failure: asRefusal(error)}),
    );
    return () => {
      wanted = false;
    };
  }, [key, attempt, freshness]);

  const retryIfFailed = useEffectEvent(() => current?.failure && retry());
  useEffect(() => {
    if (online) {
      retryIfFailed();
    }
  }, [online]);

  return {value: current?.value, failure: current?.failure ?? null, retry};
}

/** A GET for something that only the server knows. It is fetched again whenever a sync brings news. */
export function useServerData<T>(url: string): Loaded<T> {
  const {api} = useWorkspace();
  const cursor = useAppSelector(state => state.data.marks.cursor);
  return useLoad(url, () => api.get<T>(url), cursor);
}
