import {text} from '../../../text';
import {type Relief, RELIEFS} from '../rules';
import {type Columns, columns, percentOf} from './columns';
import {creditBasis, type SalesLines} from './salesLines';

/** 付表6. The NTA has published no form for 3割特例, which is taken to round in the same places. */
export type ReliefSchedule = {
  kind: 'relief';
  /** ⑥ */
  basis: Columns;
  /** ⑦, and 第一表 ④. */
  credit: Columns;
};

export function reliefSchedule(relief: Relief, sales: SalesLines): ReliefSchedule {
  const {creditPercent, law} = RELIEFS[relief];
  const basis = creditBasis(sales);
  const meaning = text(
    `実際の経費にかかわらず、売上の消費税の${creditPercent}%を差し引けます`,
    `${creditPercent}% of the tax on sales comes off, whatever you spent`,
  );
  return {
    kind: 'relief',
    basis,
    credit: columns(
      text('特別控除税額', 'Special credit'),
      ({key}) => percentOf(meaning, basis[key], creditPercent),
      law,
    ),
  };
}
