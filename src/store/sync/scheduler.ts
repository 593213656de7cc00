import type {Text} from '@choba/core/text';
import type {Platform} from '../../services/device';
import {asRefusal} from '../../services/failures';
import type {Progress} from './pull';

const INTERVAL_MS = 30_000;

export type SyncStatus = {
  online: boolean;
  syncing: boolean;
  progress: Progress | null;
  /** Why the latest round stopped short. */
  failure: Text | null;
};

type Scheduler = {
  /** Resolves after a whole round that began after this call. Throws if that round fails. */
  now(): Promise<void>;
  /** Starts a round unless the device is offline. A failure shows in the status. */
  soon(): void;
  stop(): void;
};

/** Runs rounds one at a time: when asked, on reconnecting, on coming to the front, and at intervals. */
export function startScheduler(
  platform: Platform,
  serverUrl: string,
  round: () => Promise<void>,
  report: (status: Partial<SyncStatus>) => void,
): Scheduler {
  let idle = Promise.resolve();
  let next: Promise<void> | null = null;
  let online = true;
  let inFront = true;
  let stopped = false;

  async function run(): Promise<void> {
    next = null;
    if (stopped) {
      return;
    }
    report({syncing: true});
    try {
      await round();
      report({syncing: false, failure: null});
    } catch (error) {
      const refusal = asRefusal(error);
      report({syncing: false, failure: refusal.reason});
      throw refusal;
    }
  }

  function now(): Promise<void> {
    if (!next) {
      next = idle.then(run);
      idle = next.catch(() => {});
    }
    return next;
  }

  function soon(): void {
    if (online && !stopped) {
      void now();
    }
  }

  const timer = setInterval(() => inFront && soon(), INTERVAL_MS);
  const watches = [
    platform.watchConnection(`${serverUrl}/health`, connected => {
      const reconnected = connected && !online;
      online = connected;
      report({online});
      if (reconnected) {
        soon();
      }
    }),
    platform.watchForeground(active => {
      inFront = active;
      if (active) {
        soon();
      }
    }),
  ];

  return {
    now,
    soon,
    stop() {
      stopped = true;
      clearInterval(timer);
      watches.forEach(unsubscribe => unsubscribe());
    },
  };
}
