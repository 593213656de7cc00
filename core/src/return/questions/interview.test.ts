import fc from 'fast-check';
import {expect, test} from 'vitest';
import {employee} from '../../../../dev/filers/people/employee';
import {aYearEnd} from '../../../../test/support/books';
import {prepared} from '../../../../test/support/preparedReturn';
import {anEntry, aProfile, credit, debit} from '../../../../test/support/records';
import {isBlocking} from '../../finding';
import {YEAR_END_STEPS} from '../../records/yearEnd';
import {QUESTION_KEYS} from '../inputs/answers';
import {NO_INCOME} from '../inputs/familyMember';
import {isOpen, noToTheRest} from './interview';

const PROFILES = [
  {mode: 'business', returnType: 'blue'},
  {mode: 'business', returnType: 'blue', blueDeductionTier: '550k'},
  {mode: 'business', returnType: 'white'},
  {mode: 'sideJob'},
  {mode: 'deductionsOnly'},
];
const UNSUPPORTED = [
  'separateIncome',
  'rental',
  'retirement',
  'soldAsset',
  'foreignTax',
  'livedAbroad',
  'otherCase',
  'alreadyFiled',
  'housingFirstYear',
];

const years = fc.record({
  profile: fc.constantFrom(...PROFILES),
  taxYear: fc.constantFrom(2024, 2025, 2026),
  salesYen: fc.constantFrom(150_000, 900_000, 12_000_000),
  payYen: fc.constantFrom(600_000, 5_000_000, 13_000_000),
});
// With even odds on each unsupported case, hardly any path would end in a return.
const rarely = fc.nat(19).map(n => n === 7);
const replies = fc.record(
  Object.fromEntries(
    QUESTION_KEYS.map(key => [key, UNSUPPORTED.includes(key) ? rarely : fc.boolean()]),
  ),
);

function begin({profile, taxYear, salesYen, payYen}) {
  const {filer, refundAccount} = employee.taxReturn;
  const record = {taxYear, filer, refundAccount, answers: {}, incomes: []};
  const lines = [debit('bank', salesYen), credit('sales', salesYen)];
  const checklist = Object.fromEntries(YEAR_END_STEPS.map(step => [step, 'none']));
  const records = {
    profiles: [aProfile({...profile, taxYear, taxOffice: '01101'})],
    entries: profile.mode === 'deductionsOnly' ? [] : [anEntry({date: `${taxYear}-06-01`, lines})],
    yearEnds: [aYearEnd({taxYear, checklist})],
    slips: [],
    items: [],
    returns: [record],
  };
  const person = (relation, birthDate) => ({
    id: relation,
    name: relation,
    relation,
    birthDate,
    income: NO_INCOME,
  });
  const home = {balanceYen: 9_000_000, costYen: 30_000_000, condition: 'new', grade: 'other'};
  const forms = {
    slip: () => records.slips.push({taxYear, grossPayYen: payYen}),
    item: ({kind}) =>
      records.items.push({taxYear, kind, amountYen: 130_000, donationKind: 'npo', scheme: 'ideco'}),
    income: ({kind}) => record.incomes.push({id: kind, kind, payer: '支払者', grossYen: 700_000}),
    spouse: () => (record.spouse = person('spouse', '1988-03-03')),
    relative: () => (record.relatives = [person('child', '2005-05-05')]),
    prepaid: () => (record.prepaidYen = 100_000),
    losses: () => (record.losses = [{year: taxYear - 1, amountYen: 50_000}]),
    healthCheck: () => (record.healthCheck = {kind: 'workplace', issuer: '勤務先'}),
    housingLoan: () =>
      (record.housingLoan = {...home, movedInDate: '2023-04-01', purchase: 'plain'}),
    casualty: () =>
      (record.casualty = {
        cause: '台風',
        date: `${taxYear}-09-01`,
        property: '家財',
        lossYen: 200_000,
      }),
  };
  return {record, forms, now: () => prepared(records, taxYear)};
}

/** Does all that the wizard asks, again and again, until it asks no more. */
function follow({record, forms, now}, reply) {
  for (let round = 0; round < 10; round += 1) {
    const result = now();
    const open = result.steps.filter(isOpen);
    if (open.length === 0) {
      return result;
    }
    expect(result.ready).toBe(false);
    for (const {key, answer, detail} of open) {
      if (answer === undefined) {
        record.answers[key] = reply[key];
      } else {
        forms[detail.add.form.name](detail.add.form);
      }
    }
  }
  throw new Error('The questions never end');
}

function expectReturnOrReason({ready, findings, next, sections, computed}) {
  const reasons = findings.filter(isBlocking);
  expect(sections.filter(section => section.left > 0)).toEqual([]);
  expect(Number.isSafeInteger(computed.tax.balance.amountYen)).toBe(true);
  expect(next.place).toEqual(ready ? {at: 'filing'} : reasons[0].fix);
  for (const {message} of reasons) {
    expect(message.en).toMatch(/National Tax Agency’s return site|Switch to a white return/);
  }
}

test('every path ends in a complete return or a stated reason, also after an answer changes', () => {
  const endings = new Set();
  fc.assert(
    fc.property(years, replies, fc.nat(), (year, reply, pick) => {
      const filer = begin(year);
      const first = follow(filer, reply);
      expectReturnOrReason(first);

      const {key, answer} = first.steps[pick % first.steps.length];
      filer.record.answers[key] = !answer;
      const second = follow(filer, reply);
      expectReturnOrReason(second);
      endings.add(second.ready);

      // An answer whose question has gone away has no effect.
      filer.record.answers = second.answers;
      expect(filer.now().computed.tax.balance.amountYen).toBe(
        second.computed.tax.balance.amountYen,
      );
    }),
    {numRuns: 40},
  );
  expect(endings).toEqual(new Set([true, false]));
});

test('“no to all the rest” never brings up a question that the user has not seen', () => {
  fc.assert(
    fc.property(years, replies, fc.subarray([...QUESTION_KEYS]), (year, reply, answered) => {
      const {record, forms, now} = begin(year);
      forms.slip();
      forms.relative();
      record.answers = Object.fromEntries(answered.map(key => [key, reply[key]]));
      const {steps} = now();
      Object.assign(record.answers, noToTheRest(steps));
      expect(steps.map(({key}) => key)).toEqual(
        expect.arrayContaining(now().steps.map(({key}) => key)),
      );
    }),
  );
});
