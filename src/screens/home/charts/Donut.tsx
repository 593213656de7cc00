import {sumBy} from '@choba/core/money';
import type {ReactElement, ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../../../theme/theme';

const SIZE = 200;
const GAP = 2;
const OUTER = SIZE / 2 - GAP;
const INNER = OUTER * 0.57;

/** `share` runs from 0 to 1. */
type Slice = {share: number; color: string};

type Props<S> = {slices: readonly S[]; label: string; onPress(slice: S): void; children: ReactNode};

/** `turn` runs clockwise from the top, from 0 to 1. */
function pointAt(radius: number, turn: number): string {
  const angle = 2 * Math.PI * turn;
  const [x, y] = [Math.sin(angle), -Math.cos(angle)].map(unit => SIZE / 2 + radius * unit);
  return `${x} ${y}`;
}

/** Each edge is drawn in two halves, since one SVG arc cannot close a circle. */
function outlineOf(from: number, to: number): string {
  const half = (from + to) / 2;
  const arc = (radius: number, clockwise: 0 | 1, turn: number) =>
    `A ${radius} ${radius} 0 0 ${clockwise} ${pointAt(radius, turn)}`;
  const outer = `M ${pointAt(OUTER, from)} ${arc(OUTER, 1, half)} ${arc(OUTER, 1, to)}`;
  return `${outer} L ${pointAt(INNER, to)} ${arc(INNER, 0, half)} ${arc(INNER, 0, from)} Z`;
}

// In a browser a shape's `onPress` leaks responder props into the DOM, and only null turns it off.
const pressing = (onPress: () => void): object =>
  Platform.OS === 'web' ? {onClick: onPress, onPress: null} : {onPress};

/** The children sit in the hole. */
export function Donut<S extends Slice>({slices, label, onPress, children}: Props<S>): ReactElement {
  const colors = usePalette();
  return (
    <View style={styles.donut}>
      <View accessible role="img" aria-label={label}>
        <Svg width={SIZE} height={SIZE}>
          {slices.map((slice, n) => {
            const {share, color} = slice;
            const from = sumBy(slices.slice(0, n), earlier => earlier.share);
            return (
              <Path
                key={color}
                d={outlineOf(from, from + share)}
                fill={color}
                stroke={colors.card}
                strokeWidth={slices.length > 1 ? GAP : 0}
                {...pressing(() => onPress(slice))}
              />
            );
          })}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.hole]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: {alignSelf: 'center'},
  hole: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});
