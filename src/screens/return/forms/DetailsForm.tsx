import {missingDetails} from '@choba/core/return/findings/missingDetails';
import {detailsFormOf, readDetailsForm} from '@choba/core/return/forms/detailsForm';
import type {PreparedReturn} from '@choba/core/return/prepare';
import {type ReactElement, useState} from 'react';
import {FormScreen} from '../../../components/form/FormScreen';
import {useDraft} from '../../../components/form/useDraft';
import {Notice} from '../../../components/Notice';
import {useText} from '../../../i18n/useText';
import {selectConsumptionTax} from '../../../store/consumptionTax';
import {useAppSelector, useRecords, useWorkspace} from '../../../store/hooks';
import {useChangeReturn} from '../../../store/taxReturn';
import {FilerCard, SendingCard} from './FilerCards';
import {PaymentCard, RefundCard} from './MoneyCards';

export type SectionFormProps = {prepared: PreparedReturn; saveLabel?: string; onDone(): void};

/** Who files, where to, and how the money moves. */
export function DetailsForm({prepared, saveLabel, onDone}: SectionFormProps): ReactElement {
  const say = useText();
  const workspace = useWorkspace();
  const changeReturn = useChangeReturn();
  const {profile, record, computed} = prepared;
  const [leftLastTime] = useState(record.filer ? missingDetails(prepared) : []);
  const draft = useDraft(detailsFormOf(prepared, useRecords('returns')), async values => {
    const {fullName, taxOffice, ...details} = readDetailsForm(values);
    const {filingWay, paymentMethod} = values;
    await changeReturn(({choices}) => ({
      ...details,
      paymentMethod,
      choices: {...choices, filingWay},
    }));
    if (fullName !== profile.fullName || taxOffice !== profile.taxOffice) {
      await workspace.update('profiles', profile.id, held => ({
        ...profile,
        ...held,
        fullName,
        taxOffice,
      }));
    }
    onDone();
  });
  const consumptionTax = useAppSelector(selectConsumptionTax).chosen?.settlement.payable;
  const balances = [computed.tax.balance.amountYen, consumptionTax?.amountYen ?? 0];
  return (
    <FormScreen draft={draft} saveLabel={saveLabel}>
      {leftLastTime.map(({id, message}) => (
        <Notice key={id} tone="caution" message={say(message)} />
      ))}
      <FilerCard draft={draft} profile={profile} />
      <SendingCard draft={draft} profile={profile} />
      {balances.some(yen => yen < 0) && <RefundCard draft={draft} />}
      {balances.some(yen => yen > 0) && <PaymentCard draft={draft} />}
    </FormScreen>
  );
}
