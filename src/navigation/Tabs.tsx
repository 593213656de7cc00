import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {DeductionsScreen} from '../screens/deductions/DeductionsScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {JournalScreen} from '../screens/journal/JournalScreen';
import {ReturnScreen} from '../screens/return/ReturnScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TYPE, usePalette} from '../theme/theme';
import type {TabParams} from './routes';
import {framed} from './ScreenFrame';
import {TabHeader} from './TabHeader';
import {useFiguresAhead} from './useFiguresAhead';

const {Navigator, Screen} = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 58;
const PRELOAD_STEP_MS = 150;

type PreloadingProps = {navigation: {preload(name: keyof TabParams): void}; children: ReactNode};

const iconOf =
  (name: IconName) =>
  ({focused}: {focused: boolean}) => <Icon name={name} tone={focused ? 'link' : 'muted'} />;
const header = ({route}: {route: {name: string}}) => (
  <TabHeader withYear={route.name !== 'Settings'} />
);
const preloading = (props: PreloadingProps) => <Preloading {...props} />;

const TABS = [
  {name: 'Home', component: HomeScreen, icon: iconOf('home')},
  {name: 'Journal', component: JournalScreen, icon: iconOf('calendar-text')},
  {name: 'Deductions', component: DeductionsScreen, icon: iconOf('hand-heart')},
  {name: 'Return', component: ReturnScreen, icon: iconOf('file-document-edit')},
  {name: 'Settings', component: SettingsScreen, icon: iconOf('cog')},
] as const;

export function Tabs(): ReactElement {
  const {t} = useTranslation();
  const colors = usePalette();
  useFiguresAhead();
  return (
    <Navigator
      layout={preloading}
      screenLayout={framed}
      screenOptions={{
        header,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {...TYPE.caption, marginHorizontal: -8, maxWidth: '130%'},
        tabBarAllowFontScaling: false,
        tabBarStyle: {height: BAR_HEIGHT + useSafeAreaInsets().bottom},
      }}>
      {TABS.map(({name, component, icon}) => (
        <Screen
          key={name}
          name={name}
          component={component}
          options={{title: t(`tab${name}`), tabBarIcon: icon}}
        />
      ))}
    </Navigator>
  );
}

/** Once Home shows, the other tabs are built behind it in turn, so that each opens at once. */
function Preloading({navigation, children}: PreloadingProps) {
  useEffect(() => {
    const timers = TABS.slice(1).map(({name}, n) =>
      setTimeout(() => navigation.preload(name), (n + 1) * PRELOAD_STEP_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
  return children;
}
