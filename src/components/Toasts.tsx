import type {ReactElement} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {themedStyles} from '../theme/theme';
import {useTextSpace} from '../theme/useTextSpace';
import {Touchable} from './Touchable';
import {Txt} from './Txt';

type ToastAction = {label: string; onPress(): void};

// A toast clears the tab bar with a screen's main button above it, which grows with its text.
const BAR_AND_MARGINS = 88;
const MAIN_BUTTON = 52;

/** A passing notice. Anything that the user must act on belongs on the screen instead. */
export function toast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({text1: message, props: {action}, visibilityTime: action ? 6000 : 2500});
}

const CONFIG: ToastConfig = {
  success: ({text1, props, isVisible}) =>
    isVisible && <Bubble message={text1} action={props?.action} />,
};

export function Toasts(): ReactElement {
  return (
    <Toast
      config={CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BAR_AND_MARGINS + useTextSpace(MAIN_BUTTON)}
    />
  );
}

function Bubble({message, action}: {message?: string; action?: ToastAction}) {
  const styles = useStyles();
  const act = () => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View role="status" style={[styles.bubble, !action && styles.passive]}>
      <Txt tone="onFill" style={styles.message}>
        {message}
      </Txt>
      {action && (
        <Touchable onPress={act}>
          <Txt kind="strong" tone="onFill" style={styles.action}>
            {action.label}
          </Txt>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 15,
    maxWidth: '92%',
    paddingHorizontal: 15,
    borderRadius: 10,
    backgroundColor: colors.greyFill,
  },
  passive: {pointerEvents: 'none'},
  message: {flexShrink: 1, paddingVertical: 10},
  action: {textDecorationLine: 'underline'},
}));
