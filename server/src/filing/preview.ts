import type {FilingPreview} from '@choba/core/api/filing';
import {sentPrintouts} from '@choba/core/filing/attachments';
import type {Printout, TaxKind} from '@choba/core/filing/printouts';
import {Refusal} from '@choba/core/refusal';
import {standingOf} from '@choba/core/submission/standing';
import {text} from '@choba/core/text';
import {filingOf} from '../forms/assemble';
import {taxOf} from '../forms/fillForms';
import {renderForms} from '../forms/printout';
import {notFound} from '../http/errors';
import type {Services} from '../services';
import type {LoadedFiling} from './loadFiling';
import {requireUnblocked} from './requirements';

export type EtaxData = {digest: string; xtx: Buffer};

const CHANGED = text(
  'プレビューの後に申告の内容が変わりました。何も送信していません。もう一度内容を確認してください',
  'The return has changed since you previewed it. Nothing was sent. Check it again',
);
const UNCHANGED = text(
  '提出済みの申告と同じ内容です。出し直す必要はありません',
  'This is the same as the return that you filed, so there is nothing to correct',
);

/** Null while the return is blocked. */
export function etaxDataOf(
  {secrets}: Services,
  filing: LoadedFiling,
  tax: TaxKind,
): EtaxData | null {
  const {content} = filingOf(filing, tax);
  // Keyed, because a plain hash of otherwise known data would give its My Number away to a search.
  return content && {digest: secrets.digest('filing', content.digest), xtx: content.xtx};
}

/** The e-Tax data, provided that it is still exactly what the user previewed. */
export function requirePreviewed(
  services: Services,
  filing: LoadedFiling,
  {tax, digest}: {tax: TaxKind; digest: string | null},
): EtaxData {
  requireUnblocked(filing, tax, 'gateway');
  const data = etaxDataOf(services, filing, tax);
  if (!data || data.digest !== digest) {
    throw new Refusal('conflict', CHANGED);
  }
  requireChange(filing, tax, data);
  return data;
}

function requireChange(filing: LoadedFiling, tax: TaxKind, {digest}: EtaxData): void {
  if (standingOf(filing, tax).filed?.digest === digest) {
    throw new Refusal('invalid', UNCHANGED);
  }
}

export function previewOf(services: Services, filing: LoadedFiling, tax: TaxKind): FilingPreview {
  requireUnblocked(filing, tax, 'gateway');
  const data = etaxDataOf(services, filing, tax)!;
  requireChange(filing, tax, data);
  return {
    digest: data.digest,
    balanceYen: standingOf(filing, tax).balanceYen,
    printouts: sentPrintouts(filing.prepared, tax),
    canSend: services.gateway !== null,
  };
}

export function previewPdfOf(
  services: Services,
  filing: LoadedFiling,
  printout: Printout,
  digest: string,
): Promise<Buffer> {
  const tax = taxOf(printout);
  requirePreviewed(services, filing, {tax, digest});
  const sent = sentPrintouts(filing.prepared, tax).find(each => each === printout);
  if (!sent) {
    throw notFound();
  }
  return renderForms(filing, sent, 'copy');
}
