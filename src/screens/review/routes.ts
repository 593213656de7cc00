import type {Screens} from '../../navigation/routes';

export const reviewScreens: Screens = {};
