import {expect, test} from 'vitest';
import {aBill, aGift, aNoticeLine, aPremium, aSlip} from '../../../../../test/certificates/records';
import {boxesOf, xtxOf} from '../../../../../test/support/filedForms';
import type {YearRecords} from '../../../../../test/support/filingYear';
import {anEntry, credit, debit} from '../../../../../test/support/records';

const boxes = (records: YearRecords) => boxesOf(xtxOf({slips: [aSlip()], ...records}));
const times = <T>(count: number, make: (nth: number) => T) =>
  Array.from({length: count}, (_, nth) => make(nth));
const count = (values = '') => values.split('|').filter(Boolean).length;

test('a fifth payer moves them all to the schedule, twenty to a sheet', () => {
  const slips = (payers: number) =>
    times(payers, n =>
      aSlip({
        payer: `会社${n}`,
        grossPayYen: 100_000,
        withheldTaxYen: 3000,
        socialInsuranceYen: 0,
        yearEndAdjusted: false,
      }),
    );
  expect(boxes({slips: slips(4)})).not.toHaveProperty('BFC00050');
  const xml = xtxOf({slips: slips(21)});
  expect(boxesOf(xml)).toMatchObject({
    ABD00040: '所得の内訳書のとおり',
    ABD00050: '2100000',
    ABD00070: '63000',
  });
  expect(
    xml
      .split('<KOB060 ')
      .slice(1)
      .map(sheet => count(boxesOf(sheet).BFC00050)),
  ).toEqual([20, 1]);
});

test('medical bills are summed by person and provider, and continue on further sheets', () => {
  const items = [
    ...times(42, n => aBill(5000, {payee: `病院${n + 10}`})),
    aBill(2000, {payee: '病院１０', medicalKind: 'other', reimbursedYen: 9000}),
    aNoticeLine(8, 7000, {payee: '薬局'}),
  ];
  const filled = boxes({items});
  expect([count(filled.DHC00050), count(filled.KLC00030)]).toEqual([16, 26]);
  expect(filled).toMatchObject({
    DHE00010: '7000',
    DHC00260: '1',
    DHC00090: '2000',
    KLC00120: '125000|5000',
    DHC00180: '130000',
    DHC00120: '212000',
    DHD00010: '219000',
    DHD00070: '117000',
    ABB00440: '117000',
  });
});

test('medicines bought for treatment are itemised among the medical costs', () => {
  const items = [aBill(150_000), aBill(30_000, {kind: 'selfMedication', payee: '薬局'})];
  expect(boxes({items, yes: ['medicinesForTreatment']})).toMatchObject({
    DHC00050: '中央病院|薬局',
    DHC00240: '1',
    DHD00010: '180000',
    ABB00440: '80000',
  });
});

test('costs under the threshold send no schedule', () => {
  expect(boxes({items: [aBill(5000)]})).not.toHaveProperty('DHC00050');
});

test('self-medication has its own schedule and class', () => {
  const items = times(19, n =>
    aBill(2000, {kind: 'selfMedication', payee: '薬局', medicines: `薬${n + 10}`}),
  );
  const healthCheck = {kind: 'workplace', issuer: 'みなと商事'} as const;
  expect(boxes({items, yes: ['healthCheck'], taxReturn: {healthCheck}})).toMatchObject({
    KMC00040: '1',
    KMC00100: 'みなと商事',
    ABB00435: '1',
    ABB00440: '26000',
    KMD00100: '2000',
    KMD00110: '38000',
    KME00040: '26000',
    KNC00030: '薬28',
  });
});

test('paper receipts are itemised over as many sheets as they need, with one total', () => {
  const filled = boxes({items: times(7, n => aGift(10_000, {payee: `市${n}`}))});
  expect(count(filled.IGC00030)).toBe(7);
  expect(filled).toMatchObject({IGD00020: '40000', IGE00010: '70000'});
});

test('only the claimed half of a combined earthquake contract is itemised', () => {
  const items = [
    aPremium(30_000, {kind: 'earthquake'}),
    aPremium(20_000, {kind: 'oldLongTerm'}),
    aPremium(40_000, {kind: 'care'}),
  ];
  const filled = boxes({items, yes: ['sameQuakeContract']});
  expect(filled).toMatchObject({
    ABH00250: '30000',
    IDH00070: '30000',
    ABH00237: '40000',
    IDG00300: '見本生命',
    IDG00350: '40000',
  });
  expect(filled).not.toHaveProperty('IDH00140');
});

test('a donation credit has its worksheet, its statute and its own list of receipts', () => {
  const items = times(4, n =>
    aGift(10_000, {id: `gift-${n}`, donationKind: 'npo', donationDate: null, payee: `法人${n}`}),
  );
  const filled = boxes({
    profile: {taxYear: 2025},
    items,
    taxReturn: {choices: {giftsAsCredit: ['npo']}},
  });
  expect(filled).toMatchObject({
    ABB00660: '15200',
    ABF00000: '措法41の18の2',
    IPD00080: '法人0|法人1|法人2ほか',
    IPD00100: '10000|10000|20000',
    IPE00030: '2000',
    IPE00090: '15200',
    IGQ00010: '40000',
  });
  expect(filled).not.toHaveProperty('ABH00300');
});

test.each([
  ['2022-04-01', 'zeh', 'plain', {HAS10020: '140000', ABF00000: '令和4年4月1日居住開始'}],
  ['2024-04-01', 'certified', 'plain', {HAS00136: '140000'}],
  ['2018-04-01', 'zeh', 'taxed', {HAQ00300: '200000', ABF00000: '平成30年4月1日居住開始（特定）'}],
] as const)(
  'the housing credit from %s is on its own row of the worksheet',
  (movedInDate, grade, purchase, row) => {
    const housingLoan = {
      movedInDate,
      grade,
      purchase,
      condition: 'new',
      balanceYen: 40_000_000,
      costYen: 25_000_000,
      debtPercent: '50',
    } as const;
    const filled = boxes({
      profile: {taxYear: 2025},
      yes: ['housingLoan'],
      taxReturn: {housingLoan},
    });
    expect(filled).toMatchObject({
      HAG00170: '50',
      HAG00355: '20000000',
      HAM00020: filled.ABB00650,
      ...row,
    });
  },
);

test('a home worker who also has pay gets the worksheet', () => {
  const filled = boxes({
    profile: {taxYear: 2025, mode: 'sideJob'},
    entries: [
      anEntry({date: '2025-03-05', lines: [debit('bank', 900_000), credit('sales', 900_000)]}),
    ],
    slips: [aSlip({grossPayYen: 200_000, withheldTaxYen: 0, socialInsuranceYen: 0})],
    yes: ['homeWorker'],
  });
  expect(filled).toMatchObject({
    ABF00000: '措法27',
    BNE00000: '200000',
    BNF00000: '450000',
    BNH00070: '450000',
    ABB01090: '450000',
  });
});
