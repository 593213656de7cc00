import {ITEM_TOPICS, TOPICS} from '@choba/core/deductions/topics';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../components/Amount';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Rows} from '../../components/Rows';
import {useAppNavigation} from '../../navigation/routes';
import {selectDeductionFigures, selectTopicLines} from '../../store/deductions';
import {useAppSelector} from '../../store/hooks';
import {AddSheet} from './cards/AddSheet';
import {TOPIC_ICONS} from './topicLooks';

/** The year's deductions on one card, for Home. */
export function DeductionsSummary(): ReactElement {
  const {t} = useTranslation('deductions');
  const navigation = useAppNavigation();
  const lines = useAppSelector(selectTopicLines);
  const [adding, setAdding] = useState(false);
  return (
    <>
      {TOPICS.some(topic => lines[topic].length > 0) ? (
        <Totals />
      ) : (
        <EmptyState icon="hand-heart-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button title={t('fromPortal')} onPress={() => navigation.navigate('Portal')} />
          <Button look="outline" title={t('enterSlip')} onPress={() => setAdding(true)} />
        </EmptyState>
      )}
      <AddSheet topic="withholding" open={adding} onClose={() => setAdding(false)} />
    </>
  );
}

function Totals() {
  const {t} = useTranslation('deductions');
  const navigation = useAppNavigation();
  const lines = useAppSelector(selectTopicLines);
  const {pay, topics, savingByFiling} = useAppSelector(selectDeductionFigures);
  const openTab = () => navigation.navigate('Tabs', {screen: 'Deductions'});
  const savedYen = savingByFiling ? savingByFiling.incomeTaxYen + savingByFiling.residentTaxYen : 0;
  return (
    <Card title={t('summaryTitle')} icon="hand-heart-outline">
      {savedYen > 0 && <Notice tone="good" message={t('filingSaves', {amount: savedYen})} />}
      <Rows>
        {ITEM_TOPICS.filter(topic => lines[topic].length || topics[topic].paidYen).map(topic => {
          const {applied, provisional, deduction, paidYen} = topics[topic];
          return (
            <Row
              key={topic}
              icon={TOPIC_ICONS[topic]}
              title={t(topic)}
              subtitle={
                applied ? t(provisional ? 'provisional' : 'deductedOf', {paidYen}) : undefined
              }
              end={
                applied ? <Amount yen={deduction.amountYen} /> : <Badge label={t('notApplied')} />
              }
              onPress={openTab}
            />
          );
        })}
        {lines.withholding.length > 0 && (
          <Row
            icon={TOPIC_ICONS.withholding}
            title={t('withheldFromPay')}
            end={<Amount yen={pay.withheldYen} />}
            onPress={openTab}
          />
        )}
      </Rows>
    </Card>
  );
}
