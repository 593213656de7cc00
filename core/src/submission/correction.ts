import type {NextStep} from '../return/nextStep';
import {text} from '../text';
import type {Standing} from './standing';

const CORRECT: NextStep = {
  label: text('申告の訂正へ進む', 'Go on to correct your filing'),
  place: {at: 'filing'},
};

export function wantsCorrection({outdated, correctable, underWay}: Standing): boolean {
  return outdated && correctable && !underWay;
}

/** Comes before any other step: the tax office holds a figure that the records no longer give. */
export function correctionStep(standings: readonly Standing[]): NextStep | null {
  return standings.some(wantsCorrection) ? CORRECT : null;
}
