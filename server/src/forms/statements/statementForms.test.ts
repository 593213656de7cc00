import {computeIncomeTax} from '@choba/core/tax/income/compute';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {designerBooks} from '../../../../dev/filers/books/designer';
import {shopBooks} from '../../../../dev/filers/books/shop';
import {anAsset, booksFrom, closed} from '../../../../test/support/books';
import {boxesOf, pagesOf, xtxOf} from '../../../../test/support/filedForms';
import {filingYearOf, type YearRecords} from '../../../../test/support/filingYear';
import {twoYears} from '../../../../test/support/generatedBooks';
import {anEntry, credit, debit} from '../../../../test/support/records';
import {given} from '../../../../test/support/workedReturn';
import {assertSums} from '../etax/sums';
import {sourceOf} from '../fillForms';
import {renderForms} from '../printout';
import {statementForms} from './statementForms';

const BLUE = {mode: 'business', returnType: 'blue'} as const;
const WHITE = {mode: 'business', returnType: 'white'} as const;

const sale = (yen: number, counterparty = '', date = '2026-04-10') =>
  anEntry({date, counterparty, lines: [debit('bank', yen), credit('sales', yen)]});
const paid = (account: string, yen: number, counterparty = '') =>
  anEntry({counterparty, lines: [debit(account, yen), credit('bank', yen)]});
const upTo = <T>(count: number, make: (n: number) => T) =>
  Array.from({length: count}, (_, n) => make(n + 1));
const worker = (n: number) => ({
  name: `働き手${n}`,
  birthDate: '1990-12-31',
  months: 12,
  payYen: n * 100_000,
});

const boxes = (records: YearRecords) => boxesOf(xtxOf(records));
const printed = async (records: YearRecords) =>
  pagesOf(await renderForms(filingYearOf(records), 'blueStatement', 'copy'));

describe('青色申告決算書', () => {
  const designer = {...designerBooks, profile: BLUE};

  test('each of the designer’s figures is in its box', () => {
    expect(boxes(designer)).toMatchObject({
      AMF00100: '6600000',
      AMF00210: '90000',
      AMF00220: '140000',
      AMF00230: '120000',
      AMF00280: '240000',
      AMF00290: '330000',
      AMF00340: '360000',
      AMF00380: '1280000',
      AMF00500: '5320000',
      AMF00510: '650000',
      AMF00530: '4670000',
      AMF00930: '550000',
      AMF02200: '1200000',
      AMF02210: '360000',
      AMF01550: '650000',
      AMF02290: '4400000|2200000',
      AMF01790: '措法28の2',
      AMG00090: '1200000',
      AMG00310: '498950',
      AMG00030: '電子マネー',
      AMG00750: '5320000',
    });
  });

  test('its four pages print the same figures beside the same names', async () => {
    const pages = await printed(designer);
    expect(pages).toHaveLength(4);
    expect(pages[0]).toContain('令和8年分所得税青色申告決算書');
    expect(pages[0]).toContain('地代家賃23360,000');
    expect(pages[1]).toContain('12550,000');
    expect(pages[2]).toContain('措法28の2');
    expect(pages[3]).toContain('売掛金498,950498,950');
  });

  test('every printed expense has a tag of its own', () => {
    // prettier-ignore
    const tags = {taxes: 190, packing: 200, advertising: 240, entertainment: 250, insurance: 260, repairs: 270, welfare: 300, wages: 310, outsourcing: 320, interest: 330, badDebts: 350, misc: 370};
    const entries = Object.entries(tags).map(([account, yen]) => paid(account, yen));
    expect(boxes({profile: BLUE, entries})).toMatchObject(
      Object.fromEntries(Object.values(tags).map(tag => [`AMF00${tag}`, `${tag}`])),
    );
  });

  test('the deduction is worked in the rows of its tier, however small the profit', () => {
    const entries = [sale(80_000)];
    const high = boxes({profile: BLUE, entries});
    const low = boxes({profile: {...BLUE, blueDeductionTier: '100k'}, entries});
    expect([high.AMF01550, high.AMF01580]).toEqual(['80000', undefined]);
    expect([low.AMF01550, low.AMF01580]).toEqual([undefined, '80000']);
  });

  test('a loss is negative on page 1 and zero in the working of the deduction', async () => {
    const year = {profile: BLUE, entries: [sale(100_000), paid('rent', 9_999_999_999)]};
    expect(boxes(year)).toMatchObject({AMF00530: '-9999899999', AMF01520: '0'});
    expect((await printed(year))[0]).toContain('△9,999,899,999');
  });

  test('a home worker’s allowance takes a spare row, and the smallest expense joins 雑費', () => {
    const spare = ['fees', 'books', 'meetings', 'vehicleCosts', 'training', 'lease'];
    const entries = [sale(2_000_000), ...spare.map((id, n) => paid(id, 6000 - n * 1000))];
    expect(boxes({profile: BLUE, entries, yes: ['homeWorker']})).toMatchObject({
      AMF00060: '家内労働者等の特例|支払手数料|新聞図書費|会議費|車両費|研修費',
      AMF00360: '669000|6000|5000|4000|3000|2000',
      AMF00370: '1000',
      AMF00380: '690000',
      AMF00530: '660000',
      AMG00730: '669000',
      AMG00750: '1310000',
    });
  });
});

