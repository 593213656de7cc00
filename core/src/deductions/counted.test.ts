import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {HOLDER} from '../../../test/certificates/builders';
import {aBill, aGift, aNoticeLine, aPremium, aSlip} from '../../../test/certificates/records';
import {sumBy} from '../money';
import {countedItems, overlapNotes} from './counted';
import {patientNames} from './patients';
import {countedSlips, slipPremiums} from './slipOverlap';

const net = (items, slips = []) =>
  sumBy(countedItems(items, slips, HOLDER), item => item.amountYen - item.reimbursedYen);

describe('receipts beside the insurer’s notice', () => {
  const march = aNoticeLine(3, 10_000, {payee: '医療法人社団 青葉会 中央病院'});
  const december = aNoticeLine(12, 1, {payee: 'みどり歯科'});

  test.each([
    ['two visits that it sums', [aBill(4_000), aBill(6_000, {patient: ''})], 10_000],
    ['a charge that it does not list', [aBill(13_000)], 13_000],
    ['a total with no date', [aBill(10_000, {paidDate: null})], 10_000],
    ['a month past its end', [aBill(10_000, {paidDate: '2026-04-10'})], 20_000],
    ['a stay billed next month', [aBill(10_000, {paidDate: '2026-04-10'}), december], 10_001],
    ['another patient', [aBill(10_000, {patient: '佐藤 美咲'})], 20_000],
    ['the pharmacy next door', [aBill(10_000, {payee: '青葉会中央病院前薬局'})], 20_000],
    ['uninsured care, marked separate', [aBill(5_000, {countSeparately: true})], 15_000],
  ])('%s', (_, others, yen) => {
    expect(net([march, ...others])).toBe(yen);
    expect(net([...others, march])).toBe(yen);
  });

  test.each([
    [130_000, 0],
    [0, 130_000],
    [130_000, 130_000],
  ])('a payout offsets the stay once (%i on the notice, %i on the receipt)', (one, other) => {
    const stay = aNoticeLine(3, 120_000, {reimbursedYen: one});
    expect(net([stay, aBill(150_000, {reimbursedYen: other})])).toBe(20_000);
  });

  test('a payout larger than its bill leaves the others alone', () => {
    const stay = aNoticeLine(6, 120_000, {reimbursedYen: 200_000});
    expect(countedItems([stay, aBill(180_000)], [], HOLDER)).toMatchObject([
      {amountYen: 120_000, reimbursedYen: 120_000},
      {amountYen: 180_000, reimbursedYen: 0},
    ]);
  });

  test('the receipt says why it counts for less', () => {
    const receipt = aBill(13_000);
    expect(overlapNotes([march, receipt], [], HOLDER).get(receipt.id).en).toBe(
      '¥10,000 of this is already in the insurer’s notice, so it is not counted again',
    );
  });
});

describe('a patient written another way than on the notice', () => {
  const his = aNoticeLine(3, 7_000);
  const hers = aNoticeLine(3, 10_000, {patient: '佐藤 美咲'});

  test.each([
    '妻',
    '配偶者',
    'Wife',
    '美咲（妻）',
    '妻　美咲',
    '美咲さん',
    '佐藤 美咲 様',
    '佐藤様',
    'ｻﾄｳ ﾐｻｷ',
    'Misaki Sato',
  ])('%s is her, and her payout goes to her line', patient => {
    const receipts = [aBill(4_000, {patient}), aBill(6_000, {patient, reimbursedYen: 6_000})];
    expect(countedItems([his, hers, ...receipts], [], HOLDER)).toEqual([
      his,
      {...hers, reimbursedYen: 6_000},
    ]);
  });

  test.each([
    ['妻 is not the filer', his, aBill(7_000, {patient: '妻'}), 14_000],
    ['本人 is the filer', his, aBill(3_000, {patient: '本人'}), 7_000],
    ['本人 is nobody else', hers, aBill(10_000, {patient: '本人'}), 20_000],
    ['a name in kana with another amount', hers, aBill(3_000, {patient: 'さくら'}), 13_000],
    ['髙 is 高', {...hers, patient: '髙橋 惠'}, aBill(3_000, {patient: '高橋恵'}), 10_000],
  ])('%s', (_, line, receipt, yen) => {
    expect(net([line, receipt])).toBe(yen);
  });

  test('妻 is one person, and the one whom the slip names', () => {
    const daughters = aNoticeLine(3, 2_000, {patient: '佐藤 陽菜'});
    expect(net([daughters, hers, aBill(13_000, {patient: '妻'})])).toBe(15_000);

    const slips = [aSlip({spouse: {name: '佐藤　美咲'}})];
    const receipt = aBill(1_500, {patient: '妻'});
    expect(net([daughters, receipt], slips)).toBe(3_500);
    expect(net([{...hers, patient: 'サトウ ミサキ'}, receipt], slips)).toBe(10_000);
  });

  test('each person is offered once, by name', () => {
    const written = ['佐藤　美咲', '本人', '妻', '', '美咲', '健太', 'さくら'];
    expect(patientNames(HOLDER, written)).toEqual([HOLDER, '佐藤　美咲', 'さくら']);
  });
});

