import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {LockedNotice} from '../../components/LockedNotice';
import {Screen} from '../../components/Screen';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useAppNavigation} from '../../navigation/routes';
import {useProfile} from '../../store/hooks';
import {MedicalChoice} from './cards/MedicalChoice';
import {TopicCard} from './cards/TopicCard';

export function DeductionsScreen(): ReactElement {
  const {t} = useTranslation('deductions');
  const navigation = useAppNavigation();
  const {locked} = useProfile();
  return (
    <Screen refresh={usePullToSync()}>
      <LockedNotice />
      {!locked && (
        <Button
          icon="card-account-details-outline"
          title={t('fromPortal')}
          onPress={() => navigation.navigate('Portal')}
        />
      )}
      <TopicCard topic="withholding" />
      <TopicCard topic="medical" />
      <MedicalChoice />
      <TopicCard topic="selfMedication" />
      <TopicCard topic="donation" />
      <TopicCard topic="premiums" />
    </Screen>
  );
}
