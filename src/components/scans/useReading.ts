import type {StoredDocument} from '@choba/core/records/document';
import type {Text} from '@choba/core/text';
import {useEffect} from 'react';
import {asRefusal} from '../../services/failures';
import {selectDrafts} from '../../store/documents';
import {useAppSelector, useOnline, useUnsent, useWorkspace} from '../../store/hooks';

type ReadingStage = 'queued' | 'uploading' | 'reading' | 'done' | 'failed' | 'refused';

/** `reason` says why the reading failed, or why the server refused the file. */
type ReadingProgress = {stage: ReadingStage; reason: Text | null};

const POLL_MS = 400;
/** For a document that has others ahead of it. The sync that follows each of those brings news too. */
const SLOW_POLL_MS = 5_000;

function usePolling(id: string, everyMs: number | null): void {
  const workspace = useWorkspace();
  useEffect(() => {
    if (everyMs === null) {
      return;
    }
    let asking = false;
    const timer = setInterval(async () => {
      if (asking) {
        return;
      }
      asking = true;
      const isOver = await workspace.api.get<StoredDocument>(`/documents/${id}`).then(
        ({extractStatus}) => extractStatus !== 'pending',
        error => asRefusal(error).code === 'notFound',
      );
      if (isOver) {
        // A failure shows in the sync status, and the next poll tries again.
        await workspace.sync().catch(() => {});
      }
      asking = false;
    }, everyMs);
    return () => clearInterval(timer);
  }, [workspace, id, everyMs]);
}

/** How far a draft has got. While the server reads it, this polls, and syncs the result in. */
export function useReading({id, extractStatus, failure}: StoredDocument): ReadingProgress {
  const online = useOnline();
  const unsent = useUnsent('documents', id);
  const stalled = useAppSelector(({status}) => status.failure !== null && !status.syncing);
  const isNext = useAppSelector(
    state => selectDrafts(state).find(draft => draft.extractStatus === 'pending')?.id === id,
  );
  const everyMs = isNext ? POLL_MS : SLOW_POLL_MS;
  usePolling(id, online && !unsent && extractStatus === 'pending' ? everyMs : null);

  if (unsent?.problem) {
    const {problem} = unsent;
    return {stage: 'refused', reason: problem.kind === 'refused' ? problem.reason : null};
  }
  if (extractStatus !== 'pending') {
    return {stage: extractStatus, reason: failure};
  }
  const underWay = unsent ? 'uploading' : 'reading';
  return {stage: online && !stalled ? underWay : 'queued', reason: null};
}
