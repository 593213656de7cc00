import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTextSpace} from '../../theme/useTextSpace';
import {DocumentTile} from '../files/DocumentTile';

type Props = {documentId: string; children: ReactNode};

/** A paper's picture with words about it, which drop below rather than be squeezed. */
export function BesidePaper({documentId, children}: Props): ReactElement {
  const flexBasis = useTextSpace(150);
  return (
    <View style={styles.both}>
      <DocumentTile attachment={documentId} size={104} />
      <View style={[styles.words, {flexBasis}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  both: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  words: {flexGrow: 1, flexShrink: 1, gap: 2},
});
