import {describe, expect, test} from 'vitest';
import {
  donationReceiptXml,
  medicalNoticeXml,
  siteCertificateXml,
  slipXml,
} from '../../../../test/certificates/builders';
import {
  earthquakeInsuranceXml,
  lifeInsuranceXml,
  mutualAidXml,
  nationalPensionXml,
} from '../../../../test/certificates/premiums';
import {
  certificateXml,
  code,
  eraDate,
  eraYear,
  westernDate,
} from '../../../../test/certificates/xml';
import {readXml} from './readXml';

const read = xml => readXml(xml, 2026);
const amounts = ({items}) => items.map(item => [item.kind, item.taxYear, item.amountYen]);

describe('withholding slips', () => {
  const pay = {_E00000: {_E00020: 1_200_000}};
  const boxes = {
    _E00000: {_E00010: 300_000, _E00020: '0009000000'},
    _F00000: 7_000_000,
    _G00000: 3_100_000,
    _H00000: {_H00010: 8_000, _H00020: 150_000},
    _K00000: {_K00010: {_K00020: 1, _K00030: 2}},
    _M00000: {_M00010: 144_000, _M00020: 1_400_000},
    _Q00000: '前職 株式会社青葉 支払金額900,000円',
    _R00000: 200_000,
    _E10000: {_E10020: 210_000, _E10030: eraDate('2019-04-01'), _E10040: code('11')},
    _F10000: {_F10020: '佐藤 美咲'},
    _K10000: 50_000,
    _I10000: [{_I10020: '佐藤 陸'}, {}],
    _U00000: {_U00020: code(2), _U00030: {_U00050: code(1)}},
  };

  test.each(['TEG108', 'TEG109', 'TEG158', 'TEG159'])('%s', format => {
    const remarks = format < 'TEG150' ? {_Q00010: boxes._Q00000} : boxes._Q00000;
    const {slips} = read(slipXml(format, 2024, 'A&B商事', {...boxes, _Q00000: remarks}));
    expect(slips).toMatchObject([
      {
        taxYear: 2024,
        payer: 'A&B商事',
        grossPayYen: 9_000_000,
        unpaidPayYen: 300_000,
        withheldTaxYen: 150_000,
        unpaidTaxYen: 8_000,
        socialInsuranceYen: 1_400_000,
        mutualAidYen: 144_000,
        incomeAdjustmentYen: 50_000,
        yearEndAdjusted: true,
        formerJobs: [{payer: '株式会社青葉', grossPayYen: 900_000}],
        housingCreditAvailableYen: 210_000,
        housingLoans: [{movedInDate: '2019-04-01', category: '11'}],
        spouse: {name: '佐藤 美咲', incomeYen: 200_000},
        dependantCounts: {specific: 1},
        dependants: [{name: '佐藤 陸', under16: true}],
        marks: ['disability'],
      },
    ]);
  });

  test('the employer’s and the filed copy are known as one slip, though a tag differs', () => {
    const [handed] = read(slipXml('TEG109', 2026, '青葉', {...pay, _L10000: 630_000})).slips;
    const filed = slipXml('TEG159', 2026, '青葉', {_L10000: code(1), ...pay, _M10000: 630_000});
    expect(read(filed).slips).toEqual([{...handed, id: expect.any(String)}]);
    expect(handed.specificRelativeDeductionYen).toBe(630_000);
  });

  test('TEG107 has the boxes of TEG108', () => {
    const xml = slipXml('TEG108', 2024, '青葉', pay).replaceAll('TEG108', 'TEG107');
    expect(read(xml).slips).toMatchObject([{grossPayYen: 1_200_000}]);
  });

  test('zeros in the adjustment’s boxes are no adjustment', () => {
    const {slips} = read(slipXml('TEG109', 2026, '青葉', {...pay, _F00000: 0, _G00000: 0}));
    expect(slips).toMatchObject([{yearEndAdjusted: false, employmentIncomeYen: null}]);
  });

  test('a former job whose pay cannot be read is pointed out', () => {
    const {notes} = read(slipXml('TEG159', 2026, '青葉', {...boxes, _Q00000: '前職分を含む'}));
    expect(notes[0].en).toContain('mention a former job');
  });

  test('a voided slip is left out', () => {
    expect(read(slipXml('TEG159', 2026, '青葉', {_L10000: code(4), ...pay}))).toEqual({
      notes: [expect.objectContaining({en: expect.stringContaining('voided')})],
    });
  });
});

test('a medical notice gives every page’s rows their own year, less corrections', () => {
  const visit = {year: 2026, month: 3, provider: '中央病院', yen: 1_000};
  const {items} = read(
    medicalNoticeXml([
      {year: 2025, month: 12, provider: 'ひまわり薬局', yen: 4_200},
      ...Array(25).fill(visit),
      {...visit, yen: -1_300},
      {...visit, yen: 0},
    ]),
  );
  expect(items[0]).toMatchObject({taxYear: 2025, medicalKind: 'medicine', notice: {month: 12}});
  expect(items.map(item => item.amountYen)).toEqual([4_200, 700, ...Array(23).fill(1_000)]);
});

