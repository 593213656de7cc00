import type {ReactElement} from 'react';
import {Field, type FieldProps} from './Field';
import {OptionRow} from './OptionRow';

export function CheckField({
  label,
  help,
  error,
  value,
  onChange,
}: FieldProps<boolean>): ReactElement {
  return (
    <Field label={label} labelInside error={error}>
      <OptionRow
        role="checkbox"
        option={{value: !value, label, hint: help}}
        chosen={value}
        onChoose={onChange}
      />
    </Field>
  );
}
