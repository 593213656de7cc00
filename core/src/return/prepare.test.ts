import {describe, expect, test} from 'vitest';
import {aYearEnd} from '../../../test/support/books';
import {prepared} from '../../../test/support/preparedReturn';
import {anEntry, aProfile, credit, debit} from '../../../test/support/records';
import {detailsFormOf} from './forms/detailsForm';
import {QUESTION_KEYS} from './inputs/answers';
import {NO_INCOME} from './inputs/familyMember';

const ALL_NO = Object.fromEntries(QUESTION_KEYS.map(key => [key, false]));
const employee = {profiles: [aProfile({mode: 'deductionsOnly'})], slips: [{}]};
const wife = {
  id: 'wife',
  name: '帳場 春子',
  relation: 'spouse',
  birthDate: '1988-03-03',
  income: NO_INCOME,
};

const sale = (yen, date = '2026-03-05') =>
  anEntry({date, lines: [debit('bank', yen), credit('sales', yen)]});
const cost = (yen, date) =>
  anEntry({date, lines: [debit('outsourcing', yen), credit('bank', yen)]});
const ids = ({findings}) => findings.map(finding => finding.id);
const step = ({steps}, key) => steps.find(each => each.key === key);

describe('what is recorded', () => {
  test('entries kept in Deductions Only count, and block filing', () => {
    const result = prepared({...employee, entries: [sale(300_000)]});
    expect(result.computed.incomes.sideWork.amountYen).toBe(300_000);
    expect(ids(result)).toContain('entriesOutsideMode');
  });

  test('a no leaves out no slip, item or income', () => {
    const {computed} = prepared({
      ...employee,
      items: [{kind: 'medical', amountYen: 180_000, reimbursedYen: 20_000}],
      returns: [
        {
          answers: ALL_NO,
          incomes: [{id: 'a', kind: 'sideWork', payer: '出版社', grossYen: 50_000}],
        },
      ],
    });
    expect(computed.incomes.total.amountYen).toBe(3_560_000 + 50_000);
    expect(computed.deductions.medical.amountYen).toBe(60_000);
  });

  test('a premium on an adjusted slip, and a former job inside a slip, count once', () => {
    const {computed, particulars} = prepared({
      ...employee,
      slips: [
        {yearEndAdjusted: true, newGeneralYen: 30_000, formerJobs: [{grossPayYen: 900_000}]},
        {payer: '前の会社', grossPayYen: 900_000},
      ],
      items: [
        {kind: 'newGeneral', amountYen: 30_000},
        {kind: 'newGeneral', amountYen: 8_000},
      ],
    });
    expect(computed.incomes.grossPay.amountYen).toBe(5_000_000);
    expect(particulars.premiums.newGeneral).toEqual({paidYen: 38_000, offSlipYen: 8_000});
  });

  test('only the year’s own entries to review block it, and they come first', () => {
    const profiles = [aProfile(), aProfile({taxYear: 2027})];
    const waiting = date => [anEntry({date, status: 'toReview'})];
    expect(ids(prepared({profiles, entries: waiting('2027-01-05')}))).not.toContain('toReview');
    const {findings, next} = prepared({profiles, entries: waiting('2026-12-05')});
    expect(findings[0]).toMatchObject({id: 'toReview', severity: 'blocking', fix: {at: 'review'}});
    expect(next?.place).toEqual({at: 'review'});
  });

  test('every amount leads down to where it was entered, or says how the law sets it', () => {
    const {computed} = prepared({
      entries: [sale(3_000_000), cost(100_000, '2026-04-01')],
      slips: [{socialInsuranceYen: 700_000, withheldTaxYen: 90_000, housingCreditYen: 20_000}],
      items: [
        {kind: 'medical', amountYen: 300_000},
        {kind: 'donation', donationKind: 'hometown', amountYen: 30_000},
      ],
      returns: [{spouse: {...wife, income: {...NO_INCOME, payYen: 1_500_000}}}],
    });
    const seen = new Set([computed.tax.balance]);
    seen.forEach(figure => figure.parts?.forEach(part => seen.add(part)));
    const leaves = [...seen].filter(figure => !figure.parts?.length);
    expect(leaves.filter(({origin, how}) => !origin && !how)).toEqual([]);
    expect(new Set(leaves.flatMap(leaf => leaf.origin?.at ?? []))).toEqual(
      new Set(['journal', 'slip', 'deductionItem', 'wizard']),
    );
  });
});

