import {Button as ElementsButton} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../theme/theme';
import {Icon, type IconName} from './Icon';

type Props = {
  title: string;
  onPress(): void;
  look?: 'solid' | 'outline' | 'clear';
  icon?: IconName;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
};

export function Button({
  title,
  onPress,
  look = 'solid',
  icon,
  danger,
  busy,
  disabled,
}: Props): ReactElement {
  const colors = usePalette();
  const accent = danger ? 'bad' : 'link';
  const tone = look === 'solid' ? 'onFill' : accent;
  return (
    <ElementsButton
      title={title}
      aria-label={title}
      onPress={() => onPress()}
      type={look}
      color={danger ? colors.redFill : colors.blue}
      icon={icon && <Icon name={icon} size={20} tone={disabled ? 'muted' : tone} />}
      loading={busy}
      loadingProps={{color: colors[tone], 'aria-hidden': true}}
      disabled={disabled}
      containerStyle={styles.container}
      buttonStyle={[look === 'outline' && styles.outline, {borderColor: colors[accent]}]}
      titleStyle={{color: colors[tone]}}
    />
  );
}

/** Buttons side by side at equal widths. */
export function ButtonRow({children}: {children: ReactNode[]}): ReactElement {
  return (
    <View style={styles.row}>
      {children.map(
        (child, n) =>
          child && (
            <View key={n} style={styles.cell}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch'},
  outline: {borderWidth: 1},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10},
  cell: {flexGrow: 1, flexBasis: 120},
});
