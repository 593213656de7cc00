import {expect, test} from 'vitest';
import {accepted} from '../../test/support/apiUser';
import {serverForFile} from '../../test/support/serverForFile';
import {SAMPLE_FILERS} from './sampleFilers';

const server = await serverForFile();

async function entered(id: string) {
  const user = await server.signIn();
  await SAMPLE_FILERS.find(filer => filer.id === id)!.enter(user);
  return user;
}
const computed = user => accepted(user.http.get('/returns/2026/computed'));

test.each([
  ['shop', 100_100, []],
  ['side-job', 108_200, []],
  ['employee', -5_949, ['oneStop']],
  ['part-timer', -22_133, []],
])('%s is ready to file, with a balance of %i', async (id, balance, noticed) => {
  const summary = await computed(await entered(id));
  expect(summary.findings.map(finding => finding.id)).toEqual(noticed);
  expect(summary).toMatchObject({ready: true, tax: {balance}});
});

test('the designer is refunded ¥441,175, or ¥430,965 on paper', async () => {
  const user = await entered('designer');
  expect(await computed(user)).toMatchObject({ready: true, findings: [], tax: {balance: -441_175}});

  const [record] = await user.list('returns');
  await user.save('returns', {...record, choices: {filingWay: 'paper'}});
  expect(await computed(user)).toMatchObject({
    ready: true,
    findings: [{id: 'choice:filingWay'}],
    incomes: {blueDeduction: 550_000},
    tax: {balance: -430_965},
  });
});
