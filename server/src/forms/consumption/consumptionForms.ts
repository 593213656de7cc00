import {versionOf} from '@choba/core/filing/formVersions';
import type {JournalEntry} from '@choba/core/records/entry';
import {formOf} from '@choba/core/tax/consumption/filing';
import type {ConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {type Form, pagedForm} from '../form';
import type {BooksSource} from '../source';
import {deemedCreditSchedule} from './schedules/deemedCredit';
import {purchaseCreditSchedule} from './schedules/purchaseCredit';
import {refundSchedule} from './schedules/refund';
import {mainDeals} from './schedules/mainDeals';
import {reliefSchedule} from './schedules/relief';
import {generalTaxSchedule, simplifiedTaxSchedule} from './schedules/taxByRate';
import {firstPage} from './return/firstPage';
import {secondPage} from './return/secondPage';
import {type ReturnFigures, VARIANTS} from './return/variants';

function schedulesOf(source: BooksSource, figures: ReturnFigures): Form[] {
  const {schedule, sales} = figures;
  switch (schedule.kind) {
    case 'general':
      return [generalTaxSchedule(source, figures), purchaseCreditSchedule(source, sales, schedule)];
    case 'simplified':
      return [
        simplifiedTaxSchedule(source, figures),
        deemedCreditSchedule(source, sales, schedule),
      ];
    case 'relief':
      return [reliefSchedule(source, sales, schedule)];
  }
}

/**
 * The consumption tax return and its schedules, or a draft of them while something blocks. There are
 * none until the method is known, nor for a year whose forms are unpublished. Only a refund
 * schedule reads `entries`.
 */
export function consumptionForms(
  source: BooksSource,
  {filing, chosen, methods, liability}: ConsumptionTax,
  entries: readonly JournalEntry[],
): Form[] {
  const figures: ReturnFigures | null = filing ?? (chosen && {...chosen, form: formOf(methods)});
  if (!figures || !versionOf(VARIANTS[figures.form].code, source.taxYear)) {
    return [];
  }
  const pages = [firstPage(source, figures), secondPage(source, figures)];
  const refund =
    filing?.refundStatement && liability.status === 'liable'
      ? [refundSchedule(source, filing.refundStatement, mainDeals(source, entries, liability.from))]
      : [];
  return [
    pagedForm(VARIANTS[figures.form].code, 'portrait', pages),
    ...schedulesOf(source, figures),
    ...refund,
  ];
}
