import {clamp} from '@choba/core/money';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../theme/theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({share, label}: {share: number; label: string}): ReactElement {
  const styles = useStyles();
  const percent = clamp(Math.round(share * 100) || 0, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.hairline},
  fill: {height: 8, borderRadius: 4, backgroundColor: colors.link},
}));
