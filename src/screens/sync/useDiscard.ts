import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/Confirm';
import {toast} from '../../components/Toasts';
import {type Action, useAction} from '../../hooks/useAction';
import {useWorkspace} from '../../store/hooks';
import type {Unsent} from './unsent';
import {useNameOf} from './UnsentRow';

/** Asks first, saying what would be left. */
export function useDiscard(unsent: Unsent): Action<[]> {
  const {t} = useTranslation('sync');
  const confirm = useConfirm();
  const workspace = useWorkspace();
  const name = useNameOf(unsent);
  return useAction(async () => {
    const message = t(unsent.onServer ? 'discardEdit' : 'discardNew', {name});
    if (await confirm({title: t('discardTitle'), message, yes: t('discard'), danger: true})) {
      await workspace.discard(unsent);
      toast(t('discarded'));
    }
  });
}
