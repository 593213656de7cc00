import {
  type EntryForm,
  type Shortcut,
  SHORTCUTS,
  withAccount,
} from '@choba/core/books/entryForm/form';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountPicker} from '../../../components/books/AccountPicker';
import {TaxTreatmentField} from '../../../components/books/TaxTreatmentField';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {Segmented} from '../../../components/form/Segmented';
import {useProfile} from '../../../store/hooks';
import {CounterpartyField} from './CounterpartyField';
import type {EntryDraft} from './useEntryDraft';
import {WithheldField} from './WithheldField';

/** `simple` is Side Job mode's form: income or expense alone, and no question about the money's way. */
type FieldsProps = {draft: EntryDraft; simple: boolean};

const FIELDS = {
  expense: ExpenseFields,
  income: IncomeFields,
  transfer: TransferFields,
  owner: OwnerFields,
};

export function ShortcutCard({
  draft,
  simple,
  dateField,
}: FieldsProps & {dateField: ReactNode}): ReactElement {
  const {t} = useTranslation('journal');
  const {mode} = useProfile();
  const {shortcut, amountYen} = draft.values.form;
  const Fields = FIELDS[shortcut];
  const offered: readonly Shortcut[] = simple ? ['expense', 'income'] : SHORTCUTS;
  const labelOf = (each: Shortcut) =>
    t(each === 'income' && mode === 'business' ? 'sale' : `shortcut_${each}`);
  return (
    <Card>
      <Segmented
        label={t('entryKind')}
        labelInside
        help={shortcut === 'transfer' || shortcut === 'owner' ? t(`${shortcut}Help`) : undefined}
        options={offered.map(value => ({value, label: labelOf(value)}))}
        {...draft.field('form.shortcut')}
      />
      <AmountField
        label={t('amount')}
        help={shortcut === 'income' ? t('grossHelp') : undefined}
        autoFocus={amountYen === null}
        {...draft.field('form.amountYen')}
        error={draft.problems.amountYen}
      />
      {dateField}
      <Fields draft={draft} simple={simple} />
    </Card>
  );
}

/** Props for the fields of one shortcut. */
function fieldsOf<S extends Shortcut>({values: {form}, set, problems}: EntryDraft, shortcut: S) {
  return <Name extends keyof EntryForm[S] & string>(name: Name) => ({
    value: form[shortcut][name],
    error: problems[name],
    onChange: (value: EntryForm[S][Name]) =>
      set('form', {...form, [shortcut]: {...form[shortcut], [name]: value}}),
  });
}

function CategoryField({draft, of}: {draft: EntryDraft; of: 'expense' | 'income'}) {
  const {t} = useTranslation('journal');
  const {form} = draft.values;
  return (
    <AccountPicker
      use={of}
      label={t('category')}
      value={form[of].accountId}
      error={draft.problems.accountId}
      onChange={id => draft.set('form', {...form, [of]: withAccount(form[of], id, draft.starting)})}
    />
  );
}

function ExpenseFields({draft, simple}: FieldsProps) {
  const {t} = useTranslation('journal');
  const field = fieldsOf(draft, 'expense');
  const label = t(draft.values.form.expense.refund ? 'refundedTo' : 'paidWith');
  return (
    <>
      <CategoryField draft={draft} of="expense" />
      <TaxTreatmentField {...draft.field('form.expense')} />
      {!simple && <AccountPicker use="paidFrom" label={label} {...field('paidFromId')} />}
    </>
  );
}

function IncomeFields({draft, simple}: FieldsProps) {
  const {t} = useTranslation('journal');
  const field = fieldsOf(draft, 'income');
  return (
    <>
      <TaxTreatmentField {...draft.field('form.income')} />
      <CounterpartyField shortcut="income" {...draft.field('counterparty')} />
      <WithheldField form={draft.values.form} {...field('withheldYen')} />
      {!simple && (
        <AccountPicker use="receivedIn" label={t('receivedIn')} {...field('receivedInId')} />
      )}
      <CategoryField draft={draft} of="income" />
    </>
  );
}

function TransferFields({draft}: FieldsProps) {
  const {t} = useTranslation('journal');
  const field = fieldsOf(draft, 'transfer');
  return (
    <>
      <AccountPicker use="transfer" label={t('transferFrom')} {...field('fromId')} />
      <AccountPicker use="transfer" label={t('transferTo')} {...field('toId')} />
      <AmountField label={t('charge')} placeholder={t('optional')} {...field('chargeYen')} />
    </>
  );
}

function OwnerFields({draft}: FieldsProps) {
  const {t} = useTranslation('journal');
  const field = fieldsOf(draft, 'owner');
  const directions = (['takenOut', 'paidIn'] as const).map(value => ({value, label: t(value)}));
  return (
    <>
      <Segmented label={t('ownerDirection')} options={directions} {...field('direction')} />
      <AccountPicker use="money" label={t('ownerAccount')} {...field('accountId')} />
    </>
  );
}
