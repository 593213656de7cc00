import {type ReactElement, useDeferredValue} from 'react';
import {Guarded} from '../../components/Guarded';
import {Screen} from '../../components/Screen';
import {usePullToSync} from '../../hooks/usePullToSync';
import {selectHome} from '../../store/home';
import {useAppSelector, useProfile} from '../../store/hooks';
import {RelinkBanner} from '../accounts/RelinkBanner';
import {DeductionsSummary} from '../deductions/DeductionsSummary';
import {SubmissionsCard} from '../filing/SubmissionsCard';
import {CategoriesCard} from './CategoriesCard';
import {EarningsCard} from './EarningsCard';
import {NoRecords, QuickActions} from './QuickActions';
import {TaxCard} from './TaxCard';
import {ToReview} from './ToReview';

export function HomeScreen(): ReactElement {
  const {mode} = useProfile();
  const {earnings, outlook, hasEntries, toReview} = useAppSelector(selectHome);
  const keepsBooks = mode !== 'deductionsOnly';
  // The donut is a scroll away, so the rest need not wait for it.
  const forDonut = useDeferredValue(earnings, null);
  return (
    <Screen top={<RelinkBanner />} refresh={usePullToSync()}>
      <SubmissionsCard />
      {!keepsBooks && <DeductionsSummary />}
      {keepsBooks && (hasEntries ? <QuickActions /> : <NoRecords />)}
      {toReview > 0 && <ToReview count={toReview} />}
      {keepsBooks && hasEntries && (
        <Guarded>
          <EarningsCard earnings={earnings} />
        </Guarded>
      )}
      <TaxCard outlook={outlook} />
      {mode === 'business' && hasEntries && forDonut && (
        <Guarded>
          <CategoriesCard earnings={forDonut} />
        </Guarded>
      )}
    </Screen>
  );
}
