import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnsent} from '../store/hooks';
import type {RecordRef} from '../store/replica/data';
import {Badge} from './Badge';

/** "not synced", for as long as the server lacks this record's latest change. */
export function SyncBadge({collection, id}: RecordRef): ReactElement | null {
  const {t} = useTranslation();
  const unsent = useUnsent(collection, id);
  if (unsent?.problem) {
    return <Badge label={t('needsAttention')} tone="bad" icon="alert-circle-outline" />;
  }
  return unsent ? (
    <Badge label={t('notSynced')} tone="caution" icon="cloud-upload-outline" />
  ) : null;
}
