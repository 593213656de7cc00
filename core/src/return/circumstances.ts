import type {IsoDate} from '../dates';
import type {TaxReturn} from '../records/taxReturn';
import type {YearLoss} from '../tax/income/facts';
import type {IncomeTaxRules} from '../tax/income/rules/types';
import type {TaxYear} from '../taxYears';
import type {Family} from './family';
import type {Papers} from './papers';

/** All that is known of a year before its questions are put. */
export type Circumstances = Papers & {
  taxYear: TaxYear;
  rules: IncomeTaxRules;
  today: IsoDate;
  deadline: IsoDate;
  /** Blank until the filer first answers something. */
  record: TaxReturn;
  /** The record of the latest earlier year that has one. */
  last: TaxReturn | undefined;
  family: Family;
  /** What last year's return leaves to this one. Null unless Choba holds that year. */
  carried: {losses: YearLoss[]; filed: boolean} | null;
};
