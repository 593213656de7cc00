import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {type Action, useAction} from '../../hooks/useAction';
import {useProfile, useWorkspace} from '../../store/hooks';

/** `needed` while the answers contradict the profile. `run` makes the profile agree with them. */
export function useProfileCorrection({
  presumedLiable: consumptionTaxLiable,
}: ConsumptionTax): Action<[]> & {needed: boolean} {
  const workspace = useWorkspace();
  const profile = useProfile();
  const correction = useAction(() =>
    workspace.save('profiles', {
      ...profile,
      consumptionTaxLiable,
      // Or going over the Mode Finder again would put the mistake back.
      finderAnswers: {...profile.finderAnswers, consumptionTaxLiable},
    }),
  );
  const needed = !profile.locked && profile.consumptionTaxLiable !== consumptionTaxLiable;
  return {...correction, needed};
}
