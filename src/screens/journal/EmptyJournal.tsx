import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useAppNavigation} from '../../navigation/routes';
import {useProfile} from '../../store/hooks';
import {JournalPills} from './JournalPills';

export function EmptyJournal(): ReactElement {
  const {t} = useTranslation('journal');
  const navigation = useAppNavigation();
  return (
    <Screen refresh={usePullToSync()}>
      <JournalPills empty />
      {useProfile().mode === 'deductionsOnly' ? (
        <EmptyState icon="book-off-outline" title={t('noBooksTitle')} message={t('noBooksMessage')}>
          <Button
            look="outline"
            title={t('changeMode')}
            onPress={() => navigation.navigate('Profile')}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="book-open-page-variant-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}>
          <Button icon="plus" title={t('addEntry')} onPress={() => navigation.navigate('Entry')} />
          <ButtonRow>
            <Button
              look="outline"
              icon="camera-outline"
              title={t('scan')}
              onPress={() => navigation.navigate('Scan')}
            />
            <Button
              look="outline"
              icon="bank-outline"
              title={t('linkAccount')}
              onPress={() => navigation.navigate('Accounts')}
            />
          </ButtonRow>
        </EmptyState>
      )}
    </Screen>
  );
}
