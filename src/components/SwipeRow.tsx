import {
  createContext,
  memo,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {themedStyles, usePalette} from '../theme/theme';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';
import {type Swipe, useSwipe} from './useSwipe';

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

/** Takes a row's content past its frame, so that a reused row does not set up its gesture again. */
const Content = createContext<Props | null>(null);

/**
 * A tappable row whose left swipe uncovers actions. In a recycling list give it the record's `id`,
 * so that an open row closes when it is reused. A `key` would rebuild its gesture each time.
 */
export function SwipeRow(props: Props): ReactElement {
  return (
    <Content value={props}>
      <Frame width={props.actions.length * ACTION_WIDTH} style={props.style} />
    </Content>
  );
}

const Frame = memo(function SwipeFrame({width, style}: {width: number; style?: ViewStyle}) {
  const styles = useStyles();
  const swipe = useSwipe(width);
  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.frame, style]}>
        {swipe.uncovered && <Actions swipe={swipe} />}
        <Animated.View style={[styles.row, swipe.shifted]}>
          <Face swipe={swipe} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

function Actions({swipe: {close, reset}}: {swipe: Swipe}) {
  const {id, actions} = use(Content)!;
  const styles = useStyles();
  const colors = usePalette();
  const [openedFor] = useState(id);
  useLayoutEffect(() => {
    if (id !== openedFor) {
      reset();
    }
  }, [id, openedFor, reset]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.actions]}>
      {actions.map(action => (
        <IconButton
          key={action.label}
          icon={action.icon}
          label={action.label}
          tone="onFill"
          style={[styles.action, {backgroundColor: colors[action.fill]}]}
          onPress={() => {
            close();
            action.onPress();
          }}
        />
      ))}
    </View>
  );
}

function Face({swipe}: {swipe: Swipe}) {
  const {actions, onPress, children} = use(Content)!;

  function press() {
    // With a mouse, the end of a swipe also counts as a press.
    if (!swipe.takeDrag()) {
      (swipe.uncovered ? swipe.close : onPress)();
    }
  }

  return (
    <Touchable
      onPress={press}
      accessibilityActions={actions.map(({label}) => ({name: label, label}))}
      onAccessibilityAction={({nativeEvent}) =>
        actions.find(({label}) => label === nativeEvent.actionName)?.onPress()
      }>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {overflow: 'hidden'},
  row: {backgroundColor: colors.card},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
  action: {width: ACTION_WIDTH},
}));
