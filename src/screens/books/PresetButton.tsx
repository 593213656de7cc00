import type {Preset} from '@choba/core/books/entryForm/presets';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useAppNavigation} from '../../navigation/routes';
import {useProfile} from '../../store/hooks';

export function PresetButton({preset}: {preset: Preset}): ReactElement {
  const {t} = useTranslation('books');
  const navigation = useAppNavigation();
  return (
    <Button
      look="outline"
      icon="plus"
      title={t(`add_${preset}`)}
      disabled={useProfile().locked}
      onPress={() => navigation.navigate('PresetEntry', {preset})}
    />
  );
}
