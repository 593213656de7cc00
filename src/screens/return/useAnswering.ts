import type {ReturnChoices} from '@choba/core/records/taxReturn';
import type {Refusal} from '@choba/core/refusal';
import type {Answers} from '@choba/core/return/inputs/answers';
import {useMemo, useState} from 'react';
import {asRefusal} from '../../services/failures';
import {type ReturnChange, useChangeReturn} from '../../store/taxReturn';

/** Each call says whether it was stored. Show the rest with `<Failure of={answering} />`. */
export type Answering = {
  answer(answers: Answers): Promise<boolean>;
  choose(choices: Partial<ReturnChoices>): Promise<boolean>;
  failure: Refusal | null;
  retry(): void;
};

/** Saves each tap at once. Unlike `useAction`, it takes a second tap while the first is being stored. */
export function useAnswering(): Answering {
  const changeReturn = useChangeReturn();
  const [failed, setFailed] = useState<{failure: Refusal; retry(): void} | null>(null);
  const actions = useMemo(() => {
    async function save(change: ReturnChange): Promise<boolean> {
      try {
        await changeReturn(change);
        setFailed(null);
        return true;
      } catch (error) {
        setFailed({failure: asRefusal(error), retry: () => save(change)});
        return false;
      }
    }
    return {
      answer: (answers: Answers) => save(record => ({answers: {...record.answers, ...answers}})),
      choose: (choices: Partial<ReturnChoices>) =>
        save(record => ({choices: {...record.choices, ...choices}})),
    };
  }, [changeReturn]);
  return {...actions, failure: failed?.failure ?? null, retry: () => failed?.retry()};
}
