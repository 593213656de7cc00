import {text} from '@choba/core/text';
import type {Screens} from '../../navigation/routes';
import {FigureScreen} from './FigureScreen';

export const returnScreens: Screens = {
  Figure: {title: text('計算の内訳', 'How it is worked out'), component: FigureScreen},
};
