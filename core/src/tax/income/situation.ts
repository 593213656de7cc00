import type {IncomeTaxFacts} from './facts';
import {type Household, householdOf} from './household';
import {computeIncomes, type Incomes} from './incomes/incomes';
import {rulesFor} from './rules/byYear';
import type {IncomeTaxRules} from './rules/types';

/** What is settled once the incomes are known, and what every later step works from. */
export type Situation = {
  facts: IncomeTaxFacts;
  rules: IncomeTaxRules;
  household: Household;
  incomes: Incomes;
};

export function situationOf(facts: IncomeTaxFacts): Situation {
  const rules = rulesFor(facts.taxYear);
  const household = householdOf(facts, rules);
  return {facts, rules, household, incomes: computeIncomes(facts, household, rules)};
}
