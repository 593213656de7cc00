import {isoDate} from '@choba/core/dates';
import type {CasualtyDetails} from '@choba/core/return/inputs/amounts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {filledIn, type Typed, zerosBlank} from '../../../components/form/blanks';
import {DateField} from '../../../components/form/DateField';
import {FormScreen} from '../../../components/form/FormScreen';
import {TextField} from '../../../components/form/TextField';
import {useReturn} from '../../../store/taxReturn';
import {useReturnForm} from './useReturnForm';

const AMOUNTS = ['lossYen', 'reimbursedYen', 'disasterSpendingYen'] as const;

type Values = {casualty: Typed<CasualtyDetails, 'date' | (typeof AMOUNTS)[number]>};

const BLANK: Values['casualty'] = {
  cause: '',
  date: null,
  property: '',
  lossYen: null,
  reimbursedYen: null,
  disasterSpendingYen: null,
};

export function CasualtyScreen(): ReactElement {
  const {t} = useTranslation('return');
  const {record, taxYear} = useReturn();
  const draft = useReturnForm<Values>(
    {casualty: zerosBlank(record.casualty ?? BLANK)},
    ({casualty}) => ({casualty: filledIn<CasualtyDetails>(casualty)}),
  );
  return (
    <FormScreen draft={draft}>
      <Card>
        <TextField
          {...draft.field('casualty.cause')}
          label={t('cause')}
          placeholder={t('causeExample')}
        />
        <DateField
          {...draft.field('casualty.date')}
          label={t('lossDate')}
          calendarFrom={isoDate(taxYear, 1, 1)}
        />
        <TextField
          {...draft.field('casualty.property')}
          label={t('property')}
          placeholder={t('propertyExample')}
        />
        {AMOUNTS.map(name => (
          <AmountField
            key={name}
            {...draft.field(`casualty.${name}`)}
            label={t(name)}
            help={t(`${name}Help`)}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
