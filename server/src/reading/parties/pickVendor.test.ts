import {expect, test} from 'vitest';
import {pickVendor} from './pickVendor';

const printed = (text, confidence, placeScore) => ({line: {text, confidence}, placeScore});

test('a garbled line is not offered beside the likeliest name', () => {
  const lines = [
    printed('株式会社あおぞら文具', 0.95, 3),
    printed('稚あおそら文貝', 0.6, 3),
    printed('みどり工房', 0.9, 1),
  ];
  expect(pickVendor(lines, []).candidates).toEqual(['株式会社あおぞら文具', 'みどり工房']);
});

test('a garbled line is still the guess where there is no better', () => {
  expect(pickVendor([printed('あおそら文貝', 0.6, 3)], [])).toMatchObject({
    candidates: ['あおそら文貝'],
    sure: false,
  });
});

test.each([
  '〒100-0001 若葉運送株式会社',
  '登録名称 若葉運送株式会社',
  '若葉運送株式会社 〒100-0001',
])('the name is taken out of %s', line =>
  expect(pickVendor([printed(line, 0.95, 1)], []).candidates).toEqual(['若葉運送株式会社']),
);
