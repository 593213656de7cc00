import type {Comparable} from './likeness';

/** How much of an item counts, once what other papers already hold is taken off. */
export type Tally = Comparable & {
  amountYen: number;
  reimbursedYen: number;
  coveredBy: 'notice' | 'certificate' | 'sameScheme' | 'slip' | null;
};
