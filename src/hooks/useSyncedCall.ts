import type {Api} from '../services/api';
import {useWorkspace} from '../store/hooks';

/** Makes a request that changes records: this device's changes go first, and its effects are fetched after. */
export function useSyncedCall(): <T>(call: (api: Api) => Promise<T>) => Promise<T> {
  const {api, sync} = useWorkspace();
  return async call => {
    await sync();
    try {
      return await call(api);
    } finally {
      // The request's own outcome stands. If this round fails, the next one brings the records.
      await sync().catch(() => {});
    }
  };
}
