import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {useUnsent} from '../../store/hooks';
import {themedStyles} from '../../theme/theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {Txt} from '../Txt';
import {DocumentViewer} from './DocumentViewer';
import {type Attachment, useDocumentFile} from './useDocumentFile';

export const TILE_SIZE = 80;

type Props = {attachment: Attachment; size?: number; onRemove?(): void};

/** A thumbnail that opens the viewer. It is edged in orange until the server has the file. */
export function DocumentTile({attachment, size = TILE_SIZE, onRemove}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [viewing, setViewing] = useState(false);
  const {value: uri, mime} = useDocumentFile(attachment);
  const unsent = useUnsent('documents', typeof attachment === 'string' ? attachment : '');
  return (
    <>
      <Touchable
        aria-label={t('attachment')}
        onPress={() => setViewing(true)}
        style={[styles.tile, {width: size, height: size}, unsent && styles.unsent]}>
        <Icon
          name={mime === 'application/pdf' ? 'file-pdf-box' : 'file-document-outline'}
          size={32}
        />
        {uri && mime.startsWith('image/') ? (
          <Image aria-hidden source={{uri}} style={StyleSheet.absoluteFill} />
        ) : null}
        {unsent && (
          <Txt kind="caption" centred allowFontScaling={false} style={styles.tag}>
            {t('notSynced')}
          </Txt>
        )}
      </Touchable>
      {viewing && (
        <DocumentViewer
          attachment={attachment}
          onClose={() => setViewing(false)}
          onRemove={onRemove}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    maxWidth: '100%',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
  unsent: {borderWidth: 2, borderColor: colors.orange},
  tag: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    color: colors.onOrange,
    backgroundColor: colors.orange,
  },
}));
