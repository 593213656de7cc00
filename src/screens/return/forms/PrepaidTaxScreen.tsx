import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {FormScreen} from '../../../components/form/FormScreen';
import {useReturn} from '../../../store/taxReturn';
import {useReturnForm} from './useReturnForm';

export function PrepaidTaxScreen(): ReactElement {
  const {t} = useTranslation('return');
  const {prepaidYen} = useReturn().record;
  const draft = useReturnForm({prepaidYen}, values => values);
  return (
    <FormScreen draft={draft}>
      <Card>
        <AmountField {...draft.field('prepaidYen')} label={t('prepaid')} help={t('prepaidHelp')} />
      </Card>
    </FormScreen>
  );
}
