import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useTextSpace} from '../theme/useTextSpace';

type Props = {
  end: ReactNode;
  /** How narrow the words may get at the usual text size. */
  narrowest?: number;
  wordsStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Seven Japanese characters, or a long English word. */
const NARROWEST_WORDS = 100;

/** Fills a row with words and an `end`, such as an amount, which drops below rather than squeeze them. */
export function Beside({
  end,
  narrowest = NARROWEST_WORDS,
  wordsStyle,
  children,
}: Props): ReactElement {
  const flexBasis = useTextSpace(narrowest);
  return (
    <View style={styles.both}>
      <View style={[styles.words, {flexBasis}, wordsStyle]}>{children}</View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  both: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  words: {flexGrow: 1, flexShrink: 1, alignItems: 'flex-start'},
});
