import {createHash, randomUUID} from 'node:crypto';
import type {Proposals} from '@choba/core/api/certificates';
import type {InputOf} from '@choba/core/api/collections';
import {joinImportKey} from '@choba/core/deductions/importKey';
import {type DeductionItem, deductionItemSchema} from '@choba/core/records/deductionItem';
import {slipSchema, type WithholdingSlip} from '@choba/core/records/slip';
import {refuseField} from '@choba/core/refusal';
import {searchKey, text} from '@choba/core/text';
import {check, fitWords} from '@choba/core/validation';
import type {z} from 'zod';

/** Several formats let the issuer leave out the name that a record must have. */
const UNNAMED = '（名称なし）';

type Fields<C extends 'deductionItems' | 'slips'> = Omit<InputOf<C>, 'id' | 'source'>;

const oneLine = (raw: string, length: number) =>
  fitWords(raw, length).replace(/[^\S\u3000]+/g, ' ');

function digest(parts: readonly unknown[]): string {
  return createHash('sha256')
    .update(searchKey(parts.join('|')))
    .digest('hex')
    .slice(0, 20);
}

function checked<T>(schema: z.ZodType<T>, name: string, record: object): T {
  const result = check(schema, {id: randomUUID(), source: 'upload', ...record});
  if (result.ok) {
    return result.value;
  }
  const fields = Object.keys(result.fields).join(', ');
  throw refuseField(
    'file',
    text(
      `「${name}」の金額か日付が正しくありません（${fields}）`,
      `An amount or date for “${name}” cannot be right (${fields})`,
    ),
  );
}

/** `subject` is what tells this payment from others in any issue of the file: a policy number, say. */
export function proposeItem(
  subject: readonly unknown[],
  fields: Fields<'deductionItems'>,
): DeductionItem {
  const payee = oneLine(fields.payee, 100) || UNNAMED;
  return checked(deductionItemSchema, payee, {
    ...fields,
    payee,
    payeeAddress: oneLine(fields.payeeAddress ?? '', 100),
    patient: oneLine(fields.patient ?? '', 30),
    importKey: joinImportKey(digest([fields.kind, payee, ...subject]), digest([fields.amountYen])),
  });
}

export function proposeSlip(fields: Fields<'slips'>): WithholdingSlip {
  const payer = oneLine(fields.payer, 100) || UNNAMED;
  const figures = [fields.grossPayYen, fields.withheldTaxYen, fields.socialInsuranceYen];
  const importKey = joinImportKey(digest([payer]), digest(figures));
  return checked(slipSchema, payer, {...fields, payer, importKey});
}

export function hasRecords({items, slips}: Proposals): boolean {
  return items.length + slips.length > 0;
}
