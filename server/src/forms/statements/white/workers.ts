import {etaxText} from '@choba/core/filing/characters';
import type {FamilyWorker, Worker} from '@choba/core/records/yearEnd';
import type {Sum} from '../../etax/sums';
import {tagged} from '../../etax/tags';
import {FURTHER_SHEETS} from '../../form';
import {amount, centred, entry, label, spread, struck} from '../../pdf/cells';
import {titled} from '../../pdf/headings';
import {across, down, heavy} from '../../pdf/layout';
import type {Part} from '../../pdf/sheet';
import {type Block, type Leaf} from '../leaves';
import {ageOf, fitStaff, type Pay, payOf, WITHHELD} from '../workers';

// prettier-ignore
const STAFF = {
  row: {months: 'AIH00040', wages: 'AIH00050', bonus: 'AIH00060', total: 'AIH00070', withheld: 'AIH00080'},
  rest: {months: 'AIH00110', wages: 'AIH00120', bonus: 'AIH00130', total: 'AIH00140', withheld: 'AIH00150'},
  all: {months: 'AIH00170', wages: 'AIH00180', bonus: 'AIH00190', total: 'AIH00200', withheld: 'AIH00210'},
};

export const WORKER_SUMS: readonly Sum[] = [
  ...(Object.keys(STAFF.all) as (keyof Pay)[]).map(key => ({
    total: STAFF.all[key],
    of: [STAFF.row[key], STAFF.rest[key]],
  })),
  {total: 'AIJ00060', of: ['AIJ00050', 'AIJ00056']},
];

const NAME = label('氏　　名（年齢）');

function nameAndAge(worker: Worker | undefined, taxYear: number, between: string): Part {
  return entry(worker && `${worker.name}${between}（${ageOf(worker, taxYear)}歳）`);
}

function staffRow(who: Part, months: Part, paid: Part, total: Part, withheld: Part): Part {
  return across([120, who], [30, months], [100, paid], [100, total], [133, withheld]);
}

function payRow(who: Part, workers: readonly Worker[]): Part {
  const pay = payOf(workers);
  const paid = down(amount(pay.wages), amount(pay.bonus));
  return staffRow(who, centred(pay.months), paid, amount(pay.total), amount(pay.withheld));
}

/** 給料賃金の内訳 */
export function staffBlock(staff: readonly Worker[], room: number, taxYear: number): Block {
  const {named, others} = fitStaff(staff, room);
  const wide = (name: string) => spread(name, {pad: 10, size: 7});
  const paid = down(wide('給料賃金'), wide('賞与'));
  const rows = down(
    ...Array.from({length: room}, (_, n) =>
      payRow(nameAndAge(named[n], taxYear, '\n'), named.slice(n, n + 1)),
    ),
    payRow(label(`その他（${others.length || '　　'}人分）`), others),
    payRow(across([2, label('計')], label('延べ\n従事\n月数')), staff),
  );
  const headings = staffRow(NAME, label('従事\n月数'), paid, wide('合計'), label(WITHHELD));
  return {
    content: {
      AIH00000: {
        AIH00010: named.map(worker => ({
          AIH00020: etaxText(worker.name, 30),
          AIH00030: ageOf(worker, taxYear),
          ...tagged(STAFF.row, payOf([worker])),
        })),
        AIH00090: {AIH00100: others.length, ...tagged(STAFF.rest, payOf(others))},
        AIH00160: tagged(STAFF.all, payOf(staff)),
      },
    },
    part: titled('○給料賃金の内訳', heavy(down(headings, [9, rows]))),
  };
}

/** 事業専従者の氏名等 */
export function familyBlock({rows, later, room}: Leaf<FamilyWorker>, taxYear: number): Block {
  const laterMonths = payOf(later).months;
  const allMonths = payOf(rows).months + laterMonths;
  const row = (name: Part, relation: Part, months: Part) =>
    across([163, name], [71, relation], [44, months]);
  const drawn = Array.from({length: room}, (_, n) => {
    const worker = rows[n];
    return !worker && later.length > 0
      ? row(label(FURTHER_SHEETS), struck, centred(laterMonths))
      : row(nameAndAge(worker, taxYear, ''), centred(worker?.relation), centred(worker?.months));
  });
  const headings = row(NAME, spread('続柄', {pad: 10}), label('従事\n月数'));
  const total = row(struck, label('延べ従事月数'), centred(allMonths));
  return {
    content: {
      AIJ00000: {
        AIJ00010: rows.map(worker => ({
          AIJ00020: etaxText(worker.name, 30),
          AIJ00030: ageOf(worker, taxYear),
          AIJ00040: etaxText(worker.relation, 5),
          AIJ00050: worker.months,
        })),
        AIJ00052: later.length > 0 && {AIJ00054: FURTHER_SHEETS, AIJ00056: laterMonths},
        AIJ00060: allMonths,
      },
    },
    part: titled('○事業専従者の氏名等', heavy(down(headings, ...drawn, total))),
  };
}
