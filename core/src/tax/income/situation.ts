import type {IncomeTaxFacts} from './facts';
import type {Household} from './household';
import type {Incomes} from './incomes/incomes';
import type {IncomeTaxRules} from './rules/types';

/** What is settled once the incomes are known, and what every later step works from. */
export type Situation = {
  facts: IncomeTaxFacts;
  rules: IncomeTaxRules;
  household: Household;
  incomes: Incomes;
};
