import {etaxText} from '@choba/core/filing/characters';
import type {FamilyWorker, Worker} from '@choba/core/records/yearEnd';
import type {Elements} from '../../etax/elements';
import type {Sum} from '../../etax/sums';
import {FURTHER_SHEETS} from '../../form';
import {amount, centred, entry, label, spread, struck} from '../../pdf/cells';
import {titled} from '../../pdf/headings';
import {across, down, heavy} from '../../pdf/layout';
import type {Part} from '../../pdf/sheet';
import {type Block, type Leaf} from '../leaves';
import {ageOf, fitStaff, type Pay, payOf, WITHHELD} from '../workers';

type PayTags = Record<keyof Pay | 'paid', string>;

// prettier-ignore
const STAFF = {
  row: {months: 'AMF01110', paid: 'AMF01120', wages: 'AMF01130', bonus: 'AMF01140', total: 'AMF01150', withheld: 'AMF01160'},
  rest: {months: 'AMF01190', paid: 'AMF01200', wages: 'AMF01210', bonus: 'AMF01220', total: 'AMF01230', withheld: 'AMF01240'},
  all: {months: 'AMF01260', paid: 'AMF01270', wages: 'AMF01280', bonus: 'AMF01290', total: 'AMF01300', withheld: 'AMF01310'},
};
// prettier-ignore
const FAMILY = {
  row: {months: 'AMF01370', paid: 'AMF01380', wages: 'AMF01390', bonus: 'AMF01400', total: 'AMF01410', withheld: 'AMF01420'},
  rest: {months: 'AMF01423', paid: 'AMF01424', wages: 'AMF01425', bonus: 'AMF01426', total: 'AMF01427', withheld: 'AMF01428'},
  all: {months: 'AMF01440', paid: 'AMF01450', wages: 'AMF01460', bonus: 'AMF01470', total: 'AMF01480', withheld: 'AMF01490'},
};

export const WAGE_SUMS: readonly Sum[] = [STAFF, FAMILY].flatMap(({row, rest, all}) =>
  (['months', 'wages', 'bonus', 'total', 'withheld'] as const).map(key => ({
    total: all[key],
    of: [row[key], rest[key]],
  })),
);

function payElements(tags: PayTags, workers: readonly Worker[]): Elements {
  const pay = payOf(workers);
  return {
    [tags.months]: pay.months,
    [tags.paid]: {[tags.wages]: pay.wages, [tags.bonus]: pay.bonus, [tags.total]: pay.total},
    [tags.withheld]: pay.withheld,
  };
}

function payRow(who: Part, workers: readonly Worker[]): Part {
  const pay = payOf(workers);
  const paid = across(amount(pay.wages), amount(pay.bonus), amount(pay.total));
  return across([195, who], [32, centred(pay.months)], [290, paid], [134, amount(pay.withheld)]);
}

function payTable(
  title: string,
  [who, wages]: [Part, string],
  rows: Part[],
  all: readonly Worker[],
) {
  const paid = down(
    spread('支給額', {pad: 36, size: 7}),
    across(...[wages, '賞与', '合計'].map(name => spread(name, {pad: 10, size: 7}))),
  );
  const headings = across(
    [195, who],
    [32, label('従事\n月数')],
    [290, paid],
    [134, label(WITHHELD)],
  );
  const total = payRow(across([3, label('計')], label('延べ従\n事月数')), all);
  return titled(title, heavy(down([1.1, headings], ...rows, total)));
}

const NAME = spread('氏名', {pad: 18});

/** 給料賃金の内訳 */
export function staffBlock(staff: readonly Worker[], room: number, taxYear: number): Block {
  const {named, others} = fitStaff(staff, room);
  const who = (name: Part, age: Part) => across([163, name], [32, age]);
  const rows = Array.from({length: room}, (_, n) => {
    const worker = named[n];
    const age = centred(worker && ageOf(worker, taxYear));
    return payRow(who(entry(worker?.name), age), worker ? [worker] : []);
  });
  const rest = payRow(who(label(`その他（${others.length || '　　'}人分）`), struck), others);
  return {
    content: {
      AMF01070: {
        AMF01080: named.map(worker => ({
          AMF01090: etaxText(worker.name, 30),
          AMF01100: ageOf(worker, taxYear),
          ...payElements(STAFF.row, [worker]),
        })),
        AMF01170: {AMF01180: others.length, ...payElements(STAFF.rest, others)},
        AMF01250: payElements(STAFF.all, staff),
      },
    },
    part: payTable(
      '○給料賃金の内訳',
      [who(NAME, label('年齢')), '給料賃金'],
      [...rows, rest],
      staff,
    ),
  };
}

/** 専従者給与の内訳 */
export function familyWagesBlock({rows, later, room}: Leaf<FamilyWorker>, taxYear: number): Block {
  const all = [...rows, ...later];
  const who = (name: Part, relation: Part, age: Part) =>
    across([127, name], [36, relation], [32, age]);
  const drawn = Array.from({length: room}, (_, n) => {
    const worker = rows[n];
    if (!worker && later.length > 0) {
      return payRow(label(FURTHER_SHEETS), later);
    }
    const age = centred(worker && ageOf(worker, taxYear));
    return payRow(who(entry(worker?.name), centred(worker?.relation), age), worker ? [worker] : []);
  });
  return {
    content: {
      AMF01320: {
        AMF01330: rows.map(worker => ({
          AMF01340: etaxText(worker.name, 30),
          AMF01350: etaxText(worker.relation, 5),
          AMF01360: ageOf(worker, taxYear),
          ...payElements(FAMILY.row, [worker]),
        })),
        AMF01421: later.length > 0 && {
          AMF01422: FURTHER_SHEETS,
          ...payElements(FAMILY.rest, later),
        },
        AMF01430: payElements(FAMILY.all, all),
      },
    },
    part: payTable(
      '○専従者給与の内訳',
      [who(NAME, label('続柄'), label('年齢')), '給料'],
      drawn,
      all,
    ),
  };
}
