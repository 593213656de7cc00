import {type FileableYear, formYearOf, type TaxYear} from '@choba/core/taxYears';

type RowLimits = {parties: number; staff: number; family: number; assets: number};

type Layout = {
  blue: RowLimits & {
    /** The page that repeats the year and the name. */
    namedPage: 2 | 3;
  };
  white: RowLimits;
};

/** KOA210 11.0 and KOA110 12.0. */
const FROM_2023: Layout = {
  blue: {parties: 4, staff: 4, family: 4, assets: 7, namedPage: 2},
  white: {parties: 4, staff: 3, family: 3, assets: 6},
};

/** KOA210 12.0 and KOA110 13.0. */
const FROM_2026: Layout = {
  blue: {parties: 3, staff: 4, family: 4, assets: 7, namedPage: 3},
  white: {parties: 3, staff: 2, family: 3, assets: 6},
};

const LAYOUTS: Record<FileableYear, Layout> = {
  2024: FROM_2023,
  2025: FROM_2023,
  2026: FROM_2026,
};

/** How many rows the year's statements have. */
export function layoutOf(taxYear: TaxYear): Layout {
  return LAYOUTS[formYearOf(taxYear)];
}
