import {isRealDate, yearOf} from '@choba/core/dates';
import {isIssued} from '@choba/core/documents/scanForm';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {Chips} from '../../../components/form/Chips';
import {DateField} from '../../../components/form/DateField';
import {TextField} from '../../../components/form/TextField';
import {useProfile} from '../../../store/hooks';
import {Doubtful} from './Doubtful';
import {RateFields} from './RateFields';
import type {ScanDraftForm} from './useScanDraft';

/** What the paper says: who, when and how much. */
export function ParticularsCard({draft}: {draft: ScanDraftForm}): ReactElement {
  const {t} = useTranslation('scan');
  const open = useProfile().taxYear;
  const {values, reading, doubts} = draft;
  const sold = isIssued(values);
  const candidates = sold ? [] : (reading?.vendorCandidates ?? []);
  const year = values.date && isRealDate(values.date) ? yearOf(values.date) : open;
  const asksWithheld = sold || Boolean(reading?.withheldTaxYen) || values.withheldYen !== null;
  return (
    <Card>
      <Doubtful when={doubts.includes('vendor')}>
        <TextField
          {...draft.field('vendor')}
          label={t(sold ? 'client' : 'vendor')}
          icon={sold ? 'account-outline' : 'store-outline'}
        />
        {candidates.length > 1 && (
          <Chips
            label={t('candidates')}
            labelInside
            options={candidates.map(name => ({value: name, label: name}))}
            value={values.vendor}
            onChange={name => draft.set('vendor', name)}
          />
        )}
      </Doubtful>
      <Doubtful when={doubts.includes('date')}>
        <DateField
          {...draft.field('date')}
          label={t('date')}
          help={year === open ? undefined : t('otherYear', {year, open})}
        />
      </Doubtful>
      <Doubtful when={doubts.includes('total')}>
        <AmountField
          {...draft.field('totalYen')}
          label={t('total')}
          help={asksWithheld ? t('totalBeforeWithholding') : undefined}
        />
      </Doubtful>
      {asksWithheld && <AmountField {...draft.field('withheldYen')} label={t('withheld')} />}
      <RateFields draft={draft} />
    </Card>
  );
}
