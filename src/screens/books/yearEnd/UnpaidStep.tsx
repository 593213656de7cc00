import {idsInRoles} from '@choba/core/books/chart';
import {
  type ChecklistStep,
  mayHoldLastYearsSales,
  UNPAID_COST_ROLES,
  unpaidAtClose,
} from '@choba/core/books/closing/checklist';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../../components/Amount';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {Txt} from '../../../components/Txt';
import {useAppNavigation} from '../../../navigation/routes';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector, useChart} from '../../../store/hooks';
import {PresetButton} from '../PresetButton';
import {StepPage} from './StepFrames';

export function UnpaidStep({item}: {item: ChecklistStep}): ReactElement {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const accountIds = idsInRoles(useChart(), UNPAID_COST_ROLES);
  const closed = useAppSelector(selectClosedYear);
  const {salesYen, costsYen} = unpaidAtClose(closed.trialBalance);
  return (
    <StepPage item={item}>
      <Card title={t('unpaidSales')} icon="cash-clock">
        <Txt kind="caption" tone="muted">
          {t('unpaidSalesHelp')}
        </Txt>
        <Row
          title={t('bookedAtClose')}
          end={<Amount yen={salesYen} />}
          onPress={() => navigation.navigate('Receivables')}
        />
        <PresetButton preset="unpaidSale" />
        {mayHoldLastYearsSales(closed) && (
          <Notice
            tone="caution"
            message={t('januaryDeposits')}
            action={{
              label: t('toOpening'),
              onPress: () => navigation.push('YearEnd', {step: 'opening'}),
            }}
          />
        )}
      </Card>
      <Card title={t('unpaidCosts')} icon="receipt-text-clock-outline">
        <Txt kind="caption" tone="muted">
          {t('unpaidCostsHelp')}
        </Txt>
        <Row
          title={t('bookedAtClose')}
          end={<Amount yen={costsYen} />}
          onPress={() => navigation.navigate('Entries', {filter: {accountIds}})}
        />
        <PresetButton preset="unpaidCost" />
      </Card>
    </StepPage>
  );
}
