import {randomUUID} from 'node:crypto';
import type {InputOf} from '@choba/core/api/collections';
import {type IsoDate, yearOf} from '@choba/core/dates';
import type {Goods, PaperField, PaperReading} from '@choba/core/documents/paperReading';
import {paperReadingSchema} from '@choba/core/documents/paperReading';
import type {PaperKind} from '@choba/core/records/document';
import type {Text} from '@choba/core/text';
import {fitWords} from '@choba/core/validation';
import {nothingLegible} from './refusals';

/** The stored document that is being read. */
export type Origin = {documentId: string; kind: PaperKind; taxYear: number; today: IsoDate};

/** Stands in for a name that could not be read, which a record must have. */
export const UNNAMED = '（名称なし）';

export const NOTHING_READ: PaperReading = {
  items: [],
  slips: [],
  alternatives: [],
  notes: [],
  unfinished: null,
  unsure: [],
  goods: [],
};

type FoundItem = Omit<
  InputOf<'deductionItems'>,
  'id' | 'taxYear' | 'source' | 'payee' | 'amountYen'
> & {
  payee: string | null;
  amountYen: number | null;
  doubts: Partial<Record<PaperField, boolean>>;
  notes?: Text[];
  goods?: Goods[];
};

/** One item, in the year of its date. Without an amount it is left unfinished. */
export function itemReading(
  {documentId, taxYear}: Origin,
  {doubts, notes = [], goods = [], amountYen, ...fields}: FoundItem,
): PaperReading {
  const date = fields.paidDate ?? fields.donationDate;
  if (!amountYen && !date && goods.length === 0) {
    throw nothingLegible();
  }
  const payee = fitWords(fields.payee ?? '', 100);
  const item = {
    ...fields,
    id: randomUUID(),
    taxYear: date ? yearOf(date) : taxYear,
    payee: payee || UNNAMED,
    source: 'upload',
    documentId,
  };
  const unsure = {...doubts, ...(!payee && {payee: true}), ...(!amountYen && {amountYen: true})};
  return paperReadingSchema.parse({
    ...NOTHING_READ,
    ...(amountYen ? {items: [{...item, amountYen}]} : {unfinished: item}),
    unsure: Object.entries(unsure).flatMap(([field, isUnsure]) => (isUnsure ? field : [])),
    notes,
    goods,
  });
}
