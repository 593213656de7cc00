import {groupBy} from '../lists';
import {type DeductionItem, PREMIUM_KINDS} from '../records/deductionItem';
import type {WithholdingSlip} from '../records/slip';
import {subjectOf} from './importKey';
import {
  type Comparable,
  comparables,
  dateOf,
  nameKey,
  sameName,
  samePayee,
  samePayment,
  takeMatch,
} from './likeness';
import {maybeSamePatient, samePatient} from './patients';

/** The record that a proposal repeats, or gives other figures for. */
export type Earlier<R> = {record: R; standing: 'alreadyThere' | 'revised'};

type Rule<T> = {
  standing: Earlier<T>['standing'];
  /** Only records that share a key are compared. Null where the rule does not apply. */
  key(each: T): string | number | null;
  matches?(held: T, proposed: T): boolean;
  /** One held record may stand for several proposals. */
  shared?: boolean;
};

/** Applies the rules, surest first, pairing one to one so that true twins both stay. */
function pair<T>(proposed: T[], held: T[], rules: readonly Rule<T>[]): (Earlier<T> | undefined)[] {
  const found = new Map<T, Earlier<T>>();
  const unpaired = new Set(held);
  for (const {standing, key, matches, shared} of rules) {
    const pools = groupBy(unpaired, key);
    pools.delete(null);
    for (const proposal of proposed.filter(each => !found.has(each))) {
      const pool = pools.get(key(proposal));
      const fits = (each: T) => matches?.(each, proposal) ?? true;
      const record = shared ? pool?.find(fits) : takeMatch(pool, fits);
      if (record) {
        unpaired.delete(record);
        found.set(proposal, {record, standing});
      }
    }
  }
  return proposed.map(proposal => found.get(proposal));
}

const ITEM_RULES: readonly Rule<Comparable>[] = [
  {standing: 'alreadyThere', key: ({item}) => item.importKey},
  // The insurer's notice and the portal's spell names differently.
  {
    standing: 'alreadyThere',
    key: ({item: {notice}}) => notice && `${notice.month} ${notice.listedYen}`,
    matches: (a, b) => samePayee(a, b) && maybeSamePatient(a.patient, b.patient),
  },
  // They also round differently, and one may split a month that the other sums.
  {
    standing: 'alreadyThere',
    key: ({item: {notice}}) => notice && `${notice.month}`,
    matches: (a, b) => samePayee(a, b) && samePatient(a.patient, b.patient),
    shared: true,
  },
  // A paper typed or photographed twice.
  {
    standing: 'alreadyThere',
    key: ({item}) => (item.importKey || item.notice ? null : `${dateOf(item)} ${item.amountYen}`),
    matches: samePayment,
  },
  // A workbook imported again after a name or date in it was put right.
  {
    standing: 'alreadyThere',
    key: ({item}) =>
      item.kind === 'medical' && item.importKey && !item.notice ? item.amountYen : null,
    matches: samePayment,
  },
  {standing: 'revised', key: ({item}) => subjectOf(item.importKey)},
  // A premium that was typed from memory, and its certificate.
  {
    standing: 'revised',
    key: ({item}) => PREMIUM_KINDS.find(kind => kind === item.kind) ?? null,
    matches: (a, b) =>
      !a.item.importKey !== !b.item.importKey &&
      a.item.amountYen !== b.item.amountYen &&
      samePayee(a, b),
  },
];

/** For each proposal of one file, in order, the held item that it repeats or revises. */
export function earlierItems(
  proposed: DeductionItem[],
  held: DeductionItem[],
  filerName: string,
): (Earlier<DeductionItem> | undefined)[] {
  return pair(comparables(proposed, filerName), comparables(held, filerName), ITEM_RULES).map(
    earlier => earlier && {...earlier, record: earlier.record.item},
  );
}

const samePayer = (a: WithholdingSlip, b: WithholdingSlip) =>
  sameName(nameKey(a.payer), nameKey(b.payer));

const SLIP_RULES: readonly Rule<WithholdingSlip>[] = [
  {standing: 'alreadyThere', key: slip => slip.importKey},
  // Two small jobs can pay the same round sum. Equal tax and insurance too are no coincidence.
  {
    standing: 'alreadyThere',
    key: slip => `${slip.grossPayYen} ${slip.withheldTaxYen} ${slip.socialInsuranceYen}`,
    matches: (a, b) => a.socialInsuranceYen > 0 || samePayer(a, b),
  },
  {standing: 'revised', key: slip => slip.taxYear, matches: samePayer},
];

export function earlierSlips(
  proposed: WithholdingSlip[],
  held: WithholdingSlip[],
): (Earlier<WithholdingSlip> | undefined)[] {
  return pair(proposed, held, SLIP_RULES);
}
