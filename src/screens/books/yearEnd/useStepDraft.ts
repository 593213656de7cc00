import type {ClosedYear} from '@choba/core/books/closeYear';
import {type Answers, answerStep, previewStep} from '@choba/core/books/closing/answers';
import type {YearEnd, YearEndStep} from '@choba/core/records/yearEnd';
import {useDeferredValue, useMemo} from 'react';
import type {FieldValues} from 'react-hook-form';
import {type Draft, useDraft} from '../../../components/form/useDraft';
import {useAppNavigation} from '../../../navigation/routes';
import {selectBooks, selectClosedYear} from '../../../store/books';
import {useAppSelector, useToday} from '../../../store/hooks';
import {selectYearEnd, useChangeYearEnd} from '../../../store/yearEnd';

export type StepDraft<Values extends FieldValues> = Draft<Values> & {
  /** The year as it would close with what is typed, or as it stands while that is incomplete. */
  preview: ClosedYear;
};

export type StepRules<Values> = {
  step: YearEndStep;
  answersOf(values: Values): Answers;
  /** Throws where the step needs more than the record does. */
  require?(values: Values): void;
};

/**
 * A step's form. Saving replaces its answers alone, marks it done and closes it. `saveOthers` changes
 * other records, once the answers are known to be good and before the step counts as done.
 */
export function useStepDraft<Values extends FieldValues>(
  rules: StepRules<Values>,
  initial: NoInfer<Values>,
  saveOthers?: (values: Values) => Promise<void>,
): StepDraft<Values> {
  const navigation = useAppNavigation();
  const change = useChangeYearEnd();
  const books = useAppSelector(selectBooks);
  const record = useAppSelector(selectYearEnd);
  const closed = useAppSelector(selectClosedYear);
  const today = useToday();

  const draft = useDraft<Values>(initial, async values => {
    rules.require?.(values);
    const answered = (held: YearEnd) => answerStep(held, rules.step, rules.answersOf(values));
    answered(record);
    await saveOthers?.(values);
    await change(answered);
    navigation.goBack();
  });
  const typed = useDeferredValue(draft.values);
  const preview = useMemo(
    () => previewStep({books, record, today}, rules.step, rules.answersOf(typed)),
    [books, record, today, rules, typed],
  );
  return {...draft, preview: preview ?? closed};
}
