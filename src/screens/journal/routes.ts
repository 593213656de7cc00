import {journalWords} from '../../i18n/catalogs/journal';
import type {Screens} from '../../navigation/routes';
import {EntryScreen} from './entry/EntryScreen';

export const journalScreens: Screens = {
  Entry: {title: journalWords.addEntry, component: EntryScreen},
};