describe('family', () => {
  test('a slip’s family counts in the estimate, and blocks until each has a birth date', () => {
    const result = prepared({
      ...employee,
      slips: [{spouse: {name: '帳場 春子'}, dependantCounts: {specific: 1, under16: 1}}],
    });
    expect(result.computed.deductions).toMatchObject({
      spouse: {amountYen: 380_000},
      dependants: {amountYen: 630_000},
    });
    expect(ids(result)).toEqual(expect.arrayContaining(['missing:spouse', 'missing:dependants']));
  });

  test('a spouse who works in the business earns the worker’s deduction alone', () => {
    const worker = {
      name: '帳場　はるこ',
      birthDate: '1988-03-03',
      months: 12,
      spouse: true,
      relation: '妻',
    };
    const {computed, numberHolders} = prepared({
      profiles: [aProfile({returnType: 'white'})],
      entries: [sale(5_000_000)],
      yearEnds: [aYearEnd({familyWorkers: [worker]})],
      returns: [{spouse: wife}],
    });
    expect(computed.incomes.business.amountYen).toBe(5_000_000 - 860_000);
    expect(computed.deductions.spouse.amountYen).toBe(0);
    expect(numberHolders.map(holder => holder.id)).toEqual(['filer', 'wife']);
  });

  test('on a blue return, a spouse who was paid no wages still earns the spouse deduction', () => {
    const worker = {...wife, months: 12, spouse: true, relation: '妻'};
    const {computed} = prepared({
      entries: [sale(5_000_000)],
      yearEnds: [aYearEnd({familyWorkers: [worker]})],
      returns: [{spouse: wife}],
    });
    expect(computed.deductions.spouse.amountYen).toBe(380_000);
  });

  test('a family worker deduction in an imported journal blocks until the workers are entered', () => {
    const lines = [debit('familyDeduction', 860_000), credit('bank', 860_000)];
    const entries = [sale(5_000_000), anEntry({lines, adjustment: 'family'})];
    const result = prepared({profiles: [aProfile({returnType: 'white'})], entries});
    expect(ids(result)).toContain('familyDeduction');
  });

  test.each([
    [1_720_000, 580_000],
    [1_720_001, 0],
  ])('a mother of 73 at home on a pension of %i earns %i', (pensionYen, deductionYen) => {
    const mother = {
      ...wife,
      relation: 'mother',
      birthDate: '1953-04-02',
      income: {...NO_INCOME, pensionYen},
    };
    const {computed} = prepared({...employee, returns: [{relatives: [mother]}]});
    expect(computed.deductions.dependants.amountYen).toBe(deductionYen);
  });

  test('nobody is asked about a deduction that their income or marriage rules out', () => {
    const asked = (grossPayYen, record = {}) =>
      prepared({...employee, slips: [{grossPayYen}], returns: [record]})
        .steps.map(({key}) => key)
        .filter(key => key === 'widow' || key === 'student');
    expect(asked(1_630_000)).toEqual(['widow', 'student']);
    expect(asked(1_630_001)).toEqual(['widow']);
    expect(asked(9_000_000)).toEqual([]);
    expect(asked(3_000_000, {spouse: wife})).toEqual([]);
    expect(asked(3_000_000, {spouse: {...wife, diedOn: '2027-01-01'}})).toEqual([]);
    expect(asked(3_000_000, {spouse: {...wife, diedOn: '2026-12-31'}})).toEqual(['widow']);
  });
});

describe('a blue return', () => {
  const blue = {entries: [sale(3_000_000)]};
  const deduction = filer => prepared({...blue, ...filer}).computed.incomes.blueDeduction.amountYen;

  test('needs its approval', () => {
    const {findings} = prepared({...blue, returns: [{answers: {blueApproved: false}}]});
    expect(findings.find(({id}) => id === 'unsupported:blueApproved')?.severity).toBe('blocking');
  });

  test('drops to ¥100,000 the day after the deadline, unless it was filed by then', () => {
    expect(deduction({today: '2027-03-15'})).toBe(650_000);
    expect(deduction({today: '2027-03-16'})).toBe(100_000);
    expect(deduction({today: '2027-06-01', returns: [{filedOn: '2027-03-15'}]})).toBe(650_000);
  });

  test('can be corrected until the deadline and no later', () => {
    const filed = {...blue, returns: [{filedOn: '2027-02-20', answers: ALL_NO}]};
    expect(ids(prepared({...filed, today: '2027-03-15'}))).not.toContain(
      'unsupported:alreadyFiled',
    );
    expect(ids(prepared({...filed, today: '2027-03-16'}))).toContain('unsupported:alreadyFiled');
  });
});

