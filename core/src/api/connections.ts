import {z} from 'zod';
import {STATEMENT_TYPES} from '../imports/statementFile';
import type {Connection} from '../records/connection';
import type {Tally} from '../records/statementImport';
import {recordId} from '../validation';

/** `POST /connections/link`, answered with a `ConsentStart`. */
export const linkRequestSchema = z.object({
  /** The kind of account for the consent page to offer first. */
  type: z.enum(STATEMENT_TYPES).optional(),
  /** The connection to link again. */
  connectionId: recordId.optional(),
});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

/** `POST /connections/:id/sync`. A consent that has ended shows as the status `needsReauth`. */
export type SyncResult = {connection: Connection; tally: Tally};

/** `POST /connections/link/finish` with a `ConsentResult`: each account's first sync, or none if declined. */
export type LinkResult = {linked: SyncResult[]};
