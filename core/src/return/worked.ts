import type {FilingWay} from '../records/taxReturn';
import type {IncomeTax} from '../tax/income/compute';
import type {IncomeTaxFacts} from '../tax/income/facts';
import type {Text} from '../text';
import type {Choice} from './choices';
import type {Circumstances} from './circumstances';
import type {Particulars} from './particulars';
import type {Interview} from './questions/interview';

/** Someone whose My Number goes on the return, and whether the server holds it. */
export type NumberHolder = {id: string; name: Text; held: boolean};

/** A year's return as it stands, before it is checked. */
export type WorkedReturn = Circumstances &
  Interview & {
    facts: IncomeTaxFacts;
    /** An estimate for as long as anything blocks. Its lines share parts, so never serialise it. */
    computed: IncomeTax;
    /** False while no income at all is recorded, when deductions can only be provisional. */
    hasIncome: boolean;
    choices: Choice[];
    filingWay: FilingWay;
    particulars: Particulars;
    /** The filer first. */
    numberHolders: NumberHolder[];
    entriesToReview: number;
  };
