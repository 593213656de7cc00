import {
  type AnswerKey,
  blankConsumptionReturn,
  type ConsumptionAnswers,
  type ConsumptionReturn,
  type Method,
} from '@choba/core/records/consumptionReturn';
import {yearId} from '@choba/core/records/profile';
import type {Refusal} from '@choba/core/refusal';
import {useState} from 'react';
import {asRefusal} from '../../services/failures';
import {useProfile, useWorkspace} from '../../store/hooks';

/** Show what could not be stored with `<Failure of={saving} />`. */
export type Saving = {
  /** Undefined leaves the question unanswered. */
  answer(key: AnswerKey, value: ConsumptionAnswers[AnswerKey]): void;
  /** Null follows the recommendation. */
  choose(method: Method | null): void;
  failure: Refusal | null;
  retry(): void;
};

type Change = (record: ConsumptionReturn) => ConsumptionReturn;

/** Saves each tap and key at once. `useAction` would drop one that came while another was stored. */
export function useSaving(): Saving {
  const workspace = useWorkspace();
  const {taxYear} = useProfile();
  const [failed, setFailed] = useState<{failure: Refusal; change: Change} | null>(null);
  const save = (change: Change) =>
    workspace
      .update('consumptionReturns', yearId(taxYear), held =>
        change(held ?? blankConsumptionReturn(taxYear)),
      )
      .then(
        () => setFailed(null),
        error => setFailed({failure: asRefusal(error), change}),
      );
  return {
    answer: (key, value) =>
      save(record => ({...record, answers: {...record.answers, [key]: value}})),
    choose: method => save(record => ({...record, method})),
    failure: failed?.failure ?? null,
    retry: () => failed && save(failed.change),
  };
}
