import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import {Loading} from '../components/Loading';
import type {PdfViewProps} from '../services/device';

const FIT_WIDTH = 0;
/** Enough to read the small print of an A4 form on a phone. */
const MAX_ZOOM = 6;

const loading = () => <Loading />;

export function PdfView({uri, label, onError}: PdfViewProps): ReactElement {
  return (
    <View role="document" aria-label={label} style={styles.fill}>
      <Pdf
        source={{uri}}
        fitPolicy={FIT_WIDTH}
        maxScale={MAX_ZOOM}
        trustAllCerts={false}
        renderActivityIndicator={loading}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1, backgroundColor: 'transparent'}});
