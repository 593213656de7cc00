import type {FileSummary, ImportOptions, ImportPreview} from '../api/imports';
import type {Tally} from '../records/statementImport';
import type {Text} from '../text';
import {type StatementChoices, withAnswer} from './statementFile';

export type BatchFile<File> = {
  /** Also the id of its import, which makes sending it again harmless. */
  id: string;
  file: File;
  choices: StatementChoices;
  /** Null until the server has read it with the answers as they now stand. */
  preview: ImportPreview | {kind: 'refused'; reason: Text} | null;
  imported: Tally | null;
};

/** Files that were picked together, for one account or as one product's journals. */
export type FileBatch<File> = {options: ImportOptions; files: BatchFile<File>[]};

export function summariesOf({files}: FileBatch<unknown>): FileSummary[] {
  return files.flatMap(({preview}) => (preview?.kind === 'summary' ? preview : []));
}

export function unknownAccountsOf(batch: FileBatch<unknown>): string[] {
  return [...new Set(summariesOf(batch).flatMap(({journal}) => journal?.unknownAccounts ?? []))];
}

/** Another account that already has these lines, which importing them here would book twice. */
export function otherHolderOf(batch: FileBatch<unknown>): string | null {
  const chosen = batch.options.type === 'journal' ? null : batch.options.accountId;
  const holders = summariesOf(batch).map(summary => summary.likelyAccountId);
  return holders.find(id => id !== null && id !== chosen) ?? null;
}

export function leftToImport<File>({files}: FileBatch<File>): BatchFile<File>[] {
  return files.filter(({preview, imported}) => preview?.kind === 'summary' && !imported);
}

export function isImported(batch: FileBatch<unknown>): boolean {
  return batch.files.some(file => file.imported) && leftToImport(batch).length === 0;
}

export function withFile<File>(batch: FileBatch<File>, changed: BatchFile<File>): FileBatch<File> {
  return {...batch, files: batch.files.map(file => (file.id === changed.id ? changed : file))};
}

export function withOptions<File>(
  {files}: FileBatch<File>,
  options: ImportOptions,
): FileBatch<File> {
  return {options, files: files.map(file => ({...file, preview: null}))};
}

/** Forgets every answer, given now or remembered from before. */
export function withoutAnswers<File>({options, files}: FileBatch<File>): FileBatch<File> {
  return {
    options: {...options, ...(options.type === 'journal' && {accounts: {}}), askAgain: true},
    files: files.map(file => ({...file, choices: {}, preview: null})),
  };
}

/** An answer holds for every file with the same columns, apart from the year, which is each file's own. */
export function withFileAnswer<File>(
  batch: FileBatch<File>,
  asked: BatchFile<File>,
  answer: StatementChoices,
): FileBatch<File> {
  const layoutOf = ({preview}: BatchFile<File>) =>
    preview?.kind === 'refused' ? null : preview?.layout;
  const shares = (file: BatchFile<File>) =>
    answer.year === undefined ? layoutOf(file) === layoutOf(asked) : file.id === asked.id;
  const files = batch.files.map(file =>
    shares(file) ? {...file, choices: withAnswer(file.choices, answer), preview: null} : file,
  );
  return {...batch, files};
}
