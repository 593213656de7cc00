import type {ReactElement, ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {themedStyles} from '../../theme/theme';
import {useDocumentFile} from '../files/useDocumentFile';
import {Icon} from '../Icon';

type Props = {documentId: string; size: number; children?: ReactNode};

/** A document's picture where it is no button of its own. Children lie over it. */
export function Thumbnail({documentId, size, children}: Props): ReactElement {
  const styles = useStyles();
  const {value: uri, mime} = useDocumentFile(documentId);
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      <Icon
        name={mime === 'application/pdf' ? 'file-pdf-box' : 'receipt-text-outline'}
        size={size / 2}
      />
      {uri && mime.startsWith('image/') ? (
        <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
}));
