import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {earning, factsOf, worked} from '../../../../test/support/workedReturn';
import {parseYen, sumBy} from '../../money';
import {TAX_YEARS} from '../../taxYears';
import {computeIncomeTax} from './compute';

test.each([2023, 2028])('%i is refused', taxYear => {
  expect(() => computeIncomeTax({taxYear})).toThrow('Choba covers the tax years 2024 to 2027');
});

test('with no facts there is nothing to pay and nothing to mend', () => {
  expect(computeIncomeTax({taxYear: 2026})).toMatchObject({
    tax: {balance: {amountYen: 0}},
    residentTax: {total: {amountYen: 0}},
    findings: [],
  });
});

test.each([
  ['forecast', 2027, {}],
  ['birthDate:filer', 2026, {pension: 2_000_000}],
  ['birthDate:0', 2026, {spouse: {}}],
  ['birthDate:2', 2026, {relatives: [{birthDate: '2020-06-01'}, {}]}],
  [
    'singleParentChild',
    2026,
    {self: {singleParent: true}, relatives: [{birthDate: '2005-06-01', income: 620_001}]},
  ],
  [
    'casualtySpending',
    2026,
    {...earning(900_000), casualty: {loss: 90_000, disasterSpending: 90_001}},
  ],
  ['casualtyCarry', 2026, {...earning(1_000_000), casualty: {loss: 1_100_001}}],
])('%s blocks filing', (id, year, totals) => {
  expect(worked(year, totals).findings).toMatchObject([
    {id: `incomeTax:${id}`, severity: 'blocking'},
  ]);
});

test('a line is explained with the user’s own numbers', () => {
  expect(worked(2026, {salary: 5_432_100}).incomes.employment.how).toEqual({
    ja: [
      '給与収入¥5,432,100から、経費の代わりとなる給与所得控除¥1,526,500を引きます。',
      '収入は¥4,000単位に切り捨てて計算します。',
      '¥5,432,000 × 80% − ¥440,000 = ¥3,905,600',
    ].join('\n'),
    en: [
      'Pay of ¥5,432,100 is reduced by ¥1,526,500, a set allowance in place of expenses.',
      'The official table first rounds pay down to a multiple of ¥4,000.',
      '¥5,432,000 × 80% − ¥440,000 = ¥3,905,600',
    ].join('\n'),
  });
});

