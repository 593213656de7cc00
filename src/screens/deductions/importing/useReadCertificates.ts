import type {Proposals} from '@choba/core/api/certificates';
import {fileNote, mergeProposals} from '@choba/core/deductions/proposals';
import {FILE_TOO_LARGE, MAX_UPLOAD_BYTES} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import type {Text} from '@choba/core/text';
import type {FileKind, PickedFile} from '../../../services/device';
import {asRefusal} from '../../../services/failures';
import {useProfile, useWorkspace} from '../../../store/hooks';

export const CERTIFICATE_FILES: readonly FileKind[] = ['xml', 'xlsx', 'csv'];

/** Has the server read official files. Among several, one that it refuses becomes a note. */
export function useReadCertificates(): (files: readonly PickedFile[]) => Promise<Proposals> {
  const workspace = useWorkspace();
  const {taxYear} = useProfile();
  return async files => {
    if (files.some(file => file.size > MAX_UPLOAD_BYTES)) {
      throw new Refusal('tooLarge', FILE_TOO_LARGE);
    }
    // Another device may have imported the same file.
    await workspace.sync();
    const byDocument = new Map<unknown, Proposals>();
    const notes: Text[] = [];
    for (const file of files) {
      try {
        const found = await workspace.api.upload<Proposals>('/certificates', {taxYear}, file);
        byDocument.set((found.items[0] ?? found.slips[0])?.documentId, found);
      } catch (error) {
        const refusal = asRefusal(error);
        notes.push(fileNote(file.name, refusal.reason));
        if (notes.length === files.length) {
          throw refusal;
        }
      }
    }
    return mergeProposals([{notes}, ...byDocument.values()]);
  };
}
