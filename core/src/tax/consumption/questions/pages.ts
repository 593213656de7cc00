import {groupBy} from '../../../lists';
import {
  type AnswerKey,
  blankConsumptionReturn,
  consumptionReturnSchema,
} from '../../../records/consumptionReturn';
import {type Text, text} from '../../../text';
import {check} from '../../../validation';
import type {Section, Step} from './flow';

/** One screen of questions. `left` counts those that are unanswered. */
export type Page = {id: Section; title: Text; steps: Step[]; left: number};

const TITLES: Record<Section, Text> = {
  liability: text('申告が必要かどうか', 'Whether you must file'),
  method: text('使える計算方法', 'Which methods you can use'),
  adjustments: text('帳簿にないこと', 'What the books do not show'),
};

export function pagesOf(all: readonly Step[]): Page[] {
  return Array.from(
    groupBy(all, step => step.section),
    ([id, steps]) => ({
      id,
      title: TITLES[id],
      steps,
      left: steps.filter(step => step.answer === undefined).length,
    }),
  );
}

/** The page that a `Place`'s step names or holds. */
export function pageAt(pages: readonly Page[], step: string | undefined): Page | undefined {
  return pages.find(({id, steps}) => id === step || steps.some(({key}) => key === step));
}

/** The first page with a question left, of all or of those after `current`. */
export function nextOpenPage(pages: readonly Page[], current?: Page): Page | undefined {
  return pages.slice(current ? pages.indexOf(current) + 1 : 0).find(page => page.left > 0);
}

/** Why something typed cannot be stored as that answer, if it cannot. */
export function problemWith(taxYear: number, key: AnswerKey, typed: unknown): Text | undefined {
  const record = {...blankConsumptionReturn(taxYear), answers: {[key]: typed}};
  const checked = check(consumptionReturnSchema, record);
  return checked.ok ? undefined : Object.values(checked.fields)[0];
}