describe('any return', () => {
  const some = shape => fc.record(shape, {requiredKeys: []});
  const upTo = max => fc.oneof(fc.constant(0), fc.nat(max / 10), fc.nat(max));
  const activity = max => some({revenue: upTo(max), expenses: upTo(max / 2)});
  const birthDate = fc
    .tuple(fc.integer({min: 1935, max: 2024}), fc.constantFrom('01-01', '01-02', '12-31'))
    .map(parts => parts.join('-'));
  const disability = fc.constantFrom(undefined, 'general', 'special', 'specialCohabiting');
  const [premium, gift, flag] = [upTo(150_000), upTo(500_000), fc.boolean()];
  const person = some({
    birthDate,
    salary: upTo(2_500_000),
    disability,
    cohabitingParent: flag,
    nonResident: flag,
  });
  const anyTotals = some({
    birthDate,
    self: some({disability, widow: flag, singleParent: flag, workingStudent: flag}),
    spouse: person,
    relatives: fc.array(person, {maxLength: 3}),
    salary: upTo(25_000_000),
    pension: upTo(5_000_000),
    dividends: upTo(2_000_000),
    business: activity(30_000_000),
    realEstate: activity(4_000_000),
    miscWork: activity(2_000_000),
    miscOther: activity(2_000_000),
    occasional: activity(4_000_000),
    blueTier: fc.constantFrom(0, 100_000, 650_000),
    lossBroughtForward: upTo(4_000_000),
    socialInsurance: upTo(1_500_000),
    mutualAid: upTo(800_000),
    life: some({
      newGeneral: premium,
      oldGeneral: premium,
      care: premium,
      newAnnuity: premium,
      oldAnnuity: premium,
    }),
    earthquake: some({earthquake: premium, oldLongTerm: premium}),
    medical: fc.array(some({paid: upTo(900_000), reimbursed: upTo(300_000)}), {maxLength: 3}),
    casualty: some({loss: upTo(3_000_000), reimbursed: upTo(1_000_000), disasterSpending: gift}),
    donations: some({
      asDeduction: gift,
      publicInterestCredit: gift,
      npoCredit: gift,
      politicalCredit: gift,
    }),
    furusato: gift,
    housingLoanCredit: upTo(400_000),
    withheld: upTo(2_000_000),
    prepaid: upTo(600_000),
  });
  const always = check =>
    fc.assert(fc.property(fc.constantFrom(...TAX_YEARS), anyTotals, check), {numRuns: 100});

  function objectsIn(value, found = new Set()) {
    if (typeof value === 'object' && value && !found.has(value)) {
      found.add(value);
      Object.values(value).forEach(inner => objectsIn(inner, found));
    }
    return found;
  }
  const figuresOf = value => [...objectsIn(value)].filter(each => 'amountYen' in each);

  test('is in whole yen, and every line has its working in both languages', () => {
    always((year, totals) => {
      const facts = factsOf(year, totals);
      const entered = objectsIn(facts);
      const lines = figuresOf(computeIncomeTax(facts)).filter(figure => !entered.has(figure));
      const faulty = lines.filter(
        ({amountYen, how}) =>
          !Number.isSafeInteger(amountYen) ||
          Object.is(amountYen, -0) ||
          [how?.ja, how?.en].some(words => !words || /undefined|NaN|Infinity|\[object/.test(words)),
      );
      expect(faulty).toEqual([]);
    });
  });

  test('cites the law on each line of the return', () => {
    always((year, totals) => {
      const {incomes, deductions, tax, residentTax} = worked(year, totals);
      const lines = [incomes, deductions, tax, residentTax].flatMap(Object.values);
      expect(lines.filter(each => each.label && !each.law)).toEqual([]);
    });
  });

  test('has no working that ends on another amount than its line’s', () => {
    always((year, totals) => {
      const faulty = figuresOf(worked(year, totals)).filter(({how, amountYen}) => {
        const [, result] = /[=≈] (\S+)$/.exec(how?.en ?? '') ?? [];
        return result && parseYen(result) !== amountYen;
      });
      expect(faulty).toEqual([]);
    });
  });

  test('leads from the balance down to every amount that was entered', () => {
    always((year, totals) => {
      // A blue tier with no business or rent to go against is rightly not reached.
      const facts = factsOf(year, {...totals, blueTier: totals.business && totals.blueTier});
      const reached = new Set([computeIncomeTax(facts).tax.balance]);
      reached.forEach(figure => figure.parts?.forEach(part => reached.add(part)));
      expect(figuresOf(facts).filter(each => each.amountYen > 0 && !reached.has(each))).toEqual([]);
    });
  });

  test('never refunds more than was withheld and prepaid', () => {
    always((year, totals) => {
      const {balance, withheld, prepaid} = worked(year, totals).tax;
      expect(sumBy([balance, withheld, prepaid], each => each.amountYen)).toBeGreaterThanOrEqual(0);
    });
  });

  test('accounts for every yen of a loss brought forward', () => {
    always((year, totals) => {
      const {deducted, carriedForward} = worked(year, totals).incomes.losses;
      const leftYen = sumBy(carriedForward, loss => (loss.year < year ? loss.amount.amountYen : 0));
      expect(deducted.amountYen + leftYen).toBe(totals.lossBroughtForward ?? 0);
    });
  });

  test('does not depend on the order of relatives or bills', () => {
    always((year, totals) => {
      const reversed = {
        relatives: totals.relatives?.toReversed(),
        medical: totals.medical?.toReversed(),
      };
      const balance = changes => worked(year, {...totals, ...changes}).tax.balance.amountYen;
      expect(balance(reversed)).toBe(balance({}));
    });
  });
});
