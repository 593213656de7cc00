import type {Feature} from '../feature';

export const filing: Feature = {};
