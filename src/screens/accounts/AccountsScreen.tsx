import type {SyncResult} from '@choba/core/api/connections';
import type {AccountChecks} from '@choba/core/api/imports';
import {isFed} from '@choba/core/imports/statementAccounts';
import type {Tally} from '@choba/core/records/statementImport';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Failure} from '../../components/Failure';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useLoad} from '../../hooks/useLoad';
import {usePullToSync} from '../../hooks/usePullToSync';
import type {ScreenProps} from '../../navigation/routes';
import {selectStatementAccounts} from '../../store/accounts';
import {useAppSelector, useOnline, useProfile, useWorkspace} from '../../store/hooks';
import {selectToReviewCount} from '../../store/journal';
import type {RootState} from '../../store/store';
import {AccountCard} from './AccountCard';
import {AddAccountButtons} from './AddAccountButtons';
import {ImportsCard} from './ImportsCard';
import {useLinking} from './useLinking';

const selectCursor = (state: RootState) => state.data.marks.cursor;

export function AccountsScreen({navigation}: ScreenProps<'Accounts'>): ReactElement {
  const {t} = useTranslation('accounts');
  const {api} = useWorkspace();
  const {taxYear} = useProfile();
  const online = useOnline();
  const accounts = useAppSelector(selectStatementAccounts).filter(isFed);
  const toReview = useAppSelector(selectToReviewCount);
  const cursor = useAppSelector(selectCursor);
  const checks = useLoad<AccountChecks>(`/account-checks?taxYear=${taxYear}`, api.get, cursor);

  const [tallies, setTallies] = useState<Record<string, Tally>>({});
  const showResults = (results: SyncResult[]) =>
    setTallies(shown => ({
      ...shown,
      ...Object.fromEntries(results.map(({connection, tally}) => [connection.accountId, tally])),
    }));
  const linking = useLinking(showResults);
  const buttons = <AddAccountButtons linking={linking} />;
  const empty = accounts.length === 0;

  return (
    <Screen refresh={usePullToSync()} footer={!empty && buttons}>
      {toReview > 0 && (
        <Notice
          icon="playlist-check"
          message={t('waitingForReview', {n: toReview})}
          action={{label: t('review'), onPress: () => navigation.navigate('Review')}}
        />
      )}
      {empty && (
        <EmptyState icon="bank-plus" title={t('noAccounts')} message={t('noAccountsHelp')}>
          {buttons}
        </EmptyState>
      )}
      {online && !empty && <Failure of={checks} />}
      {accounts.map(held => (
        <AccountCard
          key={held.account.id}
          held={held}
          check={checks.value?.checks.find(({accountId}) => accountId === held.account.id)}
          tally={tallies[held.account.id]}
          onSynced={showResults}
        />
      ))}
      <ImportsCard setAsideCount={checks.value?.setAsideCount ?? 0} />
      {linking.consentPage}
    </Screen>
  );
}
