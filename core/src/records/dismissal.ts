import {z} from 'zod';
import {recordId, words} from '../validation';

/** An entry that is not to be offered in some pair again. */
export const dismissalSchema = z.object({
  id: recordId,
  kind: z.enum(['duplicate', 'transfer', 'cardBill', 'sale', 'bill', 'refund']),
  entryId: recordId,
  /** The refusal covers everything under this name, so that ten equal fares are not ten questions. */
  otherName: words(200),
  /** The other side, where the entry has taken it in. It needs no other unless that is restored. */
  absorbedId: recordId.nullable(),
});
export type Dismissal = z.infer<typeof dismissalSchema>;
export type PairKind = Dismissal['kind'];
