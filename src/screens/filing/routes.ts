import type {Screens} from '../../navigation/routes';

export const filingScreens: Screens = {};
