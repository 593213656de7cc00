import type {Worker} from '@choba/core/records/yearEnd';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField, NumberField} from '../../../components/form/AmountField';
import type {Typed} from '../../../components/form/blanks';
import {DateField} from '../../../components/form/DateField';
import type {FieldProps} from '../../../components/form/Field';
import {TextField} from '../../../components/form/TextField';

const PAY = ['payYen', 'bonusYen', 'withheldYen'] as const;
type NumberName = 'months' | (typeof PAY)[number];

export type TypedWorker = Typed<Worker, 'birthDate' | NumberName>;

export const BLANK_WORKER: TypedWorker = {
  name: '',
  birthDate: null,
  months: 12,
  payYen: null,
  bonusYen: null,
  withheldYen: null,
};

type Bound<Value> = Omit<FieldProps<Value>, 'label'>;

type Props = {
  name: Bound<string>;
  birthDate: Bound<string | null>;
  number(name: NumberName): Bound<number | null>;
  paid: boolean;
  /** Follows the name. */
  children?: ReactNode;
};

export function WorkerFields({name, birthDate, number, paid, children}: Props): ReactElement {
  const {t} = useTranslation('books');
  return (
    <>
      <TextField label={t('workerName')} {...name} />
      {children}
      <DateField
        label={t('birthDate')}
        placeholder={t('birthDateExample')}
        calendarFrom={null}
        {...birthDate}
      />
      <NumberField label={t('monthsWorked')} {...number('months')} />
      {paid &&
        PAY.map(field => (
          <AmountField key={field} label={t(field)} placeholder="0" {...number(field)} />
        ))}
    </>
  );
}
