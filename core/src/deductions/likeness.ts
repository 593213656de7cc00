import {daysBetween, type IsoDate} from '../dates';
import type {DeductionItem} from '../records/deductionItem';
import {searchKey} from '../text';
import {maybeSamePatient, type Patient, patientOf} from './patients';

const LEGAL_FORM =
  /(?:社会|特定)?医療法人(?:社団|財団)?|(?:一般|公益)(?:社団|財団)法人|(?:株式|有限|合同|相互)会社|\([医株有]\)/g;

/** A site records the day of the order, and the municipality the day that the money came. */
const DONATION_LAG_DAYS = 14;

/** A name without the spacing, punctuation and legal form that differ from paper to paper. */
export function nameKey(name: string): string {
  return searchKey(name)
    .replace(LEGAL_FORM, '')
    .replace(/[・.,、()「」-]/g, '');
}

/** An item with its names made ready for comparing. */
export type Comparable = {item: DeductionItem; payee: string; patient: Patient};

export function comparables(items: readonly DeductionItem[], filerName: string): Comparable[] {
  const written = new Set(items.map(item => item.patient));
  const patients = new Map(Array.from(written, each => [each, patientOf(each, filerName)]));
  return items.map(item => ({
    item,
    payee: nameKey(item.payee),
    patient: patients.get(item.patient)!,
  }));
}

/** Takes two `nameKey`s. One paper often adds an owner, a branch or a prefecture to the name. */
export function sameName(a: string, b: string): boolean {
  if (a.length > b.length) {
    return sameName(b, a);
  }
  const at = b.indexOf(a);
  if (at < 0 || a.length < 2) {
    return a === b;
  }
  // 津市 is 三重県津市 but not 大津市, and 中央病院 is not 中央病院前薬局.
  return /[市区町村]$/.test(a)
    ? /(?:^|[都道府県郡])$/.test(b.slice(0, at))
    : !(/(?:院|クリニック|科|センター)$/.test(a) && b.includes('薬局', at + a.length));
}

export function samePayee(a: Comparable, b: Comparable): boolean {
  return a.item.scheme && b.item.scheme
    ? a.item.scheme === b.item.scheme
    : sameName(a.payee, b.payee);
}

export function dateOf(item: DeductionItem): IsoDate | null {
  return item.donationDate ?? item.paidDate;
}

/** Whether two items look like one payment, seen on two papers. */
export function samePayment(a: Comparable, b: Comparable): boolean {
  if (a.item.kind !== b.item.kind || a.item.amountYen !== b.item.amountYen || !samePayee(a, b)) {
    return false;
  }
  const [from, to] = [dateOf(a.item), dateOf(b.item)];
  const lag = a.item.kind === 'donation' ? DONATION_LAG_DAYS : 0;
  return (
    maybeSamePatient(a.patient, b.patient) &&
    (!from || !to || Math.abs(daysBetween(from, to)) <= lag)
  );
}

/** Removes the first match from `pool` and gives it, so that nothing is paired twice. */
export function takeMatch<T>(pool: T[] | undefined, matches: (each: T) => boolean): T | undefined {
  const at = pool?.findIndex(matches) ?? -1;
  return at < 0 ? undefined : pool?.splice(at, 1)[0];
}
