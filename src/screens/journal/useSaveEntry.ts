import {headlineOf} from '@choba/core/books/headline';
import type {PickedFile} from '../../services/device';
import {useChart, useWorkspace} from '../../store/hooks';
import type {Local} from '../../store/replica/view';

type Save = (entry: Local<'entries'>, attachment: string | PickedFile | null) => Promise<void>;

/** Saves an entry with its document. A file that was just picked is stored in the same step. */
export function useSaveEntry(): Save {
  const chart = useChart();
  const workspace = useWorkspace();
  return async (entry, attachment) => {
    if (attachment === null || typeof attachment === 'string') {
      return workspace.save('entries', {...entry, documentId: attachment});
    }
    const document = await workspace.stageDocument(attachment, {
      taxYear: entry.taxYear,
      kind: headlineOf(entry, chart).kind === 'income' ? 'invoice' : 'receipt',
      awaitingReview: false,
    });
    await workspace.apply([
      document,
      {save: 'entries', record: {...entry, documentId: document.record.id}},
    ]);
  };
}
