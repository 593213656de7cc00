import type {IsoDate} from '../dates';
import {
  type DeductionItem,
  type DonationKind,
  type ItemKind,
  MUTUAL_AID_SCHEMES,
  type Scheme,
  SOCIAL_INSURANCE_SCHEMES,
} from '../records/deductionItem';
import {KIND_NAMES, SCHEME_NAMES} from './itemNames';

type Unsettled = 'id' | 'taxYear' | 'documentId';

/** An item while it is typed. It keeps every kind's fields, so changing the kind loses nothing. */
export type ItemDraft = Omit<
  DeductionItem,
  Unsettled | 'amountYen' | 'reimbursedYen' | 'paidDate' | 'donationDate'
> & {amountYen: number | null; reimbursedYen: number | null; date: IsoDate | null};

export function schemesOf(kind: ItemKind): readonly Scheme[] {
  return kind === 'socialInsurance'
    ? SOCIAL_INSURANCE_SCHEMES
    : kind === 'mutualAid'
      ? MUTUAL_AID_SCHEMES
      : [];
}

/** A hometown donation always lowers resident tax, and a political one never does. */
export function mayBeDesignated(kind: DonationKind | null): boolean {
  return kind !== 'hometown' && kind !== 'political';
}

export function dateFieldOf(kind: ItemKind): 'donationDate' | 'paidDate' {
  return kind === 'donation' ? 'donationDate' : 'paidDate';
}

export function draftOfItem(item: Partial<DeductionItem>): ItemDraft {
  return {
    kind: 'medical',
    payee: '',
    payeeAddress: '',
    patient: '',
    notice: null,
    medicines: '',
    residentCredit: null,
    scheme: null,
    countSeparately: false,
    source: 'manual',
    importKey: null,
    ...item,
    amountYen: item.amountYen || null,
    reimbursedYen: item.reimbursedYen || null,
    medicalKind: item.medicalKind ?? (item.notice ? null : 'treatment'),
    donationKind: item.donationKind ?? 'hometown',
    date: item.donationDate ?? item.paidDate ?? null,
  };
}

/** A public scheme is its own payee. Mutual aid has no other, so its form asks for none. */
function payeeOf({kind, payee}: Pick<ItemDraft, 'kind' | 'payee'>, scheme: Scheme | null): string {
  if (scheme) {
    return SCHEME_NAMES[scheme].ja;
  }
  return kind === 'mutualAid' ? KIND_NAMES[kind].ja : payee;
}

/** The draft with only its own kind's fields, for the record's schema to check. */
export function itemOfDraft({date, ...draft}: ItemDraft): Omit<DeductionItem, Unsettled> {
  const {kind} = draft;
  const isMedical = kind === 'medical';
  const isBill = isMedical || kind === 'selfMedication';
  const isGift = kind === 'donation';
  const scheme = schemesOf(kind).find(each => each === draft.scheme) ?? null;
  return {
    ...draft,
    payee: payeeOf(draft, scheme),
    scheme,
    amountYen: draft.amountYen ?? 0,
    reimbursedYen: isBill ? (draft.reimbursedYen ?? 0) : 0,
    paidDate: isBill ? date : null,
    patient: isMedical ? draft.patient : '',
    medicalKind: isMedical ? draft.medicalKind : null,
    notice: isMedical ? draft.notice : null,
    medicines: kind === 'selfMedication' ? draft.medicines : '',
    donationKind: isGift ? draft.donationKind : null,
    donationDate: isGift ? date : null,
    residentCredit: isGift && mayBeDesignated(draft.donationKind) ? draft.residentCredit : null,
  };
}
