import {NO_INCOME} from '@choba/core/return/inputs/familyMember';
import {describe, expect, test} from 'vitest';
import {aGift, aPremium, aSlip} from '../../../../../test/certificates/records';
import {boxesOf, pagesOf, xtxOf} from '../../../../../test/support/filedForms';
import {filingYearOf, type YearRecords} from '../../../../../test/support/filingYear';
import {anEntry, credit, debit} from '../../../../../test/support/records';
import {renderForms} from '../../printout';
import {numberOf} from './lines';

const boxes = (records: YearRecords) => boxesOf(xtxOf({slips: [aSlip()], ...records}));

const relative = (name: string, birthDate: string, changes = {}) =>
  ({
    id: `p${birthDate}`,
    name,
    birthDate,
    relation: 'child',
    income: NO_INCOME,
    ...changes,
  }) as const;

const business = (salesYen: number, costsYen: number): YearRecords => ({
  profile: {mode: 'business'},
  slips: [],
  entries: [
    anEntry({lines: [debit('bank', salesYen), credit('sales', salesYen)]}),
    anEntry({lines: [debit('fees', costsYen), credit('bank', costsYen)]}),
  ],
});

test('box numbers are each year’s own', () => {
  const lines = [
    'totalIncome',
    'basic',
    'taxableIncome',
    'baseTax',
    'withheld',
    'refund',
    'deferred',
  ] as const;
  expect(lines.map(line => numberOf(2024, line))).toEqual([12, 24, 30, 45, 50, 54, 67]);
  expect(lines.map(line => numberOf(2025, line))).toEqual([12, 25, 31, 44, 49, 53, 66]);
});

test('a blue business, from sales to the tax to pay', () => {
  expect(boxes(business(5_000_000, 1_350_000))).toMatchObject({
    ABA00240: '1',
    ABB00025: '2',
    ABB00030: '5000000',
    ABB00300: '3000000',
    ABB00800: '650000',
    ABB00550: '1040000',
    ABB00580: '1960000',
    ABB00590: '98500',
    ABB01020: '2068',
    ABB01030: '100568',
    ABB00720: '100500',
    ABB00750: '100500',
  });
});

test('ten-digit amounts are printed whole, beside their box', async () => {
  const year = filingYearOf(business(9_999_999_999, 9_900_000_000));
  const [first] = await pagesOf(await renderForms(year, 'incomeTax', 'copy'));
  expect(first).toContain('アG289,999,999,999');
  expect(first).toContain('1G3999,349,999');
});

test('2024 has the flat cut, and marks those whom it counts', () => {
  const taxReturn = {relatives: [relative('帳場 一', '2015-05-05')]};
  const filled = boxes({profile: {taxYear: 2024}, yes: ['dependants'], taxReturn});
  expect(filled).toMatchObject({ABB00686: '2', ABB00688: '60000', ABY00270: '1', ABY00285: '2'});
  expect(Number(filled.ABB00682) - Number(filled.ABB01010)).toBe(60_000);
});

test('gifts reach the resident-tax boxes', () => {
  const items = [
    aGift(30_000),
    aGift(10_000, {payee: '都城市', donationDate: '2026-12-01'}),
    aGift(5000, {
      payee: '大学',
      donationKind: 'other',
      residentCredit: 'both',
      donationDate: '2026-12-02',
    }),
  ];
  expect(boxes({items})).toMatchObject({
    ABB00490: '43000',
    ABH00290: '津市ほか',
    ABH00300: '45000',
    ABI00240: '40000',
    ABI00270: '5000',
    ABI00280: '5000',
  });
});

test('a fourth kind of premium is summed with its own deduction', () => {
  const items = [
    aPremium(200_000, {id: 'a', kind: 'socialInsurance', scheme: 'nationalPension'}),
    aPremium(300_000, {id: 'b', kind: 'socialInsurance', scheme: 'nationalHealth'}),
    aPremium(120_000, {kind: 'mutualAid', scheme: 'ideco'}),
  ];
  expect(boxes({items})).toMatchObject({
    ABH00130: '源泉徴収票のとおり|国民年金ほか|個人型確定拠出年金',
    ABH00140: '750000|500000|120000',
    ABH00580: '500000|120000',
    IDC00010: '国民年金|国民健康保険',
    IDE00000: '500000',
    IDF00020: '120000',
  });
});

test('a housing credit from the slip gives the day of moving in, with its category', () => {
  const housingLoans = [{movedInDate: '2019-04-01', category: '住（特）'}];
  expect(boxes({slips: [aSlip({housingCreditYen: 50_000, housingLoans})]})).toMatchObject({
    ABB00647: '1',
    ABB00650: '50000',
    ABF00000: '平成31年4月1日居住開始（特定）',
  });
});

