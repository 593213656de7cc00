import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../theme/theme';

type Props = {first: boolean; last: boolean; children: ReactNode};

/** One row of a card that is too long to draw whole, for a recycling list. */
export function CardSlice({first, last, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <View style={!first && styles.divided}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  slice: {
    paddingHorizontal: 15,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  first: {paddingTop: 5, borderTopWidth: 1, borderTopLeftRadius: 10, borderTopRightRadius: 10},
  last: {
    marginBottom: 10,
    paddingBottom: 5,
    borderBottomWidth: 1,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
  },
  divided: {borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline},
}));
