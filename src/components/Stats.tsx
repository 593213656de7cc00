import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/palette';
import {Txt, type TxtProps} from './Txt';

export type Stat = {label: string; value: string; tone?: Tone};

/** Two or three figures side by side. They wrap rather than shrink when amounts are long. */
export function Stats({
  stats,
  kind = 'title',
}: {
  stats: readonly Stat[];
  kind?: TxtProps['kind'];
}): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({label, value, tone}) => (
        <View key={label} role="group" aria-label={label} style={styles.stat}>
          <Txt kind="caption" tone="muted" centred>
            {label}
          </Txt>
          <Txt kind={kind} tone={tone} centred>
            {value}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  stat: {flexGrow: 1, minWidth: '28%'},
});
