import type {Finding, Place} from '../../place';
import type {Text} from '../../text';
import type {WorkedReturn} from '../worked';

export type Check = (worked: WorkedReturn) => Finding | Finding[] | false | undefined;

const found =
  (severity: Finding['severity']) =>
  (id: string, message: Text, fix?: Place): Finding => ({id, severity, message, fix});

export const blocking = found('blocking');
export const warning = found('warning');
export const notice = found('notice');
