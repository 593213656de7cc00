import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PickedFile} from '../../services/device';
import {themedStyles} from '../../theme/theme';
import {Field, type FieldProps} from '../form/Field';
import {IconButton} from '../IconButton';
import {DocumentTile, TILE_SIZE} from './DocumentTile';
import {SourceSheet} from './SourceSheet';

/** A form's one document: a stored one's id, or a picked file to pass to `stageDocument` on saving. */
export function AttachmentField({
  value,
  onChange,
  ...words
}: FieldProps<string | PickedFile | null>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  return (
    <Field {...words}>
      {value ? (
        <DocumentTile attachment={value} onRemove={() => onChange(null)} />
      ) : (
        <IconButton
          icon="camera-plus-outline"
          label={t('attach')}
          onPress={() => setChoosing(true)}
          style={styles.add}
        />
      )}
      <SourceSheet
        open={choosing}
        title={t('attach')}
        onClose={() => setChoosing(false)}
        onPicked={([file]) => onChange(file ?? null)}
      />
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  add: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.link,
  },
}));
