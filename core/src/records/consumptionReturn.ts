import {z} from 'zod';
import {recordId, taxYear} from '../validation';
import {oncePerYear} from './profile';

export const consumptionReturnSchema = z.object({id: recordId, taxYear}).check(oncePerYear);
export type ConsumptionReturn = z.infer<typeof consumptionReturnSchema>;
