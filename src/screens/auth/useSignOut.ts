import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/Confirm';
import {useRuntime} from '../../store/hooks';
import {selectUnsent} from '../../store/selectors';

/** Signs out, asking first if unsent work would be lost. Gives false if the user stays. */
export function useSignOut(): (where?: 'here' | 'everywhere') => Promise<boolean> {
  const {t} = useTranslation('auth');
  const runtime = useRuntime();
  const confirm = useConfirm();
  return async (where = 'here') => {
    const n = selectUnsent(runtime.store.getState()).size;
    const question = {
      title: t('unsentTitle'),
      message: t('unsentMessage', {n}),
      yes: t('signOutAnyway'),
      danger: true,
    };
    if (n > 0 && !(await confirm(question))) {
      return false;
    }
    const told = runtime
      .workspace()
      ?.api.post('/auth/signout', {everywhere: where === 'everywhere'});
    if (where === 'everywhere') {
      await told;
    } else {
      // Leaving this device works offline too: its tokens are erased, and expire on the server.
      told?.catch(() => {});
    }
    await runtime.leave();
    return true;
  };
}