describe('donations', () => {
  const gift = {date: '2026-06-15', to: '津市', yen: 10_000};

  test('a site’s certificate goes on to page 2, and leaves cancellations out', () => {
    const gifts = Array.from({length: 35}, (_, n) => ({...gift, cancelled: n % 30 === 2}));
    const {items, notes} = read(siteCertificateXml(2026, gifts));
    expect(new Set(items.map(item => item.importKey)).size).toBe(33);
    expect(notes[0].en).toContain('A cancelled donation (津市 ¥10,000) was left out');
  });

  test('a cancellation on a row of its own undoes the gift', () => {
    const undone = {...gift, number: 'X', yen: 5_000};
    const xml = siteCertificateXml(2026, [undone, gift, {...undone, cancelled: true}], 10_000);
    expect(amounts(read(xml))).toEqual([['donation', 2026, 10_000]]);
  });

  test('rows that do not reach the total are pointed out', () => {
    expect(read(siteCertificateXml(2026, [gift], 30_000)).notes[0].en).toContain(
      'The rows add up to ¥10,000, but the certificate’s total is ¥30,000',
    );
  });

  test.each(['TEG821', 'TEG822'])('%s says which kind each gift is', format => {
    const gifts = [1, 2, 3, 5, 6, 7].map(kind => ({...gift, kind}));
    const {items} = read(donationReceiptXml(gifts, format));
    expect(items.map(item => item.residentCredit ?? item.donationKind).join(' ')).toBe(
      'other hometown communityChest political npo publicInterest',
    );
  });

  test('TEG820 names the recipient once', () => {
    const xml = certificateXml('TEG820', {
      WGA00000: '津市',
      WGC00000: westernDate('2025-12-31'),
      WGE00000: {WGE00020: code(2), WGE00040: 8_000},
    });
    expect(read(xml).items).toMatchObject([{payee: '津市', taxYear: 2025, amountYen: 8_000}]);
  });
});

describe('premiums', () => {
  test('life insurance is what is expected by December, net of dividends', () => {
    const xml = lifeInsuranceXml(2026, [
      {
        WCE00190: {WCE00310: {WCE00320: {WCE00350: 45_000}, WCE00360: {WCE00390: 9_000}}},
        WCE00440: {
          WCE00550: {WCE00560: {WCE00590: 60_000}, WCE00600: {WCE00610: 12_000, WCE00620: 500}},
        },
      },
      {WCE00190: {WCE00220: {WCE00270: {WCE00300: 100_000}}}, WCE00440: {}},
    ]);
    expect(amounts(read(xml))).toEqual([
      ['newGeneral', 2026, 60_000],
      ['care', 2026, 11_500],
      ['oldAnnuity', 2026, 100_000],
    ]);
  });

  test('a dividend comes off the year’s premiums though only the paid part shows it', () => {
    const policy = {
      WCE00190: {WCE00310: {WCE00320: {WCE00330: 18_000, WCE00340: 6_000}}},
      WCE00440: {WCE00550: {WCE00560: {WCE00570: 24_000}}},
    };
    expect(amounts(read(lifeInsuranceXml(2026, [policy])))).toEqual([['newGeneral', 2026, 18_000]]);
  });

  test('mutual aid with only a monthly amount says what to do', () => {
    const {notes} = read(mutualAidXml(2026, 1, {WPK00000: {WPK00020: 70_000}}));
    expect(notes[0].en).toContain('only the monthly contribution of ¥70,000');
  });

  test('a policy with both kinds of earthquake cover counts as the better one', () => {
    const found = read(
      earthquakeInsuranceXml(2025, [
        {earthquakeYen: 16_000, oldLongTermYen: 40_000},
        {earthquakeYen: 9_000, oldLongTermYen: 12_000},
        {oldLongTermYen: 3_000},
      ]),
    );
    expect(amounts(found)).toEqual([
      ['earthquake', 2025, 16_000],
      ['oldLongTerm', 2025, 12_000],
      ['oldLongTerm', 2025, 3_000],
    ]);
    expect(amounts(found.alternatives[0])).toEqual([['oldLongTerm', 2025, 40_000]]);
  });

  test('a policy that shows both premiums counts as the kind that is certified', () => {
    const both = earthquakeInsuranceXml(2025, [{earthquakeYen: 9_000, oldLongTermYen: 12_000}]);
    const found = read(both.replace('<kubun_CD>3<', '<kubun_CD>1<'));
    expect(amounts(found)).toEqual([['earthquake', 2025, 9_000]]);
  });

  test('iDeCo with only its table of months is their sum', () => {
    const WPL00000 = {WPL00010: {WPL00020: 12_000}, WPL00340: {WPL00350: 23_000}};
    expect(amounts(read(mutualAidXml(2026, 2, {WPL00000})))).toEqual([['mutualAid', 2026, 35_000]]);
  });

  test('a pension prepayment counts at once or by year, never both', () => {
    const next = {WON00070: {WON00080: 120_000, WON00100: 0, WON00110: eraYear(2026)}};
    const shares = {WON00010: {WON00020: 90_000, WON00050: eraYear(2025)}, ...next};
    const found = read(
      nationalPensionXml(2025, {WOK00000: 210_000, WOM00000: 0, WON00000: shares}),
    );
    const share = ['socialInsurance', 2026, 120_000];
    expect(amounts(found)).toEqual([['socialInsurance', 2025, 210_000]]);
    expect(amounts(found.alternatives[0])).toEqual([['socialInsurance', 2025, 90_000], share]);
    expect(amounts(read(nationalPensionXml(2025, {WON00000: next})))).toEqual([share]);
  });

  test('mutual aid is the stated total, or paid and planned less the rebate', () => {
    const parts = {WPG00000: {WPG00020: 207_000}, WPH00000: {WPH00030: 69_000}};
    expect(read(mutualAidXml(2026, 2, {...parts, WPI00000: 276_000})).items).toMatchObject([
      {kind: 'mutualAid', scheme: 'ideco', amountYen: 276_000},
    ]);
    expect(read(mutualAidXml(2026, 1, {...parts, WPJ00000: 1_000})).items).toMatchObject([
      {scheme: 'smallBusiness', amountYen: 275_000},
    ]);
  });
});
