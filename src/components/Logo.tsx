import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {usePalette} from '../theme/theme';

/** An abacus, as kept at the 帳場, the counting desk of a merchant's house. */
export function Logo({size}: {size: number}): ReactElement {
  const {blue, onFill} = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={blue} />
      <Rect
        x={18}
        y={21}
        width={60}
        height={54}
        rx={6}
        stroke={onFill}
        strokeWidth={4}
        fill="none"
      />
      <Path d="M18 40h60" stroke={onFill} strokeWidth={3} />
      <Path d="M32 21v54M48 21v54M64 21v54" stroke={onFill} strokeWidth={1.5} />
      <Path d={BEADS} fill={onFill} />
    </Svg>
  );
}

const BEADS = ['32 28', '48 34', '64 28', '32 46', '32 68', '48 46', '48 55', '64 59', '64 68']
  .map(centre => `M${centre}m-7 0l5-4h4l5 4-5 4h-4z`)
  .join('');
