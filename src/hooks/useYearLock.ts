import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/Confirm';
import {useProfile, useWorkspace} from '../store/hooks';
import {type Action, useAction} from './useAction';

/** Locks the open year or, after saying what that does not change, unlocks it. */
export function useYearLock(): Action<[locked: boolean]> {
  const {t} = useTranslation('filing');
  const confirm = useConfirm();
  const workspace = useWorkspace();
  const profile = useProfile();
  const question = {
    title: t('unlockTitle', {year: profile.taxYear}),
    message: [
      t('unlockMessage'),
      ...(profile.mode === 'business' ? [t('unlockBalances')] : []),
    ].join('\n'),
    yes: t('unlockYes'),
  };
  return useAction(async (locked: boolean) => {
    if (locked || (await confirm(question))) {
      await workspace.update('profiles', profile.id, (held = profile) => ({...held, locked}));
    }
  });
}
