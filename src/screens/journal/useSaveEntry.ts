import {protectFiledYears} from '@choba/core/books/assets/filedYears';
import {followPurchase} from '@choba/core/books/assets/purchases';
import {headlineOf} from '@choba/core/books/headline';
import type {JournalEntry} from '@choba/core/records/entry';
import type {PickedFile} from '../../services/device';
import {useChart, useRecords, useWorkspace} from '../../store/hooks';
import type {Local} from '../../store/replica/view';
import type {Edit} from '../../store/sync/edits';

type Save = (
  entry: Local<'entries'>,
  attachment: string | PickedFile | null,
  before?: JournalEntry,
) => Promise<void>;

/** Saves an entry in one step with a file that was just picked, and with the assets that it bought. */
export function useSaveEntry(): Save {
  const chart = useChart();
  const workspace = useWorkspace();
  const assets = useRecords('assets');
  const profiles = useRecords('profiles');
  return async (entry, attachment, before) => {
    const followers = assets.flatMap((asset): Edit[] => {
      const record = before && followPurchase(asset, before, entry, chart);
      if (!record) {
        return [];
      }
      protectFiledYears(profiles, [asset], [record]);
      return [{save: 'assets', record}];
    });
    const saving = (documentId: string | null): Edit[] => [
      {save: 'entries', record: {...entry, documentId}},
      ...followers,
    ];
    if (attachment === null || typeof attachment === 'string') {
      return workspace.apply(saving(attachment));
    }
    const document = await workspace.stageDocument(attachment, {
      taxYear: entry.taxYear,
      kind: headlineOf(entry, chart).kind === 'income' ? 'invoice' : 'receipt',
      awaitingReview: false,
    });
    await workspace.apply([document, ...saving(document.record.id)]);
  };
}
