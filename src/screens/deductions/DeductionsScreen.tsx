import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function DeductionsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
