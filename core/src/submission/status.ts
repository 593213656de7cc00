import {type Finding, isBlocking} from '../finding';
import {type Text, text} from '../text';
import {precheck} from './precheck';
import {type FilingFacts, type Standing, standingsOf} from './standing';

export type ReturnStatus = 'draft' | 'ready' | 'submitting' | 'submitted' | 'rejected';

export const STATUS_NAMES: Record<ReturnStatus, Text> = {
  draft: text('作成中', 'Draft'),
  ready: text('提出できます', 'Ready'),
  submitting: text('送信中', 'Submitting'),
  submitted: text('提出済み', 'Submitted'),
  rejected: text('受付エラー', 'Rejected'),
};

export type TaxFiling = Standing & {
  status: ReturnStatus;
  /** How the filer means to file, and the pre-check for that. */
  way: 'gateway' | 'paper';
  findings: Finding[];
};

function statusOf(
  {attempts, underWay, unconfirmed, filed}: Standing,
  findings: Finding[],
): ReturnStatus {
  if (underWay || unconfirmed) {
    return 'submitting';
  }
  if (attempts[0]?.state === 'rejected') {
    return 'rejected';
  }
  if (filed) {
    return 'submitted';
  }
  return findings.some(isBlocking) ? 'draft' : 'ready';
}

/** The year's taxes, each with its own status. Income tax is always there, and first. */
export function taxFilingsOf(facts: FilingFacts): TaxFiling[] {
  const way = facts.prepared.filingWay === 'paper' ? 'paper' : 'gateway';
  return standingsOf(facts).map(standing => {
    const findings = precheck(facts, standing.tax, way);
    return {...standing, way, findings, status: statusOf(standing, findings)};
  });
}
