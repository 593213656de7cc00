import {rateOf, standardPart} from '@choba/core/documents/scanEntry';
import {isIssued, type ScanForm} from '@choba/core/documents/scanForm';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../../components/Amount';
import {AmountField} from '../../../components/form/AmountField';
import {Chips} from '../../../components/form/Chips';
import type {Option} from '../../../components/form/OptionRow';
import {Row} from '../../../components/Row';
import {useChart, useProfile} from '../../../store/hooks';
import {Doubtful} from './Doubtful';
import type {ScanDraftForm} from './useScanDraft';

const UNTAXED = ['exempt', 'outOfScope', 0] as const;

export function RateFields({draft}: {draft: ScanDraftForm}): ReactElement | null {
  const {t} = useTranslation(['scan', 'journal']);
  const {consumptionTaxLiable} = useProfile();
  const rate = rateOf(draft.values, useChart());
  if (rate === null) {
    return null;
  }
  // Only the consumption tax return tells the three untaxed kinds apart.
  const untaxed = consumptionTaxLiable
    ? UNTAXED.filter(value => value !== 0 || rate === 0 || isIssued(draft.values)).map(value => ({
        value,
        label: t(`journal:rate_${value}`),
      }))
    : [{value: UNTAXED.find(value => value === rate) ?? 'outOfScope', label: t('noTax')}];
  const options: Option<ScanForm['taxRate']>[] = [
    {value: 10, label: '10%'},
    {value: 8, label: '8%'},
    {value: 'mixed', label: t('mixed')},
    ...untaxed,
  ];
  return (
    <>
      <Doubtful when={draft.doubts.includes('taxRate')}>
        <Chips {...draft.field('taxRate')} label={t('taxRate')} options={options} value={rate} />
      </Doubtful>
      {rate === 'mixed' && (
        <>
          <AmountField {...draft.field('reducedYen')} label={t('reducedPart')} />
          <AmountField
            {...draft.field('untaxedYen')}
            label={t('untaxedPart')}
            help={t('untaxedExample')}
          />
          <Row strong title={t('standardPart')} end={<Amount yen={standardPart(draft.values)} />} />
        </>
      )}
    </>
  );
}
