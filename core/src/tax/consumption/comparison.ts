import {sortBy} from '../../lists';
import {formatYen, sumBy} from '../../money';
import type {Method} from '../../records/consumptionReturn';
import type {TaxYear} from '../../taxYears';
import type {Text} from '../../text';
import type {Assessment} from './assessment';
import {type Availability, availabilityOf, unsupported} from './availability';
import {computeConsumptionTax, type ComputedTax, methodsOf} from './compute';
import {type Dealing, dealing} from './dealings';
import {files} from './questions/flow';
import {METHOD_NAMES, YEAR_RULES} from './rules';

export type MethodOption = Availability & {
  method: Method;
  name: Text;
  /** Given for a closed method too, for comparison. Null when it cannot be worked out. */
  tax: ComputedTax | null;
};

export type Comparison = {
  /** The year's methods side by side. Empty when Choba has no return to prepare. */
  methods: readonly MethodOption[];
  /** The open method with the lowest tax. Null until it is known which are open. */
  recommended: ComputedTax | null;
  /** The filer's choice while it is open, or else the recommended one. */
  chosen: ComputedTax | null;
};

export function compareMethods(year: Assessment): Comparison {
  const methods = files(year.interview.answers) ? optionsFor(year) : [];
  const open = methods.some(({status}) => status === 'unknown')
    ? []
    : methods.flatMap(({status, tax}) => (status === 'open' && tax) || []);
  const [recommended = null] = sortBy(open, costYen);
  const chosen = open.find(({method}) => method === year.wanted) ?? recommended;
  return {methods, recommended, chosen};
}

function optionsFor({taxYear, interview, dealings}: Assessment): MethodOption[] {
  const {businessType} = interview.answers;
  // A year with no sales still names its type on the simplified return.
  const typed = [...dealings, dealing('sale', 0, {rate: 'standard', businessType})];
  return methodsOf(taxYear).map(method => {
    const lawful = availabilityOf(method, taxYear, interview);
    const availability =
      (method === 'general' && lawful.status === 'open' && overSellerCap(taxYear, dealings)) ||
      lawful;
    const workable =
      availability.status !== 'unsupported' && (method !== 'simplified' || businessType);
    return {
      ...availability,
      method,
      name: METHOD_NAMES[method],
      tax: workable ? computeConsumptionTax(taxYear, method, typed) : null,
    };
  });
}

/** The cap is for each seller, whom the totals do not tell apart, so it is tested on all of them. */
function overSellerCap(taxYear: TaxYear, dealings: readonly Dealing[]): Availability | null {
  const {perSellerCapYen} = YEAR_RULES[taxYear];
  const uninvoicedYen = sumBy(dealings, ({kind, creditPercent = 100, figure}) =>
    kind === 'purchase' && creditPercent < 100 ? figure.amountYen : 0,
  );
  return uninvoicedYen > perSellerCapYen
    ? unsupported(
        `インボイスのない仕入れが${formatYen(perSellerCapYen)}を超える場合の、取引先ごとの上限には対応していません`,
        `Choba does not apply the cap for each seller, which matters when purchases with no invoice exceed ${formatYen(perSellerCapYen)}`,
      )
    : null;
}

export function costYen(tax: ComputedTax): number {
  return tax.settlement.forYear.amountYen;
}
