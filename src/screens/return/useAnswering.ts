import type {ReturnChoices} from '@choba/core/records/taxReturn';
import type {Answers} from '@choba/core/return/inputs/answers';
import {useMemo} from 'react';
import {type Unsaved, useEachSave} from '../../hooks/useEachSave';
import {useChangeReturn} from '../../store/taxReturn';

/** Each call says whether it was stored. Show the rest with `<Failure of={answering} />`. */
export type Answering = Unsaved & {
  answer(answers: Answers): Promise<boolean>;
  choose(choices: Partial<ReturnChoices>): Promise<boolean>;
};

export function useAnswering(): Answering {
  const {save, ...unsaved} = useEachSave(useChangeReturn());
  const actions = useMemo(
    () => ({
      answer: (answers: Answers) => save(record => ({answers: {...record.answers, ...answers}})),
      choose: (choices: Partial<ReturnChoices>) =>
        save(record => ({choices: {...record.choices, ...choices}})),
    }),
    [save],
  );
  return {...actions, ...unsaved};
}
