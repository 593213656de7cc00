import type {ReactElement} from 'react';
import {FormScreen} from '../../components/form/FormScreen';
import type {ScreenProps} from '../../navigation/routes';
import {useProfile} from '../../store/hooks';
import {FinderCards} from './FinderCards';
import {useModeFinder} from './useModeFinder';

export function ModeFinderScreen({navigation, route}: ScreenProps<'ModeFinder'>): ReactElement {
  const openYear = useProfile().taxYear;
  const draft = useModeFinder(route.params?.taxYear ?? openYear, navigation.goBack);
  return (
    <FormScreen draft={draft}>
      <FinderCards draft={draft} />
    </FormScreen>
  );
}