describe('the family', () => {
  test('a fifth relative continues on another sheet', () => {
    const relatives = [2010, 2012, 2014, 2016, 2018].map(year =>
      relative(`帳場 ${year}`, `${year}-05-05`),
    );
    const xml = xtxOf({slips: [aSlip()], yes: ['dependants'], taxReturn: {relatives}});
    const [, first = '', second = ''] = xml.split('<KOA020-2 ');
    expect(boxesOf(first).ABY00160).toBe('帳場 2010|帳場 2012|帳場 2014|帳場 2016');
    expect(boxesOf(second)).toMatchObject({
      ABY00160: '帳場 2018',
      'gen:kojinbango': expect.stringMatching(/^99990000105\d$/),
    });
    expect(boxesOf(second)).not.toHaveProperty('ABD00070');
  });

  test('the special deductions for a spouse and a student are told apart', () => {
    const earning = (payYen: number) => ({income: {...NO_INCOME, payYen}});
    const taxReturn = {
      spouse: relative('帳場 太郎', '1980-01-05', {relation: 'spouse', ...earning(1_500_000)}),
      relatives: [relative('帳場 一', '2006-06-01', earning(1_500_000))],
    };
    expect(boxes({yes: ['spouse', 'dependants'], taxReturn})).toMatchObject({
      ABB00515: '1',
      ABB00520: '380000',
      ABB00780: '760000',
      ABB00546: '1',
      ABB00548: '630000',
      ABY00253: '63',
    });
  });

  test('a child whom the spouse claims is named only as a ground for the income adjustment', () => {
    const family: YearRecords = {
      yes: ['dependants'],
      taxReturn: {relatives: [relative('帳場 一', '2008-05-05', {claimedByOther: true})]},
    };
    expect(boxes(family)).not.toHaveProperty('ABY00160');
    expect(boxes({...family, slips: [aSlip({grossPayYen: 9_000_000})]})).toMatchObject({
      ABB00075: '1',
      ABY00160: '帳場 一',
      ABY00283: '1',
    });
  });

  test('or for the raised life insurance scale', () => {
    const insured = (taxYear: number, grossPayYen: number) =>
      boxes({
        profile: {taxYear},
        slips: [aSlip({grossPayYen, newGeneralYen: 120_000})],
        yes: ['dependants'],
        taxReturn: {relatives: [relative('帳場 一', '2008-05-05', {claimedByOther: true})]},
      });
    expect(insured(2025, 5_000_000)).not.toHaveProperty('ABY00160');
    expect(insured(2026, 5_000_000)).toMatchObject({
      ABB00470: '60000',
      ABY00160: '帳場 一',
      ABY00283: '2',
    });
    expect(insured(2026, 9_000_000).ABY00283).toBe('3');
  });
});

describe('losses', () => {
  const broughtForward = (amountYen: number): YearRecords => ({
    ...business(3_000_000, 1_350_000),
    yes: ['losses'],
    taxReturn: {losses: [{year: 2024, amountYen}]},
  });

  test('a blue loss adds 第四表', () => {
    expect(boxes(business(1_000_000, 1_800_000))).toMatchObject({
      ABA00253: '1',
      ABB00300: '-800000',
      ABB00590: '0',
      ABN00030: '-800000',
      ABN01520: '-800000',
      ABP00020: '-800000',
    });
  });

  test('one that is used up comes off on 第一表 alone', () => {
    const xml = xtxOf(broughtForward(400_000));
    expect(boxesOf(xml)).toMatchObject({ABB00830: '400000', ABB00410: '600000'});
    expect(xml).not.toContain('KOA020-4');
  });

  test('one that is carried on comes off on 第四表 alone', () => {
    const filled = boxes(broughtForward(1_400_000));
    expect(filled).toMatchObject({
      ABP00620: '1400000',
      ABP00990: '1000000',
      ABP01240: '400000',
      ABP01445: '0',
    });
    expect(filled).not.toHaveProperty('ABB00830');
  });

  test('beside 第四表, 第一表 leaves occasional, total and taxable income blank', () => {
    const prize = {id: 'prize', kind: 'occasional', payer: '懸賞', grossYen: 900_000} as const;
    const filled = boxes({
      ...broughtForward(0),
      taxReturn: {losses: [{year: 2024, amountYen: 1_400_000}], incomes: [prize]},
    });
    expect(filled).toMatchObject({ABN01470: '200000', ABN01520: '1200000', ABB00590: '0'});
    expect(['ABB00230', 'ABB00400', 'ABB00410', 'ABB00580'].filter(tag => tag in filled)).toEqual(
      [],
    );
  });
});
