import {expect, test} from 'vitest';
import {monthRanges} from './monthRanges';

test('neighbouring months are written as a range', () => {
  expect(monthRanges([1, 2, 3, 7, 11, 12])).toEqual({
    ja: '1〜3月、7月、11〜12月',
    en: 'Jan–Mar, Jul, Nov–Dec',
  });
});
