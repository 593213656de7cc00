import type {ConsumptionAnswers, Method} from '@choba/core/records/consumptionReturn';
import type {JournalEntry} from '@choba/core/records/entry';
import {describe, expect, test} from 'vitest';
import {shopBooks} from '../../../../dev/filers/books/shop';
import {shopConsumptionReturn} from '../../../../dev/filers/consumptionAnswers';
import {anAsset} from '../../../../test/support/books';
import {
  aPurchase,
  aSale,
  LARGE_ISSUER,
  SMALL_ISSUER,
} from '../../../../test/support/consumptionTax';
import {boxesOf, pagesOf, xtxOf} from '../../../../test/support/filedForms';
import {filingYearOf, type YearRecords} from '../../../../test/support/filingYear';
import {anEntry, credit, debit} from '../../../../test/support/records';
import {fillForms} from '../fillForms';
import {renderForms} from '../printout';

const DAY = '2026-05-20';
const LIABLE = {mode: 'business', returnType: 'white', consumptionTaxLiable: true} as const;

const yearOf = (
  answers: ConsumptionAnswers,
  entries: JournalEntry[],
  method: Method | null = null,
): YearRecords => ({profile: LIABLE, entries, consumption: {answers, method}});
const paid = (account: string, yen: number) =>
  anEntry({date: DAY, lines: [debit(account, yen), credit('bank', yen)]});

const formsOf = (records: YearRecords) => fillForms(filingYearOf(records), 'consumptionTax');
const codes = (records: YearRecords) => formsOf(records).map(form => form.code);
const boxes = (records: YearRecords) => boxesOf(xtxOf(records, 'consumptionTax'));
const printed = async (records: YearRecords) =>
  pagesOf(await renderForms(filingYearOf(records), 'consumptionTax', 'copy'));

describe('the general method', () => {
  const shop = {...shopBooks, profile: LIABLE, consumption: shopConsumptionReturn};

  test('each of the shop’s figures is in its box, in the data and on the page', async () => {
    expect(codes(shop)).toEqual(['SHA010', 'SHB017', 'SHB033']);
    expect(boxes(shop)).toMatchObject({
      AAJ00010: '15000000',
      AAJ00020: '1014000',
      AAJ00050: '808150',
      AAJ00100: '205800',
      AAK00060: '58000',
      AAK00130: '263800',
      AAM00020: '3',
      AAM00030: '15000',
      AAQ00040: '10000000',
      AAT00050: '390000',
      DSD00010: '624000',
      DSF00030: '402550',
      DTD00000: '100.00',
      DTE00290: '550000',
      DTE00330: '28860',
      DTF00030: '808150',
    });
    const pages = await printed(shop);
    expect(pages).toHaveLength(4);
    expect(pages[0]).toContain('控除対象仕入税額4808,150');
    expect(pages[1]).toContain('適用分15624,000');
    expect(pages[2]).toContain('624,000390,0001,014,000');
  });

  test('returns, bad debts, recovered debts, non-taxable sales and interim tax have their boxes', () => {
    const answers = {
      ...LARGE_ISSUER,
      recoveredDebts: true,
      recoveredDebtsYen: {standard: 55_000, reduced: 0},
      interimAssessed: true,
      interimNationalYen: 800_000,
      interimLocalYen: 100_000,
    };
    const filed = boxes(
      yearOf(answers, [
        aSale(DAY, 11_110_000),
        aSale(DAY, 10_000_000, {taxRate: 'exempt'}),
        paid('salesReturns', 110_000),
        paid('badDebts', 220_000),
        aPurchase(DAY, 2_200_000),
      ]),
    );
    expect(filed).toMatchObject({
      AAJ00020: '787800',
      AAJ00030: '3900',
      AAJ00050: '78000',
      AAJ00060: '7800',
      AAJ00070: '15600',
      AAJ00100: '690300',
      AAJ00130: '109700',
      AAJ00190: '20000000',
      AAK00080: '94700',
      AAK00130: '-15000',
      AAM00020: '2',
      DTD00000: '50.00',
      DTG00170: '78000',
    });
    expect(filed.DTF00030).toBeUndefined();
  });
});

