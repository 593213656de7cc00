import {settingsWords} from '../../i18n/catalogs/settings';
import type {Screens} from '../../navigation/routes';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {ProfileScreen} from './ProfileScreen';

declare module '../../navigation/routes' {
  interface Routes {
    DeleteAccount: undefined;
  }
}

export const settingsScreens: Screens = {
  Profile: {title: settingsWords.profile, component: ProfileScreen},
  DeleteAccount: {title: settingsWords.deleteAccount, component: DeleteAccountScreen},
};
