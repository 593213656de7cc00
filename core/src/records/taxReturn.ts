import {z} from 'zod';
import {recordId, taxYear} from '../validation';
import {oncePerYear} from './profile';

export const taxReturnSchema = z.object({id: recordId, taxYear}).check(oncePerYear);
export type TaxReturn = z.infer<typeof taxReturnSchema>;
