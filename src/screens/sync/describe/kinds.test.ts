import {COLLECTION_NAMES, COLLECTIONS} from '@choba/core/api/collections';
import {chartOf} from '@choba/core/books/chart';
import {differencesOf, factsOf} from '@choba/core/describe/compare';
import {blankReturn} from '@choba/core/records/taxReturn';
import {newMember} from '@choba/core/return/inputs/familyMember';
import {expect, test} from 'vitest';
import {z} from 'zod';
import {anEntry, aProfile, credit, debit} from '../../../../test/support/records';
import {kindOf} from './kinds';
import {namesIn} from './names';

const names = namesIn({
  chart: chartOf([]),
  documents: new Map(),
  entries: new Map(),
  profile: aProfile(),
  profiles: [],
  slips: [],
  today: '2027-02-20',
});
const partsOf = (collection, record) => kindOf(collection).parts(record, names);
const compare = (collection, mine, theirs) =>
  differencesOf(partsOf(collection, mine), partsOf(collection, theirs));
const inEnglish = differences =>
  differences.map(({label, mine, theirs}) => [label, ...mine, ...theirs].map(words => words.en));

const VALUES_BY_NAME = [
  [/^(accountId|parentId)$/, ['cash', 'bank']],
  [/(^date|Date|On)$/, ['2026-03-05', '2026-04-06']],
  [/(^year|Year)$/, [2026, 2025]],
  [/^taxOffice$/, ['01101', '01103']],
  [/^(?!eTaxId).*(Id|Key)$/, ['rawId1', 'rawId2']],
  [/^id$/, ['rawId']],
];

/** A value with everything filled in, then one for each way in which a single part can differ from it. */
function variantsOf(shape, name) {
  if (shape.anyOf ?? shape.oneOf) {
    return (shape.anyOf ?? shape.oneOf).flatMap(each => variantsOf(each, name));
  }
  if (Array.isArray(shape.type)) {
    return shape.type.flatMap(type => variantsOf({...shape, type}, name));
  }
  if (shape.enum || 'const' in shape) {
    return shape.enum ?? [shape.const];
  }
  if (shape.type === 'array') {
    return [...variantsOf(shape.items, name).map(item => [item]), []];
  }
  if (shape.type === 'object') {
    const keys = shape.propertyNames?.enum ?? Object.keys(shape.properties);
    const all = keys.map(key => [
      key,
      variantsOf(shape.properties?.[key] ?? shape.additionalProperties, key),
    ]);
    const full = Object.fromEntries(all.map(([key, [first]]) => [key, first]));
    return [
      full,
      ...all.flatMap(([key, values]) => values.slice(1).map(value => ({...full, [key]: value}))),
    ];
  }
  const named = VALUES_BY_NAME.find(([pattern]) => pattern.test(name))?.[1];
  return {
    null: [null],
    boolean: [true, false],
    integer: named ?? [3, 4],
    string: named ?? ['甲', '乙'],
  }[shape.type];
}

const RAW = /[a-z][A-Z]|_|[{}[\]"]|\b(undefined|null|true|false|NaN)\b|\d{4}-\d\d-\d\d|^[a-z]+$|^$/;

test.each(COLLECTION_NAMES.filter(name => COLLECTIONS[name].writes.includes('save')))(
  'a change to any field of %s is a labelled difference, in words',
  collection => {
    const [full, ...changed] = variantsOf(z.toJSONSchema(COLLECTIONS[collection].schema));
    const {kind, name = kind} = kindOf(collection).heading(full, names);
    const parts = partsOf(collection, full);
    const said = [kind, name];
    expect(compare(collection, full, full)).toEqual([]);
    for (const other of changed) {
      const field = Object.keys(full).find(key => full[key] !== other[key]);
      const differences = differencesOf(parts, partsOf(collection, other));
      expect(differences, `${field}: ${JSON.stringify(other[field])}`).not.toEqual([]);
      said.push(...differences.flatMap(({label, mine, theirs}) => [label, ...mine, ...theirs]));
    }
    const words = new Set(said.flatMap(({ja, en}) => [ja, en]));
    expect([...words].filter(each => RAW.test(each.replaceAll('iDeCo', 'IDECO')))).toEqual([]);
  },
);

test('two copies of an entry differ in yen and words, even by an account that this device lacks', () => {
  const mine = anEntry();
  const theirs = {
    ...mine,
    documentId: 'new',
    lines: [debit('new', 1320, {taxRate: 8}), credit('cash', 1320)],
  };
  expect(inEnglish(compare('entries', mine, theirs))).toEqual([
    [
      'Amount › Debit',
      'Supplies · ¥1,100 · 10%',
      'An account added on another device · ¥1,320 · Reduced 8%',
    ],
    ['Amount › Credit', 'Cash · ¥1,100', 'Cash · ¥1,320'],
    ['Attached document', 'None', 'A document that is not on this device'],
  ]);
});

test('answers go by their questions, and a relative on one side alone is told whole', () => {
  const child = newMember('a', {name: '太郎', relation: 'child', birthDate: '2015-04-02'});
  const mother = newMember('b', {name: '梅', relation: 'mother'});
  const mine = {...blankReturn(2026), answers: {pension: false}, relatives: [child]};
  const theirs = {...blankReturn(2026), relatives: [mother, {...child, birthDate: '2015-04-20'}]};
  expect(inEnglish(compare('returns', mine, theirs))).toEqual([
    ['Did you receive a public pension?', 'No', 'Not answered'],
    ['Someone you support › 太郎 › Date of birth', '2 Apr 2015', '20 Apr 2015'],
    [
      'Someone you support › 梅',
      'None',
      'Full name: 梅',
      'Relation: Mother',
      'Where they live: With you',
    ],
  ]);
});

test('against a deletion, a record tells all that is filled in', () => {
  const facts = factsOf(partsOf('entries', anEntry()));
  expect(facts.map(({words}) => words.ja)).toEqual([
    '2026年3月5日',
    '2026年分',
    'コピー用紙',
    '消耗品費 · ¥1,100 · 10%',
    '現金 · ¥1,100',
    '確定済み',
    '手入力',
  ]);
});
