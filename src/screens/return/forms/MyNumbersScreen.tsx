import type {ReactElement} from 'react';
import type {ScreenProps} from '../../../navigation/routes';
import {useReturn} from '../../../store/taxReturn';
import {MyNumbersForm} from './MyNumbersForm';

export function MyNumbersScreen({navigation}: ScreenProps<'MyNumbers'>): ReactElement {
  return <MyNumbersForm prepared={useReturn()} onDone={navigation.goBack} />;
}
