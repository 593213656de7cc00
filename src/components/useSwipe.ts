import {useMemo, useState} from 'react';
import type {ViewStyle} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

export type Swipe = {
  gesture: PanGesture;
  shifted: AnimatedStyle<ViewStyle>;
  /** From the start of a swipe until the row is back in its place. */
  uncovered: boolean;
  close(): void;
  /** Closes it at once. */
  reset(): void;
  /** Whether the last touch was a drag. It says so once. */
  takeDrag(): boolean;
};

/** A finger that has moved less than this may yet be tapping or scrolling. */
const SLOP = 10;
/** A flick counts as if it went on for this long. */
const GLIDE_SECONDS = 0.05;
const MOTION = {duration: 150};

/**
 * Slides a row up to `width` to the left. Gesture Handler's own swipeable makes two gestures and
 * five animated views for each row, which slows a whole list.
 */
export function useSwipe(width: number): Swipe {
  const offset = useSharedValue(0);
  /** Where the row was when this touch began to drag it. */
  const dragFrom = useSharedValue<number | null>(null);
  const [uncovered, setUncovered] = useState(false);

  const controls = useMemo(() => {
    function slideTo(place: number) {
      'worklet';
      offset.set(
        withTiming(place, MOTION, arrived => {
          if (arrived && place === 0) {
            scheduleOnRN(setUncovered, false);
          }
        }),
      );
    }
    const gesture = Gesture.Pan()
      .activeOffsetX([-SLOP, SLOP])
      .onBegin(() => dragFrom.set(null))
      .onStart(() => {
        dragFrom.set(offset.get());
        scheduleOnRN(setUncovered, true);
      })
      .onUpdate(({translationX}) =>
        offset.set(clamp((dragFrom.get() ?? 0) + translationX, -width, 0)),
      )
      .onEnd(({velocityX}) =>
        slideTo(offset.get() + velocityX * GLIDE_SECONDS < -width / 2 ? -width : 0),
      );
    function takeDrag() {
      const dragged = dragFrom.get() !== null;
      dragFrom.set(null);
      return dragged;
    }
    function reset() {
      offset.set(0);
      setUncovered(false);
    }
    return {gesture, close: () => slideTo(0), reset, takeDrag};
  }, [width, offset, dragFrom]);

  const shifted = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));
  return {...controls, shifted, uncovered};
}
