import {describe, expect, test} from 'vitest';
import {prepared} from '../../../test/support/preparedReturn';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {summariseDeductions} from '../deductions/summary';
import {NO_INCOME} from './inputs/familyMember';
import {noToTheRest} from './questions/interview';

// Lifelike filers from their records to the tax, with every answer worked by hand.

const withoutBooks = (records, taxYear = 2026) =>
  prepared({profiles: [aProfile({mode: 'deductionsOnly', taxYear})], ...records}, taxYear);
const sale = (yen, date) => anEntry({date, lines: [debit('bank', yen), credit('sales', yen)]});
const cost = (yen, date) =>
  anEntry({date, lines: [debit('outsourcing', yen), credit('bank', yen)]});
const person = (relation, birthDate, income = {}) => ({
  id: relation,
  name: relation,
  relation,
  birthDate,
  income: {...NO_INCOME, ...income},
});
const ids = ({findings}) => findings.map(finding => finding.id);
const step = ({steps}, key) => steps.find(each => each.key === key);
const balance = ({computed}) => computed.tax.balance.amountYen;

describe('a pensioner with part-time pay', () => {
  const pension = {
    id: 'pension',
    kind: 'pension',
    payer: '厚生労働省',
    grossYen: 2_400_000,
    withheldYen: 20_000,
    socialInsuranceYen: 180_000,
  };
  const born = birthDate =>
    withoutBooks({slips: [{grossPayYen: 1_200_000, birthDate}], returns: [{incomes: [pension]}]});

  test('has both allowances, the adjustment and the premiums taken from the pension', () => {
    // 1,300,000 + 460,000 − 100,000 − 180,000 − 1,040,000, at 5.105%, is 22,462.
    expect(balance(born('1956-05-05'))).toBe(2_400);
    expect(step(born('1956-05-05'), 'socialInsurance').help.en).toContain(
      'taken from your pension',
    );
  });

  test('is told that the estimate lacks their age', () => {
    expect(born(null).findings).toContainEqual(
      expect.objectContaining({
        id: 'incomeTax:birthDate:filer',
        fix: {at: 'wizard', step: 'details'},
      }),
    );
  });
});

describe('someone with two slips', () => {
  const former = {payer: '前の会社', grossPayYen: 900_000};
  const withJobs = (later, other, answers = {}) =>
    withoutBooks({
      slips: [{id: 'later', yearEndAdjusted: true, ...later}, other],
      returns: [{answers}],
    });

  test('must say whether the adjusted one includes the other', () => {
    const {steps} = withJobs({}, former);
    expect(step({steps}, 'formerJobIncluded').ask.en).toBe(
      'Does the slip from みなと商事 include your pay from 前の会社?',
    );
    expect(noToTheRest(steps)).not.toHaveProperty('formerJobIncluded');
  });

  test('cannot file after a yes until that pay counts once', () => {
    const yes = {formerJobIncluded: true};
    expect(ids(withJobs({}, former, yes))).toContain('missing:formerJobIncluded');
    const noted = withJobs({formerJobs: [former]}, former, yes);
    expect(step(noted, 'formerJobIncluded')).toBeUndefined();
    expect(noted.computed.incomes.grossPay.amountYen).toBe(5_000_000);
  });

  test('is not asked about a second job under 乙欄', () => {
    expect(
      step(withJobs({}, {...former, marks: ['secondJob']}), 'formerJobIncluded'),
    ).toBeUndefined();
  });

  test('cannot file if they are the same slip', () => {
    expect(ids(withJobs({}, {id: 'twin', payer: '株式会社みなと商事'}))).toContain(
      'slipTwice:twin',
    );
  });
});

test('a premium added as left out of the year-end adjustment counts on top of the slip’s', () => {
  const slips = [{yearEndAdjusted: true, socialInsuranceYen: 870_000, mutualAidYen: 120_000}];
  const returns = [{answers: {mutualAid: true}}];
  const {kind, countSeparately} = step(withoutBooks({slips, returns}), 'mutualAid').detail.add.form;
  const items = [{kind, countSeparately, scheme: 'ideco', amountYen: 60_000}];
  expect(withoutBooks({slips, returns, items}).computed.deductions.mutualAid.amountYen).toBe(
    180_000,
  );
});

describe('a widow', () => {
  const mother = person('mother', '1950-04-02');
  const supporting = (...relatives) =>
    withoutBooks({
      slips: [{grossPayYen: 3_000_000}],
      returns: [{relatives, answers: {singleParent: true, widow: true}}],
    }).computed.deductions.widowOrSingleParent.amountYen;

  test.each([
    [1_360_000, 350_000],
    [1_360_001, 270_000],
  ])('who supports her mother, and whose son is paid %i, deducts %i', (payYen, yen) => {
    expect(supporting(mother, person('child', '2006-06-01', {payYen}))).toBe(yen);
  });

  test('is not made a single parent by a grandchild', () => {
    expect(supporting(person('grandchild', '2018-06-01'))).toBe(270_000);
  });
});

test('“no to all the rest” passes over neither last year’s loss nor a habit of prepaying', () => {
  const {steps} = prepared({
    profiles: [aProfile({taxYear: 2025}), aProfile()],
    entries: [cost(800_000, '2025-05-01'), sale(3_000_000, '2026-03-05')],
    returns: [{taxYear: 2025, answers: {prepaid: true}}],
  });
  expect(['losses', 'prepaid'].filter(key => key in noToTheRest(steps))).toEqual([]);
  expect(noToTheRest(prepared({}).steps)).toMatchObject({losses: false, prepaid: false});
});

