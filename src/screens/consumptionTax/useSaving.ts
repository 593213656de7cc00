import {
  type AnswerKey,
  blankConsumptionReturn,
  type ConsumptionAnswers,
  type ConsumptionReturn,
  type Method,
} from '@choba/core/records/consumptionReturn';
import {yearId} from '@choba/core/records/profile';
import {type Unsaved, useEachSave} from '../../hooks/useEachSave';
import {useProfile, useWorkspace} from '../../store/hooks';

/** Show what could not be stored with `<Failure of={saving} />`. */
export type Saving = Unsaved & {
  /** Undefined leaves the question unanswered. */
  answer(key: AnswerKey, value: ConsumptionAnswers[AnswerKey]): void;
  /** Null follows the recommendation. */
  choose(method: Method | null): void;
};

type Change = (record: ConsumptionReturn) => ConsumptionReturn;

export function useSaving(): Saving {
  const workspace = useWorkspace();
  const {taxYear} = useProfile();
  const {save, ...unsaved} = useEachSave((change: Change) =>
    workspace.update('consumptionReturns', yearId(taxYear), held =>
      change(held ?? blankConsumptionReturn(taxYear)),
    ),
  );
  return {
    answer: (key, value) =>
      save(record => ({...record, answers: {...record.answers, [key]: value}})),
    choose: method => save(record => ({...record, method})),
    ...unsaved,
  };
}
