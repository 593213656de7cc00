import {z} from 'zod';
import {recordId, taxYear} from '../validation';
import {oncePerYear} from './profile';

export const yearEndSchema = z.object({id: recordId, taxYear}).check(oncePerYear);
export type YearEnd = z.infer<typeof yearEndSchema>;
