import type {PreparedReturn} from '@choba/core/return/prepare';
import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from '../../store/hooks';
import {selectReturn} from '../../store/taxReturn';

/** The return, held still while another screen covers this one, so that an answer redraws only one. */
export function useReturnInView(): PreparedReturn {
  const focused = useIsFocused();
  return useAppSelector(selectReturn, (shown, latest) => !focused || shown === latest);
}