describe('a refund', () => {
  const from = (counterparty: string, description: string, entry: JournalEntry) => ({
    ...entry,
    counterparty,
    description,
  });
  const van = from('港モータース', '車の代金', paid('vehicles', 3_300_000));
  const refund = {
    ...yearOf(LARGE_ISSUER, [
      from('株式会社青空', '陶器', aSale('2026-02-01', 660_000)),
      from('㈱青空', '皿', aSale(DAY, 440_000)),
      from('株式会社青空', '輸出用の陶器', aSale(DAY, 500_000, {taxRate: 0})),
      from('海風堂', '陶器', aSale(DAY, 990_000)),
      from('土の店', '粘土', aPurchase(DAY, 1_100_000)),
      van,
    ]),
    assets: [anAsset({name: '配送車', accountId: 'vehicles', costYen: 3_300_000, entryId: van.id})],
    yearEnd: {parties: [{name: '土の店', address: '岐阜県', registrationNo: 'T7123456789012'}]},
  };

  test('is negative at ㉖ and on 第二表, and names the account', async () => {
    expect(boxes(refund)).toMatchObject({
      AAJ00090: '163800',
      AAK00050: '46200',
      AAK00130: '-210000',
      AAW00010: '-163800',
      AAI00250: '1',
    });
    expect((await printed(refund))[0]).toContain('-210,000');
  });

  test('comes with the schedule, which lists sales, exports, goods and assets apart', () => {
    expect(codes(refund)).toEqual(['SHA010', 'SHB017', 'SHB033', 'SHC025']);
    expect(boxes(refund)).toMatchObject({
      CJB00020: '1',
      CJC00040: '陶器',
      CJC00060: '継続',
      CJC00070: '1100000',
      CJC00080: '株式会社青空',
      CJC00140: '500000',
      CJD00070: '1100000',
      CJD00150: '3300000',
      CJD00510: '4400000',
      CJD00520: '312000',
      CJD00590: '1100000',
      CJD00595: '7123456789012',
      CJD00610: '岐阜県',
      CJD00650: '配送車',
      CJD00680: '港モータース',
    });
  });

  test('in draft lists nothing that still waits for review', async () => {
    const waiting = {...aPurchase(DAY, 5_500_000), status: 'toReview' as const};
    const [back] = (await printed({...refund, entries: [...refund.entries!, waiting]})).slice(-1);
    expect(back).toContain('粘土');
    expect(back).not.toContain('5,500,000');
  });

  test('for side work is set out under 雑所得', () => {
    const filed = boxes({...refund, profile: {...LIABLE, mode: 'sideJob'}});
    expect([filed.CJD00340, filed.CJD00500, filed.CJD00190]).toEqual(['雑', '4400000', undefined]);
  });
});

describe('the simplified method', () => {
  const elected = {...LARGE_ISSUER, simplifiedElected: true};

  test('with one type fills ⑤ of 付表5-3 and nothing after it', () => {
    const year = yearOf(elected, [aSale(DAY, 11_000_000)]);
    expect(codes(year)).toEqual(['SHA020', 'SHB047', 'SHB067']);
    expect(boxes(year)).toMatchObject({
      DVC00010: '5',
      DVC00030: '390000',
      ABI00180: '15000000',
      ABL00160: '10000',
      ABL00170: '100.0',
      ABL00210: '2',
      ABJ00130: '500000',
    });
    expect(xtxOf(year, 'consumptionTax')).not.toMatch(/<DV[DE]|SHB067-2/);
  });

  test('with several shows every formula that applies, and the best', () => {
    const entries = [
      aSale(DAY, 8_800_000, {businessType: 2}),
      aSale(DAY, 1_650_000, {businessType: 4}),
      aSale(DAY, 550_000, {businessType: 6}),
    ];
    expect(boxes(yearOf(elected, entries))).toMatchObject({
      DVD00160: '8000000',
      DVD00290: '15.0',
      DVD00700: '39000',
      DVE00040: '585000',
      DVE00070: '2',
      DVE00100: '624000',
      DVE00390: '592800',
      DVE00470: '561600',
      DVE00750: '624000',
      DUF00040: '624000',
      ABL00130: '1500',
      ABL00210: '1',
    });
  });
});

test.each([
  [false, 'SHA010', {AAM00020: '8', AAJ00050: '312000', AAK00130: '100000'}],
  [true, 'SHA020', {ABY00000: '1', ABI00050: '312000', ABJ00130: '100000'}],
])('2割特例 (simplified elected: %s) goes on %s with 付表6', (simplifiedElected, code, want) => {
  const year = yearOf({...SMALL_ISSUER, simplifiedElected}, [aSale(DAY, 5_500_000)]);
  expect(codes(year)).toEqual([code, 'SHB070']);
  expect(boxes(year)).toMatchObject({...want, AYB00070: '5000000', AYC00040: '312000'});
});

test('there is a draft as soon as the method is known, but none for 2027', () => {
  const entries = [aSale(DAY, 5_500_000)];
  const unfinished = yearOf({...SMALL_ISSUER, interimAssessed: undefined}, entries);
  expect(filingYearOf(unfinished).consumption.filing).toBeNull();
  expect(codes(unfinished)).toEqual(['SHA010', 'SHB070']);
  expect(codes(yearOf({}, entries))).toEqual([]);
  expect(codes({...yearOf(SMALL_ISSUER, []), profile: {...LIABLE, taxYear: 2027}})).toEqual([]);
});
