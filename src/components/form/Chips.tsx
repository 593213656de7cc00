import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../theme/theme';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {Txt} from '../Txt';
import type {ChoiceProps} from './ChoiceList';
import {Field} from './Field';

type ChipProps = {
  label: string;
  onPress(): void;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
};

export function Chip({label, onPress, icon, role = 'button', chosen}: ChipProps): ReactElement {
  const styles = useStyles();
  const idle = role === 'button' ? 'link' : 'body';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={16} tone={chosen ? 'onFill' : 'link'} />}
        <Txt tone={chosen ? 'onFill' : idle} style={styles.label}>
          {label}
        </Txt>
      </View>
    </Touchable>
  );
}

/** One of several short options. Children follow the last chip: a "More" `Chip`, say. */
export function Chips<const V>({
  options,
  value,
  onChange,
  children,
  ...words
}: ChoiceProps<V> & {children?: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <Field {...words}>
      <View role="radiogroup" aria-label={words.label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  target: {maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 15,
    paddingVertical: 8,
    borderRadius: 20,
    backgroundColor: colors.field,
  },
  label: {flexShrink: 1},
  chosen: {backgroundColor: colors.blue},
}));
