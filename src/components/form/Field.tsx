import type {Text} from '@choba/core/text';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useText} from '../../i18n/useText';
import {useRevealed} from '../reveal';
import {Txt} from '../Txt';

export type FieldWords = {
  label: string;
  /** Keeps the label for screen readers, or as a text field's placeholder, without printing it above. */
  labelInside?: boolean;
  help?: string;
  error?: Text;
};

/** What every field takes. `form.field(name)` gives `value`, `onChange` and `error`. */
export type FieldProps<Value, Changed = Value> = FieldWords & {
  value: Value;
  onChange(value: Changed): void;
};

/** A control with its label above, and its help and error below. */
export function Field({
  label,
  labelInside,
  help,
  error,
  children,
}: FieldWords & {children: ReactNode}): ReactElement {
  const say = useText();
  const view = useRevealed(Boolean(error));
  return (
    <View ref={view} style={styles.field}>
      {!labelInside && <Txt kind="strong">{label}</Txt>}
      {children}
      {error && (
        <Txt kind="caption" tone="bad" aria-live="polite">
          {say(error)}
        </Txt>
      )}
      {help ? (
        <Txt kind="caption" tone="muted">
          {help}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 4, paddingBottom: 4}});
