import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Failure} from '../../../components/Failure';
import {Loading} from '../../../components/Loading';
import {Notice} from '../../../components/Notice';
import type {Loaded} from '../../../hooks/useLoad';
import type {TemporaryFile} from '../../../store/documentFiles';
import {useDevice} from '../../../store/hooks';

type Props = {title: string; copy: Loaded<TemporaryFile>};

/** A PDF's pages, filling the space that it is given. */
export function PdfPreview({title, copy}: Props): ReactElement {
  const {t} = useTranslation('filing');
  const {PdfView} = useDevice();
  const [brokenUri, setBrokenUri] = useState<string>();
  const uri = copy.value?.uri;
  if (uri && uri !== brokenUri) {
    return <PdfView key={uri} uri={uri} label={title} onError={() => setBrokenUri(uri)} />;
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
