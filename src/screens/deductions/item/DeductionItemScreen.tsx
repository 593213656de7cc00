import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {AttachmentField} from '../../../components/files/AttachmentField';
import {FormScreen} from '../../../components/form/FormScreen';
import {LockedNotice} from '../../../components/LockedNotice';
import type {ScreenProps} from '../../../navigation/routes';
import {useRecord} from '../../../store/hooks';
import {Gone} from '../Gone';
import {useRemoval} from '../useRecordActions';
import {ItemCard} from './ItemCard';
import {useItemDraft} from './useItemDraft';

export function DeductionItemScreen({
  navigation,
  route,
}: ScreenProps<'DeductionItem'>): ReactElement {
  const {t} = useTranslation('deductions');
  const {id, kind = 'medical', countSeparately = false} = route.params;
  const [held] = useState(useRecord('deductionItems', id));
  const goesOn = useRef(false);
  const draft = useItemDraft(held ?? {kind, countSeparately}, saved =>
    goesOn.current
      ? navigation.replace('DeductionItem', {kind: saved.kind, countSeparately})
      : navigation.goBack(),
  );
  const saveAndGoOn = async () => {
    goesOn.current = true;
    await draft.run();
    goesOn.current = false;
  };
  const removal = useRemoval(held);
  if (id && !held) {
    return <Gone />;
  }
  return (
    <FormScreen draft={draft} also={removal}>
      <LockedNotice />
      <ItemCard draft={draft}>
        <AttachmentField {...draft.field('attachment')} label={t('attachment')} />
      </ItemCard>
      {held ? (
        <Button look="clear" danger title={t('delete')} onPress={removal.run} />
      ) : (
        <Button look="clear" icon="plus" title={t('saveAndGoOn')} onPress={saveAndGoOn} />
      )}
    </FormScreen>
  );
}
