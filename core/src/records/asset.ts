import {z} from 'zod';
import {recordId} from '../validation';

export const assetSchema = z.object({id: recordId});
export type FixedAsset = z.infer<typeof assetSchema>;