describe('a housing credit on the slip', () => {
  const owning = (movedInDate, category, slip = {}) =>
    withoutBooks({
      slips: [
        {housingCreditAvailableYen: 300_000, housingLoans: [{movedInDate, category}], ...slip},
      ],
    });

  test.each([
    ['住', 97_500],
    ['住(特)', 136_500],
    ['認（特特）', 136_500],
  ])('of category %s moves up to %i to resident tax', (category, yen) => {
    expect(owning('2020-04-01', category).computed.residentTax.housingCredit.amountYen).toBe(yen);
  });

  test('is lost on a high income if the category shows a small home', () => {
    const creditOn = category =>
      owning('2023-04-01', category, {grossPayYen: 12_000_000}).computed.tax.housingCredit
        .amountYen;
    expect(['住', '住(特家)'].map(creditOn)).toEqual([300_000, 0]);
  });

  test('cannot be filed with only the part that the employer used', () => {
    const part = {housingCreditYen: 74_250};
    expect(ids(withoutBooks({slips: [part]}))).toContain('incomeTax:housingCreditPart');
    expect(ids(owning('2023-04-01', '住', part))).not.toContain('incomeTax:housingCreditPart');
  });
});

test('a blue return for 2025 that is first filed in 2027 earns ¥100,000', () => {
  const late = prepared(
    {profiles: [aProfile({taxYear: 2025})], entries: [sale(3_000_000, '2025-05-01')]},
    2025,
  );
  // 2,900,000 − 880,000 bears 104,500, and 2,194 of surtax.
  expect(balance(late)).toBe(106_600);
  expect(ids(late)).toContain('late');
});

test('someone who filed on time is led to their filing after the deadline too', () => {
  const {next} = prepared({today: '2027-03-20', returns: [{filedOn: '2027-02-20'}]});
  expect(next.place).toEqual({at: 'filing'});
});

test('a 2024 return counts the flat cut once, though the employer gave it too', () => {
  const slip = {
    taxYear: 2024,
    grossPayYen: 7_000_000,
    socialInsuranceYen: 1_000_000,
    withheldTaxYen: 153_600,
    flatCutGivenYen: 90_000,
    yearEndAdjusted: true,
  };
  const family = {
    spouse: person('spouse', '1988-03-03'),
    relatives: [person('child', '2018-06-01')],
  };
  // 5,200,000 − 1,860,000 bears 240,500. The employer cut the total to ¥100, which leaves ¥60.
  const {tax} = withoutBooks({slips: [slip], returns: [{taxYear: 2024, ...family}]}, 2024).computed;
  expect(tax).toMatchObject({total: {amountYen: 153_660}, balance: {amountYen: 0}});
});

test('a side job’s loss leaves pay alone, and its tax withheld still comes back', () => {
  const fees = {
    id: 'fees',
    kind: 'sideWork',
    payer: '出版社',
    grossYen: 100_000,
    expensesYen: 400_000,
    withheldYen: 10_210,
  };
  // 3,560,000 − 1,040,000 bears 154,500, and 3,244 of surtax.
  expect(
    balance(withoutBooks({slips: [{withheldTaxYen: 157_744}], returns: [{incomes: [fees]}]})),
  ).toBe(-10_210);
});

describe('a home worker’s extra expenses', () => {
  const annuity = {
    id: 'annuity',
    kind: 'otherMisc',
    payer: '生命保険',
    grossYen: 300_000,
    expensesYen: 200_000,
  };
  const returns = [{incomes: [annuity], answers: {homeWorker: true}}];

  test('go to miscellaneous income before the business', () => {
    const {incomes} = prepared({entries: [sale(900_000, '2026-03-05')], returns}).computed;
    expect(incomes.homeWorkerExpenses).toMatchObject({
      otherMisc: {amountYen: 100_000},
      business: {amountYen: 390_000},
    });
    expect(incomes.total.amountYen).toBe(0);
  });

  test('are not offered to someone who does no such work', () => {
    expect(withoutBooks({returns}).computed.incomes.total.amountYen).toBe(100_000);
  });
});

describe('over-the-counter medicines', () => {
  const purchase = {kind: 'selfMedication', payee: 'ひまわり薬局', amountYen: 50_000};
  const claiming = (bills, answers = {}) =>
    withoutBooks({
      slips: [{}],
      items: [purchase, ...bills.map(bill => ({...bill, kind: 'medical'}))],
      returns: [{answers}],
    });
  const forTreatment = {medicinesForTreatment: true};

  test('count as medical costs once they are said to be for treatment', () => {
    const bills = [{amountYen: 110_000}];
    expect(claiming(bills).computed.deductions.medical).toMatchObject({
      claim: 'selfMedication',
      amountYen: 38_000,
    });
    const treated = claiming(bills, forTreatment);
    expect(treated.computed.deductions.medical).toMatchObject({
      claim: 'medical',
      amountYen: 60_000,
    });
    expect(summariseDeductions(treated).topics.medical.remarks).toMatchObject([
      {en: 'This includes ¥50,000 of medicines bought for treatment.'},
    ]);
  });

  test('are asked about only where they would earn a medical deduction', () => {
    const asked = amountYen => !!step(claiming([{amountYen}]), 'medicinesForTreatment');
    expect([50_000, 50_001].map(asked)).toEqual([false, true]);
  });

  test('count once if they were entered both ways', () => {
    const {computed} = claiming([{amountYen: 110_000}, purchase], forTreatment);
    expect(computed.deductions.medical.amountYen).toBe(60_000);
  });
});
