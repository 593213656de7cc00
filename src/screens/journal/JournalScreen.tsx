import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function JournalScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
