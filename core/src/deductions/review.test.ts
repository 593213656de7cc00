import {expect, test} from 'vitest';
import {aBill, aGift, aNoticeLine, aPremium, aSlip} from '../../../test/certificates/records';
import {aProfile} from '../../../test/support/records';
import {confirmedChanges, reviewProposals, withAlternatives} from './review';

const sorted = records => ({
  items: records.filter(record => record.kind),
  slips: records.filter(record => !record.kind),
});
const review = (proposed, held) => reviewProposals(sorted(proposed), aProfile(), sorted(held));
const keyed = importKey => ({importKey});
const smallJob = payer =>
  aSlip({payer, grossPayYen: 100_000, withheldTaxYen: 0, socialInsuranceYen: 0});

test.each([
  {
    name: 'an import that the user has since edited',
    held: [aPremium(1, {payee: '別名', importKey: 'policy-a'})],
    proposed: [aPremium(90_000, keyed('policy-a'))],
    standings: ['alreadyThere'],
  },
  {
    name: 'a second policy with the same premium',
    held: [aPremium(90_000, keyed('his-a'))],
    proposed: [aPremium(90_000, keyed('hers-a'))],
    standings: ['new'],
  },
  {
    name: 'twin rows, of which one is held',
    held: [aBill(500, keyed('row-a'))],
    proposed: [aBill(500, keyed('row-a')), aBill(500, keyed('row-a'))],
    standings: ['alreadyThere', 'new'],
  },
  {
    name: 'a premium that was typed from memory',
    held: [aPremium(90_000)],
    proposed: [aPremium(91_200, keyed('policy-a'))],
    standings: ['revised'],
  },
  {
    name: 'a second notice that splits a month',
    held: [aNoticeLine(3, 15_000)],
    proposed: [aNoticeLine(3, 10_003), aNoticeLine(3, 5_000), aNoticeLine(4, 15_000)],
    standings: ['alreadyThere', 'alreadyThere', 'new'],
  },
  {
    name: 'a later notice that adds a claim to a month',
    held: [aNoticeLine(3, 10_000)],
    proposed: [aNoticeLine(3, 5_000), aNoticeLine(3, 10_000)],
    standings: ['new', 'alreadyThere'],
  },
  {
    name: 'a receipt photographed twice',
    held: [aGift(10_000)],
    proposed: [aGift(10_000)],
    standings: ['alreadyThere'],
  },
  {
    name: 'a receipt that the notice lists',
    held: [aNoticeLine(3, 10_000)],
    proposed: [aBill(4_000)],
    standings: ['overlapping'],
  },
  {
    name: 'a premium that comes with the slip that includes it',
    held: [],
    proposed: [aPremium(90_000), aSlip({newGeneralYen: 90_000})],
    standings: ['overlapping', 'new'],
  },
  {
    name: 'one slip in two files',
    held: [],
    proposed: [aSlip({documentId: 'one'}), aSlip({documentId: 'two', payer: 'ﾐﾅﾄ商事(株)'})],
    standings: ['new', 'alreadyThere'],
  },
  {
    name: 'two jobs that paid the same',
    held: [smallJob('青葉書店')],
    proposed: [smallJob('みどり食堂')],
    standings: ['new'],
  },
  {
    name: 'last year’s premium',
    held: [aPremium(90_000, {taxYear: 2025, importKey: 'policy-a'})],
    proposed: [aPremium(90_000, keyed('policy-a')), aPremium(1, {taxYear: 2025})],
    standings: ['new', 'otherYear'],
  },
])('$name', ({held, proposed, standings}) => {
  const {items, slips} = review(proposed, held);
  expect([...items, ...slips].map(row => row.standing)).toEqual(standings);
});

test('another year’s row is set aside with a note', () => {
  expect(review([aNoticeLine(12, 4_200, {taxYear: 2025})], []).items).toMatchObject([
    {recommended: false, note: {en: 'This belongs to 2025. Open that year and import it again'}},
  ]);
});

test('a notice that arrives second names the receipts that it covers', () => {
  const receipt = aBill(4_000);
  const {items, covered} = review([aNoticeLine(3, 10_000)], [receipt, aGift(10_000)]);
  expect(items).toMatchObject([{standing: 'new', recommended: true}]);
  expect(covered.map(({record}) => record)).toEqual([receipt]);
});

test('a corrected slip replaces the first only when the user chooses it', () => {
  const [first, corrected] = [aSlip(), aSlip({grossPayYen: 5_100_000})];
  const {slips} = review([corrected], [first]);
  expect(slips).toMatchObject([{standing: 'revised', recommended: false}]);
  expect(confirmedChanges(slips, [first])).toEqual({save: [corrected], remove: [first.id]});
});

test('a chosen alternative takes its item’s place', () => {
  const [whole, share, other] = [aPremium(3), aPremium(2), aPremium(1)];
  const chosen = [{insteadOf: whole.id, items: [share]}];
  expect(withAlternatives({items: [whole, other]}, chosen).items).toEqual([share, other]);
});
