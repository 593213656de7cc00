import {randomUUID} from 'node:crypto';
import {sentPrintouts} from '@choba/core/filing/attachments';
import type {Submission} from '@choba/core/records/submission';
import {precheck} from '@choba/core/submission/precheck';
import {standingOf} from '@choba/core/submission/standing';
import {renderForms} from '../forms/printout';
import type {Services} from '../services';
import {putRecords, type Write} from '../sync/write';
import {type FiledFile, keepFiledFiles} from './filedFiles';
import type {LoadedFiling} from './loadFiling';
import type {EtaxData} from './preview';
import {submissionStore} from './submissionStore';

type Attempt = Pick<Submission, 'tax' | 'way' | 'state' | 'filedOn'> & {data: EtaxData | null};

/** Starts a submission with a sealed copy of the return, which nothing works out again. */
export async function freeze(
  {secrets}: Services,
  write: Write,
  filing: LoadedFiling,
  {data, ...attempt}: Attempt,
): Promise<Submission> {
  const {tax, way} = attempt;
  const {taxYear, record} = filing.prepared;
  const {attempts, balanceYen} = standingOf(filing, tax);
  const files: FiledFile[] = [];
  for (const part of sentPrintouts(filing.prepared, tax)) {
    files.push({part, bytes: await renderForms(filing, part, 'copy')});
  }
  if (data) {
    files.push({part: 'xtx', bytes: data.xtx});
  }
  const toPost = precheck(filing, tax, way).find(({id}) => id === 'etax:papersToPost');
  const submission: Submission = {
    ...attempt,
    id: randomUUID(),
    taxYear,
    attempt: (attempts[0]?.attempt ?? 0) + 1,
    digest: data?.digest ?? null,
    balanceYen,
    refundAccount: balanceYen < 0 ? record.refundAccount : null,
    papersToPost: toPost?.message ?? null,
    parts: files.map(({part}) => part),
    receiptNo: null,
    submittedAt: null,
    message: '',
  };
  await putRecords(write, submissionStore, [submission]);
  await keepFiledFiles(write, secrets, submission.id, files);
  return submission;
}
