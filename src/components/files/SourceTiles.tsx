import {FILE_TOO_LARGE, MAX_UPLOAD_BYTES} from '@choba/core/records/document';
import {Refusal} from '@choba/core/refusal';
import {asWritten, headed} from '@choba/core/text';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAction} from '../../hooks/useAction';
import type {FileKind, PickedFile} from '../../services/device';
import {useDevice} from '../../store/hooks';
import {themedStyles} from '../../theme/theme';
import {useTextSpace} from '../../theme/useTextSpace';
import {Failure} from '../Failure';
import {Icon} from '../Icon';
import {Notice} from '../Notice';
import {Touchable} from '../Touchable';
import {Txt} from '../Txt';

export type SourceTilesProps = {
  /** Gets at least one file, none over the size limit. A `Refusal` that it throws shows under the tiles. */
  onPicked(files: PickedFile[]): unknown;
  many?: boolean;
  /** What the File tile offers. */
  fileKinds?: readonly FileKind[];
};

const TILES = [
  {source: 'camera', icon: 'camera'},
  {source: 'gallery', icon: 'image-multiple'},
  {source: 'file', icon: 'file-document'},
] as const;

export function SourceTiles({
  onPicked,
  many = false,
  fileKinds = ['pdf', 'image'],
}: SourceTilesProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const flexBasis = useTextSpace(68);
  const {pickers} = useDevice();
  const [denied, setDenied] = useState(false);
  const sources = {
    camera: () => pickers.camera(),
    gallery: () => pickers.gallery(many),
    file: () => pickers.files(fileKinds, many),
  };
  const pick = useAction(async (source: keyof typeof sources) => {
    const files = await sources[source]();
    setDenied(files === 'denied');
    if (files === 'denied' || files.length === 0) {
      return;
    }
    const tooLarge = files.find(file => file.size > MAX_UPLOAD_BYTES);
    if (tooLarge) {
      throw new Refusal('tooLarge', headed(asWritten(tooLarge.name), FILE_TOO_LARGE));
    }
    await onPicked(files);
  });

  return (
    <>
      <View style={styles.tiles}>
        {TILES.map(({source, icon}) => (
          <Touchable
            key={source}
            disabled={pick.busy}
            onPress={() => pick.run(source)}
            style={[styles.tile, {flexBasis}]}>
            <Icon name={icon} size={32} />
            <Txt centred>{t(source)}</Txt>
          </Touchable>
        ))}
      </View>
      {denied && (
        <Notice
          tone="caution"
          message={t('cameraDenied')}
          action={{label: t('openSettings'), onPress: pickers.openSettings}}
        />
      )}
      <Failure of={pick} />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  tile: {
    flexGrow: 1,
    minHeight: 80,
    alignItems: 'center',
    gap: 4,
    borderRadius: 10,
    backgroundColor: colors.field,
  },
}));
