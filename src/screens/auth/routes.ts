import {authWords} from '../../i18n/catalogs/auth';
import type {Screens} from '../../navigation/routes';
import {ServerScreen} from './ServerScreen';

export const authScreens: Screens = {
  Server: {title: authWords.server, component: ServerScreen},
};
