import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {ConfirmProvider} from '../components/Confirm';
import {authScreens} from '../screens/auth/routes';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {StartingScreen} from '../screens/auth/StartingScreen';
import {WelcomeScreen} from '../screens/onboarding/WelcomeScreen';
import {FirstSyncScreen} from '../screens/sync/FirstSyncScreen';
import {useAppSelector} from '../store/hooks';
import {selectProfile} from '../store/selectors';
import type {RootState} from '../store/store';
import {DARK} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {SIGNED_IN_SCREENS} from './signedInScreens';
import {Stack} from './Stack';
import {Tabs} from './Tabs';

const STAGES = {
  SignIn: {component: SignInScreen, screens: authScreens},
  FirstSync: {component: FirstSyncScreen, screens: {}},
  Welcome: {component: WelcomeScreen, screens: {}},
  Tabs: {component: Tabs, screens: SIGNED_IN_SCREENS},
};

type StageName = keyof typeof STAGES;

function selectStage(state: RootState): StageName | null {
  if (state.session.phase !== 'signedIn') {
    return state.session.phase === 'signedOut' ? 'SignIn' : null;
  }
  if (!state.data.marks.complete) {
    return 'FirstSync';
  }
  return selectProfile(state) ? 'Tabs' : 'Welcome';
}

export function Root(): ReactElement {
  const name = useAppSelector(selectStage);
  return name ? <Stage key={name} name={name} /> : <StartingScreen />;
}

/** Each stage has a navigator of its own, so no screen, sheet or dialog outlives its user. */
function Stage({name}: {name: StageName}) {
  const {component, screens} = STAGES[name];
  const palette = usePalette();
  const theme = useMemo(() => {
    const {link, page, card, body, hairline, bad} = palette;
    const colors = {
      primary: link,
      background: page,
      card,
      text: body,
      border: hairline,
      notification: bad,
    };
    return {...DefaultTheme, dark: palette === DARK, colors};
  }, [palette]);
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <ConfirmProvider>
        <BottomSheetModalProvider>
          <Stack first={{name, component}} screens={screens} />
        </BottomSheetModalProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
