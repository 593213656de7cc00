import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnsent} from '../store/hooks';
import type {RecordRef} from '../store/replica/data';
import {Badge} from './Badge';

/** "not synced", for as long as the server lacks this record's latest change. */
export function SyncBadge({collection, id}: RecordRef): ReactElement | null {
  const unsent = useUnsent(collection, id);
  return unsent ? <Unsent stuck={unsent.problem !== undefined} /> : null;
}

function Unsent({stuck}: {stuck: boolean}) {
  const {t} = useTranslation();
  return stuck ? (
    <Badge label={t('needsAttention')} tone="bad" icon="alert-circle-outline" />
  ) : (
    <Badge label={t('notSynced')} tone="caution" icon="cloud-upload-outline" />
  );
}
