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

/** Work that ends within `unnoticedMs` never shows as `busy`, and so draws nothing again. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  unnoticedMs = 0,
): Action<Args> {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Refusal | null>(null);
  const running = useRef(false);
  const lastArgs = useRef<Args>(null);

  async function run(...args: Args): Promise<void> {
    if (running.current) {
      return;
    }
    running.current = true;
    lastArgs.current = args;
    if (failure || unnoticedMs === 0) {
      setFailure(null);
      setBusy(true);
    }
    const noticing = setTimeout(() => setBusy(true), unnoticedMs);
    try {
      await work(...args);
      setFailure(null);
    } catch (error) {
      setFailure(asRefusal(error));
    } finally {
      clearTimeout(noticing);
      setBusy(false);
      running.current = false;
    }
  }

  return {
    busy,
    failure,
    run,
    retry: () => lastArgs.current && run(...lastArgs.current),
    isRunning: () => running.current,
  };
}
