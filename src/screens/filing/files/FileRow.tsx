import {PDF_MIME} from '@choba/core/api/filing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Beside} from '../../../components/Beside';
import {Failure} from '../../../components/Failure';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {useAppNavigation} from '../../../navigation/routes';
import {useOnline} from '../../../store/hooks';
import {useHandOver} from './useHandOver';
import type {ServerFile} from './useServerFiles';

/** A file with its share and save buttons. One that can be shown opens on a tap. */
export function FileRow({file}: {file: ServerFile}): ReactElement {
  const {t} = useTranslation('filing');
  const navigation = useAppNavigation();
  const handOver = useHandOver(file);
  const online = useOnline();
  const disabled = !online || handOver.busy;
  const {title, about, mime, noticeUrl} = file;
  const opens = mime === PDF_MIME || noticeUrl;
  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        icon="share-variant-outline"
        label={t('shareFile', {title})}
        disabled={disabled}
        onPress={() => handOver.run('share')}
      />
      <IconButton
        icon="tray-arrow-down"
        label={t('saveFile', {title})}
        disabled={disabled}
        onPress={() => handOver.run('save')}
      />
    </View>
  );
  return (
    <View>
      <View style={styles.row}>
        <Beside end={buttons} narrowest={170}>
          <Touchable
            style={styles.name}
            disabled={!online}
            onPress={() => (opens ? navigation.navigate('File', {file}) : handOver.run('save'))}>
            <Row
              strong
              icon={opens ? 'file-eye-outline' : 'file-code-outline'}
              title={title}
              subtitle={handOver.busy ? t('preparing') : about}
            />
          </Touchable>
        </Beside>
      </View>
      <Failure of={handOver} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  name: {alignSelf: 'stretch'},
  buttons: {flexDirection: 'row', marginLeft: -10, marginRight: -12},
});
