// Hermes has no `crypto`, and `uuid` needs it, so this import comes first.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {phoneDevice} from './src/native/phoneDevice';

// babel.config.cjs writes the address in when the app is bundled.
const device = phoneDevice(process.env.CHOBA_SERVER_URL);

function PhoneApp() {
  return <App device={device} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
