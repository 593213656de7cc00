import {likelyCharge, settledBy, takesDeposits} from '@choba/core/books/deposits';
import {isRealDate, yearOf} from '@choba/core/dates';
import {formatYen} from '@choba/core/money';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountOption} from '../../../components/books/useAccountOption';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {DateField} from '../../../components/form/DateField';
import {FormScreen} from '../../../components/form/FormScreen';
import {SelectField} from '../../../components/form/SelectField';
import {Notice} from '../../../components/Notice';
import {Stats} from '../../../components/Stats';
import {Txt} from '../../../components/Txt';
import type {Routes, ScreenProps} from '../../../navigation/routes';
import {useChart} from '../../../store/hooks';
import {useDepositDraft} from './useDepositDraft';

export function DepositScreen({route}: ScreenProps<'Deposit'>): ReactElement {
  const {t} = useTranslation('books');
  const {sale, dueYen} = route.params;
  const draft = useDepositDraft(sale, dueYen);
  const accounts = useChart()
    .accounts.filter(account => takesDeposits(account) && !account.archived)
    .map(useAccountOption('receivedIn'));
  const {clientOwesYen, taxYear} = draft.claim;
  const {date} = draft.values;
  const settledYen = settledBy(draft.values);
  const year = date && isRealDate(date) ? yearOf(date) : taxYear;
  return (
    <FormScreen draft={draft}>
      <Card title={sale.counterparty || t('noClient')} icon="account-outline">
        <Stats
          stats={[
            {label: t('owesNow'), value: formatYen(clientOwesYen)},
            {label: t('settled'), value: formatYen(settledYen)},
            {label: t('owesAfter'), value: formatYen(clientOwesYen - settledYen), tone: 'link'},
          ]}
        />
      </Card>
      <Card>
        <DateField
          label={t('depositDate')}
          calendarFrom={sale.date}
          help={
            year > taxYear ? t('otherYearsDeposit', {year, saleYear: yearOf(sale.date)}) : undefined
          }
          {...draft.field('date')}
        />
        <Amounts draft={draft} sale={sale} dueYen={dueYen} />
        <SelectField label={t('receivedIn')} options={accounts} {...draft.field('receivedInId')} />
        <Txt kind="caption" tone="muted">
          {t('depositHelp')}
        </Txt>
      </Card>
    </FormScreen>
  );
}

type AmountsProps = Routes['Deposit'] & {draft: ReturnType<typeof useDepositDraft>};

function Amounts({draft, sale, dueYen}: AmountsProps) {
  const {t} = useTranslation('books');
  const [depositTyped, setDepositTyped] = useState(false);
  const shortYen = likelyCharge(draft.values, dueYen);

  /** Until the user types what arrived, it is what was due less what was taken off. */
  const takenOff = (name: 'chargeYen' | 'withheldYen') => ({
    ...draft.field(name),
    placeholder: '0',
    onChange(yen: number | null) {
      draft.set(name, yen);
      if (!depositTyped) {
        draft.set('depositYen', dueYen - settledBy({...draft.values, depositYen: 0, [name]: yen}));
      }
    },
  });

  return (
    <>
      <AmountField
        label={t('depositYen')}
        {...draft.field('depositYen')}
        onChange={yen => {
          setDepositTyped(true);
          draft.set('depositYen', yen);
        }}
      />
      {shortYen !== null && (
        <Notice
          message={t('shortBy', {amount: shortYen})}
          action={{label: t('shortIsCharge'), onPress: () => draft.set('chargeYen', shortYen)}}
        />
      )}
      <AmountField label={t('chargeYen')} {...takenOff('chargeYen')} />
      {/* An opening balance is typed net of tax, which last year's return has claimed. */}
      {sale.withheldYen === 0 && sale.entryId !== null && (
        <AmountField label={t('withheldFromDeposit')} {...takenOff('withheldYen')} />
      )}
    </>
  );
}
