import type {ReactElement} from 'react';
import {UnbookedLines} from './UnbookedLines';

export function RemovedLinesScreen(): ReactElement {
  return <UnbookedLines list="removed" />;
}
