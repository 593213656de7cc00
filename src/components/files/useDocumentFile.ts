import {type Loaded, useLoad} from '../../hooks/useLoad';
import type {LocalFile} from '../../services/device';
import {useRecord, useWorkspace} from '../../store/hooks';

/** A stored document's id, or a file that was just picked and is not yet one. */
export type Attachment = string | LocalFile;

export function useDocumentFile(attachment: Attachment): Loaded<string> & {mime: string} {
  const {files} = useWorkspace();
  const stored = typeof attachment === 'string';
  const document = useRecord('documents', stored ? attachment : null);
  const uri = useLoad(stored ? attachment : attachment.uri, async key =>
    stored ? files.uriOf(key) : key,
  );
  return {...uri, mime: stored ? (document?.mime ?? '') : attachment.mime};
}
