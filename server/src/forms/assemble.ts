import {createHash} from 'node:crypto';
import {sentPrintouts} from '@choba/core/filing/attachments';
import type {TaxKind} from '@choba/core/filing/printouts';
import {taxFindings} from '@choba/core/filing/taxFindings';
import {type Finding, isBlocking} from '@choba/core/finding';
import {writeXtx} from './etax/envelope';
import type {FilingYear} from './filingYear';
import {fillForms, sourceOf} from './fillForms';

/** A return as it would be sent. */
type FilingContent = {
  /** Changes exactly when the e-Tax data does, the day on which it is made aside. */
  digest: string;
  xtx: Buffer;
};

/** `content` is null while any finding blocks. */
type AssembledFiling = {findings: Finding[]; content: FilingContent | null};

function contentOf(year: FilingYear, tax: TaxKind): FilingContent {
  const {taxYear, today, deadline} = year.prepared;
  const envelope = {
    ...sourceOf(year, tax),
    forms: sentPrintouts(year.prepared, tax).flatMap(printout => fillForms(year, printout)),
    certificates: tax === 'incomeTax' ? year.certificates : [],
    version: tax === 'consumptionTax' && taxYear === 2026 ? year.consumptionVersion2026 : undefined,
  };
  return {
    // Made on a fixed day, so that midnight between preview and sending is not a change.
    digest: createHash('sha256').update(writeXtx(envelope, deadline)).digest('hex'),
    xtx: writeXtx(envelope, today),
  };
}

export function filingOf(year: FilingYear, tax: TaxKind): AssembledFiling {
  const findings = taxFindings(year, tax);
  return {findings, content: findings.some(isBlocking) ? null : contentOf(year, tax)};
}
