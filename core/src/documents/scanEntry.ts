import {z} from 'zod';
import type {Chart} from '../books/chart';
import {taxQuestionsOf} from '../books/entryForm/taxQuestions';
import {WAYS_TO_BE_PAID, WAYS_TO_PAY} from '../books/shortcuts';
import {yearOf} from '../dates';
import type {JournalEntry, JournalLine, TaxRate} from '../records/entry';
import {parseRegistrationNumber, registrationNumber} from '../registrationNumber';
import {text} from '../text';
import {calendarDate, CHOOSE, parse, positiveYen, rule, words, yen} from '../validation';
import {isIssued, type ScanForm} from './scanForm';

const PARTS_OVER_TOTAL = text(
  '内訳が合計金額を超えています',
  'The parts come to more than the total',
);
const NO_PARTS = text(
  '8%の分か、税のかからない分の金額を入力してください',
  'Enter the part at 8% or the part with no tax',
);
const WITHHELD_OVER_TOTAL = text(
  '源泉徴収税額は合計金額より少なくしてください',
  'Tax withheld must be less than the total',
);

/** The rate in force, which is null for an account that consumption tax has nothing to do with. */
export function rateOf({accountId, taxRate}: ScanForm, chart: Chart): TaxRate | 'mixed' | null {
  if (!accountId) {
    return taxRate ?? 10;
  }
  const usual = taxQuestionsOf({accountId}, chart);
  return usual && (taxRate ?? usual.taxRate);
}

/** What a mixed total leaves at the standard rate. Negative if its parts are too large. */
export function standardPart({totalYen, reducedYen, untaxedYen}: ScanForm): number {
  return (totalYen || 0) - (reducedYen || 0) - (untaxedYen || 0);
}

export function hasQualifiedInvoice({qualifiedInvoice, registrationNo}: ScanForm): boolean {
  return qualifiedInvoice ?? parseRegistrationNumber(registrationNo) !== null;
}

/** Only the fields that this form shows are judged. */
function schemaFor(form: ScanForm, chart: Chart) {
  const askedIf = (shown: boolean, schema: z.ZodType) => (shown ? schema : z.unknown());
  const isMixed = rateOf(form, chart) === 'mixed';
  return z.object({
    issued: askedIf(form.isInvoice, z.boolean()),
    paid: askedIf(form.isInvoice, z.boolean()),
    vendor: words(100),
    date: calendarDate,
    totalYen: positiveYen,
    reducedYen: askedIf(
      isMixed,
      yen
        .nullable()
        .refine(reducedYen => reducedYen || form.untaxedYen, rule(NO_PARTS))
        .refine(() => standardPart(form) >= 0, rule(PARTS_OVER_TOTAL)),
    ),
    untaxedYen: askedIf(isMixed, yen.nullable()),
    withheldYen: yen
      .nullable()
      .refine(taken => !taken || taken < (form.totalYen ?? 0), rule(WITHHELD_OVER_TOTAL)),
    accountId: z.string().refine(Boolean, rule(CHOOSE)),
    registrationNo: askedIf(
      !isIssued(form) && form.registrationNo.trim() !== '',
      z.preprocess((typed: string) => parseRegistrationNumber(typed) ?? typed, registrationNumber),
    ),
    description: words(200),
  });
}

function ratedParts(form: ScanForm, totalYen: number, chart: Chart): [TaxRate, number][] {
  const rate = rateOf(form, chart) ?? 'outOfScope';
  return rate === 'mixed'
    ? [
        [10, standardPart(form)],
        [8, form.reducedYen ?? 0],
        ['outOfScope', form.untaxedYen ?? 0],
      ]
    : [[rate, totalYen]];
}

/** Where the money moved, or where the debt waits for it. */
function settledIn(form: ScanForm, chart: Chart): string {
  if (!form.isInvoice || form.paid) {
    return form.moneyAccountId;
  }
  if (form.issued) {
    return WAYS_TO_BE_PAID.unpaid;
  }
  return chart.get(form.accountId).role === 'purchases' ? 'payable' : WAYS_TO_PAY.unpaid;
}

function linesOf(form: ScanForm, totalYen: number, chart: Chart): JournalLine[] {
  const sold = isIssued(form);
  const traded = ratedParts(form, totalYen, chart).map(([taxRate, amountYen]): JournalLine => ({
    accountId: form.accountId,
    side: sold ? 'credit' : 'debit',
    amountYen,
    taxRate,
    ...(!sold &&
      (taxRate === 10 || taxRate === 8) && {qualifiedInvoice: hasQualifiedInvoice(form)}),
  }));
  const withheldYen = form.withheldYen ?? 0;
  const settled = [
    {accountId: settledIn(form, chart), amountYen: totalYen - withheldYen},
    // Tax that the user takes off a supplier's fee is held until it is paid to the tax office.
    {accountId: sold ? 'withheldTax' : 'depositsReceived', amountYen: withheldYen},
  ].map((part): JournalLine => ({...part, side: sold ? 'debit' : 'credit', taxRate: 'outOfScope'}));
  return (sold ? [...settled, ...traded] : [...traded, ...settled]).filter(line => line.amountYen);
}

/**
 * The confirmed entry, or a thrown `Refusal` that names the form's fields. It takes its document's
 * id, so that two devices which confirm one draft meet on one entry.
 */
export function scanEntry(form: ScanForm, documentId: string, chart: Chart): JournalEntry {
  const {vendor, description, date, totalYen} = parse(schemaFor(form, chart), form);
  return {
    id: documentId,
    taxYear: yearOf(date),
    date,
    description,
    counterparty: vendor,
    source: 'scan',
    status: 'confirmed',
    adjustment: null,
    externalTxnId: null,
    documentId,
    lines: linesOf(form, totalYen, chart),
  };
}
