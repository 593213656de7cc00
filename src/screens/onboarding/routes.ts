import {text} from '@choba/core/text';
import type {Screens} from '../../navigation/routes';
import {ModeFinderScreen} from './ModeFinderScreen';

export const onboardingScreens: Screens = {
  ModeFinder: {title: text('モード診断', 'Mode Finder'), component: ModeFinderScreen},
};
