import {useTranslation} from 'react-i18next';
import {toast} from '../../components/Toasts';
import {type Action, useAction} from '../../hooks/useAction';
import {useRuntime, useWorkspace} from '../../store/hooks';
import {type RecordRef, refKey} from '../../store/replica/data';
import {selectUnsent} from '../../store/selectors';

/** Sends refused changes again and says how it went, since a second refusal looks like the first. */
export function useRetry(refused: readonly RecordRef[]): Action<[]> {
  const {t} = useTranslation('sync');
  const {store} = useRuntime();
  const workspace = useWorkspace();
  const report = () => {
    const unsent = selectUnsent(store.getState());
    toast(t(refused.some(ref => unsent.has(refKey(ref))) ? 'refusedAgain' : 'syncDone'));
  };
  return useAction(async () => {
    await workspace.resend(...refused);
    // If the server cannot be reached they wait like any other change, and its card says why.
    await workspace.sync().then(report, () => {});
  });
}
