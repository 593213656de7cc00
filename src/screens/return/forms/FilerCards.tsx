import type {TaxProfile} from '@choba/core/records/profile';
import type {DetailsForm} from '@choba/core/return/forms/detailsForm';
import {LAST_YEAR_WITH_HOUSEHOLDER} from '@choba/core/return/inputs/filer';
import {taxOfficesNear} from '@choba/core/return/taxOffices';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {DateField} from '../../../components/form/DateField';
import {Segmented} from '../../../components/form/Segmented';
import {SelectField} from '../../../components/form/SelectField';
import {TextField} from '../../../components/form/TextField';
import type {Draft} from '../../../components/form/useDraft';
import {SiteLink} from '../../../components/SiteLink';
import {useText} from '../../../i18n/useText';

type Props = {draft: Draft<DetailsForm>; profile: TaxProfile};

export function FilerCard({draft, profile}: Props): ReactElement {
  const {t} = useTranslation('return');
  return (
    <Card title={t('aboutYou')} icon="account-outline">
      <TextField {...draft.field('fullName')} label={t('name')} autoComplete="name" />
      <TextField {...draft.field('filer.kana')} label={t('kana')} placeholder={t('kanaExample')} />
      <DateField
        {...draft.field('filer.birthDate')}
        label={t('birthDate')}
        placeholder={t('birthDateExample')}
        calendarFrom={null}
      />
      <TextField
        {...draft.field('filer.postcode')}
        label={t('postcode')}
        placeholder={t('postcodeExample')}
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <TextField
        {...draft.field('filer.address')}
        label={t('address')}
        placeholder={t('addressExample')}
        help={t('addressHelp')}
        autoComplete="street-address"
      />
      <TextField
        {...draft.field('filer.phone')}
        label={t('phone')}
        placeholder={t('phoneExample')}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        {...draft.field('filer.occupation')}
        label={t('occupation')}
        placeholder={t('occupationExample')}
      />
      <RareDetails draft={draft} profile={profile} />
    </Card>
  );
}

function RareDetails({draft, profile: {mode, taxYear}}: Props) {
  const {t} = useTranslation('return');
  const {newYearAddress, tradeName, businessAddress, householder} = draft.values.filer;
  const year = taxYear + 1;
  return (
    <>
      <Fold title={t('moved', {year})} wanted={newYearAddress !== ''}>
        <TextField
          {...draft.field('filer.newYearAddress')}
          label={t('newYearAddress', {year})}
          help={t('newYearAddressHelp')}
        />
      </Fold>
      {mode !== 'deductionsOnly' && (
        <Fold title={t('hasTradeName')} wanted={tradeName + businessAddress !== ''}>
          <TextField {...draft.field('filer.tradeName')} label={t('tradeName')} />
          <TextField {...draft.field('filer.businessAddress')} label={t('businessAddress')} />
        </Fold>
      )}
      {taxYear <= LAST_YEAR_WITH_HOUSEHOLDER && (
        <Fold title={t('notHouseholder')} wanted={householder !== ''}>
          <TextField {...draft.field('filer.householder')} label={t('householder')} />
          <TextField
            {...draft.field('filer.relationToHouseholder')}
            label={t('relationToHouseholder')}
            placeholder={t('relationExample')}
          />
        </Fold>
      )}
    </>
  );
}

export function SendingCard({draft, profile}: Props): ReactElement {
  const {t} = useTranslation('return');
  const say = useText();
  const {address} = draft.values.filer;
  const offices = useMemo(
    () =>
      taxOfficesNear(address).map(({code, name, prefecture}) => ({
        value: code,
        label: `${name}税務署`,
        hint: say(prefecture),
        keywords: `${prefecture.ja}${name} ${prefecture.en} ${code}`,
      })),
    [address, say],
  );
  const onPaper = draft.values.filingWay === 'paper';
  return (
    <Card title={t('sending')} icon="office-building-outline">
      <SelectField
        {...draft.field('taxOffice')}
        label={t('taxOffice')}
        help={t('taxOfficeHelp')}
        options={offices}
      />
      {draft.values.taxOffice === '' && <SiteLink to="taxOffices" />}
      <Segmented
        {...draft.field('filingWay')}
        label={t('filingWay')}
        help={onPaper && profile.returnType === 'blue' ? t('paperCosts') : undefined}
        options={[
          {value: 'eFiling', label: t('eFiling')},
          {value: 'paper', label: t('paper')},
        ]}
      />
      {(!onPaper || draft.values.filer.eTaxId !== '') && (
        <TextField
          {...draft.field('filer.eTaxId')}
          label={t('eTaxId')}
          help={t('eTaxIdHelp')}
          inputMode="numeric"
        />
      )}
      {!onPaper && draft.values.filer.eTaxId === '' && <SiteLink to="eTax" />}
    </Card>
  );
}
