import type {Method} from '../../records/consumptionReturn';
import {Refusal} from '../../refusal';
import type {TaxYear} from '../../taxYears';
import {text} from '../../text';
import type {Dealing} from './dealings';
import {type GeneralSchedule, generalSchedule} from './forms/generalSchedule';
import {type ReliefSchedule, reliefSchedule} from './forms/reliefSchedule';
import {type SalesLines, salesLines} from './forms/salesLines';
import {type Settlement, settle} from './forms/settlement';
import {type SimplifiedSchedule, simplifiedSchedule} from './forms/simplifiedSchedule';
import {METHOD_NAMES, YEAR_RULES} from './rules';

export type Schedule = GeneralSchedule | SimplifiedSchedule | ReliefSchedule;

/** Every line that the return and its schedules print under one method. */
export type ComputedTax = {
  method: Method;
  sales: SalesLines;
  schedule: Schedule;
  settlement: Settlement;
};

/** The year's methods, those that ask least of the filer first. */
export function methodsOf(taxYear: TaxYear): Method[] {
  return [YEAR_RULES[taxYear].relief, 'simplified', 'general'];
}

/** Works by 割戻し from tax-inclusive totals. Whether the filer may use `method` is not its concern. */
export function computeConsumptionTax(
  taxYear: TaxYear,
  method: Method,
  dealings: readonly Dealing[],
): ComputedTax {
  if (!methodsOf(taxYear).includes(method)) {
    const {ja, en} = METHOD_NAMES[method];
    throw new Refusal(
      'invalid',
      text(`${taxYear}年分に${ja}はありません`, `There is no ${en} for ${taxYear}`),
    );
  }
  const sales = salesLines(dealings);
  const schedule = scheduleFor(method, dealings, sales);
  return {method, sales, schedule, settlement: settle(dealings, sales, schedule)};
}

function scheduleFor(method: Method, dealings: readonly Dealing[], sales: SalesLines): Schedule {
  switch (method) {
    case 'general':
      return generalSchedule(dealings, sales);
    case 'simplified':
      return simplifiedSchedule(dealings, sales);
    case 'twentyPercent':
    case 'thirtyPercent':
      return reliefSchedule(method, sales);
  }
}
