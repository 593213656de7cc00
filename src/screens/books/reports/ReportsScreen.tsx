import {isReminder} from '@choba/core/books/closing/answerFindings';
import {yearOf} from '@choba/core/dates';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Segmented} from '../../../components/form/Segmented';
import {Notice} from '../../../components/Notice';
import {OfflineBanner} from '../../../components/Offline';
import {Screen} from '../../../components/Screen';
import {usePullToSync} from '../../../hooks/usePullToSync';
import {type ScreenProps, useAppNavigation} from '../../../navigation/routes';
import {selectClosedYear} from '../../../store/books';
import {useAppSelector, useToday} from '../../../store/hooks';
import {selectToReviewCount} from '../../../store/journal';
import {BalanceSheetCards} from './BalanceSheetCards';
import {ProfitAndLossCards} from './ProfitAndLossCards';
import {TrialBalanceCard} from './TrialBalanceCard';

const REPORTS = {
  profitAndLoss: ProfitAndLossCards,
  balanceSheet: BalanceSheetCards,
  trialBalance: TrialBalanceCard,
};
type ReportName = keyof typeof REPORTS;
const NAMES = Object.keys(REPORTS) as ReportName[];

export function ReportsScreen({navigation}: ScreenProps<'Reports'>): ReactElement {
  const {t} = useTranslation('books');
  const closed = useAppSelector(selectClosedYear);
  const [name, setName] = useState<ReportName>('profitAndLoss');
  const Report = REPORTS[name];
  return (
    <Screen top={<OfflineBanner />} refresh={usePullToSync()}>
      {closed.trialBalance.length === 0 ? (
        <>
          <NotCounted />
          <EmptyState
            icon="chart-box-outline"
            title={t('noReportsTitle')}
            message={t('noReportsMessage')}>
            <Button
              icon="plus"
              title={t('addEntry')}
              onPress={() => navigation.navigate('Entry')}
            />
          </EmptyState>
        </>
      ) : (
        <>
          <Segmented
            label={t('report')}
            labelInside
            help={t(`reportHelp_${name}`, {year: closed.taxYear})}
            options={NAMES.map(value => ({value, label: t(`report_${value}`)}))}
            value={name}
            onChange={setName}
          />
          <NotCounted />
          <NotClosed />
          <Report year={closed} />
        </>
      )}
    </Screen>
  );
}

function NotCounted() {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const n = useAppSelector(selectToReviewCount);
  const action = {label: t('look'), onPress: () => navigation.navigate('Review')};
  return n > 0 && <Notice tone="caution" message={t('notCounted', {n})} action={action} />;
}

function NotClosed() {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  const {findings, taxYear} = useAppSelector(selectClosedYear);
  const n = yearOf(useToday()) > taxYear ? findings.filter(isReminder).length : 0;
  const action = {label: t('look'), onPress: () => navigation.navigate('YearEnd')};
  return n > 0 && <Notice message={t('yearEndLeft', {n})} action={action} />;
}
