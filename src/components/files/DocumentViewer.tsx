import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ImageViewer from 'react-native-image-zoom-viewer';
import {useDevice} from '../../store/hooks';
import {themedStyles} from '../../theme/theme';
import {Failure} from '../Failure';
import {FullScreen} from '../FullScreen';
import {IconButton} from '../IconButton';
import {Loading} from '../Loading';
import {Notice} from '../Notice';
import {type Attachment, useDocumentFile} from './useDocumentFile';

type Props = {attachment: Attachment; onClose(): void; onRemove?(): void};

const noIndicator = () => <></>;

/** A picture that zooms, or a PDF's pages, over the whole screen. */
export function DocumentViewer({attachment, onClose, onRemove}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {PdfView} = useDevice();
  const file = useDocumentFile(attachment);
  const [broken, setBroken] = useState(false);

  function content() {
    if (!file.value) {
      return file.failure ? <Failure of={file} /> : <Loading />;
    }
    if (file.mime.startsWith('image/')) {
      return (
        <ImageViewer
          imageUrls={[{url: file.value}]}
          enableSwipeDown
          onCancel={onClose}
          saveToLocalByLongPress={false}
          renderIndicator={noIndicator}
        />
      );
    }
    return file.mime === 'application/pdf' && !broken ? (
      <PdfView uri={file.value} label={t('attachment')} onError={() => setBroken(true)} />
    ) : (
      <Notice banner message={t('cannotShowFile')} />
    );
  }

  const corner = onRemove && (
    <IconButton
      icon="delete"
      tone="onFill"
      label={t('removeAttachment')}
      onPress={onRemove}
      style={styles.remove}
    />
  );
  return (
    <FullScreen black title={t('attachment')} onClose={onClose} corner={corner}>
      {content()}
    </FullScreen>
  );
}

const useStyles = themedStyles(colors => ({
  remove: {borderRadius: 24, backgroundColor: colors.redFill},
}));
