import type {Refusal} from '@choba/core/refusal';
import {useCallback, useState} from 'react';
import {asRefusal} from '../services/failures';

/** Show it with `<Failure of={…} />`. */
export type Unsaved = {failure: Refusal | null; retry(): void};

type EachSave<Change> = Unsaved & {
  /** Never throws, and says whether the change was stored. */
  save(change: Change): Promise<boolean>;
};

/** Saves each tap or key at once. `useAction` would drop one that came while another was stored. */
export function useEachSave<Change>(store: (change: Change) => Promise<unknown>): EachSave<Change> {
  const [failed, setFailed] = useState<{failure: Refusal; change: Change} | null>(null);
  const save = useCallback(
    async (change: Change) => {
      try {
        await store(change);
        setFailed(null);
        return true;
      } catch (error) {
        setFailed({failure: asRefusal(error), change});
        return false;
      }
    },
    [store],
  );
  return {save, failure: failed?.failure ?? null, retry: () => failed && save(failed.change)};
}
