import {Children, isValidElement, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../theme/theme';

/** Rows with a hairline between each two. */
export function Rows({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, n) => (
          <View key={child.key} style={n > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  divided: {borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline},
}));
