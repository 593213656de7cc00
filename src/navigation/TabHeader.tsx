import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Notice} from '../components/Notice';
import {OfflineBanner} from '../components/Offline';
import {useAppSelector} from '../store/hooks';
import {usePalette} from '../theme/theme';
import {useAppNavigation} from './routes';
import {YearStrip} from './YearStrip';

/** What tops a tab: the year selector, then any word about syncing. */
export function TabHeader({withYear}: {withYear: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const colors = usePalette();
  const stuck = useAppSelector(
    state => state.data.outbox.filter(pending => pending.problem).length,
  );
  return (
    <View
      style={{
        paddingTop: useSafeAreaInsets().top,
        backgroundColor: withYear ? colors.card : colors.page,
      }}>
      {withYear && <YearStrip />}
      <OfflineBanner />
      {stuck > 0 && (
        <Notice
          banner
          tone="bad"
          message={t('attentionBanner', {n: stuck})}
          action={{label: t('look'), onPress: () => navigation.navigate('Sync')}}
        />
      )}
    </View>
  );
}
