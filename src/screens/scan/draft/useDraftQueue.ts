import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/Confirm';
import {type Action, useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../navigation/routes';
import {selectScanDrafts} from '../../../store/documents';
import {useAppSelector, useWorkspace} from '../../../store/hooks';

export type DraftQueue = {
  /** False once it has been confirmed or discarded, here or on another device. */
  isWaiting: boolean;
  othersWaiting: number;
  /** Opens the next draft, or closes the screen after the last. */
  moveOn(): void;
  discard: Action<[]>;
};

export function useDraftQueue(id: string): DraftQueue {
  const {t} = useTranslation('scan');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const drafts = useAppSelector(selectScanDrafts);
  const place = drafts.findIndex(draft => draft.id === id);
  const others = drafts.filter(draft => draft.id !== id);
  const [waiting, next = others[0]] = [drafts[place], others[place]];

  const moveOn = () => (next ? navigation.setParams({documentId: next.id}) : navigation.goBack());
  const discard = useAction(async () => {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      yes: t('discard'),
      danger: true,
    };
    if (!waiting) {
      moveOn();
    } else if (await confirm(question)) {
      await workspace.remove('documents', waiting);
      moveOn();
    }
  });
  return {isWaiting: waiting !== undefined, othersWaiting: others.length, moveOn, discard};
}
