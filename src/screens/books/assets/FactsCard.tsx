import {isFromEarlierYear, isStartup, lifeOf} from '@choba/core/books/assets/assetForm';
import {nearestDayIn} from '@choba/core/books/journalList';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {AmountField, NumberField} from '../../../components/form/AmountField';
import {DateField} from '../../../components/form/DateField';
import {TextField} from '../../../components/form/TextField';
import {useProfile, useToday} from '../../../store/hooks';
import {KindFields} from './KindFields';
import type {AssetDraft} from './useAssetDraft';

export function FactsCard({draft}: {draft: AssetDraft}): ReactElement {
  const {t} = useTranslation('books');
  const {taxYear} = useProfile();
  const {values, held, purchase} = draft;
  const startup = isStartup(values);
  const costHelp = purchase && !held ? t('costHelp') : undefined;
  const sharedBefore = held && isFromEarlierYear(values, taxYear);
  return (
    <Card>
      <KindFields draft={draft} />
      <TextField label={t('assetName')} icon="tag-outline" {...draft.field('name')} />
      <AmountField
        label={t(startup ? 'startupCost' : 'cost')}
        help={startup ? t('startupCostHelp') : costHelp}
        {...draft.field('costYen')}
      />
      <DateField
        label={t(startup ? 'openedOn' : 'acquiredOn')}
        calendarFrom={nearestDayIn(taxYear, useToday())}
        {...draft.field('acquiredOn')}
      />
      {!startup && (
        <>
          <NumberField
            label={t('businessPercent')}
            icon="percent-outline"
            help={sharedBefore ? t('shareFromNow', {year: taxYear}) : undefined}
            {...draft.field('businessPercent')}
          />
          <RareFacts draft={draft} />
        </>
      )}
    </Card>
  );
}

function RareFacts({draft}: {draft: AssetDraft}) {
  const {t} = useTranslation('books');
  const age = draft.field('ageMonths');
  const firstUse = draft.field('inServiceOn');
  const quantity = draft.field('quantity');
  const life = lifeOf(draft.values);
  // An empty first use only repeats the errors of the purchase date.
  const firstUseError = firstUse.value === null ? undefined : firstUse.error;
  return (
    <Fold title={t('moreFacts')} wanted={Boolean(age.error ?? firstUseError ?? quantity.error)}>
      <NumberField
        label={t('ageMonths')}
        help={age.value && life ? t('usedLifeIs', {n: life}) : t('ageHelp')}
        {...age}
      />
      {draft.values.origin !== 'private' && (
        <DateField
          label={t('inServiceOn')}
          placeholder={t('sameDay')}
          {...firstUse}
          error={firstUseError}
        />
      )}
      <TextField label={t('quantity')} placeholder={t('quantityExample')} {...quantity} />
    </Fold>
  );
}
