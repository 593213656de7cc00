import {YEAR_LOCKED} from '@choba/core/records/profile';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useYearLock} from '../hooks/useYearLock';
import {useText} from '../i18n/useText';
import {useProfile} from '../store/hooks';
import {Failure} from './Failure';
import {Notice} from './Notice';

/** In a filed year, says why nothing can be changed, and offers to unlock it. */
export function LockedNotice({banner}: {banner?: boolean}): ReactElement | null {
  const {t} = useTranslation('filing');
  const say = useText();
  const lock = useYearLock();
  const unlock = {label: t('unlockYes'), onPress: () => lock.run(false)};
  return useProfile().locked ? (
    <>
      <Notice banner={banner} icon="lock-outline" message={say(YEAR_LOCKED)} action={unlock} />
      <Failure of={lock} />
    </>
  ) : null;
}
