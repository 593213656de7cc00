import {sortBy} from '../../lists';
import {type BlueFiling, blueTier} from './blueTier';
import {computeIncomeTax} from './compute';
import {
  CREDITABLE_GIFTS,
  type CreditableGift,
  type IncomeTaxFacts,
  type MedicalClaim,
} from './facts';

export type Option<Choice> = {
  choice: Choice;
  /** Income tax to pay, or the refund if negative. */
  balanceYen: number;
  residentTaxYen: number;
  /** How much more the two taxes come to than under the best option. */
  extraYen: number;
};

/** The whole return under each choice, cheapest first. Equal ones keep the order given. */
function compare<Choice>(
  choices: readonly Choice[],
  factsWith: (choice: Choice) => IncomeTaxFacts,
): Option<Choice>[] {
  const outcomes = choices.map(choice => {
    const {tax, residentTax} = computeIncomeTax(factsWith(choice));
    return {choice, balanceYen: tax.balance.amountYen, residentTaxYen: residentTax.total.amountYen};
  });
  const costOf = (outcome: (typeof outcomes)[number]) =>
    outcome.balanceYen + outcome.residentTaxYen;
  const leastYen = Math.min(...outcomes.map(costOf));
  return sortBy(outcomes, costOf).map(outcome => ({
    ...outcome,
    extraYen: costOf(outcome) - leastYen,
  }));
}

/** Where the tax is the same, as it is before any income is known, the larger deduction leads. */
export function medicalOptions(facts: IncomeTaxFacts): Option<MedicalClaim>[] {
  const larger = computeIncomeTax({...facts, medicalClaim: undefined}).deductions.medical.claim;
  const other = larger === 'medical' ? 'selfMedication' : 'medical';
  return compare<MedicalClaim>([larger, other], medicalClaim => ({...facts, medicalClaim}));
}

/** Each value that `giftsAsCredit` could take. The kinds share limits, so all mixes are tried. */
export function donationOptions(facts: IncomeTaxFacts): Option<CreditableGift[]>[] {
  const mixes = CREDITABLE_GIFTS.filter(kind => facts.gifts?.[kind]?.amountYen).reduce<
    CreditableGift[][]
  >((sets, kind) => [...sets, ...sets.map(set => [...set, kind])], [[]]);
  return compare(mixes, giftsAsCredit => ({...facts, giftsAsCredit}));
}

/** For a blue filer. How a white return is sent makes no difference to its tax. */
export function filingOptions(
  facts: IncomeTaxFacts,
  filing: Omit<BlueFiling, 'eFiled'>,
): Option<'eFiling' | 'paper'>[] {
  return compare(['eFiling', 'paper'] as const, way => ({
    ...facts,
    blueTier: blueTier(facts.taxYear, {...filing, eFiled: way === 'eFiling'}),
  }));
}
