import {expect, test} from 'vitest';
import {readRemarks} from './slipRemarks';

test.each([
  '前職：株式会社青葉 東京都北区1-2 令和8年3月31日退職 支払金額 900,000円 源泉徴収税額 18,000円 社会保険料 130,000円',
  '前職分　株式会社青葉　給与９０００００円　社保１３００００円　税額１８０００円',
  '株式会社青葉 R8.3.31退職 給与等の金額:900,000 社会保険料等の金額:130,000 徴収税額:18,000',
])('finds the former job in %s', remarks => {
  expect(readRemarks(remarks, 4_000_000).formerJobs).toEqual([
    {
      payer: '株式会社青葉',
      grossPayYen: 900_000,
      withheldTaxYen: 18_000,
      socialInsuranceYen: 130_000,
    },
  ]);
});

test('reads 2024’s flat cut, and takes it for no job', () => {
  expect(readRemarks('源泉徴収時所得税減税控除済額41,200円、控除外額18,800円', 4_000_000)).toEqual({
    formerJobs: [],
    flatCutGivenYen: 41_200,
    flatCutUnusedYen: 18_800,
  });
});

test('pay that the slip cannot include is no former job', () => {
  expect(readRemarks('前職 支払金額 900,000円', 500_000).formerJobs).toEqual([]);
});
