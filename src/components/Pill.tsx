import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

type Props = {label: string; icon: IconName; onPress(): void; active?: boolean};

/** A small outlined action, as in the row under the selector strip. */
export function Pill({label, icon, onPress, active}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()}>
      <View style={[styles.pill, active && styles.active]}>
        <Icon name={icon} size={16} />
        <Txt kind="caption" tone="link">
          {label}
        </Txt>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  active: {borderColor: colors.link, backgroundColor: colors.selected},
}));