describe('a new year', () => {
  const entries = [cost(800_000, '2025-05-01'), sale(3_000_000)];
  const after2025 = (locked, returns = []) =>
    prepared({entries, returns, profiles: [aProfile({taxYear: 2025, locked}), aProfile()]});

  test('brings forward the loss of a year that was filed', () => {
    expect(after2025(true).computed.incomes.total.amountYen).toBe(3_000_000 - 650_000 - 800_000);
  });

  test('only offers the loss of a year that was not', () => {
    expect(step(after2025(false), 'losses').answer).toBeUndefined();
    const {losses} = after2025(false, [{answers: {losses: true}}]).computed.incomes;
    expect(losses.deducted.amountYen).toBe(800_000);
  });

  test('starts from last year’s family and details, and has both confirmed', () => {
    const filer = {
      kana: 'チョウバ ハナコ',
      birthDate: '1990-05-10',
      postcode: '1000013',
      address: '東京都千代田区',
      newYearAddress: '前の住所',
      phone: '090-0000-0000',
      occupation: 'デザイナー',
    };
    const result = after2025(true, [{taxYear: 2025, spouse: wife, filer}]);
    expect(result.family.spouse).toMatchObject({id: 'wife', birthDate: '1988-03-03'});
    expect(step(result, 'spouse').gap.en).toBe('帳場 春子: Confirm their income in 2026');
    expect(ids(result)).toContain('missing:filer');
    expect(detailsFormOf(result, [result.last]).filer).toMatchObject({
      ...filer,
      newYearAddress: '',
    });
  });
});

describe('choices', () => {
  const options = ({choices}, id) => choices.find(choice => choice.id === id).options;
  const health = [
    {kind: 'medical', amountYen: 110_000},
    {kind: 'selfMedication', amountYen: 50_000},
  ];

  test('the better of medical and self-medication is taken until the user chooses', () => {
    const claim = record => prepared({...employee, items: health, returns: [record]});
    expect(claim({}).computed.deductions.medical.amountYen).toBe(38_000);
    expect(claim({answers: {healthCheck: false}}).computed.deductions.medical.amountYen).toBe(
      10_000,
    );
    // ¥28,000 more is taxed at 10.21% and at 10%, each tax cut to ¥100.
    expect(options(claim({choices: {medicalClaim: 'medical'}}), 'medicalClaim')).toMatchObject([
      {key: 'medical', chosen: true, extraYen: 2_900 + 2_800},
      {key: 'selfMedication', recommended: true, extraYen: 0},
    ]);
  });

  test('a donation credit is recommended only where the return can then be sent', () => {
    const gift = record =>
      prepared({
        ...employee,
        items: [{kind: 'donation', donationKind: 'npo', amountYen: 52_000}],
        returns: [record],
      });
    expect(gift({choices: {filingWay: 'paper'}}).computed.tax.donationCredits.amountYen).toBe(
      20_000,
    );
    expect(options(gift({}), 'giftsAsCredit')).toMatchObject([
      {key: '', chosen: true, recommended: true},
      {key: 'npo', extraYen: -15_300, caveat: {en: expect.stringContaining('cannot e-file')}},
    ]);
  });
});

test.each([
  [200_000, true],
  [200_001, false],
])('with a side profit of %i the ¥200,000 notice is %s', (profitYen, shown) => {
  const sideJob = {profiles: [aProfile({mode: 'sideJob'})], entries: [sale(profitYen)]};
  for (const slips of [[], [{}]]) {
    expect(ids(prepared({...sideJob, slips})).includes('mayNotNeedToFile')).toBe(shown);
  }
});

test('rent blocks filing, says where to go, and still counts in the estimate', () => {
  const rent = {
    id: 'flat',
    kind: 'rental',
    payer: 'アパート',
    grossYen: 900_000,
    expensesYen: 300_000,
  };
  const {findings, computed} = prepared({...employee, returns: [{incomes: [rent]}]});
  expect(findings.find(({id}) => id === 'unsupported:rental')?.message.en).toContain('return site');
  expect(computed.incomes.total.amountYen).toBe(3_560_000 + 600_000);
});

test('side work has a statement attached only after receipts of over ¥10,000,000', () => {
  const attached = sideReceiptsLarge =>
    prepared({profiles: [aProfile({mode: 'sideJob'})], returns: [{answers: {sideReceiptsLarge}}]})
      .particulars.attachedStatement;
  expect([attached(false), attached(true)]).toEqual([null, 'white']);
});

test('2027 is a forecast that asks for no details and cannot be filed', () => {
  const result = prepared({profiles: [aProfile({taxYear: 2027})]}, 2027);
  expect(result.sections.map(({id}) => id)).not.toContain('details');
  expect(ids(result)).toContain('incomeTax:forecast');
});
