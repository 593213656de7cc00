import {describe, expect, test} from 'vitest';
import {aSale} from '../../../../test/support/consumptionTax';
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
