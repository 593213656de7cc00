import {describe, expect, test} from 'vitest';
import {shop} from '../../../../dev/filers/people/shop';
import {aPurchase, aSale} from '../../../../test/support/consumptionTax';
import {prepared} from '../../../../test/support/preparedReturn';
import {aProfile} from '../../../../test/support/records';
import {NO_FINDER_ANSWERS} from '../../modes';
import {noToTheRest} from './interview';

const ids = ({findings}) => findings.map(finding => finding.id);
const step = ({steps}, key) => steps.find(each => each.key === key);

describe('income in the books', () => {
  const sideJob = (finder, records = {}) =>
    prepared({
      profiles: [aProfile({mode: 'sideJob', finderAnswers: {...NO_FINDER_ANSWERS, ...finder}})],
      slips: [{}],
      ...records,
    });

  test('a side job with none recorded cannot be filed until the filer says there was none', () => {
    expect(ids(sideJob({sideIncome: true}))).toContain('missing:bookedIncome');
    expect(noToTheRest(sideJob({}).steps)).not.toHaveProperty('bookedIncome');
    const denied = sideJob({sideIncome: true}, {returns: [{answers: {bookedIncome: false}}]});
    expect(ids(denied)).not.toContain('missing:bookedIncome');
  });

  test.each(['sideJob', 'business'])('in %s mode its total is shown, not asked', mode => {
    const result = prepared({
      profiles: [aProfile({mode})],
      entries: [aSale('2026-05-01', 800_000)],
    });
    expect(step(result, 'bookedIncome')).toMatchObject({
      answer: true,
      detail: {rows: [{amountYen: 800_000}]},
    });
  });

  test('empty books excuse nobody who expects over ¥200,000', () => {
    const expecting = sideIncomeOverLimit => ids(sideJob({sideIncome: true, sideIncomeOverLimit}));
    expect(expecting(true)).not.toContain('mayNotNeedToFile');
    expect(expecting(false)).toContain('mayNotNeedToFile');
  });
});

describe('insurance payouts', () => {
  const withBill = (bill, answers = {}) =>
    prepared({
      profiles: [aProfile({mode: 'deductionsOnly'})],
      slips: [{}],
      items: [{kind: 'medical', ...bill}],
      returns: [{answers}],
    });
  const listed = yen => ({amountYen: yen, notice: {month: 6, listedYen: yen}});

  test('are asked about when a notice’s lines earn a deduction, and need their own answer', () => {
    const {steps} = withBill(listed(100_001));
    expect(step({steps}, 'medicalReimbursed').answer).toBeUndefined();
    expect(noToTheRest(steps)).not.toHaveProperty('medicalReimbursed');
  });

  test('are not asked about under the threshold, or for bills that were typed', () => {
    expect(step(withBill(listed(100_000)), 'medicalReimbursed')).toBeUndefined();
    expect(step(withBill({amountYen: 300_000}), 'medicalReimbursed')).toBeUndefined();
  });

  test('a yes blocks filing until a bill has the amount', () => {
    const yes = {medicalReimbursed: true};
    expect(ids(withBill(listed(300_000), yes))).toContain('missing:medicalReimbursed');
    const entered = withBill({...listed(300_000), reimbursedYen: 120_000}, yes);
    expect(ids(entered)).not.toContain('missing:medicalReimbursed');
    expect(entered.computed.deductions.medical.amountYen).toBe(80_000);
  });
});

describe('after a change of mode or of an earlier year', () => {
  test.each([
    ['sideJob', 'みなと出版', true],
    ['business', '青空', true],
    ['business', 'みなと出版', false],
  ])('typed side income beside a %s sale to %s is pointed out: %s', (mode, counterparty, told) => {
    const result = prepared({
      profiles: [aProfile({mode})],
      entries: [{...aSale('2026-05-01', 300_000), counterparty}],
      returns: [{incomes: [{id: 'a', kind: 'sideWork', payer: '株式会社青空', grossYen: 300_000}]}],
    });
    expect(ids(result).includes('sideIncomeTwice')).toBe(told);
  });

  test('a no to losses is questioned once last year is filed with one', () => {
    const after = (locked, answers) =>
      prepared({
        profiles: [aProfile({taxYear: 2025, locked}), aProfile()],
        entries: [aPurchase('2025-05-01', 400_000)],
        returns: [{answers}],
      }).findings.find(({id}) => id === 'lossesDiffer')?.message.en;
    expect(after(true, {losses: false})).toBe(
      'Your 2025 return carries a loss of ¥400,000 forward, but this return brings in ¥0',
    );
    expect(after(true, {})).toBeUndefined();
    expect(after(false, {losses: false})).toBeUndefined();
  });
});

describe('“no to all the rest”', () => {
  const noes = records => noToTheRest(prepared(records).steps);

  test('leaves social insurance open for someone whom no employer insures', () => {
    const profiles = [aProfile()];
    expect(noes({profiles})).not.toHaveProperty('socialInsurance');
    expect(noes({profiles, slips: [{socialInsuranceYen: 1}]})).toHaveProperty('socialInsurance');
  });

  test('leaves open the incomes and premiums that last year had', () => {
    const said = noes({
      profiles: [aProfile({taxYear: 2025}), aProfile()],
      items: [{taxYear: 2025, kind: 'care', amountYen: 30_000}],
      returns: [{taxYear: 2025, incomes: [{id: 'a', kind: 'pension', payer: '国', grossYen: 1}]}],
    });
    expect(said).toMatchObject({dividends: false, earthquake: false});
    expect([said.pension, said.lifeInsurance]).toEqual([undefined, undefined]);
  });
});

test.each([
  ['89.99', 62_900],
  ['90', 70_000],
])('a home that is %s percent lived in earns ¥%i', (livingPercent, creditYen) => {
  const home = {movedInDate: '2023-04-01', condition: 'used', grade: 'other', purchase: 'plain'};
  const housingLoan = {...home, balanceYen: 10_000_000, costYen: 30_000_000, livingPercent};
  const {computed} = prepared({returns: [{answers: {housingLoan: true}, housingLoan}]});
  expect(computed.tax.housingCredit.amountYen).toBe(creditYen);
});

test('each relative’s row says what they earn, or why nothing', () => {
  const {spouse, relatives} = shop.taxReturn;
  const result = prepared({slips: [{}], returns: [{spouse, relatives}]});
  const rows = ['spouse', 'dependants'].flatMap(key => step(result, key).detail.rows);
  expect(rows.map(({note, amountYen}) => [note.ja, amountYen])).toEqual([
    ['配偶者特別控除', 380_000],
    ['特定親族特別控除', 410_000],
    ['16歳未満のため扶養控除なし', undefined],
  ]);
});
