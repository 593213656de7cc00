import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';

export function ReturnScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
