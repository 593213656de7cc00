import type {Screens} from '../../navigation/routes';

export const journalScreens: Screens = {};
