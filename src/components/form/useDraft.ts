import type {Refusal} from '@choba/core/refusal';
import type {Text} from '@choba/core/text';
import isEqual from 'fast-deep-equal/es6';
import {useLayoutEffect, useState} from 'react';
import {
  createFormControl,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  get,
} from 'react-hook-form';
import {type Action, useAction} from '../../hooks/useAction';

export type Draft<Values extends FieldValues> = Action<[]> & {
  values: Values;
  changed: boolean;
  set<Name extends FieldPath<Values>>(name: Name, value: FieldPathValue<Values, Name>): void;
  /** Props for any field. `errorPath` is where the schema reports it, if not under its own name. */
  field<Name extends FieldPath<Values>>(
    name: Name,
    errorPath?: string,
  ): {
    value: FieldPathValue<Values, Name>;
    onChange(value: FieldPathValue<Values, Name>): void;
    error?: Text;
  };
};

/** Most saves take less than this, and drawing the form again for a spinner would only delay them. */
const UNNOTICED_MS = 150;

/**
 * A form's state. `run` submits it. The rules are the core's schemas, so `submit` need only save:
 * the field errors of a `Refusal` that it throws, from this device or the server, show by their fields.
 */
export function useDraft<Values extends FieldValues>(
  initial: Values,
  submit: (values: Values) => Promise<unknown>,
): Draft<Values> {
  const [first] = useState(initial);
  // Not `useForm`, which draws each form a second time as it opens.
  const [{subscribe, getValues, setValue}] = useState(() =>
    createFormControl<Values>({defaultValues: first as DefaultValues<Values>}),
  );
  const [values, setValues] = useState(first);
  useLayoutEffect(
    () => subscribe({formState: {values: true}, callback: state => setValues(state.values)}),
    [subscribe],
  );
  const action = useAction(() => submit(getValues()), UNNOTICED_MS);
  /** The fields edited since `failure`, whose errors are out of date. */
  const [edited, setEdited] = useState<{failure: Refusal | null; names: string[]}>({
    failure: null,
    names: [],
  });
  const editedNames = edited.failure === action.failure ? edited.names : [];

  const set: Draft<Values>['set'] = (name, value) => {
    setValue(name, value);
    if (action.failure) {
      setEdited({failure: action.failure, names: [...editedNames, name]});
    }
  };
  return {
    ...action,
    failure: editedNames.length > 0 ? null : action.failure,
    values,
    changed: !isEqual(values, first),
    set,
    field: (name, errorPath = name) => ({
      value: get(values, name),
      onChange: value => set(name, value),
      error: editedNames.includes(name) ? undefined : action.failure?.fields[errorPath],
    }),
  };
}