describe('収支内訳書', () => {
  test('each of the shop’s figures is in its box, on two pages', async () => {
    const shop = {...shopBooks, profile: WHITE};
    expect(boxes(shop)).toMatchObject({
      AIR00000: '1',
      AIG00030: '16300000',
      AIG00080: '400000',
      AIG00090: '7020000',
      AIG00110: '520000',
      AIG00160: '550000',
      AIG00170: '100200',
      AIG00190: '1320000',
      AIG00230: '2200000',
      AIG00240: '550000',
      AIG00400: '4679800',
      AIK00050: '16300000',
      AIK00055: '10800000',
      AIM00090: '6',
      AIM00110: '0.167',
      AIM00140: '6',
      AIM00200: '1099800',
      AIN00080: '1320000',
    });
    const pages = await printed(shop);
    expect(pages).toHaveLength(2);
    expect(pages[0]).toContain('荷造運賃ロ2,200,000');
    expect(pages[1]).toContain('定額6年0.1676/12100,200');
  });

  test('side work is marked 雑（業務）', () => {
    expect(
      boxes({profile: {mode: 'sideJob'}, entries: [sale(900_000)], yes: ['sideReceiptsLarge']}),
    ).toMatchObject({AIR00000: '2', AIG00400: '900000'});
  });
});

