import {useEffect} from 'react';
import {selectBooks, selectClosedYear} from '../store/books';
import {selectConsumptionTax} from '../store/consumptionTax';
import {useRuntime} from '../store/hooks';
import {selectHabits} from '../store/journal';
import {selectReturn} from '../store/taxReturn';

/** Each builds on those before it, and is short enough not to hold up a tap. */
const STEPS = [selectBooks, selectClosedYear, selectConsumptionTax, selectReturn, selectHabits];
/** Long enough for the screen in front to show the change first. */
const WAIT_MS = 120;

/** After a change, works out in steps the figures that the other tabs will want. */
export function useFiguresAhead(): void {
  const {store} = useRuntime();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function take([step, ...rest]: typeof STEPS) {
      try {
        step?.(store.getState());
        timer = step && setTimeout(() => take(rest), 0);
      } catch {
        // The screen that needs the figure meets the same error, and shows it.
        timer = undefined;
      }
    }
    const stop = store.subscribe(() => {
      timer ??= setTimeout(() => take(STEPS), WAIT_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store]);
}
