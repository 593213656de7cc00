import {z} from 'zod';
import {recordId} from '../validation';

export const dismissalSchema = z.object({id: recordId});
export type Dismissal = z.infer<typeof dismissalSchema>;
