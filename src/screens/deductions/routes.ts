import type {Screens} from '../../navigation/routes';

export const deductionsScreens: Screens = {};
