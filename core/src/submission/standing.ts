import type {IsoDate} from '../dates';
import {offeredTaxes, TAXES, type TaxKind} from '../filing/printouts';
import {type PreparedTaxes, taxBalanceYen} from '../filing/taxFindings';
import type {Finding} from '../finding';
import {sortBy} from '../lists';
import type {StoredDocument} from '../records/document';
import {isUnderWay, type Submission} from '../records/submission';

export type WaitingDraft = Pick<StoredDocument, 'kind' | 'taxYear' | 'date'>;

/** All that decides whether a year can be filed. The phone and the server each gather their own. */
export type FilingFacts = PreparedTaxes & {
  /** These and the drafts may be of any year. */
  submissions: readonly Submission[];
  drafts: readonly WaitingDraft[];
  /** How many changes only this device has. */
  unsynced: number;
  /** From the review of the whole journal, which a mere report of status leaves out. */
  countedTwice?: Finding[];
};

/** How far one tax of the year has come. */
export type Standing = {
  tax: TaxKind;
  deadline: IsoDate;
  /** As the records stand now: to pay, or refunded if negative. */
  balanceYen: number;
  /** The latest first. */
  attempts: Submission[];
  /** The one that the tax office goes by: the last that was filed. */
  filed: Submission | null;
  underWay: Submission | null;
  /** The latest attempt, if nobody knows whether e-Tax took it. */
  unconfirmed: Submission | null;
  /** Until the deadline a later return replaces an earlier one (所得税基本通達 120-4). */
  correctable: boolean;
  /** The records now give another amount than was filed. */
  outdated: boolean;
};

export function standingOf(facts: FilingFacts, tax: TaxKind): Standing {
  const {prepared, consumption, submissions} = facts;
  const {deadline} = tax === 'incomeTax' ? prepared : consumption;
  const balanceYen = taxBalanceYen(facts, tax);
  const attempts = sortBy(
    submissions.filter(each => each.taxYear === prepared.taxYear && each.tax === tax),
    each => -each.attempt,
  );
  const filed = attempts.find(each => each.filedOn) ?? null;
  return {
    ...{tax, deadline, balanceYen, attempts, filed},
    underWay: attempts.find(isUnderWay) ?? null,
    unconfirmed: attempts[0]?.state === 'unconfirmed' ? attempts[0] : null,
    correctable: filed !== null && prepared.today <= deadline,
    outdated: filed !== null && filed.balanceYen !== balanceYen,
  };
}

/** Each tax that is due, or that was sent before the profile changed. */
export function standingsOf(facts: FilingFacts): Standing[] {
  const due = offeredTaxes(facts.prepared.profile);
  return TAXES.map(tax => standingOf(facts, tax)).filter(
    ({tax, attempts}) => due.includes(tax) || attempts.length > 0,
  );
}

/** What keeps a year from being locked: a tax that is still to be filed, or to be corrected. */
export function unsettledTaxes(facts: FilingFacts): TaxKind[] {
  return offeredTaxes(facts.prepared.profile).filter(tax => {
    const {filed, underWay, outdated, correctable} = standingOf(facts, tax);
    return !filed || underWay || (outdated && correctable);
  });
}
