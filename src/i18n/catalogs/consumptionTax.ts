export const consumptionTaxWords = {};
