import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

type Props = {
  label?: string;
  /** Pills that don't fit scroll sideways instead of taking a second line. */
  oneLine?: boolean;
  children: ReactNode;
};

/** Pills at the right, tucked into the gaps around them since each is taller than it looks. */
export function PillRow({label, oneLine, children}: Props): ReactElement {
  return (
    <View role={label ? 'group' : undefined} aria-label={label} style={styles.tucked}>
      {oneLine ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.row}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.row, styles.wrapping]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tucked: {marginHorizontal: -10, marginVertical: -8},
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    columnGap: 4,
    paddingHorizontal: 10,
  },
  wrapping: {flexWrap: 'wrap'},
});
