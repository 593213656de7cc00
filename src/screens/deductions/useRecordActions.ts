import {collectionOf} from '@choba/core/deductions/topics';
import type {Upload} from '@choba/core/records/document';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/Confirm';
import {toast} from '../../components/Toasts';
import {type Action, useAction} from '../../hooks/useAction';
import {useAppNavigation} from '../../navigation/routes';
import type {PickedFile} from '../../services/device';
import type {Held} from '../../store/deductions';
import {useWorkspace} from '../../store/hooks';
import type {Edit} from '../../store/sync/edits';

export type Attached = {attachment: string | PickedFile | null};

type RecordActions = {
  /** Saves the record and its attachment, both or neither. */
  save(record: Held, paper: Attached & {kind: Upload['kind']}): Promise<void>;
  /** Asks first, and says whether the record went. */
  remove(record: Held): Promise<boolean>;
};

export function useRecordActions(): RecordActions {
  const {t} = useTranslation('deductions');
  const workspace = useWorkspace();
  const confirm = useConfirm();
  return {
    async save(record, {attachment, kind}) {
      const details = {kind, taxYear: record.taxYear, awaitingReview: false};
      const staged =
        attachment && typeof attachment !== 'string'
          ? [await workspace.stageDocument(attachment, details)]
          : [];
      const documentId = staged[0]?.record.id ?? attachment;
      const edit = {save: collectionOf(record), record: {...record, documentId}} as Edit;
      await workspace.apply([...staged, edit]);
      toast(t('saved'));
    },
    async remove(record) {
      const agreed = await confirm({
        title: t('deleteTitle', {name: 'payer' in record ? record.payer : record.payee}),
        message: t('deleteMessage'),
        yes: t('delete'),
        danger: true,
      });
      if (agreed) {
        await workspace.remove(collectionOf(record), record);
        toast(t('deleted'));
      }
      return agreed;
    },
  };
}

/** Deletes the record that a form has open, and closes the form. */
export function useRemoval(held: Held | undefined): Action<[]> {
  const navigation = useAppNavigation();
  const {remove} = useRecordActions();
  return useAction(async () => {
    if (held && (await remove(held))) {
      navigation.goBack();
    }
  });
}
