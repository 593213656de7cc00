import {useIsFocused, useNavigation} from '@react-navigation/native';
import {type ReactElement, useDeferredValue, useMemo} from 'react';
import {Provider} from 'react-redux';
import {Guarded} from '../components/Guarded';
import {useRuntime} from '../store/hooks';

type Props = {children: ReactElement};

/** The store, but silent while the screen is out of sight. Reading it still gives the latest state. */
function useStoreInFront() {
  const {store} = useRuntime();
  const navigation = useNavigation();
  return useMemo(
    () => ({
      ...store,
      subscribe(listener: () => void) {
        const stops = [
          store.subscribe(() => navigation.isFocused() && listener()),
          navigation.addListener('focus', listener),
        ];
        return () => stops.forEach(stop => stop());
      },
    }),
    [store, navigation],
  );
}

/**
 * Keeps a screen that nobody sees from slowing the one in front. It catches up with the store only
 * when it is shown, and one that is loaded ahead is built in steps that give way to the user.
 */
function ScreenFrame({children}: Props) {
  const inFront = useIsFocused();
  const built = useDeferredValue(true, inFront);
  return (
    <Provider store={useStoreInFront()}>
      <Guarded>{(inFront || built) && children}</Guarded>
    </Provider>
  );
}

/** A navigator's `screenLayout`. */
export const framed = ({children}: Props): ReactElement => <ScreenFrame>{children}</ScreenFrame>;
