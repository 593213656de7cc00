import type {Method} from '@choba/core/records/consumptionReturn';
import type {BusinessType} from '@choba/core/records/entry';
import {isRegistrationNumber} from '@choba/core/registrationNumber';
import {availabilityOf} from '@choba/core/tax/consumption/availability';
import {computeConsumptionTax, type Schedule} from '@choba/core/tax/consumption/compute';
import {
  type Dealing,
  dealing,
  type DealingKind,
  totalOf,
} from '@choba/core/tax/consumption/dealings';
import type {Columns} from '@choba/core/tax/consumption/forms/columns';
import {groundOf, testedSalesYen} from '@choba/core/tax/consumption/liability';
import {type ByRate, byRate, RATES} from '@choba/core/tax/consumption/rates';
import {transitionalPercentOn} from '@choba/core/tax/consumption/rules';
import {requireTaxYear, type TaxYear} from '@choba/core/taxYears';
import type {Subcommand} from '../../subcommands';
import {eachCase} from '../eachInput';

/** Tax-inclusive yen. Absent is 0. */
type Amounts = Partial<ByRate<number>>;

type ReturnInputs = {
  method: Method;
  /** With `businesses`, these two are totals that include theirs. */
  sales?: Amounts;
  salesReturns?: Amounts;
  businesses?: {type: BusinessType; sales?: Amounts; salesReturns?: Amounts; returns?: Amounts}[];
  exportSales?: number;
  nonTaxableSales?: number;
  badDebts?: Amounts;
  recoveredDebts?: Amounts;
  purchases?: Amounts;
  purchaseReturns?: Amounts;
  unregisteredSellers?: {
    from: string;
    creditPercent?: number;
    purchases?: Amounts;
    returns?: Amounts;
  }[];
  openingStockFromExemptPeriod?: Amounts;
  closingStockBeforeExemptPeriod?: Amounts;
  /** National tax paid at customs. */
  importTax?: Amounts;
  interim?: {national?: number; local?: number};
};

type EligibilityInputs = {
  salesWhileExempt?: number;
  salesWhileTaxable?: Amounts;
  invoiceRegistered?: boolean;
};

type Case = {id: string; taxYear: number} & (
  | {kind: 'return'; inputs: ReturnInputs}
  | {kind: 'eligibility'; inputs: EligibilityInputs}
  | {kind: 'checkDigit'; inputs: {numbers: string[]}}
);

function atEachRate(kind: DealingKind, amounts?: Amounts, traits?: Partial<Dealing>): Dealing[] {
  return RATES.map(({key}) => dealing(kind, amounts?.[key] ?? 0, {...traits, rate: key}));
}

function dealingsOf(inputs: ReturnInputs): Dealing[] {
  const typed = (inputs.businesses ?? []).flatMap(({type: businessType, ...business}) => [
    ...atEachRate('sale', business.sales, {businessType}),
    ...atEachRate('salesReturn', business.salesReturns ?? business.returns, {businessType}),
  ]);
  const untyped = (kind: DealingKind, all?: Amounts) =>
    atEachRate(
      kind,
      byRate(({key}) =>
        Math.max(0, (all?.[key] ?? 0) - totalOf(typed, kind, {rate: key}).amountYen),
      ),
    );
  return [
    ...typed,
    ...untyped('sale', inputs.sales),
    ...untyped('salesReturn', inputs.salesReturns),
    dealing('exportSale', inputs.exportSales ?? 0),
    dealing('nonTaxableSale', inputs.nonTaxableSales ?? 0),
    ...atEachRate('badDebt', inputs.badDebts),
    ...atEachRate('recoveredDebt', inputs.recoveredDebts),
    ...atEachRate('purchase', inputs.purchases),
    ...atEachRate('purchaseReturn', inputs.purchaseReturns),
    ...(inputs.unregisteredSellers ?? []).flatMap(
      ({from, creditPercent = transitionalPercentOn(from), purchases, returns}) => [
        ...atEachRate('purchase', purchases, {creditPercent}),
        ...atEachRate('purchaseReturn', returns, {creditPercent}),
      ],
    ),
    ...atEachRate('openingStock', inputs.openingStockFromExemptPeriod),
    ...atEachRate('closingStock', inputs.closingStockBeforeExemptPeriod),
    ...atEachRate('importTax', inputs.importTax),
    dealing('interimNational', inputs.interim?.national ?? 0),
    dealing('interimLocal', inputs.interim?.local ?? 0),
  ];
}

const amountsOf = (row: Columns) => byRate(({key}) => row[key].amountYen);
const NONE = byRate(() => 0);

function scheduleLines(schedule: Schedule): object {
  const general = schedule.kind === 'general' ? schedule : null;
  const [weighted] = schedule.kind === 'simplified' ? schedule.formulas : [];
  return {
    invoicedPurchaseTaxByRate: general ? amountsOf(general.invoicedPurchaseTax) : NONE,
    transitionalCreditByRate: general ? amountsOf(general.transitionalCredit) : NONE,
    weightedAverageCreditByRate: weighted && amountsOf(weighted.credit),
    creditByRate: amountsOf(schedule.credit),
  };
}

function solveReturn(taxYear: TaxYear, inputs: ReturnInputs): object {
  const {sales, schedule, settlement} = computeConsumptionTax(
    taxYear,
    inputs.method,
    dealingsOf(inputs),
  );
  return {
    netSalesByRate: amountsOf(sales.netSales),
    taxBaseByRate: amountsOf(sales.taxBase),
    salesTaxByRate: amountsOf(sales.salesTax),
    ...scheduleLines(schedule),
    salesReturnsTax: sales.returnsTax.total.amountYen,
    badDebtTax: sales.badDebtTax.total.amountYen,
    deductionsTotal: settlement.deductions.total.amountYen,
    nationalTax: settlement.national.forYear.amountYen,
    localTax: settlement.local.forYear.amountYen,
    totalPayable: settlement.payable.amountYen,
  };
}

function solveEligibility(taxYear: TaxYear, inputs: EligibilityInputs): object {
  const basePeriodSalesYen = testedSalesYen(
    [dealing('sale', inputs.salesWhileExempt ?? 0)],
    atEachRate('sale', inputs.salesWhileTaxable),
  );
  const answers = {basePeriodSalesYen, invoiceRegistered: inputs.invoiceRegistered ?? false};
  const allows = (method: Method) =>
    availabilityOf(method, taxYear, {answers, liabilitySettled: true}).status === 'open';
  return {
    basePeriodSales: basePeriodSalesYen,
    liable: groundOf(answers) !== undefined,
    twentyPercentAllowed: allows('twentyPercent'),
    thirtyPercentAllowed: allows('thirtyPercent'),
  };
}

function solve({taxYear, kind, inputs}: Case): object {
  switch (kind) {
    case 'return':
      return solveReturn(requireTaxYear(taxYear), inputs);
    case 'eligibility':
      return solveEligibility(requireTaxYear(taxYear), inputs);
    case 'checkDigit':
      return {valid: inputs.numbers.map(isRegistrationNumber)};
  }
}

export const run: Subcommand = ([file = '']) => eachCase(file, solve);
