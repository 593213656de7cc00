import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../Button';
import {Field, type FieldProps} from './Field';
import {IconButton} from '../IconButton';
import {Txt} from '../Txt';
import {themedStyles} from '../../theme/theme';

type Props<T> = FieldProps<T[]> & {
  blank: NoInfer<T>;
  most: number;
  addLabel: string;
  children(index: number): ReactNode;
};

/** A few groups of the same fields, which can be added and removed. */
export function Repeated<T>(props: Props<T>): ReactElement {
  const {label, error, value, onChange, blank, most, addLabel, children} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Field label={label} labelInside error={error}>
      {value.map((_, n) => (
        <View key={n} role="group" aria-label={`${label} ${n + 1}`} style={styles.group}>
          <View style={styles.heading}>
            <Txt kind="strong" tone="muted">{`${label} ${n + 1}`}</Txt>
            <IconButton
              icon="close"
              tone="muted"
              label={t('remove')}
              onPress={() => onChange(value.filter((__, other) => other !== n))}
            />
          </View>
          {children(n)}
        </View>
      ))}
      {value.length < most && (
        <Button
          look="clear"
          icon="plus"
          title={addLabel}
          onPress={() => onChange([...value, blank])}
        />
      )}
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  group: {
    gap: 4,
    paddingHorizontal: 10,
    paddingBottom: 8,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.hairline,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -10,
  },
}));
