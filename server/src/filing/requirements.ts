import type {TaxKind} from '@choba/core/filing/printouts';
import {isBlocking} from '@choba/core/finding';
import type {SubmissionWay} from '@choba/core/records/submission';
import {Refusal} from '@choba/core/refusal';
import {precheck, UNDER_WAY} from '@choba/core/submission/precheck';
import {type FilingFacts, standingOf} from '@choba/core/submission/standing';
import {text} from '@choba/core/text';

const FILED_MEANWHILE = text(
  'この申告の提出状況が変わっています。前の画面に戻って確認してください',
  'This return’s filing has changed meanwhile. Go back to see where it stands',
);

/** The pre-check again, on the server's own data. The refusal's fields hold every reason, by id. */
export function requireUnblocked(filing: FilingFacts, tax: TaxKind, way: SubmissionWay): void {
  const blockers = precheck(filing, tax, way).filter(isBlocking);
  if (blockers[0]) {
    const reasons = Object.fromEntries(blockers.map(({id, message}) => [id, message]));
    throw new Refusal('invalid', blockers[0].message, reasons);
  }
}

/** Refuses a second tap or a second device, which has not yet seen what the first one did. */
export function requireUpToDate(filing: FilingFacts, tax: TaxKind, replaces: string | null): void {
  const {underWay, filed} = standingOf(filing, tax);
  if (underWay) {
    throw new Refusal('conflict', UNDER_WAY);
  }
  if ((filed?.id ?? null) !== replaces) {
    throw new Refusal('conflict', FILED_MEANWHILE);
  }
}
