import type {Finding} from '../../finding';
import type {WorkedReturn} from '../worked';

export type Check = (worked: WorkedReturn) => Finding | Finding[] | false | undefined;
