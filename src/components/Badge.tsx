import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

type Props = {label: string; tone?: Tone; icon?: IconName};

export function Badge({label, tone = 'muted', icon}: Props): ReactElement {
  return (
    <View style={[styles.badge, {borderColor: usePalette()[tone]}]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Txt kind="caption" tone={tone} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: 16,
    paddingHorizontal: 8,
  },
  label: {flexShrink: 1},
});
