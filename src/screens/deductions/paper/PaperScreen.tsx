import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {Failure} from '../../../components/Failure';
import {Notice} from '../../../components/Notice';
import {ReadingPreview} from '../../../components/scans/ReadingPreview';
import {useReading} from '../../../components/scans/useReading';
import {Screen} from '../../../components/Screen';
import {useAction} from '../../../hooks/useAction';
import {useText} from '../../../i18n/useText';
import {type ScreenProps, useAppNavigation} from '../../../navigation/routes';
import {useRecord, useWorkspace} from '../../../store/hooks';
import type {Local} from '../../../store/replica/view';
import {Gone} from '../Gone';
import {PaperForm} from './PaperForm';

/** A photo or PDF: its progress while the server reads it, and then its form. */
export function PaperScreen({route}: ScreenProps<'Paper'>): ReactElement {
  const document = useRecord('documents', route.params.documentId);
  // A discarded paper stays on the screen while that closes.
  const [opened] = useState(document);
  const shown = document ?? opened;
  return shown ? <Paper document={shown} /> : <Gone />;
}

function Paper({document}: {document: Local<'documents'>}) {
  const {t} = useTranslation('deductions');
  const say = useText();
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const {stage, reason} = useReading(document);
  const [typing, setTyping] = useState(false);
  const discarding = useAction(async () => {
    if (stage === 'refused') {
      await workspace.discard({collection: 'documents', id: document.id});
    } else if (await confirm({title: t('discardTitle'), yes: t('discard'), danger: true})) {
      await workspace.remove('documents', document);
    } else {
      return;
    }
    navigation.goBack();
  });

  if (typing || stage === 'done' || stage === 'failed') {
    return <PaperForm document={document} discarding={discarding} />;
  }
  return (
    <Screen>
      <Card>
        {stage === 'refused' ? (
          <Notice tone="bad" message={reason ? say(reason) : t('needsAttention')} />
        ) : (
          <>
            <ReadingPreview documentId={document.id} stage={stage} />
            <Button look="outline" title={t('typeInstead')} onPress={() => setTyping(true)} />
          </>
        )}
      </Card>
      <Failure of={discarding} />
      <Button look="clear" danger title={t('discardPaper')} onPress={discarding.run} />
    </Screen>
  );
}
