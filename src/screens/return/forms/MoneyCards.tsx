import type {DetailsForm} from '@choba/core/return/forms/detailsForm';
import {PAYMENT_METHOD_NAMES, PAYMENT_METHODS} from '@choba/core/return/inputs/filer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Segmented} from '../../../components/form/Segmented';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import type {Draft} from '../../../components/form/useDraft';
import {useText} from '../../../i18n/useText';

const ACCOUNT_KINDS = ['bank', 'postBank', 'registered'] as const;
const ACCOUNT_TYPES = ['ordinary', 'current', 'savings'] as const;

type Props = {draft: Draft<DetailsForm>};

export function RefundCard({draft}: Props): ReactElement {
  const {t} = useTranslation('return');
  const {kind} = draft.values.refundAccount;
  return (
    <Card title={t('refundAccount')} icon="bank-outline">
      <Segmented
        {...draft.field('refundAccount.kind')}
        label={t('accountKind')}
        labelInside
        help={t(`account_${kind}Help`)}
        options={ACCOUNT_KINDS.map(value => ({value, label: t(`account_${value}`)}))}
      />
      {kind === 'bank' && (
        <>
          <TextField
            {...draft.field('refundAccount.bankName')}
            label={t('bankName')}
            placeholder={t('bankNameExample')}
          />
          <TextField
            {...draft.field('refundAccount.branchName')}
            label={t('branchName')}
            placeholder={t('branchNameExample')}
          />
          <Segmented
            {...draft.field('refundAccount.accountType')}
            label={t('accountType')}
            options={ACCOUNT_TYPES.map(value => ({value, label: t(`type_${value}`)}))}
          />
        </>
      )}
      {kind === 'postBank' && (
        <TextField
          {...draft.field('refundAccount.symbol')}
          label={t('symbol')}
          inputMode="numeric"
        />
      )}
      {kind !== 'registered' && (
        <TextField
          {...draft.field('refundAccount.number')}
          label={t(kind === 'bank' ? 'accountNumber' : 'postNumber')}
          inputMode="numeric"
        />
      )}
    </Card>
  );
}

export function PaymentCard({draft}: Props): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  return (
    <Card title={t('paying')} icon="cash-multiple">
      <SelectField
        {...draft.field('paymentMethod')}
        label={t('paymentMethod')}
        help={t('paymentMethodHelp')}
        options={PAYMENT_METHODS.map(value => ({value, label: say(PAYMENT_METHOD_NAMES[value])}))}
      />
    </Card>
  );
}
