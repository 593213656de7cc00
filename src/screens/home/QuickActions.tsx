import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {Txt} from '../../components/Txt';
import {useAppNavigation} from '../../navigation/routes';
import {themedStyles} from '../../theme/theme';
import {useTextSpace} from '../../theme/useTextSpace';

/** Four Japanese characters, or the longest English word. */
const NARROWEST_TILE = 68;

const ACTIONS = [
  {screen: 'Entry', label: 'addEntry', icon: 'plus-circle-outline', tone: 'onFill'},
  {screen: 'Scan', label: 'scan', icon: 'camera-outline', tone: 'link'},
  {screen: 'Accounts', label: 'linkAccount', icon: 'bank-outline', tone: 'link'},
] as const;

/** The three ways to get something into the books. */
export const QuickActions = memo(function Tiles() {
  const {t} = useTranslation('journal');
  const navigation = useAppNavigation();
  const styles = useStyles();
  const flexBasis = useTextSpace(NARROWEST_TILE);
  return (
    <View style={styles.row}>
      {ACTIONS.map(({screen, label, icon, tone}) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, {flexBasis}, tone === 'onFill' && styles.filled]}>
          <Icon name={icon} tone={tone} />
          <Txt kind="strong" tone={tone} centred>
            {t(label)}
          </Txt>
        </Touchable>
      ))}
    </View>
  );
});

export function NoRecords(): ReactElement {
  const {t} = useTranslation('journal');
  return (
    <EmptyState icon="chart-bar" title={t('emptyTitle')} message={t('emptyMessage')}>
      <QuickActions />
    </EmptyState>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: 4,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  filled: {borderColor: colors.blue, backgroundColor: colors.blue},
}));
