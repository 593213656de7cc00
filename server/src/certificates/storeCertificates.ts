import {createHash} from 'node:crypto';
import type {Proposals} from '@choba/core/api/certificates';
import {mergeProposals} from '@choba/core/deductions/proposals';
import {PAPER_KINDS, topicOf} from '@choba/core/deductions/topics';
import type {DeductionItem} from '@choba/core/records/deductionItem';
import {type DocumentKind, newDocument} from '@choba/core/records/document';
import {storeDocument} from '../documents/addDocument';
import {removeFilesUnlessStored} from '../documents/removeFiles';
import type {Services} from '../services';
import {currentState} from '../sync/changes';
import {type Scope, withWrite} from '../sync/write';
import {hasRecords} from './proposals';
import type {CertificateReading} from './readCertificate';

export type ReadFile = CertificateReading & {fileName: string; bytes: Buffer};
type Origin = {userId: string; taxYear: number; source: 'upload' | 'portal'};

/**
 * A UUID (version 8) made from the content, so that the same bytes find the same document. A
 * deleted record's id is never used again, so a file that comes back takes the next in its series.
 */
async function idFor(scope: Scope, content: Buffer | string): Promise<{id: string; held: boolean}> {
  const id = createHash('sha256')
    .update(scope.userId)
    .update(content)
    .digest('hex')
    .replace(
      /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
      (_, a, b, c, d, e) => `${a}-${b}-8${c}-8${d}-${e}`,
    );
  const {record, version} = await currentState(scope, 'documents', id);
  return version && !record ? idFor(scope, id) : {id, held: record !== null};
}

function kindOf({items: [item]}: Proposals): DocumentKind {
  return PAPER_KINDS[item ? topicOf(item.kind) : 'withholding'];
}

function traced(proposals: Proposals, documentId: string, source: Origin['source']): Proposals {
  const trace = <R extends Pick<DeductionItem, 'source'>>(record: R): R => ({
    ...record,
    documentId,
    source: record.source === 'hometownSite' ? record.source : source,
  });
  return {
    ...proposals,
    items: proposals.items.map(trace),
    slips: proposals.slips.map(trace),
    alternatives: proposals.alternatives.map(each => ({...each, items: each.items.map(trace)})),
  };
}

/** Keeps each file that holds something, byte for byte: any change breaks its issuer's signature. */
export async function storeCertificates(
  services: Services,
  {userId, taxYear, source}: Origin,
  files: readonly ReadFile[],
): Promise<Proposals> {
  const ids: string[] = [];
  for (const {bytes} of files) {
    ids.push((await idFor({sql: services.db, userId}, bytes)).id);
  }
  await removeFilesUnlessStored(services, {userId, ids});
  return withWrite(services, userId, async write => {
    const byDocument = new Map<string, Proposals>();
    for (const {proposals, fileName, mime, bytes} of files) {
      const {id, held} = await idFor(write, bytes);
      if (!held && hasRecords(proposals)) {
        const upload = {id, taxYear, kind: kindOf(proposals), awaitingReview: false};
        await storeDocument(services, write, newDocument(upload, fileName, mime), bytes);
      }
      byDocument.set(id, traced(proposals, id, source));
    }
    return mergeProposals([...byDocument.values()]);
  });
}
