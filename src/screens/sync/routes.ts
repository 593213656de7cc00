import type {Screens} from '../../navigation/routes';

export const syncScreens: Screens = {};
