import {longDate, monthName} from '@choba/core/dateWords';
import {describeRecord} from '@choba/core/deductions/describe';
import {
  DONATION_KIND_NAMES,
  KIND_NAMES,
  MEDICAL_KIND_NAMES,
  SCHEME_NAMES,
} from '@choba/core/deductions/itemNames';
import {dateOf} from '@choba/core/deductions/likeness';
import {
  COUNT_BOXES,
  MARK_BOXES,
  SLIP_BOXES,
  SPOUSE_INCOME_BOX,
} from '@choba/core/deductions/slipBoxes';
import {
  alike,
  asYear,
  fields,
  inDigits,
  inYen,
  listOf,
  oneOf,
  written,
  yesNo,
} from '@choba/core/describe/telling';
import type {DeductionItem} from '@choba/core/records/deductionItem';
import type {FormerJob, SlipMark, WithholdingSlip} from '@choba/core/records/slip';
import {commonWords as common} from '../../../i18n/catalogs/common';
import {itemWords as item} from '../../../i18n/catalogs/deductions/item';
import {slipWords as slip} from '../../../i18n/catalogs/deductions/slip';
import {fieldWords as own} from '../../../i18n/catalogs/sync/fields';
import type {Kind} from './kind';
import type {Names} from './names';

const origin = (names: Names) =>
  ({
    id: null,
    taxYear: [common.taxYear, asYear],
    documentId: [common.attachment, names.document],
    source: [own.source, (source: DeductionItem['source']) => own[`source_${source}`]],
    importKey: [own.certified, yesNo, common.no],
  }) as const;

const noticeLine = fields<NonNullable<DeductionItem['notice']>>({
  month: [own.noticeMonth, monthName],
  listedYen: [own.noticeAmount, inYen],
});

export const deductionItems: Kind<DeductionItem> = {
  heading(record) {
    const date = dateOf(record);
    return {
      name: describeRecord(record).name,
      kind: KIND_NAMES[record.kind],
      when: date ? longDate(date) : asYear(record.taxYear),
      amountYen: record.amountYen,
    };
  },
  parts: (record, names) =>
    fields<DeductionItem>({
      kind: [item.kind, oneOf(KIND_NAMES)],
      payee: [own.payee, written],
      payeeAddress: [own.payeeAddress, written],
      amountYen: [item.amountPaid, inYen],
      reimbursedYen: [item.reimbursed, inYen],
      paidDate: [item.datePaid, longDate],
      patient: [item.patient, written],
      medicalKind: [item.medicalKind, oneOf(MEDICAL_KIND_NAMES)],
      notice: [own.notice, noticeLine],
      medicines: [item.medicines, written],
      donationKind: [item.donationKind, oneOf(DONATION_KIND_NAMES)],
      donationDate: [own.donationDate, longDate],
      residentCredit: [item.designation, by => item[`${by}Designated`], item.notDesignated],
      scheme: [item.scheme, oneOf(SCHEME_NAMES)],
      countSeparately: [item.countSeparately, yesNo],
      ...origin(names),
    })(record),
};

const person = {name: [slip.personName, written], kana: [slip.kana, written]} as const;

const spouse = fields<NonNullable<WithholdingSlip['spouse']>>({
  ...person,
  incomeYen: [SPOUSE_INCOME_BOX, inYen],
  elderly: [slip.spouseElderly, yesNo],
});

const dependant = fields<WithholdingSlip['dependants'][number]>({
  ...person,
  under16: [slip.under16, yesNo],
});

const loan = fields<WithholdingSlip['housingLoans'][number]>({
  movedInDate: [slip.movedIn, longDate],
  category: [slip.loanClass, written],
  balanceYen: [slip.loanBalance, inYen],
});

const formerJob = fields<FormerJob>({
  payer: [slip.formerPayer, written],
  grossPayYen: [SLIP_BOXES.grossPayYen, inYen],
  withheldTaxYen: [SLIP_BOXES.withheldTaxYen, inYen],
  socialInsuranceYen: [SLIP_BOXES.socialInsuranceYen, inYen],
});

export const slips: Kind<WithholdingSlip> = {
  heading: ({payer, taxYear, grossPayYen}) => ({
    name: written(payer),
    kind: own.slip,
    when: asYear(taxYear),
    amountYen: grossPayYen,
  }),
  parts: (record, names) =>
    fields<WithholdingSlip>({
      payer: [slip.payer, written],
      payerAddress: [slip.payerAddress, written],
      payKind: [slip.payKind, written],
      ...alike(SLIP_BOXES, box => [SLIP_BOXES[box], inYen] as const),
      yearEndAdjusted: [slip.adjusted, yesNo],
      spouse: [slip.slipSpouse, spouse],
      dependantCounts: [
        own.dependantCounts,
        fields<WithholdingSlip['dependantCounts']>(
          alike(COUNT_BOXES, box => [COUNT_BOXES[box], inDigits] as const),
        ),
      ],
      dependants: [slip.slipDependants, listOf(({name}) => written(name), dependant)],
      housingLoans: [slip.slipHousing, listOf(() => slip.loan, loan)],
      formerJobs: [slip.formerJob, listOf(({payer}) => written(payer), formerJob)],
      marks: [slip.marks, listOf<SlipMark>(oneOf(MARK_BOXES), () => own.marked)],
      birthDate: [slip.birthDate, longDate],
      remarks: [slip.remarks, written],
      ...origin(names),
    })(record),
};
