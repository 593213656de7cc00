import {z} from 'zod';
import {sortBy} from '../../lists';
import {profileSchema} from '../../records/profile';
import type {FilingWay, TaxReturn} from '../../records/taxReturn';
import {parse} from '../../validation';
import {
  type FilerDetails,
  filerSchema,
  type PaymentMethod,
  type RefundAccount,
  refundAccountSchema,
} from '../inputs/filer';
import type {WorkedReturn} from '../worked';

type Of<Kind> = Omit<Extract<RefundAccount, {kind: Kind}>, 'kind'>;

export type DetailsForm = {
  fullName: string;
  taxOffice: string;
  filingWay: FilingWay;
  filer: Omit<FilerDetails, 'birthDate'> & {birthDate: string | null};
  /** The fields of every kind, so that switching loses nothing typed. */
  refundAccount: Pick<RefundAccount, 'kind'> & Of<'bank'> & Of<'postBank'>;
  paymentMethod: PaymentMethod | null;
};

const NO_FILER = Object.fromEntries(
  Object.keys(filerSchema.shape).map(field => [field, '']),
) as FilerDetails;

const NO_ACCOUNT: DetailsForm['refundAccount'] = {
  kind: 'bank',
  bankName: '',
  branchName: '',
  accountType: 'ordinary',
  symbol: '',
  number: '',
};

/** The year's own details or, until it has any, those of the nearest year that does. */
export function detailsFormOf(worked: WorkedReturn, returns: readonly TaxReturn[]): DetailsForm {
  const {profile, record, taxYear, filingWay, facts} = worked;
  const nearestFirst = sortBy(returns, each => Math.abs(each.taxYear - taxYear));
  const nearest = <Field extends keyof TaxReturn>(field: Field) =>
    nearestFirst.find(each => each[field])?.[field];
  return {
    fullName: profile.fullName,
    taxOffice: profile.taxOffice,
    filingWay,
    filer: record.filer ?? {
      ...NO_FILER,
      birthDate: facts.filer?.birthDate ?? null,
      ...nearest('filer'),
      newYearAddress: '',
    },
    refundAccount: {...NO_ACCOUNT, ...nearest('refundAccount')},
    paymentMethod: nearest('paymentMethod') ?? null,
  };
}

const detailsSchema = z.object({
  fullName: profileSchema.shape.fullName,
  taxOffice: profileSchema.shape.taxOffice,
  filer: filerSchema,
  refundAccount: refundAccountSchema.nullable(),
});

/** Throws a `Refusal` that names each field at fault. An account left blank can be entered later. */
export function readDetailsForm(form: DetailsForm): z.infer<typeof detailsSchema> {
  const {kind, bankName, branchName, symbol, number} = form.refundAccount;
  const begun = kind === 'registered' || [bankName, branchName, symbol, number].some(Boolean);
  return parse(detailsSchema, {...form, refundAccount: begun ? form.refundAccount : null});
}
