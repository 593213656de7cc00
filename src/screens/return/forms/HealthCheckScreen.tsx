import {
  HEALTH_CHECK_NAMES,
  HEALTH_CHECKS,
  type HealthCheck,
} from '@choba/core/return/inputs/amounts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {filledIn, type Typed} from '../../../components/form/blanks';
import {ChoiceList} from '../../../components/form/ChoiceList';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useText} from '../../../i18n/useText';
import {useReturn} from '../../../store/taxReturn';
import {useReturnForm} from './useReturnForm';

type Values = {healthCheck: Typed<HealthCheck, 'kind'>};

export function HealthCheckScreen(): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const draft = useReturnForm<Values>(
    {healthCheck: useReturn().record.healthCheck ?? {kind: null, issuer: ''}},
    ({healthCheck}) => ({healthCheck: filledIn<HealthCheck>(healthCheck)}),
  );
  return (
    <FormScreen draft={draft}>
      <Card>
        <ChoiceList
          {...draft.field('healthCheck.kind')}
          label={t('healthCheckKind')}
          options={HEALTH_CHECKS.map(value => ({value, label: say(HEALTH_CHECK_NAMES[value])}))}
        />
        <TextField
          {...draft.field('healthCheck.issuer')}
          label={t('issuer')}
          help={t('issuerHelp')}
        />
      </Card>
    </FormScreen>
  );
}
