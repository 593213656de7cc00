import type {Screens} from '../../navigation/routes';

export const booksScreens: Screens = {};
