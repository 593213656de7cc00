import {endOfMonth} from '@choba/core/dates';
import {dateFieldOf} from '@choba/core/deductions/itemDraft';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../../components/form/AmountField';
import {DateField} from '../../../components/form/DateField';
import {TextField} from '../../../components/form/TextField';
import {useProfile, useToday} from '../../../store/hooks';
import {Unsure} from '../Unsure';
import type {ItemProps} from './useItemDraft';

export function Payee({draft, label}: ItemProps & {label: string}): ReactElement {
  return (
    <Unsure field="payee">
      <TextField {...draft.field('payee')} label={label} icon="domain" />
    </Unsure>
  );
}

export function AmountPaid({draft, help}: ItemProps & {help?: string}): ReactElement {
  const {t} = useTranslation('deductions');
  return (
    <Unsure field="amountYen">
      <AmountField {...draft.field('amountYen')} label={t('amountPaid')} help={help} />
    </Unsure>
  );
}

export function DatePaid({draft, help}: ItemProps & {help?: string}): ReactElement {
  const {t} = useTranslation('deductions');
  const today = useToday();
  const yearEnd = endOfMonth(useProfile().taxYear, 12);
  const stored = dateFieldOf(draft.values.kind);
  return (
    <Unsure field={stored}>
      <DateField
        {...draft.field('date', stored)}
        label={t('datePaid')}
        help={help}
        calendarFrom={today < yearEnd ? today : yearEnd}
      />
    </Unsure>
  );
}
