import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../theme/theme';
import {Badge} from '../Badge';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';
import {Txt} from '../Txt';

export type Option<V> = {
  value: V;
  label: string;
  hint?: string;
  icon?: IconName;
  badge?: string;
  /** More words that a search should find it by. */
  keywords?: string;
};

type Props<V> = {
  option: Option<V>;
  chosen: boolean;
  onChoose(value: V): void;
  role?: 'radio' | 'checkbox';
};

const MARKS = {
  radio: ['radiobox-blank', 'check-circle'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
} as const;

export function OptionRow<V>({option, chosen, onChoose, role = 'radio'}: Props<V>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      onPress={() => onChoose(option.value)}
      style={[styles.row, chosen && styles.chosen]}>
      {option.icon && <Icon name={option.icon} />}
      <View style={styles.words}>
        <View style={styles.name}>
          <Txt kind="strong" style={styles.label}>
            {option.label}
          </Txt>
          {option.badge ? <Badge label={option.badge} tone="good" /> : null}
        </View>
        {option.hint ? (
          <Txt kind="caption" tone="muted">
            {option.hint}
          </Txt>
        ) : null}
      </View>
      <Icon name={MARKS[role][chosen ? 1 : 0]} tone={chosen ? 'link' : 'muted'} />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
  },
  chosen: {backgroundColor: colors.selected},
  words: {flex: 1},
  name: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  label: {flexShrink: 1},
}));
