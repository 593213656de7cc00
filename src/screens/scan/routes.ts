import type {Screens} from '../../navigation/routes';

export const scanScreens: Screens = {};
