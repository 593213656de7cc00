import type {InputOf} from '@choba/core/api/collections';
import type {ConsumptionReturn} from '@choba/core/records/consumptionReturn';
import type {DeductionItem} from '@choba/core/records/deductionItem';
import type {TaxProfile} from '@choba/core/records/profile';
import type {WithholdingSlip} from '@choba/core/records/slip';
import {YEAR_END_STEPS} from '@choba/core/records/yearEnd';
import {QUESTION_KEYS, type QuestionKey} from '@choba/core/return/inputs/answers';
import {checkDigitOf, FILER_ID} from '@choba/core/return/myNumber';
import {prepareConsumptionTax} from '@choba/core/tax/consumption/prepare';
import {attachableCertificates} from '@choba/server/forms/etax/certificates';
import type {FilingYear} from '@choba/server/forms/filingYear';
import {aYearEnd, booksFrom, type Records} from './books';
import {prepared} from './preparedReturn';
import {aProfile} from './records';

export type YearRecords = Omit<Records, 'profiles' | 'yearEnds'> & {
  profile?: Partial<TaxProfile>;
  yearEnd?: Partial<InputOf<'yearEnds'>>;
  slips?: WithholdingSlip[];
  items?: DeductionItem[];
  /** Every other question is answered no. */
  yes?: QuestionKey[];
  taxReturn?: Partial<InputOf<'returns'>>;
  consumption?: Pick<ConsumptionReturn, 'answers' | 'method'>;
  files?: {documentId: string; bytes: Buffer}[];
  consumptionVersion2026?: FilingYear['consumptionVersion2026'];
};

export const FILER_DETAILS = {
  kana: 'チョウバ ハナコ',
  birthDate: '1985-04-02',
  postcode: '1000013',
  address: '東京都千代田区霞が関9-1-1',
  phone: '03-0000-0100',
  occupation: '会社員',
  eTaxId: '9999000000000100',
};

/** A year that is ready to file, with no database: Deductions Only in 2026, unless told otherwise. */
export function filingYearOf(given: YearRecords = {}): FilingYear {
  const profile = aProfile({mode: 'deductionsOnly', taxOffice: '01101', ...given.profile});
  const {id, taxYear} = profile;
  const today = `${taxYear + 1}-02-20`;
  const yes = ['blueApproved', 'doubleEntry', ...(given.yes ?? [])];
  const checklist = Object.fromEntries(YEAR_END_STEPS.map(step => [step, 'done']));
  const yearEnd = aYearEnd({
    taxYear,
    checklist,
    closingStockYen: 0,
    openingBalances: [],
    ...given.yearEnd,
  });
  const records = {...given, profiles: [profile], yearEnds: [yearEnd]};
  const books = booksFrom(records);
  const record: Partial<InputOf<'returns'>> = {
    taxYear,
    answers: Object.fromEntries(QUESTION_KEYS.map(key => [key, yes.includes(key)])),
    filer: FILER_DETAILS,
    refundAccount: {kind: 'registered'},
    ...given.taxReturn,
  };
  const inYear = <Paper>(papers: Paper[] = []) => papers.map(paper => ({...paper, taxYear}));
  const papers = {slips: inYear(given.slips), items: inYear(given.items)};
  const family = [record.spouse, ...(record.relatives ?? [])].flatMap(member => member?.id ?? []);
  const numbersHeld = [FILER_ID, ...family];
  const numberOf = (nth: number) =>
    `${99_990_000_100 + nth}${checkDigitOf(`${99_990_000_100 + nth}`)}`;
  return {
    books,
    prepared: prepared({...records, ...papers, returns: [record], numbersHeld, today}, taxYear),
    consumption: prepareConsumptionTax(
      books,
      given.consumption ? [{id, taxYear, ...given.consumption}] : [],
      taxYear,
    ),
    refundEntries: given.entries ?? [],
    myNumbers: new Map(numbersHeld.map((holder, nth) => [holder, {digits: numberOf(nth)}])),
    certificates: attachableCertificates(given.files ?? [], taxYear),
    consumptionVersion2026: given.consumptionVersion2026 ?? '23.2.0',
  };
}
