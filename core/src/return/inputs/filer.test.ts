import {expect, test} from 'vitest';
import {TAX_OFFICES, taxOfficeOf} from '../taxOffices';
import {filerSchema} from './filer';

test.each([
  ['phone', '０９０１２３４５６７８', '090-1234-5678'],
  ['phone', '0312345678', '03-1234-5678'],
  ['phone', '(0422) 12ー3456', '0422-12-3456'],
  ['phone', '090-1234', undefined],
  ['postcode', '〒１００－００１３', '1000013'],
  ['postcode', '100-001', undefined],
  ['kana', 'やまだ　ﾊﾅｺ ', 'ヤマダ ハナコ'],
  ['kana', '山田', undefined],
  ['eTaxId', '1234 5678 9012 3456', '1234567890123456'],
  ['eTaxId', '123456789018', undefined],
])('the %s typed as “%s” is kept as %s', (field, typed, kept) => {
  expect(filerSchema.shape[field].safeParse(typed).data).toBe(kept);
});

test('the 524 tax offices have their own codes, in 47 prefectures', () => {
  expect(new Set(TAX_OFFICES.map(({code}) => code)).size).toBe(524);
  expect(new Set(TAX_OFFICES.map(({prefecture}) => prefecture.ja)).size).toBe(47);
  expect(taxOfficeOf('01101')).toMatchObject({name: '麹町', prefecture: {ja: '東京都'}});
});
