import {type IsoDate, yearOf} from './dates';
import {Refusal} from './refusal';
import {type Text, text} from './text';

/** The years whose law Choba holds. Any other is refused, never guessed from its neighbour. */
export const TAX_YEARS = [2024, 2025, 2026, 2027] as const;
export type TaxYear = (typeof TAX_YEARS)[number];

/** Those whose law is final and whose forms are published. The later ones are forecasts. */
const FILEABLE_YEARS = [2024, 2025, 2026] as const satisfies readonly TaxYear[];
export type FileableYear = (typeof FILEABLE_YEARS)[number];

/** 15 March of the next year, moved off a weekend (所得税法 第120条, 国税通則法 第10条). */
export const INCOME_TAX_DEADLINES: Record<TaxYear, IsoDate> = {
  2024: '2025-03-17',
  2025: '2026-03-16',
  2026: '2027-03-15',
  2027: '2028-03-15',
};

const FIRST_YEAR = Math.min(...TAX_YEARS);
const LAST_YEAR = Math.max(...TAX_YEARS) as TaxYear;

export const UNSUPPORTED_YEAR: Text = text(
  `対応しているのは${FIRST_YEAR}年分から${LAST_YEAR}年分までです`,
  `Choba covers the tax years ${FIRST_YEAR} to ${LAST_YEAR}`,
);

export const OUTSIDE_YEAR: Text = text(
  '年分の期間内の日付にしてください',
  'The date must fall inside the tax year',
);

export function isTaxYear(year: number): year is TaxYear {
  return TAX_YEARS.includes(year as TaxYear);
}

export function isFileable(year: TaxYear): year is FileableYear {
  return FILEABLE_YEARS.includes(year as FileableYear);
}

/** The year whose paper forms to draw. A forecast is drafted on the latest. */
export function formYearOf(year: TaxYear): FileableYear {
  return isFileable(year) ? year : (Math.max(...FILEABLE_YEARS) as FileableYear);
}

export function requireTaxYear(year: number): TaxYear {
  if (!isTaxYear(year)) {
    throw new Refusal('invalid', UNSUPPORTED_YEAR);
  }
  return year;
}

/** Last year until its filing deadline has passed, then this year. */
export function defaultTaxYear(today: IsoDate): TaxYear {
  return TAX_YEARS.find(year => today <= INCOME_TAX_DEADLINES[year]) ?? LAST_YEAR;
}

export function begunTaxYears(today: IsoDate): TaxYear[] {
  return TAX_YEARS.filter(year => year <= yearOf(today));
}
