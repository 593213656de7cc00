import {longDate} from '@choba/core/dateWords';
import {
  alike,
  asYear,
  type Fields,
  fields,
  inYen,
  oneOf,
  UNANSWERED,
  yesNo,
} from '@choba/core/describe/telling';
import type {ConsumptionAnswers, ConsumptionReturn} from '@choba/core/records/consumptionReturn';
import type {BusinessType} from '@choba/core/records/entry';
import {WORDING} from '@choba/core/tax/consumption/questions/wording';
import {BUSINESS_TYPES, METHOD_NAMES} from '@choba/core/tax/consumption/rules';
import {commonWords as common} from '../../../i18n/catalogs/common';
import {journalWords as journal} from '../../../i18n/catalogs/journal';
import {fieldWords as own} from '../../../i18n/catalogs/sync/fields';
import type {Kind} from './kind';

const BY_CONTROL = {
  yesNo,
  yen: inYen,
  date: longDate,
  businessType: (type: BusinessType) => BUSINESS_TYPES[type].name,
  yenByRate: fields<NonNullable<ConsumptionAnswers['importTaxYen']>>({
    standard: [journal.rate_10, inYen],
    reduced: [journal.rate_8, inYen],
  }),
};

function answerFields(taxYear: number): Fields<ConsumptionAnswers> {
  return alike(WORDING, (key): unknown => {
    const {question, kind} = WORDING[key](taxYear);
    return [question, BY_CONTROL[kind], UNANSWERED];
  }) as Fields<ConsumptionAnswers>;
}

export const consumptionReturns: Kind<ConsumptionReturn> = {
  heading: ({taxYear}) => ({kind: own.consumptionAnswers, when: asYear(taxYear)}),
  parts: record => [
    ...fields<ConsumptionAnswers>(answerFields(record.taxYear))(record.answers),
    ...fields<Omit<ConsumptionReturn, 'answers'>>({
      id: null,
      taxYear: [common.taxYear, asYear],
      method: [own.consumptionMethod, oneOf(METHOD_NAMES), own.asRecommended],
    })(record),
  ],
};
