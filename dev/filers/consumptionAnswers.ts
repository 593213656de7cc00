import {
  blankConsumptionReturn,
  type ConsumptionReturn,
} from '@choba/core/records/consumptionReturn';

/** Liable only by registering, with the simplified method elected: 2割特例 is the cheaper. */
export const designerConsumptionReturn: ConsumptionReturn = {
  ...blankConsumptionReturn(2026),
  answers: {
    invoiceRegistered: true,
    basePeriodSalesYen: 5_200_000,
    firstHalfSalesOverLimit: false,
    unusualCase: false,
    registeredThisYear: false,
    simplifiedElected: true,
    businessType: 5,
    soldAssets: false,
    recoveredDebts: false,
    interimAssessed: false,
  },
};

/** Liable by its sales in 2024, with no election: only the general method is open. */
export const shopConsumptionReturn: ConsumptionReturn = {
  ...blankConsumptionReturn(2026),
  answers: {
    invoiceRegistered: true,
    basePeriodSalesYen: 15_000_000,
    shortenedPeriod: false,
    simplifiedElected: false,
    businessType: 2,
    soldAssets: false,
    exemptLastYear: false,
    exemptNextYear: false,
    importedGoods: false,
    recoveredDebts: false,
    interimAssessed: false,
  },
};

/** Small sales and no invoice registration. */
export const exemptConsumptionReturn: ConsumptionReturn = {
  ...blankConsumptionReturn(2026),
  answers: {
    invoiceRegistered: false,
    basePeriodOverLimit: false,
    firstHalfSalesOverLimit: false,
    unusualCase: false,
  },
};
