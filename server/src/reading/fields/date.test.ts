import {expect, test} from 'vitest';
import {pickDate} from './date';

const pick = (...rows) => pickDate([rows], '2026-06-30');

test.each([
  '2026年 3月 5日(木) 10:49',
  '2026年-3月-5日',
  '2026.-3.-5',
  '2026/03/0514:14:09',
  '2026/3/59:14',
  '0101442501012618582026/03/05 13:19',
  '2O26年O3月O5日',
  '2026隼3目5日',
  '令和8年3月5日',
  'R8.3.5',
  '8年3月5日',
  '-8.-3.-5',
  "'26年03月05日",
  '26/03/05 20:14',
  '26-03-0512:41',
  'ご利用日\t20260305',
  'March 5, 2026',
  '05 Mar 2026',
  '03/05/2026',
])('%s', row => expect(pick(row).value).toBe('2026-03-05'));

test.each(['TEL 011-218-1502', '03-12-3456', '北7条東9丁目2-10', '2026年2月30日', '4902026030512'])(
  '%s is no date',
  row => expect(pick(row)).toEqual({value: null, sure: false}),
);

test.each([
  ['お支払期限 2026年4月30日', '請求日 2026年3月5日'],
  ['入庫 2026年3月4日 19:10', '精算 2026年3月5日 08:45'],
  ['2026年3月31日まで', '2026年3月5日'],
  ['2026年12月24日', '2026年3月5日'],
  ['再発行日 2026年6月1日(月) 10:12', 'ご利用日 2026年3月5日'],
  ['表示日 2026年6月1日(月) 10:12', '購入日 2026年3月5日'],
  ['前回ご利用日 2026年1月20日', '2026/03/05'],
  ['車検満了日 2026年6月1日(月)', '2026/03/05'],
  ['2026年3月31日(火)23:59まで', '26/03/05 12:00'],
  ['2026/3/1(日)10:00~2026/3/31(火)20:00', '2026/03/05'],
])('%s gives way to %s', (...rows) => {
  expect(pick(...rows)).toEqual({value: '2026-03-05', sure: true});
});

test.each([
  ['the weekday is another day’s', ['2026年3月6日(木) 10:49']],
  ['it has not come yet', ['2026年8月5日 10:49']],
  ['two are as likely', ['2026年3月5日', '2026年3月9日']],
  ['it stands under 有効期限', ['ポイント有効期限', '2026年5月31日']],
  ['a later day below is spelt more fully', ['26-03-05 12:10', '2026年4月1日(水) 9:00 改定']],
  ['day and month could be swapped', ['Date 03/05/2026 10:49']],
])('a date is in doubt when %s', (_, rows) => expect(pick(...rows).sure).toBe(false));

test('the day of the order is offered before the day of a download', () => {
  expect(pick('発行日 2026年6月1日', '注文日 2026年3月5日')).toEqual({
    value: '2026-03-05',
    sure: false,
  });
});

test('kana that only a later pass reads count against a date in every pass', () => {
  const passes = ['', 'より'].map(kana => ['2026/03/05', `2026年4月1日(水)${kana}`]);
  expect(pickDate(passes, '2026-06-30')).toEqual({value: '2026-03-05', sure: true});
});

test.each([
  ['令和六年六月二十七日', '2024-06-27'],
  ['令和七年十二月十日', '2025-12-10'],
])('%s is in kanji numerals', (row, value) => {
  expect(pickDate([[row]], '2027-01-08').value).toBe(value);
});
