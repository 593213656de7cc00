import type {IncomeTaxFacts} from '../../tax/income/facts';
import {type Situation, situationOf} from '../../tax/income/situation';
import type {Circumstances} from '../circumstances';
import type {Answers} from '../inputs/answers';
import {familyFacts} from './familyFacts';
import {housingFacts} from './housingFacts';
import {incomeFacts} from './incomeFacts';
import {paymentFacts} from './paymentFacts';

/** Every figure here leads, by its parts or its origin, to where the user entered it. */
export function factsOf(year: Circumstances, answers: Answers): IncomeTaxFacts {
  return {
    ...incomeFacts(year, answers),
    ...familyFacts(year, answers),
    ...paymentFacts(year, answers),
    housingLoan: housingFacts(year, answers),
  };
}

/** The incomes and the household on the answers so far, which decide what is worth asking next. */
export function soFar(year: Circumstances, answers: Answers): Situation {
  return situationOf({...incomeFacts(year, answers), ...familyFacts(year, answers)});
}
