import {YEAR_LOCKED} from '@choba/core/records/profile';
import type {ReactElement} from 'react';
import {Notice} from './Notice';
import {useText} from '../i18n/useText';
import {useProfile} from '../store/hooks';

/** In a filed year, says why nothing can be added. */
export function LockedNotice(): ReactElement | null {
  const say = useText();
  return useProfile().locked ? <Notice icon="lock-outline" message={say(YEAR_LOCKED)} /> : null;
}