describe('receipts beside a donation site’s certificate', () => {
  const listed = () => aGift(10_000, {payee: '三重県津市', source: 'hometownSite'});

  test.each([
    ['its receipt, dated later', [aGift(10_000, {donationDate: '2026-06-20'})], 10_000],
    [
      'its receipt as XML and as a photo',
      [aGift(10_000, {importKey: 'a-b'}), aGift(10_000)],
      10_000,
    ],
    ['two receipts', [aGift(10_000), aGift(10_000)], 20_000],
    ['a twin on the certificate', [listed()], 20_000],
    ['a later gift', [aGift(10_000, {donationDate: '2026-12-01'})], 20_000],
  ])('%s', (_, others, yen) => {
    expect(net([listed(), ...others])).toBe(yen);
  });

  test('大津市 is not 津市', () => {
    expect(net([{...listed(), payee: '大津市'}, aGift(10_000)])).toBe(20_000);
  });
});

describe('premiums beside a slip', () => {
  const slips = [aSlip({newGeneralYen: 90_000, nationalPensionYen: 50_000, mutualAidYen: 144_000})];

  test.each([
    ['two policies that it sums', [aPremium(60_000), aPremium(30_000)], 0],
    ['a policy that was forgotten', [aPremium(30_000), aPremium(90_000)], 30_000],
    ['the same, marked separate', [aPremium(30_000, {countSeparately: true})], 30_000],
    ['another class', [aPremium(30_000, {kind: 'care'})], 30_000],
    ['iDeCo', [aPremium(144_000, {kind: 'mutualAid', scheme: 'ideco'})], 0],
    ['pension', [aPremium(70_000, {kind: 'socialInsurance', scheme: 'nationalPension'})], 20_000],
    ['health', [aPremium(70_000, {kind: 'socialInsurance', scheme: 'nationalHealth'})], 70_000],
  ])('%s', (_, items, yen) => {
    expect(net(items, slips)).toBe(yen);
  });

  test('a slip’s inner figures come out of the boxes that hold them', () => {
    const boxes = {mutualAidYen: 144_000, earthquakeDeductionYen: 31_001, oldLongTermYen: 16_001};
    expect(slipPremiums(aSlip(boxes))).toMatchObject({
      socialInsurance: 606_000,
      earthquake: 18_000,
    });
  });
});

test('former jobs that a later slip includes are counted once, singly or as a sum', () => {
  const jobs = [800_000, 300_000].map(grossPayYen => aSlip({grossPayYen, yearEndAdjusted: false}));
  const including = grossPayYen =>
    countedSlips([...jobs, aSlip({formerJobs: [{grossPayYen}]})]).map(slip => slip.grossPayYen);
  expect(including(800_000)).toEqual([300_000, 5_000_000]);
  expect(including(1_100_000)).toEqual([5_000_000]);
  expect(including(500_000)).toHaveLength(3);
});

test('the order of the records never changes the total, which never passes their sum', () => {
  const yen = fc.constantFrom(3_000, 7_000, 10_000);
  const kinds = [aBill, aGift, aPremium, (amount, changes) => aNoticeLine(3, amount, changes)];
  const item = fc
    .tuple(fc.constantFrom(...kinds), yen, fc.constantFrom(null, 'a-b'), fc.constantFrom(0, 5_000))
    .map(([make, amount, importKey, reimbursedYen]) => make(amount, {importKey, reimbursedYen}));
  const slips = [aSlip({newGeneralYen: 10_000})];
  fc.assert(
    fc.property(fc.array(item), items => {
      expect(net(items.toReversed(), slips)).toBe(net(items, slips));
      expect(net(items, slips)).toBeLessThanOrEqual(sumBy(items, each => each.amountYen));
    }),
    {numRuns: 500},
  );
});
