import {z} from 'zod';
import {recordId, words} from '../validation';

export const CONNECTION_TYPES = ['bank', 'card', 'emoney'] as const;
export type ConnectionType = (typeof CONNECTION_TYPES)[number];

export const connectionSchema = z.object({
  id: recordId,
  institutionName: words(100),
  type: z.enum(CONNECTION_TYPES),
  externalId: words(200),
  status: z.enum(['active', 'needsReauth', 'error', 'unlinked']),
  lastSyncAt: z.iso.datetime().nullable(),
  accountId: recordId,
});
export type Connection = z.infer<typeof connectionSchema>;
