import {settingsWords} from '../../i18n/catalogs/settings';
import type {Screens} from '../../navigation/routes';
import {SyncScreen} from './SyncScreen';

export const syncScreens: Screens = {Sync: {title: settingsWords.sync, component: SyncScreen}};
