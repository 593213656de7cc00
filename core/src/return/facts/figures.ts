import type {Figure} from '../../figure';
import type {Place} from '../../place';
import {type Text, text} from '../../text';
import type {QuestionKey} from '../inputs/answers';

export function atQuestion(key: QuestionKey): Place {
  return {at: 'wizard', step: key};
}

/** An amount just as the user gave it. A tap on it opens `origin`. */
export function entered(label: Text, amountYen: number, origin: Place): Figure {
  return {label, amountYen, origin};
}

/** "みなと商事（給与）": whose amount it is, and of what. */
export function labelled(name: string, {ja, en}: Text): Text {
  return name ? text(`${name}（${ja}）`, `${en}: ${name}`) : text(ja, en);
}
