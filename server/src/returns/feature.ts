import type {Feature} from '../feature';

export const returns: Feature = {};
