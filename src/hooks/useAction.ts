import type {Refusal} from '@choba/core/refusal';
import {useRef, useState} from 'react';
import {asRefusal} from '../services/failures';

export type Action<Args extends unknown[]> = {
  /** Never throws, and does nothing while it is already running, so a double tap acts once. */
  run(...args: Args): Promise<void>;
  retry(): void;
  busy: boolean;
  /** `busy`, without waiting for a render. */
  isRunning(): boolean;
  /** Show it with `<Failure of={action} />`. */
  failure: Refusal | null;
};

export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [state, setState] = useState<{busy: boolean; failure: Refusal | null}>({
    busy: false,
    failure: null,
  });
  const running = useRef(false);
  const lastArgs = useRef<Args>(null);

  async function run(...args: Args): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    lastArgs.current = args;
    setState({busy: true, failure: null});
    try {
      await work(...args);
      setState({busy: false, failure: null});
    } catch (error) {
      setState({busy: false, failure: asRefusal(error)});
    } finally {
      running.current = false;
    }
  }

  return {
    ...state,
    run,
    retry: () => lastArgs.current && run(...lastArgs.current),
    isRunning: () => running.current,
  };
}
