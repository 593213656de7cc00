import type {StoredDocument} from '@choba/core/records/document';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormScreen} from '../../../components/form/FormScreen';
import {toast} from '../../../components/Toasts';
import {useAction} from '../../../hooks/useAction';
import {useWorkspace} from '../../../store/hooks';
import {BookingCard} from './BookingCard';
import {InvoiceCard} from './InvoiceCard';
import {PaperCard} from './PaperCard';
import {ParticularsCard} from './ParticularsCard';
import {RepeatCard} from './RepeatCard';
import {useDraftQueue} from './useDraftQueue';
import {useScanDraft} from './useScanDraft';

export function DraftEditor({document}: {document: StoredDocument}): ReactElement {
  const {t} = useTranslation('scan');
  const workspace = useWorkspace();
  const queue = useDraftQueue(document.id);
  const draft = useScanDraft(document, queue);
  const {repeat} = draft;
  const attach = useAction(async () => {
    if (repeat && 'entry' in repeat) {
      await workspace.save('entries', {...repeat.entry, documentId: document.id});
      toast(t('attached'));
      queue.moveOn();
    }
  });
  const otherWayOut = attach.busy || attach.failure ? attach : queue.discard;
  return (
    <FormScreen draft={draft} also={otherWayOut} saveLabel={t('confirm')}>
      {repeat && <RepeatCard repeat={repeat} onAttach={attach.run} onDiscard={queue.discard.run} />}
      <PaperCard document={document} draft={draft} queue={queue} />
      {draft.values.isInvoice && <InvoiceCard draft={draft} />}
      <ParticularsCard draft={draft} />
      <BookingCard draft={draft} />
    </FormScreen>
  );
}
