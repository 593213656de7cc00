import {z} from 'zod';
import {sumBy} from '../money';
import {deductionItemSchema} from '../records/deductionItem';
import {slipSchema} from '../records/slip';
import {bothLanguages, fitWords, positiveYen, words} from '../validation';

export const MAX_GOODS = 100;
export const MAX_GOODS_NAME = 40;

/** One line of a drugstore's receipt, after its discount and with its consumption tax. */
const goodsSchema = z.object({
  name: words(MAX_GOODS_NAME),
  amountYen: positiveYen,
  /** Whether it bears the receipt's mark for self-medication. */
  marked: z.boolean(),
});
export type Goods = z.infer<typeof goodsSchema>;

const paperField = z.union([deductionItemSchema.keyof(), slipSchema.keyof()]);
export type PaperField = z.infer<typeof paperField>;

/**
 * What was read from the photo or PDF of a deduction paper, as `Proposals`. It holds exactly one
 * record: an item, a slip, or an `unfinished` item.
 */
export const paperReadingSchema = z.object({
  items: z.array(deductionItemSchema).max(1),
  slips: z.array(slipSchema).max(1),
  alternatives: z.array(z.never()),
  notes: z.array(bothLanguages),
  /** An item whose amount cannot be told from the paper, and so has to come from the user. */
  unfinished: z.object(deductionItemSchema.shape).omit({amountYen: true}).nullable(),
  /** The record's fields that the user is asked to check. */
  unsure: z.array(paperField),
  /** A drugstore receipt's lines, for the user to tick. */
  goods: z.array(goodsSchema).max(MAX_GOODS),
});
export type PaperReading = z.infer<typeof paperReadingSchema>;

/** What these goods come to as one self-medication item. */
export function claimOf(goods: readonly Goods[]): {amountYen: number; medicines: string} {
  const names = new Set(goods.flatMap(({name}) => name || []));
  return {
    amountYen: sumBy(goods, ({amountYen}) => amountYen),
    medicines: fitWords([...names].join('、'), 100),
  };
}
