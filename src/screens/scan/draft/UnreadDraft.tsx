import type {StoredDocument} from '@choba/core/records/document';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Failure} from '../../../components/Failure';
import {ReadingPreview} from '../../../components/scans/ReadingPreview';
import {useReading} from '../../../components/scans/useReading';
import {Screen} from '../../../components/Screen';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useDraftQueue} from './useDraftQueue';

type Props = {document: StoredDocument; onTypeIn(): void};

/** A draft that the server has yet to read, or whose file it refused. */
export function UnreadDraft({document, onTypeIn}: Props): ReactElement {
  const {t} = useTranslation('scan');
  const say = useText();
  const {stage, reason} = useReading(document);
  const {discard} = useDraftQueue(document.id);
  return (
    <Screen>
      {stage === 'queued' || stage === 'uploading' || stage === 'reading' ? (
        <Card>
          <ReadingPreview documentId={document.id} stage={stage} />
          <Txt kind="caption" tone="muted" centred>
            {t('mayLeave')}
          </Txt>
          <ButtonRow>
            <Button look="outline" danger title={t('discard')} onPress={discard.run} />
            <Button look="outline" title={t('typeIn')} onPress={onTypeIn} />
          </ButtonRow>
        </Card>
      ) : (
        <EmptyState
          icon="file-alert-outline"
          tone="bad"
          title={t('refused')}
          message={reason ? say(reason) : ''}>
          <Txt centred>{document.fileName}</Txt>
          <Button danger title={t('discard')} onPress={discard.run} />
        </EmptyState>
      )}
      <Failure of={discard} />
    </Screen>
  );
}
