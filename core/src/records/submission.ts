import {z} from 'zod';
import {recordId} from '../validation';

export const submissionSchema = z.object({id: recordId});
export type Submission = z.infer<typeof submissionSchema>;
