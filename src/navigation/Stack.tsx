import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton';
import {Txt} from '../components/Txt';
import {useText} from '../i18n/useText';
import {LIGHT} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {type Screens, useAppNavigation} from './routes';
import {framed} from './ScreenFrame';

const {Navigator, Screen} = createNativeStackNavigator();

type Props = {
  /** The bottom screen, which has no header. */
  first: {name: string; component: ComponentType};
  screens: Screens;
};

const backButton = () => <BackButton />;

// A header has one line, so its title grows little with large text, as the system's own do.
const headline = ({children}: {children: string}) => (
  <Txt kind="headline" tone="onFill" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.1}>
    {children}
  </Txt>
);

export function Stack({first, screens}: Props): ReactElement {
  const colors = usePalette();
  const say = useText();
  return (
    <Navigator
      screenLayout={framed}
      screenOptions={{
        headerStyle: {backgroundColor: colors.blue},
        headerTintColor: colors.onFill,
        headerTitle: headline,
        headerShadowVisible: false,
        headerLeft: backButton,
        statusBarStyle: 'light',
      }}>
      <Screen
        {...first}
        options={{headerShown: false, statusBarStyle: colors === LIGHT ? 'dark' : 'light'}}
      />
      {Object.entries(screens).map(([name, {title, component}]) => (
        <Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{title: say(title)}}
        />
      ))}
    </Navigator>
  );
}

function BackButton() {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="arrow-left"
      tone="onFill"
      label={t('back')}
      onPress={useAppNavigation().goBack}
    />
  );
}
