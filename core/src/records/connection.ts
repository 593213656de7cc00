import {z} from 'zod';
import {STATEMENT_TYPES} from '../imports/statementFile';
import {recordId, words} from '../validation';

export const connectionSchema = z.object({
  id: recordId,
  institutionName: words(100),
  /** The masked account or card number, which outlives `externalId` when the user links again. */
  accountNumber: words(40),
  type: z.enum(STATEMENT_TYPES),
  externalId: words(200),
  status: z.enum(['active', 'needsReauth', 'error', 'unlinked']),
  lastSyncAt: z.iso.datetime().nullable(),
  /** The ledger account that its transactions move. No two connections share one. */
  accountId: recordId,
});
export type Connection = z.infer<typeof connectionSchema>;
