import type {YearRecords} from '../../../test/support/filingYear';
import {designerConsumptionReturn, shopConsumptionReturn} from '../../filers/consumptionAnswers';
import type {Random} from './random';

export function generateConsumption({pick, chance, yen}: Random): YearRecords['consumption'] {
  return {
    answers: {
      ...shopConsumptionReturn.answers,
      ...designerConsumptionReturn.answers,
      basePeriodSalesYen: pick([5_200_000, 15_000_000]),
      simplifiedElected: chance(0.4),
      businessType: pick([1, 2, 3, 4, 5, 6]),
      reverseCharge: false,
      importedGoods: chance(0.2),
      importTaxYen: {standard: yen(4), reduced: yen(3)},
      recoveredDebts: chance(0.2),
      recoveredDebtsYen: {standard: yen(5), reduced: yen(4)},
      interimAssessed: chance(0.3),
      interimNationalYen: yen(4) * 100,
      interimLocalYen: yen(3) * 100,
    },
    method: pick([null, 'twentyPercent', 'simplified']),
  };
}
