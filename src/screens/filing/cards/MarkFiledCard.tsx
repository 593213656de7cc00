import {type MarkFiledRequest, markFiledSchema} from '@choba/core/api/filing';
import type {IsoDate} from '@choba/core/dates';
import {parse} from '@choba/core/validation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Failure} from '../../../components/Failure';
import {DateField} from '../../../components/form/DateField';
import {useDraft} from '../../../components/form/useDraft';
import {Txt} from '../../../components/Txt';
import {useSyncedCall} from '../../../hooks/useSyncedCall';
import {useAppNavigation} from '../../../navigation/routes';
import {useOnline, useProfile, useToday} from '../../../store/hooks';

type Props = Omit<MarkFiledRequest, 'filedOn'> & {disabled: boolean};

export function MarkFiledCard({disabled, ...request}: Props): ReactElement {
  const {t} = useTranslation('filing');
  const navigation = useAppNavigation();
  const {taxYear} = useProfile();
  const call = useSyncedCall();
  const draft = useDraft<{filedOn: IsoDate | null}>({filedOn: useToday()}, async ({filedOn}) => {
    const body = parse(markFiledSchema, {...request, filedOn});
    await call(api => api.post(`/returns/${taxYear}/mark-filed`, body));
    navigation.popTo('Filing');
  });
  return (
    <Card title={t('onceFiled')} icon="check-circle-outline">
      <Txt tone="muted">{t('markHelp')}</Txt>
      <DateField label={t('filedOn')} {...draft.field('filedOn')} />
      {!draft.failure?.fields.filedOn && <Failure of={draft} />}
      <Button
        title={t('mark')}
        onPress={draft.run}
        busy={draft.busy}
        disabled={!useOnline() || disabled}
      />
    </Card>
  );
}
