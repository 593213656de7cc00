import {groupDigits, parseYen} from '@choba/core/money';
import type {ReactElement} from 'react';
import type {FieldProps} from './Field';
import {TextField, type TextFieldExtras} from './TextField';
import {useTypedValue} from './useTypedValue';

/** Null is an empty field, and NaN is text that is not a whole number; the schemas refuse both. */
type Props = FieldProps<number | null> & Omit<TextFieldExtras, 'onBlur'>;

const read = (typed: string) => (typed.trim() === '' ? null : (parseYen(typed) ?? NaN));
const readNumber = (typed: string) => read(typed.replace(/[%％]\s*$/, ''));
const printing = (digits: (value: number) => string) => (value: number | null) =>
  Number.isNaN(value) ? null : value === null ? '' : digits(value);

export function AmountField({value, onChange, ...rest}: Props): ReactElement {
  const typing = useTypedValue(value, onChange, read, printing(groupDigits));
  return <TextField icon="currency-jpy" inputMode="numeric" {...rest} {...typing} />;
}

/** A whole number that is not money: years, months, a percentage. */
export function NumberField({value, onChange, ...rest}: Props): ReactElement {
  const typing = useTypedValue(value, onChange, readNumber, printing(String));
  return <TextField inputMode="numeric" {...rest} {...typing} />;
}
