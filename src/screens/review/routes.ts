import {journalWords} from '../../i18n/catalogs/journal';
import type {Screens} from '../../navigation/routes';
import {DuplicatesScreen} from './pairs/DuplicatesScreen';
import {MatchScreen} from './pairs/MatchScreen';
import {ReviewScreen} from './queue/ReviewScreen';

export const reviewScreens: Screens = {
  Review: {title: journalWords.toReview, component: ReviewScreen},
  Match: {title: journalWords.match, component: MatchScreen},
  Duplicates: {title: journalWords.duplicates, component: DuplicatesScreen},
};
