import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** Pills at the right, tucked into the gaps around them since each is taller than it looks. */
export function PillRow({label, children}: {label?: string; children: ReactNode}): ReactElement {
  return (
    <View role={label ? 'group' : undefined} aria-label={label} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 4,
    marginVertical: -8,
  },
});
