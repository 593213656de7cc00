import type {IsoDate} from '@choba/core/dates';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {useAppNavigation} from '../../navigation/routes';
import {themedStyles} from '../../theme/theme';

/** Scan and Add entry. `date` is the day that is chosen in the calendar. */
export const AddButtons = memo(function ScanAndAdd({date}: {date?: IsoDate}) {
  const {t} = useTranslation('journal');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton
        icon="camera-outline"
        label={t('scan')}
        onPress={() => navigation.navigate('Scan')}
      />
      <IconButton
        icon="plus"
        tone="onFill"
        label={t('addEntry')}
        style={styles.add}
        onPress={() => navigation.navigate('Entry', {date})}
      />
    </>
  );
});

const useStyles = themedStyles(colors => ({add: {borderRadius: 24, backgroundColor: colors.blue}}));
