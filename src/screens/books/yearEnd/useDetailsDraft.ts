import type {PartyDetails, YearEnd} from '@choba/core/records/yearEnd';
import {filledIn, type Typed, zerosBlank} from '../../../components/form/blanks';
import {type StepDraft, type StepRules, useStepDraft} from './useStepDraft';
import type {TypedWorker} from './WorkerFields';

type Plain = 'openedOn' | 'closedOn' | 'remarks';
type Values = Pick<YearEnd, Plain> & {
  parties: Typed<PartyDetails, 'keyMoneyYen' | 'renewalYen' | 'withheldYen' | 'owedYen'>[];
  staff: TypedWorker[];
};
export type DetailsDraft = StepDraft<Values>;

const RULES: StepRules<Values> = {
  step: 'details',
  answersOf: ({parties, staff, ...plain}) => ({
    ...plain,
    parties: parties.map(filledIn),
    staff: staff.map(filledIn),
  }),
};

export function useDetailsDraft(record: YearEnd): DetailsDraft {
  const {openedOn, closedOn, remarks} = record;
  return useStepDraft(RULES, {
    openedOn,
    closedOn,
    remarks,
    parties: record.parties.map(zerosBlank),
    staff: record.staff.map(zerosBlank),
  });
}
