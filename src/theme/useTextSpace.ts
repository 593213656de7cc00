import {useWindowDimensions} from 'react-native';

/** Past this, everything that can wrap has a line to itself, and more room would overflow it. */
const MOST_GROWTH = 2;

/** The room that text needs at the phone's text size, given what it needs at the usual size. */
export function useTextSpace(points: number): number {
  return points * Math.min(useWindowDimensions().fontScale, MOST_GROWTH);
}
