import {blankConsumptionReturn} from '@choba/core/records/consumptionReturn';
import {expect, test} from 'vitest';
import {aProfile} from '../../../test/support/records';
import {serverForFile} from '../../../test/support/serverForFile';

const server = await serverForFile();
const user = await server.signIn();
await user.save('profiles', aProfile());
const blank = blankConsumptionReturn(2026);

test('answers come back as they were saved, with "no" kept apart from unanswered', async () => {
  const answers = {
    invoiceRegistered: true,
    unusualCase: false,
    registeredOn: '2026-04-15',
    openingStockYen: {standard: 9_999_999_999, reduced: 0},
  };
  await user.save('consumptionReturns', {...blank, answers, method: 'general'});
  const [stored] = await user.list('consumptionReturns');
  expect([stored?.answers, stored?.method]).toStrictEqual([answers, 'general']);
});

test.each([
  ['registeredOn', '2025-10-01', 'The date must fall inside the tax year'],
  ['interimLocalYen', 70_550, 'Interim tax is a multiple of ¥100. Check the amount on the notice'],
  ['basePeriodSalesYen', -1, 'Enter 0 or more'],
])('%s of %s is refused with a field error', async (key, value, message) => {
  const {status, data} = await user.http.post('/consumption-returns', {
    ...blank,
    answers: {[key]: value},
  });
  expect([status, data.fields[`answers.${key}`].en]).toEqual([422, message]);
});
