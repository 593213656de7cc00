import {type ReactElement, type ReactNode, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {themedStyles, usePalette} from '../theme/theme';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

export type SwipeAction = {
  label: string;
  icon: IconName;
  fill: 'greenFill' | 'greyFill' | 'blue' | 'redFill';
  onPress(): void;
};

type Props = {id?: string; actions: readonly SwipeAction[]; onPress(): void; children: ReactNode};

const ACTION_WIDTH = 50;

/**
 * A tappable row whose left swipe uncovers actions. In a recycling list give it the record's `id`,
 * so that an open row closes when it is reused. A `key` would rebuild its gestures each time.
 */
export function SwipeRow({id, actions, onPress, children}: Props): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState<{id?: string} | null>(null);
  const uncovered = swiped !== null && swiped.id === id;

  useEffect(() => {
    if (swiped && !uncovered) {
      swipeable.current?.close();
    }
  }, [swiped, uncovered]);

  const renderActions = () => (
    <View style={[styles.actions, {width: actions.length * ACTION_WIDTH}]}>
      {uncovered &&
        actions.map(action => (
          <IconButton
            key={action.label}
            icon={action.icon}
            label={action.label}
            tone="onFill"
            style={[styles.action, {backgroundColor: colors[action.fill]}]}
            onPress={() => {
              swipeable.current?.close();
              action.onPress();
            }}
          />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwiped({id})}
      onSwipeableClose={() => setSwiped(null)}
      childrenContainerStyle={styles.row}>
      <Touchable
        // With a mouse, the end of a swipe also counts as a press.
        onPress={() => !uncovered && onPress()}
        accessibilityActions={actions.map(({label}) => ({name: label, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          actions.find(({label}) => label === nativeEvent.actionName)?.onPress()
        }>
        {children}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {backgroundColor: colors.card},
  actions: {flexDirection: 'row'},
  action: {width: ACTION_WIDTH},
}));
