import {z} from 'zod';
import type {DeductionItem} from '../records/deductionItem';
import type {WithholdingSlip} from '../records/slip';
import type {Text} from '../text';
import {taxYear} from '../validation';

/** The type of a stored document that is an issuer's XML, which filing attaches as it is. */
export const CERTIFICATE_MIME = 'application/xml';

/** Sent beside the file in `POST /certificates`: the open year, which rows with no date are given. */
export const certificateUploadSchema = z.object({taxYear});

/** Another way that the law allows of claiming one proposed item. */
export type Alternative = {insteadOf: string; label: Text; items: DeductionItem[]};

/**
 * What was found in one or more files, of whatever year. Each record is whole, with a new id and
 * the id of its stored document, but is not saved until the user confirms it on the phone.
 */
export type Proposals = {
  items: DeductionItem[];
  slips: WithholdingSlip[];
  alternatives: Alternative[];
  /** What was left out or should be checked. */
  notes: Text[];
};
