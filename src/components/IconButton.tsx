import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../theme/palette';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type Props = TouchableProps & {icon: IconName; label: string; tone?: Tone};

export function IconButton({icon, label, tone, style, ...rest}: Props): ReactElement {
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
