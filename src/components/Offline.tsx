import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useText} from '../i18n/useText';
import {OFFLINE} from '../services/failures';
import {useOnline} from '../store/hooks';
import {EmptyState} from './EmptyState';
import {Notice} from './Notice';

/** Stands in for a screen that cannot work at all without the server. */
export function OfflineCard({children}: {children?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="wifi-off"
      tone="caution"
      title={t('offlineTitle')}
      message={useText()(OFFLINE)}>
      {children}
    </EmptyState>
  );
}

/** While offline, says why the buttons beside it are disabled. */
export function OfflineNotice(): ReactElement | null {
  const say = useText();
  return useOnline() ? null : <Notice tone="caution" icon="wifi-off" message={say(OFFLINE)} />;
}

/** While offline, says that saving still works. */
export function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation();
  return useOnline() ? null : (
    <Notice banner tone="caution" icon="wifi-off" message={t('offlineBanner')} />
  );
}
