import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {themedStyles} from '../../../theme/theme';

/** Highlights a field while its reading is in doubt. Nothing moves when the highlight goes. */
export function Doubtful({when, children}: {when: boolean; children: ReactNode}): ReactElement {
  const {t} = useTranslation('scan');
  const styles = useStyles();
  return (
    <View
      collapsable={false}
      role={when ? 'group' : undefined}
      aria-label={when ? t('check') : undefined}
      style={[styles.frame, when && styles.tinted]}>
      {children}
      {when && (
        <View style={styles.corner}>
          <Badge label={t('check')} tone="caution" icon="eye-outline" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    marginHorizontal: -8,
    marginVertical: -3,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 8,
  },
  tinted: {backgroundColor: colors.notice},
  corner: {position: 'absolute', top: 6, right: 8},
}));
