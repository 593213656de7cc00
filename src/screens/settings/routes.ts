import type {Screens} from '../../navigation/routes';

export const settingsScreens: Screens = {};
