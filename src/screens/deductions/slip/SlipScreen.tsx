import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {AttachmentField} from '../../../components/files/AttachmentField';
import {FormScreen} from '../../../components/form/FormScreen';
import {LockedNotice} from '../../../components/LockedNotice';
import type {ScreenProps} from '../../../navigation/routes';
import {useRecord} from '../../../store/hooks';
import {Gone} from '../Gone';
import {useRemoval} from '../useRecordActions';
import {SlipCards} from './SlipCards';
import {useSlipDraft} from './useSlipDraft';

export function SlipScreen({route}: ScreenProps<'Slip'>): ReactElement {
  const {t} = useTranslation('deductions');
  const [held] = useState(useRecord('slips', route.params?.id));
  const draft = useSlipDraft(held ?? {});
  const removal = useRemoval(held);
  if (route.params?.id && !held) {
    return <Gone />;
  }
  return (
    <FormScreen draft={draft} also={removal}>
      <LockedNotice />
      <SlipCards draft={draft}>
        <AttachmentField {...draft.field('attachment')} label={t('attachment')} />
      </SlipCards>
      {held && <Button look="clear" danger title={t('delete')} onPress={removal.run} />}
    </FormScreen>
  );
}
