import type {Place} from './place';
import type {Text} from './text';

/** Something that the user should look at. A blocking one stops filing. */
export type Finding = {
  /** Stable and unique within a year, such as `unanswered:spouse`. */
  id: string;
  severity: 'blocking' | 'warning' | 'notice';
  message: Text;
  fix?: Place;
};

const found =
  (severity: Finding['severity']) =>
  (id: string, message: Text, fix?: Place): Finding => ({id, severity, message, fix});

export const blocking = found('blocking');
export const warning = found('warning');
export const notice = found('notice');

export function isBlocking({severity}: Finding): boolean {
  return severity === 'blocking';
}
