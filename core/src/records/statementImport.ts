import {z} from 'zod';
import {recordId} from '../validation';

export const statementImportSchema = z.object({id: recordId});
export type StatementImport = z.infer<typeof statementImportSchema>;
