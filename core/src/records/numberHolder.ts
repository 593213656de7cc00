import {z} from 'zod';
import {recordId} from '../validation';

/** All that a device keeps of a stored My Number: whose it is. */
export const numberHolderSchema = z.object({id: recordId});
