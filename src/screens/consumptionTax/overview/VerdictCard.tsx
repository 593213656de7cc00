import {longDate} from '@choba/core/dateWords';
import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {Notice} from '../../../components/Notice';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useProfileCorrection} from '../useProfileCorrection';

const ICONS = {
  liable: 'file-document-edit-outline',
  notLiable: 'check-circle-outline',
  unknown: 'help-circle-outline',
} as const;

/** Whether a return is due and why, with the offer to correct a profile that says otherwise. */
export function VerdictCard({tax}: {tax: ConsumptionTax}): ReactElement {
  const {t} = useTranslation('consumptionTax');
  const say = useText();
  const correction = useProfileCorrection(tax);
  const {status, reason} = tax.liability;
  return (
    <Card title={t(status)} icon={ICONS[status]}>
      <Txt>
        {t('sentence', {words: say(reason)})}
        {status === 'liable' && t('due', {date: say(longDate(tax.deadline))})}
      </Txt>
      {correction.needed && status !== 'unknown' && (
        <>
          <Notice tone="caution" message={t(`correct_${status}`)} />
          <Failure of={correction} />
          <Button title={t('correct')} onPress={correction.run} busy={correction.busy} />
        </>
      )}
    </Card>
  );
}
