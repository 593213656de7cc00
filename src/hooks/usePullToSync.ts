import {toast} from '../components/Toasts';
import {useText} from '../i18n/useText';
import {asRefusal} from '../services/failures';
import {useWorkspace} from '../store/hooks';
import {useAction} from './useAction';

/** Pull to refresh: pass it as a `Screen`'s `refresh`, or spread it on a list. */
export function usePullToSync(): {refreshing: boolean; onRefresh(): void} {
  const say = useText();
  const workspace = useWorkspace();
  const {busy, run} = useAction(() =>
    workspace.sync().catch(error => toast(say(asRefusal(error).reason))),
  );
  return {refreshing: busy, onRefresh: run};
}
