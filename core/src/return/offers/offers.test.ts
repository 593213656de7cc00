import {describe, expect, test} from 'vitest';
import {aSlip} from '../../../../test/certificates/records';
import {anEntry, credit, debit} from '../../../../test/support/records';
import {chartOf} from '../../books/chart';
import {countedItems} from '../../deductions/counted';
import {bookedPayments} from './bookedPayments';
import {offersOf} from './offers';

const paid = (description, yen = 10_000, changes = {}) =>
  anEntry({description, lines: [debit('ownerDrawings', yen), credit('bank', yen)], ...changes});
const received = (description, yen) =>
  anEntry({description, lines: [debit('bank', yen), credit('ownerFunds', yen)]});

const NOTHING = {taxYear: 2026, items: [], slips: [], prepaidYen: 0};
const offers = (entries, claimed = {}) =>
  offersOf(bookedPayments(entries, chartOf([]), 2026), {...NOTHING, ...claimed});
const totals = (entries, claimed = {}) =>
  Object.fromEntries(offers(entries, claimed).map(({id, figure}) => [id, figure.amountYen]));

describe('reading the journal', () => {
  test.each([
    ['ｺｸﾐﾝﾈﾝｷﾝ', 'nationalPension'],
    ['厚生労働省年金局', 'nationalPension'],
    ['全国国民年金基金', 'pensionFund'],
    ['国民年金基金連合会', 'ideco'],
    ['ｺｸﾐﾝﾈﾝｷﾝｷｷﾝﾚﾝｺﾞｳｶｲ', 'ideco'],
    ['ｉＤｅＣｏ（小規模企業共済等掛金）', 'ideco'],
    ['ｼﾖｳｷﾎﾞｷｷﾞﾖｳｷﾖｳｻｲ', 'smallBusiness'],
    ['ｽｷﾞﾅﾐｸ ｺｸﾎ', 'nationalHealth'],
    ['国民健康保険税 3期', 'nationalHealth'],
    ['介護保険料', 'longTermCare'],
    ['後期高齢者医療保険料', 'elderlyHealth'],
  ])('%s is %s', (description, scheme) => {
    expect(totals([paid(description), paid(description)])).toEqual({[scheme]: 20_000});
  });

  test.each(['個人年金', '国民年金、健康保険', '国保 延滞金', 'あさがお生命 介護保険', 'ｺｸﾎｳｶﾝ'])(
    '%s is not offered',
    description => expect(totals([paid(description)])).toEqual({}),
  );

  test('only the year’s confirmed private spending counts, less refunds but not benefits', () => {
    const entries = [
      paid('国民年金', 200_000),
      received('国民年金 還付', 15_000),
      received('国民年金', 130_000),
      paid('国民年金', 1, {status: 'toReview'}),
      paid('国民年金', 2, {date: '2027-01-04'}),
      paid('健康保険', 4, {lines: [debit('welfare', 4), credit('bank', 4)]}),
    ];
    expect(totals(entries)).toEqual({nationalPension: 185_000});
  });
});

describe('counting a premium once', () => {
  const entries = [paid('国民年金', 200_000)];
  const accepted = offers(entries)[0].item;
  const typed = changes => ({...accepted, id: 'typed', importKey: null, ...changes});
  const counted = (...items) => countedItems(items, [], '').map(item => item.amountYen);

  test('nothing is offered that an item or a slip may hold', () => {
    expect(totals(entries, {items: [typed({amountYen: 199_000})]})).toEqual({});
    expect(totals(entries, {items: [typed({scheme: null})]})).toEqual({});
    expect(totals(entries, {slips: [aSlip({nationalPensionYen: 190_000})]})).toEqual({});
    expect(offers(entries, {items: [typed({scheme: 'nationalHealth'})]})).toHaveLength(1);
  });

  test('an accepted total is offered again only when the journal changes', () => {
    const items = [{...accepted, id: 'held', amountYen: 195_000}];
    expect(offers(entries, {items})).toEqual([]);
    expect(offers([...entries, paid('国民年金')], {items})).toMatchObject([
      {item: {amountYen: 210_000}, outdatedId: 'held'},
    ]);
  });

  test('a later paper takes its place, unless the filer says that it is separate', () => {
    expect(counted(accepted, typed({}))).toEqual([200_000]);
    expect(counted(accepted, typed({amountYen: 199_000, importKey: 'a-b'}))).toEqual([199_000]);
    expect(counted({...accepted, countSeparately: true}, typed({}))).toEqual([200_000, 200_000]);
  });

  test('a total accepted on two devices counts once', () => {
    expect(counted(accepted, {...accepted, id: 'other'})).toEqual([200_000]);
  });
});

test('prepaid tax is told from last year’s by its name or its two equal instalments', () => {
  const tax = (date, yen, description = '申告所得税') => paid(description, yen, {date});
  const spring = tax('2026-04-23', 300_000);
  const year = [spring, tax('2026-07-31', 100_000), tax('2026-11-30', 100_000)];
  expect(totals(year)).toEqual({incomeTax: 200_000});
  expect(totals(year, {prepaidYen: 150_000})).toEqual({});
  expect(totals(year.slice(0, 2))).toEqual({});
  expect(totals([spring, tax('2026-06-25', 200_000, '予定納税')])).toEqual({incomeTax: 200_000});
  expect(totals([tax('2026-01-15', 100_000, '予定納税 第2期')]), 'last year’s, paid late').toEqual(
    {},
  );
});
