import {expect, test} from 'vitest';
import {aBill, aGift, aNoticeLine, aPremium} from '../../../test/certificates/records';
import {draftOfItem, itemOfDraft} from './itemDraft';

test.each([
  aBill(5_000, {medicalKind: 'medicine', reimbursedYen: 1_000}),
  aNoticeLine(6, 120_000, {importKey: 'a-b', source: 'portal'}),
  aGift(10_000, {donationKind: 'npo', residentCredit: 'both'}),
  aPremium(210_000, {kind: 'socialInsurance', scheme: 'nationalPension', payee: '国民年金'}),
])('opening and saving a $kind item changes nothing', item => {
  expect(itemOfDraft(draftOfItem(item))).toEqual(item);
});

test('a change of kind leaves the other kind’s fields behind', () => {
  const bill = draftOfItem(aBill(5_000, {reimbursedYen: 1_000}));
  expect(itemOfDraft({...bill, kind: 'donation', scheme: 'ideco'})).toMatchObject({
    payee: '中央病院',
    donationDate: '2026-03-10',
    paidDate: null,
    reimbursedYen: 0,
    patient: '',
    medicalKind: null,
    scheme: null,
  });
});
