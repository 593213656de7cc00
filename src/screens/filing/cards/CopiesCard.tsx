import type {Submission} from '@choba/core/records/submission';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Txt} from '../../../components/Txt';
import {FilesCard} from '../files/FilesCard';
import {useServerFiles} from '../files/useServerFiles';

/** What was sent and what came back. A receipt that outlived a restore from backup has neither. */
export function CopiesCard({submission}: {submission: Submission}): ReactElement {
  const {t} = useTranslation('filing');
  const files = useServerFiles().keptOf(submission);
  return (
    <FilesCard title={t('copies')} files={files}>
      {files.length === 0 && <Txt tone="muted">{t('copiesLost')}</Txt>}
    </FilesCard>
  );
}
