import type {ImportOptions, ImportPreview, ImportResult} from '@choba/core/api/imports';
import {
  type BatchFile,
  type FileBatch,
  leftToImport,
  withFile,
} from '@choba/core/imports/fileBatch';
import {sortBy} from '@choba/core/lists';
import {FILE_TOO_LARGE, MAX_UPLOAD_BYTES} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import {useState} from 'react';
import {type Action, useAction} from '../../../hooks/useAction';
import {useSyncedCall} from '../../../hooks/useSyncedCall';
import type {Api} from '../../../services/api';
import type {PickedFile} from '../../../services/device';
import {useDevice, useWorkspace} from '../../../store/hooks';
import {newRecord} from '../../../store/workspace';

export type Batch = FileBatch<PickedFile>;
export type ImportFile = BatchFile<PickedFile>;

export type FileImport = {
  /** Null until files have been picked and read. */
  batch: Batch | null;
  progress: {done: number; total: number};
  /** Opens the file picker, and reads what the user picks. */
  pick(options: ImportOptions): Promise<void>;
  /** Takes a changed batch, and gets a preview of each file that lacks one. */
  read: Action<[Batch]>;
  submit: Action<[]>;
  /** Whichever of the two ran last on these files, and so the one whose failure to show. */
  latest: Pick<Action<[]>, 'failure' | 'retry'> | null;
  reset(): void;
};

/** A file that can't be read must not hold up the others, so its refusal is its preview. */
async function previewOf(
  api: Api,
  options: ImportOptions,
  {file, choices}: ImportFile,
): Promise<ImportFile['preview']> {
  if (file.size > MAX_UPLOAD_BYTES) {
    return {kind: 'refused', reason: FILE_TOO_LARGE};
  }
  try {
    return await api.upload<ImportPreview>('/imports/preview', {...options, choices}, file);
  } catch (error) {
    if (error instanceof Refusal && (error.code === 'invalid' || error.code === 'tooLarge')) {
      return {kind: 'refused', reason: error.reason};
    }
    throw error;
  }
}

export function useFileImport(): FileImport {
  const {pickers} = useDevice();
  const {api, sync} = useWorkspace();
  const synced = useSyncedCall();
  const [batch, setBatch] = useState<Batch | null>(null);
  const [progress, setProgress] = useState({done: 0, total: 0});
  const [ran, setRan] = useState<'read' | 'submit' | null>(null);

  async function inTurn(
    files: ImportFile[],
    work: (file: ImportFile) => Promise<void>,
  ): Promise<void> {
    for (const [n, file] of files.entries()) {
      await work(file);
      setProgress({done: n + 1, total: files.length});
    }
  }

  const read = useAction(async (changed: Batch) => {
    const unread = changed.files.filter(file => !file.preview);
    let next = changed;
    setRan('read');
    setProgress({done: 0, total: unread.length});
    await sync();
    await inTurn(unread, async file => {
      next = withFile(next, {...file, preview: await previewOf(api, next.options, file)});
    });
    setBatch(next);
  });

  const submit = useAction(async () => {
    if (!batch) {
      return;
    }
    const left = leftToImport(batch);
    let next = batch;
    setRan('submit');
    setProgress({done: 0, total: left.length});
    await synced(() =>
      inTurn(left, async each => {
        const details = {...next.options, id: each.id, choices: each.choices};
        const {tally} = await api.upload<ImportResult>('/imports', details, each.file);
        next = withFile(next, {...each, imported: tally});
        setBatch(next);
      }),
    );
  });

  async function pick(options: ImportOptions): Promise<void> {
    const picked = sortBy(await pickers.files(['csv'], true), file => file.name);
    const files = picked.map(file => ({
      id: newRecord().id,
      file,
      choices: {},
      preview: null,
      imported: null,
    }));
    if (files.length > 0) {
      await read.run({options, files});
    }
  }

  function reset(): void {
    setBatch(null);
    setRan(null);
  }

  return {batch, progress, pick, read, submit, latest: ran && {read, submit}[ran], reset};
}
