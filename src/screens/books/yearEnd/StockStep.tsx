import type {ChecklistStep} from '@choba/core/books/closing/checklist';
import type {CostOfSales} from '@choba/core/books/statements/profitAndLoss';
import type {YearEnd} from '@choba/core/records/yearEnd';
import {refuseField} from '@choba/core/refusal';
import {REQUIRED} from '@choba/core/validation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../../components/Amount';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {AmountField} from '../../../components/form/AmountField';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {Rows} from '../../../components/Rows';
import {useGoTo} from '../../../navigation/useGoTo';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector} from '../../../store/hooks';
import {selectYearEnd} from '../../../store/yearEnd';
import {StepForm, StepPage} from './StepFrames';
import {type StepRules, useStepDraft} from './useStepDraft';

const RULES: StepRules<Pick<YearEnd, 'closingStockYen'>> = {
  step: 'stock',
  answersOf: values => values,
  require({closingStockYen}) {
    if (closingStockYen === null) {
      throw refuseField('closingStockYen', REQUIRED);
    }
  },
};

export function StockStep({item}: {item: ChecklistStep}): ReactElement {
  const {t} = useTranslation('books');
  const {closingStockYen} = useAppSelector(selectYearEnd);
  const goTo = useGoTo();
  const {costOfSales} = useAppSelector(selectClosedYear);
  const draft = useStepDraft(RULES, {closingStockYen});
  const cost = draft.values.closingStockYen === null ? null : draft.preview.costOfSales;
  return item.inBooks ? (
    <StepPage item={item}>
      <Card>
        <Notice message={t('stockInJournal')} />
        <Working cost={costOfSales} />
      </Card>
    </StepPage>
  ) : (
    <StepForm item={item} draft={draft}>
      <Card>
        <AmountField
          label={t('closingStock')}
          help={t('closingStockHelp')}
          {...draft.field('closingStockYen')}
        />
        {cost && <Working cost={cost} />}
        {cost?.openingStockYen === 0 && (
          <Button
            look="clear"
            title={t('hadStock')}
            onPress={() => goTo({at: 'yearEnd', step: 'opening'})}
          />
        )}
      </Card>
    </StepForm>
  );
}

function Working({cost}: {cost: CostOfSales}) {
  const {t} = useTranslation('books');
  return (
    <Rows>
      <Row title={t('stockAtStart')} end={<Amount kind="body" yen={cost.openingStockYen} />} />
      <Row title={t('plusPurchases')} end={<Amount kind="body" yen={cost.purchasesYen} />} />
      <Row title={t('lessStockLeft')} end={<Amount kind="body" yen={cost.closingStockYen} />} />
      <Row strong title={t('costOfSales')} end={<Amount yen={cost.costYen} />} />
    </Rows>
  );
}
