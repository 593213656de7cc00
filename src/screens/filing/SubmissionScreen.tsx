import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/Offline';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {useRecord} from '../../store/hooks';
import {AttemptCard} from './cards/AttemptCard';
import {CopiesCard} from './cards/CopiesCard';

/** An earlier attempt, with what was sent and what came back. */
export function SubmissionScreen({route}: ScreenProps<'Submission'>): ReactElement {
  const {t} = useTranslation('filing');
  const submission = useRecord('submissions', route.params.id);
  return submission ? (
    <Screen>
      <OfflineNotice />
      <AttemptCard submission={submission} />
      <CopiesCard submission={submission} />
    </Screen>
  ) : (
    <Screen>
      <Notice message={t('deleted')} />
    </Screen>
  );
}
