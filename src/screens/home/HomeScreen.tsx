import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {RelinkBanner} from '../accounts/RelinkBanner';

export function HomeScreen(): ReactElement {
  return <Screen top={<RelinkBanner />}>{null}</Screen>;
}
