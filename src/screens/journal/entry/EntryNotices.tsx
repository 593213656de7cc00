import type {JournalEntry} from '@choba/core/records/entry';
import {YEAR_LOCKED, yearId} from '@choba/core/records/profile';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {useText} from '../../../i18n/useText';
import {useAppNavigation} from '../../../navigation/routes';
import {useProfile, useRecord, useUnsent} from '../../../store/hooks';

/** What the user should know before typing. */
export function EntryNotices({held}: {held?: JournalEntry}): ReactElement {
  const {t} = useTranslation('journal');
  const say = useText();
  const navigation = useAppNavigation();
  const open = useProfile();
  const year = useRecord('profiles', yearId((held ?? open).taxYear));
  const unsent = useUnsent('entries', held?.id ?? '');
  return (
    <>
      {year?.locked && <Notice tone="caution" icon="lock-outline" message={say(YEAR_LOCKED)} />}
      {unsent?.problem && (
        <Notice
          tone="bad"
          message={t('stuckNotice')}
          action={{label: t('look'), onPress: () => navigation.navigate('Sync')}}
        />
      )}
      {held?.status === 'toReview' && <Notice message={t('reviewNotice')} />}
    </>
  );
}