describe('lists that outgrow their tables', () => {
  test.each([
    [2025, BLUE, {AMF02240: '客6|客5|客4|客3', AMF02300: '93000', AMF01180: '2'}],
    [2026, BLUE, {AMF02240: '客6|客5|客4', AMF02300: '96000', AMF01210: '300000'}],
    [2024, WHITE, {AIK00020: '客6|客5|客4|客3', AIK00050: '93000', AIH00100: '3'}],
    [2026, WHITE, {AIK00020: '客6|客5|客4', AIK00050: '96000', AIH00120: '1000000'}],
  ])(
    'in %i the largest clients and wages are named, and the rest summed',
    (taxYear, kind, want) => {
      const day = `${taxYear}-04-10`;
      const entries = [sale(90_000, '', day), ...upTo(6, n => sale(n * 1000, `客${n}`, day))];
      const yearEnd = {staff: upTo(6, worker)};
      expect(boxes({profile: {...kind, taxYear}, entries, yearEnd})).toMatchObject(want);
    },
  );

  test('the second row of rent takes every other landlord', () => {
    const entries = [
      paid('rent', 9000),
      ...upTo(3, n => paid('rent', n * 1000, `${n}`.repeat(40))),
    ];
    expect(boxes({profile: BLUE, entries})).toMatchObject({
      AMF02150: `${'3'.repeat(30)}|${'2'.repeat(25)} ほか2件`,
      AMF02210: '3000|12000',
    });
  });

  test('advisers and private lenders are listed on either statement, and banks are not', () => {
    const entries = [
      paid('fees', 330_000, '山田税理士事務所'),
      paid('outsourcing', 55_000, '鈴木 一郎'),
      paid('misc', 11_000, 'さくら法律事務所'),
      paid('fees', 400_000, 'Stripe'),
      paid('interest', 90_000, 'ひので信用金庫'),
      paid('interest', 30_000, '佐藤 茂'),
    ];
    const yearEnd = {
      businessShares: [{accountId: 'interest', percent: 50}],
      parties: [
        {name: '山田税理士事務所', address: '東京都中野区中野9-1', withheldYen: 30_630},
        {name: '鈴木 一郎', adviser: true},
        {name: '佐藤 茂', owedYen: 1_500_000},
      ],
    };
    expect(boxes({profile: BLUE, entries, yearEnd})).toMatchObject({
      AMF01900: '佐藤 茂',
      AMF01910: '1500000',
      AMF01920: '30000',
      AMF01930: '15000',
      AMF02060: '東京都中野区中野9-1',
      AMF02070: '山田税理士事務所|鈴木 一郎 ほか1件',
      AMF02080: '330000|66000',
      AMF02090: '330000|66000',
      AMF02100: '30630',
    });
    expect(boxes({profile: WHITE, entries, yearEnd})).toMatchObject({
      AII00040: '330000|66000',
      AII00060: '30630',
      AIO00040: '1500000',
      AIO00060: '15000',
    });
  });

  test('第二表 says how long a family worker worked, and at what', () => {
    const familyWorkers = [{...worker(1), spouse: true, relation: '妻', duties: '販売 毎日6時間'}];
    const year = {profile: WHITE, entries: [sale(5_000_000)], yearEnd: {familyWorkers}};
    expect(boxes(year)).toMatchObject({ABE00060: '12か月 販売 毎日6時間', ABE00070: '860000'});
  });

  test('assets go on to further leaves, each of which adds up', async () => {
    const assets = upTo(14, n => anAsset({name: `機材${n}号`, acquiredOn: `2025-01-${10 + n}`}));
    expect(boxes({profile: BLUE, assets})).toMatchObject({
      AMF01610: assets.map(({name}) => name).join('|'),
      AMF01796: '960000|240000',
      AMF01840: '1680000|960000|240000',
      AMF00290: '1680000',
    });
    const pages = await printed({profile: BLUE, assets});
    expect(pages.map(page => page.match(/機材\d+号/g)?.length ?? 0)).toEqual([0, 0, 6, 6, 2, 0]);
    expect(boxes({profile: BLUE, assets: assets.slice(0, 7)}).AMF01792).toBeUndefined();
  });

  test('so do family workers', () => {
    const familyWorkers = upTo(5, n => ({...worker(n), spouse: false, relation: '子'}));
    const yearEnd = {familyWorkers};
    const entries = [sale(9_000_000), paid('familyWages', 1_500_000)];
    expect(boxes({profile: BLUE, entries, yearEnd})).toMatchObject({
      AMF01360: '36|36|36|36|36',
      AMF01427: '900000',
      AMF01480: '1500000|900000',
    });
    expect(boxes({profile: WHITE, entries, yearEnd})).toMatchObject({
      AIJ00020: familyWorkers.map(({name}) => name).join('|'),
      AIJ00060: '60|36',
      AIG00380: '2500000',
    });
  });
});

test('the totals add up by the agency’s formulas, whatever is booked', () => {
  const {taxpayer} = sourceOf(filingYearOf(), 'incomeTax');
  const property = fc.property(twoYears, fc.constantFrom(2025, 2026), (records, taxYear) => {
    const year = closed(records, taxYear);
    const profile = records.profiles.find(each => each.taxYear === taxYear)!;
    const tax = computeIncomeTax({taxYear, business: year.figures, blueTier: given(650_000)});
    const source = {taxYear, profile, taxpayer, books: booksFrom(records), closed: year};
    const [form] = statementForms(source, tax);
    expect(form!.sums.length).toBeGreaterThan(15);
    assertSums(form!.content, form!.sums);
  });
  fc.assert(property, {numRuns: 40});
});
