import {setImmediate as yieldToOthers} from 'node:timers/promises';
import type {ConsentStart} from '@choba/core/api/consent';
import type {PortalImport, PortalImportRequest} from '@choba/core/api/portal';
import {fileNote, mergeProposals} from '@choba/core/deductions/proposals';
import {Refusal} from '@choba/core/refusal';
import {type Text, text} from '@choba/core/text';
import {hasRecords} from '../certificates/proposals';
import {readCertificate} from '../certificates/readCertificate';
import {type ReadFile, storeCertificates} from '../certificates/storeCertificates';
import {beginConsent, type ConsentFlow, finishConsent} from '../consent/consents';
import {discardGrant} from '../consent/revocation';
import type {Services} from '../services';
import {fetchCertificates, type PortalFile} from './fetchCertificates';

const NOT_CONFIGURED = text(
  'このサーバーではマイナポータル連携を使えません。マイナポータルや発行元からXMLファイルをダウンロードして、ファイルから取り込んでください',
  'This server has no link to the My Number portal. Download the XML files from the portal or their issuers, and import those',
);
const FAILED = text(
  'マイナポータルからデータを受け取れませんでした。しばらくしてから、もう一度連携してください',
  'The portal did not deliver your data. Link again in a moment',
);

function flowFor({portal}: Services, userId: string, taxYear: number): ConsentFlow {
  if (!portal) {
    throw new Refusal('notConfigured', NOT_CONFIGURED);
  }
  // The user consents to one year, so the state finishes no other.
  return {service: portal, userId, purpose: `portal:${taxYear}`};
}

export function beginPortalLink(
  services: Services,
  userId: string,
  taxYear: number,
): Promise<ConsentStart> {
  const query = {scope: 'certificates', year: String(taxYear)};
  return beginConsent(services, flowFor(services, userId, taxYear), query);
}

/** A certificate that cannot be read does not hold up the others; a note names it. */
async function readEach(
  files: readonly PortalFile[],
  taxYear: number,
): Promise<{read: ReadFile[]; notes: Text[]}> {
  const read = [];
  const notes = [];
  for (const file of files) {
    try {
      read.push({...file, ...(await readCertificate(file.bytes, taxYear))});
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      notes.push(fileNote(file.fileName, error.reason));
    }
    await yieldToOthers();
  }
  return {read, notes};
}

export async function finishPortalImport(
  services: Services,
  userId: string,
  {taxYear, ...result}: PortalImportRequest,
): Promise<PortalImport> {
  const flow = flowFor(services, userId, taxYear);
  const grant = await finishConsent(services, flow, result);
  if (!grant) {
    return {outcome: 'cancelled'};
  }
  const files = await fetchCertificates(flow.service, grant.accessToken, taxYear)
    .catch(err => {
      services.log.warn({err}, 'portal import failed');
      throw new Refusal('outsideService', FAILED);
    })
    .finally(() => {
      // The grant serves this one import.
      discardGrant(services, flow.service, grant);
    });

  const {read, notes} = await readEach(files, taxYear);
  const stored = await storeCertificates(services, {userId, taxYear, source: 'portal'}, read);
  const proposals = mergeProposals([{notes}, stored]);
  if (hasRecords(proposals)) {
    return {outcome: 'found', proposals};
  }
  if (proposals.notes[0]) {
    throw new Refusal('outsideService', proposals.notes[0]);
  }
  return {outcome: 'empty'};
}
