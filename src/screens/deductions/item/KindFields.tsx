import {mayBeDesignated, schemesOf} from '@choba/core/deductions/itemDraft';
import {
  DONATION_KIND_NAMES,
  MEDICAL_KIND_NAMES,
  SCHEME_NAMES,
} from '@choba/core/deductions/itemNames';
import {topicOf} from '@choba/core/deductions/topics';
import {DONATION_KINDS, MEDICAL_KINDS, RESIDENT_CREDITS} from '@choba/core/records/deductionItem';
import {CHOOSE} from '@choba/core/validation';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../../components/form/AmountField';
import {Chips} from '../../../components/form/Chips';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import {useText} from '../../../i18n/useText';
import {selectPatientNames} from '../../../store/deductions';
import {useAppSelector} from '../../../store/hooks';
import {Unsure} from '../Unsure';
import {AmountPaid, DatePaid, Payee} from './commonFields';
import type {ItemProps} from './useItemDraft';

const FIELDS = {
  medical: MedicalFields,
  selfMedication: MedicineFields,
  donation: DonationFields,
  premiums: PremiumFields,
};

/** The fields that the draft's kind of item has. */
export function KindFields({draft}: ItemProps): ReactElement {
  const Fields = FIELDS[topicOf(draft.values.kind)];
  return <Fields draft={draft} />;
}

function MedicalFields({draft}: ItemProps) {
  const {t} = useTranslation('deductions');
  const say = useText();
  const names = useAppSelector(selectPatientNames);
  const {notice, patient} = draft.values;
  return (
    <>
      <Payee draft={draft} label={t('provider')} />
      <AmountPaid
        draft={draft}
        help={notice ? t('noticeHelp', {listed: notice.listedYen}) : t('billHelp')}
      />
      <AmountField
        {...draft.field('reimbursedYen')}
        label={t('reimbursed')}
        help={t('reimbursedHelp')}
      />
      <Unsure field="patient">
        <TextField {...draft.field('patient')} label={t('patient')} icon="account-outline" />
        <Chips
          label={t('knownNames')}
          labelInside
          options={names.map(name => ({value: name, label: name}))}
          value={patient}
          onChange={name => draft.set('patient', name)}
        />
      </Unsure>
      {!notice && (
        <>
          <Chips
            {...draft.field('medicalKind')}
            label={t('medicalKind')}
            options={MEDICAL_KINDS.map(value => ({value, label: say(MEDICAL_KIND_NAMES[value])}))}
          />
          <DatePaid draft={draft} help={t('dateOptional')} />
        </>
      )}
    </>
  );
}

function MedicineFields({draft}: ItemProps) {
  const {t} = useTranslation('deductions');
  return (
    <>
      <Payee draft={draft} label={t('shop')} />
      <AmountPaid draft={draft} help={t('markedOnly')} />
      <Unsure field="medicines">
        <TextField {...draft.field('medicines')} label={t('medicines')} icon="pill" />
      </Unsure>
      <DatePaid draft={draft} help={t('dateOptional')} />
      <AmountField {...draft.field('reimbursedYen')} label={t('reimbursed')} />
    </>
  );
}

function DonationFields({draft}: ItemProps) {
  const {t} = useTranslation('deductions');
  const say = useText();
  const kinds = DONATION_KINDS.map(value => ({
    value,
    label: say(DONATION_KIND_NAMES[value]),
    hint: t(`${value}GiftHint`),
  }));
  const designations = [null, ...RESIDENT_CREDITS].map(value => ({
    value,
    label: t(`${value ?? 'not'}Designated`),
  }));
  return (
    <>
      <Unsure field="donationKind">
        <SelectField {...draft.field('donationKind')} label={t('donationKind')} options={kinds} />
      </Unsure>
      <Payee draft={draft} label={t('recipient')} />
      <AmountPaid draft={draft} />
      <DatePaid draft={draft} />
      <TextField
        {...draft.field('payeeAddress')}
        label={t('recipientAddress')}
        icon="map-marker-outline"
      />
      {mayBeDesignated(draft.values.donationKind) && (
        <SelectField
          {...draft.field('residentCredit')}
          label={t('designation')}
          help={t('designationHelp')}
          options={designations}
        />
      )}
    </>
  );
}

function PremiumFields({draft}: ItemProps) {
  const {t} = useTranslation('deductions');
  const say = useText();
  const {kind, payee} = draft.values;
  const [choseOther, setChoseOther] = useState(payee !== '');
  const schemes = schemesOf(kind).map(value => ({value, label: say(SCHEME_NAMES[value])}));
  if (schemes.length === 0) {
    return (
      <>
        <Payee draft={draft} label={t('insurer')} />
        <AmountPaid draft={draft} help={t('premiumHelp')} />
      </>
    );
  }
  const scheme = schemes.find(({value}) => value === draft.values.scheme)?.value;
  const mayBeOther = kind === 'socialInsurance';
  const isOther = mayBeOther && !scheme && (choseOther || payee !== '');
  // A scheme is its own payee, so a missing payee means that none has been chosen.
  const isUnchosen = !scheme && !isOther && draft.field('payee').error;
  return (
    <>
      <Chips
        label={t('scheme')}
        options={mayBeOther ? [...schemes, {value: null, label: t('otherScheme')}] : schemes}
        value={isOther ? null : scheme}
        error={isUnchosen ? CHOOSE : draft.field('scheme').error}
        onChange={chosen => {
          setChoseOther(chosen === null);
          draft.set('scheme', chosen);
        }}
      />
      {isOther && <Payee draft={draft} label={t('schemeName')} />}
      <AmountPaid draft={draft} help={t('schemeHelp')} />
    </>
  );
}
