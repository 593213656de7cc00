import type {ComputedTax} from '@choba/core/tax/consumption/compute';
import type {ConsumptionFiling} from '@choba/core/tax/consumption/filing';

/** A draft lacks the base period's sales. */
export type ReturnFigures = ComputedTax &
  Pick<ConsumptionFiling, 'form'> &
  Partial<ConsumptionFiling>;

/** The two returns number their tags alike within each part, under these prefixes. */
// prettier-ignore
export const VARIANTS = {
  general: {
    code: 'SHA010',
    style: '第3－(1)号様式',
    use: '一般用',
    first: {filer: 'AAI', national: 'AAJ', local: 'AAK', notes: 'AAL'},
    second: {filer: 'AAN', base: 'AAP', sales: 'AAQ', tax: 'AAS', taxByRate: 'AAT', returns: 'AAU', returnsByKind: 'AAV', local: 'AAW'},
  },
  simplified: {
    code: 'SHA020',
    style: '第3－(3)号様式',
    use: '簡易課税用',
    first: {filer: 'ABH', national: 'ABI', local: 'ABJ', notes: 'ABK'},
    second: {filer: 'ABM', base: 'ABO', sales: 'ABP', tax: 'ABR', taxByRate: 'ABS', returns: 'ABT', returnsByKind: 'ABU', local: 'ABV'},
  },
} as const;
