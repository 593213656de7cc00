import {topicOf} from '../../deductions/topics';
import {sumBy} from '../../money';
import type {ItemKind} from '../../records/deductionItem';
import {asWritten, type Text, text} from '../../text';
import type {Circumstances} from '../circumstances';
import {INCOME_NAMES, type TypedIncomeKind} from '../inputs/amounts';
import {backedBy, type Detail, type DetailRow, type Form, type Question} from './question';

type Backing = Pick<Question, 'detail' | 'settledAs' | 'deliberate'>;

/** More than this are summed in one row, which leads to the whole list. */
const MOST_ITEMS_LISTED = 4;

export function amountNeeded({ja, en}: Text): Text {
  return text(`${ja}の金額を入力してください`, `${en}: enter the amount`);
}

/** For something that one form holds whole. Its rows sum up what has been entered there. */
export function formDetail(form: Form, needed: Text, rows: Omit<DetailRow, 'form'>[]): Detail {
  return {
    rows: rows.map(row => ({...row, form})),
    needed,
    add: rows.length > 0 ? undefined : {label: text('入力する', 'Enter the details'), form},
  };
}

export function incomeDetail({record, last}: Circumstances, kind: TypedIncomeKind): Backing {
  const topic = INCOME_NAMES[kind];
  const backing = backedBy(topic, {
    rows: record.incomes
      .filter(income => income.kind === kind)
      .map(({id, payer, grossYen}) => ({
        title: asWritten(payer),
        amountYen: grossYen,
        form: {name: 'income', kind, id},
      })),
    needed: amountNeeded(topic),
    add: {
      label: text(`${topic.ja}を追加`, `Add ${topic.en.toLowerCase()}`),
      form: {name: 'income', kind},
    },
  });
  return {...backing, deliberate: last?.incomes.some(income => income.kind === kind)};
}

/** A new item starts as the first of `kinds`. */
export function itemDetail(
  {items}: Circumstances,
  kinds: readonly [ItemKind, ...ItemKind[]],
  topic: Text,
  addLabel: Text,
  start: {countSeparately?: boolean} = {},
): Backing {
  const own = items.filter(item => kinds.includes(item.kind));
  const summed: DetailRow = {
    title: text(`${own.length}件`, `${own.length} items`),
    amountYen: sumBy(own, item => item.amountYen),
    form: {name: 'allItems', topic: topicOf(kinds[0])},
  };
  return backedBy(topic, {
    rows:
      own.length > MOST_ITEMS_LISTED
        ? [summed]
        : own.map(({id, kind, payee, amountYen}) => ({
            title: asWritten(payee),
            amountYen,
            form: {name: 'item', kind, id},
          })),
    needed: amountNeeded(topic),
    add: {label: addLabel, form: {name: 'item', kind: kinds[0], ...start}},
  });
}
