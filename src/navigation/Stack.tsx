import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../components/IconButton';
import {useText} from '../i18n/useText';
import {LIGHT} from '../theme/palette';
import {TYPE, usePalette} from '../theme/theme';
import {type Screens, useAppNavigation} from './routes';
import {framed} from './ScreenFrame';

const {Navigator, Screen} = createNativeStackNavigator();

type Props = {
  /** The bottom screen, which has no header. */
  first: {name: string; component: ComponentType};
  screens: Screens;
};

const backButton = () => <BackButton />;

export function Stack({first, screens}: Props): ReactElement {
  const colors = usePalette();
  const say = useText();
  return (
    <Navigator
      screenLayout={framed}
      screenOptions={{
        headerStyle: {backgroundColor: colors.blue},
        headerTintColor: colors.onFill,
        headerTitleStyle: TYPE.headline,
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
