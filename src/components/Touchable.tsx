import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../theme/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** Anything that can be tapped: big enough for a thumb, and showing that it was pressed. */
export function Touchable({style, role = 'button', ...rest}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      style={({pressed}) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center'},
  dimmed: {opacity: 0.5},
});
