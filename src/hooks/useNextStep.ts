import type {NextStep} from '@choba/core/return/nextStep';
import {correctionStep} from '@choba/core/submission/correction';
import {selectSentFilings} from '../store/filing';
import {useAppSelector} from '../store/hooks';

/** The step given, unless a filed return is waiting to be corrected. */
export function useNextStep(otherwise: NextStep | null): NextStep | null {
  return correctionStep(useAppSelector(selectSentFilings) ?? []) ?? otherwise;
}
