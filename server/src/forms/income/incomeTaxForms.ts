import type {Form} from '../form';
import type {ReturnSource} from '../source';
import {returnForm} from './return/returnForm';
import {giftCreditForms} from './schedules/giftCredits';
import {giftReceiptForms} from './schedules/giftReceipts';
import {homeWorkerForms} from './schedules/homeWorker';
import {housingForms} from './schedules/housing';
import {medicalForms} from './schedules/medical';
import {payerForms} from './schedules/payers';
import {premiumForms} from './schedules/premiums';
import {selfMedicationForms} from './schedules/selfMedication';

const SCHEDULES = [
  payerForms,
  medicalForms,
  selfMedicationForms,
  housingForms,
  giftCreditForms,
  homeWorkerForms,
  premiumForms,
  giftReceiptForms,
];

/** The return and each schedule that it calls for, in the order that they are printed. */
export function incomeTaxForms(source: ReturnSource): Form[] {
  return [returnForm(source), ...SCHEDULES.flatMap(fill => fill(source))];
}
