import type {ReactElement} from 'react';
import {UnbookedLines} from './UnbookedLines';

export function SetAsideLinesScreen(): ReactElement {
  return <UnbookedLines list="setAside" />;
}
