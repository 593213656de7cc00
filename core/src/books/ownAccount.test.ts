import {expect, test} from 'vitest';
import {chartOf} from './chart';
import {ownAccountOf, possibleParents} from './ownAccount';

const form = {
  id: 'a',
  name: '自動車保険',
  parentId: 'insurance',
  defaultTaxRate: null,
  archived: false,
};
const saved = ownAccountOf(form, chartOf([]));
const chart = chartOf([saved]);

test('an account takes its kind and rate from its parent, and keeps that kind', () => {
  expect(saved).toMatchObject({kind: 'expense', defaultTaxRate: 'exempt'});
  expect(new Set(possibleParents(chart, saved).map(({kind}) => kind))).toEqual(
    new Set(['expense']),
  );
});

test('a name is refused when another account has it, in either language', () => {
  expect(ownAccountOf({...form, archived: true}, chart).archived).toBe(true);
  expect(() => ownAccountOf({...form, id: 'b'}, chart)).toThrow('Another account has this name');
  expect(() => ownAccountOf({...form, name: 'ｃａｓｈ'}, chart)).toThrow(
    'Another account has this name',
  );
});
