import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Failure} from '../../../components/Failure';
import {Loading} from '../../../components/Loading';
import {Notice} from '../../../components/Notice';
import {type Loaded, useLoad} from '../../../hooks/useLoad';
import type {TemporaryFile} from '../../../store/documentFiles';
import {useDevice, useWorkspace} from '../../../store/hooks';
import type {ServerFile} from './useServerFiles';

/** The copy is removed on leaving, even one that arrives afterwards. */
function useTemporaryCopy({url, name, mime}: ServerFile): Loaded<TemporaryFile> {
  const {files, sync} = useWorkspace();
  const [copies] = useState<Promise<TemporaryFile>[]>([]);
  useEffect(
    () => () => {
      // One that cannot be removed now goes at the next launch.
      copies.splice(0).forEach(copy => copy.then(file => file.remove()).catch(() => {}));
    },
    [copies, url],
  );
  return useLoad(url, () => {
    const copy = sync().then(() => files.fetchTemporary(url, name, mime));
    copies.push(copy);
    return copy;
  });
}

/** A PDF's pages, filling the space that it is given. */
export function PdfPreview({file}: {file: ServerFile}): ReactElement {
  const {t} = useTranslation('filing');
  const {PdfView} = useDevice();
  const copy = useTemporaryCopy(file);
  const [brokenUri, setBrokenUri] = useState<string>();
  const uri = copy.value?.uri;
  if (uri && uri !== brokenUri) {
    return <PdfView key={uri} uri={uri} label={file.title} onError={() => setBrokenUri(uri)} />;
  }
  if (!uri && !copy.failure) {
    return <Loading message={t('preparing')} />;
  }
  const retry = {label: t('retry'), onPress: copy.retry};
  return (
    <View style={styles.failure}>
      {uri ? (
        <Notice tone="bad" message={t('cannotShowFile')} action={retry} />
      ) : (
        <Failure of={copy} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({failure: {padding: 10}});
