import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/Confirm';
import {useRuntime} from '../store/hooks';
import type {Runtime} from '../store/runtime';
import {selectUnsent} from '../store/selectors';

const LAST_SYNC_MS = 4000;

/** What was saved a moment ago is usually on its way, and worth no question. */
async function countUnsent({store, workspace}: Runtime): Promise<number> {
  const {status, data} = store.getState();
  if (status.online && data.outbox.some(pending => !pending.problem)) {
    await new Promise<void>(resolve => {
      setTimeout(resolve, LAST_SYNC_MS);
      workspace()
        ?.sync()
        .then(resolve, () => resolve());
    });
  }
  return selectUnsent(store.getState()).size;
}

/** Signs out, asking first if unsent work would be lost. Gives false if the user stays. */
export function useSignOut(): (where?: 'here' | 'everywhere') => Promise<boolean> {
  const {t} = useTranslation('auth');
  const runtime = useRuntime();
  const confirm = useConfirm();
  return async (where = 'here') => {
    const n = await countUnsent(runtime);
    if (!runtime.workspace()) {
      // That sync found the sign-in already ended, which keeps unsent work for the next one.
      return true;
    }
    const question = {
      title: t('unsentTitle'),
      message: t('unsentMessage', {n}),
      yes: t('signOutAnyway'),
      danger: true,
    };
    if (n > 0 && !(await confirm(question))) {
      return false;
    }
    await runtime.signOut(where);
    return true;
  };
}
