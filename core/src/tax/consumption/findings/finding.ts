import type {Finding} from '../../../finding';
import type {Place} from '../../../place';
import type {AnswerKey} from '../../../records/consumptionReturn';
import type {Text} from '../../../text';
import type {Assessment} from '../assessment';
import type {Comparison} from '../comparison';

/** One thing to look for in a year. It gives a finding, or anything falsy. */
export type Check = (year: Assessment & Comparison) => Finding | false | null | undefined;

const ofSeverity =
  (severity: Finding['severity']) =>
  (id: string, message: Text, fix: AnswerKey | Place = {at: 'consumptionTax'}): Finding => ({
    id: `consumptionTax:${id}`,
    severity,
    message,
    fix: typeof fix === 'string' ? {at: 'consumptionTax', step: fix} : fix,
  });

export const blocking = ofSeverity('blocking');
export const warning = ofSeverity('warning');
export const notice = ofSeverity('notice');
