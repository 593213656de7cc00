import {isCarried} from '@choba/core/books/chart';
import type {ChecklistStep} from '@choba/core/books/closing/checklist';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Rows} from '../../../components/Rows';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector, useChart} from '../../../store/hooks';
import {AccountRow} from '../AccountRow';
import {CapitalCard} from './CapitalCard';
import {OpeningForm} from './OpeningForm';
import {StepPage} from './StepFrames';

/** Balances that were typed once and then set aside must not come back with Done. */
const KEEP_CARRYING = {openingBalances: null};

export function OpeningStep({item}: {item: ChecklistStep}): ReactElement {
  const {t} = useTranslation('books');
  const chart = useChart();
  const closed = useAppSelector(selectClosedYear);
  const [typing, setTyping] = useState(!item.inBooks);
  const {opening, taxYear, trialBalance} = closed;
  if (typing || opening === 'typed' || opening === 'none') {
    return <OpeningForm item={item} />;
  }
  return (
    <StepPage item={item} answers={opening === 'carried' ? KEEP_CARRYING : undefined}>
      <Card title={t('onFirstDay')} icon="calendar-start">
        <Notice message={t(`openingFrom_${opening}`, {year: taxYear - 1})} />
        <Rows>
          {trialBalance
            .filter(({accountId, openingYen}) => openingYen && isCarried(chart.get(accountId)))
            .map(({accountId, openingYen}) => (
              <AccountRow key={accountId} accountId={accountId} amountYen={openingYen} />
            ))}
        </Rows>
      </Card>
      <CapitalCard year={closed} />
      {opening === 'carried' && (
        <Button look="clear" title={t('typeOpening')} onPress={() => setTyping(true)} />
      )}
    </StepPage>
  );
}
