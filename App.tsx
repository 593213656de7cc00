import {ThemeProvider} from '@rneui/themed';
import {type ReactElement, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Guarded} from './src/components/Guarded';
import {Toasts} from './src/components/Toasts';
import {createI18n} from './src/i18n/i18n';
import {LanguageContext} from './src/i18n/useText';
import {Root} from './src/navigation/Root';
import type {Device} from './src/services/device';
import {DeviceContext, RuntimeContext, useAppSelector, useDevice} from './src/store/hooks';
import {createRuntime, type Runtime} from './src/store/runtime';
import {THEMES} from './src/theme/theme';

// Android mounts <App> anew in the same process when it recreates the activity. Two runtimes
// over one storage would overwrite each other's pages.
const runtimes = new WeakMap<Device, Runtime>();

function runtimeOf(device: Device): Runtime {
  let runtime = runtimes.get(device);
  if (!runtime) {
    runtime = createRuntime(device);
    runtimes.set(device, runtime);
    void runtime.start();
  }
  return runtime;
}

export function App({device}: {device: Device}): ReactElement {
  const runtime = runtimeOf(device);
  return (
    <DeviceContext value={device}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <Themed />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </RuntimeContext>
    </DeviceContext>
  );
}

function Themed() {
  const deviceLanguage = useDevice().language;
  const deviceTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = useAppSelector(state => state.preferences.language ?? deviceLanguage);
  const theme = useAppSelector(state => state.preferences.theme ?? deviceTheme);
  return (
    <ThemeProvider theme={THEMES[theme]}>
      <LanguageContext value={language}>
        <I18nextProvider i18n={useMemo(() => createI18n(language), [language])}>
          <Guarded>
            <Root />
          </Guarded>
          <Toasts />
        </I18nextProvider>
      </LanguageContext>
    </ThemeProvider>
  );
}
