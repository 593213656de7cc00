import {isStartup} from '@choba/core/books/assets/assetForm';
import {protectFiledYears} from '@choba/core/books/assets/filedYears';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/Confirm';
import {FormScreen} from '../../../components/form/FormScreen';
import {LockedNotice} from '../../../components/LockedNotice';
import {toast} from '../../../components/Toasts';
import {useAction} from '../../../hooks/useAction';
import {useAppNavigation} from '../../../navigation/routes';
import {useRecords, useWorkspace} from '../../../store/hooks';
import {FactsCard} from './FactsCard';
import {PurchaseCard} from './PurchaseCard';
import {RetirementCard} from './RetirementCard';
import {ScheduleCard} from './ScheduleCard';
import {TreatmentCard} from './TreatmentCard';
import {type AssetStart, useAssetDraft} from './useAssetDraft';

export function AssetEditor(start: AssetStart): ReactElement {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const workspace = useWorkspace();
  const profiles = useRecords('profiles');
  const draft = useAssetDraft(start);
  const {held} = start;

  const removal = useAction(async () => {
    if (!held) {
      return;
    }
    protectFiledYears(profiles, [held], []);
    const title = t('deleteAssetTitle', {name: held.name});
    if (await confirm({title, message: t('deleteAssetMessage'), yes: t('delete'), danger: true})) {
      await workspace.remove('assets', held);
      toast(t('deleted'));
      navigation.goBack();
    }
  });

  return (
    <FormScreen draft={draft} also={removal}>
      <LockedNotice />
      <FactsCard draft={draft} />
      {!start.purchase && <PurchaseCard draft={draft} />}
      <TreatmentCard draft={draft} />
      {start.purchase && <PurchaseCard draft={draft} />}
      {held && !isStartup(draft.values) && <RetirementCard draft={draft} />}
      {draft.asset && <ScheduleCard asset={draft.asset} />}
      {held && (
        <Button
          look="clear"
          danger
          icon="delete-outline"
          title={t('deleteAsset')}
          onPress={removal.run}
        />
      )}
    </FormScreen>
  );
}
