import {useState} from 'react';

type Typing = {value: string; onChange(typed: string): void; onBlur(): void};

/**
 * Binds a text input to a value that is not text. What was typed stays as it is until the field is
 * left, since rewriting it would move the caret and break Japanese input in mid-composition.
 */
export function useTypedValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
  read: (typed: string) => Value,
  /** Null for a value that could not be read, whose text then stays for the user to correct. */
  print: (value: Value) => string | null,
): Typing {
  const [typed, setTyped] = useState<string | null>(null);
  return {
    value: typed !== null && Object.is(read(typed), value) ? typed : (print(value) ?? ''),
    onChange(next) {
      setTyped(next);
      onChange(read(next));
    },
    onBlur: () => print(value) !== null && setTyped(null),
  };
}
