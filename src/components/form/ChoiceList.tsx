import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Field, type FieldProps} from './Field';
import {type Option, OptionRow} from './OptionRow';

/** What the fields that choose one of several take. Null or undefined is "not yet chosen". */
export type ChoiceProps<V> = FieldProps<NoInfer<V> | null | undefined, NoInfer<V>> & {
  options: readonly Option<V>[];
};

/** A few options that each need a sentence, one under another. */
export function ChoiceList<const V>({
  options,
  value,
  onChange,
  ...words
}: ChoiceProps<V>): ReactElement {
  return (
    <Field {...words}>
      <View role="radiogroup" aria-label={words.label}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            option={option}
            chosen={option.value === value}
            onChoose={onChange}
          />
        ))}
      </View>
    </Field>
  );
}
