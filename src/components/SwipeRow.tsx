import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {themedStyles, usePalette} from '../theme/theme';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';
import {useSwipe} from './useSwipe';

export type SwipeAction = {
  label: string;
  icon: IconName;
  fill: 'greenFill' | 'greyFill' | 'blue' | 'redFill';
  onPress(): void;
};

type Props = {
  id?: string;
  actions: readonly SwipeAction[];
  onPress(): void;
  style?: ViewStyle;
  children: ReactNode;
};

const ACTION_WIDTH = 50;

/**
 * A tappable row whose left swipe uncovers actions. In a recycling list give it the record's `id`,
 * so that an open row closes when it is reused. A `key` would rebuild its gesture each time.
 */
export function SwipeRow({id, actions, onPress, style, children}: Props): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const swipe = useSwipe(actions.length * ACTION_WIDTH, id);

  function press() {
    // With a mouse, the end of a swipe also counts as a press.
    if (!swipe.takeDrag()) {
      (swipe.uncovered ? swipe.close : onPress)();
    }
  }

  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.frame, style]}>
        {swipe.uncovered && (
          <View style={[StyleSheet.absoluteFill, styles.actions]}>
            {actions.map(action => (
              <IconButton
                key={action.label}
                icon={action.icon}
                label={action.label}
                tone="onFill"
                style={[styles.action, {backgroundColor: colors[action.fill]}]}
                onPress={() => {
                  swipe.close();
                  action.onPress();
                }}
              />
            ))}
          </View>
        )}
        <Animated.View style={[styles.row, swipe.shifted]}>
          <Touchable
            onPress={press}
            accessibilityActions={actions.map(({label}) => ({name: label, label}))}
            onAccessibilityAction={({nativeEvent}) =>
              actions.find(({label}) => label === nativeEvent.actionName)?.onPress()
            }>
            {children}
          </Touchable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {overflow: 'hidden'},
  row: {backgroundColor: colors.card},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
  action: {width: ACTION_WIDTH},
}));
