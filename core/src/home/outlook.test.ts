import {expect, test} from 'vitest';
import {ALL_NO, aSale, consumptionTaxOf, SMALL_ISSUER} from '../../../test/support/consumptionTax';
import {prepared} from '../../../test/support/preparedReturn';
import {aProfile} from '../../../test/support/records';
import {outlookOf} from './outlook';

function outlook({profile: changes = {}, answers = {}, ready = false, ...filer}) {
  const profile = aProfile(changes);
  const tax = consumptionTaxOf({profile, answers, entries: filer.entries});
  return outlookOf({...prepared({profiles: [profile], ...filer}), ready}, tax);
}
const line = (given, id) => outlook(given).lines.find(each => each.id === id);
const entries = [aSale('2026-05-01', 5_500_000)];
const liable = {consumptionTaxLiable: true};

test('with nothing recorded there is no figure, not even ¥0', () => {
  const {incomeTax, lines, next} = outlook({profile: liable, answers: SMALL_ISSUER});
  expect(incomeTax).toBeNull();
  expect(next).toBeNull();
  expect(lines.map(({id, figure}) => [id, figure])).toEqual([['consumptionTax', undefined]]);
});

test('side income is not called tax-free for want of the slip', () => {
  const filer = {profile: {mode: 'sideJob'}, entries: [aSale('2026-05-01', 600_000)]};
  expect(outlook(filer).incomeTax).toBeNull();
  expect(outlook({...filer, entries}).incomeTax.caveat.en).toMatch(/leaves out your pay/);
  expect(outlook({...filer, slips: [{}]}).incomeTax).toMatchObject({caveat: undefined});
});

test('a figure that leaves out a case which Choba does not file says so', () => {
  const {incomeTax} = outlook({entries, returns: [{answers: {separateIncome: true}}]});
  expect(incomeTax.caveat.en).toMatch(/does not file/);
});

test.each([
  [200_000, ['mayNotNeedToFile']],
  [200_001, []],
  [10_000_001, ['consumptionTax:salesOverLimit']],
])('side income of ¥%i brings the notices %j', (yen, ids) => {
  const filer = {profile: {mode: 'sideJob'}, slips: [{}], entries: [aSale('2026-05-01', yen)]};
  expect(outlook(filer).notices.map(({id}) => id)).toEqual(ids);
});

test.each([
  ['2027-02-28', '15 days left', false],
  ['2027-03-14', '1 day left', true],
  ['2027-03-15', 'Today', true],
  ['2027-03-16', 'Passed', true],
])('on %s the deadline reads "%s"', (today, en, urgent) => {
  expect(outlook({entries, today}).deadline).toMatchObject({left: {en}, urgent});
});

test('income tax that is filed is not overdue while consumption tax keeps the year open', () => {
  const {deadline} = outlook({entries, today: '2027-03-20', returns: [{filedOn: '2027-03-01'}]});
  expect(deadline).toMatchObject({date: {en: 'Income tax filed on 1 Mar 2027'}, urgent: false});
});

test('room for hometown donations is offered only until the year ends', () => {
  const labelOn = today => line({entries, today}, 'hometown').label.en;
  expect(labelOn('2026-12-31')).toBe('Room left for hometown donations');
  expect(labelOn('2027-01-01')).toBe('Hometown donation limit');
});

test('consumption tax is a check, an estimate, a figure or absent, as the answers stand', () => {
  const shown = given => line({entries, ...given}, 'consumptionTax');
  expect(shown({}).note.en).toBe('Check whether you must file it');
  expect(shown({answers: ALL_NO})).toBeUndefined();
  expect(shown({profile: liable}).figure).toBeUndefined();
  expect(shown({profile: liable, answers: {...SMALL_ISSUER, soldAssets: undefined}}).note.en).toBe(
    '20% relief, estimate',
  );
  expect(shown({profile: liable, answers: SMALL_ISSUER})).toMatchObject({
    figure: {amountYen: 100_000},
    note: {en: '20% relief, due 31 Mar'},
  });
});

test('once income tax is ready, open consumption tax questions come next', () => {
  const nextAt = given => outlook({entries, ready: true, ...given}).next.place.at;
  expect(nextAt({profile: liable})).toBe('consumptionTax');
  expect(nextAt({})).toBe('consumptionTax');
  expect(nextAt({answers: ALL_NO})).not.toBe('consumptionTax');
  expect(nextAt({profile: {...liable, locked: true}})).toBe('filing');
});

test('the card does not repeat a button that another card on Home has', () => {
  const employed = {profile: {mode: 'deductionsOnly'}, returns: [{answers: {employed: true}}]};
  expect(outlook(employed).next).toBeNull();
  const items = [{kind: 'medical', amountYen: 5_000}];
  expect(outlook({...employed, items}).next.label.en).toBe('Add your withholding slip');
  const filed = {entries, profile: {locked: true}, returns: [{filedOn: '2027-02-18'}]};
  expect(outlook(filed).next).toBeNull();
});
