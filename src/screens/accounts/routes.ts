import type {Screens} from '../../navigation/routes';

export const accountsScreens: Screens = {};
