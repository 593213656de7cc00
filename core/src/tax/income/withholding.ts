import type {Figure} from '../../figure';
import {sumBy} from '../../money';
import {heading, total} from './explain';
import type {IncomeTaxFacts, Payment} from './facts';

const WITHHELD = heading('源泉徴収税額', 'Tax already withheld', '所得税法 第120条第1項');

/** In the order of 第一表. */
const INCOME_KINDS = [
  'business',
  'rental',
  'dividends',
  'pay',
  'pensions',
  'sideWork',
  'otherMisc',
  'occasional',
] as const;
export type IncomeKind = (typeof INCOME_KINDS)[number];

const MISC_OR_OCCASIONAL: IncomeKind[] = ['pensions', 'sideWork', 'otherMisc', 'occasional'];

export type Withheld = Figure & {
  /** The rows of 所得の内訳. */
  byPayer: (Payment & {kind: IncomeKind})[];
  /** 雑所得・一時所得等の源泉徴収税額の合計額 */
  miscAndOccasionalYen: number;
};

function paymentsOf(facts: IncomeTaxFacts, kind: IncomeKind): readonly Payment[] {
  const given = facts[kind] ?? [];
  return 'revenue' in given ? (given.payers ?? []) : given;
}

export function taxWithheld(facts: IncomeTaxFacts): Withheld {
  const byPayer = INCOME_KINDS.flatMap(kind =>
    paymentsOf(facts, kind).map(payment => ({...payment, kind})),
  );
  const amounts = byPayer.map(row => row.withheld);
  const miscAndOccasionalYen = sumBy(byPayer, ({kind, withheld}) =>
    MISC_OR_OCCASIONAL.includes(kind) ? withheld.amountYen : 0,
  );
  return {...total(WITHHELD, amounts), byPayer, miscAndOccasionalYen};
}
