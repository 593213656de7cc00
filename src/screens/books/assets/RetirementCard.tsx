import {needsPrice} from '@choba/core/books/assets/assetForm';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Fold} from '../../../components/Fold';
import {AmountField} from '../../../components/form/AmountField';
import {ChoiceList} from '../../../components/form/ChoiceList';
import {DateField} from '../../../components/form/DateField';
import {selectBooks} from '../../../store/books';
import {useAppSelector} from '../../../store/hooks';
import type {AssetDraft} from './useAssetDraft';

const WAYS = ['scrapped', 'sold', 'private'] as const;

export function RetirementCard({draft}: {draft: AssetDraft}): ReactElement {
  const {t} = useTranslation('books');
  const books = useAppSelector(selectBooks);
  const {how} = draft.values.retirement;
  const pooled = draft.values.treatment === 'pooled';
  const ways = WAYS.map(value => ({
    value,
    label: t(`retired_${value}`),
    hint: pooled ? undefined : t(`retiredHint_${value}`),
  }));
  return (
    <Card>
      <Fold title={t('retirement')} wanted={how !== null}>
        <ChoiceList
          label={t('retiredHow')}
          help={pooled ? t('pooledRunsOn') : undefined}
          options={[{value: null, label: t('stillInUse')}, ...ways]}
          {...draft.field('retirement.how')}
        />
        {how && <DateField label={t('retiredOn')} {...draft.field('retirement.date')} />}
        {needsPrice(draft.values, {books}) && (
          <AmountField
            label={t(how === 'sold' ? 'price' : 'marketValue')}
            {...draft.field('retirement.priceYen')}
          />
        )}
      </Fold>
    </Card>
  );
}
