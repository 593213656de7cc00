import {z} from 'zod';
import type {JournalLine} from '../../records/entry';
import type {Mode} from '../../records/profile';
import {type FieldErrors, Refusal} from '../../refusal';
import {type Text, text} from '../../text';
import {check, positiveYen, rule, yen} from '../../validation';
import type {Chart} from '../chart';
import {type EntryForm, formLines, type Shortcut, typedTotal} from './form';

const chosen = (reason: Text) => z.string().refine(id => id !== '', rule(reason));

const category = chosen(text('科目を選んでください', 'Choose a category'));
const account = chosen(text('口座を選んでください', 'Choose an account'));
const amountYen = z.preprocess(typed => typed ?? 0, positiveYen);

const SHORTCUT_SCHEMAS: Record<Shortcut, z.ZodType> = {
  expense: z.object({
    amountYen,
    accountId: category,
    paidFromId: chosen(text('支払い方法を選んでください', 'Choose how you paid')),
  }),
  income: z
    .object({
      amountYen,
      accountId: category,
      receivedInId: chosen(text('受け取り方法を選んでください', 'Choose how you were paid')),
      withheldYen: yen.nullable(),
    })
    .refine(
      sale => !sale.withheldYen || sale.withheldYen < sale.amountYen,
      rule(
        text(
          '源泉徴収税額は金額より少なくしてください',
          'Tax withheld must be less than the amount',
        ),
        'withheldYen',
      ),
    ),
  transfer: z
    .object({amountYen, fromId: account, toId: account, chargeYen: yen.nullable()})
    .refine(
      ({fromId, toId}) => fromId !== toId,
      rule(text('移動元とは別の口座を選んでください', 'Choose two different accounts'), 'toId'),
    ),
  owner: z.object({amountYen, accountId: account}),
};

const linesSchema = z.object({
  lines: z.array(
    z.object({accountId: chosen(text('科目を選んでください', 'Choose an account')), amountYen}),
  ),
});

/** `entrySchema` says this in bookkeeping words, which only Business mode shows. */
const UNEQUAL_TOTALS = text('2つの合計を同じ金額にしてください', 'The two totals must match');

/** What is missing or wrong, by the field's name in its shortcut, or as `lines.0.amountYen`. */
export function formProblems(form: EntryForm, mode: Mode): FieldErrors {
  const {shortcut, lines} = form;
  const checked = lines
    ? check(linesSchema, form)
    : check(SHORTCUT_SCHEMAS[shortcut], {...form[shortcut], amountYen: form.amountYen});
  if (!checked.ok) {
    return checked.fields;
  }
  const unequal = lines && typedTotal(lines, 'debit') !== typedTotal(lines, 'credit');
  return unequal && mode !== 'business' ? {lines: UNEQUAL_TOTALS} : {};
}

/** The lines to save, or a thrown `Refusal`. */
export function finishedLines(form: EntryForm, mode: Mode, chart: Chart): JournalLine[] {
  const problems = formProblems(form, mode);
  const [first] = Object.values(problems);
  if (first) {
    throw new Refusal('invalid', first, problems);
  }
  return formLines(form, chart).map(line => ({...line, amountYen: line.amountYen!}));
}
