import type {Feature} from '../feature';

export const books: Feature = {};
